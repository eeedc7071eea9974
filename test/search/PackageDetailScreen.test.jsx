import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import PackageDetailScreen from '../../src/screens/client/PackageDetailScreen';
import { createPage, createErrorResponse, PENDING_RESPONSE, renderScreen } from '../support';
import { createCard, createDetail, createSearchPage, createSlot } from './fixtures';

function renderDetail({
  response = createDetail(),
  params,
  Screen = PackageDetailScreen,
  ...options
} = {}) {
  return renderScreen(Screen, {
    params: { packageId: 'package-1', ...params },
    api: {
      'GET /packages/package-1': response,
      'GET /packages/package-1/slots': createPage([]),
      'GET /packages/package-1/alternatives': createPage([
        createCard({ title: 'Swan River canoe' }),
      ]),
    },
    ...options,
  });
}

/** Mounts the screen on a press, so that a test can fill the query cache first. */
function DeferredScreen(props) {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <PackageDetailScreen {...props} />
  ) : (
    <Text onPress={() => setIsOpen(true)}>Open</Text>
  );
}

describe('the price list', () => {
  test('names each guest price and extra', async () => {
    const price_options = [
      { id: 'child', name: 'Child', price_cents: 4500, kind: 'guest' },
      { id: 'lunch', name: 'Lunch', price_cents: 1400, kind: 'extra' },
    ];

    await renderDetail({ response: createDetail({ price_name: 'Adult', price_options }) });

    for (const text of ['Adult', 'Child', '$45', 'Lunch', '$14']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('gives the extra guest price and the deposit of a private trip', async () => {
    const terms = { included_guest_count: 2, extra_guest_cents: 10000, deposit_percent: 50 };

    await renderDetail({ response: createDetail({ pricing_unit: 'group', ...terms }) });

    for (const text of ['Up to 2 guests', '$100', '50% deposit']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });
});

describe('the preselected slot', () => {
  test.each([
    ['the first free one', {}, 'one-seat'],
    ['the first with seats for the party', { partySize: 3 }, 'six-seats'],
    ['on the searched date', { date: '2027-06-13' }, 'six-seats'],
  ])('is %s', async (caseName, params, expectedSlotId) => {
    const { getLastNavigation } = await renderDetail({ params });

    fireEvent.press(await screen.findByText('Book now'));

    expect(getLastNavigation()).toEqual({
      name: 'Checkout',
      params: { packageId: 'package-1', slotId: expectedSlotId, partySize: params.partySize },
    });
  });
});

test('disables booking when the chosen slot sells out', async () => {
  const detail = createDetail();
  const { queryClient } = await renderDetail({ response: () => ({ ...detail }) });
  fireEvent.press(await screen.findByLabelText('Sunday, June 13'));

  detail.slots = [
    createSlot('one-seat', '2027-06-12', 1),
    createSlot('six-seats', '2027-06-13', 0),
  ];
  await act(() => queryClient.invalidateQueries({ queryKey: ['packages'] }));

  await screen.findByText('Choose an open time');
  expect(screen.getByLabelText('Book now')).toBeDisabled();
});

test('labels the button "Request" in request mode', async () => {
  await renderDetail({ response: createDetail({ booking_mode: 'request' }) });

  expect(await screen.findByLabelText('Request')).toBeEnabled();
});

test("shows a search result's data before the detail arrives", async () => {
  const { queryClient } = await renderDetail({
    Screen: DeferredScreen,
    response: PENDING_RESPONSE,
  });
  queryClient.setQueryData(['search', {}], { pages: [createSearchPage()] });

  fireEvent.press(screen.getByText('Open'));

  expect(screen.getByText('Emerald Lake by kayak')).toBeOnTheScreen();
});

test('offers the owner Edit instead of booking', async () => {
  await renderDetail({ response: createDetail({ is_owner: true }) });

  await screen.findByText('Edit trip');

  expect(screen.queryByText('Book now')).not.toBeOnTheScreen();
});

test('offers alternatives for a package that is no longer on sale', async () => {
  await renderDetail({ response: createErrorResponse(404, 'not_found') });

  expect(await screen.findByText('Swan River canoe')).toBeOnTheScreen();
});

test("opens the guide's profile", async () => {
  const { getLastNavigation } = await renderDetail();

  fireEvent.press(await screen.findByText('Guided by Nora Lind'));

  expect(getLastNavigation()).toEqual({ name: 'GuideProfile', params: { slug: 'nora-lind' } });
});

test('opens the meeting point in the maps app', async () => {
  const { services } = await renderDetail();

  fireEvent.press(await screen.findByText('Open in Maps'));

  expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('48.43,-114.36'));
});

test('asks a visitor to sign in before reporting', async () => {
  const { getLastNavigation } = await renderDetail({ user: null });

  fireEvent.press(await screen.findByText('Report this trip'));

  expect(getLastNavigation()).toMatchObject({
    name: 'Welcome',
    params: { nextRoute: { name: 'Report', params: { targetId: 'package-1', userId: 'guide-1' } } },
  });
});

test('opens a photo full screen', async () => {
  const photos = [1, 2].map((number) => ({
    id: `photo-${number}`,
    storage_key: `key-${number}`,
    position: number,
    card_url: `card-${number}`,
    full_url: `full-${number}`,
  }));
  await renderDetail({ response: createDetail({ photos }) });
  const carousel = await screen.findByLabelText('Photos');

  fireEvent(carousel, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

  expect(screen.getByLabelText('Close')).toBeOnTheScreen();
});

test('gives a cancellation period of 336 hours in days', async () => {
  await renderDetail({ response: createDetail({ cancellation_cutoff_hours: 336 }) });

  expect(await screen.findByText(/14 days before/)).toBeOnTheScreen();
});

test("the review count opens the package's reviews", async () => {
  const { getLastNavigation } = await renderDetail();

  fireEvent.press(await screen.findByRole('link', { name: /\d+ reviews/ }));

  expect(getLastNavigation()).toMatchObject({
    name: 'GuideReviews',
    params: { packageId: 'package-1' },
  });
});
