import { i18n } from '../../locales/i18n';
import { formatShortDate } from '../format/dates';
import { formatPhone } from '../format/phone';
import { joinDetails } from '../format/text';

/** The channels that are not a reseller's name. */
export const OWN_CHANNELS = ['phone', 'walk_up'];

export function formatChannel(channel) {
  return OWN_CHANNELS.includes(channel) ? i18n.t(`clients:channel.${channel}`) : channel;
}

/** The phone number and the email address, each on its own line. */
export function formatContact({ phone, email }) {
  return [formatPhone(phone), email].filter(Boolean).join('\n');
}

/** "6 trips · Next Jul 14". */
export function formatTrips({ trip_count: count, next_trip_date: next, last_trip_date: last }) {
  const date = next ?? last;
  const dateKey = next ? 'clients:list.nextTrip' : 'clients:list.lastTrip';
  return joinDetails(
    i18n.t('clients:list.tripCount', { count }),
    date && i18n.t(dateKey, { date: formatShortDate(date) }),
  );
}
