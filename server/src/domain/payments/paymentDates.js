import { createFieldError } from '../errors.js';
import { getLocalDateTime } from '../time.js';

/** The `paid_on` of a payment for `localDate`. One for today or later moves now, and has none. */
export function choosePaidOn(localDate, today) {
  return localDate < today ? localDate : null;
}

/**
 * The local date of a recorded payment, or null for today, when the row keeps its time. Without
 * `paidOn`, it is the date of `defaultInstant` if that is past.
 */
export function resolvePaidOn(paidOn, { defaultInstant, timeZone, now }) {
  const today = getLocalDateTime(now, timeZone).local_date;
  if (paidOn > today) {
    throw createFieldError('paid_on', 'date_in_future', `paid_on ${paidOn} is after ${today}`);
  }
  return choosePaidOn(paidOn ?? getLocalDateTime(defaultInstant, timeZone).local_date, today);
}
