import { getCalendars, getLocales } from 'expo-localization';

const formatterCache = new Map();
// Each read is a synchronous native call, and a calendar formats hundreds of dates in one render.
let deviceSettings = null;

function getDeviceSettings() {
  deviceSettings ??= { locale: getLocales()[0], calendar: getCalendars()[0] };
  return deviceSettings;
}

/** Makes the next call read the device's locale and time zone again. */
export function clearDeviceSettings() {
  deviceSettings = null;
}

/** Returns the device's preferred locale: `languageTag`, `regionCode`, `currencyCode` and others. */
export function getDeviceLocale() {
  return getDeviceSettings().locale;
}

/** Returns the device's `timeZone`, `uses24hourClock` and `firstWeekday` (1 is Sunday). */
export function getDeviceCalendar() {
  return getDeviceSettings().calendar;
}

// Constructing an Intl formatter takes milliseconds on Hermes, which is too slow for list rows.
function getCachedFormatter(formatterName, options) {
  const { languageTag } = getDeviceLocale();
  const cacheKey = JSON.stringify([formatterName, languageTag, options]);
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, new Intl[formatterName](languageTag, options));
  }
  return formatterCache.get(cacheKey);
}

/** Formats `value` for the device's locale with `Intl.NumberFormat` options. */
export function formatNumber(value, options = {}) {
  return getCachedFormatter('NumberFormat', options).format(value);
}

/** Formats `date` for the device's locale with `Intl.DateTimeFormat` options. */
export function formatWithDateOptions(date, options) {
  // Day numbers are Gregorian, but some locales default to another calendar's months.
  const formatter = getCachedFormatter('DateTimeFormat', { ...options, calendar: 'gregory' });
  // ICU versions differ in the space before AM and PM.
  return formatter.format(date).replace(/\u202f/g, ' ');
}

/** Formats an average rating with one decimal: "4.9". */
export function formatRating(rating) {
  return formatNumber(rating, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}
