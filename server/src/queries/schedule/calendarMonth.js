import { queryRows } from '../../database/rows.js';
import { IS_OCCUPIED_NEAR_RANGE } from './guideSlots.js';

/**
 * Sums the current bookings of each slot that touches an inclusive range of local dates. A slot
 * whose bookings are in several currencies has one row for each.
 */
export function listBookedSlotTotals(connection, guideId, { from, to }) {
  return queryRows(connection, {
    name: 'list_booked_slot_totals',
    text: `
      SELECT totals.*, slots.id AS slot_id, slots.capacity, slots.local_date,
        (SELECT title FROM packages WHERE id = slots.package_id) AS package_title,
        to_char(starts_at AT TIME ZONE time_zone, 'HH24:MI') AS local_time,
        ((ends_at - interval '1 second') AT TIME ZONE time_zone)::date AS last_date
      FROM slots, LATERAL (
        SELECT currency, count(*) AS booking_count, min(client_name) AS client_name,
          sum(party_size) AS seats_taken, sum(due_cents) AS due_cents,
          bool_or(lifecycle_status = 'pending') AS has_request,
          coalesce(sum(party_size) FILTER (WHERE lifecycle_status <> 'pending'), 0) AS guest_count,
          coalesce(sum(amount_cents - waived_cents) FILTER (WHERE lifecycle_status <> 'pending'), 0)
            AS booked_cents
        FROM bookings
        WHERE slot_id = slots.id AND lifecycle_status IN ('pending', 'confirmed', 'completed')
          AND NOT is_review_only
        GROUP BY currency
      ) totals
      WHERE ${IS_OCCUPIED_NEAR_RANGE}
        AND local_date <= $3 AND ends_at > $2::date::timestamp AT TIME ZONE time_zone
      ORDER BY starts_at, slot_id`,
    values: [guideId, from, to],
  });
}
