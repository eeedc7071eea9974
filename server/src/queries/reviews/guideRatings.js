import { queryRows } from '../../database/rows.js';

async function recomputePackageRatings(connection, guideId) {
  await connection.query(
    `WITH ratings AS MATERIALIZED (
       SELECT package_id, round(avg(rating), 2) AS average, count(*)
       FROM reviews JOIN bookings ON bookings.id = reviews.booking_id
       WHERE reviews.guide_id = $1 AND reviews.hidden_at IS NULL GROUP BY package_id
     )
     UPDATE packages SET rating_avg = average, rating_count = coalesce(count, 0)
     FROM packages stored LEFT JOIN ratings ON package_id = stored.id
     WHERE stored.guide_id = $1 AND packages.id = stored.id
       AND (stored.rating_avg, stored.rating_count) IS DISTINCT FROM (average, coalesce(count, 0))`,
    [guideId],
  );
}

/**
 * Recomputes the ratings of a guide and their packages from the reviews that are not hidden. Call it
 * under the guide's lock, in the transaction that adds, hides or deletes a review.
 */
export async function recomputeGuideRating(connection, guideId) {
  await connection.query(
    `UPDATE guide_profiles
     SET (rating_avg, rating_count, app_rating_avg, app_rating_count) = (
       SELECT avg(rating), count(*),
         avg(rating) FILTER (WHERE source = 'app'), count(*) FILTER (WHERE source = 'app')
       FROM reviews JOIN bookings ON bookings.id = reviews.booking_id
       WHERE reviews.guide_id = $1 AND reviews.hidden_at IS NULL
     )
     WHERE user_id = $1`,
    [guideId],
  );
  await recomputePackageRatings(connection, guideId);
}

/** Returns `[{ rating, review_count }]` for the ratings 5 to 1, optionally of one package. */
export function countReviewsByRating(connection, guideId, packageId) {
  const packageCondition = 'AND booking_id IN (SELECT id FROM bookings WHERE package_id = $2)';
  return queryRows(connection, {
    name: packageId ? 'count_package_reviews_by_rating' : 'count_reviews_by_rating',
    text: `
      SELECT rating, coalesce(review_count, 0) AS review_count
      FROM generate_series(1, 5) rating
      LEFT JOIN (
        SELECT rating, count(*) AS review_count FROM reviews
        WHERE guide_id = $1 AND hidden_at IS NULL ${packageId ? packageCondition : ''}
        GROUP BY rating
      ) counts USING (rating)
      ORDER BY rating DESC`,
    values: packageId ? [guideId, packageId] : [guideId],
  });
}
