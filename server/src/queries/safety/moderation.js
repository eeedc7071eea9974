import { queryRow } from '../../database/rows.js';

/** Each kind of content accepts its id; a guide also accepts their slug. */
const CONTENT_QUERIES = {
  review: 'SELECT id, guide_id FROM reviews WHERE id::text = $1',
  package: 'SELECT id, guide_id FROM packages WHERE id::text = $1',
  message: `SELECT messages.id, guide_id FROM messages
    JOIN conversations ON conversations.id = conversation_id WHERE messages.id::text = $1`,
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

export function updateContentVisibility(connection, contentType, contentId, hiddenAt) {
  const updates = {
    review: 'UPDATE reviews SET hidden_at = $2 WHERE id = $1',
    package: 'UPDATE packages SET hidden_at = $2 WHERE id = $1',
    message: 'UPDATE messages SET hidden_at = $2 WHERE id = $1',
    guide: `UPDATE guide_profiles SET is_hidden_by_operator = $2::timestamptz IS NOT NULL
      WHERE user_id = $1`,
  };
  return connection.query(updates[contentType], [contentId, hiddenAt]);
}
