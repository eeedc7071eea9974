const NEARBY_DEGREES = 1;
const MIN_SPAN_DEGREES = 0.08;
const SPAN_PADDING_FACTOR = 1.6;
const MARKER_SIZE = { width: 72, height: 38 };
const WORLD_REGION = { lat: 30, lng: -40, latDelta: 100, lngDelta: 140 };

function getRange(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * SPAN_PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

function wrapLongitude(lng) {
  return ((lng + 540) % 360) - 180;
}

/** The degrees per point of a map of `mapSize` points that fits `region`. */
function getMapScale(region, mapSize) {
  const latScale = Math.cos((region.lat * Math.PI) / 180);
  const lngPerPoint = Math.max(
    region.lngDelta / mapSize.width,
    region.latDelta / latScale / mapSize.height,
  );
  return { latPerPoint: lngPerPoint * latScale, lngPerPoint };
}

/** A region around the first point and those near it. Search results can span continents. */
export function getRegionAround(points) {
  if (points.length === 0) return WORLD_REGION;
  const [first] = points;
  const nearbyPoints = points.filter(
    ({ lat, lng }) => Math.hypot(lat - first.lat, lng - first.lng) <= NEARBY_DEGREES,
  );
  const lat = getRange(nearbyPoints.map((point) => point.lat));
  const lng = getRange(nearbyPoints.map((point) => point.lng));
  return { lat: lat.center, lng: lng.center, latDelta: lat.span, lngDelta: lng.span };
}

/** The edges of `region`. `west` is greater than `east` when it crosses the antimeridian. */
export function getRegionEdges({ lat, lng, latDelta, lngDelta }) {
  const isWholeWorld = lngDelta >= 360;
  return {
    north: Math.min(lat + latDelta / 2, 90),
    south: Math.max(lat - latDelta / 2, -90),
    east: isWholeWorld ? 180 : wrapLongitude(lng + lngDelta / 2),
    west: isWholeWorld ? -180 : wrapLongitude(lng - lngDelta / 2),
  };
}

/**
 * Returns `{ lat, lng, cards }` for each marker. Cards whose markers would overlap on a map of
 * `mapSize` points that shows `region` share the first one's, so that each can be reached.
 */
export function clusterCards(cards, region, mapSize) {
  const { latPerPoint, lngPerPoint } = getMapScale(region, mapSize);
  const isOverlapping = (cluster, card) =>
    Math.abs(cluster.lng - card.lng) < MARKER_SIZE.width * lngPerPoint &&
    Math.abs(cluster.lat - card.lat) < MARKER_SIZE.height * latPerPoint;

  const clusters = [];
  for (const card of cards) {
    const cluster = clusters.find((candidate) => isOverlapping(candidate, card));
    if (cluster) cluster.cards.push(card);
    else clusters.push({ lat: card.lat, lng: card.lng, cards: [card] });
  }
  return clusters;
}

/**
 * Returns the region, at the zoom of `region`, that centers `marker` above an overlay of
 * `overlayHeight` points at the bottom of the map. Returns null when the overlay does not cover it.
 */
export function getRegionAboveOverlay(marker, region, mapSize, overlayHeight) {
  const { latPerPoint } = getMapScale(region, mapSize);
  const distanceFromBottom = mapSize.height / 2 + (marker.lat - region.lat) / latPerPoint;
  if (distanceFromBottom - MARKER_SIZE.height / 2 >= overlayHeight) return null;

  return { ...region, lat: marker.lat - (overlayHeight / 2) * latPerPoint, lng: marker.lng };
}
