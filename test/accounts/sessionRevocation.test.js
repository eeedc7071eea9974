import { configureApiClient } from '../../src/lib/api/client';
import { revokeSession, revokeSignedOutSessions } from '../../src/lib/sessionRevocation';
import { API_URL, createErrorResponse, NETWORK_FAILURE } from '../support';
import { stubApi } from '../support/stubApi';

const ROUTE = 'DELETE /auth/session';

/** Returns the secure store after a sign-out that did not reach the server. */
async function signOutOffline() {
  const values = new Map();
  const secureStore = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
  configureApiClient({ baseUrl: API_URL, getToken: () => 'next-token', onUnauthorized: jest.fn() });
  stubApi({ [ROUTE]: NETWORK_FAILURE });
  await expect(revokeSession(secureStore, 'old-token')).rejects.toThrow('Network Error');
  return secureStore;
}

test.each([
  ['accepts it', ''],
  ['no longer knows it', createErrorResponse(401, 'unauthenticated')],
])('sends an offline sign-out once when the server %s', async (description, response) => {
  const secureStore = await signOutOffline();
  const requests = stubApi({ [ROUTE]: response });

  await revokeSignedOutSessions(secureStore);
  await revokeSignedOutSessions(secureStore);

  expect(requests).toMatchObject([{ headers: { Authorization: 'Bearer old-token' } }]);
});
