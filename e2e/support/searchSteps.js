const { randomUUID } = require('node:crypto');

const { formatDate } = require('./calendar');

/** A word for an area name, which separates a test's packages from those of other tests. */
function createUniqueWord() {
  return randomUUID().slice(0, 8);
}

/** A day of next month, as `date` (YYYY-MM-DD), `weekday` and the app's `shortText`. */
function getDayOfNextMonth(dayOfMonth) {
  const now = new Date();
  const day = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, dayOfMonth));
  const date = day.toISOString().slice(0, 10);
  const shortText = formatDate(date, { weekday: 'short', month: 'short', day: 'numeric' });
  return { date, weekday: day.getUTCDay(), shortText };
}

/** A schedule rule with one departure, on a day from getDayOfNextMonth. */
function createSingleRule({ date, weekday }, startTime) {
  return { weekday, start_time: startTime, valid_from: date, valid_to: date };
}

module.exports = { createSingleRule, createUniqueWord, getDayOfNextMonth };
