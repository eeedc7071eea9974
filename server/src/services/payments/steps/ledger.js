// The steps that write money records. Each runs in the caller's transaction, under the guide's
// lock.

import { getRefundableCents } from '../../../domain/bookings/pricing.js';
import { createConflictError } from '../../../domain/errors.js';
import { adjustBookingTotals, insertPayment } from '../../../queries/payments/payments.js';
import { insertRefund } from '../../../queries/payments/refunds.js';

/** Records money received. An amount of 0 writes nothing. */
export async function recordCharge({ clock }, connection, booking, amountCents) {
  if (amountCents === 0) return;
  await insertPayment(connection, booking, {
    kind: 'charge',
    amount_cents: amountCents,
    external_id: booking.payment_intent_id,
    created_at: clock.now(),
  });
  await adjustBookingTotals(connection, booking.id, { paidCents: amountCents });
}

/**
 * Records money returned. A correction takes back a payment that never happened, so it is due
 * again.
 */
export async function recordRefund({ clock }, connection, booking, refund) {
  const { amountCents, externalId, isCorrection } = refund;
  const payment = await insertPayment(connection, booking, {
    kind: 'refund',
    amount_cents: amountCents,
    external_id: externalId,
    created_at: clock.now(),
  });
  const changes = isCorrection ? { paidCents: -amountCents } : { refundedCents: amountCents };
  await adjustBookingTotals(connection, booking.id, changes);
  return payment;
}

/**
 * Starts a refund and returns its id. A card refund only reserves its amount here: call
 * settleBookings after the commit. An outside booking's refund is a record, complete at once.
 */
export async function startRefund(context, connection, booking, { amountCents, isCorrection }) {
  const refundableCents = getRefundableCents(booking);
  if (amountCents > refundableCents) {
    throw createConflictError(
      'refund_exceeds_balance',
      `amount_cents ${amountCents} exceeds the refundable balance ${refundableCents}`,
      { refundable_cents: refundableCents, currency: booking.currency },
    );
  }
  if (booking.source === 'outside') {
    return (await recordRefund(context, connection, booking, { amountCents, isCorrection })).id;
  }

  await adjustBookingTotals(connection, booking.id, { refundPendingCents: amountCents });
  const refund = await insertRefund(connection, {
    booking_id: booking.id,
    amount_cents: amountCents,
    created_at: context.clock.now(),
  });
  return refund.id;
}
