import { insertRow, queryRow, updateRow } from '../../database/rows.js';

export function findInvite(connection, tokenHash) {
  return queryRow(connection, 'SELECT * FROM review_invites WHERE token_hash = $1', [tokenHash]);
}

/** Revokes the booking's current invite and inserts a new one. Call it under the guide's lock. */
export async function replaceInvite(connection, values) {
  await connection.query(
    'UPDATE review_invites SET revoked_at = $2 WHERE booking_id = $1 AND revoked_at IS NULL',
    [values.booking_id, values.created_at],
  );
  return insertRow(connection, 'review_invites', values);
}

export function markInviteUsed(connection, inviteId) {
  return updateRow(connection, 'review_invites', { id: inviteId }, { used: true });
}

export async function hasReviewInvite(connection, bookingId) {
  const query = 'SELECT FROM review_invites WHERE booking_id = $1 LIMIT 1';
  return Boolean(await queryRow(connection, query, [bookingId]));
}
