import { assertActionAllowed } from '../domain/bookingActions.js';
import { ApiError, createConflictError, createNotFoundError } from '../domain/errors.js';
import { getClientCancellationRefund, getRefundableCents } from '../domain/pricing.js';
import { findBooking, updateBooking } from '../queries/bookings.js';
import { findRefund } from '../queries/refunds.js';
import { findSlot } from '../queries/slotAvailability.js';
import { withGuideLock } from '../queries/transactions.js';
import { cancelConfirmedBooking, endPendingBooking } from './bookingEndings.js';
import { moveBooking } from './bookingMoves.js';
import { getAuthorizedBooking, getBooking } from './bookings.js';
import { startCapture } from './checkoutTransitions.js';
import { runIdempotently } from './idempotency.js';
import { recordCharge, startRefund } from './ledger.js';
import { queueNotification } from './notifications.js';
import { settleBookings } from './settlement.js';

/**
 * Each action takes a request: `{ user, bookingId, input, idempotency }`. This runs its change under
 * the guide's lock and at most once per key, and then sends what it owes the gateway.
 */
async function changeBooking(context, { user, bookingId, idempotency }, requiredRole, change) {
  const { database, clock } = context;
  const authorized = await getAuthorizedBooking(database, user, bookingId, requiredRole);
  const { role } = authorized;

  const resourceId = await withGuideLock(database, authorized.booking.guide_id, (connection) =>
    runIdempotently(connection, idempotency, clock.now(), async () => {
      const booking = await findBooking(connection, bookingId);
      const assertAllowed = (action) =>
        assertActionAllowed(booking, { role, action, now: clock.now() });
      return (await change({ connection, booking, role, assertAllowed })) ?? bookingId;
    }),
  );
  await settleBookings(context, [bookingId]);
  return { booking: await getBooking(context, user, bookingId), resourceId };
}

export async function approveBooking(context, request) {
  const result = await changeBooking(context, request, 'guide', async (change) => {
    change.assertAllowed('approve');
    await startCapture(context, change.connection, change.booking.checkout_id);
  });
  if (result.booking.end_reason === 'payment_failed') {
    throw new ApiError(
      402,
      'capture_failed',
      `the card of booking ${request.bookingId} was refused`,
    );
  }
  return result.booking;
}

export async function declineBooking(context, request) {
  const result = await changeBooking(context, request, 'guide', async (change) => {
    change.assertAllowed('decline');
    const ending = { endReason: 'declined', message: request.input.message };
    await endPendingBooking(context, change.connection, change.booking, ending);
  });
  return result.booking;
}

async function cancelAsGuide(context, { connection, booking, assertAllowed }, input) {
  assertAllowed('cancel');
  await cancelConfirmedBooking(context, connection, booking, {
    endReason: 'cancelled_by_guide',
    refundCents: input.refund_cents ?? getRefundableCents(booking),
    message: input.message,
  });
}

async function cancelAsClient(context, { connection, booking, assertAllowed }, input) {
  const isRequest = booking.lifecycle_status === 'pending';
  assertAllowed(isRequest ? 'withdraw' : 'cancel');

  // The policy sets the amount. refund_cents only confirms the one that the client was shown.
  const refundCents = getClientCancellationRefund(booking, context.clock.now());
  if ((input.refund_cents ?? refundCents) !== refundCents) {
    const message = `refund_cents ${input.refund_cents} is not the policy's refund ${refundCents}`;
    const details = { refund_cents: refundCents, currency: booking.currency };
    throw createConflictError('refund_changed', message, details);
  }

  if (isRequest) {
    await endPendingBooking(context, connection, booking, { endReason: 'withdrawn' });
  } else {
    const cancellation = { endReason: 'cancelled_by_client', refundCents };
    await cancelConfirmedBooking(context, connection, booking, cancellation);
  }
}

export async function cancelBooking(context, request) {
  const result = await changeBooking(context, request, null, (change) => {
    const cancel = change.role === 'guide' ? cancelAsGuide : cancelAsClient;
    return cancel(context, change, request.input);
  });
  return result.booking;
}

export async function refundBooking(context, request) {
  const { amount_cents: amountCents, is_correction: isCorrection } = request.input;
  const result = await changeBooking(context, request, 'guide', ({ connection, booking }) =>
    startRefund(context, connection, booking, { amountCents, isCorrection }),
  );
  const refund = await findRefund(context.database, result.resourceId);
  if (refund?.status === 'failed') {
    throw new ApiError(402, 'refund_failed', `the gateway refused the refund of ${amountCents}`);
  }
  return result.booking;
}

export async function recordPayment(context, request) {
  const amountCents = request.input.amount_cents;
  const result = await changeBooking(context, request, 'guide', async ({ connection, booking }) => {
    if (amountCents > booking.due_cents) {
      const message = `amount_cents ${amountCents} exceeds the amount due ${booking.due_cents}`;
      const details = { due_cents: booking.due_cents, currency: booking.currency };
      throw createConflictError('payment_exceeds_due', message, details);
    }
    await recordCharge(context, connection, booking, amountCents);
  });
  return result.booking;
}

export async function setAttendance(context, request) {
  const result = await changeBooking(context, request, 'guide', async (change) => {
    change.assertAllowed('mark_attendance');
    const { attendance } = request.input;
    await updateBooking(change.connection, change.booking.id, { attendance });
  });
  return result.booking;
}

async function getRescheduleTarget(connection, booking, slotId, now) {
  const slot = await findSlot(connection, slotId, now);
  if (slot?.package_id !== booking.package_id) throw createNotFoundError('slot', slotId);
  if (slot.id === booking.slot_id) {
    throw createConflictError('slot_unchanged', `the booking is already in slot ${slot.id}`);
  }
  if (slot.starts_at <= now) {
    throw createConflictError('slot_started', `slot ${slot.id} has started`);
  }
  return slot;
}

export async function rescheduleBooking(context, request) {
  const { slot_id: slotId, ignore_conflicts: ignoreConflicts, message = '' } = request.input;
  const result = await changeBooking(context, request, 'guide', async (change) => {
    const { connection, booking } = change;
    change.assertAllowed('reschedule');
    const now = context.clock.now();
    const slot = await getRescheduleTarget(connection, booking, slotId, now);
    const values = { guide_message: message };
    await moveBooking(connection, booking, slot, { values, ignoreConflicts, now });
    await queueNotification(context, connection, {
      type: 'booking_rescheduled',
      bookingId: booking.id,
      recipient: 'client',
      data: { previous_starts_at: booking.starts_at, message },
    });
  });
  return result.booking;
}
