import { queryRow, queryRows } from '../../database/rows.js';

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

/**
 * Recomputes is_overlapped and is_time_blocked for the guide's slots that touch a period. Call it
 * under the guide's lock after inserting or moving slots (for the old and the new period), and
 * after changing a time block.
 * @param {{ starts_at: Date, ends_at: Date }} period
 */
export async function refreshSlotConflicts(connection, guideId, period) {
  await connection.query({
    name: 'refresh_slot_conflicts',
    text: `
      WITH conflicts AS MATERIALIZED (
        SELECT slots.id, slots.is_overlapped AS was_overlapped,
          slots.is_time_blocked AS was_time_blocked,
          EXISTS (
            SELECT FROM slots other
            WHERE other.guide_id = $1 AND other.is_occupied AND other.id <> slots.id
              AND tstzrange(other.starts_at, other.ends_at) && tstzrange(slots.starts_at, slots.ends_at)
          ) AS is_overlapped,
          EXISTS (
            SELECT FROM time_blocks
            WHERE time_blocks.guide_id = $1
              AND time_blocks.ends_at > slots.starts_at AND time_blocks.starts_at < slots.ends_at
          ) AS is_time_blocked
        FROM slots
        WHERE slots.guide_id = $1 AND slots.status <> 'retired' AND slots.ends_at > $2
          -- No slot is longer than 14 days, which bounds the index scan.
          AND slots.starts_at >= $2::timestamptz - interval '336 hours' AND slots.starts_at < $3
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
 * Recomputes a slot's seats from its bookings and holds, and opens or closes the slots that overlap
 * it. Call it under the guide's lock after changing the slot's bookings or checkouts.
 */
export async function recountSlotSeats(connection, slotId) {
  const slot = await queryRow(connection, {
    name: 'recount_slot_seats',
    text: `
      WITH parties AS (
        SELECT party_size, pricing_unit, false AS is_held FROM bookings
        WHERE slot_id = $1 AND lifecycle_status IN ('confirmed', 'completed')
        UNION ALL
        SELECT party_size, pricing_unit, true FROM checkouts
        WHERE slot_id = $1 AND state IN ('awaiting_approval', 'capturing')
      )
      UPDATE slots SET
        seats_left = capacity - (SELECT coalesce(sum(party_size), 0) FROM parties WHERE NOT is_held),
        seats_held = (SELECT coalesce(sum(party_size), 0) FROM parties WHERE is_held),
        is_private = EXISTS (
          SELECT FROM parties, packages
          WHERE packages.id = slots.package_id
            AND 'group' IN (parties.pricing_unit, packages.pricing_unit)
        )
      WHERE id = $1
      RETURNING guide_id, starts_at, ends_at, is_occupied,
        (SELECT is_occupied FROM slots WHERE id = $1) AS was_occupied`,
    values: [slotId],
  });
  if (slot.is_occupied !== slot.was_occupied) {
    await refreshSlotConflicts(connection, slot.guide_id, slot);
  }
}
