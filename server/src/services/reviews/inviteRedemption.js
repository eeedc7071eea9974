import { withGuideLock } from '../../database/locks.js';
import { ApiError } from '../../domain/errors.js';
import { getInviteStatus } from '../../domain/reviews/reviews.js';
import { hashToken } from '../../domain/tokens.js';
import { findReviewableBooking } from '../../queries/reviews/reviewableBookings.js';
import { findInvite, markInviteUsed } from '../../queries/reviews/reviewInvites.js';
import { describeReviewSubject, recordReview, refineReviewStatus } from './reviews.js';

async function loadInvite(connection, token) {
  const invite = await findInvite(connection, hashToken(token));
  if (!invite) throw new ApiError('invite_unknown', 'no review invite has this token');
  return { invite, booking: await findReviewableBooking(connection, invite.booking_id) };
}

export async function getReviewInvite(context, viewer, token) {
  const { invite, booking } = await loadInvite(context.database, token);
  const status = getInviteStatus(invite, booking, { viewer, now: context.clock.now() });
  return {
    status: await refineReviewStatus(context.database, viewer, booking, status),
    ...(await describeReviewSubject(context, booking)),
  };
}

export async function redeemReviewInvite(context, author, token, input) {
  const guideId = (await loadInvite(context.database, token)).booking.guide_id;
  return withGuideLock(context.database, guideId, async (connection) => {
    const { invite, booking } = await loadInvite(connection, token);
    const status = getInviteStatus(invite, booking, { viewer: author, now: context.clock.now() });
    if (status === 'other_client') {
      throw new ApiError('invite_other_client', `invite ${invite.id} is for another client`);
    }
    if (status !== 'valid') {
      throw new ApiError(`invite_${status}`, `invite ${invite.id} has status ${status}`);
    }
    await markInviteUsed(connection, invite.id);
    return recordReview(context, connection, { author, booking, input });
  });
}
