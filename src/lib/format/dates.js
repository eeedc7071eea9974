/**
 * A `localDate` ('2027-06-12') and a `localTime` ('09:00') are wall-clock values in the guide's
 * time zone. They are formatted as UTC so that the device's zone never shifts them.
 * An `instant` is a Date, an ISO timestamp or epoch milliseconds.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../../locales/i18n';
import { formatWithDateOptions, getDeviceCalendar } from './locale';
import { preventLineBreaks } from './text';

const MINUTE_MS = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;
const REFERENCE_SUNDAY = '2023-01-01';

const DATE_STYLES = {
  default: { weekday: 'short', day: 'numeric', month: 'short' },
  withYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  weekdayNarrow: { weekday: 'narrow' },
};

const OTHER_YEAR_STYLES = { default: 'withYear', long: 'longWithYear' };

/** Returns the `localDate` of `instant` (default: now) in the device's zone. */
export function toLocalDate(instant = new Date()) {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

/** Returns the `localTime` of `instant` (default: now) in the device's zone. */
export function toLocalTime(instant = new Date()) {
  return lightFormat(new Date(instant), 'HH:mm');
}

export function getMonthStart(localDate) {
  return `${localDate.slice(0, 7)}-01`;
}

export function addDaysToDate(localDate, dayCount) {
  return toLocalDate(addDays(parseISO(localDate), dayCount));
}

export function addMonthsToDate(localDate, monthCount) {
  return toLocalDate(addMonths(parseISO(localDate), monthCount));
}

export function isInCurrentYear(localDate) {
  return Number(localDate.slice(0, 4)) === new Date().getFullYear();
}

/** Returns the number of days from `fromDate` to `toDate`; negative when `toDate` is earlier. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Returns the weekday on which the device's week starts; 0 is Sunday. */
export function getFirstWeekday() {
  return (getDeviceCalendar().firstWeekday ?? 1) - 1;
}

export function uses24HourClock() {
  const deviceSetting = getDeviceCalendar().uses24hourClock;
  const afternoon = new Date(`${REFERENCE_SUNDAY}T13:00:00Z`);
  return (
    deviceSetting ??
    formatWithDateOptions(afternoon, { hour: 'numeric', timeZone: 'UTC' }).includes('13')
  );
}

/** "Sat, Jun 12". `style` is a key of DATE_STYLES; 'default' and 'long' add another year. */
export function formatDate(localDate, style = 'default') {
  const date = new Date(`${localDate}T12:00:00Z`);
  const styleName = isInCurrentYear(localDate) ? style : (OTHER_YEAR_STYLES[style] ?? style);
  return formatWithDateOptions(date, { ...DATE_STYLES[styleName], timeZone: 'UTC' });
}

/** Names a weekday index (0 is Sunday). `style`: 'weekday', 'weekdayLong' or 'weekdayNarrow'. */
export function formatWeekday(weekday, style = 'weekday') {
  return formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), style);
}

/** "9:00 AM", which does not break across lines, or "09:00". */
export function formatTime(localTime) {
  const time = localTime.slice(0, 5);
  if (uses24HourClock()) return time;
  const date = new Date(`${REFERENCE_SUNDAY}T${time}:00Z`);
  const options = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12', timeZone: 'UTC' };
  return preventLineBreaks(formatWithDateOptions(date, options));
}

/** "9:00 AM – 12:00 PM". */
export function formatTimeRange(startTime, endTime) {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}

/** "Sat, Jun 12 · 9:00 AM". */
export function formatDateTime(localDate, localTime) {
  return `${formatDate(localDate)} · ${formatTime(localTime)}`;
}

/** "May 31 – Jun 13", with years when the range leaves the current year. */
export function formatDateRange(fromDate, toDate, today = toLocalDate()) {
  const currentYear = today.slice(0, 4);
  const isCurrentYear = fromDate.startsWith(currentYear) && toDate.startsWith(currentYear);
  const style = isCurrentYear ? 'dayMonth' : 'dayMonthYear';
  if (fromDate === toDate) return formatDate(fromDate, style);
  return `${formatDate(fromDate, style)} – ${formatDate(toDate, style)}`;
}

/** "Jun 13", with the year when it is not the current one. */
export function formatShortDate(localDate) {
  return formatDateRange(localDate, localDate);
}

/** Formats `instant` in the device's zone: "Fri, Jun 11 · 9:00 AM". */
export function formatInstant(instant) {
  return formatDateTime(toLocalDate(instant), toLocalTime(instant));
}

/** "Today", "Tomorrow", "In 2 days", "Yesterday", "3 days ago". */
export function formatRelativeDay(localDate, today = toLocalDate()) {
  const dayCount = countDaysBetween(today, localDate);
  if (dayCount === 0) return i18n.t('dates.today');
  if (dayCount === 1) return i18n.t('dates.tomorrow');
  if (dayCount === -1) return i18n.t('dates.yesterday');
  return i18n.t(dayCount > 0 ? 'dates.inDays' : 'dates.daysAgo', { count: Math.abs(dayCount) });
}

/** The time until the instant `deadline`: "41 h left", "25 min left", "Expired". */
export function formatTimeLeft(deadline, now = new Date()) {
  const minuteCount = Math.ceil((new Date(deadline) - new Date(now)) / MINUTE_MS);
  if (minuteCount <= 0) return i18n.t('dates.expired');
  if (minuteCount < MINUTES_PER_HOUR) return i18n.t('dates.minutesLeft', { count: minuteCount });
  return i18n.t('dates.hoursLeft', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
}

/** The time since `instant`: "Just now", "5 min ago", "3 h ago", then "Jun 12". */
export function formatTimeAgo(instant, now = new Date()) {
  const minuteCount = Math.floor((new Date(now) - new Date(instant)) / MINUTE_MS);
  if (minuteCount < 1) return i18n.t('dates.justNow');
  if (minuteCount < MINUTES_PER_HOUR) return i18n.t('dates.minutesAgo', { count: minuteCount });
  if (minuteCount < MINUTES_PER_DAY) {
    return i18n.t('dates.hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  const localDate = toLocalDate(instant);
  return formatDateRange(localDate, localDate, toLocalDate(now));
}

/** "3 h", "1 h 30 min", "2 days". With `long`: "3 hours", "1 hour 30 minutes". */
export function formatDuration(durationMin, { long = false } = {}) {
  const countsByUnit = {
    days: Math.floor(durationMin / MINUTES_PER_DAY),
    hours: Math.floor((durationMin % MINUTES_PER_DAY) / MINUTES_PER_HOUR),
    minutes: durationMin % MINUTES_PER_HOUR,
  };
  const nonZeroCounts = Object.entries(countsByUnit).filter(([, count]) => count > 0);
  return (nonZeroCounts.length > 0 ? nonZeroCounts : [['minutes', 0]])
    .map(([unit, count]) => i18n.t(`duration.${long ? 'long' : 'short'}.${unit}`, { count }))
    .join(' ');
}

/** Names an IANA zone by its city ("Denver time"); returns null when it is the device's zone. */
export function formatForeignTimeZone(timeZone) {
  if (!timeZone || timeZone === getDeviceCalendar().timeZone) return null;
  return i18n.t('dates.zoneTime', { city: timeZone.split('/').pop().replace(/_/g, ' ') });
}
