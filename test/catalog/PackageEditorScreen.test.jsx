import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '../../src/hooks/queries/queryKeys';
import PackageEditorScreen from '../../src/screens/guide/catalog/PackageEditorScreen';
import { createDetail } from '../search/fixtures';
import {
  createErrorResponse,
  createPage,
  GUIDE_USER,
  NETWORK_FAILURE,
  pressButton,
  pressButtonWithoutWaiting,
  pressByRole,
  renderScreen,
} from '../support';
import { PACKAGE, PROFILE } from './fixtures';

// Dragging needs Reanimated's native runtime. The end-to-end tests cover it.
jest.mock('react-native-sortables', () => {
  const { Fragment } = require('react');
  return {
    Handle: ({ children }) => children,
    Grid: ({ data, renderItem }) =>
      data.map((item, index) => <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>),
  };
});

const UPDATE_ROUTE = 'PATCH /packages/package-1';
const API = {
  'GET /me/guide-profile': PROFILE,
  'GET /currencies': createPage([
    { code: 'EUR', exponent: 2 },
    { code: 'USD', exponent: 2 },
  ]),
  [UPDATE_ROUTE]: PACKAGE,
};

function renderNewPackage(api) {
  return renderScreen(PackageEditorScreen, { user: GUIDE_USER, api: { ...API, ...api } });
}

/** `changeElsewhere(fields)` changes the stored package without telling the editor. */
async function renderSavedPackage(overrides, api) {
  let storedPackage = createDetail({ ...PACKAGE, is_owner: true, ...overrides });
  const result = await renderScreen(PackageEditorScreen, {
    user: GUIDE_USER,
    params: { packageId: PACKAGE.id },
    api: { ...API, 'GET /packages/package-1': () => storedPackage, ...api },
  });
  await screen.findByText('Save package');

  function changeElsewhere(fields) {
    storedPackage = { ...storedPackage, ...fields };
  }

  async function getSavedChanges() {
    await waitFor(() => expect(result.hasGoneBack()).toBe(true));
    return result.getRequests(UPDATE_ROUTE).at(-1).body;
  }

  return { ...result, changeElsewhere, getSavedChanges };
}

async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

async function editInSection(sectionName, label, text) {
  await pressButton(sectionName);
  await typeText(label, text);
  await pressButton('Done');
}

const editTitle = (title) => editInSection(/Paddling/, 'Title', title);
const editPrice = (price) => editInSection(/^Prices/, 'Price per person', price);

describe('a new package', () => {
  test("starts in the guide's last currency", async () => {
    await renderNewPackage();

    expect(await screen.findByRole('button', { name: 'Currency, EUR' })).toBeOnTheScreen();
  });

  test('requires a weekday for the start time', async () => {
    await renderNewPackage();

    await pressButton('Save package');

    expect(await screen.findByText(/^Choose the days for these times/)).toBeOnTheScreen();
  });

  test('is corrected, not doubled, when its first response was lost', async () => {
    const details = { resource_id: PACKAGE.id };
    const responses = [
      NETWORK_FAILURE,
      createErrorResponse(409, 'idempotency_key_reused', { details }),
    ];
    const { getRequests } = await renderNewPackage({ 'POST /packages': () => responses.shift() });
    await typeText('Title', 'Dawn paddle');
    await pressButton(/^Category,/);
    await pressByRole('radio', 'Paddling');
    await pressByRole('checkbox', 'Saturday');
    await typeText('Price per person', '8');
    await pressButton('Save package');
    await screen.findByText(/^We can’t reach Trailhand/);

    await typeText('Price per person', '85');
    await pressButton('Save package');

    await waitFor(() => expect(getRequests(UPDATE_ROUTE)[0]?.body.price_cents).toBe(8500));
  });
});

describe('prices', () => {
  test('saves a guest price', async () => {
    const { getSavedChanges } = await renderSavedPackage();
    await pressButton(/^Prices/);
    await pressButton('Add a guest price');
    await typeText('Name of guest price 1', 'Child');
    await typeText('Amount of guest price 1', '45');
    await pressButton('Done');

    await pressButton('Save package');

    expect(await getSavedChanges()).toEqual({
      price_options: [{ id: expect.any(String), name: 'Child', price_cents: 4500, kind: 'guest' }],
    });
  });

  test('saving reopens a page that was left with an invalid field', async () => {
    await renderSavedPackage();
    await pressButton(/^Prices/);
    await typeText('Price per person', 'abc');
    await pressButton('Back');

    await pressButton('Save package');

    expect(await screen.findByLabelText('Price per person')).toHaveDisplayValue('abc');
  });
});

test('keeps the typed text when saving fails', async () => {
  await renderSavedPackage({}, { [UPDATE_ROUTE]: NETWORK_FAILURE });
  await editTitle('Moonlight paddle');

  await pressButton('Save package');

  expect(await screen.findByText(/^We can’t reach Trailhand/)).toBeOnTheScreen();
  expect(screen.getByText('Moonlight paddle')).toBeOnTheScreen();
});

describe('when the package was changed on another device', () => {
  async function refetchPackage(queryClient) {
    const changedPackage = { ...PACKAGE, title: 'Dawn paddle', unbookable_reason: 'hidden' };
    queryClient.setQueryData(queryKeys.catalog.editedPackage(PACKAGE.id), changedPackage);
    await screen.findByText(/^Trailhand has hidden this package/);
  }

  test('an unedited form shows the change', async () => {
    const { queryClient } = await renderSavedPackage();

    await refetchPackage(queryClient);

    expect(screen.getByText('Dawn paddle')).toBeOnTheScreen();
  });

  test('an edited form keeps the typed text', async () => {
    const { queryClient } = await renderSavedPackage();
    await editTitle('Moonlight paddle');

    await refetchPackage(queryClient);

    expect(screen.getByText('Moonlight paddle')).toBeOnTheScreen();
  });

  test('saving sends only the edited field', async () => {
    const { changeElsewhere, getSavedChanges } = await renderSavedPackage();
    await editTitle('Moonlight paddle');
    changeElsewhere({ price_cents: 9900 });

    await pressButton('Save package');

    expect(await getSavedChanges()).toEqual({ title: 'Moonlight paddle' });
  });

  test.each([
    ['Save my version', { price_cents: 9000 }],
    ['Keep the other version', {}],
  ])('after editing the same field, "%s" sends %o', async (answer, expectedChanges) => {
    const { changeElsewhere, getSavedChanges } = await renderSavedPackage();
    await editPrice('90');
    changeElsewhere({ price_cents: 9900 });
    await pressButtonWithoutWaiting('Save package');

    await pressButton(answer);

    expect(await getSavedChanges()).toEqual(expectedChanges);
  });

  test('an edited price is saved only with the currency that it was typed in', async () => {
    const { changeElsewhere, getSavedChanges } = await renderSavedPackage({ currency: 'USD' });
    await editPrice('90');
    changeElsewhere({ currency: 'EUR' });
    await pressButtonWithoutWaiting('Save package');

    await pressButton('Save my version');

    expect(await getSavedChanges()).toEqual({ price_cents: 9000, currency: 'USD' });
  });
});

test('asks before changing the meeting point of a booked trip', async () => {
  const { getRequests } = await renderSavedPackage({ upcoming_booking_count: 3 });
  await editInSection(/^Meeting point/, 'Place name', 'South dock');

  await pressButtonWithoutWaiting('Save package');

  expect(await screen.findByText(/^This trip has 3 upcoming bookings/)).toBeOnTheScreen();
  expect(getRequests(UPDATE_ROUTE)).toEqual([]);
});

describe('deleting a photo', () => {
  const DELETE_ROUTE = 'DELETE /packages/package-1/photos/photo-1';
  const PHOTO = { id: 'photo-1', storage_key: 'a', position: 0, card_url: 'a', full_url: 'a' };

  async function deletePhoto(photos = [PHOTO]) {
    const result = await renderSavedPackage({ photos }, { [DELETE_ROUTE]: undefined });
    await pressButton(/\d photo/);
    await pressButton('Photo 1');
    await pressButton('Delete photo');
    await pressButton('Done');
    return result;
  }

  test('takes effect on saving', async () => {
    const { getRequests } = await deletePhoto();

    await pressButton('Save package');

    await waitFor(() => expect(getRequests(DELETE_ROUTE)).toHaveLength(1));
  });

  test('leaves the order of the other photos to the server', async () => {
    const photos = [0, 1, 2].map((position) => ({
      ...PHOTO,
      id: `photo-${position + 1}`,
      position,
    }));
    const { getRequests, getSavedChanges } = await deletePhoto(photos);

    await pressButton('Save package');

    await getSavedChanges();
    expect(getRequests('PUT /packages/package-1/photo-order')).toEqual([]);
  });

  test('is undone by discarding the changes', async () => {
    const { getRequests, hasGoneBack } = await deletePhoto();

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(hasGoneBack()).toBe(true);
    expect(getRequests(DELETE_ROUTE)).toEqual([]);
  });
});

test('saves edits before opening the preview', async () => {
  const { getRequests, getLastNavigation } = await renderSavedPackage();
  await editTitle('Moonlight paddle');

  await pressButton('Preview');
  await pressButton('Save and preview');

  await waitFor(() => expect(getLastNavigation()?.name).toBe('PackageDetail'));
  expect(getRequests(UPDATE_ROUTE)[0].body.title).toBe('Moonlight paddle');
});
