import { isDefiniteFailure } from '../../adapters/paymentGateway.js';
import { withGuideLock } from '../../database/locks.js';
import { getRefundOwedCents } from '../../domain/payments/balances.js';
import { getPaymentReference } from '../../domain/payments/checkouts.js';
import { divideLateRefund, getReversalOwedCents } from '../../domain/payments/refunds.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import { adjustBookingTotals, findPaymentByExternalId } from '../../queries/payments/payments.js';
import { findRefund, listPendingRefunds, updateRefund } from '../../queries/payments/refunds.js';
import { notifyParties } from '../notifications/notifications.js';
import { appendCorrection, appendLedgerRow } from './steps/ledger.js';

async function findSentRefund({ paymentGateway }, refund) {
  const { refunds } = await paymentGateway.getPayment(getPaymentReference(refund));
  return refunds.find(({ idempotencyKey }) => idempotencyKey === refund.id);
}

/** Idempotency keys expire at the processor, so a refund is sent only if a lookup finds none. */
async function findOrSendRefund(context, refund) {
  const sentRefund = await findSentRefund(context, refund);
  if (sentRefund) return sentRefund;

  try {
    return await context.paymentGateway.createRefund({
      ...getPaymentReference(refund),
      idempotencyKey: refund.id,
      amountCents: refund.amount_cents,
    });
  } catch (error) {
    if (isDefiniteFailure(error)) return { status: 'failed' };
    throw error;
  }
}

/** Tips have their own totals, and none for what is pending. */
function adjustRefundTotals(transaction, refund, changes) {
  const tipChanges = { tipRefundOwedCents: changes.refundOwedCents };
  const totalChanges = refund.purpose === 'tip' ? tipChanges : changes;
  return adjustBookingTotals(transaction, refund.booking_id, totalChanges);
}

async function appendCardRefund(context, transaction, refund, externalId) {
  const { booking_id: bookingId, amount_cents: amountCents } = refund;
  const booking = await findBooking(transaction, bookingId);
  await updateRefund(transaction, refund.id, {
    status: 'succeeded',
    succeeded_at: context.clock.now(),
  });
  await appendLedgerRow(context, transaction, booking, {
    kind: 'refund',
    method: 'card',
    purpose: refund.purpose,
    amount_cents: amountCents,
    charge_id: refund.charge_id,
    external_id: externalId,
  });
  await notifyParties(context, transaction, ['client'], {
    type: 'refund_succeeded',
    bookingId,
    data: { amount_cents: amountCents, owed_cents: await getOwedCents(transaction, refund) },
  });
}

async function recordSuccess(context, transaction, refund, externalId) {
  await adjustRefundTotals(transaction, refund, { refundPendingCents: -refund.amount_cents });
  await appendCardRefund(context, transaction, refund, externalId);
}

/** Records a failed refund that has succeeded after all, and that the guide may have paid again. */
async function recordLateSuccess(context, transaction, refund, externalId) {
  const booking = await findBooking(transaction, refund.booking_id);
  const { owedCents, duplicateCents } = divideLateRefund(booking, refund);
  // A pending refund may be its replacement, and may still fail. The next recheck records it.
  if (duplicateCents > 0 && (await listPendingRefunds(transaction, booking.id)).length > 0) return;

  await adjustRefundTotals(transaction, refund, { refundOwedCents: -owedCents });
  await appendCardRefund(context, transaction, refund, externalId);
  if (duplicateCents === 0) return;

  await updateRefund(transaction, refund.id, { duplicate_cents: duplicateCents });
  await notifyOfDuplicate(context, transaction, refund, 'refund_duplicated', duplicateCents);
}

function notifyOfDuplicate(context, transaction, refund, type, duplicateCents) {
  return notifyParties(context, transaction, ['client', 'guide'], {
    type,
    bookingId: refund.booking_id,
    data: { amount_cents: duplicateCents },
  });
}

async function getOwedCents(transaction, refund) {
  return getRefundOwedCents(await findBooking(transaction, refund.booking_id), refund.purpose);
}

async function notifyOfFailure(context, transaction, refund) {
  await notifyParties(context, transaction, ['client', 'guide'], {
    type: 'refund_failed',
    bookingId: refund.booking_id,
    data: {
      amount_cents: refund.amount_cents,
      owed_cents: await getOwedCents(transaction, refund),
    },
  });
}

async function recordFailure(context, transaction, refund) {
  const { amount_cents: amountCents } = refund;
  await updateRefund(transaction, refund.id, { status: 'failed' });
  const changes = { refundPendingCents: -amountCents, refundOwedCents: amountCents };
  await adjustRefundTotals(transaction, refund, changes);
  await notifyOfFailure(context, transaction, refund);
}

/** Sends a pending refund, and records its outcome. It rejects while the outcome is unknown. */
export async function reconcileRefund(context, pendingRefund) {
  const { status, refundId } = await findOrSendRefund(context, pendingRefund);
  if (status === 'pending') return;
  await withGuideLock(context.database, pendingRefund.guide_id, async (transaction) => {
    const refund = await findRefund(transaction, pendingRefund.id);
    // Of two simultaneous attempts, one may fail and the other succeed. The success takes precedence.
    if (status === 'succeeded' && refund.status === 'pending') {
      await recordSuccess(context, transaction, refund, refundId);
    } else if (status === 'succeeded' && refund.status === 'failed') {
      await recordLateSuccess(context, transaction, refund, refundId);
    } else if (status === 'failed' && refund.status === 'pending') {
      await recordFailure(context, transaction, refund);
    }
  });
}

async function recordReversal(context, transaction, refund, externalId) {
  const booking = await findBooking(transaction, refund.booking_id);
  const payment = await findPaymentByExternalId(transaction, externalId);
  await updateRefund(transaction, refund.id, { status: 'reversed' });
  await appendCorrection(context, transaction, booking, payment, refund.amount_cents);
  const owedCents = getReversalOwedCents(await findBooking(transaction, booking.id), refund);
  const duplicateCents = refund.amount_cents - owedCents;
  await adjustRefundTotals(transaction, refund, { refundOwedCents: owedCents });
  if (owedCents > 0) await notifyOfFailure(context, transaction, refund);
  if (duplicateCents > 0) {
    await notifyOfDuplicate(
      context,
      transaction,
      refund,
      'duplicate_refund_returned',
      duplicateCents,
    );
  }
}

/**
 * Reads a settled refund again. A bank can return one days after it succeeded, and one that failed
 * here can have been accepted from a simultaneous attempt.
 */
export async function recheckRefund(context, settledRefund) {
  const { status, refundId } = (await findSentRefund(context, settledRefund)) ?? {};
  if (!status || status === 'pending' || status === settledRefund.status) return;
  await withGuideLock(context.database, settledRefund.guide_id, async (transaction) => {
    const refund = await findRefund(transaction, settledRefund.id);
    if (refund.status !== settledRefund.status) return;
    const recordOutcome = status === 'succeeded' ? recordLateSuccess : recordReversal;
    await recordOutcome(context, transaction, refund, refundId);
  });
}
