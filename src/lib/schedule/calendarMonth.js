import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../../locales/i18n';
import { DAYS_PER_WEEK, formatTime, getFirstWeekday } from '../format/dates';
import { getInitials, joinDetails } from '../format/text';

const MAX_CHIP_COUNT = 2;

/** Divides a month's `days` into weeks of seven, padded with nulls. */
export function listMonthWeeks(days) {
  const weekday = parseISO(days[0].date).getDay();
  const offset = (weekday - getFirstWeekday() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((offset + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) => days[weekIndex * DAYS_PER_WEEK + dayIndex - offset] ?? null,
    ),
  );
}

/** The last name if it fits, else the first name, else the initials. */
function shortenName(name, fitsChip) {
  const words = name.trim().split(/\s+/);
  const names = [words.at(-1), words[0]];
  return names.find(fitsChip) ?? getInitials(name);
}

function formatTripChip(trip, fitsChip) {
  if (trip.client_name) return shortenName(trip.client_name, fitsChip);
  if (trip.seats_taken >= trip.capacity) return i18n.t('calendar:month.full');
  return `${trip.seats_taken}/${trip.capacity}`;
}

const getTripsTone = (trips) => (trips.every((trip) => trip.is_settled) ? 'success' : 'warning');

/**
 * The `{ label, tone }` chips of a day's cell. The last one counts the trips that do not fit.
 * `fitsChip(label)` says whether a chip has room for `label`.
 */
export function listDayChips(day, fitsChip) {
  const shownCount = day.trips.length > MAX_CHIP_COUNT ? MAX_CHIP_COUNT - 1 : MAX_CHIP_COUNT;
  const otherTrips = day.trips.slice(shownCount);
  const chips = day.trips
    .slice(0, shownCount)
    .map((trip) => ({ label: formatTripChip(trip, fitsChip), tone: getTripsTone([trip]) }));
  if (otherTrips.length > 0) {
    chips.push({ label: `+${otherTrips.length}`, tone: getTripsTone(otherTrips) });
  }
  if (day.closure) {
    chips.push({ label: i18n.t(`calendar:month.closure.${day.closure}.chip`), tone: 'neutral' });
  }
  return chips.slice(0, MAX_CHIP_COUNT);
}

function formatTrip(trip, date) {
  const party =
    trip.client_name ??
    i18n.t('calendar:month.seatsTaken', { taken: trip.seats_taken, capacity: trip.capacity });
  const start = trip.local_date === date ? `${formatTime(trip.local_time)} ` : '';
  return `${start}${trip.package_title}, ${party}`;
}

/** Says what a day of the month holds: its trips and closure, or that it is free. */
export function describeMonthDay(day, today) {
  const description = joinDetails(
    ...day.trips.map((trip) => formatTrip(trip, day.date)),
    day.closure && i18n.t(`calendar:month.closure.${day.closure}.description`),
  );
  return description || i18n.t(day.date < today ? 'calendar:month.noTrips' : 'calendar:month.free');
}
