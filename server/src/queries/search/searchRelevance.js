// Relevance is three tiers, each best rated first: the exact title, a match in the headline (title,
// keywords and category), and any other match.

import { crossesAntimeridian } from '../../domain/search/search.js';
import { hasFewHeadlineMatches } from './searchCandidates.js';
import { buildAreaMatch, buildTsquery } from './searchFragments.js';
import { buildBestRatedQuery, buildFencedSource, buildGistOrderQuery } from './searchScans.js';

function buildTierConditions(bind, keywords) {
  const title = bind(keywords.text, 'text');
  const query = buildTsquery(bind, keywords);
  return [
    `entry.normalized_title = ${title}`,
    `entry.headline_vector @@ ${query} AND entry.normalized_title <> ${title}`,
    `entry.search_vector @@ ${query} AND NOT entry.headline_vector @@ ${query}`,
  ];
}

/** Sorts a few candidates by relevance in one pass. */
export function buildRelevanceSort(bind, { keywords }, scan) {
  const { columns, source, join, condition, after, rowCount } = scan;
  const tierCases = buildTierConditions(bind, keywords).map(
    (tierCondition, tier) => `WHEN ${tierCondition} THEN ${tier}`,
  );
  const afterCondition = after
    ? `(tier, sort_value, id) > (${bind(after.tier, 'bigint')},
        ${bind(after.sortValue, 'float8')}, ${bind(after.id, 'uuid')})`
    : 'true';
  return `
    SELECT * FROM (
      SELECT ${columns}, CASE ${tierCases.join(' ')} END AS tier, entry.quality_rank AS sort_value
      FROM ${source} ${join} WHERE ${condition}
    ) candidates
    WHERE tier IS NOT NULL AND ${afterCondition}
    ORDER BY tier, sort_value, id LIMIT ${rowCount}`;
}

/** One box that contains the area, since an ordered index scan cannot test two. */
function getBoundingArea(area) {
  return crossesAntimeridian(area) ? { ...area, west: -180, east: 180 } : area;
}

/** The rows of buildBestRatedQuery, in the form that package_search_relevance_index answers. */
function buildRelevanceIndexQuery(bind, { area }, scan) {
  const areaMatch = area ? buildAreaMatch(bind, getBoundingArea(area)) : 'true';
  const condition = `${scan.condition} AND ${areaMatch} AND entry.quality_rank >= 0`;
  const indexOrder = 'entry.quality_rank <-> 0, get_id_prefix(entry.id) <-> 0';
  return buildGistOrderQuery(bind, { ...scan, condition }, 'entry.quality_rank', indexOrder);
}

/** Words that are common in descriptions can be rare in headlines, so that tier may be sorted. */
function buildHeadlineTierQuery(bind, search, scan) {
  if (!hasFewHeadlineMatches(search)) return buildRelevanceIndexQuery(bind, search, scan);
  const match = `headline_vector @@ ${buildTsquery(bind, search.keywords)}`;
  return buildBestRatedQuery(bind, { ...scan, source: buildFencedSource('package_search', match) });
}

/** Reads each tier in result order. A tier runs only if those before it left the page unfilled. */
export function buildRelevanceScan(bind, search, scan) {
  const { after, rowCount } = scan;
  const [titleScan, headlineScan, otherScan] = buildTierConditions(bind, search.keywords).map(
    (tierCondition, tier) => {
      const isServed = tier < after?.tier;
      const isPageUnfilled = tier === 0 || `(SELECT count(*) FROM tier_${tier - 1}) < ${rowCount}`;
      return {
        ...scan,
        tier,
        condition: `${!isServed} AND ${isPageUnfilled} AND ${scan.condition} AND ${tierCondition}`,
        after: tier === after?.tier ? after : undefined,
      };
    },
  );
  return `
    WITH tier_0 AS (${buildBestRatedQuery(bind, titleScan)}),
      tier_1 AS (TABLE tier_0 UNION ALL (${buildHeadlineTierQuery(bind, search, headlineScan)})),
      tier_2 AS (TABLE tier_1 UNION ALL (${buildRelevanceIndexQuery(bind, search, otherScan)}))
    SELECT * FROM tier_2 ORDER BY tier, sort_value, id LIMIT ${rowCount}`;
}
