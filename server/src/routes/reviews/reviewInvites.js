import { getReviewInvite, redeemReviewInvite } from '../../services/reviews/inviteRedemption.js';
import {
  inviteBookingClient,
  inviteByPhone,
  listInvitableBookings,
} from '../../services/reviews/reviewInvites.js';
import { getPhoneRegion } from '../headers.js';

export function addReviewInviteRoutes(router, context) {
  router.get('/me/unreviewed-bookings', async (req, res) => {
    res.json(await listInvitableBookings(context, req.user, req.query));
  });

  router.post('/bookings/:id/review-invites', async (req, res) => {
    res.status(201).json(await inviteBookingClient(context, req.user, req.params.id));
  });

  router.post('/review-invites', async (req, res) => {
    res.status(201).json(await inviteByPhone(context, req.user, req.body, getPhoneRegion(req)));
  });

  router.get('/review-invites/:token', async (req, res) => {
    res.json(await getReviewInvite(context, req.user, req.params.token));
  });

  router.post('/review-invites/:token/review', async (req, res) => {
    res.status(201).json(await redeemReviewInvite(context, req.user, req.params.token, req.body));
  });
}
