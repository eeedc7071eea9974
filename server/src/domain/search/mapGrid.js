import { crossesAntimeridian, needsSlot } from './search.js';

// On a phone, a cell is then about as wide as a marker, or wider.
const MAX_CELLS_PER_SPAN = { lat: 8, lng: 6 };
const MIN_SPAN_DEGREES = 0.0001;

const INDEX_ONLY_LIMITS = { maxAreaCount: 1000, maxCellCount: 20 };
const ROW_READING_LIMITS = { maxAreaCount: 500, maxCellCount: 5 };
const DATE_LIMITS = { maxAreaCount: 500, maxCellCount: 3 };

/**
 * @typedef {{ north: number, south: number, east: number, west: number }} Box
 *
 * @typedef {object} MapGrid
 * @property {{ lat: number, lng: number }} cellSize In degrees.
 * @property {(Box & { row: number, column: number })[]} cells Cut to the area. `row` and `column`
 *   count cells from latitude and longitude 0.
 */

/**
 * An area with up to `maxAreaCount` packages is counted in full. In a more crowded one, each cell
 * stops at `maxCellCount` matches, so that the cost does not grow with the catalogue. Words, facts
 * and slots cost a further read for each package, and most packages have no slot on a given date.
 */
export function getCountLimits(search) {
  if (search.date) return DATE_LIMITS;
  const hasWords = search.tiers.some((tier) => tier.tsquery);
  const readsRows = hasWords || search.facts.length > 0 || needsSlot(search);
  return readsRows ? ROW_READING_LIMITS : INDEX_ONLY_LIMITS;
}

/** A power of two, so that the cells stay the same while the map is panned. */
function getCellDegrees(spanDegrees, maxCellCount) {
  return 2 ** Math.ceil(Math.log2(Math.max(spanDegrees, MIN_SPAN_DEGREES) / maxCellCount));
}

/** Divides the range from `min` to `max` at the multiples of `step`. */
function divideRange(min, max, step) {
  const firstIndex = Math.floor(min / step);
  return Array.from({ length: Math.floor(max / step) - firstIndex + 1 }, (value, offset) => {
    const index = firstIndex + offset;
    return { index, min: Math.max(index * step, min), max: Math.min((index + 1) * step, max) };
  });
}

/** @returns {MapGrid} */
export function createMapGrid(area) {
  const { north, south, east, west } = area;
  const lngSpan = east - west + (crossesAntimeridian(area) ? 360 : 0);
  const cellSize = {
    lat: getCellDegrees(north - south, MAX_CELLS_PER_SPAN.lat),
    lng: getCellDegrees(lngSpan, MAX_CELLS_PER_SPAN.lng),
  };
  const columns = crossesAntimeridian(area)
    ? [...divideRange(west, 180, cellSize.lng), ...divideRange(-180, east, cellSize.lng)]
    : divideRange(west, east, cellSize.lng);
  const cells = divideRange(south, north, cellSize.lat).flatMap((row) =>
    columns.map((column) => ({
      row: row.index,
      column: column.index,
      north: row.max,
      south: row.min,
      east: column.max,
      west: column.min,
    })),
  );
  return { cellSize, cells };
}

/** The matches that were not counted can be anywhere in the cell, so it becomes the cluster's box. */
export function createCluster(matches, cell, maxCount) {
  const isTruncated = matches.package_count === maxCount;
  const { north, south, east, west } = isTruncated ? cell : matches;
  const { package_count, lat, lng } = matches;
  return { package_count, is_truncated: isTruncated, lat, lng, north, south, east, west };
}
