import { createPage, decodeCursor } from '../../domain/pagination.js';
import { countReviewsByRating } from '../../queries/reviews/guideRatings.js';
import { listGuideReviews } from '../../queries/reviews/reviews.js';
import { serializeReview } from '../../serializers/reviews/reviews.js';

const NEWEST_REVIEW_COUNT = 3;

/** Returns the newest reviews of a guide, for a profile or a package. `viewer` may be undefined. */
export async function listNewestReviews({ database }, viewer, guideId) {
  const reviews = await listGuideReviews(database, guideId, {
    viewerId: viewer?.id,
    after: [],
    limit: NEWEST_REVIEW_COUNT,
  });
  return reviews.map(serializeReview);
}

/** Returns a page of the reviews of `guide`, or of their `tripPackage`, with its rating. */
export async function getReviewPage({ database }, viewer, guide, query, tripPackage) {
  const { cursor, limit, rating } = query;
  const { rating_avg, rating_count } = tripPackage ?? guide;
  const after = decodeCursor(cursor, ['timestamp', 'uuid']);
  const [reviews, ratingBreakdown] = await Promise.all([
    listGuideReviews(database, guide.user_id, {
      viewerId: viewer?.id,
      packageId: tripPackage?.id,
      rating,
      after,
      limit: limit + 1,
    }),
    countReviewsByRating(database, guide.user_id, tripPackage?.id),
  ]);
  return {
    guide_name: guide.display_name,
    package_title: tripPackage?.title,
    rating_avg,
    rating_count,
    rating_breakdown: ratingBreakdown,
    ...createPage(reviews, limit, {
      getCursorValues: (review) => [review.created_at, review.id],
      serializeRow: serializeReview,
    }),
  };
}
