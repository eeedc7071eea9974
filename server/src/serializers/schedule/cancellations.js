import { isCapturing } from '../../domain/bookings/bookingActions.js';
import { getRefundableCents } from '../../domain/bookings/pricing.js';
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

function serializeRefundPreview(cardBookings, checkouts) {
  const refunds = [...serializeBookingAmounts(cardBookings, getRefundableCents), ...checkouts];
  return {
    refund_totals: sumByCurrency(refunds, (refund) => refund.amount_cents),
    pending_refunds: [],
    failed_refunds: [],
  };
}

/** Cancelling reserves each card's whole balance, so a balance that remains is a failed refund. */
function serializeRefundResult(cardBookings) {
  return {
    refund_totals: sumByCurrency(cardBookings, (booking) => booking.refunded_cents),
    pending_refunds: serializeBookingAmounts(
      cardBookings,
      (booking) => booking.refund_pending_cents,
    ),
    failed_refunds: serializeBookingAmounts(cardBookings, getRefundableCents),
  };
}

/** The `Cancellation` schema for slots with their `bookings` and `capturingCheckouts`. */
export function serializeCancellation(slots) {
  const isCancelled = slots.length > 0 && slots.every((slot) => slot.status === 'cancelled');
  const checkouts = slots.flatMap((slot) => slot.capturingCheckouts);
  // An approved request that is being captured counts once, as its checkout.
  const bookings = slots.flatMap((slot) => slot.bookings).filter((row) => !isCapturing(row));
  const cardBookings = bookings.filter((booking) => booking.source === 'app');
  const outsideBookings = bookings.filter((booking) => booking.source === 'outside');
  const requests = bookings.filter((row) => ['pending', 'declined'].includes(row.lifecycle_status));

  return {
    is_cancelled: isCancelled,
    slot_count: slots.length,
    people_count: sumPartySizes([...bookings, ...checkouts]),
    request_count: requests.length,
    payment_in_progress_count: checkouts.length,
    ...(isCancelled
      ? serializeRefundResult(cardBookings)
      : serializeRefundPreview(cardBookings, checkouts)),
    cash_totals: sumByCurrency(outsideBookings, getRefundableCents),
    cash_refunds: serializeBookingAmounts(outsideBookings, getRefundableCents),
    recipients: serializeRecipients(bookings),
  };
}
