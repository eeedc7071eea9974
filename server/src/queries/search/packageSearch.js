import { queryRow, queryRows } from '../../database/rows.js';
import { createParameters } from '../../database/statements.js';
import { needsSlot } from '../../domain/search/search.js';
import {
  buildAvailability,
  buildGuideCard,
  buildLocation,
  buildPackageCard,
  buildSlotJoin,
} from './cardFields.js';
import { CANDIDATE_FILTERS, chooseCandidateFilters } from './searchCandidates.js';
import { buildPackageFilters } from './searchConditions.js';
import {
  buildBestRatedQuery,
  buildFencedSource,
  buildNearestQuery,
  buildRelevanceIndexQuery,
  buildTieredQuery,
  createTieredStatement,
} from './searchScans.js';

const MAX_LOCAL_GUIDE_COUNT = 8;
const ROW_COUNT_STEP = 20;
// Each column of 250 rows costs about 0.1 ms, so a `sort` reads only its own.
const SORT_COLUMNS = {
  price: `entry.currency, entry.pricing_unit, entry.price_cents, entry.included_guest_count,
    entry.extra_guest_cents`,
  rating: 'entry.rating_avg, entry.rating_count',
};

/** For each order of results, the builder of one tier's query. */
const ORDERS = {
  nearest: (bind, scan, search) => buildNearestQuery(bind, scan, search.position),
  relevance: (bind, scan, search, tier) =>
    !tier.title && !tier.candidateFilter && (tier.tsquery || search.facts.length > 0)
      ? buildRelevanceIndexQuery(bind, scan, search.area)
      : buildBestRatedQuery(bind, scan),
};

function buildSource(bind, search, tier) {
  if (!tier.candidateFilter) return 'package_search entry';
  const condition = CANDIDATE_FILTERS[tier.candidateFilter](bind, search, tier);
  return buildFencedSource('package_search', condition);
}

/** The first `rowCount` matches after `search.after`. `rowCount` becomes part of the SQL text. */
function buildMatchQuery(bind, search, { columns, join, rowCount }) {
  const condition = buildPackageFilters(bind, search);
  const scan = { columns, join, condition, after: search.after, rowCount };
  return buildTieredQuery(bind, scan, search.tiers, (tierScan, tier) => {
    const source = buildSource(bind, search, tier);
    return ORDERS[search.order](bind, { ...tierScan, source }, search, tier);
  });
}

function buildLocalGuidesQuery(bind, search) {
  if (!search.position || search.after) return 'NULL::text[]';
  const location = buildLocation(bind, search.position);
  const blockedIds = bind(search.blockedIds, 'uuid[]');
  return `(SELECT array_agg(${buildGuideCard(bind, search)})
    FROM list_local_guides(${location}, ${blockedIds}, ${MAX_LOCAL_GUIDE_COUNT}) entry)`;
}

/** `cards` is an SQL array of JSON texts, or null for none. */
function buildJsonArray(cards) {
  return `concat('[', array_to_string(${cards}, ','), ']')`;
}

function buildPackageSearch(search, cardType) {
  const { values, bind } = createParameters();
  const { columns, join, nextSlot } = buildAvailability(bind, search);
  const card = buildPackageCard(bind, search, nextSlot);
  const limit = bind(search.limit, 'int');
  // Rounding bounds the number of prepared statements, and the extra row proves a next page.
  const rowCount = Math.ceil(search.limit / ROW_COUNT_STEP) * ROW_COUNT_STEP + 1;
  // The aggregates keep the order of the subquery, provided that nothing is joined to it.
  const text = `
    SELECT
      ${buildJsonArray(`(array_agg(${card}))[:${limit}]`)}::${cardType} AS items,
      ${buildJsonArray(buildLocalGuidesQuery(bind, search))}::${cardType} AS guides,
      count(*) AS row_count,
      (array_agg(tier))[${limit}] AS tier,
      (array_agg(sort_value))[${limit}] AS sort_value,
      (array_agg(id))[${limit}] AS id
    FROM (${buildMatchQuery(bind, search, { columns, join, rowCount })}) entry`;
  return createTieredStatement(search, text, values);
}

/**
 * Returns one row: the cards in `items` and `guides`, the sort key of the page's last row, and a
 * `row_count` that exceeds `search.limit` when there is a next page.
 * @param {'json' | 'text'} cardType Whether the cards are returned as arrays or as JSON text.
 */
export async function findPackageSearchPage(connection, search, cardType) {
  const tiers = await chooseCandidateFilters(connection, search, search.limit);
  return queryRow(connection, buildPackageSearch({ ...search, tiers }, cardType));
}

function querySortInputs(connection, search, { rowCount, buildJoin = () => '' }) {
  const { values, bind } = createParameters();
  const scan = {
    columns: `entry.id, ${SORT_COLUMNS[search.sort]}`,
    join: buildJoin(bind, search),
    rowCount,
  };
  return queryRows(
    connection,
    createTieredStatement(search, buildMatchQuery(bind, search, scan), values),
  );
}

/**
 * The first match and the packages that follow it in result order, `maxCount` in all. Only the first
 * is known to have a slot for the date and the party size, since reading each one's would be slow.
 * @returns {Promise<import('../../domain/search/sorting.js').SortInput[]>}
 */
export async function listSortInputs(connection, search, maxCount) {
  const tiers = await chooseCandidateFilters(connection, search, maxCount);
  const tieredSearch = { ...search, tiers };
  if (!needsSlot(search)) return querySortInputs(connection, tieredSearch, { rowCount: maxCount });

  const firstScan = { rowCount: 1, buildJoin: buildSlotJoin };
  const [first] = await querySortInputs(connection, tieredSearch, firstScan);
  if (!first) return [];
  const after = { tier: first.tier, sortValue: first.sort_value, id: first.id };
  const laterScan = { rowCount: maxCount - 1 };
  return [first, ...(await querySortInputs(connection, { ...tieredSearch, after }, laterScan))];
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
