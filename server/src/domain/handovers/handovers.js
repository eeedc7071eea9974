// The rules of a handover. Each `handover` is a row of findHandover.

import { adjustItems, priceSelection } from '../bookings/priceItems.js';
import { ApiError } from '../errors.js';
import { isReachable } from '../schedule/slotBookings.js';
import { addMilliseconds, HOUR_MS } from '../time.js';

const ANSWER_TIMEOUT_MS = 48 * HOUR_MS;
const OPEN_STATES = ['offered', 'accepted'];

const ACTIONS_BY_STATE = {
  offered: { sender: ['withdraw'], receiver: ['accept', 'decline'] },
  accepted: { sender: ['withdraw'], receiver: ['decline'], client: ['pay', 'decline'] },
};

/** The earliest of 48 hours and each of `startInstants`. */
export function getAnswerDeadline(now, startInstants) {
  return new Date(Math.min(addMilliseconds(now, ANSWER_TIMEOUT_MS), ...startInstants));
}

/** Returns null for anyone else. The client takes part only once the receiver has accepted. */
export function getHandoverRole(handover, userId) {
  if (handover.sender_id === userId) return 'sender';
  if (handover.receiver_id === userId) return 'receiver';
  return handover.proposed_trip && handover.client_user_id === userId ? 'client' : null;
}

function startsAsSaved(trip, startsAt) {
  return Date.parse(trip.starts_at) === startsAt?.getTime();
}

function hasBookingChanged({ original_trip: trip, ...handover }) {
  return (
    !startsAsSaved(trip, handover.booking_starts_at) ||
    handover.booking_party_size !== handover.party_size ||
    handover.booking_amount_cents !== trip.amount_cents
  );
}

function findProposalInvalidationReason(handover) {
  const hasMoved = !startsAsSaved(handover.proposed_trip, handover.slot_starts_at);
  if (hasMoved || handover.slot_status === 'cancelled') return 'slot_changed';
  return handover.receiver_payouts_enabled && !handover.is_package_hidden ? null : 'unavailable';
}

/**
 * Returns the `end_reason` of an open handover that can no longer complete, or null. It is derived
 * from both trips, so a change of either needs neither the other guide's lock nor a call to this
 * feature. A capture in progress decides the outcome by itself.
 */
export function findInvalidationReason(handover, now) {
  if (!OPEN_STATES.includes(handover.state) || handover.is_capturing) return null;
  if (handover.booking_status === 'cancelled') return 'booking_cancelled';
  if (hasBookingChanged(handover)) return 'booking_changed';
  if (now >= handover.expires_at) return 'expired';
  if (!handover.allows_contact || !isReachable(handover)) return 'unavailable';
  return handover.state === 'accepted' ? findProposalInvalidationReason(handover) : null;
}

/** The `state` of the API: the stored one, or `paying`, or `ended` before the job has stored it. */
export function getCurrentState(handover, now) {
  if (findInvalidationReason(handover, now)) return 'ended';
  return handover.is_capturing ? 'paying' : handover.state;
}

export function listHandoverActions(handover, role, now) {
  return ACTIONS_BY_STATE[getCurrentState(handover, now)]?.[role] ?? [];
}

export function assertHandoverAction(handover, { role, action, now }) {
  if (listHandoverActions(handover, role, now).includes(action)) return;
  const state = getCurrentState(handover, now);
  const message = `the ${role} cannot ${action} handover ${handover.id} in state ${state}`;
  throw new ApiError(state === 'paying' ? 'payment_in_progress' : 'handover_changed', message);
}

/** Returns the error code for which `booking` cannot be offered to anyone, or null. */
export function findOfferRefusal(booking, now) {
  const isUpcoming = booking.lifecycle_status === 'confirmed' && now < booking.starts_at;
  if (!isUpcoming) return 'handover_not_upcoming';
  return isReachable(booking) && booking.allows_contact ? null : 'handover_client_unreachable';
}

/**
 * Restates a row of findSlotOffer for the handover's client. The receiver has already approved the
 * party, held its seats and set its total, so the package's mode, seats and prices do not apply.
 */
export function restateOffer(offer, { party_size: partySize, proposed_trip: trip }) {
  const unitCount = trip.pricing_unit === 'group' ? 1 : partySize;
  return {
    ...offer,
    booking_mode: 'instant',
    seats_available: partySize,
    unavailable_reason: null,
    currency: trip.currency,
    pricing_unit: trip.pricing_unit,
    price_cents: Math.floor(trip.amount_cents / unitCount),
    price_name: '',
    price_options: [],
    included_guest_count: null,
    extra_guest_cents: 0,
  };
}

/** The new booking's items, from the result of restateOffer. */
export function priceHandover(offer, { party_size: partySize, proposed_trip: trip }) {
  return adjustItems(priceSelection(offer, { party_size: partySize }), trip.amount_cents);
}
