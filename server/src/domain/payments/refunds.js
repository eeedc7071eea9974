import { ApiError } from '../errors.js';
import {
  getNetPaidCents,
  getRecordedBalance,
  getRecordedCents,
  getRefundableCents,
  getRefundOwedCents,
  getFailedRefundCents,
} from './balances.js';

/** A tip's card charges, less what was refunded to them or paid back another way. */
function getTipCardCents(booking, charges) {
  const balanceCents = charges
    .filter((charge) => charge.method === 'card')
    .reduce((sum, charge) => sum + charge.balance_cents, 0);
  return Math.max(balanceCents + Math.min(getRecordedBalance(booking, 'tip'), 0), 0);
}

/** The most that can go back to cards, and the most that the guide can hand back. */
function getRefundLimits(booking, charges, { purpose, method }) {
  const isTip = purpose === 'tip';
  const recordedCents = getRecordedCents(booking, purpose);
  if (method) {
    // A card refund that failed can be paid another way.
    const failedCents = getFailedRefundCents(booking, purpose);
    return { cardCents: 0, cashCents: recordedCents + failedCents };
  }
  const cardCents = isTip
    ? getTipCardCents(booking, charges)
    : getRefundableCents(booking) - recordedCents;
  return { cardCents, cashCents: recordedCents };
}

/** Divides a new refund into `cardCents` and `cashCents`. `charges` are those of its purpose. */
export function divideRefund(booking, charges, refund) {
  const { amountCents } = refund;
  const limits = getRefundLimits(booking, charges, refund);
  const refundableCents = limits.cardCents + limits.cashCents;
  if (amountCents > refundableCents) {
    throw new ApiError(
      'refund_exceeds_balance',
      `amount_cents ${amountCents} exceeds the refundable balance ${refundableCents}`,
      { refundable_cents: refundableCents, currency: booking.currency },
    );
  }
  const cardCents = Math.min(amountCents, limits.cardCents);
  return { cardCents, cashCents: amountCents - cardCents };
}

/**
 * Divides a failed refund that has succeeded after all. `owedCents` was still owed, and the guide
 * had settled `duplicateCents` another way.
 */
export function divideLateRefund(booking, { amount_cents: amountCents, purpose }) {
  const owedCents = Math.min(amountCents, getRefundOwedCents(booking, purpose));
  return { owedCents, duplicateCents: amountCents - owedCents };
}

/**
 * The part of a refund that is owed again once the bank has returned it, which excludes any
 * duplicate. `booking` already has the correction.
 */
export function getReversalOwedCents(booking, refund) {
  const netPaidCents =
    refund.purpose === 'tip'
      ? booking.tip_cents - booking.tip_refund_owed_cents
      : getNetPaidCents(booking);
  return Math.min(refund.amount_cents - refund.duplicate_cents, Math.max(netPaidCents, 0));
}
