import { insertRow, queryRow, updateRow } from '../../database/rows.js';
import { USER_COLUMNS } from './users.js';

export function insertSession(connection, values) {
  return insertRow(connection, 'sessions', values);
}

export function findSessionUser(connection, tokenHash, usedAfter) {
  return queryRow(connection, {
    name: 'find_session_user',
    text: `
      SELECT ${USER_COLUMNS}, sessions.token_hash AS session_token_hash, sessions.sign_in_method,
        sessions.created_at AS signed_in_at, sessions.last_used_at AS session_last_used_at
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE sessions.token_hash = $1 AND sessions.last_used_at > $2
        AND users.suspended_at IS NULL`,
    values: [tokenHash, usedAfter],
  });
}

export function markSessionUsed(connection, tokenHash, now) {
  return updateRow(connection, 'sessions', { token_hash: tokenHash }, { last_used_at: now });
}

export async function deleteSession(connection, tokenHash) {
  await connection.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteUserSessions(connection, userId, { exceptTokenHash = '' } = {}) {
  await connection.query('DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2', [
    userId,
    exceptTokenHash,
  ]);
}

export async function deleteUnusedSessions(connection, usedAfter) {
  await connection.query('DELETE FROM sessions WHERE last_used_at <= $1', [usedAfter]);
}
