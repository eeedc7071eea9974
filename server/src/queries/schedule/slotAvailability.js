import { assertGuideLock } from '../../database/locks.js';
import { queryRow, queryRows } from '../../database/rows.js';

/** The longest slot that slots_duration_check allows. It bounds index scans on starts_at. */
export const MAX_SLOT_DURATION = "interval '336 hours'";

/** The largest packages.buffer_min, for the same purpose. */
export const MAX_BUFFER = "interval '24 hours'";

const selectBuffer = (alias) =>
  `(SELECT make_interval(mins => buffer_min) FROM packages WHERE packages.id = ${alias}.package_id)`;

/** `other` is occupied and overlaps `slots`, with each lengthened by its package's buffer_min. */
export const OTHER_SLOT_OVERLAPS = `
  other.guide_id = slots.guide_id AND other.is_occupied AND other.id <> slots.id
  AND tstzrange(other.starts_at, other.ends_at)
    && tstzrange(slots.starts_at - ${MAX_BUFFER}, slots.ends_at + ${selectBuffer('slots')})
  AND other.ends_at + ${selectBuffer('other')} > slots.starts_at`;

/** @returns {Promise<import('../../domain/rowTypes.js').SlotRow | undefined>} */
export function findSlot(connection, slotId, now) {
  return queryRow(connection, {
    name: 'find_slot',
    text: 'SELECT * FROM slot_availability($2) WHERE id = $1',
    values: [slotId, now],
  });
}

/** Lists a package's open and blocked slots between two inclusive local dates. */
export function listPackageSlots(connection, packageId, { from, to, now }) {
  // The starts_at bounds let the index narrow the scan; no time zone is a day away from UTC.
  return queryRows(connection, {
    name: 'list_package_slots',
    text: `
      SELECT * FROM slot_availability($4)
      WHERE package_id = $1 AND status IN ('open', 'blocked')
        AND starts_at > $2::date - 2 AND starts_at < $3::date + 3
        AND local_date BETWEEN $2 AND $3
      ORDER BY starts_at, id`,
    values: [packageId, from, to, now],
  });
}

/** Lists a package's open and blocked slots that have not started, from a local date on. */
export function listUpcomingPackageSlots(connection, packageId, { from, now }) {
  return queryRows(connection, {
    name: 'list_upcoming_package_slots',
    text: `
      SELECT * FROM slot_availability($3)
      WHERE package_id = $1 AND status IN ('open', 'blocked') AND starts_at > $3
        AND ($2::date IS NULL OR local_date >= $2)
      ORDER BY starts_at, id`,
    values: [packageId, from, now],
  });
}

/**
 * Recomputes is_overlapped and is_time_blocked for the guide's slots within a buffer of a period.
 * Call it under the guide's lock after inserting or moving slots (for the old and the new period),
 * after changing a time block, and for all time after changing a buffer.
 * @param {{ starts_at: Date, ends_at: Date }} period
 */
export async function refreshSlotConflicts(connection, guideId, period) {
  assertGuideLock(connection, guideId);
  await connection.query({
    name: 'refresh_slot_conflicts',
    text: `
      WITH max_buffer AS (
        SELECT make_interval(mins => max(buffer_min)) FROM packages WHERE guide_id = $1
      ), conflicts AS MATERIALIZED (
        SELECT slots.id, slots.is_overlapped AS was_overlapped,
          slots.is_time_blocked AS was_time_blocked,
          EXISTS (SELECT FROM slots other WHERE ${OTHER_SLOT_OVERLAPS}) AS is_overlapped,
          EXISTS (
            SELECT FROM time_blocks
            WHERE time_blocks.guide_id = $1
              AND time_blocks.ends_at > slots.starts_at AND time_blocks.starts_at < slots.ends_at
          ) AS is_time_blocked
        FROM slots
        WHERE slots.guide_id = $1 AND slots.status <> 'retired'
          AND slots.ends_at > $2::timestamptz - (TABLE max_buffer)
          AND slots.starts_at >= $2::timestamptz - (TABLE max_buffer) - ${MAX_SLOT_DURATION}
          AND slots.starts_at < $3::timestamptz + (TABLE max_buffer)
      )
      UPDATE slots
      SET is_overlapped = conflicts.is_overlapped, is_time_blocked = conflicts.is_time_blocked
      FROM conflicts
      WHERE slots.id = conflicts.id
        AND (conflicts.is_overlapped, conflicts.is_time_blocked) <> (was_overlapped, was_time_blocked)`,
    values: [guideId, period.starts_at, period.ends_at],
  });
}

/**
 * Recomputes the slots' seats from their bookings and holds. Only syncSlotSeats calls it.
 * A no-show's seats stay off sale, and the guide may fill them again, so only their seats can
 * exceed the capacity without violating slots_seats_check.
 */
export function recountSlotSeats(connection, slotIds) {
  // The sub-select hides the number of ids from the planner, which then reuses one plan.
  const text = `
    UPDATE slots SET
      seats_left = greatest(capacity - booked, least(capacity - booked + no_show, held)),
      seats_held = held,
      is_private = party_count > 0
        AND (has_group OR (SELECT pricing_unit FROM packages WHERE id = slots.package_id) = 'group')
    FROM unnest((SELECT $1::uuid[])) targets (target_id),
      LATERAL (
        SELECT is_occupied AS was_occupied, seats_left - seats_held AS previous_free_count
        FROM slots WHERE id = target_id
      ) previous,
      LATERAL (
        SELECT coalesce(sum(party_size) FILTER (WHERE NOT is_held), 0) AS booked,
          coalesce(sum(party_size) FILTER (WHERE is_held), 0) AS held,
          coalesce(sum(party_size) FILTER (WHERE is_no_show), 0) AS no_show,
          count(*) AS party_count, count(*) FILTER (WHERE pricing_unit = 'group') > 0 AS has_group
        FROM (
          SELECT party_size, pricing_unit, false AS is_held,
            attendance IS NOT DISTINCT FROM 'no_show' AS is_no_show
          FROM bookings
          WHERE slot_id = target_id AND lifecycle_status IN ('confirmed', 'completed')
            AND NOT is_review_only
          UNION ALL
          SELECT party_size, pricing_unit, true, false FROM checkouts
          WHERE slot_id = target_id AND state IN ('awaiting_approval', 'capturing')
          UNION ALL
          -- While its checkout is capturing, that holds a handover's seats.
          SELECT party_size, proposed_trip ->> 'pricing_unit', true, false FROM handovers
          WHERE slot_id = target_id AND state = 'accepted' AND NOT EXISTS (
            SELECT FROM checkouts WHERE handover_id = handovers.id AND state = 'capturing')
        ) parties
      ) seats
    WHERE id = target_id
    RETURNING id, package_id, guide_id, starts_at, ends_at, status, is_on_sale, is_occupied,
      was_occupied, seats_left - seats_held > previous_free_count AS has_freed_seats`;
  return queryRows(connection, { name: 'recount_slot_seats', text, values: [slotIds] });
}
