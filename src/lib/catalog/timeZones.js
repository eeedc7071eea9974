import { getDeviceCalendar } from '../format/locale';

/** "São Paulo" and "Sao_Paulo" both become "saopaulo". */
function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/**
 * Takes the API's TimeZoneList. Returns the zones that match `searchText` by their own name, then
 * by another city or name, then by country. Without text: the selected zone and the device's.
 */
export function filterTimeZones({ items, descriptions }, searchText, selectedTimeZone) {
  if (searchText.trim() === '') {
    const suggestions = [selectedTimeZone, getDeviceCalendar().timeZone];
    return items.filter((timeZone) => suggestions.includes(timeZone));
  }

  // In "Honolulu, Hawaii" or "Lisbon, Portugal", the first part is the most exact.
  const term = normalizeSearchText(searchText.split(',')[0]);
  const isMatch = (text = '') => term !== '' && normalizeSearchText(text).includes(term);
  const matches = [
    ...items.filter((timeZone) => isMatch(timeZone)),
    ...items.filter((timeZone) => descriptions[timeZone]?.keywords.some((word) => isMatch(word))),
    ...items.filter((timeZone) => isMatch(descriptions[timeZone]?.label)),
  ];
  return [...new Set(matches)];
}

/** "America/Los_Angeles" becomes "Los Angeles (America)". */
export function formatTimeZone(timeZone) {
  const [region, ...locations] = timeZone.replace(/_/g, ' ').split('/');
  return locations.length > 0 ? `${locations.at(-1)} (${region})` : region;
}
