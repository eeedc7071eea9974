import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from '../../src/platform/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'fcm-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

test.each([
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('reports the permission %j as %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await push.getPermissionStatus()).toBe(expectedStatus);
});

test('creates the Android channel for a permission that needed no request', async () => {
  await push.getDeviceToken();

  const expectedCount = Platform.select({ android: 1, ios: 0 });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
});

test('creates a notification channel only on Android', async () => {
  await push.requestPermission();

  const expectedCount = Platform.select({ android: 1, ios: 0 });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
});

test('returns the native device token', async () => {
  expect(await push.getDeviceToken()).toEqual({ platform: 'android', token: 'fcm-token' });
});

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({});
  const listener = jest.fn();

  push.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);
  const [emitTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitTap({});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a push that arrives in the foreground', () => {
  const listener = jest.fn();
  push.subscribeToMessages(listener);
  const [emitMessage] = Notifications.addNotificationReceivedListener.mock.lastCall;

  emitMessage({});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unregister invalidates the token and removes the delivered notifications', async () => {
  await push.unregister();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
