import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureStore } from '../../src/platform/secureStore';
import { restoreSession, TOKEN_STORAGE_KEY, useSessionStore } from '../../src/stores/sessionStore';
import { CLIENT_USER } from '../support/users';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

// The session as version 1.0.0 saves it. Every later version must open it.
beforeEach(async () => {
  useSessionStore.getState().endSession();
  const savedSession = { state: { user: CLIENT_USER, mode: 'client' }, version: 0 };
  await AsyncStorage.setItem('trailhand.session', JSON.stringify(savedSession));
  mockKeychain.set('trailhand.token', 'saved-token');
});

test('a restart restores the session with the token from the keychain', async () => {
  await restoreSession(secureStore);

  expect(useSessionStore.getState()).toMatchObject({
    token: 'saved-token',
    user: CLIENT_USER,
    mode: 'client',
  });
});

test('a restart after the token is replaced uses the new token', async () => {
  await secureStore.setItem(TOKEN_STORAGE_KEY, 'new-token');

  await restoreSession(secureStore);

  expect(useSessionStore.getState().token).toBe('new-token');
});

test('a restart after the token is removed is signed out', async () => {
  await secureStore.removeItem(TOKEN_STORAGE_KEY);

  await restoreSession(secureStore);

  expect(useSessionStore.getState()).toMatchObject({ token: null, user: null });
});
