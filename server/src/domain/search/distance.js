const EARTH_RADIUS_KM = 6371;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance that a chord of the unit sphere spans. */
export function convertChordToKm(chord) {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2));
}

/** The great-circle distance between two `{ lat, lng }` points, by the haversine formula. */
export function getDistanceKm(origin, destination) {
  const haversine =
    Math.sin(convertToRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(destination.lat)) *
      Math.sin(convertToRadians(destination.lng - origin.lng) / 2) ** 2;
  return convertChordToKm(2 * Math.sqrt(haversine));
}
