import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import EditProfileScreen from '../../src/screens/guide/catalog/EditProfileScreen';
import GuideSetupScreen from '../../src/screens/guide/catalog/GuideSetupScreen';
import PayoutsScreen from '../../src/screens/guide/payments/PayoutsScreen';
import ProfileScreen from '../../src/screens/guide/catalog/ProfileScreen';
import {
  createErrorResponse,
  createFieldErrorResponse,
  createPage,
  GUIDE_USER,
  NEW_GUIDE_USER,
  pressButton,
  pressButtonWithoutWaiting,
  pressByRole,
  renderScreen,
} from '../support';
import { PACKAGE, PROFILE } from './fixtures';

const API = { 'GET /me/guide-profile': PROFILE, 'PUT /me/guide-profile': PROFILE };

function renderGuideScreen(Screen, { api, ...options } = {}) {
  return renderScreen(Screen, { user: GUIDE_USER, api: { ...API, ...api }, ...options });
}

describe('Guide Setup', () => {
  function renderSetup(services) {
    return renderGuideScreen(GuideSetupScreen, { user: NEW_GUIDE_USER, services });
  }

  test('saves typed coordinates when the map is unavailable', async () => {
    const { getRequests, getLastNavigation } = await renderSetup({ map: { isAvailable: false } });
    await pressButton('Enter coordinates');
    fireEvent.changeText(await screen.findByLabelText('Latitude and longitude'), '38.71, -9.13');
    await pressButton('Set pin');
    await screen.findByText('38.71, -9.13');

    await pressButton('Save and continue');

    await waitFor(() => expect(getLastNavigation()?.name).toBe('Payouts'));
    expect(getRequests('PUT /me/guide-profile')[0].body).toMatchObject({ lat: 38.71, lng: -9.13 });
  });

  test('offers the settings when location is blocked', async () => {
    const { services } = await renderSetup({
      location: { requestPermission: async () => 'blocked' },
    });

    await pressButton('Use my location');
    await pressButton('Settings');

    expect(services.links.openSettings).toHaveBeenCalled();
  });
});

describe('Edit Profile', () => {
  test("shows the server's link error beside its field", async () => {
    const response = createFieldErrorResponse('facebook_url', 'facebook_url_wrong_domain');
    const api = { 'PUT /me/guide-profile': response };
    await renderGuideScreen(EditProfileScreen, { api });

    await pressButton('Save profile');

    expect(await screen.findByText(/^Enter a link on facebook.com/)).toBeOnTheScreen();
  });

  test('folds the places of a guide who lists none', async () => {
    await renderGuideScreen(EditProfileScreen);

    await pressButton('Add other places you serve');

    expect(screen.getByLabelText('Other places you serve')).toHaveDisplayValue('');
  });

  test('keeps the listed places in view while they are cleared', async () => {
    const api = { 'GET /me/guide-profile': { ...PROFILE, served_places: ['Columbia Falls'] } };
    await renderGuideScreen(EditProfileScreen, { api });

    fireEvent.changeText(await screen.findByDisplayValue('Columbia Falls'), '');

    expect(screen.getByLabelText('Other places you serve')).toBeOnTheScreen();
  });

  test('sends the time zone that the guide searched for', async () => {
    const timeZones = createPage(['America/Denver', 'America/Los_Angeles']);
    const api = { 'GET /time-zones': { ...timeZones, descriptions: {} } };
    const { getRequests, hasGoneBack } = await renderGuideScreen(EditProfileScreen, { api });
    await pressButton(/^Time zone, Denver/);
    fireEvent.changeText(await screen.findByLabelText('Search by city or region'), 'los ang');
    await pressByRole('radio', /Los Angeles/);

    await pressButton('Save profile');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(getRequests('PUT /me/guide-profile')[0].body.time_zone).toBe('America/Los_Angeles');
  });

  test('sends an Instagram handle as a link', async () => {
    const { getRequests, hasGoneBack } = await renderGuideScreen(EditProfileScreen);
    fireEvent.changeText(await screen.findByLabelText('Instagram page'), ' @nora.lind');

    await pressButton('Save profile');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    const [{ body }] = getRequests('PUT /me/guide-profile');
    expect(body.instagram_url).toBe('instagram.com/nora.lind');
  });

  test('keeps a bio that was changed elsewhere', async () => {
    let storedProfile = PROFILE;
    const api = { 'GET /me/guide-profile': () => storedProfile };
    const { getRequests, hasGoneBack } = await renderGuideScreen(EditProfileScreen, { api });
    fireEvent.changeText(await screen.findByLabelText('Area name'), 'Kalispell');
    storedProfile = { ...PROFILE, bio: 'Thirteen seasons.' };

    await pressButton('Save profile');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    const [{ body }] = getRequests('PUT /me/guide-profile');
    expect(body).toMatchObject({ area_name: 'Kalispell', bio: 'Thirteen seasons.' });
  });

  test('says which trips move before saving a new pin', async () => {
    const tripPackage = {
      ...PACKAGE,
      lat: PROFILE.lat,
      lng: PROFILE.lng,
      upcoming_booking_count: 2,
    };
    const api = { 'GET /me/packages': createPage([tripPackage]) };
    const { getRequests } = await renderGuideScreen(EditProfileScreen, { api });
    await pressButton('Enter coordinates');
    fireEvent.changeText(await screen.findByLabelText('Latitude and longitude'), '46.87, -113.99');
    await pressButton('Set pin');

    await pressButtonWithoutWaiting('Save profile');

    expect(await screen.findByText(/new meeting point to 2 upcoming bookings/)).toBeOnTheScreen();
    expect(getRequests('PUT /me/guide-profile')).toEqual([]);
  });

  test('stays open when the photo upload fails', async () => {
    const services = { photos: { pickPhotos: async () => [{ uri: 'file:///a.jpg', file: 'a' }] } };
    const api = { 'POST /me/guide-profile/photo': createErrorResponse(413, 'payload_too_large') };
    const { hasGoneBack } = await renderGuideScreen(EditProfileScreen, { api, services });
    await pressButton('Add photo');
    await screen.findByText('Change photo');

    await pressButton('Save profile');

    expect(await screen.findByText(/^Your profile is saved, but the photo/)).toBeOnTheScreen();
    expect(hasGoneBack()).toBe(false);
  });
});

describe('Payouts', () => {
  function renderPayouts(status, presentationMode) {
    const api = {
      'GET /me/guide-profile': { ...PROFILE, payouts_enabled: false, payout_status: status },
      'POST /me/payout-onboarding': {
        url: 'https://provider.test/onboarding',
        return_url: 'https://trailhand.test/payout-return',
        presentation_mode: presentationMode,
      },
    };
    return renderGuideScreen(PayoutsScreen, { api });
  }

  test('opens the system browser when the provider requires it', async () => {
    const { services } = await renderPayouts('not_started', 'browser');

    await pressButton('Connect payouts');

    await waitFor(() =>
      expect(services.browser.openFlow).toHaveBeenCalledWith('https://provider.test/onboarding'),
    );
  });

  test("offers a retry when the provider's page fails to load", async () => {
    await renderPayouts('not_started', 'webview');
    await pressButton('Connect payouts');

    fireEvent(await screen.findByTestId('web-page'), 'error');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('says why payouts cannot be connected without a gateway', async () => {
    await renderPayouts('unavailable');

    expect(await screen.findByText(/isn’t linked to a payment provider/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect payouts' })).toBeNull();
  });
});

test("Profile opens the guide's public page", async () => {
  const { getLastNavigation } = await renderGuideScreen(ProfileScreen);

  await pressButton('Public page');

  expect(getLastNavigation()).toEqual({ name: 'GuideProfile', params: { slug: 'nora-lind' } });
});
