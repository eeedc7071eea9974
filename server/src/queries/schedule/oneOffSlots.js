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
      package_id, guide_id, starts_at, ends_at, time_zone, capacity, seats_left, is_on_sale
    )
    SELECT packages.id, packages.guide_id, starts_at,
      starts_at + make_interval(mins => duration_min), time_zone,
      coalesce($4, capacity), coalesce($4, capacity), $5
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

/** Finds the package's open or blocked slot that starts at a local date and time. */
export function findSlotAtLocalTime(connection, packageId, { localDate, localTime }) {
  return queryRow(
    connection,
    `SELECT slots.* FROM packages
    JOIN guide_profiles ON guide_profiles.user_id = packages.guide_id
    JOIN slots ON slots.package_id = packages.id
      AND slots.starts_at = ($2::date + $3::time) AT TIME ZONE guide_profiles.time_zone
    WHERE packages.id = $1 AND slots.status IN ('open', 'blocked')
    ORDER BY slots.is_on_sale DESC, slots.id
    LIMIT 1`,
    [packageId, localDate, localTime],
  );
}

/** Retires a slot that existed only to carry outside bookings, once the last one has left it. */
export async function retireUnusedOutsideSlot(connection, slotId) {
  await connection.query(
    `UPDATE slots SET status = 'retired'
     WHERE id = $1 AND NOT is_on_sale AND NOT EXISTS (SELECT FROM bookings WHERE slot_id = $1)`,
    [slotId],
  );
}
