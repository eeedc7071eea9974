import { assertActionAllowed } from '../../domain/bookings/bookingActions.js';
import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { getClientCancellationRefund, getRefundableCents } from '../../domain/payments/balances.js';
import { updateBookings } from '../../queries/bookings/bookings.js';
import { findSlot } from '../../queries/schedule/slotAvailability.js';
import { startCapture } from '../payments/steps/checkoutStates.js';
import { applyBookingChange } from './applyBookingChange.js';
import { getBooking } from './bookings.js';
import { cancelConfirmedBooking, endPendingBooking } from './steps/bookingEndings.js';
import { assertBookingFits, rescheduleToSlot } from './steps/bookingMoves.js';

/** Applies one of the guide's `allowed_actions`, and returns the changed booking. */
async function runGuideAction(context, request, action, change) {
  await applyBookingChange(context, request, 'guide', async (connection, booking, role) => {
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

/** The guide chose the refund from what had been paid, and would keep any later payment unaware. */
function assertPaymentsAsSeen({ paid_cents: paidCents, currency }, expectedPaidCents = paidCents) {
  if (expectedPaidCents === paidCents) return;
  const message = `expected_paid_cents ${expectedPaidCents} is not paid_cents ${paidCents}`;
  throw new ApiError('payments_changed', message, { paid_cents: paidCents, currency });
}

async function cancelAsGuide(context, connection, booking, input) {
  assertActionAllowed(booking, { role: 'guide', action: 'cancel', now: context.clock.now() });
  assertPaymentsAsSeen(booking, input.expected_paid_cents);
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
  await applyBookingChange(context, request, 'client', (connection, booking) =>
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
  await applyBookingChange(context, request, null, (connection, booking, role) => {
    const cancelAsRole = role === 'guide' ? cancelAsGuide : cancelAsClient;
    return cancelAsRole(context, connection, booking, request.input);
  });
  return getBooking(context, request.user, request.bookingId);
}

export function setAttendance(context, request) {
  const changes = { attendance: request.input.attendance };
  return runGuideAction(context, request, 'mark_attendance', async (connection, booking) => {
    // A walk-up may have taken the seats of a no-show who now turns up.
    const slot = await findSlot(connection, booking.slot_id, context.clock.now());
    await assertBookingFits(connection, booking, slot, { changes });
    await updateBookings(connection, [booking.id], changes);
  });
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
