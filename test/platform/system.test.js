import NetInfo from '@react-native-community/netinfo';
import { notificationAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { browser } from '../../src/platform/browser';
import { haptics } from '../../src/platform/haptics';
import { links } from '../../src/platform/links';
import { network } from '../../src/platform/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-auth-session', () => ({
  makeRedirectUri: ({ scheme, path }) => `${scheme}://${path}`,
}));
jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-web-browser');

test("browser.openFlow ends at the app's return URL", async () => {
  await browser.openFlow('https://example.com');

  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://example.com', 'trailhand://return');
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('network reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('haptics resolves on a device without a haptic engine', async () => {
  notificationAsync.mockRejectedValueOnce(new Error('unavailable'));

  await expect(haptics.notifySuccess()).resolves.toBeUndefined();
});

test('links.openUrl rejects when no app handles the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('no handler'));

  await expect(links.openUrl('tel:+14065550123')).rejects.toThrow('no handler');
});
