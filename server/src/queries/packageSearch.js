import { queryRow } from './rows.js';
import { CANDIDATE_FILTERS, chooseCandidateFilter } from './searchCandidates.js';
import {
  buildBestRatedQuery,
  buildBlockedIds,
  buildFencedSource,
  buildGuideCard,
  buildLocation,
  buildNearestQuery,
  buildNextSlotQuery,
  buildNotBlockedCondition,
  buildPackageCard,
  PACKAGE_CARD_COLUMNS,
} from './searchFragments.js';
import { createParameters, prepareStatement } from './statements.js';

const MAX_LOCAL_GUIDE_COUNT = 8;
const ROW_COUNT_STEP = 20;

/** The index on quality_rank answers this form, and the index on the point answers the candidates'. */
function buildAreaCondition(bind, { north, south, east, west }) {
  const crossesAntimeridian = west > east;
  return `entry.lat BETWEEN ${bind(south, 'float8')} AND ${bind(north, 'float8')}
    AND (entry.lng >= ${bind(west, 'float8')} ${crossesAntimeridian ? 'OR' : 'AND'}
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

/**
 * Relevance is three tiers, each best rated first: the exact title, a match in the headline (title,
 * keywords and category), and any other match.
 */
function buildTierConditions(bind, { text, tsquery }) {
  const title = bind(text, 'text');
  const query = bind(tsquery, 'tsquery');
  return [
    `entry.normalized_title = ${title}`,
    `entry.headline_vector @@ ${query} AND entry.normalized_title <> ${title}`,
    `entry.search_vector @@ ${query} AND NOT entry.headline_vector @@ ${query}`,
  ];
}

/** Sorts a few candidates by relevance in one pass. */
function buildRelevanceSort(bind, { columns, source, condition, after, rowCount }, tierConditions) {
  const tierCases = tierConditions.map(
    (tierCondition, tier) => `WHEN ${tierCondition} THEN ${tier}`,
  );
  const afterCondition = after
    ? `(tier, sort_value, id) > (${bind(after.tier, 'bigint')},
        ${bind(after.sortValue, 'float8')}, ${bind(after.id, 'uuid')})`
    : 'true';
  return `
    SELECT * FROM (
      SELECT ${columns}, CASE ${tierCases.join(' ')} END AS tier, entry.quality_rank AS sort_value
      FROM ${source} WHERE ${condition}
    ) candidates
    WHERE tier IS NOT NULL AND ${afterCondition}
    ORDER BY tier, sort_value, id LIMIT ${rowCount}`;
}

/** Scans each tier in result order. A tier runs only if the one before left room. */
function buildRelevanceScan(bind, scan, tierConditions) {
  const { after, rowCount } = scan;
  const tierQueries = tierConditions.map((tierCondition, tier) => {
    const isServed = tier < after?.tier;
    const hasRoom = tier === 0 || `(SELECT count(*) FROM tier_${tier - 1}) < ${rowCount}`;
    const tierQuery = buildBestRatedQuery(bind, {
      ...scan,
      tier,
      condition: `${!isServed} AND ${hasRoom} AND ${scan.condition} AND ${tierCondition}`,
      after: tier === after?.tier ? after : undefined,
    });
    const earlierRows = tier === 0 ? '' : `TABLE tier_${tier - 1} UNION ALL`;
    return `tier_${tier} AS (${earlierRows} (${tierQuery}))`;
  });
  return `WITH ${tierQueries.join(', ')}
    SELECT * FROM tier_2 ORDER BY tier, sort_value, id LIMIT ${rowCount}`;
}

/** Whether the best index depends on how common the values are, so that no plan can be reused. */
function needsCustomPlan({ candidateFilter, position, area, keywords, category, partySize, date }) {
  if (candidateFilter) return false;
  if (keywords) return Boolean(!position || area || category || partySize);
  return Boolean(partySize && !date);
}

function buildKeywordCondition(bind, search) {
  if (!search.keywords) return 'true';
  const query = bind(search.keywords.tsquery, 'tsquery');
  // The sub-select hides the value from the planner, which then reuses one plan.
  return `entry.search_vector @@ ${needsCustomPlan(search) ? query : `(SELECT ${query})`}`;
}

function buildMatchQuery(bind, search, availability) {
  const { position, area, keywords, after, limit } = search;
  const scan = {
    ...availability,
    condition: buildFilterCondition(bind, search),
    after,
    // The planner needs a literal to choose an ordered index scan. Rounding bounds the number of
    // prepared statements, and the extra row proves a next page.
    rowCount: Math.ceil(limit / ROW_COUNT_STEP) * ROW_COUNT_STEP + 1,
  };
  if (position && !area) {
    const condition = `${scan.condition} AND ${buildKeywordCondition(bind, search)}`;
    return buildNearestQuery(bind, { ...scan, condition, position });
  }
  if (!keywords) return buildBestRatedQuery(bind, scan);
  const buildRelevanceQuery = search.candidateFilter ? buildRelevanceSort : buildRelevanceScan;
  return buildRelevanceQuery(bind, scan, buildTierConditions(bind, keywords));
}

function buildEntries(bind, search) {
  if (!search.candidateFilter) return 'package_search entry';
  const match = CANDIDATE_FILTERS[search.candidateFilter](bind, search);
  return buildFencedSource('package_search', match);
}

/** A date or party size needs a slot to match. Otherwise slots are read for the page's rows only. */
function buildAvailability(bind, search) {
  const entries = buildEntries(bind, search);
  const nextSlotQuery = buildNextSlotQuery(bind, search);
  if (search.date || search.partySize) {
    return {
      source: `${entries} CROSS JOIN LATERAL (${nextSlotQuery}) slot`,
      columns: `${PACKAGE_CARD_COLUMNS}, slot.next_slot`,
      nextSlot: 'entry.next_slot',
    };
  }
  return { source: entries, columns: PACKAGE_CARD_COLUMNS, nextSlot: `(${nextSlotQuery})` };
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
