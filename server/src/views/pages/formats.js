import { formatMoney } from '../../domain/payments/currencies.js';

export { formatMoney };

// Local dates and times are formatted as UTC, so that no time zone shifts them.
const createFormatter = (options) =>
  new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', ...options });
const DATE_FORMATTER = createFormatter({ weekday: 'short', month: 'short', day: 'numeric' });
const MONTH_FORMATTER = createFormatter({ month: 'long', year: 'numeric' });
const TIME_FORMATTER = createFormatter({ hour: 'numeric', minute: '2-digit' });

export function formatDate(localDate) {
  return DATE_FORMATTER.format(new Date(localDate));
}

export function formatMonth(instant) {
  return MONTH_FORMATTER.format(instant);
}

export function formatTime(localTime) {
  return TIME_FORMATTER.format(new Date(`2000-01-01T${localTime}Z`));
}

export function pluralizeNoun(count, noun) {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count, noun) {
  return `${count} ${pluralizeNoun(count, noun)}`;
}

/** Returns text such as '3 h 30 min' or '2 days'. */
export function formatDuration(durationMin) {
  const dayCount = Math.floor(durationMin / 1440);
  const hourCount = Math.floor((durationMin % 1440) / 60);
  const minuteCount = durationMin % 60;
  const parts = [
    dayCount && formatCount(dayCount, 'day'),
    hourCount && `${hourCount} h`,
    minuteCount && `${minuteCount} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

export function formatPrice({ price_cents: priceCents, currency }) {
  return priceCents === 0 ? 'Free' : formatMoney(priceCents, currency).replace(/\.00$/, '');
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
