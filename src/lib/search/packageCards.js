import { i18n } from '../../locales/i18n';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  formatDate,
  formatDuration,
  formatShortDate,
  formatTime,
  toLocalDate,
} from '../format/dates';
import { formatDistance } from '../format/distance';
import { formatMoney } from '../format/money';
import { joinDetails, preventLineBreaks } from '../format/text';

/** "$255 for 3 people". Empty for a card without a total, and for a total that repeats the price. */
export function formatPartyTotal(card, partySize = 1) {
  const { party_total_cents, price_cents, currency, price_options } = card;
  if (!party_total_cents || partySize === 1 || party_total_cents === price_cents) return '';
  return i18n.t('search:card.partyTotal', {
    total: formatMoney(party_total_cents, currency, { compact: true }),
    partySize,
    context: price_options.some(({ kind }) => kind === 'guest') ? 'fullPrice' : undefined,
  });
}

/** "Sat 9:00 AM" within a week, and "Feb 20" or "Feb 20, 2028" after it. */
function formatNextSlot({ local_date, local_time }) {
  const isThisWeek = countDaysBetween(toLocalDate(), local_date) < DAYS_PER_WEEK;
  return isThisWeek
    ? `${formatDate(local_date, 'weekday')} ${formatTime(local_time)}`
    : formatShortDate(local_date);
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
