const { randomUUID } = require('node:crypto');

/** A word for an area name, which separates a test's packages from those of other tests. */
function createUniqueWord() {
  return randomUUID().slice(0, 8);
}

/** A day of next month, as `date` (YYYY-MM-DD), the calendar's `label` and the app's short text. */
function getDayOfNextMonth(dayOfMonth) {
  const now = new Date();
  const day = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, dayOfMonth));
  const formatDay = (style) =>
    day.toLocaleDateString('en-US', {
      weekday: style,
      month: style,
      day: 'numeric',
      timeZone: 'UTC',
    });
  const date = day.toISOString().slice(0, 10);
  return {
    date,
    weekday: day.getUTCDay(),
    label: formatDay('long'),
    shortText: formatDay('short'),
  };
}

/** A schedule rule with one departure, on a day from getDayOfNextMonth. */
function createSingleRule({ date, weekday }, startTime) {
  return { weekday, start_time: startTime, valid_from: date, valid_to: date };
}

/** Taps a day from getDayOfNextMonth in the open calendar sheet. */
async function tapCalendarDay(page, { label }) {
  const sheet = page.getByRole('dialog');
  const day = sheet.getByLabel(label, { exact: true });
  await sheet.getByRole('button', { name: 'Next month' }).waitFor();
  while (!(await day.isVisible())) {
    await sheet.getByRole('button', { name: 'Next month' }).click();
  }
  await day.click();
}

module.exports = { createSingleRule, createUniqueWord, getDayOfNextMonth, tapCalendarDay };
