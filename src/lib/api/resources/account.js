import { apiClient, createTokenConfig } from '../client';

/** @typedef {import('../types').components['schemas']['User']} User */
/** @typedef {import('../types').components['schemas']['Session']} Session */

// Sign-in requests omit the stored token, which may have expired.
const ANONYMOUS = { isAnonymous: true };

export function requestSignInCode({ email }) {
  return apiClient.post('/auth/code/request', { email }, ANONYMOUS);
}

/** @returns {Promise<Session>} */
export function verifySignInCode({ email, code }) {
  return apiClient.post('/auth/code/verify', { email, code }, ANONYMOUS);
}

/** @returns {Promise<Session>} */
export function verifyPassword({ email, password }) {
  return apiClient.post('/auth/password', { email, password }, ANONYMOUS);
}

export function deleteSession(token) {
  return apiClient.delete('/auth/session', createTokenConfig(token));
}

/** @returns {Promise<User>} */
export function getCurrentUser() {
  return apiClient.get('/me');
}

/** @returns {Promise<User>} */
export function updateCurrentUser(changes) {
  return apiClient.patch('/me', changes);
}

export function setPassword(passwords) {
  return apiClient.put('/me/password', passwords);
}
