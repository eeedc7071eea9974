import { Platform } from 'react-native';

import { deviceServices } from '../../src/platform';
import { createFakeServices } from '../support/fakeServices';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-auth-session', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: { apiUrl: 'https://trips.example.com', hasMapsKey: { ios: true, android: false } },
  },
}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));

test("config holds the build's API URL and version", () => {
  expect(deviceServices.config).toMatchObject({
    apiUrl: 'https://trips.example.com',
    version: '1.2.3',
  });
});

test('the map is available only on the platform that has a Maps key', () => {
  expect(deviceServices.map.isAvailable).toBe(Platform.select({ ios: true, android: false }));
});

test('the screen tests have a fake for each device service', () => {
  expect(Object.keys(createFakeServices()).sort()).toEqual(Object.keys(deviceServices).sort());
});
