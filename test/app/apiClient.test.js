import { apiClient, configureApiClient } from '../../src/lib/api/client';
import { ApiError, createApiError, getErrorMessage } from '../../src/lib/api/errors';
import { API_URL } from '../support/fakeServices';
import { createErrorResponse, stubApi } from '../support/stubApi';
import { CLIENT_USER } from '../support/users';

const UNAUTHENTICATED = createErrorResponse(401, 'unauthenticated');

function configureClient(stubs) {
  const session = { token: 'first-token', onUnauthorized: jest.fn() };
  configureApiClient({
    baseUrl: API_URL,
    getToken: () => session.token,
    onUnauthorized: session.onUnauthorized,
  });
  return { session, requests: stubApi(stubs) };
}

test('sends the bearer token and the device region', async () => {
  const { requests } = configureClient({ 'GET /me': CLIENT_USER });

  await apiClient.get('/me');

  expect(requests[0].headers).toMatchObject({
    Authorization: 'Bearer first-token',
    'Accept-Language': 'en-US',
  });
});

test('reports a 401 for the current token', async () => {
  const { session } = configureClient({ 'GET /me': UNAUTHENTICATED });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(session.onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for a token that has been replaced', async () => {
  const { session } = configureClient({ 'GET /me': UNAUTHENTICATED });
  const response = apiClient.get('/me');
  session.token = 'second-token';

  await expect(response).rejects.toBeInstanceOf(ApiError);

  expect(session.onUnauthorized).not.toHaveBeenCalled();
});

test('ignores a 401 for an anonymous request', async () => {
  const { session } = configureClient({ 'POST /auth/password': UNAUTHENTICATED });

  await expect(apiClient.post('/auth/password', {}, { isAnonymous: true })).rejects.toThrow();

  expect(session.onUnauthorized).not.toHaveBeenCalled();
});

test('gives a proxy error page the code unknown', () => {
  const error = createApiError({ response: { status: 502, data: '<html>' }, message: '502' });

  expect(error).toMatchObject({ status: 502, code: 'unknown' });
});

test('returns the generic message for an unlisted error code', () => {
  const error = new ApiError({ status: 409, code: 'unlisted_code' });

  expect(getErrorMessage(error)).toBe('Something went wrong on our side. Try again in a moment.');
});
