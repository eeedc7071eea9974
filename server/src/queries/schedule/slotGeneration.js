import { queryRows } from '../../database/rows.js';
import { MAX_BUFFER, MAX_SLOT_DURATION } from './slotAvailability.js';

// Every fragment below reads the current time from parameter $1.
const LOCAL_TODAY = '($1::timestamptz AT TIME ZONE guide_profiles.time_zone)::date';

/** A slot that regeneration may retire: not past, blocked, cancelled, edited, booked or held. */
const IS_REGENERABLE = `
  slots.starts_at > $1 AND slots.status = 'open' AND slots.rule_local_start IS NOT NULL
  AND NOT slots.is_edited AND NOT slots.is_occupied`;

/** A yearly season compares month and day only, and may span the turn of the year. */
const IS_IN_SEASON = `
  CASE
    WHEN NOT repeats_yearly THEN true
    WHEN to_char(valid_from, 'MMDD') <= to_char(valid_to, 'MMDD')
      THEN to_char(local_date, 'MMDD') BETWEEN to_char(valid_from, 'MMDD') AND to_char(valid_to, 'MMDD')
    ELSE to_char(local_date, 'MMDD') >= to_char(valid_from, 'MMDD')
      OR to_char(local_date, 'MMDD') <= to_char(valid_to, 'MMDD')
  END`;

/**
 * Selects the future starts that the rules of the matching active packages produce, from
 * `firstDate` to the end of each package's booking window. DISTINCT merges rules that a clock
 * change maps to one instant.
 */
function buildOccurrencesQuery({ condition, firstDate = LOCAL_TODAY }) {
  return `
    SELECT DISTINCT packages.id AS package_id, packages.guide_id, packages.capacity,
      make_interval(mins => packages.duration_min) AS duration, guide_profiles.time_zone,
      occurrence.starts_at, occurrence.starts_at AT TIME ZONE guide_profiles.time_zone AS local_start
    FROM guide_profiles
    JOIN packages ON packages.guide_id = guide_profiles.user_id
    JOIN schedule_rules ON schedule_rules.package_id = packages.id
    CROSS JOIN LATERAL (
      SELECT greatest(valid_from, ${firstDate}) AS first_date,
        least(CASE WHEN NOT repeats_yearly THEN valid_to END, ${LOCAL_TODAY} + booking_window_days)
          AS last_date
    ) bounds
    CROSS JOIN LATERAL (
      SELECT first_date + day_offset,
        (first_date + day_offset + start_time) AT TIME ZONE guide_profiles.time_zone
      FROM generate_series(
        (weekday - extract(dow FROM first_date)::int + 7) % 7, last_date - first_date, 7
      ) day_offset
    ) occurrence (local_date, starts_at)
    WHERE ${condition} AND packages.active AND occurrence.starts_at > $1 AND ${IS_IN_SEASON}`;
}

// OFFSET 0 keeps each subquery below an index lookup. The planner overestimates generate_series,
// and would otherwise scan all slots for each batch.

const HAS_SLOT = `EXISTS (
  SELECT FROM slots
  WHERE slots.package_id = occurrences.package_id AND slots.starts_at = occurrences.starts_at
    AND slots.status <> 'retired' AND (slots.is_on_sale OR slots.is_outdated)
  OFFSET 0)`;

/**
 * The occurrence is on a cancelled day, or overlaps a blocked or cancelled slot of its package.
 * Both compare wall-clock times, so a change of time zone does not shift what is closed.
 */
const IS_CLOSED = `(
  EXISTS (
    SELECT FROM cancelled_days
    WHERE guide_id = occurrences.guide_id AND local_date = occurrences.local_start::date
    OFFSET 0)
  OR EXISTS (
    SELECT FROM slots closed
    WHERE closed.package_id = occurrences.package_id AND closed.status IN ('blocked', 'cancelled')
      AND closed.starts_at > occurrences.starts_at - ${MAX_SLOT_DURATION} - interval '2 days'
      AND closed.starts_at < occurrences.starts_at + occurrences.duration + interval '2 days'
      AND (closed.starts_at AT TIME ZONE closed.time_zone, closed.ends_at AT TIME ZONE closed.time_zone)
        OVERLAPS (occurrences.local_start, occurrences.duration)
      AND occurrences.local_start <> ALL (closed.exempt_local_starts)
    OFFSET 0))`;

/**
 * Inserts the occurrences that have no slot and are not closed. A moved slot keeps its
 * rule_local_start, so the conflict clause skips it. Returns the period of each guide's new slots.
 */
function buildInsertQuery(occurrencesQuery) {
  return `
    WITH inserted AS (
      INSERT INTO slots
        (package_id, guide_id, starts_at, ends_at, rule_local_start, time_zone, capacity, seats_left)
      SELECT package_id, guide_id, starts_at, starts_at + duration, local_start, time_zone,
        capacity, capacity
      FROM (${occurrencesQuery}) occurrences
      WHERE NOT ${HAS_SLOT} AND NOT ${IS_CLOSED}
      -- Sorting ends the checks before the first insert, so that none of them scans the new rows.
      ORDER BY starts_at
      ON CONFLICT (package_id, rule_local_start) WHERE status <> 'retired' OR is_edited DO NOTHING
      RETURNING guide_id, starts_at, ends_at
    )
    SELECT guide_id, min(starts_at) AS starts_at, max(ends_at) AS ends_at
    FROM inserted GROUP BY guide_id`;
}

const PACKAGE_OCCURRENCES = buildOccurrencesQuery({ condition: 'packages.id = ANY ($2)' });

const EXTENSION_OCCURRENCES = buildOccurrencesQuery({
  condition: 'guide_profiles.user_id = ANY ($2)',
  firstDate: `greatest(${LOCAL_TODAY}, guide_profiles.slots_extended_on + booking_window_days + 1)`,
});

/**
 * The regenerable slots of the packages in parameter $2 that no rule produces, or that are closed.
 * A FULL JOIN cannot become a nested loop, which an anti-join does before new slots are analyzed.
 */
const STALE_SLOT_IDS = `ARRAY(
  SELECT regenerable.id
  FROM (
    SELECT id, package_id, rule_local_start AS local_start FROM slots
    WHERE package_id = ANY ($2) AND ${IS_REGENERABLE}
  ) regenerable
  FULL JOIN (SELECT * FROM (${PACKAGE_OCCURRENCES}) occurrences WHERE NOT ${IS_CLOSED}) expected
    USING (package_id, local_start)
  WHERE expected.starts_at IS NULL)`;

export async function retireStaleSlots(connection, packageIds, now) {
  const query = `UPDATE slots SET status = 'retired' WHERE id = ANY (${STALE_SLOT_IDS})`;
  await connection.query(query, [now, packageIds]);
}

/** Marks the slot as edited if retireStaleSlots would otherwise retire it. */
export async function keepSlotIfStale(connection, slot, now) {
  const query = `UPDATE slots SET is_edited = true WHERE id = $3 AND $3 = ANY (${STALE_SLOT_IDS})`;
  await connection.query(query, [now, [slot.package_id], slot.id]);
}

export function insertPackageSlots(connection, packageIds, now) {
  return queryRows(connection, buildInsertQuery(PACKAGE_OCCURRENCES), [now, packageIds]);
}

/** Locks the next guides who have not been extended on their local date, skipping locked ones. */
export async function lockGuidesToExtend(connection, { afterGuideId, limit, now }) {
  const rows = await queryRows(
    connection,
    `SELECT user_id FROM guide_profiles
     WHERE ($2::uuid IS NULL OR user_id > $2) AND hidden_at IS NULL
       AND coalesce(slots_extended_on, '-infinity') < ${LOCAL_TODAY}
     ORDER BY user_id LIMIT $3
     FOR NO KEY UPDATE SKIP LOCKED`,
    [now, afterGuideId, limit],
  );
  return rows.map((row) => row.user_id);
}

/** Inserts the slots of the days that entered a booking window after slots_extended_on. */
export function insertExtensionSlots(connection, guideIds, now) {
  return queryRows(connection, buildInsertQuery(EXTENSION_OCCURRENCES), [now, guideIds]);
}

export async function markGuidesExtended(connection, guideIds, now) {
  await connection.query(
    `UPDATE guide_profiles SET slots_extended_on = ${LOCAL_TODAY} WHERE user_id = ANY ($2)`,
    [now, guideIds],
  );
}

/** Returns `{ guide_id, slot_count }` for each of the guides. */
export function countFutureSlots(connection, guideIds, now) {
  return queryRows(
    connection,
    `SELECT guides.id AS guide_id,
       (SELECT count(*) FROM slots
        WHERE guide_id = guides.id AND starts_at > $1 AND status <> 'retired') AS slot_count
     FROM unnest($2::uuid[]) guides (id)`,
    [now, guideIds],
  );
}

/** Keeps the periods that touch a time block, or lie near an occupied slot, of their guide. */
export function filterPeriodsWithConflicts(connection, periods) {
  return queryRows(
    connection,
    `SELECT * FROM json_to_recordset($1)
       AS periods (guide_id uuid, starts_at timestamptz, ends_at timestamptz)
     WHERE EXISTS (
         SELECT FROM time_blocks
         WHERE guide_id = periods.guide_id
           AND ends_at > periods.starts_at AND starts_at < periods.ends_at)
       OR EXISTS (
         SELECT FROM slots
         WHERE guide_id = periods.guide_id AND is_occupied
           AND tstzrange(starts_at, ends_at)
             && tstzrange(periods.starts_at - ${MAX_BUFFER}, periods.ends_at + ${MAX_BUFFER}))`,
    [JSON.stringify(periods)],
  );
}
