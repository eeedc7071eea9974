// A camera is { x, y, scale }: its center in Web Mercator units, where the world spans 0 to 1, and
// the world's width in pixels.

const EQUATOR_LENGTH_KM = 40_075;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_LATITUDE = 85;
const MIN_SCALE = 256;
const MAX_SCALE = 2 ** 25;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

function projectToWorld({ lat, lng }) {
  const latRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function projectToScreen(camera, size, coordinate) {
  const { x, y } = projectToWorld(coordinate);
  return {
    left: (x - camera.x) * camera.scale + size.width / 2,
    top: (y - camera.y) * camera.scale + size.height / 2,
  };
}

export function getCoordinateAt(camera, size, { left, top }) {
  const x = camera.x + (left - size.width / 2) / camera.scale;
  const y = camera.y + (top - size.height / 2) / camera.scale;
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** Returns the camera that shows all of `region`. */
export function createCamera(region, size) {
  const north = projectToWorld({ lat: region.lat + region.latDelta / 2, lng: 0 });
  const south = projectToWorld({ lat: region.lat - region.latDelta / 2, lng: 0 });
  const scale = Math.min((size.width * 360) / region.lngDelta, size.height / (south.y - north.y));
  return { ...projectToWorld(region), scale: clamp(scale, MIN_SCALE, MAX_SCALE) };
}

export function panCamera(camera, { deltaX, deltaY }) {
  const y = clamp(camera.y - deltaY / camera.scale, 0, 1);
  return { ...camera, x: camera.x - deltaX / camera.scale, y };
}

export function zoomCamera(camera, factor) {
  return { ...camera, scale: clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE) };
}

export function getVisibleRegion(camera, size) {
  const left = size.width / 2;
  const north = getCoordinateAt(camera, size, { left, top: 0 });
  const south = getCoordinateAt(camera, size, { left, top: size.height });
  return {
    ...getCoordinateAt(camera, size, { left, top: size.height / 2 }),
    latDelta: north.lat - south.lat,
    lngDelta: (size.width / camera.scale) * 360,
  };
}

export function getRadiusPx(camera, { lat, radiusKm }) {
  return (radiusKm / (EQUATOR_LENGTH_KM * Math.cos(lat * RADIANS_PER_DEGREE))) * camera.scale;
}
