// A period is a slot or a time block, with the local dates and times of its start and its end.

import { addDays } from '../time.js';

const MIDNIGHT = '00:00';

/** Lists the dates of an inclusive range. */
export function listDates({ from, to }) {
  const dates = [];
  for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** The inclusive range of a month, given as 'YYYY-MM' or as any of its dates. */
export function getMonthRange(month) {
  const from = `${month.slice(0, 7)}-01`;
  const nextMonthStart = `${addDays(from, 31).slice(0, 7)}-01`;
  return { from, to: addDays(nextMonthStart, -1) };
}

/** A period that ends at midnight does not cover the day that begins then. */
export function coversDate(period, date) {
  if (period.local_date > date) return false;
  const { local_end_date: endDate, local_end_time: endTime } = period;
  return endDate > date || (endDate === date && endTime > MIDNIGHT);
}

export function coversWholeDate(period, date) {
  const coversStart =
    period.local_date < date || (period.local_date === date && period.local_time === MIDNIGHT);
  return coversStart && period.local_end_date > date;
}
