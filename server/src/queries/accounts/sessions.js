import DataLoader from 'dataloader';
import { insertRow, queryRows, updateRow } from '../../database/rows.js';
import { USER_COLUMNS } from './users.js';

export function insertSession(connection, values) {
  return insertRow(connection, 'sessions', values);
}

/** The sub-select hides the array's length from the planner, which then reuses one plan. */
function listSessionUsers(connection, tokenHashes) {
  return queryRows(connection, {
    name: 'list_session_users',
    text: `
      SELECT ${USER_COLUMNS}, sessions.token_hash AS session_token_hash, sessions.sign_in_method,
        sessions.created_at AS signed_in_at, sessions.last_used_at AS session_last_used_at,
        ARRAY(SELECT blocked_id FROM user_blocks WHERE blocker_id = users.id
          UNION ALL SELECT blocker_id FROM user_blocks WHERE blocked_id = users.id) AS blocked_ids
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE sessions.token_hash = ANY (ARRAY(SELECT unnest($1::text[])))
        AND users.suspended_at IS NULL`,
    values: [tokenHashes],
  });
}

/**
 * `load(tokenHash)` resolves to the session's user, or undefined. The requests that arrive in one
 * iteration of the event loop share a query, and nothing is cached.
 */
export function createSessionUserLoader(database) {
  async function findSessionUsers(tokenHashes) {
    const users = await listSessionUsers(database, tokenHashes);
    return tokenHashes.map((hash) => users.find((user) => user.session_token_hash === hash));
  }
  return new DataLoader(findSessionUsers, { cache: false, batchScheduleFn: setImmediate });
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
