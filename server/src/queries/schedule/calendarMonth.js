import { queryRows } from '../../database/rows.js';
import { MAX_SLOT_DURATION } from './slotAvailability.js';

/**
 * Sums the current bookings of each slot that touches an inclusive range of local dates. A slot
 * whose bookings are in several currencies has one row for each.
 */
export function listBookedSlotTotals(connection, guideId, { from, to }) {
  // The starts_at bounds let the index narrow the scan; no time zone is a day away from UTC.
  return queryRows(connection, {
    name: 'list_booked_slot_totals',
    text: `
      SELECT totals.*, slots.capacity, slots.local_date, packages.title AS package_title,
        to_char(starts_at AT TIME ZONE time_zone, 'HH24:MI') AS local_time,
        ((ends_at - interval '1 second') AT TIME ZONE time_zone)::date AS last_date
      FROM (
        SELECT slot_id, currency, count(*) AS booking_count, min(client_name) AS client_name,
          sum(party_size) AS seats_taken, sum(due_cents) AS due_cents,
          bool_or(lifecycle_status = 'pending') AS has_request,
          coalesce(sum(party_size) FILTER (WHERE lifecycle_status <> 'pending'), 0) AS guest_count,
          coalesce(sum(amount_cents - waived_cents) FILTER (WHERE lifecycle_status <> 'pending'), 0)
            AS booked_cents
        FROM bookings
        WHERE guide_id = $1 AND lifecycle_status IN ('pending', 'confirmed', 'completed')
          AND starts_at > $2::date - 2 - ${MAX_SLOT_DURATION} AND starts_at < $3::date + 3
          AND ends_at > $2::date - 2
        GROUP BY slot_id, currency
      ) totals
      JOIN slots ON slots.id = totals.slot_id
      JOIN packages ON packages.id = slots.package_id
      WHERE slots.local_date <= $3 AND ends_at > $2::date::timestamp AT TIME ZONE time_zone
      ORDER BY starts_at, slot_id`,
    values: [guideId, from, to],
  });
}
