// A search either scans package_search in result order until its page is full, or finds every row
// that meets a selective filter and sorts them. The planner misjudges which is cheaper, because
// guides cluster and words correlate, so the choice is made here.

import { queryRow } from './rows.js';
import { createParameters, prepareStatement } from './statements.js';

const MAX_CANDIDATE_COUNT = 500;
const MAX_OPEN_SLOT_COUNT = 1000;
// Few of a keyword's matches lie in one region, and intersecting the two indexes reads only those.
const MAX_REGION_DEGREES = 15;
const MAX_KEYWORD_MATCHES_FOR_REGION = 10_000;

/**
 * The sub-select hides the value from the planner. Seeing a rare one, it would choose the
 * nearest-first index over the inverted one, and read all of it.
 */
function buildKeywordMatch(bind, { keywords }) {
  return keywords ? `search_vector @@ (SELECT ${bind(keywords.tsquery, 'tsquery')})` : 'true';
}

function buildAreaMatch(bind, { area: { north, south, east, west } }) {
  const buildCorner = (lng, lat) => `point(${bind(lng, 'float8')}, ${bind(lat, 'float8')})`;
  const buildBoxMatch = (westLng, eastLng) =>
    `point(lng, lat) <@ box(${buildCorner(westLng, south)}, ${buildCorner(eastLng, north)})`;
  return west > east
    ? `(${buildBoxMatch(west, 180)} OR ${buildBoxMatch(-180, east)})`
    : buildBoxMatch(west, east);
}

function buildOpenSlotsQuery(bind, { date, partySize = 1, now }) {
  return `SELECT package_id FROM slots
    WHERE local_date = ${bind(date, 'date')} AND starts_at > ${bind(now, 'timestamptz')}
      AND seats_open > 0 AND seats_open >= ${bind(partySize, 'int')}`;
}

/** Builders of the condition on package_search that finds a filter's candidates. */
export const CANDIDATE_FILTERS = {
  keywords: buildKeywordMatch,
  area: (bind, search) => `${buildAreaMatch(bind, search)} AND ${buildKeywordMatch(bind, search)}`,
  date: (bind, search) => `id = ANY (ARRAY(${buildOpenSlotsQuery(bind, search)}))`,
};

async function hasAtMostRows(connection, maxCount, buildQuery) {
  const { values, bind } = createParameters();
  const text = `${buildQuery(bind)} OFFSET ${maxCount} LIMIT 1`;
  return !(await queryRow(connection, prepareStatement(text, values)));
}

async function isAreaSelective(connection, search) {
  const { area, keywords } = search;
  const isRegion = area.north - area.south <= MAX_REGION_DEGREES;
  if (isRegion && keywords?.matchCount <= MAX_KEYWORD_MATCHES_FOR_REGION) return true;

  const buildQuery = (bind) => `SELECT FROM package_search WHERE ${buildAreaMatch(bind, search)}`;
  return hasAtMostRows(connection, MAX_CANDIDATE_COUNT, buildQuery);
}

function isDateSelective(connection, search) {
  const buildQuery = (bind) => `${buildOpenSlotsQuery(bind, search)} ORDER BY seats_open`;
  return hasAtMostRows(connection, MAX_OPEN_SLOT_COUNT, buildQuery);
}

/** Returns the key in CANDIDATE_FILTERS to start from, or undefined to scan in result order. */
export async function chooseCandidateFilter(connection, search) {
  if (search.keywords?.matchCount <= MAX_CANDIDATE_COUNT) return 'keywords';
  if (search.area && (await isAreaSelective(connection, search))) return 'area';
  if (search.date && (await isDateSelective(connection, search))) return 'date';
  return undefined;
}
