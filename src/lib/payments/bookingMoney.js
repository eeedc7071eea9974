/** What can be refunded of a booking's `purpose`, and the part of it that was not paid by card. */
export function getRefundBalance(booking, purpose) {
  return purpose === 'tip'
    ? { refundableCents: booking.tip_cents, recordedCents: booking.recorded_tip_cents }
    : { refundableCents: booking.refundable_cents, recordedCents: booking.recorded_cents };
}

/** The request body that sends a failed refund again, the trip's before a tip's; or null. */
export function getRefundRetry(booking) {
  if (booking.failed_refund_cents > 0) return { amount_cents: booking.failed_refund_cents };
  const tipCents = booking.failed_tip_refund_cents;
  return tipCents > 0 ? { amount_cents: tipCents, purpose: 'tip' } : null;
}

/** The guide's allowed actions, less a new refund while a failed one waits for its Retry. */
export function listOfferedActions(booking) {
  const failedCentsByAction = {
    refund: booking.failed_refund_cents,
    refund_tip: booking.failed_tip_refund_cents,
  };
  return booking.allowed_actions.filter((action) => !failedCentsByAction[action]);
}

/** How a balance of getRefundBalance was paid: 'card', 'cash' or 'mixed'. */
export function getRefundMethod({ refundableCents, recordedCents }) {
  if (recordedCents === 0) return 'card';
  return recordedCents === refundableCents ? 'cash' : 'mixed';
}

/**
 * The request body, without its method, that records a refund as paid back: the cash that is owed,
 * or else a failed card refund. Null when nothing is owed.
 */
export function getSettlement(booking) {
  const cashCents = booking.cash_owed_cents;
  return cashCents > 0 ? { amount_cents: cashCents } : getRefundRetry(booking);
}

/** The price of one seat, or null when the seats have no single price of their own. */
export function getSeatCents(booking) {
  const hasOnePrice = booking.items.every(({ kind }) => kind === 'base' || kind === 'adjustment');
  const isPerSeat = booking.pricing_unit === 'person' && booking.party_size > 1 && hasOnePrice;
  return isPerSeat ? Math.round(booking.amount_cents / booking.party_size) : null;
}

/** A null `paid_on` leaves the date to the server. */
export const DEFAULT_PAYMENT_DETAILS = { method: 'cash', paid_on: null };

/** The request body's fields for the values of PaymentDetailFields. */
export function getPaymentDetails({ method, paid_on: paidOn }) {
  return { method, paid_on: paidOn ?? undefined };
}
