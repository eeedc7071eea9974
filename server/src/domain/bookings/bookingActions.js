import { ApiError } from '../errors.js';
import { getRefundableCents } from '../payments/balances.js';
import { getReviewStatus } from '../reviews/reviews.js';
import { isPastFreePeriod } from './freeCancellation.js';

export function isCapturing(booking) {
  return booking.checkout_state === 'capturing';
}

/** A card payment for a booked trip is being captured, so its amounts must not change. */
function hasPendingPayment(booking) {
  return booking.payment_pending_cents > 0;
}

function canCollect(booking) {
  return booking.due_cents > 0 && !hasPendingPayment(booking);
}

function canCollectByCard(booking) {
  return canCollect(booking) && booking.accepts_cards;
}

function isCompleted(booking) {
  return booking.lifecycle_status === 'completed';
}

function isOpenRequest(booking, now) {
  return (
    booking.lifecycle_status === 'pending' && !isCapturing(booking) && now < booking.expires_at
  );
}

function isConfirmedUntil(deadline, booking, now) {
  return booking.lifecycle_status === 'confirmed' && now < deadline && !hasPendingPayment(booking);
}

export function isBooked(booking) {
  return ['confirmed', 'completed'].includes(booking.lifecycle_status);
}

/** The client declines, rather than cancels, a booking that the guide added and that is unpaid. */
export function isDeclinable(booking) {
  return booking.source === 'outside' && booking.paid_cents === 0;
}

/** A hidden guide has no `guide_slug`, and no public profile on which a review would appear. */
function shouldOfferReview(booking) {
  return getReviewStatus(booking) === 'valid' && booking.guide_slug !== null;
}

function canClientChange(booking, now) {
  const isChangeable = booking.source === 'app' && !isPastFreePeriod(booking, now);
  return isChangeable && isConfirmedUntil(booking.starts_at, booking, now);
}

function hasQuantityToLower(booking) {
  return booking.party_size > 1 || booking.items.some((item) => item.kind === 'extra');
}

/** When each party may take each action. Both `allowed_actions` and the endpoints follow it. */
const ACTION_RULES = {
  guide: {
    approve: isOpenRequest,
    decline: isOpenRequest,
    reschedule: (booking, now) => isConfirmedUntil(booking.ends_at, booking, now),
    change_party: (booking, now) => isConfirmedUntil(booking.ends_at, booking, now),
    cancel: (booking, now) => isConfirmedUntil(booking.ends_at, booking, now),
    refund: (booking) => getRefundableCents(booking) > 0,
    refund_tip: (booking) => booking.tip_cents > 0,
    record_payment: canCollect,
    request_payment: canCollectByCard,
    write_off: canCollect,
    undo_write_off: (booking) =>
      booking.written_off_cents > 0 && isBooked(booking) && !hasPendingPayment(booking),
    record_tip: isCompleted,
    edit: (booking) =>
      booking.source === 'outside' &&
      !booking.is_review_only &&
      isBooked(booking) &&
      !hasPendingPayment(booking),
    mark_attendance: isBooked,
    invite_review: (booking) => shouldOfferReview(booking) && booking.allows_contact,
  },
  client: {
    withdraw: isOpenRequest,
    reschedule: (booking, now) => canClientChange(booking, now) && booking.is_instant,
    change_party: (booking, now) => canClientChange(booking, now) && hasQuantityToLower(booking),
    cancel: (booking, now) => isConfirmedUntil(booking.starts_at, booking, now),
    pay: canCollectByCard,
    tip: (booking) => isCompleted(booking) && booking.accepts_cards,
    review: shouldOfferReview,
  },
};

/** Returns null for a user who is not a party to the booking. An undone import's has none. */
export function getBookingRole(booking, userId) {
  if (booking.end_reason === 'import_undone') return null;
  if (booking.guide_id === userId) return 'guide';
  return booking.client_id === userId ? 'client' : null;
}

export function listAllowedActions(booking, role, now) {
  const rules = ACTION_RULES[role];
  return Object.keys(rules).filter((action) => rules[action](booking, now));
}

export function assertActionAllowed(booking, { role, action, now }) {
  if (ACTION_RULES[role][action]?.(booking, now)) return;

  const message = `the ${role} cannot ${action} booking ${booking.id}`;
  if (isCapturing(booking) || hasPendingPayment(booking)) {
    throw new ApiError('payment_in_progress', `${message} during its capture`);
  }
  const isPastExpiry = booking.lifecycle_status === 'pending' && now >= booking.expires_at;
  if (isPastExpiry || booking.end_reason === 'expired') {
    throw new ApiError('request_expired', `${message}: the request expired`);
  }
  const details = { action, lifecycle_status: booking.lifecycle_status };
  throw new ApiError('action_not_allowed', `${message} (${booking.status})`, details);
}
