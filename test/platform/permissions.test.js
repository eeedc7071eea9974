import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { location } from '../../src/platform/location';
import { push } from '../../src/platform/push';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 1, longitude: 2 } })),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'fcm-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

describe('location', () => {
  test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('reports the permission %j as %s', async (permission, expectedStatus) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(permission);

    expect(await location.requestPermission()).toBe(expectedStatus);
  });

  test('prefers a recent known position', async () => {
    const position = { coords: { latitude: 48.4, longitude: -114.3 } };
    Location.getLastKnownPositionAsync.mockResolvedValueOnce(position);

    expect(await location.getPosition()).toEqual({ lat: 48.4, lng: -114.3 });
  });

  test('measures the position when none is known', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValueOnce(null);

    expect(await location.getPosition()).toEqual({ lat: 1, lng: 2 });
  });

  test("measures the position without Android's settings dialog", async () => {
    await location.getPosition();

    const [options] = Location.getCurrentPositionAsync.mock.lastCall;
    expect(options.mayShowUserSettingsDialog).toBe(false);
  });
});

describe('push', () => {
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
});
