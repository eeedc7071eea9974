import { insertRow, queryRow, queryRows } from '../../database/rows.js';

/** The card payments that are being captured, for a query on `bookings`. */
export const PAYMENT_PENDING_COLUMN = `
  (SELECT coalesce(sum(amount_cents), 0) FROM checkouts
   WHERE booking_id = bookings.id AND state = 'capturing' AND purpose = 'trip'
  ) AS payment_pending_cents`;

/** The columns that domain/payments/balances.js reads, for a query on `bookings`, its slot and its guide. */
export const BALANCE_COLUMNS = `
  guide_profiles.payouts_enabled AND guide_profiles.hidden_at IS NULL AS accepts_cards,
  ${PAYMENT_PENDING_COLUMN},
  CASE WHEN bookings.lifecycle_status = 'cancelled' THEN (
    SELECT coalesce(sum(amount_cents), 0) FROM refunds
    WHERE booking_id = bookings.id AND status = 'succeeded' AND reason = 'cancellation'
  ) ELSE 0 END AS cancellation_refunded_cents,
  (SELECT coalesce(json_agg(json_build_object(
      'id', id, 'kind', kind, 'method', method, 'purpose', purpose, 'is_correction', is_correction,
      'amount_cents', amount_cents, 'created_at', created_at,
      'local_date', coalesce(paid_on, (paid_at AT TIME ZONE slots.time_zone)::date)
    ) ORDER BY sequence_number), '[]')
   FROM payments WHERE booking_id = bookings.id) AS payments`;

/** Only services/payments/steps/ledger.js calls it, which also updates the booking's totals. */
export function insertPayment(connection, booking, values) {
  const row = {
    booking_id: booking.id,
    guide_id: booking.guide_id,
    source: booking.source,
    currency: booking.currency,
    ...values,
  };
  return insertRow(connection, 'payments', row, { isPrepared: true, returnedColumns: 'id' });
}

export function findPaymentByExternalId(connection, externalId) {
  return queryRow(connection, 'SELECT * FROM payments WHERE external_id = $1', [externalId]);
}

export async function getLocalNoon(connection, localDate, timeZone) {
  const query = "SELECT ($1::date + time '12:00') AT TIME ZONE $2 AS instant";
  return (await queryRow(connection, query, [localDate, timeZone])).instant;
}

/**
 * Lists a booking's charges, newest first. `balance_cents` is what its corrections and its card
 * refunds leave of a charge.
 */
export function listCharges(connection, bookingId, purpose) {
  return queryRows(
    connection,
    `SELECT *, net_cents - (
       SELECT coalesce(sum(amount_cents), 0) FROM refunds
       WHERE charge_id = net_payments.id AND status IN ('pending', 'succeeded')
     ) AS balance_cents
     FROM net_payments WHERE booking_id = $1 AND purpose = $2 AND kind = 'charge'
     ORDER BY sequence_number DESC`,
    [bookingId, purpose],
  );
}

/** Adds the given amounts, which may be negative, to a booking's running totals. */
export async function adjustBookingTotals(connection, bookingId, changes) {
  const { paidCents = 0, refundedCents = 0, refundPendingCents = 0 } = changes;
  const { refundOwedCents = 0, waivedCents = 0, tipCents = 0, tipRefundOwedCents = 0 } = changes;
  await connection.query({
    name: 'adjust_booking_totals',
    text: `UPDATE bookings SET paid_cents = paid_cents + $2, refunded_cents = refunded_cents + $3,
       refund_pending_cents = refund_pending_cents + $4, refund_owed_cents = refund_owed_cents + $5,
       waived_cents = waived_cents + $6, tip_cents = tip_cents + $7,
       tip_refund_owed_cents = tip_refund_owed_cents + $8
     WHERE id = $1`,
    values: [
      bookingId,
      paidCents,
      refundedCents,
      refundPendingCents,
      refundOwedCents,
      waivedCents,
      tipCents,
      tipRefundOwedCents,
    ],
  });
}

/**
 * Marks and returns the bookings whose balance reminder is due. It skips a booking that was made
 * within `leadTimeHours` of its start, and an outside booking that was never paid by card.
 */
export function claimDueBalanceReminders(connection, { now, leadTimeHours, limit }) {
  return queryRows(
    connection,
    `WITH due AS (
       SELECT id FROM bookings
       WHERE due_cents > 0 AND balance_reminded_starts_at IS DISTINCT FROM starts_at
         AND sends_reminders
         AND starts_at > $1 AND starts_at <= $1 + make_interval(hours => $2)
         AND created_at < starts_at - make_interval(hours => $2)
         AND (source = 'app'
           OR EXISTS (SELECT FROM payments WHERE booking_id = bookings.id AND method = 'card'))
       LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE bookings SET balance_reminded_starts_at = starts_at
     FROM due WHERE bookings.id = due.id RETURNING bookings.id`,
    [now, leadTimeHours, limit],
  );
}
