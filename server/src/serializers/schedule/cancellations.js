import { isCapturing } from '../../domain/bookings/bookingActions.js';
import {
  getRefundableCents,
  splitRefund,
  splitRefundOwed,
} from '../../domain/payments/balances.js';
import { sumByCurrency } from '../../domain/payments/currencyTotals.js';
import { sumPartySizes } from '../../domain/schedule/slotBookings.js';
import { serializeRecipients } from './recipients.js';

function serializeBookingAmounts(bookings, getAmountCents) {
  return bookings
    .map((booking) => ({
      booking_id: booking.id,
      client_name: booking.client_name,
      amount_cents: getAmountCents(booking),
      currency: booking.currency,
    }))
    .filter((entry) => entry.amount_cents > 0);
}

function splitBalance(booking) {
  return splitRefund(booking, getRefundableCents(booking));
}

/** A payment that is being captured is refunded when it completes. */
function getCardBalanceCents(booking) {
  return splitBalance(booking).cardCents + booking.payment_pending_cents;
}

function serializeRefundPreview(bookings, checkouts) {
  const refunds = [...serializeBookingAmounts(bookings, getCardBalanceCents), ...checkouts];
  return {
    refund_totals: sumByCurrency(refunds, (refund) => refund.amount_cents),
    pending_refunds: [],
    failed_refunds: [],
  };
}

function serializeRefundResult(bookings) {
  const getPendingCents = (booking) => booking.refund_pending_cents + booking.payment_pending_cents;
  const getFailedCents = (booking) => splitRefundOwed(booking).cardCents;
  return {
    refund_totals: sumByCurrency(bookings, (booking) => booking.cancellation_refunded_cents),
    pending_refunds: serializeBookingAmounts(bookings, getPendingCents),
    failed_refunds: serializeBookingAmounts(bookings, getFailedCents),
  };
}

/** The `Cancellation` schema for slots with their `bookings` and `capturingCheckouts`. */
export function serializeCancellation(slots) {
  const isCancelled = slots.length > 0 && slots.every((slot) => slot.status === 'cancelled');
  const checkouts = slots.flatMap((slot) => slot.capturingCheckouts);
  // An approved request that is being captured counts once, as its checkout.
  const bookings = slots.flatMap((slot) => slot.bookings).filter((row) => !isCapturing(row));
  const getCashCents = (booking) => splitBalance(booking).cashCents;
  const requests = bookings.filter((row) => ['pending', 'declined'].includes(row.lifecycle_status));

  return {
    is_cancelled: isCancelled,
    slot_count: slots.length,
    people_count: sumPartySizes([...bookings, ...checkouts]),
    request_count: requests.length,
    payment_in_progress_count: checkouts.length,
    ...(isCancelled
      ? serializeRefundResult(bookings)
      : serializeRefundPreview(bookings, checkouts)),
    cash_totals: sumByCurrency(bookings, getCashCents),
    cash_refunds: serializeBookingAmounts(bookings, getCashCents),
    recipients: serializeRecipients(bookings),
  };
}
