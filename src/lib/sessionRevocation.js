// A sign-out does not wait for the server. Its token stays in the secure store until the server
// has ended the session, which also ends that session's pushes.

import { deleteSession } from './api/resources/account';

const STORAGE_KEY = 'trailhand.signedOutTokens';

async function listSignedOutTokens(secureStore) {
  return JSON.parse((await secureStore.getItem(STORAGE_KEY)) ?? '[]');
}

async function updateSignedOutTokens(secureStore, update) {
  const tokens = update(await listSignedOutTokens(secureStore));
  await secureStore.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

/** Rejects when the server does not answer, and keeps the token for revokeSignedOutSessions. */
async function revokeStoredSession(secureStore, token) {
  try {
    await deleteSession(token);
  } catch (error) {
    if (error.status !== 401) throw error;
  }
  await updateSignedOutTokens(secureStore, (tokens) => tokens.filter((other) => other !== token));
}

export async function revokeSession(secureStore, token) {
  await updateSignedOutTokens(secureStore, (tokens) => [...tokens, token]);
  await revokeStoredSession(secureStore, token);
}

export async function revokeSignedOutSessions(secureStore) {
  for (const token of await listSignedOutTokens(secureStore)) {
    await revokeStoredSession(secureStore, token);
  }
}
