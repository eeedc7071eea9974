import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import PackageEditorScreen from '../../src/screens/guide/catalog/PackageEditorScreen';
import PackagesScreen from '../../src/screens/guide/catalog/PackagesScreen';
import {
  createPage,
  GUIDE_USER,
  NETWORK_FAILURE,
  NEW_GUIDE_USER,
  pressButton,
  renderScreen,
} from '../support';
import { PACKAGE, PROFILE } from './fixtures';
import { queryKeys } from '../../src/hooks/queries/queryKeys';
import { createDetail } from '../search/fixtures';

const API = {
  'GET /me/guide-profile': PROFILE,
  'GET /currencies': createPage([
    { code: 'EUR', exponent: 2 },
    { code: 'USD', exponent: 2 },
  ]),
  'GET /packages/package-1': createDetail(PACKAGE),
  'PATCH /packages/package-1': PACKAGE,
};

describe('Packages', () => {
  function renderPackages(packages, options) {
    const api = { ...API, 'GET /me/packages': createPage(packages) };
    return renderScreen(PackagesScreen, { user: GUIDE_USER, api, ...options });
  }

  test('says why a package cannot be booked', async () => {
    await renderPackages([{ ...PACKAGE, next_slot: null, unbookable_reason: 'no_available_slot' }]);

    expect(await screen.findByText('No open times')).toBeOnTheScreen();
  });

  test('opens the editor from the empty state', async () => {
    const { getLastNavigation } = await renderPackages([]);

    await pressButton('New package');

    expect(getLastNavigation().name).toBe('PackageEditor');
  });

  test('leads to Guide Setup without a profile', async () => {
    const { getLastNavigation } = await renderPackages([], { user: NEW_GUIDE_USER });

    await pressButton('Start guide setup');

    expect(getLastNavigation().name).toBe('GuideSetup');
  });
});

describe('Package Editor', () => {
  function renderEditor(params, api) {
    return renderScreen(PackageEditorScreen, { user: GUIDE_USER, params, api: { ...API, ...api } });
  }

  test("starts a new package in the guide's last currency", async () => {
    await renderEditor();

    expect(await screen.findByRole('button', { name: 'Currency, EUR' })).toBeOnTheScreen();
  });

  test('requires a weekday for the start time', async () => {
    await renderEditor();

    await pressButton('Save package');

    expect(await screen.findByText(/^Choose the days for these times/)).toBeOnTheScreen();
  });

  test('sends every stored value back unchanged', async () => {
    const { getRequests, hasGoneBack } = await renderEditor({ packageId: PACKAGE.id });
    const { id, photo_url, photos, next_slot, unbookable_reason, ...expectedBody } = PACKAGE;

    await pressButton('Save package');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(getRequests('PATCH /packages/package-1')[0].body).toEqual(expectedBody);
  });

  test('keeps the typed text when saving fails', async () => {
    await renderEditor({ packageId: PACKAGE.id }, { 'PATCH /packages/package-1': NETWORK_FAILURE });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Moonlight paddle');

    await pressButton('Save package');

    expect(await screen.findByText(/^We can’t reach Trailhand/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Moonlight paddle');
  });

  describe('when a refetch brings a change from another device', () => {
    const CHANGED_PACKAGE = { ...PACKAGE, title: 'Dawn paddle', unbookable_reason: 'hidden' };

    async function refetchPackage(queryClient) {
      queryClient.setQueryData(queryKeys.catalog.editedPackage(PACKAGE.id), CHANGED_PACKAGE);
      await screen.findByText(/^Trailhand has hidden this package/);
    }

    test('an unedited form shows it', async () => {
      const { queryClient } = await renderEditor({ packageId: PACKAGE.id });
      await screen.findByLabelText('Title');

      await refetchPackage(queryClient);

      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dawn paddle');
    });

    test('an edited form keeps the typed text', async () => {
      const { queryClient } = await renderEditor({ packageId: PACKAGE.id });
      fireEvent.changeText(await screen.findByLabelText('Title'), 'Moonlight paddle');

      await refetchPackage(queryClient);

      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Moonlight paddle');
    });
  });

  test('saves edits before opening the preview', async () => {
    const { getRequests, getLastNavigation } = await renderEditor({ packageId: PACKAGE.id });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Moonlight paddle');

    await pressButton('Preview');
    await pressButton('Save and preview');

    await waitFor(() => expect(getLastNavigation()?.name).toBe('PackageDetail'));
    expect(getRequests('PATCH /packages/package-1')[0].body.title).toBe('Moonlight paddle');
  });
});
