import { createFieldError } from './errors.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_RANGE_DAYS = 366;
const MAX_CACHED_INSTANT_COUNT = 10_000;

export function addMilliseconds(instant, milliseconds) {
  return new Date(instant.getTime() + milliseconds);
}

/** Adds calendar days to a 'YYYY-MM-DD' date. */
export function addDays(localDate, dayCount) {
  return addMilliseconds(new Date(localDate), dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZoneName: 'short',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

// English has abbreviations for the North American zones only, and prints the others as 'GMT+1'.
function formatTimeZoneName(shortName, timeZone) {
  if (!shortName.startsWith('GMT') || timeZone.startsWith('Etc/')) return shortName;
  return `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
}

function formatLocalDateTime(instant, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const values = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return {
    local_date: `${values.year}-${values.month}-${values.day}`,
    local_time: `${values.hour}:${values.minute}`,
    time_zone_abbreviation: formatTimeZoneName(values.timeZoneName, timeZone),
  };
}

// The bookings of a slot share its instants, and formatting one costs as much as a database row.
const localDateTimes = new Map();

/** Returns `{ local_date: '2027-06-12', local_time: '09:00', time_zone_abbreviation: 'MDT' }`. */
export function getLocalDateTime(instant, timeZone) {
  const key = `${timeZone} ${Math.floor(instant / MINUTE_MS)}`;
  if (!localDateTimes.has(key)) {
    if (localDateTimes.size >= MAX_CACHED_INSTANT_COUNT) localDateTimes.clear();
    localDateTimes.set(key, Object.freeze(formatLocalDateTime(instant, timeZone)));
  }
  return localDateTimes.get(key);
}

/** Checks an inclusive range of 'YYYY-MM-DD' dates. */
export function assertDateRange(from, to) {
  if (to < from) {
    throw createFieldError('to', 'invalid_date_range', `to ${to} is before from ${from}`);
  }
  if (to >= addDays(from, MAX_RANGE_DAYS)) {
    const message = `the range from ${from} to ${to} exceeds ${MAX_RANGE_DAYS} days`;
    throw createFieldError('to', 'date_range_too_long', message, MAX_RANGE_DAYS);
  }
}
