import { insertRow, queryRow, queryRows } from '../../database/rows.js';
import { createParameters, prepareStatement } from '../../database/statements.js';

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
  const { values, bind } = createParameters();
  const conditions = [
    `reviews.guide_id = ${bind(guideId, 'uuid')} AND reviews.hidden_at IS NULL`,
    viewerId &&
      `NOT EXISTS (SELECT FROM user_blocks
         WHERE blocker_id = ${bind(viewerId, 'uuid')} AND blocked_id = author_id)`,
    rating && `reviews.rating = ${bind(rating, 'int')}`,
    // With the joined column, a reused plan would read every booking of the package.
    packageId &&
      `(SELECT package_id FROM bookings WHERE id = booking_id) = ${bind(packageId, 'uuid')}`,
    beforeId &&
      `(reviews.created_at, reviews.id)
         < (${bind(beforeCreatedAt, 'timestamptz')}, ${bind(beforeId, 'uuid')})`,
  ];
  const text = `${SELECT_REVIEWS} WHERE ${conditions.filter(Boolean).join(' AND ')}
    ORDER BY reviews.created_at DESC, reviews.id DESC LIMIT ${bind(limit, 'int')}`;
  return queryRows(connection, prepareStatement(text, values));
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
