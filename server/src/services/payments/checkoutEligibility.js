import { listChangedTerms } from '../../domain/bookings/terms.js';
import { ApiError } from '../../domain/errors.js';
import { listPendingSlotIds } from '../../queries/bookings/bookings.js';

const MAX_PENDING_REQUESTS_PER_GUIDE = 3;

const REFUSAL_MESSAGES = {
  own_package: 'a guide cannot book their own package',
  payouts_disabled: 'the guide has not connected payouts',
  slot_unavailable: 'No longer available',
  terms_changed: 'the terms have changed since terms_version',
  request_duplicate: 'the client already has a pending request for this slot',
  request_limit: `the client already has ${MAX_PENDING_REQUESTS_PER_GUIDE} pending requests with this guide`,
  checkout_expired: 'the checkout was not paid within 30 minutes',
  amount_rejected: 'the payment gateway rejected the amount or its currency',
  payment_exceeds_due: 'amount_cents exceeds what can be paid now',
  handover_changed: 'the handover has ended, or another checkout has paid for it',
  tip_unavailable: 'only a completed booking takes a tip',
};

/** @param {keyof typeof REFUSAL_MESSAGES} reason */
export function createRefusalError(reason, details) {
  return new ApiError(reason, REFUSAL_MESSAGES[reason], details);
}

/**
 * Returns why the client cannot book these seats, or null. It runs when a checkout is created, and
 * again under the guide's lock once the card is authorized. `slot` is findSlotOffer's row for
 * the checkout's client.
 */
export async function findRefusalReason(connection, slot, checkout) {
  const { client_id: clientId } = checkout;
  if (clientId === slot.guide_id) return 'own_package';
  if (slot.unavailable_reason === 'payouts_disabled') return 'payouts_disabled';
  if (listChangedTerms(slot, checkout.terms_version).length > 0) return 'terms_changed';

  const hasSeats = checkout.party_size <= slot.seats_available;
  const needsEmptySlot = checkout.pricing_unit === 'group' && slot.is_occupied;
  const hasMoved = checkout.slot_starts_at.getTime() !== slot.starts_at.getTime();
  if (!hasSeats || needsEmptySlot || hasMoved || slot.is_client_blocked) return 'slot_unavailable';

  if (checkout.booking_mode === 'request') {
    const slotIds = await listPendingSlotIds(connection, { guideId: slot.guide_id, clientId });
    if (slotIds.includes(slot.id)) return 'request_duplicate';
    if (slotIds.length >= MAX_PENDING_REQUESTS_PER_GUIDE) return 'request_limit';
  }
  return null;
}
