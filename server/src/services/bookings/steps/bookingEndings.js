// The steps that end a booking. Each runs in the caller's transaction, under the guide's lock, and
// leaves the gateway calls to settleBookings, after the commit.

import { updateBooking } from '../../../queries/bookings/bookings.js';
import { updateCheckout } from '../../../queries/payments/checkouts.js';
import { recountSlotSeats } from '../../../queries/schedule/slotAvailability.js';
import { notifyParties } from '../../notifications/notifications.js';
import { startRefund } from '../../payments/steps/ledger.js';

/** How a pending booking ends without being confirmed, by `end_reason`. */
const REQUEST_ENDINGS = {
  declined: { status: 'declined', type: 'request_declined', recipients: ['client'] },
  slot_cancelled: { status: 'declined', type: 'request_declined', recipients: ['client'] },
  expired: { status: 'declined', type: 'request_expired', recipients: ['client', 'guide'] },
  payment_failed: { status: 'declined', type: 'payment_failed', recipients: ['client', 'guide'] },
  withdrawn: { status: 'cancelled', type: 'request_withdrawn', recipients: ['guide'] },
};

/**
 * Ends a pending booking, releases its seats and marks its authorization to be voided. The booking
 * must not be capturing, unless the gateway has reported that its payment ended.
 * @param {{ endReason: keyof typeof REQUEST_ENDINGS, message?: string }} ending
 */
export async function endPendingBooking(context, connection, booking, { endReason, message = '' }) {
  const { status, type, recipients } = REQUEST_ENDINGS[endReason];
  await updateBooking(connection, booking.id, {
    lifecycle_status: status,
    end_reason: endReason,
    guide_message: message,
  });
  await updateCheckout(connection, booking.checkout_id, {
    state: 'voiding',
    close_reason: endReason,
  });
  await recountSlotSeats(connection, booking.slot_id);
  await notifyParties(context, connection, recipients, {
    type,
    bookingId: booking.id,
    data: { message },
  });
}

/**
 * Cancels a confirmed booking, releases its seats and starts its refund.
 * @param {{ endReason: 'cancelled_by_guide' | 'cancelled_by_client' | 'slot_cancelled',
 *   refundCents: number, message?: string }} cancellation
 */
export async function cancelConfirmedBooking(context, connection, booking, cancellation) {
  const { endReason, refundCents, message = '' } = cancellation;
  await updateBooking(connection, booking.id, {
    lifecycle_status: 'cancelled',
    end_reason: endReason,
    guide_message: message,
  });
  if (refundCents > 0) {
    await startRefund(context, connection, booking, { amountCents: refundCents });
  }
  await recountSlotSeats(connection, booking.slot_id);

  const recipients = endReason === 'cancelled_by_client' ? ['client', 'guide'] : ['client'];
  await notifyParties(context, connection, recipients, {
    type: 'booking_cancelled',
    bookingId: booking.id,
    data: { refund_cents: refundCents, message },
  });
}
