// SQL fragments over a row of package_search or guide_search, which is always aliased `entry`.
// Cards leave PostgreSQL as JSON text: most of a card is stored ready, and decoding and encoding
// its fields in Node would cost more than the rest of the request. `bind` is from createParameters.

import { crossesAntimeridian } from '../../domain/search/search.js';

export const STORAGE_KEY_PLACEHOLDER = '{storage_key}';

/** The columns of package_search that buildPackageCard and buildNextSlotQuery read. */
export const PACKAGE_CARD_COLUMNS = `
  entry.id, entry.card_members, entry.photo_storage_key, entry.location, entry.payouts_enabled,
  entry.min_lead_time`;

/** The sub-select makes a prepared statement compute the position once instead of for each row. */
export function buildLocation(bind, { lat, lng }) {
  return `(SELECT to_location(${bind(lat, 'float8')}, ${bind(lng, 'float8')}))`;
}

export function buildDistanceKm(bind, position) {
  if (!position) return 'NULL::float8';
  return `round(convert_chord_to_km(entry.location <-> ${buildLocation(bind, position)}) * 10) / 10`;
}

export function buildBlockedIds(bind, viewerId) {
  if (!viewerId) return "'{}'::uuid[]";
  return `ARRAY(SELECT blocked_id FROM user_blocks WHERE blocker_id = ${bind(viewerId, 'uuid')})`;
}

export function buildNotBlockedCondition(bind, guideIdColumn, viewerId) {
  return viewerId ? `${guideIdColumn} <> ALL (${buildBlockedIds(bind, viewerId)})` : 'true';
}

/**
 * The sub-select hides the value from the planner, which then reuses one plan. Seeing a rare word, it
 * would also choose the nearest-first index over the inverted one, and read all of it.
 */
export function buildTsquery(bind, { tsquery }) {
  return `(SELECT ${bind(tsquery, 'tsquery')})`;
}

/** The map area, in the form that the GiST indexes on the point answer. */
export function buildAreaMatch(bind, area) {
  const { north, south, east, west } = area;
  const buildCorner = (lng, lat) => `point(${bind(lng, 'float8')}, ${bind(lat, 'float8')})`;
  const buildBoxMatch = (westLng, eastLng) =>
    `point(lng, lat) <@ box(${buildCorner(westLng, south)}, ${buildCorner(eastLng, north)})`;
  return crossesAntimeridian(area)
    ? `(${buildBoxMatch(west, 180)} OR ${buildBoxMatch(-180, east)})`
    : buildBoxMatch(west, east);
}

/**
 * The package's first bookable slot, as JSON text in the column `next_slot`. The conditions are
 * those of slot_availability, in a form that slots_open_index answers without a join.
 */
export function buildNextSlotQuery(bind, { now, date, partySize = 1 }) {
  const localDate = date && bind(date, 'date');
  // The starts_at bounds narrow the index scan; no time zone is a day away from UTC.
  const dateCondition = date
    ? `local_date = ${localDate} AND starts_at > ${localDate} - 2 AND starts_at < ${localDate} + 3`
    : 'true';
  const currentTime = bind(now, 'timestamptz');
  return `
    SELECT to_char(
      starts_at AT TIME ZONE time_zone,
      '"{\\"local_date\\":\\""YYYY-MM-DD"\\",\\"local_time\\":\\""HH24:MI"\\"}"'
    ) AS next_slot
    FROM slots
    WHERE package_id = entry.id AND entry.payouts_enabled
      AND seats_open > 0 AND seats_open >= ${bind(partySize, 'int')}
      AND starts_at > ${currentTime} AND starts_at >= ${currentTime} + entry.min_lead_time
      AND ${dateCondition}
    ORDER BY starts_at LIMIT 1`;
}

function buildCardMembers(bind, photoUrlTemplate) {
  const template = bind(JSON.stringify(photoUrlTemplate), 'text');
  return `entry.card_members || ',"photo_url":'
    || coalesce(replace(${template}, '${STORAGE_KEY_PLACEHOLDER}', entry.photo_storage_key), 'null')`;
}

/** The `PackageCard` schema. `nextSlot` is an SQL expression from buildNextSlotQuery. */
export function buildPackageCard(bind, { photoUrlTemplate, position }, nextSlot) {
  return `concat('{', ${buildCardMembers(bind, photoUrlTemplate)},
    ',"distance_km":', coalesce((${buildDistanceKm(bind, position)})::text, 'null'),
    ',"next_slot":', coalesce(${nextSlot}, 'null'), '}')`;
}

/** The `GuideSearchCard` schema. */
export function buildGuideCard(bind, { photoUrlTemplate }) {
  return `concat('{', ${buildCardMembers(bind, photoUrlTemplate)}, '}')`;
}
