import { isPastFreePeriod } from '../bookings/freeCancellation.js';

// What a booking's money amounts to. The amount due is the generated column `bookings.due_cents`.

/** @typedef {import('../rowTypes.js').BookingDetailRow} BookingDetailRow */

/** Rounds half up. */
export function calculateDeposit(totalCents, depositPercent) {
  return Math.round((totalCents * depositPercent) / 100);
}

/** What is left to pay of the deposit; 0 when the booking is to be paid in full. */
export function getDepositDueCents(booking) {
  if (booking.deposit_percent === 100) return 0;
  const depositCents = calculateDeposit(booking.amount_cents, booking.deposit_percent);
  return Math.min(Math.max(depositCents - booking.paid_cents, 0), booking.due_cents);
}

/** @param {'trip' | 'tip'} purpose The balance is negative when a duplicate refund exceeded it. */
export function getBalanceCents(booking, purpose) {
  return purpose === 'tip' ? booking.tip_cents : booking.paid_cents - booking.refunded_cents;
}

/** Pending refunds count against the balance, since they may still succeed. */
export function getRefundableCents(booking) {
  return Math.max(getBalanceCents(booking, 'trip') - booking.refund_pending_cents, 0);
}

/** What the guide holds for the trip and has not promised back. */
export function getNetPaidCents(booking) {
  const promisedCents = booking.refund_pending_cents + booking.refund_owed_cents;
  return getBalanceCents(booking, 'trip') - promisedCents;
}

/** The total, less what a goodwill refund or a write-off gave up. */
export function getExpectedCents(booking) {
  return booking.amount_cents - booking.waived_cents;
}

/** The amount due, less the card payments that are being captured. */
export function getPayableCents(booking) {
  return Math.max(booking.due_cents - booking.payment_pending_cents, 0);
}

/**
 * The part of the balance that did not go through the gateway. It is negative once a failed card
 * refund has been paid another way.
 * @param {BookingDetailRow} booking
 * @param {'trip' | 'tip'} purpose
 */
export function getRecordedBalance(booking, purpose) {
  const cardCents = booking.payments
    .filter((payment) => payment.method === 'card' && payment.purpose === purpose)
    .reduce((sum, { kind, amount_cents: cents }) => sum + (kind === 'charge' ? cents : -cents), 0);
  return getBalanceCents(booking, purpose) - cardCents;
}

/** What the guide holds of the payments that did not go through the gateway. */
export function getRecordedCents(booking, purpose = 'trip') {
  return Math.max(getRecordedBalance(booking, purpose), 0);
}

/** How a refund divides: cards first, and the rest for the guide to hand back. */
export function splitRefund(booking, amountCents) {
  const cardCents = Math.min(amountCents, getRefundableCents(booking) - getRecordedCents(booking));
  return { cardCents, cashCents: amountCents - cardCents };
}

/** @param {'trip' | 'tip'} purpose */
export function getRefundOwedCents(booking, purpose) {
  return purpose === 'tip' ? booking.tip_refund_owed_cents : booking.refund_owed_cents;
}

/** What is owed to the client: `cardCents` after a failed refund, and `cashCents` to hand back. */
export function splitRefundOwed(booking) {
  return splitRefund(booking, booking.refund_owed_cents);
}

/** @param {'trip' | 'tip'} purpose */
export function getFailedRefundCents(booking, purpose) {
  return purpose === 'tip' ? booking.tip_refund_owed_cents : splitRefundOwed(booking).cardCents;
}

/** After the free period, the guide keeps what was paid up to the deposit on the current total. */
export function getClientCancellationRefund(booking, now) {
  if (!isPastFreePeriod(booking, now)) return getRefundableCents(booking);
  const depositCents = calculateDeposit(booking.amount_cents, booking.deposit_percent);
  return booking.refund_owed_cents + Math.max(getNetPaidCents(booking) - depositCents, 0);
}

/**
 * The balances that follow a new total. A lower one absorbs what was waived, write-offs first, and a
 * higher one what is still owed to the client.
 */
export function getRepricedBalances(booking, amountCents) {
  const increaseCents = Math.max(amountCents - booking.amount_cents, 0);
  const decreaseCents = Math.max(booking.amount_cents - amountCents, 0);
  return {
    waived_cents: Math.max(booking.waived_cents - decreaseCents, 0),
    written_off_cents: Math.max(booking.written_off_cents - decreaseCents, 0),
    refund_owed_cents: Math.max(booking.refund_owed_cents - increaseCents, 0),
  };
}

/** What a new total would leave due, and how the payments above it would be refunded. */
export function previewRepricing(booking, amountCents) {
  const repriced = {
    ...booking,
    ...getRepricedBalances(booking, amountCents),
    amount_cents: amountCents,
  };
  const refundCents = getOverpaymentRefund(repriced);
  return {
    dueCents: Math.max(getExpectedCents(repriced) - getNetPaidCents(repriced), 0),
    refundCents,
    ...splitRefund(repriced, refundCents),
  };
}

/** The refund that brings the payments down to the total. It includes what was already owed. */
export function getOverpaymentRefund(booking) {
  const isOverpaid = getNetPaidCents(booking) > booking.amount_cents;
  return isOverpaid ? getRefundableCents(booking) - booking.amount_cents : 0;
}

/** Takes `amountCents` from the charges in order, and returns each one's part. */
export function allocateToCharges(charges, amountCents) {
  const parts = [];
  let remainingCents = amountCents;
  for (const charge of charges) {
    const partCents = Math.min(remainingCents, charge.balance_cents);
    if (partCents > 0) parts.push({ charge, partCents });
    remainingCents -= partCents;
  }
  return parts;
}
