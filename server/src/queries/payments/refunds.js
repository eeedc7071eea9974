import { insertRow, queryRow, queryRows, updateRow } from '../../database/rows.js';

export function insertRefund(connection, values) {
  return insertRow(connection, 'refunds', values);
}

export function updateRefund(connection, refundId, values) {
  return updateRow(connection, 'refunds', { id: refundId }, values);
}

export function findRefund(connection, refundId) {
  return queryRow(connection, 'SELECT * FROM refunds WHERE id = $1', [refundId]);
}

/** Lists one booking's pending refunds, or everyone's, with the payment that each one reverses. */
export function listPendingRefunds(connection, bookingId) {
  return queryRows(
    connection,
    `SELECT refunds.*, bookings.guide_id, checkouts.payout_account_id, checkouts.gateway_payment_id
     FROM refunds
     JOIN bookings ON bookings.id = refunds.booking_id
     JOIN checkouts ON checkouts.id = bookings.checkout_id
     WHERE refunds.status = 'pending' AND ($1::uuid IS NULL OR refunds.booking_id = $1)
     ORDER BY refunds.sequence_number`,
    [bookingId],
  );
}
