import { queryRows } from '../../database/rows.js';

/** The user, if a guide, and every guide whom the user has booked, reviewed or endorsed. */
export async function listRelatedGuideIds(connection, userId) {
  const rows = await queryRows(
    connection,
    `SELECT user_id FROM guide_profiles
     WHERE user_id IN (
       SELECT $1::uuid
       UNION SELECT guide_id FROM bookings WHERE client_id = $1
       UNION SELECT guide_id FROM reviews WHERE author_id = $1
       UNION SELECT endorsee_id FROM endorsements WHERE endorser_id = $1)`,
    [userId],
  );
  return rows.map((row) => row.user_id);
}

/** Derives hidden_at from its three causes. Does nothing for a user without a guide profile. */
export async function refreshGuideVisibility(connection, userId, now) {
  await connection.query(
    `UPDATE guide_profiles
     SET hidden_at = CASE
       WHEN is_hidden_by_operator OR users.suspended_at IS NOT NULL OR users.deleted_at IS NOT NULL
       THEN coalesce(hidden_at, $2)
     END
     FROM users WHERE users.id = user_id AND user_id = $1`,
    [userId, now],
  );
}
