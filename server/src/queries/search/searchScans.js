// Queries that read one page of package_search or guide_search in result order. Each row has the
// sort key `tier`, `sort_value` and `id`.

import { prepareStatement } from '../../database/statements.js';
import { crossesAntimeridian } from '../../domain/search/search.js';
import { buildLocation } from './cardFields.js';
import { buildAreaMatch, buildTierMatch } from './searchConditions.js';

const MAX_PREPARED_TIER_COUNT = 5;

/**
 * @typedef {object} Scan Asks for the first `rowCount` rows after the cursor's row, `after`.
 * @property {string} columns
 * @property {string} source A table or subquery, aliased `entry`.
 * @property {string} [join]
 * @property {string} condition
 * @property {{ tier: number, sortValue: number, id: string }} [after]
 * @property {number} rowCount
 * @property {number} [tierIndex] Set by buildTieredQuery.
 */

function buildAfterCondition(bind, { after, tierIndex }, sortValue) {
  if (!after || tierIndex > after.tier) return 'true';
  if (tierIndex < after.tier) return 'false';
  const cursorRow = `(${bind(after.sortValue, 'float8')}, ${bind(after.id, 'uuid')})`;
  return `(${sortValue}, entry.id) > ${cursorRow}`;
}

function buildUnorderedQuery(bind, scan, sortValue) {
  const { columns, source, join = '', condition, tierIndex } = scan;
  return `
    SELECT ${columns}, ${tierIndex} AS tier, ${sortValue} AS sort_value FROM ${source} ${join}
    WHERE ${condition} AND ${buildAfterCondition(bind, scan, sortValue)}`;
}

/** Hidden from the planner, which underestimates the matches and would sort them all for a long page. */
function buildRowCount(scan) {
  return `(SELECT ${scan.rowCount})`;
}

/**
 * Reads a GiST index in `indexOrder`. Rows can tie in that order, as those that share a pin do, so
 * every tie is fetched before the id decides.
 */
function buildGistOrderQuery(bind, scan, sortValue, indexOrder = 'sort_value') {
  return `
    SELECT * FROM (
      ${buildUnorderedQuery(bind, scan, sortValue)}
      ORDER BY ${indexOrder} FETCH FIRST ${buildRowCount(scan)} ROWS WITH TIES
    ) first_rows
    ORDER BY sort_value, id LIMIT ${scan.rowCount}`;
}

/** @param {Scan} scan */
export function buildNearestQuery(bind, scan, position) {
  return buildGistOrderQuery(bind, scan, `entry.location <-> ${buildLocation(bind, position)}`);
}

/** @param {Scan} scan */
export function buildBestRatedQuery(bind, scan) {
  return `${buildUnorderedQuery(bind, scan, 'entry.quality_rank')}
    ORDER BY sort_value, entry.id LIMIT ${buildRowCount(scan)}`;
}

/** One box that contains the area, since an ordered index scan cannot test two. */
function getBoundingArea(area) {
  return crossesAntimeridian(area) ? { ...area, west: -180, east: 180 } : area;
}

/** The rows of buildBestRatedQuery, in the form that package_search_relevance_index answers. */
export function buildRelevanceIndexQuery(bind, scan, area) {
  const areaMatch = area ? buildAreaMatch(bind, getBoundingArea(area)) : 'true';
  const condition = `${scan.condition} AND ${areaMatch} AND entry.quality_rank >= 0`;
  const indexOrder = 'entry.quality_rank <-> 0, get_id_prefix(entry.id) <-> 0';
  return buildGistOrderQuery(bind, { ...scan, condition }, 'entry.quality_rank', indexOrder);
}

/** Finds the rows that meet `condition` before any ordering: OFFSET 0 is an optimization fence. */
export function buildFencedSource(table, condition) {
  return `(SELECT * FROM ${table} entry WHERE ${condition} OFFSET 0) entry`;
}

/**
 * Lists the tiers one after another. PostgreSQL runs subqueries with a LIMIT in sequence, so a tier
 * is read only if those before it left the page unfilled.
 * @param {Omit<Scan, 'source'>} scan
 * @param {(scan: Scan, tier: object) => string} buildTierQuery Adds the source and the order.
 */
export function buildTieredQuery(bind, scan, tiers, buildTierQuery) {
  const matches = tiers.map((tier) => buildTierMatch(bind, tier));
  const queries = tiers.map((tier, tierIndex) => {
    const exclusions = matches.slice(0, tierIndex).map((match) => `NOT (${match})`);
    const condition = [scan.condition, matches[tierIndex], ...exclusions].join(' AND ');
    return `(${buildTierQuery({ ...scan, condition, tierIndex }, tier)})`;
  });
  if (queries.length === 1) return queries[0];
  return `SELECT * FROM (${queries.join(' UNION ALL ')}) tiers LIMIT ${scan.rowCount}`;
}

/** Long texts have too many different statements to keep. */
export function createTieredStatement({ tiers }, text, values) {
  return tiers.length <= MAX_PREPARED_TIER_COUNT
    ? prepareStatement(text, values)
    : { text, values };
}
