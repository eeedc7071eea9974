import { queryRow, queryRows } from '../../database/rows.js';
import { OTHER_SLOT_OVERLAPS } from '../schedule/slotAvailability.js';

/**
 * Two columns of `slots`, restated for placing a party: the seats of no-shows are free, and the
 * booking that is being changed, if any, neither takes seats nor conflicts with itself. $1 to $3
 * are the values of listBookingValues.
 */
const RESTATED_COLUMNS = `
  CASE WHEN slots.is_occupied AND (slots.id = $2 OR EXISTS (
    SELECT FROM bookings WHERE slot_id = slots.id AND attendance = 'no_show'
  )) THEN slots.capacity - (
    SELECT coalesce(sum(party_size), 0) FROM bookings
    WHERE slot_id = slots.id AND lifecycle_status IN ('confirmed', 'completed')
      AND attendance IS DISTINCT FROM 'no_show' AND NOT is_review_only AND id IS DISTINCT FROM $1
  ) ELSE slots.seats_left END AS seats_left,
  slots.is_overlapped AND EXISTS (
    SELECT FROM slots other
    WHERE ${OTHER_SLOT_OVERLAPS}
      AND (other.id, other.capacity - other.seats_left + other.seats_held)
        IS DISTINCT FROM ($2::uuid, $3::int)
  ) AS is_overlapped`;

function listBookingValues(booking) {
  return [booking?.id, booking?.slot_id, booking?.party_size];
}

/** Returns a row of slot_availability with RESTATED_COLUMNS in place of its own. */
export async function restateSlotForEntry(connection, slot, booking) {
  if (!slot.is_occupied && !slot.is_overlapped) return slot;
  const columns = await queryRow(connection, {
    name: 'restate_slot_for_entry',
    text: `SELECT ${RESTATED_COLUMNS} FROM slots WHERE id = $4`,
    values: [...listBookingValues(booking), slot.id],
  });
  return { ...slot, ...columns };
}

/**
 * Lists a package's open and blocked slots from the local date `from` on, restated as above. Those
 * that have started are listed through the local date `startedThrough`, if there is one. There can
 * be thousands, so `starts_at` is only read where countSeatsForClientMove needs it.
 */
export function listSlotChoices(connection, packageId, { from, startedThrough, booking, now }) {
  // The starts_at bound lets the index narrow the scan; no time zone is a day away from UTC.
  return queryRows(connection, {
    name: 'list_slot_choices',
    text: `
      SELECT id, local_date, local_time, status, unavailable_reason, seats_available,
        seats_held, is_occupied, is_private, is_time_blocked, ${RESTATED_COLUMNS},
        CASE unavailable_reason WHEN 'overlap' THEN starts_at END AS starts_at
      FROM slot_availability($4) slots
      WHERE package_id = $5 AND status IN ('open', 'blocked')
        AND starts_at > $6::date - 2 AND local_date >= $6 AND (starts_at > $4 OR local_date <= $7)
      ORDER BY slots.starts_at, id`,
    values: [...listBookingValues(booking), now, packageId, from, startedThrough],
  });
}
