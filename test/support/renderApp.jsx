import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../App';
import { TOKEN_STORAGE_KEY, useSessionStore } from '../../src/stores/sessionStore';
import { createTestQueryClient } from './createTestQueryClient';
import { createFakeServices } from './fakeServices';
import { renderWithTextCheck } from './renderWithTextCheck';
import { stubApi } from './stubApi';

/**
 * Cold-starts the whole app. It loads every screen, so `./index.js` does not export it.
 *
 * @param {object} [options]
 * @param {object | null} [options.user] The stored user.
 * @param {string | null} [options.mode] The stored mode.
 * @param {string | null} [options.token] The token in the secure store.
 * @param {string | Promise<string> | null} [options.initialUrl] The link that launches the app.
 */
export async function renderApp(options = {}) {
  const { user = null, mode = null, token = user && 'session-token', initialUrl = null } = options;
  const secureStore = {
    getItem: jest.fn(async (key) => (key === TOKEN_STORAGE_KEY ? token : null)),
  };
  const services = createFakeServices({ overrides: { secureStore } });
  const requests = stubApi({ 'GET /me': user, ...options.api });

  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.setItem(
    'trailhand.session',
    JSON.stringify({ state: { user, mode }, version: 0 }),
  );
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  renderWithTextCheck(<App services={services} queryClient={createTestQueryClient()} />);
  await act(async () => {});
  return { services, requests };
}
