import { queryRow, updateRow } from '../../database/rows.js';
import { createAccountDeletedError } from '../../domain/accounts/users.js';

export const USER_COLUMNS = `
  users.*, EXISTS (SELECT FROM guide_profiles WHERE user_id = users.id) AS has_guide_profile`;

export function findUser(connection, userId) {
  return queryRow(connection, {
    name: 'find_user',
    text: `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
    values: [userId],
  });
}

export function findUserByEmail(connection, email) {
  return queryRow(connection, `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
}

export async function insertUserIfAbsent(connection, email, now) {
  await connection.query(
    'INSERT INTO users (email, created_at) VALUES ($1, $2) ON CONFLICT (email) DO NOTHING',
    [email, now],
  );
}

/**
 * Returns false when the account is deleted. Otherwise a deletion waits for `transaction`, and so
 * erases what it writes. Take any guide lock first.
 */
export async function lockExistingUser(transaction, userId) {
  const query = 'SELECT FROM users WHERE id = $1 AND deleted_at IS NULL FOR KEY SHARE';
  return Boolean(await queryRow(transaction, query, [userId]));
}

/** lockExistingUser for the caller, who gets a 401 error if deleted since being authenticated. */
export async function lockAgainstDeletion(transaction, userId) {
  if (!(await lockExistingUser(transaction, userId))) throw createAccountDeletedError(userId);
}

export function updateUser(connection, userId, values) {
  return updateRow(connection, 'users', { id: userId }, values);
}
