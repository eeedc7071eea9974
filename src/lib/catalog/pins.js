import { getRegionAround } from '../search/mapRegions';

const KM_PER_LATITUDE_DEGREE = 111;
const MAX_LATITUDE_SPAN = 120;
const REGION_MARGIN_FACTOR = 1.3;
const COORDINATE_DECIMALS = 5;

/** Rounds to about one meter. */
export function roundPin({ lat, lng }) {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

export function isSamePin(first, second) {
  return first.lat === second.lat && first.lng === second.lng;
}

export function formatPin({ lat, lng }) {
  return `${lat}, ${lng}`;
}

/** "48.41° N, 114.34° W", as Apple Maps copies it, becomes "48.41, -114.34". */
function replaceHemispheres(text) {
  return text.replace(/(\d+(?:[.,]\d+)?)°?\s*([NESW])/gi, (match, degrees, hemisphere) =>
    /[SW]/i.test(hemisphere) ? `-${degrees}` : degrees,
  );
}

/** Reads "48.41, -114.34", "48,41 -114,34" or "48.41° N, 114.34° W". Anything else gives null. */
export function parsePin(text) {
  const signedText = replaceHemispheres(text).replace(/\u2212/g, '-');
  const numberTexts = signedText.match(/-?\d+(?:[.,]\d+)?/g);
  if (numberTexts?.length !== 2 || /[a-z]/i.test(signedText)) return null;
  const [lat, lng] = numberTexts.map((numberText) => Number(numberText.replace(',', '.')));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? roundPin({ lat, lng }) : null;
}

/** Returns the map region that shows `radiusKm` around `pin`, or the world without a pin. */
export function getPinRegion(pin, radiusKm) {
  if (!pin) return getRegionAround([]);
  const diameterDegrees = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  const span = Math.min(diameterDegrees * REGION_MARGIN_FACTOR, MAX_LATITUDE_SPAN);
  return { ...pin, latDelta: span, lngDelta: span };
}
