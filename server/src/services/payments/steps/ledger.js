// The steps that write money records.

import { assertGuideLock } from '../../../database/locks.js';
import { getRefundableCents } from '../../../domain/bookings/pricing.js';
import { ApiError } from '../../../domain/errors.js';
import { adjustBookingTotals, insertPayment } from '../../../queries/payments/payments.js';
import { insertRefund } from '../../../queries/payments/refunds.js';

/** Records money received. An amount of 0 writes nothing. */
export async function recordCharge({ clock }, transaction, booking, amountCents) {
  assertGuideLock(transaction, booking.guide_id);
  if (amountCents === 0) return;
  await insertPayment(transaction, booking, {
    kind: 'charge',
    amount_cents: amountCents,
    external_id: booking.payment_intent_id,
    created_at: clock.now(),
  });
  await adjustBookingTotals(transaction, booking.id, { paidCents: amountCents });
}

/**
 * Records money returned. A correction takes back a payment that never happened, so it is due
 * again.
 */
export async function recordRefund({ clock }, transaction, booking, refund) {
  assertGuideLock(transaction, booking.guide_id);
  const { amountCents, externalId, isCorrection } = refund;
  const payment = await insertPayment(transaction, booking, {
    kind: 'refund',
    amount_cents: amountCents,
    external_id: externalId,
    created_at: clock.now(),
  });
  const changes = isCorrection ? { paidCents: -amountCents } : { refundedCents: amountCents };
  await adjustBookingTotals(transaction, booking.id, changes);
  return payment;
}

/**
 * Starts a refund and returns its id. A card refund only reserves its amount here: call
 * settleBookings after the commit. An outside booking's refund is a record, complete at once.
 */
export async function startRefund(context, transaction, booking, { amountCents, isCorrection }) {
  assertGuideLock(transaction, booking.guide_id);
  const refundableCents = getRefundableCents(booking);
  if (amountCents > refundableCents) {
    throw new ApiError(
      'refund_exceeds_balance',
      `amount_cents ${amountCents} exceeds the refundable balance ${refundableCents}`,
      { refundable_cents: refundableCents, currency: booking.currency },
    );
  }
  if (booking.source === 'outside') {
    return (await recordRefund(context, transaction, booking, { amountCents, isCorrection })).id;
  }

  await adjustBookingTotals(transaction, booking.id, { refundPendingCents: amountCents });
  const refund = await insertRefund(transaction, {
    booking_id: booking.id,
    amount_cents: amountCents,
    created_at: context.clock.now(),
  });
  return refund.id;
}
