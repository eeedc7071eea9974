// A tier either scans package_search in result order until the page is full, or finds every row
// that meets a selective filter and sorts them. The planner misjudges which is cheaper, because
// guides cluster and words correlate, so the choice is made here.

import { queryRow } from '../../database/rows.js';
import { createParameters, prepareStatement } from '../../database/statements.js';
import { buildAreaMatch, buildTierMatch } from './searchConditions.js';

const MAX_KEYWORD_MATCH_COUNT = 300;
const MAX_AREA_PACKAGE_COUNT = 500;
const MAX_AREA_MATCH_COUNT = 50;
// A date's packages are always the candidates up to the first count, and never above the second.
const FEW_OPEN_SLOT_COUNT = 250;
const MAX_OPEN_SLOT_COUNT = 1000;
// Between them, a scan costs as much as sorting this many times `packageCount / slotCount` candidates.
const DATE_BREAK_EVEN_FACTOR = 10;
// Ids are random, so the packages whose id is below `maxId` are a sample of this fraction.
const PACKAGE_SAMPLE = { fraction: 1 / 8, maxId: '20000000-0000-0000-0000-000000000000' };
// The more rows a scan in result order must find, the more candidates it is worth sorting instead.
const MAX_CANDIDATES_PER_ROW = 4;

function buildOpenSlotsQuery(bind, { date, partySize = 1, now }) {
  return `SELECT package_id FROM slots
    WHERE local_date = (SELECT ${bind(date, 'date')}) AND starts_at > ${bind(now, 'timestamptz')}
      AND seats_open > 0 AND seats_open >= ${bind(partySize, 'int')}`;
}

/** Builders of the condition on package_search that finds a filter's candidates. */
export const CANDIDATE_FILTERS = {
  keywords: (bind, search, tier) => buildTierMatch(bind, tier),
  area: (bind, search, tier) =>
    `${buildAreaMatch(bind, search.area)} AND ${buildTierMatch(bind, tier)}`,
  date: (bind, search) => `id = ANY (ARRAY(${buildOpenSlotsQuery(bind, search)}))`,
};

/** Stops counting past `maxCount`. The sub-select hides it from the planner. */
async function countRows(connection, maxCount, buildQuery) {
  const { values, bind } = createParameters();
  const limit = `(SELECT ${bind(maxCount + 1, 'int')})`;
  const text = `SELECT count(*) FROM (${buildQuery(bind)} LIMIT ${limit}) counted_rows`;
  return (await queryRow(connection, prepareStatement(text, values))).count;
}

/**
 * A GiST index cannot test a prefix, so a scan for one reads `rowCount / fraction` rows. That equals
 * the number of matches at the square root.
 */
function getMaxMatchCount({ hasPrefix }, rowCount, totalCount) {
  const breakEvenCount = hasPrefix
    ? Math.sqrt(rowCount * totalCount)
    : MAX_CANDIDATES_PER_ROW * rowCount;
  return Math.max(MAX_KEYWORD_MATCH_COUNT, breakEvenCount);
}

/** With keywords, only the area's matches are read, so it may hold more packages. */
function getMaxAreaPackageCount(tier, rowCount) {
  if (tier.tsquery) return Math.ceil(MAX_AREA_MATCH_COUNT / tier.fraction);
  return Math.max(MAX_AREA_PACKAGE_COUNT, MAX_CANDIDATES_PER_ROW * rowCount);
}

export function countAreaPackages(connection, area, maxCount) {
  const buildQuery = (bind) => `SELECT FROM package_search WHERE ${buildAreaMatch(bind, area)}`;
  return countRows(connection, maxCount, buildQuery);
}

async function estimatePackageCount(connection) {
  const query = "SELECT reltuples FROM pg_class WHERE oid = 'package_search'::regclass";
  return (await queryRow(connection, query)).reltuples;
}

/** Whether so few slots are open on the search's date that their packages are the candidates. */
export async function hasFewOpenSlots(connection, search) {
  if (!search.date) return false;
  const { fraction, maxId } = PACKAGE_SAMPLE;
  const buildQuery = (bind) => `${buildOpenSlotsQuery(bind, search)}
    AND package_id < '${maxId}' ORDER BY package_id`;
  const sampleCount = await countRows(connection, MAX_OPEN_SLOT_COUNT * fraction, buildQuery);
  const slotCount = sampleCount / fraction;
  if (slotCount <= FEW_OPEN_SLOT_COUNT) return true;
  // A scan for a distant date reads only the packages that reach it.
  if (slotCount > MAX_OPEN_SLOT_COUNT || search.horizonDays) return false;
  return slotCount ** 2 <= DATE_BREAK_EVEN_FACTOR * (await estimatePackageCount(connection));
}

/**
 * Returns the search's tiers, each with the `candidateFilter` of CANDIDATE_FILTERS to start from.
 * A tier without one is scanned in result order, until it has `rowCount` rows.
 */
export async function chooseCandidateFilters(connection, search, rowCount) {
  const { tiers, totalCount, area } = search;
  const hasFewMatches = (tier) =>
    tier.fraction * totalCount <= getMaxMatchCount(tier, rowCount, totalCount);
  // A title has its own index in result order.
  const broadTiers = tiers.filter((tier) => !tier.title && !hasFewMatches(tier));
  const hasBroadTier = broadTiers.length > 0;
  const areaLimits = broadTiers.map((tier) => getMaxAreaPackageCount(tier, rowCount));
  const areaPackageCount =
    area && hasBroadTier
      ? await countAreaPackages(connection, area, Math.max(...areaLimits))
      : Infinity;
  const isDateSelective = hasBroadTier && (await hasFewOpenSlots(connection, search));

  function chooseFilter(tier) {
    if (tier.title) return undefined;
    if (hasFewMatches(tier)) return 'keywords';
    if (areaPackageCount <= getMaxAreaPackageCount(tier, rowCount)) return 'area';
    return isDateSelective ? 'date' : undefined;
  }
  return tiers.map((tier) => ({ ...tier, candidateFilter: chooseFilter(tier) }));
}
