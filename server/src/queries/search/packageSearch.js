import { queryRow } from '../../database/rows.js';
import { createParameters, prepareStatement } from '../../database/statements.js';
import { crossesAntimeridian } from '../../domain/search/search.js';
import { CANDIDATE_FILTERS, chooseCandidateFilter } from './searchCandidates.js';
import {
  buildBlockedIds,
  buildGuideCard,
  buildLocation,
  buildNextSlotQuery,
  buildNotBlockedCondition,
  buildPackageCard,
  buildTsquery,
  PACKAGE_CARD_COLUMNS,
} from './searchFragments.js';
import { buildRelevanceScan, buildRelevanceSort } from './searchRelevance.js';
import { buildBestRatedQuery, buildFencedSource, buildNearestQuery } from './searchScans.js';

const MAX_LOCAL_GUIDE_COUNT = 8;
const ROW_COUNT_STEP = 20;

/** The map area, in the form that the B-tree indexes on quality_rank answer. */
function buildAreaCondition(bind, area) {
  const { north, south, east, west } = area;
  return `entry.lat BETWEEN ${bind(south, 'float8')} AND ${bind(north, 'float8')}
    AND (entry.lng >= ${bind(west, 'float8')} ${crossesAntimeridian(area) ? 'OR' : 'AND'}
      entry.lng <= ${bind(east, 'float8')})`;
}

function buildFilterCondition(bind, search) {
  const { viewerId, category, area, partySize } = search;
  const conditions = [
    buildNotBlockedCondition(bind, 'entry.guide_id', viewerId),
    category && `entry.category = ${bind(category, 'text')}`,
    area && buildAreaCondition(bind, area),
    partySize && `entry.capacity >= ${bind(partySize, 'int')}`,
  ];
  return conditions.filter(Boolean).join(' AND ');
}

function isNearestFirst({ position, area }) {
  return Boolean(position) && !area;
}

/** Whether the best index depends on how common the values are, so that no plan can be reused. */
function needsCustomPlan(search) {
  const { candidateFilter, keywords, category, partySize, date } = search;
  if (candidateFilter) return false;
  if (keywords) return isNearestFirst(search) && Boolean(category || partySize);
  return Boolean(partySize && !date);
}

function buildKeywordCondition(bind, search) {
  const { keywords } = search;
  if (!keywords) return 'true';
  const query = needsCustomPlan(search)
    ? bind(keywords.tsquery, 'tsquery')
    : buildTsquery(bind, keywords);
  return `entry.search_vector @@ ${query}`;
}

function buildSource(bind, search) {
  if (!search.candidateFilter) return 'package_search entry';
  const match = CANDIDATE_FILTERS[search.candidateFilter](bind, search);
  return buildFencedSource('package_search', match);
}

function buildMatchQuery(bind, search, { columns, join }) {
  const { position, keywords, candidateFilter, after, limit } = search;
  const scan = {
    columns,
    source: buildSource(bind, search),
    join,
    condition: buildFilterCondition(bind, search),
    after,
    // The planner needs a literal to choose an ordered index scan. Rounding bounds the number of
    // prepared statements, and the extra row proves a next page.
    rowCount: Math.ceil(limit / ROW_COUNT_STEP) * ROW_COUNT_STEP + 1,
  };
  if (isNearestFirst(search)) {
    const condition = `${scan.condition} AND ${buildKeywordCondition(bind, search)}`;
    return buildNearestQuery(bind, { ...scan, condition }, position);
  }
  if (!keywords) return buildBestRatedQuery(bind, scan);
  const buildRelevanceQuery = candidateFilter ? buildRelevanceSort : buildRelevanceScan;
  return buildRelevanceQuery(bind, search, scan);
}

/** A date or party size needs a slot to match. Otherwise slots are read for the page's rows only. */
function buildAvailability(bind, search) {
  const nextSlotQuery = buildNextSlotQuery(bind, search);
  if (search.date || search.partySize) {
    return {
      columns: `${PACKAGE_CARD_COLUMNS}, slot.next_slot`,
      join: `CROSS JOIN LATERAL (${nextSlotQuery}) slot`,
      nextSlot: 'entry.next_slot',
    };
  }
  return { columns: PACKAGE_CARD_COLUMNS, join: '', nextSlot: `(${nextSlotQuery})` };
}

function buildLocalGuidesQuery(bind, search) {
  if (!search.position || search.after) return 'NULL';
  const location = buildLocation(bind, search.position);
  const blockedIds = buildBlockedIds(bind, search.viewerId);
  return `(SELECT string_agg(${buildGuideCard(bind, search)}, ',')
    FROM list_local_guides(${location}, ${blockedIds}, ${MAX_LOCAL_GUIDE_COUNT}) entry)`;
}

function buildPackageSearch(search) {
  const { values, bind } = createParameters();
  const { nextSlot, ...availability } = buildAvailability(bind, search);
  const limit = bind(search.limit, 'int');
  // The aggregates keep the order of the sorted subquery, provided that nothing is joined to it.
  const text = `
    SELECT
      array_to_string((array_agg(${buildPackageCard(bind, search, nextSlot)}))[:${limit}], ',') AS cards,
      count(*) > ${limit} AS has_more_rows,
      (array_agg(tier))[${limit}] AS tier,
      (array_agg(sort_value))[${limit}] AS sort_value,
      (array_agg(id))[${limit}] AS id,
      ${buildLocalGuidesQuery(bind, search)} AS guide_cards
    FROM (${buildMatchQuery(bind, search, availability)}) entry`;
  return needsCustomPlan(search) ? { text, values } : prepareStatement(text, values);
}

/**
 * Returns one row: `cards` and `guide_cards` as comma-separated JSON objects (null when there are
 * none), `has_more_rows`, and the sort key of the page's last row.
 */
export async function findPackageSearchPage(connection, search) {
  const candidateFilter = await chooseCandidateFilter(connection, search);
  return queryRow(connection, buildPackageSearch({ ...search, candidateFilter }));
}
