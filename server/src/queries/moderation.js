import { queryRow, queryRows } from './rows.js';

/**
 * Takes the lock of the user, if a guide, and of every guide whom the user has booked, reviewed or
 * endorsed. Locking in id order prevents a deadlock between two such calls. Returns the ids.
 */
export async function lockRelatedGuides(connection, userId) {
  const rows = await queryRows(
    connection,
    `SELECT user_id FROM guide_profiles
     WHERE user_id IN (
       SELECT $1::uuid
       UNION SELECT guide_id FROM bookings WHERE client_id = $1
       UNION SELECT guide_id FROM reviews WHERE author_id = $1
       UNION SELECT endorsee_id FROM endorsements WHERE endorser_id = $1)
     ORDER BY user_id FOR NO KEY UPDATE`,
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

/** Each kind of content accepts its id; a guide also accepts their slug. */
const CONTENT_QUERIES = {
  review: 'SELECT id, guide_id FROM reviews WHERE id::text = $1',
  package: 'SELECT id, guide_id FROM packages WHERE id::text = $1',
  guide: `SELECT user_id AS id, user_id AS guide_id FROM guide_profiles
    WHERE $1 IN (user_id::text, slug)`,
};

/** Returns `{ id, guide_id }`. */
export function findModeratedContent(connection, contentType, identifier) {
  return queryRow(connection, CONTENT_QUERIES[contentType], [identifier]);
}

export function findUserByIdOrEmail(connection, identifier) {
  return queryRow(
    connection,
    'SELECT * FROM users WHERE $1 IN (id::text, email) AND deleted_at IS NULL',
    [identifier],
  );
}

/** Returns false when no open report has this id. */
export async function closeReport(connection, reportId, now) {
  const { rowCount } = await connection.query(
    'UPDATE reports SET closed_at = $2 WHERE id::text = $1 AND closed_at IS NULL',
    [reportId, now],
  );
  return rowCount === 1;
}

export function updateContentVisibility(connection, contentType, contentId, hiddenAt) {
  const updates = {
    review: 'UPDATE reviews SET hidden_at = $2 WHERE id = $1',
    package: 'UPDATE packages SET hidden_at = $2 WHERE id = $1',
    guide: `UPDATE guide_profiles SET is_hidden_by_operator = $2::timestamptz IS NOT NULL
      WHERE user_id = $1`,
  };
  return connection.query(updates[contentType], [contentId, hiddenAt]);
}
