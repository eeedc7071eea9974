import { createBodyValidator } from '../../middleware/inputValidators.js';
import { getReviewInvite, redeemReviewInvite } from '../../services/reviews/inviteRedemption.js';
import { getReviewEligibility, reviewBooking } from '../../services/reviews/reviews.js';
import { buildPath, getBookingPath } from '../../views/pages/paths.js';
import { buildInviteMessage, buildReviewPage } from '../../views/pages/reviews/reviewPages.js';
import { requireBookingRole } from '../bookings/access.js';
import { handleForm } from '../forms.js';
import { getToday, redirectTo, sendPage } from '../responses.js';
import { requireUser } from '../session.js';

const validateReview = createBodyValidator('reviewBooking');

function readReview({ body }) {
  return validateReview({ rating: body.rating, text: body.text });
}

function addBookingReviewPage(router, context) {
  async function showPage(req, res) {
    const subject = await getReviewEligibility(context, req.user, req.booking.id);
    if (subject.status !== 'valid') return redirectTo(res, getBookingPath(req.booking.id));
    sendPage(res, 'reviews/review', buildReviewPage(subject));
  }

  async function submitForm(req, res) {
    await reviewBooking(context, req.user, req.booking.id, readReview(req));
    redirectTo(res, buildPath(getBookingPath(req.booking.id), { done: 'reviewed' }));
  }

  router
    .route('/trips/:id/review')
    .all(requireBookingRole(context, 'client'))
    .get(showPage)
    .post(handleForm(submitForm, showPage));
}

function addInvitePage(router, context) {
  async function showPage(req, res) {
    const { token } = req.params;
    const invite = await getReviewInvite(context, req.user, token);
    const page = { appPath: invite.status === 'valid' ? `r/${token}` : undefined };
    if (invite.status === 'valid' && req.user?.display_name) {
      return sendPage(res, 'reviews/review', { ...buildReviewPage(invite), ...page });
    }
    const message = buildInviteMessage(invite, {
      path: req.path,
      today: getToday(context),
      isSent: 'sent' in req.query,
    });
    sendPage(res, 'info/message', { ...message, ...page });
  }

  async function submitForm(req, res) {
    await redeemReviewInvite(context, req.user, req.params.token, readReview(req));
    redirectTo(res, buildPath(req.path, { sent: 1 }));
  }

  router.route('/r/:token').get(showPage).post(requireUser, handleForm(submitForm, showPage));
}

export function addReviewPages(router, context) {
  addBookingReviewPage(router, context);
  addInvitePage(router, context);
}
