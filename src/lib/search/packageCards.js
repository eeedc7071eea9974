import { i18n } from '../../locales/i18n';
import {
  DAYS_PER_WEEK,
  countDaysBetween,
  formatDate,
  formatDuration,
  formatTime,
  toLocalDate,
} from '../format/dates';
import { formatDistance } from '../format/distance';
import { formatMoney } from '../format/money';
import { joinDetails, preventLineBreaks } from '../format/text';

/** The longest booking window that a package can have. */
export const BOOKING_HORIZON_DAYS = 540;

/** "$85" or "Free". */
export function formatPackagePrice({ price_cents, currency }) {
  return price_cents === 0
    ? i18n.t('price.free')
    : formatMoney(price_cents, currency, { compact: true });
}

/** "Sat 9:00 AM" within a week, and "Feb 20" after it. */
function formatNextSlot({ local_date, local_time }) {
  const isThisWeek = countDaysBetween(toLocalDate(), local_date) < DAYS_PER_WEEK;
  return isThisWeek
    ? `${formatDate(local_date, 'weekday')} ${formatTime(local_time)}`
    : formatDate(local_date, 'dayMonth');
}

/** "Nora Lind · 3 h · Next: Sat 9:00 AM". With `isTwoLines` the next slot has its own line. */
export function formatCardSummary(card, { isTwoLines = false } = {}) {
  const overview = joinDetails(
    card.guide_name,
    preventLineBreaks(formatDuration(card.duration_min)),
  );
  const availability = preventLineBreaks(
    card.next_slot
      ? i18n.t('search:card.nextSlot', { time: formatNextSlot(card.next_slot) })
      : i18n.t('search:card.noSlots'),
  );
  return isTwoLines ? `${overview}\n${availability}` : joinDetails(overview, availability);
}

/** "4.2 km away", or the guide's area when the card has no distance. */
export function formatCardLocation({ distance_km, area_name }) {
  return distance_km == null
    ? area_name
    : i18n.t('search:card.distance', { distance: formatDistance(distance_km) });
}
