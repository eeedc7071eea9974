import findTimeZone from '@photostructure/tz-lookup';
import { rawTimeZones } from '@vvo/tzdb';

// PostgreSQL reads a bare name such as CET as a fixed offset, and Intl as a zone with clock
// changes.
const ZONE_NAME_PATTERN = /^([A-Z][a-z]+\/[\w/+-]+|UTC)$/;

/** What people call each main zone, such as "Hawaii" for Pacific/Honolulu. */
export const TIME_ZONE_DESCRIPTIONS = Object.fromEntries(
  rawTimeZones.map(({ name, countryName, alternativeName, mainCities, group }) => [
    name,
    { label: `${countryName} · ${alternativeName}`, keywords: [...mainCities, ...group] },
  ]),
);

/** Returns the zone's ISO 3166-1 country code, or undefined for a zone such as UTC. */
export function getTimeZoneCountry(timeZone) {
  return rawTimeZones.find(({ group }) => group.includes(timeZone))?.countryCode;
}

function getTimeZoneAt({ lat, lng }) {
  return findTimeZone(lat, lng);
}

export function isIntlTimeZone(timeZone) {
  if (!ZONE_NAME_PATTERN.test(timeZone)) return false;
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

/** The requested zone; otherwise the stored one, unless the pin is new or left its former zone. */
export function chooseTimeZone(input, storedProfile) {
  if (input.time_zone) return input.time_zone;
  const pinTimeZone = getTimeZoneAt(input);
  const isSamePinZone = storedProfile && getTimeZoneAt(storedProfile) === pinTimeZone;
  return isSamePinZone ? storedProfile.time_zone : pinTimeZone;
}
