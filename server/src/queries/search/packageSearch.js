import { queryRow, queryRows } from '../../database/rows.js';
import { createParameters, prepareStatement } from '../../database/statements.js';
import {
  buildGuideCard,
  buildLocation,
  buildNextSlotQuery,
  buildPackageCard,
  PACKAGE_CARD_INPUTS,
} from './cardFields.js';
import { CANDIDATE_FILTERS, chooseCandidateFilters } from './searchCandidates.js';
import { buildBlockedIds, buildPackageFilters } from './searchConditions.js';
import {
  buildBestRatedQuery,
  buildFencedSource,
  buildNearestQuery,
  buildRelevanceIndexQuery,
  buildTieredQuery,
} from './searchScans.js';

const MAX_LOCAL_GUIDE_COUNT = 8;
const ROW_COUNT_STEP = 20;
const MAX_PREPARED_TIER_COUNT = 5;

/** For each order of results, the builder of one tier's query. */
const ORDERS = {
  nearest: (bind, scan, search) => buildNearestQuery(bind, scan, search.position),
  relevance: (bind, scan, search, tier) =>
    tier.tsquery && !tier.candidateFilter
      ? buildRelevanceIndexQuery(bind, scan, search.area)
      : buildBestRatedQuery(bind, scan),
};

function buildSource(bind, search, tier) {
  if (!tier.candidateFilter) return 'package_search entry';
  const condition = CANDIDATE_FILTERS[tier.candidateFilter](bind, search, tier);
  return buildFencedSource('package_search', condition);
}

function buildMatchQuery(bind, search, { columns, join }) {
  const scan = {
    columns,
    join,
    condition: buildPackageFilters(bind, search),
    after: search.after,
    // The planner needs a literal to choose an ordered index scan. Rounding bounds the number of
    // prepared statements, and the extra row proves a next page.
    rowCount: Math.ceil(search.limit / ROW_COUNT_STEP) * ROW_COUNT_STEP + 1,
  };
  return buildTieredQuery(bind, scan, search.tiers, (tierScan, tier) => {
    const source = buildSource(bind, search, tier);
    return ORDERS[search.order](bind, { ...tierScan, source }, search, tier);
  });
}

function needsSlot({ date, partySize }) {
  return Boolean(date || partySize);
}

/** A date or party size needs a slot to match. Otherwise slots are read for the page's rows only. */
function buildAvailability(bind, search) {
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

function buildLocalGuidesQuery(bind, search) {
  if (!search.position || search.after) return 'NULL::text[]';
  const location = buildLocation(bind, search.position);
  const blockedIds = buildBlockedIds(bind, search.viewerId);
  return `(SELECT array_agg(${buildGuideCard(bind, search)})
    FROM list_local_guides(${location}, ${blockedIds}, ${MAX_LOCAL_GUIDE_COUNT}) entry)`;
}

/** `cards` is an SQL array of JSON texts, or null for none. */
function buildJsonArray(cards) {
  return `concat('[', array_to_string(${cards}, ','), ']')`;
}

/** Long texts have too many different statements to keep. */
function createStatement({ tiers }, text, values) {
  return tiers.length <= MAX_PREPARED_TIER_COUNT
    ? prepareStatement(text, values)
    : { text, values };
}

function buildPackageSearch(search, cardType) {
  const { values, bind } = createParameters();
  const { nextSlot, ...availability } = buildAvailability(bind, search);
  const card = buildPackageCard(bind, search, nextSlot);
  const limit = bind(search.limit, 'int');
  // The aggregates keep the order of the subquery, provided that nothing is joined to it.
  const text = `
    SELECT
      ${buildJsonArray(`(array_agg(${card}))[:${limit}]`)}::${cardType} AS items,
      ${buildJsonArray(buildLocalGuidesQuery(bind, search))}::${cardType} AS guides,
      count(*) AS row_count,
      (array_agg(tier))[${limit}] AS tier,
      (array_agg(sort_value))[${limit}] AS sort_value,
      (array_agg(id))[${limit}] AS id
    FROM (${buildMatchQuery(bind, search, availability)}) entry`;
  return createStatement(search, text, values);
}

/**
 * Returns one row: the cards in `items` and `guides`, the sort key of the page's last row, and a
 * `row_count` that exceeds `search.limit` when there is a next page.
 * @param {'json' | 'text'} cardType Whether the cards are returned as arrays or as JSON text.
 */
export async function findPackageSearchPage(connection, search, cardType) {
  const tiers = await chooseCandidateFilters(connection, search);
  return queryRow(connection, buildPackageSearch({ ...search, tiers }, cardType));
}

function buildFirstMatchesQuery(bind, search, columns, maxCount) {
  const join = needsSlot(search) ? buildAvailability(bind, search).join : '';
  const matchQuery = buildMatchQuery(bind, { ...search, limit: maxCount }, { columns, join });
  return `SELECT * FROM (${matchQuery}) matches LIMIT ${maxCount}`;
}

/** The first `maxCount` matches in result order: their sort key, and their stored `card`. */
export async function listPackageMatches(connection, search, maxCount) {
  const tiers = await chooseCandidateFilters(connection, search);
  const { values, bind } = createParameters();
  const text = buildFirstMatchesQuery(bind, { ...search, tiers }, 'entry.id, entry.card', maxCount);
  return queryRows(connection, createStatement(search, text, values));
}

/** Groups the first `maxCount` matches by grid cell. The cell with the best match comes first. */
export async function listMatchClusters(connection, search, { cellSize, maxCount }) {
  const tiers = await chooseCandidateFilters(connection, search);
  const { values, bind } = createParameters();
  const columns = 'entry.id, entry.lat, entry.lng';
  const text = `
    SELECT (array_agg(id ORDER BY tier, sort_value, id))[1] AS first_id, count(*) AS package_count,
      avg(lat) AS lat, avg(lng) AS lng,
      max(lat) AS north, min(lat) AS south, max(lng) AS east, min(lng) AS west
    FROM (${buildFirstMatchesQuery(bind, { ...search, tiers }, columns, maxCount)}) entry
    GROUP BY floor(entry.lat / ${bind(cellSize.lat, 'float8')}),
      floor(entry.lng / ${bind(cellSize.lng, 'float8')})
    ORDER BY min(ARRAY[tier, sort_value]), first_id`;
  return queryRows(connection, createStatement(search, text, values));
}

/** Whether any package matches the tier. MATERIALIZED keeps the planner on the inverted index. */
export async function hasTierMatch(connection, { tsquery }) {
  const row = await queryRow(
    connection,
    `WITH matches AS MATERIALIZED (
       SELECT FROM package_search WHERE search_vector @@ (SELECT $1::tsquery)
     )
     SELECT EXISTS (TABLE matches)`,
    [tsquery],
  );
  return row.exists;
}
