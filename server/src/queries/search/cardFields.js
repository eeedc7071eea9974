// The fields of the `PackageCard` and `GuideSearchCard` schemas, as select lists over a row of
// package_search or guide_search, which is always aliased `entry`. `bind` is from createParameters.

export const STORAGE_KEY_PLACEHOLDER = '{storage_key}';

/** The columns of package_search that a card shows as they are. */
const PACKAGE_CARD_COLUMNS = [
  'id',
  'title',
  'category',
  'price_cents',
  'currency',
  'pricing_unit',
  'price_name',
  'price_options',
  'included_guest_count',
  'extra_guest_cents',
  'duration_min',
  'capacity',
  'booking_mode',
  'lat',
  'lng',
  'guide_name',
  'guide_slug',
  'area_name',
  'rating_avg',
  'rating_count',
];

/** The columns of guide_search that a card shows as they are. */
const GUIDE_CARD_COLUMNS = [
  'id',
  'slug',
  'display_name',
  'area_name',
  'rating_avg',
  'rating_count',
];

function qualifyColumns(columns) {
  return columns.map((column) => `entry.${column}`).join(', ');
}

const PACKAGE_CARD_SELECT_LIST = qualifyColumns(PACKAGE_CARD_COLUMNS);
const GUIDE_CARD_SELECT_LIST = qualifyColumns(GUIDE_CARD_COLUMNS);

/** What a scan must select for buildPackageCardFields and buildNextSlotQuery. */
export const PACKAGE_CARD_INPUTS = `${PACKAGE_CARD_SELECT_LIST},
  entry.photo_storage_key, entry.location, entry.payouts_enabled, entry.min_lead_time`;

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
 * slot_availability, in a form that slots_open_index answers without a join.
 * test/search/availability.test.js checks that the two agree.
 */
export function buildNextSlotQuery(bind, { now, date, partySize = 1 }) {
  const localDate = date && bind(date, 'date');
  // The starts_at bounds narrow the index scan; no time zone is a day away from UTC.
  const dateCondition = date
    ? `local_date = ${localDate} AND starts_at > ${localDate} - 2 AND starts_at < ${localDate} + 3`
    : 'true';
  const currentTime = bind(now, 'timestamptz');
  return `
    SELECT json_build_object(
      'local_date', local_date,
      'local_time', to_char(starts_at AT TIME ZONE time_zone, 'HH24:MI')
    ) AS next_slot
    FROM slots
    WHERE package_id = entry.id AND entry.payouts_enabled
      AND seats_open > 0 AND seats_open >= ${bind(partySize, 'int')}
      AND starts_at > ${currentTime} AND starts_at >= ${currentTime} + entry.min_lead_time
      AND ${dateCondition}
    ORDER BY starts_at LIMIT 1`;
}

/** `nextSlot` is an SQL expression for the result of buildNextSlotQuery. */
export function buildPackageCardFields(bind, { photoUrlTemplate, position }, nextSlot) {
  return `${PACKAGE_CARD_SELECT_LIST},
    ${buildPhotoUrl(bind, photoUrlTemplate)} AS photo_url,
    ${buildDistanceKm(bind, position)} AS distance_km,
    ${nextSlot} AS next_slot`;
}

export function buildGuideCardFields(bind, { photoUrlTemplate }) {
  return `${GUIDE_CARD_SELECT_LIST}, ${buildPhotoUrl(bind, photoUrlTemplate)} AS photo_url`;
}
