import { ApiError } from '../errors.js';

/** A completed booking has one review. `booking` has `lifecycle_status` and `review_id`. */
export function getReviewStatus(booking) {
  if (booking.review_id) return 'reviewed';
  return booking.lifecycle_status === 'completed' ? 'valid' : 'not_completed';
}

export function assertReviewable(booking) {
  const status = getReviewStatus(booking);
  if (status === 'not_completed') {
    const message = `booking ${booking.id} is ${booking.lifecycle_status}, not completed`;
    throw new ApiError('booking_not_completed', message);
  }
  if (status === 'reviewed') {
    throw new ApiError('already_reviewed', `booking ${booking.id} already has a review`);
  }
}

export function assertInvitable(booking) {
  assertReviewable(booking);
  if (!booking.is_invitable) {
    const message = `the client of booking ${booking.id} cannot be invited`;
    throw new ApiError('client_not_invitable', message);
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
  return booking.client_id && viewer.id !== booking.client_id ? 'other_client' : 'valid';
}

/** Returns how an invite reaches the booking's client, and the address that it goes to. */
export function getInviteDelivery(booking) {
  if (booking.client_email) return { channel: 'email', sentTo: booking.client_email };
  if (booking.client_phone) return { channel: 'sms', sentTo: booking.client_phone };
  return { channel: 'share', sentTo: '' };
}
