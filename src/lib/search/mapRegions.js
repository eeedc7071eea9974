const NEARBY_DEGREES = 1;
const MIN_SPAN_DEGREES = 0.08;
const MIN_CLUSTER_SPAN_DEGREES = 0.001;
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

/** The edges of all that a map of `mapSize` points shows when it fits `region`. */
export function getVisibleEdges(region, mapSize) {
  const { latPerPoint, lngPerPoint } = getMapScale(region, mapSize);
  const latDelta = latPerPoint * mapSize.height;
  return getRegionEdges({ ...region, latDelta, lngDelta: lngPerPoint * mapSize.width });
}

export function pickEdges({ north, south, east, west }) {
  return { north, south, east, west };
}

function containsPoint({ north, south, east, west }, { lat, lng }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** The cluster that shows `card`, or else one whose box contains its pin. */
export function findCardCluster(clusters, card) {
  return (
    clusters.find((cluster) => cluster.cards.some(({ id }) => id === card.id)) ??
    clusters.find((cluster) => containsPoint(cluster, card))
  );
}

/**
 * The region that fits a cluster, at twice the zoom of `region` or more. Null when zooming in would
 * not separate its packages.
 */
export function getClusterRegion({ north, south, east, west }, region) {
  if (Math.max(north - south, east - west) < MIN_CLUSTER_SPAN_DEGREES) return null;
  const getDelta = (span, currentDelta) =>
    Math.min(Math.max(span, MIN_CLUSTER_SPAN_DEGREES) * SPAN_PADDING_FACTOR, currentDelta / 2);
  return {
    lat: (north + south) / 2,
    lng: (east + west) / 2,
    latDelta: getDelta(north - south, region.latDelta),
    lngDelta: getDelta(east - west, region.lngDelta),
  };
}

function joinClusters(first, second) {
  return {
    ...first,
    package_count: first.package_count + second.package_count,
    is_truncated: first.is_truncated || second.is_truncated,
    cards: [...first.cards, ...second.cards],
    north: Math.max(first.north, second.north),
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east),
    west: Math.min(first.west, second.west),
  };
}

/**
 * Joins the API's clusters whose markers would overlap on a map of `mapSize` points that shows
 * `region`, so that each can be reached. `cards` replaces `card`, with that of each joined cluster.
 */
export function mergeClusters(clusters, region, mapSize) {
  const { latPerPoint, lngPerPoint } = getMapScale(region, mapSize);
  const isOverlapping = (first, second) =>
    Math.abs(first.lng - second.lng) < MARKER_SIZE.width * lngPerPoint &&
    Math.abs(first.lat - second.lat) < MARKER_SIZE.height * latPerPoint;

  const merged = [];
  for (const { card, ...fields } of clusters) {
    const cluster = { ...fields, cards: [card] };
    const index = merged.findIndex((candidate) => isOverlapping(candidate, cluster));
    if (index >= 0) merged[index] = joinClusters(merged[index], cluster);
    else merged.push(cluster);
  }
  return merged;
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
