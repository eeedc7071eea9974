import { queryRow } from '../../database/rows.js';
import { refreshSlotConflicts } from './slotAvailability.js';

/**
 * Inserts a slot that no schedule rule generated, and returns its row. Call it under the guide's
 * lock. `localDate` and `localTime` are read in the guide's time zone and may be in the past.
 * `capacity` defaults to the package's.
 */
export async function insertOneOffSlot(
  connection,
  packageId,
  { localDate, localTime, capacity, isOnSale = true },
) {
  const slot = await queryRow(
    connection,
    `INSERT INTO slots (
      package_id, guide_id, starts_at, ends_at, time_zone, capacity, seats_left, has_own_capacity,
      is_on_sale
    )
    SELECT packages.id, packages.guide_id, starts_at,
      starts_at + make_interval(mins => duration_min), time_zone,
      coalesce($4, capacity), coalesce($4, capacity), $4 IS NOT NULL, $5
    FROM packages
    JOIN guide_profiles ON guide_profiles.user_id = packages.guide_id
    CROSS JOIN LATERAL (SELECT ($2::date + $3::time) AT TIME ZONE time_zone AS starts_at) start
    WHERE packages.id = $1
    RETURNING *`,
    [packageId, localDate, localTime, capacity, isOnSale],
  );
  await refreshSlotConflicts(connection, slot.guide_id, slot);
  return slot;
}

/** Finds the package's open or blocked slot that starts at a date and time in its own time zone. */
export function findSlotAtLocalTime(connection, packageId, { localDate, localTime }) {
  return queryRow(
    connection,
    `SELECT * FROM slots
    WHERE package_id = $1 AND status IN ('open', 'blocked')
      AND starts_at > $2::date - 2 AND starts_at < $2::date + 3
      AND starts_at = ($2::date + $3::time) AT TIME ZONE time_zone
    ORDER BY is_on_sale DESC, id
    LIMIT 1`,
    [packageId, localDate, localTime],
  );
}

/** Retires the slots that existed only to carry outside bookings or handovers, and are empty. */
export async function retireUnusedOutsideSlots(connection, slotIds) {
  await connection.query(
    `UPDATE slots SET status = 'retired'
     WHERE id = ANY($1) AND status = 'open' AND NOT is_on_sale AND NOT is_outdated AND seats_held = 0
     AND NOT EXISTS (
       SELECT FROM bookings
       WHERE slot_id = slots.id AND lifecycle_status IN ('pending', 'confirmed', 'completed'))`,
    [slotIds],
  );
}
