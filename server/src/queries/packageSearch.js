import { queryRow } from './rows.js';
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
const FEW_OPEN_SLOT_COUNT = 1000;

function buildAreaCondition(bind, { north, south, east, west }) {
  const crossesAntimeridian = west > east;
  return `entry.lat BETWEEN ${bind(south, 'float8')} AND ${bind(north, 'float8')}
    AND (entry.lng >= ${bind(west, 'float8')} ${crossesAntimeridian ? 'OR' : 'AND'}
      entry.lng <= ${bind(east, 'float8')})`;
}

function buildOpenSlotsQuery(bind, { date, partySize = 1, now }) {
  return `SELECT package_id FROM slots
    WHERE local_date = ${bind(date, 'date')} AND starts_at > ${bind(now, 'timestamptz')}
      AND seats_open > 0 AND seats_open >= ${bind(partySize, 'int')}`;
}

/**
 * Whether so few slots meet the date and party size that a search should start from them. A scan
 * in result order would otherwise probe most packages before it filled a page.
 */
export async function hasFewOpenSlots(connection, search) {
  const { values, bind } = createParameters();
  const text = `${buildOpenSlotsQuery(bind, search)} ORDER BY seats_open
    OFFSET ${FEW_OPEN_SLOT_COUNT} LIMIT 1`;
  return !(await queryRow(connection, prepareStatement(text, values)));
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
 * keywords and category), and any other match. A tier runs only if the one before left room.
 */
function buildRelevanceQuery(bind, scan, { text, tsquery }) {
  const title = bind(text, 'text');
  const query = bind(tsquery, 'tsquery');
  const tierConditions = [
    `entry.normalized_title = ${title}`,
    `entry.headline_vector @@ ${query} AND entry.normalized_title <> ${title}`,
    `entry.search_vector @@ ${query} AND NOT entry.headline_vector @@ ${query}`,
  ];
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
    const match = keywords ? `entry.search_vector @@ ${bind(keywords.tsquery, 'tsquery')}` : 'true';
    const condition = `${scan.condition} AND ${match}`;
    return buildNearestQuery(bind, { ...scan, condition, position });
  }
  return keywords ? buildRelevanceQuery(bind, scan, keywords) : buildBestRatedQuery(bind, scan);
}

/** A filter that few rows meet is applied first, and its rows are sorted. */
function buildEntries(bind, search) {
  if (search.keywords?.isRare) {
    const match = `search_vector @@ ${bind(search.keywords.tsquery, 'tsquery')}`;
    return buildFencedSource('package_search', match);
  }
  if (search.hasFewOpenSlots) {
    const match = `id = ANY (ARRAY(${buildOpenSlotsQuery(bind, search)}))`;
    return buildFencedSource('package_search', match);
  }
  return 'package_search entry';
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
  const text = `
    SELECT
      string_agg(${buildPackageCard(bind, search, nextSlot)}, ',' ORDER BY row_number)
        FILTER (WHERE row_number <= ${limit}) AS cards,
      count(*) > ${limit} AS has_more_rows,
      min(tier) FILTER (WHERE row_number = ${limit}) AS tier,
      min(sort_value) FILTER (WHERE row_number = ${limit}) AS sort_value,
      min(id::text) FILTER (WHERE row_number = ${limit}) AS id,
      ${buildLocalGuidesQuery(bind, search)} AS guide_cards
    FROM (
      SELECT *, row_number() OVER (ORDER BY tier, sort_value, id)
      FROM (${buildMatchQuery(bind, search, availability)}) matches
    ) entry`;
  // The best index for these filters depends on how common their values are, so they are planned
  // for each request.
  const dependsOnValues = search.keywords || search.area || (search.partySize && !search.date);
  return dependsOnValues ? { text, values } : prepareStatement(text, values);
}

/**
 * Returns one row: `cards` and `guide_cards` as comma-separated JSON objects (null when there are
 * none), `has_more_rows`, and the sort key of the page's last row.
 */
export function findPackageSearchPage(connection, search) {
  return queryRow(connection, buildPackageSearch(search));
}
