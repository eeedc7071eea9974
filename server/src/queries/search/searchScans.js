// Queries that read one page of package_search or guide_search in result order. Each row has the
// sort key `tier`, `sort_value` and `id`.

import { buildLocation } from './searchFragments.js';

/**
 * @typedef {object} Scan Asks for the first `rowCount` rows after the cursor's row, `after`.
 * @property {string} columns
 * @property {string} source A table or subquery, aliased `entry`.
 * @property {string} [join]
 * @property {string} condition
 * @property {{ sortValue: number, id: string }} [after]
 * @property {number} rowCount
 * @property {number} [tier]
 */

function buildAfterCondition(bind, sortExpression, after) {
  if (!after) return 'true';
  const cursorRow = `(${bind(after.sortValue, 'float8')}, ${bind(after.id, 'uuid')})`;
  return `(${sortExpression}, entry.id) > ${cursorRow}`;
}

function buildUnorderedQuery(bind, scan, sortValue) {
  const { columns, source, join = '', condition, after, tier = 0 } = scan;
  return `
    SELECT ${columns}, ${tier} AS tier, ${sortValue} AS sort_value FROM ${source} ${join}
    WHERE ${condition} AND ${buildAfterCondition(bind, sortValue, after)}`;
}

/**
 * Reads a GiST index in `indexOrder`. Rows can tie in that order, as those that share a pin do, so
 * every tie is fetched before the id decides.
 */
export function buildGistOrderQuery(bind, scan, sortValue, indexOrder = 'sort_value') {
  return `
    SELECT * FROM (
      ${buildUnorderedQuery(bind, scan, sortValue)}
      ORDER BY ${indexOrder} FETCH FIRST ${scan.rowCount} ROWS WITH TIES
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
    ORDER BY entry.quality_rank, entry.id LIMIT ${scan.rowCount}`;
}

/** Finds the rows that meet `condition` before any ordering: OFFSET 0 is an optimization fence. */
export function buildFencedSource(table, condition) {
  return `(SELECT * FROM ${table} WHERE ${condition} OFFSET 0) entry`;
}
