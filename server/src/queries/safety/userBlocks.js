import { queryRows } from '../../database/rows.js';

/** An SQL condition that is true when either user, an SQL expression, has blocked the other. */
export function createBlockCondition(userId, otherUserId) {
  return `EXISTS (SELECT FROM user_blocks
    WHERE (blocker_id, blocked_id) IN ((${userId}, ${otherUserId}), (${otherUserId}, ${userId})))`;
}

export async function insertUserBlock(connection, blockerId, blockedId, now) {
  await connection.query(
    `INSERT INTO user_blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [blockerId, blockedId, now],
  );
}

export async function deleteUserBlock(connection, blockerId, blockedId) {
  await connection.query('DELETE FROM user_blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

/** Newest first. A name is known when it is a guide's, or that of the blocker's own client. */
export function listUserBlocks(connection, blockerId, { after, limit }) {
  const [createdAt, blockedId] = after;
  return queryRows(
    connection,
    `SELECT user_blocks.*, users.display_name,
       EXISTS (SELECT FROM guide_profiles WHERE user_id = blocked_id)
         OR EXISTS (SELECT FROM bookings WHERE client_id = blocked_id AND guide_id = blocker_id)
         OR EXISTS (SELECT FROM conversations WHERE client_id = blocked_id AND guide_id = blocker_id)
         AS is_name_known
     FROM user_blocks
     JOIN users ON users.id = blocked_id
     WHERE blocker_id = $1
       AND ($2::timestamptz IS NULL OR (user_blocks.created_at, blocked_id) < ($2, $3))
     ORDER BY user_blocks.created_at DESC, blocked_id DESC LIMIT $4`,
    [blockerId, createdAt, blockedId, limit],
  );
}

/** True when either user has blocked the other. */
export async function hasBlockBetween(connection, userId, otherUserId) {
  const { rowCount } = await connection.query({
    name: 'has_block_between',
    text: 'SELECT FROM user_blocks WHERE (blocker_id, blocked_id) IN (($1, $2), ($2, $1))',
    values: [userId, otherUserId],
  });
  return rowCount > 0;
}
