import {
  addDaysToDate,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatForeignTimeZone,
  formatRelativeDay,
  formatTime,
  formatTimeAgo,
  formatTimeLeft,
  formatWeekday,
} from '../../src/lib/format/dates';
import { setDeviceLocale } from '../support/setDeviceLocale';

const TODAY = '2027-06-10';
const NOW = '2027-06-10T12:00:00Z';

beforeEach(() => {
  setDeviceLocale('en-US');
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterEach(() => jest.useRealTimers());

test('formatDate shows the year of a date in another year', () => {
  expect(formatDate('2028-06-12')).toBe('Mon, Jun 12, 2028');
});

test.each([
  ['en-US', 'Sat, Jun 12 · 6:00\u00a0PM'],
  ['fr-FR', 'sam. 12 juin · 18:00'],
])('formatDateTime follows the %s locale', (languageTag, expectedText) => {
  setDeviceLocale(languageTag);
  expect(formatDateTime('2027-06-12', '18:00')).toBe(expectedText);
});

test('formatTime formats midnight on a 12-hour clock', () => {
  expect(formatTime('00:05')).toBe('12:05\u00a0AM');
});

test('formatTime formats noon as 12 in a 24-hour locale on a 12-hour clock', () => {
  setDeviceLocale('en-GB');

  expect(formatTime('12:30')).toBe('12:30\u00a0pm');
});

test('formatWeekday treats index 0 as Sunday', () => {
  expect(formatWeekday(0)).toBe('Sun');
});

test('addDaysToDate crosses a year boundary', () => {
  expect(addDaysToDate('2027-12-31', 1)).toBe('2028-01-01');
});

test.each([
  ['2027-05-31', '2027-06-13', 'May 31 – Jun 13'],
  ['2026-12-31', '2027-01-02', 'Dec 31, 2026 – Jan 2, 2027'],
  ['2027-06-13', '2027-06-13', 'Jun 13'],
])('formatDateRange formats %s to %s', (fromDate, toDate, expectedText) => {
  expect(formatDateRange(fromDate, toDate, TODAY)).toBe(expectedText);
});

test.each([
  ['2027-06-10', 'Today'],
  ['2027-06-11', 'Tomorrow'],
  ['2027-06-12', 'In 2 days'],
  ['2027-06-07', '3 days ago'],
])('formatRelativeDay formats %s as %s', (localDate, expectedText) => {
  expect(formatRelativeDay(localDate, TODAY)).toBe(expectedText);
});

test.each([
  ['2027-06-10T18:40:00Z', '6 h left'],
  ['2027-06-10T12:25:00Z', '25 min left'],
  [NOW, 'Expired'],
])('formatTimeLeft formats %s as %s', (deadline, expectedText) => {
  expect(formatTimeLeft(deadline, NOW)).toBe(expectedText);
});

test.each([
  ['2027-06-10T12:00:30Z', 'Just now'],
  ['2027-06-10T11:55:00Z', '5 min ago'],
  ['2027-06-10T09:00:00Z', '3 h ago'],
])('formatTimeAgo formats %s as %s', (instant, expectedText) => {
  expect(formatTimeAgo(instant, NOW)).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [90, '1 h 30 min'],
  [180, '3 h'],
  [2880, '2 days'],
])('formatDuration formats %i minutes as %s', (durationMin, expectedText) => {
  expect(formatDuration(durationMin)).toBe(expectedText);
});

test.each([
  ['America/Los_Angeles', 'Los Angeles time'],
  ['America/Denver', null],
])('formatForeignTimeZone formats %s as %s on a device in Denver', (timeZone, expectedText) => {
  expect(formatForeignTimeZone(timeZone)).toBe(expectedText);
});

test('names the Gregorian month in a locale with another default calendar', () => {
  setDeviceLocale('fa-IR');

  expect(formatDate('2027-06-01', 'month')).toBe(formatDate('2027-06-30', 'month'));
});
