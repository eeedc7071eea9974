import { crossesAntimeridian } from './search.js';

export const MAX_CLUSTERED_COUNT = 2000;
const MAX_CELLS_PER_SPAN = 10;
const MIN_SPAN_DEGREES = 0.0001;

/** A power of two, so that the cells stay the same while the map is panned. */
function getCellDegrees(spanDegrees) {
  return 2 ** Math.ceil(Math.log2(Math.max(spanDegrees, MIN_SPAN_DEGREES) / MAX_CELLS_PER_SPAN));
}

/** The size, in degrees, of the grid cells that divide a map area into clusters. */
export function getCellSize(area) {
  const lngSpan = area.east - area.west + (crossesAntimeridian(area) ? 360 : 0);
  return { lat: getCellDegrees(area.north - area.south), lng: getCellDegrees(lngSpan) };
}
