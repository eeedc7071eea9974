import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { findBookingByCheckout } from '../../queries/bookings/bookings.js';
import { findCheckout } from '../../queries/payments/checkouts.js';
import { getBooking } from '../bookings/bookings.js';
import { createRefusalError } from './checkoutEligibility.js';
import { reconcileCheckout } from './checkoutReconciliation.js';
import { settleBookings, waitForGateway } from './settlement.js';

function assertCheckoutInProgress(checkout, payment) {
  if (checkout.close_reason === 'payment_failed') {
    throw new ApiError('payment_failed', `the payment of checkout ${checkout.id} failed`);
  }
  if (checkout.close_reason) throw createRefusalError(checkout.close_reason);
  if (checkout.state !== 'open' || payment?.status !== 'open') return;

  const reason = payment.declineReason;
  if (reason) throw new ApiError('card_declined', reason, { reason });
  throw new ApiError('payment_incomplete', `checkout ${checkout.id} has no authorized card`);
}

/** Returns the checkout's booking, or null while the outcome is unknown. It is safe to repeat. */
export async function completeCheckout(context, user, checkoutId) {
  const storedCheckout = await findCheckout(context.database, checkoutId);
  if (storedCheckout?.client_id !== user.id) throw createNotFoundError('checkout', checkoutId);

  const result = await waitForGateway(reconcileCheckout(context, checkoutId));
  const booking = await findBookingByCheckout(context.database, checkoutId);
  if (!booking) {
    if (result) assertCheckoutInProgress(result.checkout, result.payment);
    return null;
  }
  // The slot was cancelled during the capture.
  if (booking.refund_pending_cents > 0) await settleBookings(context, [booking.id]);
  return getBooking(context, user, booking.id);
}
