import { withGuideLock } from '../../database/locks.js';
import { withTransaction } from '../../database/transactions.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { assertReviewable, getReviewStatus } from '../../domain/reviews/reviews.js';
import { getPhotoUrl } from '../../domain/urls.js';
import { lockAgainstDeletion } from '../../queries/accounts/users.js';
import { findOwnGuideProfile } from '../../queries/catalog/guideProfiles.js';
import { recomputeGuideRating } from '../../queries/reviews/guideRatings.js';
import {
  findReviewableBooking,
  findReviewSubject,
  hasReviewedSameTrip,
} from '../../queries/reviews/reviewableBookings.js';
import { findReview, insertReview, setReplyIfAbsent } from '../../queries/reviews/reviews.js';
import { serializeReview } from '../../serializers/reviews/reviews.js';
import { queueNotification } from '../notifications/notifications.js';
import { getReviewPage } from './reviewLists.js';

async function getClientBooking(connection, client, bookingId) {
  const booking = await findReviewableBooking(connection, bookingId);
  if (booking?.client_id !== client.id) throw createNotFoundError('booking', bookingId);
  return booking;
}

/** Describes the booking to review. It names no client, since an invite link can be forwarded. */
export async function describeReviewSubject({ config, database }, booking) {
  const subject = await findReviewSubject(database, booking.id);
  return {
    guide_name: subject.display_name,
    guide_slug: subject.slug,
    package_title: booking.package_title,
    category: subject.category,
    cover_url: getPhotoUrl(config, subject.cover_storage_key),
    local_date: booking.local_date,
  };
}

/** Turns the status `valid` into `reviewed` for a viewer who reviewed the trip already. */
export async function refineReviewStatus(connection, viewer, booking, status) {
  if (status !== 'valid' || !viewer) return status;
  return (await hasReviewedSameTrip(connection, viewer.id, booking)) ? 'reviewed' : status;
}

export async function getReviewEligibility(context, client, bookingId) {
  const booking = await getClientBooking(context.database, client, bookingId);
  return {
    status: await refineReviewStatus(context.database, client, booking, getReviewStatus(booking)),
    ...(await describeReviewSubject(context, booking)),
  };
}

/** Adds the review and updates the rating. `booking` must have been read under the guide's lock. */
export async function recordReview(context, connection, { author, booking, input }) {
  assertReviewable(booking);
  await lockAgainstDeletion(connection, author.id);
  if (await hasReviewedSameTrip(connection, author.id, booking)) {
    throw new ApiError('already_reviewed', `user ${author.id} already reviewed this trip`);
  }
  const review = await insertReview(connection, {
    guide_id: booking.guide_id,
    booking_id: booking.id,
    author_id: author.id,
    rating: input.rating,
    text: input.text,
    created_at: context.clock.now(),
  });
  await recomputeGuideRating(connection, booking.guide_id);
  await queueNotification(context, connection, {
    type: 'review_received',
    bookingId: booking.id,
    recipient: 'guide',
    data: { rating: review.rating },
  });
  return serializeReview(await findReview(connection, review.id));
}

export async function reviewBooking(context, client, bookingId, input) {
  const { guide_id: guideId } = await getClientBooking(context.database, client, bookingId);
  return withGuideLock(context.database, guideId, async (connection) => {
    const booking = await getClientBooking(connection, client, bookingId);
    return recordReview(context, connection, { author: client, booking, input });
  });
}

export function replyToReview(context, guide, reviewId, { text }) {
  return withTransaction(context.database, async (connection) => {
    const review = await findReview(connection, reviewId);
    if (review?.guide_id !== guide.id || review.hidden_at) {
      throw createNotFoundError('review', reviewId);
    }
    if (!(await setReplyIfAbsent(connection, reviewId, text, context.clock.now()))) {
      throw new ApiError('already_replied', `review ${reviewId} already has a reply`);
    }
    await queueNotification(context, connection, {
      type: 'review_replied',
      bookingId: review.booking_id,
      recipient: 'client',
      // An outside booking has no client_id, and its author is whoever redeemed the invite.
      userId: review.author_id,
    });
    return serializeReview(await findReview(connection, reviewId));
  });
}

export async function listOwnReviews(context, user, query) {
  assertGuide(user);
  const profile = await findOwnGuideProfile(context.database, user.id);
  return getReviewPage(context, user, profile, query);
}
