import {
  getReviewEligibility,
  listOwnReviews,
  replyToReview,
  reviewBooking,
} from '../../services/reviews/reviews.js';

export function addReviewRoutes(router, context) {
  router.get('/bookings/:id/review-eligibility', async (req, res) => {
    res.json(await getReviewEligibility(context, req.user, req.params.id));
  });

  router.post('/bookings/:id/review', async (req, res) => {
    res.status(201).json(await reviewBooking(context, req.user, req.params.id, req.body));
  });

  router.post('/reviews/:id/reply', async (req, res) => {
    res.status(201).json(await replyToReview(context, req.user, req.params.id, req.body));
  });

  router.get('/me/reviews', async (req, res) => {
    res.json(await listOwnReviews(context, req.user, req.query));
  });
}
