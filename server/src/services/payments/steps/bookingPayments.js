// The steps of a checkout that pays for an existing booking. Each runs under the guide's lock.

import { isBooked, listAllowedActions } from '../../../domain/bookings/bookingActions.js';
import { getPayableCents } from '../../../domain/payments/balances.js';
import { getRequestedCents } from '../../../domain/payments/paymentRequests.js';
import { findBooking } from '../../../queries/bookings/bookings.js';
import { updateCheckout } from '../../../queries/payments/checkouts.js';
import {
  findCoveredPaymentRequest,
  findPaymentRequest,
} from '../../../queries/payments/paymentRequests.js';
import { notifyParties, queueNotification } from '../../notifications/notifications.js';
import { closeCheckout, startCapture, startVoid } from './checkoutStates.js';
import { recordCardCharge } from './ledger.js';
import { startRefund } from './refunds.js';

/** The most that a checkout may charge for the trip now. */
export async function getChargeLimit(connection, booking, { payment_request_id: requestId }) {
  if (!requestId) return getPayableCents(booking);
  return getRequestedCents(await findPaymentRequest(connection, requestId), booking);
}

/**
 * Returns why the booking cannot take this payment, or null. It runs when the checkout is created,
 * and again once the card is authorized.
 */
export async function findPaymentRefusalReason(connection, booking, checkout, now) {
  if (!booking.accepts_cards) return 'payouts_disabled';
  if (checkout.purpose === 'tip') {
    return listAllowedActions(booking, 'client', now).includes('tip') ? null : 'tip_unavailable';
  }
  const fitsLimit = checkout.amount_cents <= (await getChargeLimit(connection, booking, checkout));
  return fitsLimit && checkout.currency === booking.currency ? null : 'payment_exceeds_due';
}

/** The card was accepted, and the payer may have left before learning that it was not charged. */
function notifyNotTaken(context, transaction, checkout) {
  return queueNotification(context, transaction, {
    type: 'payment_not_taken',
    recipient: 'client',
    bookingId: checkout.booking_id,
    data: { amount_cents: checkout.amount_cents },
  });
}

/** A payment from the client's own booking also pays a request, so that its link closes. */
async function assignPaymentRequest(transaction, checkout) {
  if (checkout.payment_request_id || checkout.purpose === 'tip') return;
  const paymentRequest = await findCoveredPaymentRequest(transaction, checkout);
  if (!paymentRequest) return;
  await updateCheckout(transaction, checkout.id, { payment_request_id: paymentRequest.id });
}

/** A capturing checkout counts against the amount due, as `payment_pending_cents`. */
export async function reservePayment(context, transaction, checkout) {
  const booking = await findBooking(transaction, checkout.booking_id);
  const now = context.clock.now();
  const refusalReason = await findPaymentRefusalReason(transaction, booking, checkout, now);
  if (refusalReason) {
    await startVoid(transaction, checkout.id, refusalReason);
    await notifyNotTaken(context, transaction, checkout);
  } else {
    await assignPaymentRequest(transaction, checkout);
    await startCapture(context, transaction, checkout.id);
  }
}

export async function closePayment(context, transaction, checkout) {
  await closeCheckout(transaction, checkout);
  if (checkout.state === 'capturing') await notifyNotTaken(context, transaction, checkout);
}

export async function confirmPayment(context, transaction, checkout) {
  const { booking_id: bookingId, amount_cents: amountCents, purpose } = checkout;
  const booking = await findBooking(transaction, bookingId);
  await updateCheckout(transaction, checkout.id, { state: 'captured' });
  await recordCardCharge(context, transaction, booking, checkout);

  // The slot was cancelled during the capture.
  if (!isBooked(booking)) {
    const refund = { amountCents, purpose, reason: 'cancellation' };
    await startRefund(context, transaction, bookingId, refund);
    return;
  }
  await notifyParties(context, transaction, ['client', 'guide'], {
    type: purpose === 'tip' ? 'tip_received' : 'payment_received',
    bookingId,
    data: { amount_cents: amountCents },
  });
}
