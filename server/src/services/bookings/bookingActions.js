import { withGuideLock } from '../../database/locks.js';
import { assertActionAllowed } from '../../domain/bookings/bookingActions.js';
import { getClientCancellationRefund, getRefundableCents } from '../../domain/bookings/pricing.js';
import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { findBooking, updateBooking } from '../../queries/bookings/bookings.js';
import { findRefund } from '../../queries/payments/refunds.js';
import { findSlot } from '../../queries/schedule/slotAvailability.js';
import { runIdempotently } from '../idempotency.js';
import { settleBookings } from '../payments/settlement.js';
import { startCapture } from '../payments/steps/checkoutTransitions.js';
import { recordCharge, startRefund } from '../payments/steps/ledger.js';
import { getAuthorizedBooking, getBooking } from './bookings.js';
import { cancelConfirmedBooking, endPendingBooking } from './steps/bookingEndings.js';
import { assertBookingFits, rescheduleToSlot } from './steps/bookingMoves.js';

/**
 * Each action takes a request: `{ user, bookingId, input, idempotency }`. This runs its change
 * under the guide's lock and at most once per key, and then makes the gateway calls that the change
 * needs. Returns the id that `change` returned, or else the booking's.
 */
async function applyChange(context, { user, bookingId, idempotency }, requiredRole, change) {
  const { database, clock } = context;
  const authorized = await getAuthorizedBooking(database, user, bookingId, requiredRole);
  const { role } = authorized;

  const resourceId = await withGuideLock(database, authorized.booking.guide_id, (connection) =>
    runIdempotently(connection, idempotency, clock.now(), async () => {
      const booking = await findBooking(connection, bookingId);
      return (await change(connection, booking, role)) ?? bookingId;
    }),
  );
  await settleBookings(context, [bookingId]);
  return resourceId;
}

/** Applies one of the guide's `allowed_actions`, and returns the changed booking. */
async function runGuideAction(context, request, action, change) {
  await applyChange(context, request, 'guide', async (connection, booking, role) => {
    assertActionAllowed(booking, { role, action, now: context.clock.now() });
    await change(connection, booking);
  });
  return getBooking(context, request.user, request.bookingId);
}

export async function approveBooking(context, request) {
  const approvedBooking = await runGuideAction(context, request, 'approve', (connection, booking) =>
    startCapture(context, connection, booking.checkout_id),
  );
  if (approvedBooking.end_reason === 'payment_failed') {
    const message = `the card of booking ${request.bookingId} was refused`;
    throw new ApiError('capture_failed', message);
  }
  return approvedBooking;
}

export function declineBooking(context, request) {
  const ending = { transition: 'decline', message: request.input.message };
  return runGuideAction(context, request, 'decline', (connection, booking) =>
    endPendingBooking(context, connection, booking, ending),
  );
}

async function cancelAsGuide(context, connection, booking, input) {
  assertActionAllowed(booking, { role: 'guide', action: 'cancel', now: context.clock.now() });
  await cancelConfirmedBooking(context, connection, booking, {
    transition: 'cancel_by_guide',
    refundCents: input.refund_cents ?? getRefundableCents(booking),
    message: input.message,
  });
}

async function withdrawRequest(context, connection, booking) {
  assertActionAllowed(booking, { role: 'client', action: 'withdraw', now: context.clock.now() });
  await endPendingBooking(context, connection, booking, { transition: 'withdraw' });
}

/** Unlike cancelBooking, it never ends a booking that the guide has approved meanwhile. */
export async function withdrawBooking(context, request) {
  await applyChange(context, request, 'client', (connection, booking) =>
    withdrawRequest(context, connection, booking),
  );
  return getBooking(context, request.user, request.bookingId);
}

async function cancelAsClient(context, connection, booking, input) {
  if (booking.lifecycle_status === 'pending') return withdrawRequest(context, connection, booking);
  const now = context.clock.now();
  assertActionAllowed(booking, { role: 'client', action: 'cancel', now });

  // The policy sets the amount. refund_cents only confirms the one that the client was shown.
  const refundCents = getClientCancellationRefund(booking, now);
  if ((input.refund_cents ?? refundCents) !== refundCents) {
    const message = `refund_cents ${input.refund_cents} is not the policy's refund ${refundCents}`;
    const details = { refund_cents: refundCents, currency: booking.currency };
    throw new ApiError('refund_changed', message, details);
  }

  const cancellation = { transition: 'cancel_by_client', refundCents };
  await cancelConfirmedBooking(context, connection, booking, cancellation);
}

export async function cancelBooking(context, request) {
  await applyChange(context, request, null, (connection, booking, role) => {
    const cancelAsRole = role === 'guide' ? cancelAsGuide : cancelAsClient;
    return cancelAsRole(context, connection, booking, request.input);
  });
  return getBooking(context, request.user, request.bookingId);
}

export async function refundBooking(context, request) {
  const { amount_cents: amountCents, is_correction: isCorrection } = request.input;
  const refundId = await applyChange(context, request, 'guide', (connection, booking) =>
    startRefund(context, connection, booking, { amountCents, isCorrection }),
  );
  // An outside booking's refund has no row in refunds, and cannot fail.
  const refund = await findRefund(context.database, refundId);
  if (refund?.status === 'failed') {
    throw new ApiError('refund_failed', `the gateway refused the refund of ${amountCents}`);
  }
  return getBooking(context, request.user, request.bookingId);
}

export async function recordPayment(context, request) {
  const amountCents = request.input.amount_cents;
  await applyChange(context, request, 'guide', async (connection, booking) => {
    if (amountCents > booking.due_cents) {
      const message = `amount_cents ${amountCents} exceeds the amount due ${booking.due_cents}`;
      const details = { due_cents: booking.due_cents, currency: booking.currency };
      throw new ApiError('payment_exceeds_due', message, details);
    }
    await recordCharge(context, connection, booking, amountCents);
  });
  return getBooking(context, request.user, request.bookingId);
}

export function setAttendance(context, request) {
  return runGuideAction(context, request, 'mark_attendance', (connection, booking) =>
    updateBooking(connection, booking.id, { attendance: request.input.attendance }),
  );
}

async function getRescheduleTarget(connection, booking, slotId, now) {
  const slot = await findSlot(connection, slotId, now);
  if (slot?.package_id !== booking.package_id) throw createNotFoundError('slot', slotId);
  if (slot.id === booking.slot_id) {
    throw new ApiError('slot_unchanged', `the booking is already in slot ${slot.id}`);
  }
  if (slot.starts_at <= now) {
    throw new ApiError('slot_started', `slot ${slot.id} has started`);
  }
  return slot;
}

export function rescheduleBooking(context, request) {
  const { slot_id: slotId, ignore_conflicts: ignoreConflicts, message } = request.input;
  return runGuideAction(context, request, 'reschedule', async (connection, booking) => {
    const slot = await getRescheduleTarget(connection, booking, slotId, context.clock.now());
    await assertBookingFits(connection, booking, slot, { ignoreConflicts });
    await rescheduleToSlot(context, connection, booking, slot, message);
  });
}
