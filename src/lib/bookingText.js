import { i18n } from '../locales/i18n';
import { formatDate, formatDateTime, formatTime, formatTimeRange } from './dates';

export function getFirstName(displayName) {
  return displayName.trim().split(/\s+/)[0];
}

/** Returns the interpolation values that the wording about `booking` can use. */
export function getWordingValues(booking) {
  return {
    client: getFirstName(booking.client_name),
    guide: getFirstName(booking.guide.display_name),
    currency: booking.currency,
    amountCents: booking.amount_cents,
  };
}

export function formatPartySize(partySize) {
  return i18n.t('people', { count: partySize });
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

function appendZone(text, { time_zone_abbreviation: abbreviation }) {
  return abbreviation ? `${text} ${abbreviation}` : text;
}

/** "Sat, Jun 12 · 9:00 AM MDT", for a slot, a booking or a cancellation deadline. */
export function formatZonedTime(localInstant) {
  return appendZone(formatDateTime(localInstant.local_date, localInstant.local_time), localInstant);
}

/** "Sat, Jun 12 · 9:00 AM – 12:00 PM MDT", with the end date when the slot runs past midnight. */
export function formatZonedTimeRange(slot) {
  const { local_date: date, local_time: time } = slot;
  const { local_end_date: endDate = date, local_end_time: endTime } = slot;
  const text =
    endDate === date
      ? joinDetails(formatDate(date), formatTimeRange(time, endTime))
      : `${formatDateTime(date, time)} – ${joinDetails(formatDate(endDate), formatTime(endTime))}`;
  return appendZone(text, slot);
}
