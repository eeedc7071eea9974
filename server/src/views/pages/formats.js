import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { formatOptions } from '../../domain/bookings/itemLabels.js';
import { formatMoney } from '../../domain/payments/currencies.js';
import { formatPartySize } from '../formats.js';

export { formatMoney, formatOptions, formatPartySize };

const NO_BREAK_SPACE = '\u00a0';

// Local dates and times are formatted as UTC, so that no time zone shifts them.
const createFormatter = (options) =>
  new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', ...options });
const DATE_FORMATTER = createFormatter({ weekday: 'short', month: 'short', day: 'numeric' });
const MONTH_FORMATTER = createFormatter({ month: 'long', year: 'numeric' });
const TIME_FORMATTER = createFormatter({ hour: 'numeric', minute: '2-digit' });

/** Returns text such as 'Sat, Feb 6', with the year when it is not that of `today`. */
export function formatDate(localDate, today = localDate) {
  const text = DATE_FORMATTER.format(new Date(localDate));
  const year = localDate.slice(0, 4);
  return today.startsWith(year) ? text : `${text}, ${year}`;
}

/** @param {{ local_date: string, local_time: string }} moment */
export function formatDateTime(moment, today) {
  const date = formatDate(moment.local_date, today).replace(/ (?=\d)/, NO_BREAK_SPACE);
  return `${date}${NO_BREAK_SPACE}· ${formatTime(moment.local_time)}`;
}

/** Like formatDateTime, followed by the moment's `time_zone_abbreviation`. */
export function formatZonedDateTime(moment, today) {
  const zoneName = ` ${moment.time_zone_abbreviation}`.replaceAll(' ', NO_BREAK_SPACE);
  return `${formatDateTime(moment, today)}${zoneName}`;
}

/** Returns text such as 'Sat, Feb 6 · 9:00 AM – 12:00 PM MST' for the `SlotTime` schema. */
export function formatSlotTime(slot, today) {
  const endDate = slot.local_end_date !== slot.local_date && formatDate(slot.local_end_date, today);
  const end = [endDate, formatTime(slot.local_end_time)].filter(Boolean).join(' · ');
  return `${formatDateTime(slot, today)} – ${end} ${slot.time_zone_abbreviation}`;
}

export function formatCategory(category) {
  return category[0].toUpperCase() + category.slice(1);
}

export function formatMonth(instant) {
  return MONTH_FORMATTER.format(instant);
}

export function formatTime(localTime) {
  return TIME_FORMATTER.format(new Date(`2000-01-01T${localTime}Z`)).replace(/\s/, NO_BREAK_SPACE);
}

/** Returns text such as '5 min ago' or '3 days ago', which is right in any time zone. */
export function formatAge(instant, now) {
  const minuteCount = Math.floor((now - instant) / 60_000);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 1440) return `${Math.floor(minuteCount / 60)} h ago`;
  return `${formatCount(Math.floor(minuteCount / 1440), 'day')} ago`;
}

export function pluralizeNoun(count, noun) {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count, noun) {
  return `${count} ${pluralizeNoun(count, noun)}`;
}

/** Returns text such as '3 hours', '3 h 30 min' or '2 days'. */
export function formatDuration(durationMin) {
  const dayCount = Math.floor(durationMin / 1440);
  const hourCount = Math.floor((durationMin % 1440) / 60);
  const minuteCount = durationMin % 60;
  const parts = [
    dayCount && formatCount(dayCount, 'day'),
    hourCount && (minuteCount ? `${hourCount} h` : formatCount(hourCount, 'hour')),
    minuteCount && `${minuteCount} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** A list price, without zero cents. */
export function formatPrice(priceCents, currency) {
  return priceCents === 0 ? 'Free' : formatMoney(priceCents, currency).replace(/\.00$/, '');
}

/** Turns 'Adult' into 'adult' for the middle of a line, and leaves 'VIP' alone. */
function lowercaseName(name) {
  return name.replace(/^\p{Lu}(?=\p{Ll})/u, (initial) => initial.toLowerCase());
}

/** What the base price of a package or a card buys: 'per person', 'adult' or 'for 2'. */
export function formatPriceUnit(priceList) {
  if (priceList.price_name) return lowercaseName(priceList.price_name);
  if (priceList.included_guest_count) return `for ${priceList.included_guest_count}`;
  return priceList.price_cents === 0 ? '' : `per ${priceList.pricing_unit}`;
}

/** Follows the base price with the next one: 'adult · $45 child' or 'for 2 · $100 each extra'. */
export function formatPriceDetail(priceList) {
  const { currency, extra_guest_cents: extraGuestCents } = priceList;
  const option = priceList.price_options.find(({ kind }) => kind === 'guest');
  const parts = [
    formatPriceUnit(priceList),
    option && `${formatPrice(option.price_cents, currency)} ${lowercaseName(option.name)}`,
    extraGuestCents > 0 && `${formatPrice(extraGuestCents, currency)} each extra`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Shortens text to one line, for a link preview. */
export function formatExcerpt(text, maxLength = 200) {
  const characters = [...text.replaceAll(/\s+/g, ' ')];
  const excerpt = characters.slice(0, maxLength).join('');
  return characters.length > maxLength ? `${excerpt}…` : excerpt;
}

export function getInitials(name) {
  const words = name.split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map(([initial]) => initial.toUpperCase()).join('');
}

/** @param {string} phone In E.164 form. */
export function formatPhone(phone) {
  return parsePhoneNumberWithError(phone).formatInternational();
}
