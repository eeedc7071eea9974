// The updates that make future slots match their package. Each compares a slot with the current
// package row, so it is safe to repeat. Parameter $1 holds the package ids and $2 the current time.

import { queryRow, queryRows } from '../../database/rows.js';

const FROM_UPCOMING_SLOTS = `
  FROM packages JOIN guide_profiles ON guide_profiles.user_id = packages.guide_id
  WHERE packages.id = ANY ($1) AND slots.package_id = packages.id
    AND slots.starts_at > $2 AND slots.status IN ('open', 'blocked')`;

const BOOKED_SEATS = '(slots.capacity - slots.seats_left)';
const EXPECTED_CAPACITY = `greatest(packages.capacity, ${BOOKED_SEATS} + slots.seats_held)`;
const EXPECTED_END = 'slots.starts_at + make_interval(mins => packages.duration_min)';
const START_IN_GUIDE_ZONE =
  '(slots.starts_at AT TIME ZONE slots.time_zone AT TIME ZONE guide_profiles.time_zone)';

/** Runs an update that changes times, and returns the period of the updated slots, if any. */
function queryUpdatedPeriod(connection, updateQuery, parameters) {
  return queryRow(
    connection,
    `WITH updated AS (${updateQuery} RETURNING slots.starts_at, slots.ends_at)
     SELECT min(starts_at) AS starts_at, max(ends_at) AS ends_at FROM updated HAVING count(*) > 0`,
    parameters,
  );
}

/** Applies the package's capacity, never below the booked and held seats. */
export async function updateSlotCapacities(connection, packageIds, now) {
  await connection.query(
    `UPDATE slots
     SET capacity = ${EXPECTED_CAPACITY}, seats_left = ${EXPECTED_CAPACITY} - ${BOOKED_SEATS}
     ${FROM_UPCOMING_SLOTS} AND NOT has_own_capacity AND slots.capacity <> ${EXPECTED_CAPACITY}`,
    [packageIds, now],
  );
}

/** Applies the package's duration, except to occupied and blocked slots. */
export function updateSlotDurations(connection, packageIds, now) {
  return queryUpdatedPeriod(
    connection,
    `UPDATE slots SET ends_at = ${EXPECTED_END}
     ${FROM_UPCOMING_SLOTS} AND status = 'open' AND NOT is_occupied AND ends_at <> ${EXPECTED_END}`,
    [packageIds, now],
  );
}

/**
 * Moves slots to the same wall-clock time in the guide's time zone. An occupied slot takes the zone
 * only if its instant stays the same.
 */
export function updateSlotTimeZones(connection, packageIds, now) {
  return queryUpdatedPeriod(
    connection,
    `UPDATE slots SET time_zone = guide_profiles.time_zone, starts_at = ${START_IN_GUIDE_ZONE},
       ends_at = ${START_IN_GUIDE_ZONE} + make_interval(secs => extract(epoch FROM ends_at - starts_at))
     ${FROM_UPCOMING_SLOTS} AND slots.time_zone <> guide_profiles.time_zone
       AND (NOT is_occupied OR starts_at = ${START_IN_GUIDE_ZONE})`,
    [packageIds, now],
  );
}

/** Takes off sale the occupied slots that the two updates above left out, and restores the rest. */
export async function updateOutdatedSlots(connection, packageIds, now) {
  const isOutdated = `(is_occupied
    AND (ends_at <> ${EXPECTED_END} OR slots.time_zone <> guide_profiles.time_zone))`;
  await connection.query(
    `UPDATE slots SET is_outdated = ${isOutdated}, is_on_sale = NOT ${isOutdated}
     ${FROM_UPCOMING_SLOTS} AND (is_on_sale OR is_outdated) AND is_outdated <> ${isOutdated}`,
    [packageIds, now],
  );
}

export async function listOccupiedSlotIds(connection, packageId, now) {
  const rows = await queryRows(
    connection,
    `SELECT id FROM slots
     WHERE package_id = $1 AND starts_at > $2 AND status IN ('open', 'blocked') AND is_occupied`,
    [packageId, now],
  );
  return rows.map((row) => row.id);
}
