// A search either scans package_search in result order until its page is full, or finds every row
// that meets a selective filter and sorts them. The planner misjudges which is cheaper, because
// guides cluster and words correlate, so the choice is made here.

import { queryRow } from '../../database/rows.js';
import { createParameters, prepareStatement } from '../../database/statements.js';
import { buildAreaMatch, buildTsquery } from './searchFragments.js';

const MAX_KEYWORD_MATCH_COUNT = 300;
const MAX_AREA_PACKAGE_COUNT = 500;
const MAX_AREA_MATCH_COUNT = 50;
const MAX_OPEN_SLOT_COUNT = 1000;

function buildKeywordMatch(bind, { keywords }) {
  return keywords ? `search_vector @@ ${buildTsquery(bind, keywords)}` : 'true';
}

function buildOpenSlotsQuery(bind, { date, partySize = 1, now }) {
  return `SELECT package_id FROM slots
    WHERE local_date = ${bind(date, 'date')} AND starts_at > ${bind(now, 'timestamptz')}
      AND seats_open > 0 AND seats_open >= ${bind(partySize, 'int')}`;
}

/** Builders of the condition on package_search that finds a filter's candidates. */
export const CANDIDATE_FILTERS = {
  keywords: buildKeywordMatch,
  area: (bind, search) =>
    `${buildAreaMatch(bind, search.area)} AND ${buildKeywordMatch(bind, search)}`,
  date: (bind, search) => `id = ANY (ARRAY(${buildOpenSlotsQuery(bind, search)}))`,
};

async function hasAtMostRows(connection, maxCount, buildQuery) {
  const { values, bind } = createParameters();
  const text = `${buildQuery(bind)} OFFSET (SELECT ${bind(maxCount, 'int')}) LIMIT 1`;
  return !(await queryRow(connection, prepareStatement(text, values)));
}

/** With keywords, only the area's matches are read, so it may hold more packages. */
function isAreaSelective(connection, search) {
  const maxCount = search.keywords
    ? Math.ceil(MAX_AREA_MATCH_COUNT / search.keywords.matchFraction)
    : MAX_AREA_PACKAGE_COUNT;
  const buildQuery = (bind) =>
    `SELECT FROM package_search WHERE ${buildAreaMatch(bind, search.area)}`;
  return hasAtMostRows(connection, maxCount, buildQuery);
}

function isDateSelective(connection, search) {
  const buildQuery = (bind) => `${buildOpenSlotsQuery(bind, search)} ORDER BY seats_open`;
  return hasAtMostRows(connection, MAX_OPEN_SLOT_COUNT, buildQuery);
}

/** Returns the key in CANDIDATE_FILTERS to start from, or undefined to scan in result order. */
export async function chooseCandidateFilter(connection, search) {
  if (search.keywords?.matchCount <= MAX_KEYWORD_MATCH_COUNT) return 'keywords';
  if (search.area && (await isAreaSelective(connection, search))) return 'area';
  if (search.date && (await isDateSelective(connection, search))) return 'date';
  return undefined;
}

export function hasFewHeadlineMatches({ keywords }) {
  return keywords.headlineMatchCount <= MAX_KEYWORD_MATCH_COUNT;
}
