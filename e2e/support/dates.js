const DAY_SECONDS = 24 * 60 * 60;

/** Returns the UTC date `dayCount` days after `date`, as `YYYY-MM-DD`. */
function addDays(date, dayCount) {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
}

function getDateFromToday(dayCount) {
  return addDays(new Date(), dayCount);
}

function formatDate(localDate, options) {
  return new Date(localDate).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });
}

/** The app adds the year to a date outside the current one. */
function getYearOption(localDate) {
  return localDate.startsWith(String(new Date().getFullYear())) ? undefined : 'numeric';
}

/** Returns the label of a day in the app's calendars, such as "Saturday, June 12". */
function formatDayLabel(localDate) {
  const year = getYearOption(localDate);
  return formatDate(localDate, { weekday: 'long', month: 'long', day: 'numeric', year });
}

/** A day of next month, as `date` (YYYY-MM-DD), `weekday` and the app's `shortText`. */
function getDayOfNextMonth(dayOfMonth) {
  const now = new Date();
  const day = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, dayOfMonth));
  const date = day.toISOString().slice(0, 10);
  const year = getYearOption(date);
  const shortText = formatDate(date, { weekday: 'short', month: 'short', day: 'numeric', year });
  return { date, weekday: day.getUTCDay(), shortText };
}

module.exports = {
  addDays,
  DAY_SECONDS,
  formatDate,
  formatDayLabel,
  getDateFromToday,
  getDayOfNextMonth,
};
