import { queryRows } from '../../database/rows.js';

/** One row for each day and currency that has payments, oldest first. */
export function listDailySales(connection, guideId, { from, to }) {
  return queryRows(connection, {
    name: 'list_daily_sales',
    text: `
      SELECT local_date, currency, app_cents, outside_cents, refunded_cents, tip_cents
      FROM daily_sales
      WHERE guide_id = $1 AND local_date BETWEEN $2 AND $3
        AND (app_cents, outside_cents, refunded_cents, tip_cents) <> (0, 0, 0, 0)
      ORDER BY local_date, currency`,
    values: [guideId, from, to],
  });
}

/**
 * Lists the payments between two inclusive local dates, newest first, less their corrections.
 * @param {{ after: [Date | string, number] | [], limit: number }} page `after` is the paid_at and
 *   sequence_number of the previous page's last row.
 */
export function listSalesPayments(connection, guideId, { from, to, timeZone }, { after, limit }) {
  const [paidAt = 'infinity', sequenceNumber = 0] = after;
  // After a change of time zone, a dated row's paid_at can be a day off, so the scan has a margin.
  // The filters are inequalities: with ranges the planner expects few rows, and sorts them all.
  return queryRows(
    connection,
    `SELECT page.*, bookings.reference, bookings.client_name, bookings.package_title,
       bookings.party_size, bookings.items, slots.local_date AS trip_date
     FROM (
       SELECT * FROM net_payments,
         LATERAL (SELECT coalesce(paid_on, (paid_at AT TIME ZONE $4)::date) AS local_date) dates
       WHERE guide_id = $1 AND net_cents <> 0
         AND local_date NOT IN ($2::date - 2, $2::date - 1, $3::date + 1, $3::date + 2)
         AND paid_at >= ($2::date - 1)::timestamp AT TIME ZONE $4
         AND paid_at < ($3::date + 2)::timestamp AT TIME ZONE $4
         AND (paid_at, sequence_number) < ($5, $6)
       ORDER BY paid_at DESC, sequence_number DESC
       LIMIT $7
     ) page
     JOIN bookings ON bookings.id = page.booking_id
     JOIN slots ON slots.id = bookings.slot_id
     ORDER BY page.paid_at DESC, page.sequence_number DESC`,
    [guideId, from, to, timeZone, paidAt, sequenceNumber, limit],
  );
}

/** Payments less refunds in the range, for each channel and currency. Tips are left out. */
export function listChannelTotals(connection, guideId, { from, to }) {
  return queryRows(
    connection,
    `SELECT min(channel) AS channel, currency, sum(booking_count) AS booking_count,
       sum(net_cents) AS net_cents
     FROM (
       SELECT channel, currency, sum(net_cents) AS net_cents,
         count(*) FILTER (WHERE previous_date < $2) AS booking_count
       FROM channel_sales WHERE guide_id = $1 AND local_date BETWEEN $2 AND $3
       GROUP BY channel, currency
     ) spellings
     GROUP BY lower(channel), currency
     ORDER BY net_cents DESC, channel LIMIT 100`,
    [guideId, from, to],
  );
}

export function listDueTotals(connection, guideId) {
  return queryRows(connection, {
    name: 'list_due_totals',
    text: `
      SELECT currency, sum(due_cents) AS due_cents, count(*) AS booking_count FROM bookings
      WHERE guide_id = $1 AND due_cents > 0
      GROUP BY currency
      ORDER BY booking_count DESC, currency`,
    values: [guideId],
  });
}

/** Lists the bookings that have an amount due, earliest start first. `after` is [starts_at, id]. */
export function listDueBookings(connection, guideId, { after, limit }) {
  const [startsAt = null, bookingId = null] = after;
  return queryRows(
    connection,
    `SELECT bookings.id, bookings.client_name, bookings.package_title, bookings.due_cents,
       bookings.currency, bookings.starts_at, slots.local_date
     FROM bookings
     JOIN slots ON slots.id = bookings.slot_id
     WHERE bookings.guide_id = $1 AND bookings.due_cents > 0
       AND ($2::timestamptz IS NULL OR (bookings.starts_at, bookings.id) > ($2, $3))
     ORDER BY bookings.starts_at, bookings.id
     LIMIT $4`,
    [guideId, startsAt, bookingId, limit],
  );
}
