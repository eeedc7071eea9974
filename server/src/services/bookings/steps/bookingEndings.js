// The steps that end a booking. They leave the gateway calls to settleBookings, after the commit.

import { BOOKING_TRANSITIONS } from '../../../domain/bookings/bookingTransitions.js';
import { startVoid } from '../../payments/steps/checkoutStates.js';
import { startRefund } from '../../payments/steps/refunds.js';
import { applyBookingTransition } from './bookingTransitions.js';

/**
 * Ends a pending booking, releases its seats and marks its authorization to be voided. The booking
 * must not be capturing, unless the gateway has reported that its payment ended.
 * @param {{ transition: string, message?: string }} ending
 */
export async function endPendingBooking(
  context,
  transaction,
  booking,
  { transition, message = '' },
) {
  const { endReason } = BOOKING_TRANSITIONS[transition];
  await startVoid(transaction, booking.checkout_id, endReason);
  await applyBookingTransition(context, transaction, booking, transition, {
    values: { guide_message: message },
    notificationData: { message },
  });
}

/**
 * Cancels a confirmed booking, releases its seats and starts its refund. A guide who cancels one
 * booking hands its cash back with that; after any other cancellation, the cash stays owed.
 * @param {{ transition: string, refundCents: number, message?: string,
 *   notificationData?: object }} cancellation
 */
export async function cancelConfirmedBooking(context, transaction, booking, cancellation) {
  const { transition, refundCents, message = '', notificationData } = cancellation;
  const { cashCents } = await startRefund(context, transaction, booking.id, {
    amountCents: refundCents,
    reason: 'cancellation',
    isCashHandedBack: transition === 'cancel_by_guide',
  });
  await applyBookingTransition(context, transaction, booking, transition, {
    values: { guide_message: message },
    notificationData: {
      ...notificationData,
      refund_cents: refundCents,
      cash_cents: cashCents,
      message,
    },
  });
}
