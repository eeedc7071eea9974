import * as Location from 'expo-location';

import { location } from '../../src/platform/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 1, longitude: 2 } })),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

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
