import { queryRow, queryRows } from '../../database/rows.js';

const IS_UPCOMING = "package_id = $1 AND starts_at > $2 AND status IN ('open', 'blocked')";

/**
 * Applies a package's new capacity to its future slots, never below their booked and held seats.
 * A slot to which the guide gave its own capacity keeps it.
 */
export async function updateSlotCapacities(connection, packageId, { previous, current, now }) {
  await connection.query(
    `UPDATE slots SET
       capacity = greatest($4, capacity - seats_left + seats_held),
       seats_left = greatest($4 - (capacity - seats_left), seats_held)
     WHERE ${IS_UPCOMING} AND (NOT is_edited OR capacity = $3)`,
    [packageId, now, previous, current],
  );
}

/**
 * Applies a package's new duration to its unbooked future slots, and returns their period. A slot
 * to which the guide gave its own duration keeps it.
 */
export function updateSlotDurations(connection, packageId, { previous, current, now }) {
  return queryRow(
    connection,
    `WITH updated AS (
       UPDATE slots SET ends_at = starts_at + make_interval(mins => $4)
       WHERE ${IS_UPCOMING} AND NOT is_occupied
         AND (NOT is_edited OR ends_at = starts_at + make_interval(mins => $3))
       RETURNING starts_at, ends_at
     )
     SELECT min(starts_at) AS starts_at, max(ends_at) AS ends_at FROM updated HAVING count(*) > 0`,
    [packageId, now, previous, current],
  );
}

export async function listOccupiedSlotIds(connection, packageId, now) {
  const query = `SELECT id FROM slots WHERE ${IS_UPCOMING} AND is_occupied`;
  const rows = await queryRows(connection, query, [packageId, now]);
  return rows.map((row) => row.id);
}

/**
 * Shows the guide's remaining future slots in `timeZone`, at unchanged instants. Each one's
 * rule_starts_at moves to the same local time there, so that its rule does not generate it again.
 */
export async function updateSlotTimeZones(connection, guideId, timeZone, now) {
  // The unique index is checked row by row, so the old values are cleared before any new one is
  // set.
  const movedSlots = await queryRows(
    connection,
    `UPDATE slots SET time_zone = $2, rule_starts_at = NULL
     FROM slots previous
     WHERE previous.id = slots.id AND slots.guide_id = $1 AND slots.status <> 'retired'
       AND greatest(slots.starts_at, slots.rule_starts_at) > $3
     RETURNING slots.id, slots.package_id,
       previous.rule_starts_at AT TIME ZONE previous.time_zone AT TIME ZONE $2 AS rule_starts_at`,
    [guideId, timeZone, now],
  );
  await connection.query(
    `UPDATE slots SET rule_starts_at = moved.rule_starts_at
     FROM (
       SELECT DISTINCT ON (package_id, rule_starts_at) *
       FROM json_to_recordset($1) AS moved (id uuid, package_id uuid, rule_starts_at timestamptz)
     ) moved
     WHERE slots.id = moved.id AND NOT EXISTS (
       SELECT FROM slots other
       WHERE other.package_id = moved.package_id AND other.rule_starts_at = moved.rule_starts_at
         AND other.status <> 'retired')`,
    [JSON.stringify(movedSlots)],
  );
}
