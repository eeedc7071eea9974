import { addDays, assertDateRange, getLocalDateTime } from '../time.js';

const DEFAULT_RANGE_DAYS = 30;

/** `to` defaults to the guide's today, and `from` to the start of the 30 days that end on `to`. */
export function resolveSalesRange(query, timeZone, now) {
  const today = getLocalDateTime(now, timeZone).local_date;
  const to = query.to ?? today;
  const from = query.from ?? addDays(to, 1 - DEFAULT_RANGE_DAYS);
  assertDateRange(from, to);
  return { from, to, today, timeZone };
}
