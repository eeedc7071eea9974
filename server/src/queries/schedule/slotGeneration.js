import { queryRows } from '../../database/rows.js';

const SLOT_HORIZON_DAYS = 90;

// Every fragment below reads the current time from parameter $1.
const LOCAL_TODAY = '($1::timestamptz AT TIME ZONE guide_profiles.time_zone)::date';

/** A slot that regeneration may retire: not past, blocked, cancelled, edited, booked or held. */
const IS_REGENERABLE = `
  slots.starts_at > $1 AND slots.status = 'open' AND slots.rule_starts_at IS NOT NULL
  AND NOT slots.is_edited AND NOT slots.is_occupied`;

/**
 * Selects the future starts that the rules of the matching active packages produce, from
 * `firstDate` to the horizon. DISTINCT merges rules that a clock change maps to one instant.
 */
function buildOccurrencesQuery({ condition, firstDate = LOCAL_TODAY }) {
  return `
    SELECT DISTINCT packages.id AS package_id, packages.guide_id, packages.duration_min,
      packages.capacity, guide_profiles.time_zone, occurrence.starts_at
    FROM guide_profiles
    JOIN packages ON packages.guide_id = guide_profiles.user_id
    JOIN schedule_rules ON schedule_rules.package_id = packages.id
    CROSS JOIN LATERAL (
      SELECT greatest(valid_from, ${firstDate}) AS first_date,
        least(valid_to, ${LOCAL_TODAY} + ${SLOT_HORIZON_DAYS}) AS last_date
    ) bounds
    CROSS JOIN LATERAL (
      SELECT (first_date + day_offset + start_time) AT TIME ZONE guide_profiles.time_zone
      FROM generate_series(
        (weekday - extract(dow FROM first_date)::int + 7) % 7, last_date - first_date, 7
      ) day_offset
    ) occurrence (starts_at)
    WHERE ${condition} AND packages.active AND occurrence.starts_at > $1`;
}

/**
 * Inserts the occurrences that have no slot. A moved or cancelled slot keeps its rule_starts_at,
 * so the conflict clause skips it. Returns the period of each guide's new slots.
 */
function buildInsertQuery(occurrencesQuery) {
  return `
    WITH inserted AS (
      INSERT INTO slots
        (package_id, guide_id, starts_at, ends_at, rule_starts_at, time_zone, capacity, seats_left)
      SELECT package_id, guide_id, starts_at, starts_at + make_interval(mins => duration_min),
        starts_at, time_zone, capacity, capacity
      FROM (${occurrencesQuery}) occurrences
      WHERE NOT EXISTS (
        SELECT FROM slots
        WHERE slots.package_id = occurrences.package_id AND slots.starts_at = occurrences.starts_at
          AND slots.status <> 'retired' AND slots.is_on_sale
        -- OFFSET 0 keeps this an index lookup. The planner overestimates generate_series, and
        -- would otherwise scan all slots for each batch.
        OFFSET 0)
      ON CONFLICT (package_id, rule_starts_at) WHERE status <> 'retired' DO NOTHING
      RETURNING guide_id, starts_at, ends_at
    )
    SELECT guide_id, min(starts_at) AS starts_at, max(ends_at) AS ends_at
    FROM inserted GROUP BY guide_id`;
}

const PACKAGE_OCCURRENCES = buildOccurrencesQuery({ condition: 'packages.id = ANY ($2)' });

const EXTENSION_OCCURRENCES = buildOccurrencesQuery({
  condition: 'guide_profiles.user_id = ANY ($2)',
  firstDate: `greatest(${LOCAL_TODAY}, guide_profiles.slots_generated_through + 1)`,
});

/** Retires the packages' regenerable slots that no rule produces any more. */
export async function retireStaleSlots(connection, packageIds, now) {
  await connection.query(
    `UPDATE slots SET status = 'retired'
     WHERE package_id = ANY ($2) AND ${IS_REGENERABLE}
       AND NOT EXISTS (
         SELECT FROM (${PACKAGE_OCCURRENCES}) occurrences
         WHERE occurrences.package_id = slots.package_id AND occurrences.starts_at = slots.starts_at)`,
    [now, packageIds],
  );
}

export function insertPackageSlots(connection, packageIds, now) {
  return queryRows(connection, buildInsertQuery(PACKAGE_OCCURRENCES), [now, packageIds]);
}

/** Locks the next guides whose slots end before the horizon, skipping any that are locked. */
export async function lockGuidesToExtend(connection, { afterGuideId, limit, now }) {
  const rows = await queryRows(
    connection,
    `SELECT user_id FROM guide_profiles
     WHERE ($2::uuid IS NULL OR user_id > $2) AND hidden_at IS NULL
       AND coalesce(slots_generated_through, '-infinity') < ${LOCAL_TODAY} + ${SLOT_HORIZON_DAYS}
     ORDER BY user_id LIMIT $3
     FOR NO KEY UPDATE SKIP LOCKED`,
    [now, afterGuideId, limit],
  );
  return rows.map((row) => row.user_id);
}

/** Inserts the slots of the days after each guide's slots_generated_through, and advances it. */
export async function insertExtensionSlots(connection, guideIds, now) {
  const parameters = [now, guideIds];
  const periods = await queryRows(connection, buildInsertQuery(EXTENSION_OCCURRENCES), parameters);
  await connection.query(
    `UPDATE guide_profiles SET slots_generated_through = ${LOCAL_TODAY} + ${SLOT_HORIZON_DAYS}
     WHERE user_id = ANY ($2)`,
    parameters,
  );
  return periods;
}

/** Keeps the periods that touch a time block or an occupied slot of their guide. */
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
           AND tstzrange(starts_at, ends_at) && tstzrange(periods.starts_at, periods.ends_at))`,
    [JSON.stringify(periods)],
  );
}

/** Retires the guide's regenerable slots whose local time differs in `timeZone`. */
export async function retireSlotsOutsideTimeZone(connection, guideId, timeZone, now) {
  await connection.query(
    `UPDATE slots SET status = 'retired'
     WHERE guide_id = $2 AND ${IS_REGENERABLE}
       AND starts_at AT TIME ZONE time_zone <> starts_at AT TIME ZONE $3`,
    [now, guideId, timeZone],
  );
}
