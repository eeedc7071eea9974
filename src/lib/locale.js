import { getCalendars, getLocales } from 'expo-localization';

const formatterCache = new Map();

/** Returns the device's preferred locale: `languageTag`, `regionCode`, `currencyCode` and others. */
export function getDeviceLocale() {
  return getLocales()[0];
}

/** Returns the device's `timeZone`, `uses24hourClock` and `firstWeekday` (1 is Sunday). */
export function getDeviceCalendar() {
  return getCalendars()[0];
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
  // ICU versions differ in the space before AM and PM.
  return getCachedFormatter('DateTimeFormat', options)
    .format(date)
    .replace(/\u202f/g, ' ');
}

/** Formats an average rating with one decimal: "4.9". */
export function formatRating(rating) {
  return formatNumber(rating, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}
