import { createAccountDeletedError } from '../../domain/accounts/users.js';
import { ApiError } from '../../domain/errors.js';
import { DAY_MS } from '../../domain/time.js';
import { generateToken, hashToken } from '../../domain/tokens.js';
import { deleteSession, insertSession, markSessionUsed } from '../../queries/accounts/sessions.js';
import { serializeUser } from '../../serializers/accounts/users.js';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

/** @param {'code' | 'password'} signInMethod */
export async function createSession({ database, clock }, user, signInMethod) {
  if (user.suspended_at) {
    throw new ApiError('account_suspended', `user ${user.id} is suspended`);
  }
  const token = generateToken();
  const now = clock.now();
  await insertSession(database, {
    token_hash: hashToken(token),
    user_id: user.id,
    sign_in_method: signInMethod,
    created_at: now,
    last_used_at: now,
  });
  return { token, user: serializeUser(user) };
}

export async function authenticateToken({ database, clock, sessionUserLoader }, token) {
  const now = clock.now();
  const user = await sessionUserLoader.load(hashToken(token));
  if (!user || now - user.session_last_used_at >= SESSION_IDLE_TIMEOUT_MS) {
    throw new ApiError('unauthenticated', 'the session token is unknown or expired');
  }
  if (user.deleted_at) throw createAccountDeletedError(user.id);

  // A day's precision is enough for the idle timeout, and keeps most requests free of writes.
  if (now - user.session_last_used_at > DAY_MS) {
    await markSessionUsed(database, user.session_token_hash, now);
  }
  return user;
}

export async function signOut({ database }, user) {
  await deleteSession(database, user.session_token_hash);
}
