import { insertRow, queryRow, queryRows, updateRow } from '../../database/rows.js';
import { createBlockCondition } from '../safety/userBlocks.js';
import { UPCOMING_BOOKING_COUNT_COLUMN } from './packageUsage.js';

const PACKAGE_COLUMNS = `
  packages.*,
  (SELECT coalesce(json_agg(photos ORDER BY position), '[]')
   FROM photos WHERE package_id = packages.id) AS photos,
  (SELECT coalesce(json_agg(
     json_build_object(
       'weekday', weekday, 'start_time', to_char(start_time, 'HH24:MI'),
       'valid_from', nullif(valid_from, '-infinity'), 'valid_to', valid_to,
       'repeats_yearly', repeats_yearly
     ) ORDER BY weekday, start_time, valid_from), '[]')
   FROM schedule_rules WHERE package_id = packages.id) AS schedule_rules`;

/** The package's first slot that a client can book at the time in parameter $2. */
const NEXT_SLOT_COLUMN = `
  (SELECT json_build_object('local_date', local_date, 'local_time', local_time)
   FROM slot_availability($2)
   WHERE package_id = packages.id AND starts_at > $2 AND seats_available > 0
   ORDER BY starts_at LIMIT 1) AS next_slot`;

export function findOwnPackage(connection, guideId, packageId) {
  return queryRow(connection, {
    name: 'find_own_package',
    text: `SELECT ${PACKAGE_COLUMNS} FROM packages WHERE id = $1 AND guide_id = $2`,
    values: [packageId, guideId],
  });
}

/**
 * Returns the package with its `guide` if the viewer may see it: always for its owner, and for
 * anyone else while it is active, not hidden, and not by a guide whom they blocked.
 */
export function findVisiblePackage(connection, packageId, { viewerId, now }) {
  return queryRow(connection, {
    name: 'find_visible_package',
    text: `
      SELECT ${PACKAGE_COLUMNS}, ${NEXT_SLOT_COLUMN},
        to_jsonb(guide_profiles) || jsonb_build_object('display_name', users.display_name) AS guide
      FROM packages
      JOIN guide_profiles ON guide_profiles.user_id = packages.guide_id
      JOIN users ON users.id = packages.guide_id
      WHERE packages.id = $1 AND (
        packages.guide_id = $3 OR (
          packages.active AND packages.hidden_at IS NULL AND guide_profiles.hidden_at IS NULL
          AND NOT ${createBlockCondition('$3', 'packages.guide_id')}))`,
    values: [packageId, now, viewerId],
  });
}

/** Lists the active packages first, each group by title. */
export function listOwnPackages(connection, guideId, { now, after, limit }) {
  const [inactiveRank, title, packageId] = after;
  return queryRows(
    connection,
    `SELECT ${PACKAGE_COLUMNS}, ${NEXT_SLOT_COLUMN}, ${UPCOMING_BOOKING_COUNT_COLUMN}
     FROM (
       SELECT *, (NOT active)::int AS inactive_rank FROM packages
       WHERE guide_id = $1
         AND ($3::bigint IS NULL OR ((NOT active)::int, title, id) > ($3, $4, $5))
       ORDER BY inactive_rank, title, id LIMIT $6
     ) packages
     ORDER BY inactive_rank, title, id`,
    [guideId, now, inactiveRank, title, packageId, limit],
  );
}

/** The driver would send a JavaScript array as a PostgreSQL array, not as JSON. */
function encodeJsonColumns(values) {
  return {
    ...values,
    price_options: JSON.stringify(values.price_options),
    questions: JSON.stringify(values.questions),
  };
}

export function insertPackage(connection, values) {
  return insertRow(connection, 'packages', encodeJsonColumns(values));
}

export function updatePackageRow(connection, packageId, values) {
  return updateRow(connection, 'packages', { id: packageId }, encodeJsonColumns(values));
}

/** Moves the guide's packages whose pin is that of `profile` to `pin`, and returns them. */
export function movePackagePins(connection, profile, pin) {
  return queryRows(
    connection,
    `UPDATE packages SET lat = $4, lng = $5
     WHERE guide_id = $1 AND lat = $2 AND lng = $3 RETURNING *`,
    [profile.user_id, profile.lat, profile.lng, pin.lat, pin.lng],
  );
}

export async function replaceScheduleRules(connection, packageId, rules) {
  await connection.query('DELETE FROM schedule_rules WHERE package_id = $1', [packageId]);
  await connection.query(
    `INSERT INTO schedule_rules (package_id, weekday, start_time, valid_from, valid_to, repeats_yearly)
     SELECT $1, weekday, start_time, coalesce(valid_from, '-infinity'), valid_to, repeats_yearly
     FROM json_populate_recordset(NULL::schedule_rules, $2)`,
    [packageId, JSON.stringify(rules)],
  );
}

export async function listPackageIds(connection, guideId) {
  const query = 'SELECT id FROM packages WHERE guide_id = $1';
  const rows = await queryRows(connection, query, [guideId]);
  return rows.map((row) => row.id);
}
