// Dates and times as people and spreadsheets write them.

import { addDays, getLocalDateTime } from '../time.js';
import { foldText } from './importColumns.js';

const MONTH_LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl'];
const EXCEL_EPOCH = '1899-12-30';
const MINUTES_PER_DAY = 24 * 60;

const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h]?(\d\d))?(?::\d\d(?:\.\d+)?)? ?(?:([ap])\.? ?m?\.?|h|hrs|uhr)?$/;
// A time that follows a date in the same cell, with any UTC offset.
const TRAILING_TIME_PATTERN =
  /(?:t|,? (?:at |@ )?)(\d{1,2}:\d\d(?::[\d.]+)?(?: ?[ap]\.?m\.?)?|\d{1,2} ?[ap]\.?m\.?) ?(z|[+-]\d\d:?\d\d)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ]?(\d\d)[-/. ]?(\d\d)$|^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)$/;

/** `[folded name, month number]`, English first. */
const MONTH_NAMES = MONTH_LANGUAGES.flatMap((language) => {
  const formatter = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => [
    foldText(formatter.format(Date.UTC(2000, index))),
    index + 1,
  ]);
});

const padNumber = (number) => String(number).padStart(2, '0');

function formatTime(hour, minute) {
  return hour < 24 && minute < 60 ? `${padNumber(hour)}:${padNumber(minute)}` : null;
}

function formatDayFraction(fraction) {
  const minutes = Math.round(fraction * MINUTES_PER_DAY);
  return formatTime(Math.floor(minutes / 60), minutes % 60);
}

/** Returns 'HH:MM', or null. A number below 1 is Excel's fraction of a day. */
export function parseTime(cell) {
  const text = String(cell).toLowerCase();
  if (/^0[.,]\d{3,}$|^0[.,]\d?5$/.test(text)) return formatDayFraction(text.replace(',', '.'));
  if (text === 'noon') return '12:00';
  const [match, hour, minute = 0, period] = text.match(TIME_PATTERN) ?? [];
  if (!match || (period && (hour < 1 || hour > 12))) return null;
  return formatTime(period ? (hour % 12) + (period === 'p' ? 12 : 0) : Number(hour), minute);
}

function formatDate(year, month, day) {
  const localDate = `${String(year).padStart(4, '20')}-${padNumber(month)}-${padNumber(day)}`;
  const exists = new Date(localDate).toJSON()?.startsWith(localDate);
  return exists && /^2[01]/.test(localDate) ? localDate : null;
}

/** Reads '14 July 2027', 'Jul 14th, 2027' and '14-Jul-27'. */
function parseNamedMonthDate(text) {
  const words = text.match(/\p{L}{3,}/gu) ?? [];
  const numbers = text.match(/\d+/g) ?? [];
  if (words.length !== 1 || numbers.length !== 2) return null;
  const [, month] = MONTH_NAMES.find(([name]) => name.startsWith(foldText(words[0]))) ?? [];
  const [day, year] = numbers[0].length === 4 ? numbers.toReversed() : numbers;
  return month && year.length % 2 === 0 ? formatDate(year, month, day) : null;
}

function readDateText(text) {
  const [isYearLast, first, second, year] = text.match(YEAR_LAST_PATTERN) ?? [];
  if (isYearLast) {
    return {
      month_first: formatDate(year, first, second),
      day_first: formatDate(year, second, first),
    };
  }
  const yearFirstParts = text.match(YEAR_FIRST_PATTERN)?.slice(1).filter(Boolean);
  const localDate = yearFirstParts ? formatDate(...yearFirstParts) : parseNamedMonthDate(text);
  return { month_first: localDate, day_first: localDate };
}

/**
 * Reads a date in both orders, which differ only for a cell such as 07/08/2027. A reading that is
 * not a date is null.
 * @returns {{ month_first: string | null, day_first: string | null, time: string | null }}
 */
export function parseDate(cell, timeZone) {
  const text = String(cell).toLowerCase().replace(WEEKDAY_PATTERN, '');
  if (/^[3-7]\d{4}([.,]\d+)?$/.test(text)) {
    const serial = Number(text.replace(',', '.'));
    const localDate = addDays(EXCEL_EPOCH, Math.floor(serial));
    const time = serial % 1 > 0 ? formatDayFraction(serial % 1) : null;
    return { month_first: localDate, day_first: localDate, time };
  }

  const [, timeText = '', offset] = text.match(TRAILING_TIME_PATTERN) ?? [];
  // Exports write a date without a time as midnight.
  const time = parseTime(timeText) === '00:00' ? null : parseTime(timeText);
  const instant = new Date(text.toUpperCase());
  if (time && offset && instant.toJSON()) {
    const local = getLocalDateTime(instant, timeZone);
    return { month_first: local.local_date, day_first: local.local_date, time: local.local_time };
  }
  return { ...readDateText(text.replace(TRAILING_TIME_PATTERN, '')), time };
}

export function isAmbiguousDate(reading) {
  return (
    Boolean(reading.month_first && reading.day_first) && reading.month_first !== reading.day_first
  );
}

/** The one order that the file's other dates prove, or null when none or both occur. */
export function inferDateOrder(readings) {
  const hasMonthFirst = readings.some((reading) => reading.month_first && !reading.day_first);
  const hasDayFirst = readings.some((reading) => reading.day_first && !reading.month_first);
  if (hasMonthFirst === hasDayFirst) return null;
  return hasMonthFirst ? 'month_first' : 'day_first';
}
