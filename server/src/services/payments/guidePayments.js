// What a guide does with a booking's money. Each change takes the request of applyBookingChange.

import { assertGuide } from '../../domain/accounts/users.js';
import { assertActionAllowed } from '../../domain/bookings/bookingActions.js';
import { ApiError } from '../../domain/errors.js';
import { getFailedRefundCents } from '../../domain/payments/balances.js';
import { choosePaidOn } from '../../domain/payments/paymentDates.js';
import { divideRefund } from '../../domain/payments/refunds.js';
import { getLocalDateTime } from '../../domain/time.js';
import { updateBookings } from '../../queries/bookings/bookings.js';
import { getGuideTimeZone } from '../../queries/catalog/guideProfiles.js';
import { listCharges } from '../../queries/payments/payments.js';
import { sumFailedRefunds } from '../../queries/payments/refunds.js';
import { applyBookingChange } from '../bookings/applyBookingChange.js';
import { getAuthorizedBooking, getBooking } from '../bookings/bookings.js';
import { correctCharges, recordCharge } from './steps/ledger.js';
import { startRefund } from './steps/refunds.js';

export function assertAmountIsDue(booking, amountCents) {
  if (amountCents <= booking.due_cents) return;
  const message = `amount_cents ${amountCents} exceeds the amount due ${booking.due_cents}`;
  const details = { due_cents: booking.due_cents, currency: booking.currency };
  throw new ApiError('payment_exceeds_due', message, details);
}

/** The `PaymentDates` schema. */
export async function getPaymentDates({ database, clock }, user, query) {
  assertGuide(user);
  const timeZone = await getGuideTimeZone(database, user.id);
  const getLocalDate = (instant) => getLocalDateTime(instant, timeZone).local_date;
  const today = getLocalDate(clock.now());
  const { booking } = query.booking_id
    ? await getAuthorizedBooking(database, user, query.booking_id, 'guide')
    : {};
  const tripDate = booking ? getLocalDate(booking.starts_at) : query.trip_date;
  return { default_paid_on: choosePaidOn(tripDate ?? today, today) ?? today, max_paid_on: today };
}

export async function recordPayment(context, request) {
  const { amount_cents: amountCents, method, purpose, paid_on: paidOn } = request.input;
  await applyBookingChange(context, request, 'guide', async (transaction, booking, role) => {
    if (purpose !== 'tip') assertAmountIsDue(booking, amountCents);
    const action = purpose === 'tip' ? 'record_tip' : 'record_payment';
    assertActionAllowed(booking, { role, action, now: context.clock.now() });
    await recordCharge(context, transaction, booking, { amountCents, method, purpose, paidOn });
  });
  return getBooking(context, request.user, request.bookingId);
}

/** A negative `amountCents` makes that much due again. */
function addWriteOff(transaction, booking, amountCents) {
  return updateBookings(transaction, [booking.id], {
    waived_cents: booking.waived_cents + amountCents,
    written_off_cents: booking.written_off_cents + amountCents,
  });
}

export async function writeOffBooking(context, request) {
  const amountCents = request.input.amount_cents;
  await applyBookingChange(context, request, 'guide', async (transaction, booking, role) => {
    assertAmountIsDue(booking, amountCents);
    assertActionAllowed(booking, { role, action: 'write_off', now: context.clock.now() });
    await addWriteOff(transaction, booking, amountCents);
  });
  return getBooking(context, request.user, request.bookingId);
}

/** Makes all that was written off due again. It is safe to repeat. */
export async function undoWriteOff(context, request) {
  await applyBookingChange(context, request, 'guide', async (transaction, booking, role) => {
    if (booking.written_off_cents === 0) return;
    assertActionAllowed(booking, { role, action: 'undo_write_off', now: context.clock.now() });
    await addWriteOff(transaction, booking, -booking.written_off_cents);
  });
  return getBooking(context, request.user, request.bookingId);
}

/** The `RefundPreview` schema. */
export async function previewRefund({ database }, user, bookingId, query) {
  const { amount_cents: amountCents, purpose = 'trip' } = query;
  const { booking } = await getAuthorizedBooking(database, user, bookingId, 'guide');
  const charges = await listCharges(database, bookingId, purpose);
  const { cardCents, cashCents } = divideRefund(booking, charges, { amountCents, purpose });
  return { card_cents: cardCents, cash_cents: cashCents };
}

/** Once a failed refund is settled, repeating its request would be a second refund. */
function assertRefundStillFailed(booking, { amount_cents: amountCents, purpose }) {
  const failedCents = getFailedRefundCents(booking, purpose);
  if (amountCents === failedCents) return;
  const message = `amount_cents ${amountCents} is not the failed amount ${failedCents}`;
  throw new ApiError('failed_refund_changed', message);
}

async function sendRefund(context, request) {
  const { amount_cents: amountCents, purpose, method, paid_on: paidOn } = request.input;
  const groupId = await applyBookingChange(
    context,
    request,
    'guide',
    async (transaction, booking) => {
      if (request.input.is_retry) assertRefundStillFailed(booking, request.input);
      const reason = booking.lifecycle_status === 'cancelled' ? 'cancellation' : 'goodwill';
      const refund = { amountCents, reason, purpose, method, paidOn, isCashHandedBack: true };
      return (await startRefund(context, transaction, booking.id, refund)).groupId;
    },
  );
  const failedCents = await sumFailedRefunds(context.database, request.bookingId, groupId);
  if (failedCents > 0) {
    throw new ApiError('refund_failed', `the gateway refused the refund of ${failedCents}`);
  }
}

async function correctPayments(context, request) {
  const { amount_cents: amountCents, purpose } = request.input;
  await applyBookingChange(context, request, 'guide', (transaction, booking) =>
    correctCharges(context, transaction, booking.id, { amountCents, purpose }),
  );
}

export async function refundBooking(context, request) {
  if (request.input.is_correction) await correctPayments(context, request);
  else await sendRefund(context, request);
  return getBooking(context, request.user, request.bookingId);
}
