import { waitFor } from '@testing-library/react-native';

import { usePushRegistration } from '../../src/hooks/device/usePushRegistration';
import { renderScreen } from '../support';

const ROUTE = 'PUT /me/device-token';

function PushRegistration() {
  usePushRegistration();
  return null;
}

function renderRegistration(push, options) {
  return renderScreen(PushRegistration, {
    api: { [ROUTE]: '' },
    services: { push: { getPermissionStatus: async () => 'granted', ...push } },
    ...options,
  });
}

/** Calls the listener at once, as the device does when a tap launched the app. */
function subscribeAfterLaunchTap(listener) {
  listener();
  return () => {};
}

test('registers the native token when the permission is granted', async () => {
  const { getRequests } = await renderRegistration();

  await waitFor(() => expect(getRequests(ROUTE)).toHaveLength(1));
  expect(getRequests(ROUTE)[0].body).toEqual({ platform: 'ios', token: 'device-token' });
});

test('reads no token when the permission is denied', async () => {
  const { services, queryClient } = await renderRegistration({
    getPermissionStatus: async () => 'denied',
  });

  await waitFor(() => expect(queryClient.getQueryData(['pushPermission'])).toBe('denied'));

  expect(services.push.getDeviceToken).not.toHaveBeenCalled();
});

test('opens the Inbox for the tap that launched the app', async () => {
  const { getLastNavigation } = await renderRegistration({
    subscribeToTaps: subscribeAfterLaunchTap,
  });

  expect(getLastNavigation()).toEqual({
    name: 'ClientTabs',
    params: { screen: 'Inbox', params: { section: 'pushed' } },
  });
});

test('ignores a tap after sign-out', async () => {
  const { getLastNavigation } = await renderRegistration(
    { subscribeToTaps: subscribeAfterLaunchTap },
    { user: null },
  );

  expect(getLastNavigation()).toBeUndefined();
});
