import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { findBookingDetailByCheckout } from '../../queries/bookings/bookings.js';
import { findHandover } from '../../queries/handovers/handovers.js';
import { findCheckout } from '../../queries/payments/checkouts.js';
import { serializeBooking } from '../../serializers/bookings/bookings.js';
import { getBooking } from '../bookings/bookings.js';
import { createPaymentRefusalError } from './bookingCheckouts.js';
import { createRefusalError } from './checkoutEligibility.js';
import { advanceCheckout } from './checkoutReconciliation.js';
import { settleBookings, waitForGateway } from './settlement.js';

async function assertCheckoutInProgress(connection, { checkout, payment }) {
  const closeReason = checkout.close_reason;
  if (closeReason === 'payment_failed') {
    throw new ApiError('payment_failed', `the payment of checkout ${checkout.id} failed`);
  }
  if (closeReason && checkout.booking_id) {
    throw await createPaymentRefusalError(connection, checkout, closeReason);
  }
  if (closeReason) throw createRefusalError(closeReason);
  if (checkout.state !== 'open' || payment?.status !== 'open') return;

  const reason = payment.declineReason;
  if (reason) throw new ApiError('card_declined', reason, { reason });
  throw new ApiError('payment_incomplete', `checkout ${checkout.id} has no authorized card`);
}

async function completeNewBooking(context, user, checkout) {
  const { config, database, clock } = context;
  const result = await waitForGateway(advanceCheckout(context, checkout));
  const booking = await findBookingDetailByCheckout(database, checkout.id);
  if (!booking) {
    if (result) await assertCheckoutInProgress(database, result);
    return null;
  }

  // The slot was cancelled during the capture.
  const isRefundPending = booking.refund_pending_cents > 0;
  if (isRefundPending) await settleBookings(context, [booking.id]);
  if (checkout.handover_id) {
    const handover = await findHandover(database, checkout.handover_id);
    await settleBookings(context, [handover.booking_id]);
  }
  if (isRefundPending) return getBooking(context, user, booking.id);
  return serializeBooking(config, booking, 'client', clock.now());
}

/**
 * Advances a checkout of a booking that the caller has authorized. Returns true once it is paid,
 * and false while the outcome is unknown. It throws when the payment was refused or voided.
 */
export async function completeBookingCheckout(context, bookingId, checkoutId) {
  const storedCheckout = await findCheckout(context.database, checkoutId);
  if (storedCheckout?.booking_id !== bookingId) throw createNotFoundError('checkout', checkoutId);

  const result = await waitForGateway(advanceCheckout(context, storedCheckout));
  if (!result) return false;
  await assertCheckoutInProgress(context.database, result);
  return result.checkout.state === 'captured';
}

/** Returns the checkout's booking, or null while the outcome is unknown. It is safe to repeat. */
export async function completeCheckout(context, user, checkoutId) {
  const checkout = await findCheckout(context.database, checkoutId);
  if (checkout?.client_id !== user.id) throw createNotFoundError('checkout', checkoutId);

  if (!checkout.booking_id) return completeNewBooking(context, user, checkout);
  const isPaid = await completeBookingCheckout(context, checkout.booking_id, checkoutId);
  return isPaid ? getBooking(context, user, checkout.booking_id) : null;
}
