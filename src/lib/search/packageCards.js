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

/** "$85" or "Free". */
export function formatPackagePrice({ price_cents, currency }) {
  return price_cents === 0
    ? i18n.t('price.free')
    : formatMoney(price_cents, currency, { compact: true });
}

/** "Adult" becomes "adult" for the middle of a line, and "VIP" stays. */
export function lowercaseName(name) {
  return name.replace(/^\p{Lu}(?=\p{Ll})/u, (initial) => initial.toLowerCase());
}

/** What the base price buys: "per person", "adult" or "for 2". Empty for a plain free package. */
export function formatPriceUnit(tripPackage) {
  const { price_name, included_guest_count, price_cents, pricing_unit } = tripPackage;
  if (price_name) return lowercaseName(price_name);
  if (included_guest_count) return i18n.t('price.includedGuests', { count: included_guest_count });
  return price_cents > 0 ? i18n.t(`price.${pricing_unit}`) : '';
}

/** The next price for a guest: "$45 child" or "$100 each extra". Empty when there is none. */
function formatSecondPrice({ price_options, extra_guest_cents, currency }) {
  const formatPrice = (price_cents) => formatPackagePrice({ price_cents, currency });
  const option = price_options.find(({ kind }) => kind === 'guest');
  if (option) {
    const name = lowercaseName(option.name);
    return i18n.t('price.option', { price: formatPrice(option.price_cents), name });
  }
  return extra_guest_cents > 0
    ? i18n.t('price.extraGuest', { price: formatPrice(extra_guest_cents) })
    : '';
}

/** What follows the base price: "per person", "adult · $45 child" or "for 2 · $100 each extra". */
export function formatPriceDetail(tripPackage) {
  // A line does not break between the second price and its first word.
  const secondPrice = formatSecondPrice(tripPackage).replace(' ', '\u00a0');
  return joinDetails(formatPriceUnit(tripPackage), secondPrice);
}

/** "$255 for 3 people". Empty for one person, a free package, or a card without a total. */
export function formatPartyTotal({ party_total_cents, currency, price_options }, partySize = 1) {
  if (!party_total_cents || partySize === 1) return '';
  return i18n.t('search:card.partyTotal', {
    total: formatMoney(party_total_cents, currency, { compact: true }),
    partySize,
    context: price_options.some(({ kind }) => kind === 'guest') ? 'fullPrice' : undefined,
  });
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
