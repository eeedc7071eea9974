import { getDeviceCalendar } from '../format/locale';

/** Returns the zones that contain `searchText`, or the device's and the selected one without it. */
export function filterTimeZones(timeZones, searchText, selectedTimeZone) {
  const term = searchText.toLowerCase().replace(/\s+/g, '_');
  const suggestions = [selectedTimeZone, getDeviceCalendar().timeZone];
  return timeZones.filter((timeZone) =>
    term ? timeZone.toLowerCase().includes(term) : suggestions.includes(timeZone),
  );
}

/** "America/Los_Angeles" becomes "Los Angeles (America)". */
export function formatTimeZone(timeZone) {
  const [region, ...locations] = timeZone.replace(/_/g, ' ').split('/');
  return locations.length > 0 ? `${locations.at(-1)} (${region})` : region;
}
