import { screen } from '@testing-library/react-native';

import PackagesScreen from '../../src/screens/guide/catalog/PackagesScreen';
import { createPage, GUIDE_USER, NEW_GUIDE_USER, pressButton, renderScreen } from '../support';
import { PACKAGE, PROFILE } from './fixtures';

const API = { 'GET /me/guide-profile': PROFILE };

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
