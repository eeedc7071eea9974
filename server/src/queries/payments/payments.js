import { insertRow } from '../../database/rows.js';

export function insertPayment(connection, booking, values) {
  return insertRow(connection, 'payments', {
    booking_id: booking.id,
    guide_id: booking.guide_id,
    source: booking.source,
    currency: booking.currency,
    ...values,
  });
}

/** Adds the given amounts, which may be negative, to a booking's running totals. */
export async function adjustBookingTotals(connection, bookingId, changes) {
  const { paidCents = 0, refundedCents = 0, refundPendingCents = 0 } = changes;
  await connection.query({
    name: 'adjust_booking_totals',
    text: `UPDATE bookings SET paid_cents = paid_cents + $2, refunded_cents = refunded_cents + $3,
       refund_pending_cents = refund_pending_cents + $4
     WHERE id = $1`,
    values: [bookingId, paidCents, refundedCents, refundPendingCents],
  });
}
