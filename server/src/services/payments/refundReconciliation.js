import { isDefiniteFailure } from '../../adapters/paymentGateway.js';
import { withGuideLock } from '../../database/locks.js';
import { getPaymentReference } from '../../domain/payments/checkouts.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import { adjustBookingTotals } from '../../queries/payments/payments.js';
import { findRefund, updateRefund } from '../../queries/payments/refunds.js';
import { queueNotification } from '../notifications/notifications.js';
import { recordRefund } from './steps/ledger.js';

/** Idempotency keys expire at the processor, so a refund is sent only if a lookup finds none. */
async function findOrSendRefund({ paymentGateway }, refund) {
  const reference = getPaymentReference(refund);
  const { refunds } = await paymentGateway.getPayment(reference);
  const sentRefund = refunds.find(({ idempotencyKey }) => idempotencyKey === refund.id);
  if (sentRefund) return sentRefund;

  try {
    const input = { ...reference, idempotencyKey: refund.id, amountCents: refund.amount_cents };
    return await paymentGateway.createRefund(input);
  } catch (error) {
    if (isDefiniteFailure(error)) return { status: 'failed' };
    throw error;
  }
}

async function recordOutcome(context, connection, refundId, { status, refundId: externalId }) {
  const refund = await findRefund(connection, refundId);
  // Of two simultaneous attempts, one may fail and the other succeed. The success takes precedence.
  if (refund.status === 'succeeded' || refund.status === status) return;

  const { booking_id: bookingId, amount_cents: amountCents } = refund;
  await updateRefund(connection, refundId, { status });
  if (refund.status === 'pending') {
    await adjustBookingTotals(connection, bookingId, { refundPendingCents: -amountCents });
  }
  if (status === 'succeeded') {
    const booking = await findBooking(connection, bookingId);
    await recordRefund(context, connection, booking, { amountCents, externalId });
  }
  await queueNotification(context, connection, {
    type: `refund_${status}`,
    recipient: status === 'succeeded' ? 'client' : 'guide',
    bookingId,
    data: { amount_cents: amountCents },
  });
}

/** Sends a pending refund, and records its outcome. It rejects while the outcome is unknown. */
export async function reconcileRefund(context, refund) {
  const gatewayRefund = await findOrSendRefund(context, refund);
  if (gatewayRefund.status === 'pending') return;
  await withGuideLock(context.database, refund.guide_id, (connection) =>
    recordOutcome(context, connection, refund.id, gatewayRefund),
  );
}
