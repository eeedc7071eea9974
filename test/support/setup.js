import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Animated, VirtualizedList } from 'react-native';

import '../../src/locales/i18n';

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    {
      languageTag: 'en-US',
      languageCode: 'en',
      regionCode: 'US',
      currencyCode: 'USD',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
      measurementSystem: 'us',
    },
  ]),
  getCalendars: jest.fn(() => [
    { timeZone: 'America/Denver', uses24hourClock: false, firstWeekday: 1 },
  ]),
}));

// React captures a stack trace for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

// Only Date is faked. It runs on from `fakeTimers.now` in jest.config.js.
function startTestClock() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'cancelIdleCallback',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'requestIdleCallback',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

// The first call is for the fixtures that read the date when they are imported.
startTestClock();
beforeEach(startTestClock);

// A toast's spring would go on updating the tree between a test's `act` scopes.
beforeEach(() => {
  jest.spyOn(Animated, 'spring').mockImplementation((value, { toValue }) => ({
    start: () => value.setValue(toValue),
  }));
});

// So would a list's timer, which has no cells to add without a layout.
VirtualizedList.defaultProps = { updateCellsBatchingPeriod: 60_000 };

configure({ asyncUtilTimeout: 10_000 });

// Query updates arrive on timers, which can fire between a test's own `act` scopes.
notifyManager.setNotifyFunction((notify) => act(notify));

// A query's garbage collection timer would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => AsyncStorage.clear());

// The library's own cleanup, which runs after this one, first lets pending timers update the tree.
afterEach(() => cleanupAsync());
