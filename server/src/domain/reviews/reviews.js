import { createConflictError } from '../errors.js';

const ANONYMOUS_AUTHOR_NAME = 'A guest';

/** Shortens 'Jo Park' to 'Jo P.', since reviews are public. */
function abbreviateName(displayName) {
  const [firstName, ...otherNames] = displayName.split(/\s+/).filter(Boolean);
  if (!firstName) return ANONYMOUS_AUTHOR_NAME;
  if (otherNames.length === 0) return firstName;
  const [initial] = otherNames.at(-1);
  return `${firstName} ${initial.toUpperCase()}.`;
}

export function serializeReview(review) {
  return {
    id: review.id,
    rating: review.rating,
    text: review.text,
    author_id: review.author_id,
    author_name: abbreviateName(review.author_display_name),
    source: review.source,
    package_title: review.package_title,
    reply_text: review.reply_text,
    replied_at: review.replied_at,
    created_at: review.created_at,
  };
}

/** A completed booking has one review. `booking` has `lifecycle_status` and `review_id`. */
export function getReviewStatus(booking) {
  if (booking.review_id) return 'reviewed';
  return booking.lifecycle_status === 'completed' ? 'valid' : 'not_completed';
}

export function assertReviewable(booking) {
  const status = getReviewStatus(booking);
  if (status === 'not_completed') {
    const message = `booking ${booking.id} is ${booking.lifecycle_status}, not completed`;
    throw createConflictError('booking_not_completed', message);
  }
  if (status === 'reviewed') {
    throw createConflictError('already_reviewed', `booking ${booking.id} already has a review`);
  }
}

/** `viewer` is undefined for a visitor, who learns only the state of the invite itself. */
export function getInviteStatus(invite, booking, { viewer, now }) {
  // A review written without the invite uses it up too, since a booking has one review.
  if (invite.used || booking.review_id) return 'used';
  if (invite.revoked_at) return 'revoked';
  if (invite.expires_at <= now) return 'expired';
  if (!viewer) return 'valid';
  if (viewer.id === booking.guide_id) return 'own_trip';
  return booking.source === 'app' && viewer.id !== booking.client_id ? 'other_client' : 'valid';
}

/** Returns how an invite reaches the booking's client, and the address that it goes to. */
export function getInviteDelivery(booking) {
  if (booking.client_email) return { channel: 'email', sentTo: booking.client_email };
  if (booking.client_phone) return { channel: 'sms', sentTo: booking.client_phone };
  return { channel: 'share', sentTo: '' };
}

export function serializeUnreviewedBooking(booking) {
  return {
    id: booking.id,
    client_name: booking.client_name,
    package_title: booking.package_title,
    local_date: booking.local_date,
    source: booking.source,
    channel: getInviteDelivery(booking).channel,
    invited_at: booking.invited_at,
  };
}
