import { queryRows } from '../../database/rows.js';
import { createParameters } from '../../database/statements.js';
import { buildSlotJoin } from './cardFields.js';
import { CANDIDATE_FILTERS } from './searchCandidates.js';
import { buildPackageFilters, buildTierMatch } from './searchConditions.js';
import { buildFencedSource, createTieredStatement } from './searchScans.js';

function buildTierIndex(bind, tiers) {
  const cases = tiers.map((tier, index) => `WHEN ${buildTierMatch(bind, tier)} THEN ${index}`);
  return `CASE ${cases.join(' ')} END`;
}

/** The box includes its edges, so the row and the column decide where a pin on an edge belongs. */
function buildCellMatch(bind, cellSize) {
  return `point(lng, lat) <@ box(point(cell.west, cell.south), point(cell.east, cell.north))
    AND floor(lat / ${bind(cellSize.lat, 'float8')}) = cell.row
    AND floor(lng / ${bind(cellSize.lng, 'float8')}) = cell.column`;
}

/** Defines `candidates`. On a date with few slots, a cell would test every package for none. */
function buildCandidates(bind, search, isDateSelective) {
  if (!isDateSelective) return 'candidates AS NOT MATERIALIZED (TABLE package_search)';
  const source = buildFencedSource('package_search', CANDIDATE_FILTERS.date(bind, search));
  return `candidates AS MATERIALIZED (
    SELECT * FROM ${source} WHERE ${buildPackageFilters(bind, search)})`;
}

/**
 * Summarizes the matches of each cell that has any, and lists the cell with the best match first.
 * Only the last tier is searched, since it includes the rows of the others.
 * @param {import('../../domain/search/mapGrid.js').MapGrid} grid
 * @param {{ maxCount: number | null, isDateSelective: boolean }} options `maxCount` is the most
 *   matches to read in a cell, and `isDateSelective` is from hasFewOpenSlots.
 */
export function listCellMatches(connection, search, { cells, cellSize }, options) {
  const { maxCount, isDateSelective } = options;
  const { values, bind } = createParameters();
  const text = `
    WITH ${buildCandidates(bind, search, isDateSelective)}
    SELECT cell.ordinality - 1 AS cell_index, matches.*
    FROM ROWS FROM (json_to_recordset(${bind(JSON.stringify(cells), 'json')})
      AS ("row" int, "column" int, north float8, south float8, east float8, west float8)
    ) WITH ORDINALITY cell, LATERAL (
      SELECT count(*) AS package_count, avg(lat) AS lat, avg(lng) AS lng,
        max(lat) AS north, min(lat) AS south, max(lng) AS east, min(lng) AS west,
        (array_agg(id ORDER BY tier, quality_rank, id))[1] AS best_id,
        min(ARRAY[tier, quality_rank]) AS best_rank
      FROM (
        SELECT entry.id, lat, lng, quality_rank, ${buildTierIndex(bind, search.tiers)} AS tier
        FROM candidates entry ${buildSlotJoin(bind, search)}
        WHERE ${buildCellMatch(bind, cellSize)} AND ${buildTierMatch(bind, search.tiers.at(-1))}
          AND ${buildPackageFilters(bind, { ...search, area: undefined })}
        LIMIT (SELECT ${bind(maxCount, 'int')})
      ) entry
    ) matches
    WHERE package_count > 0
    ORDER BY best_rank, best_id`;
  return queryRows(connection, createTieredStatement(search, text, values));
}
