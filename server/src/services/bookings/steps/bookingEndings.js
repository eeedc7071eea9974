// The steps that end a booking. They leave the gateway calls to settleBookings, after the commit.

import { getBookingTransition } from '../../../domain/bookings/bookingTransitions.js';
import { updateCheckout } from '../../../queries/payments/checkouts.js';
import { startRefund } from '../../payments/steps/ledger.js';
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
  await updateCheckout(transaction, booking.checkout_id, {
    state: 'voiding',
    close_reason: getBookingTransition(booking, transition).endReason,
  });
  await applyBookingTransition(context, transaction, booking, transition, {
    values: { guide_message: message },
    notificationData: { message },
  });
}

/**
 * Cancels a confirmed booking, releases its seats and starts its refund.
 * @param {{ transition: string, refundCents: number, message?: string }} cancellation
 */
export async function cancelConfirmedBooking(context, transaction, booking, cancellation) {
  const { transition, refundCents, message = '' } = cancellation;
  if (refundCents > 0) {
    await startRefund(context, transaction, booking, { amountCents: refundCents });
  }
  await applyBookingTransition(context, transaction, booking, transition, {
    values: { guide_message: message },
    notificationData: { refund_cents: refundCents, message },
  });
}
