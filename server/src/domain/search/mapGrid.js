import { crossesAntimeridian, needsSlot } from './search.js';

const MAX_CLUSTERED_COUNT = 1000;
const MAX_CLUSTERED_COUNT_WITH_SLOTS = 250;
const MAX_CELLS_PER_SPAN = 10;
const MIN_SPAN_DEGREES = 0.0001;

/** A date or a party size reads the slots of each package, which is far slower than its pin. */
export function getMaxClusteredCount(search) {
  return needsSlot(search) ? MAX_CLUSTERED_COUNT_WITH_SLOTS : MAX_CLUSTERED_COUNT;
}

/** A power of two, so that the cells stay the same while the map is panned. */
function getCellDegrees(spanDegrees) {
  return 2 ** Math.ceil(Math.log2(Math.max(spanDegrees, MIN_SPAN_DEGREES) / MAX_CELLS_PER_SPAN));
}

/** The size, in degrees, of the grid cells that divide a map area into clusters. */
export function getCellSize(area) {
  const lngSpan = area.east - area.west + (crossesAntimeridian(area) ? 360 : 0);
  return { lat: getCellDegrees(area.north - area.south), lng: getCellDegrees(lngSpan) };
}
