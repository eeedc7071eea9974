import { getRefundableCents } from '../bookings/pricing.js';
import { ApiError } from '../errors.js';
import { getRecordedCents, splitRefundOwed } from './balances.js';

/** The most that can go back to cards, and the most that the guide can hand back. */
function getRefundLimits(booking, charges, { purpose, method }) {
  const recordedCents = getRecordedCents(booking, purpose);
  if (method) {
    // A card refund that failed can be paid another way.
    const failedCents = purpose === 'trip' ? splitRefundOwed(booking).cardCents : 0;
    return { cardCents: 0, cashCents: recordedCents + failedCents };
  }
  const cardCents =
    purpose === 'trip'
      ? getRefundableCents(booking) - recordedCents
      : charges
          .filter((charge) => charge.method === 'card')
          .reduce((sum, charge) => sum + charge.balance_cents, 0);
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
