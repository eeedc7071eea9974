import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import {
  DAYS_PER_WEEK,
  addDaysToDate,
  formatDate,
  getFirstWeekday,
  toLocalDate,
} from '../format/dates';
import { formatMoney } from '../format/money';

const MIDNIGHT = '00:00';
const CLOSED_REASONS = ['cancelled', 'blocked', 'overlap'];
// Folding a single slot would save no room.
const MIN_FOLDED_COUNT = 2;

/** Returns the first and the last date of the device's week that contains `localDate`. */
export function getWeekRange(localDate) {
  const from = toLocalDate(startOfWeek(parseISO(localDate), { weekStartsOn: getFirstWeekday() }));
  return { from, to: addDaysToDate(from, DAYS_PER_WEEK - 1) };
}

/** "Saturday 12". */
export function formatDayTitle(localDate) {
  return `${formatDate(localDate, 'weekdayLong')} ${Number(localDate.slice(8))}`;
}

/** True for a cancelled slot, and for a blocked or overlapped one without bookings. */
export function isClosedSlot(slot) {
  const isEmpty = slot.bookings.length === 0;
  return (
    slot.status === 'cancelled' || (isEmpty && CLOSED_REASONS.includes(slot.unavailable_reason))
  );
}

/** Lists a day's slots and time blocks in order of start, as `{ id, slot }` or `{ id, timeBlock }`. */
export function listDayEntries(calendar, day) {
  const timeBlockEntries = calendar.time_blocks
    .filter(({ id }) => day.time_block_ids.includes(id))
    .map((timeBlock) => ({ id: timeBlock.id, startsAt: timeBlock.starts_at, timeBlock }));
  const slotEntries = calendar.slots
    .filter(({ id }) => day.slot_ids.includes(id))
    .map((slot) => ({ id: slot.id, startsAt: slot.starts_at, slot }));
  return [...timeBlockEntries, ...slotEntries].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
}

/**
 * Divides a day's entries into `leading` and `folded`. A day with bookings folds every slot without
 * any, and another day folds only its closed slots.
 */
export function foldDayEntries(entries) {
  const hasBookings = entries.some(({ slot }) => slot?.bookings.length > 0);
  const folded = entries.filter(
    ({ slot }) => slot?.bookings.length === 0 && (hasBookings || isClosedSlot(slot)),
  );
  if (folded.length < MIN_FOLDED_COUNT) return { leading: entries, folded: [] };
  return { leading: entries.filter((entry) => !folded.includes(entry)), folded };
}

/** Returns the number of slots with a booking or a request, keyed by date. */
export function countBookedSlotsByDate(calendar) {
  if (!calendar) return {};
  const bookedSlotIds = new Set(
    calendar.slots
      .filter((slot) => slot.status !== 'cancelled' && slot.bookings.length > 0)
      .map((slot) => slot.id),
  );
  return Object.fromEntries(
    calendar.days.map((day) => [
      day.date,
      day.slot_ids.filter((slotId) => bookedSlotIds.has(slotId)).length,
    ]),
  );
}

/** Returns the last date that a slot or a time block covers. */
export function getLastDate(period) {
  const endsAtMidnight = period.local_end_time === MIDNIGHT;
  return endsAtMidnight ? addDaysToDate(period.local_end_date, -1) : period.local_end_date;
}

/** Returns true when a slot or a time block covers `localDate` from midnight to midnight. */
export function coversWholeDay(period, localDate) {
  const coversStart = period.local_date < localDate || period.local_time === MIDNIGHT;
  return coversStart && period.local_end_date > localDate;
}

/** Formats one amount per currency: "$595" or "$595 + €120". */
export function formatTotals(totals, options) {
  return totals
    .map((total) => formatMoney(total.amount_cents, total.currency, options))
    .join(' + ');
}

/** Returns true while the gateway has yet to finish a cancellation's refunds. */
export function isCancellationSettling(cancellation) {
  return (
    Boolean(cancellation?.is_cancelled) &&
    (cancellation.pending_refunds.length > 0 || cancellation.payment_in_progress_count > 0)
  );
}
