import { insertRow, queryRow, queryRows } from '../../database/rows.js';

const SELECT_REVIEWS = `
  SELECT reviews.*, authors.display_name AS author_display_name, bookings.source,
    bookings.package_title
  FROM reviews
  JOIN users authors ON authors.id = reviews.author_id
  JOIN bookings ON bookings.id = reviews.booking_id`;

export function findReview(connection, reviewId) {
  return queryRow(connection, `${SELECT_REVIEWS} WHERE reviews.id = $1`, [reviewId]);
}

/**
 * Lists a guide's reviews, newest first, without hidden ones or those of users whom the viewer
 * blocked.
 */
export function listGuideReviews(
  connection,
  guideId,
  { viewerId, packageId, rating, after, limit },
) {
  const [beforeCreatedAt, beforeId] = after;
  return queryRows(
    connection,
    `${SELECT_REVIEWS}
     WHERE reviews.guide_id = $1 AND reviews.hidden_at IS NULL
       AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = $2 AND blocked_id = author_id)
       AND ($3::int IS NULL OR reviews.rating = $3)
       AND ($7::uuid IS NULL OR bookings.package_id = $7)
       AND ($4::timestamptz IS NULL OR (reviews.created_at, reviews.id) < ($4, $5::uuid))
     ORDER BY reviews.created_at DESC, reviews.id DESC
     LIMIT $6`,
    [guideId, viewerId, rating, beforeCreatedAt, beforeId, limit, packageId],
  );
}

export function insertReview(connection, values) {
  return insertRow(connection, 'reviews', values);
}

/** Returns false when the review already has a reply. */
export async function setReplyIfAbsent(connection, reviewId, replyText, now) {
  const { rowCount } = await connection.query(
    'UPDATE reviews SET reply_text = $2, replied_at = $3 WHERE id = $1 AND reply_text IS NULL',
    [reviewId, replyText, now],
  );
  return rowCount > 0;
}
