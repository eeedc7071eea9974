import { queryRow } from '../../database/rows.js';

export function findCalendarFeed(connection, guideId) {
  return queryRow(connection, 'SELECT * FROM calendar_feeds WHERE guide_id = $1', [guideId]);
}

export function replaceCalendarFeed(connection, guideId, tokenHash, now) {
  return queryRow(
    connection,
    `INSERT INTO calendar_feeds (guide_id, token_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (guide_id) DO UPDATE SET token_hash = $2, created_at = $3, last_fetched_at = NULL
     RETURNING *`,
    [guideId, tokenHash, now],
  );
}

export async function deleteCalendarFeed(connection, guideId) {
  await connection.query('DELETE FROM calendar_feeds WHERE guide_id = $1', [guideId]);
}

/** Returns the feed, or undefined when the token is unknown or its guide is suspended. */
export function recordCalendarFeedFetch(connection, tokenHash, now) {
  return queryRow(
    connection,
    `UPDATE calendar_feeds SET last_fetched_at = $2 FROM users
     WHERE token_hash = $1 AND users.id = guide_id AND users.suspended_at IS NULL
     RETURNING calendar_feeds.*`,
    [tokenHash, now],
  );
}
