// A card is the stored row of the view package_cards or guide_cards, plus the fields here, which
// depend on the request. The row of package_search or guide_search is always aliased `entry`, and
// `bind` is from createParameters.

import { needsSlot } from '../../domain/search/search.js';

export const STORAGE_KEY_PLACEHOLDER = '{storage_key}';

/** What a scan must select for buildPackageCard and buildNextSlotQuery. */
const PACKAGE_CARD_INPUTS = `entry.id, entry.card, entry.photo_storage_key, entry.location,
  entry.payouts_enabled, entry.min_lead_time`;

/** The sub-select makes a prepared statement compute the position once instead of for each row. */
export function buildLocation(bind, { lat, lng }) {
  return `(SELECT to_location(${bind(lat, 'float8')}, ${bind(lng, 'float8')}))`;
}

export function buildDistanceKm(bind, position) {
  if (!position) return 'NULL::float8';
  return `round(convert_chord_to_km(entry.location <-> ${buildLocation(bind, position)}) * 10) / 10`;
}

function buildPhotoUrl(bind, photoUrlTemplate) {
  const template = bind(photoUrlTemplate, 'text');
  return `replace(${template}, '${STORAGE_KEY_PLACEHOLDER}', entry.photo_storage_key)`;
}

/**
 * The package's first bookable slot, in the column `next_slot`. The conditions are those of
 * slot_availability, in a form that slots_open_index or slots_open_date_index answers without a join.
 * test/search/availability.test.js checks that the two agree.
 */
export function buildNextSlotQuery(bind, { now, date, partySize = 1 }) {
  const dateCondition = date ? `slots.local_date = (SELECT ${bind(date, 'date')})` : 'true';
  const currentTime = bind(now, 'timestamptz');
  return `
    SELECT next_slot
    FROM slots, LATERAL (
      SELECT local_date, to_char(starts_at AT TIME ZONE time_zone, 'HH24:MI') AS local_time
    ) next_slot
    WHERE package_id = entry.id AND entry.payouts_enabled
      AND seats_open > 0 AND seats_open >= (SELECT ${bind(partySize, 'int')})
      AND starts_at > ${currentTime} AND starts_at >= ${currentTime} + entry.min_lead_time
      AND ${dateCondition}
    ORDER BY starts_at LIMIT 1`;
}

/**
 * The `columns` and the `join` of a scan, and the `nextSlot` expression over its rows. A date or a
 * party size needs a slot to match. Otherwise slots are read for the page's rows only.
 */
export function buildAvailability(bind, search) {
  const nextSlotQuery = buildNextSlotQuery(bind, search);
  if (needsSlot(search)) {
    return {
      columns: `${PACKAGE_CARD_INPUTS}, slot.next_slot`,
      join: `CROSS JOIN LATERAL (${nextSlotQuery}) slot`,
      nextSlot: 'entry.next_slot',
    };
  }
  return { columns: PACKAGE_CARD_INPUTS, join: '', nextSlot: `(${nextSlotQuery})` };
}

/** The join of buildAvailability, for a scan that builds no cards. */
export function buildSlotJoin(bind, search) {
  return needsSlot(search) ? buildAvailability(bind, search).join : '';
}

function buildCard(fields) {
  return `merge_json_objects(entry.card, (SELECT row_to_json(fields) FROM (SELECT ${fields.join(', ')}) fields))`;
}

/** The `PackageCard` as JSON text. `nextSlot` is an SQL expression for buildNextSlotQuery's column. */
export function buildPackageCard(bind, { photoUrlTemplate, position }, nextSlot) {
  return buildCard([
    `${buildPhotoUrl(bind, photoUrlTemplate)} AS photo_url`,
    `${buildDistanceKm(bind, position)} AS distance_km`,
    `${nextSlot} AS next_slot`,
  ]);
}

/** The `GuideSearchCard` as JSON text, extended by the select list items in `otherFields`. */
export function buildGuideCard(bind, { photoUrlTemplate }, otherFields = []) {
  return buildCard([`${buildPhotoUrl(bind, photoUrlTemplate)} AS photo_url`, ...otherFields]);
}
