import { i18n } from '../../locales/i18n';
import {
  formatDate,
  formatDateTime,
  formatForeignTimeZone,
  formatInstant,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  isInCurrentYear,
} from '../format/dates';
import { joinDetails, preventLineBreaks } from '../format/text';

export function getFirstName(displayName) {
  return displayName.trim().split(/\s+/)[0];
}

/** False once the guide's account is deleted or their profile is hidden, along with its packages. */
export function hasPublicGuide(booking) {
  return booking.guide.slug !== null;
}

/** A deleted account is named "Former member", which has no first name. */
export function getGuideName(guide) {
  return guide.slug ? getFirstName(guide.display_name) : guide.display_name;
}

/** Returns the interpolation values that the wording about `booking` can use. */
export function getWordingValues(booking) {
  return {
    client: getFirstName(booking.client_name),
    guide: getGuideName(booking.guide),
    currency: booking.currency,
    amountCents: booking.amount_cents,
    depositCents: booking.deposit_cents,
  };
}

/** "3 people", which does not break across lines. */
export function formatPartySize(partySize) {
  return preventLineBreaks(i18n.t('people', { count: partySize }));
}

function appendZone(text, { time_zone_abbreviation: abbreviation }) {
  return abbreviation ? `${text}\u00a0${abbreviation}` : text;
}

/** "Sat, Jun 12 · 9:00 AM MDT", for a slot, a booking or a cancellation deadline. */
export function formatZonedTime(localInstant) {
  return appendZone(formatDateTime(localInstant.local_date, localInstant.local_time), localInstant);
}

function formatPeriod(slot) {
  const { local_date: date, local_time: time } = slot;
  const { local_end_date: endDate = date, local_end_time: endTime } = slot;
  return endDate === date
    ? joinDetails(formatDate(date), formatTimeRange(time, endTime))
    : `${formatDateTime(date, time)} – ${joinDetails(formatDate(endDate), formatTime(endTime))}`;
}

/** "Sat, Jun 12 · 9:00 AM – 12:00 PM MDT", with the end date when the slot runs past midnight. */
export function formatZonedTimeRange(slot) {
  return appendZone(formatPeriod(slot), slot);
}

/** Like `formatZonedTimeRange`, with the zone only when it is not the device's. */
export function formatTripPeriod(booking) {
  return formatForeignTimeZone(booking.time_zone)
    ? formatZonedTimeRange(booking)
    : formatPeriod(booking);
}

/** "Sat, Jun 12 · 9:00 AM", with the zone when it is not the device's. */
export function formatStartTime(booking) {
  return formatForeignTimeZone(booking.time_zone)
    ? formatZonedTime(booking)
    : formatDateTime(booking.local_date, booking.local_time);
}

/** "Fri, Jun 11 · 9:00 AM" on the device's clock, which is named when the trip is in another zone. */
export function formatRequestDeadline(booking) {
  const time = formatInstant(booking.expires_at);
  return formatForeignTimeZone(booking.time_zone) ? i18n.t('booking:yourTime', { time }) : time;
}

/** "Today", "In 3 days" or "Under way", counted in the days of the trip's own time zone. */
export function formatCountdown(booking, now = Date.now()) {
  const remainingMs = Date.parse(booking.starts_at) - now;
  if (remainingMs <= 0) return i18n.t('booking:trips.underWay');
  const localNow = new Date(
    Date.parse(`${booking.local_date}T${booking.local_time}Z`) - remainingMs,
  );
  return formatRelativeDay(booking.local_date, localNow.toISOString().slice(0, 10));
}

function formatTripStart(booking) {
  if (booking.is_upcoming) return formatStartTime(booking);

  return formatDate(
    booking.local_date,
    isInCurrentYear(booking.local_date) ? 'default' : 'dayMonthYear',
  );
}

/** "Sat, Jun 12 · 9:00 AM · 3 people". A past trip has no time. */
export function formatTripSummary(booking) {
  return joinDetails(formatTripStart(booking), formatPartySize(booking.party_size));
}
