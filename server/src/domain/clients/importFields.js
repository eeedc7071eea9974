// Each function reads one field of a row. It returns the value, or what `reject` returns after
// recording why the cell cannot be used.

import { normalizeEmail, normalizePhone } from '../accounts/contacts.js';
import { MAX_TOTAL_CENTS, priceSelection, sumItems } from '../bookings/priceItems.js';
import { namesOtherCurrency, parseAmountCell } from './importAmounts.js';
import { foldText } from './importColumns.js';
import { isAmbiguousDate, parseDate, parseTime } from './importDates.js';

const MAX_LENGTHS = { client_name: 100, client_email: 254, channel: 40, note: 1000 };
const MAX_PARTY_SIZE = 500;

const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/?a|none|null|unknown)$/i;
const PARTY_SIZE_PATTERN = /^(\d+)(?:[.,]0+)? ?(?:pax|ppl|people|persons?|guests?|adults?)?$/i;
const PAID_WORDS = [
  'yes',
  'y',
  'x',
  'true',
  'paid',
  'paidinfull',
  'full',
  'ja',
  'oui',
  'si',
  'sim',
];
const UNPAID_WORDS = ['no', 'n', 'false', 'unpaid', 'notpaid', 'nein', 'non', 'nao'];
const CHANNELS_BY_WORD = new Map([
  ['phone', 'phone'],
  ['call', 'phone'],
  ['walkup', 'walk_up'],
  ['walkin', 'walk_up'],
]);

/**
 * @typedef {object} Row
 * @property {Record<string, string | number>} cells By field, with the guide's fixes applied.
 * @property {(field: string, code: string, limit?: number) => null} reject
 */

export function isBlank(cell) {
  return cell === '' || PLACEHOLDER_PATTERN.test(cell);
}

export function readText({ cells, reject }, field) {
  const text = String(cells[field]);
  const limit = MAX_LENGTHS[field];
  return text.length > limit ? reject(field, 'too_long', limit) : text;
}

export function readName(row) {
  return row.cells.client_name === ''
    ? row.reject('client_name', 'required')
    : readText(row, 'client_name');
}

function tryNormalize(normalize) {
  try {
    return normalize();
  } catch {
    return null;
  }
}

export function readEmail(row) {
  if (isBlank(row.cells.client_email)) return null;
  const text = readText(row, 'client_email')?.replace(/^mailto:|^.*<|>$/g, '');
  if (text === undefined) return null;
  return tryNormalize(() => normalizeEmail('email', text)) ?? row.reject('client_email', 'invalid');
}

export function readPhone({ cells, reject }, phoneRegion) {
  if (isBlank(cells.client_phone)) return null;
  const text = String(cells.client_phone);
  // 00 is most countries' exit code, and a spreadsheet drops the + of a long number.
  const withCountryCode = text.replace(/^00|^(?=[1-9]\d{10,}$)/, '+');
  const normalize = (phone) => tryNormalize(() => normalizePhone('phone', phone, phoneRegion));
  return normalize(text) ?? normalize(withCountryCode) ?? reject('client_phone', 'invalid');
}

export function readChannel(row) {
  if (isBlank(row.cells.channel)) return '';
  return CHANNELS_BY_WORD.get(foldText(row.cells.channel)) ?? readText(row, 'channel');
}

export function readDate({ cells, reject }, field, { dateOrder, timeZone }) {
  if (cells[field] === '') return reject(field, 'required');
  const reading = parseDate(cells[field], timeZone);
  if (!isAmbiguousDate(reading)) {
    return reading.month_first ?? reading.day_first ?? reject(field, 'invalid');
  }
  return dateOrder ? reading[dateOrder] : reject(field, 'date_ambiguous');
}

/** Without a time of its own, a row takes the date cell's, the package's only one, or the default. */
export function readTime({ cells, reject }, tripPackage, { timeZone, defaultTime }) {
  if (!isBlank(cells.local_time)) {
    return (
      parseTime(cells.local_time) ??
      parseDate(cells.local_time, timeZone).time ??
      reject('local_time', 'invalid')
    );
  }
  const startTimes = tripPackage?.start_times ?? [];
  const onlyStartTime = startTimes.length === 1 ? startTimes[0] : null;
  const time = parseDate(cells.local_date, timeZone).time ?? onlyStartTime ?? defaultTime;
  return time ?? (tripPackage ? reject('local_time', 'required') : null);
}

export function readPartySize({ cells, reject }, { columns }) {
  if (cells.party_size === '')
    return 'party_size' in columns ? reject('party_size', 'required') : 1;
  const partySize = Number(String(cells.party_size).match(PARTY_SIZE_PATTERN)?.[1]);
  return partySize >= 1 && partySize <= MAX_PARTY_SIZE
    ? partySize
    : reject('party_size', 'invalid');
}

function readAmount({ cells, reject }, field, currency, { decimalMark }) {
  if (namesOtherCurrency(String(cells[field]), currency)) return reject(field, 'other_currency');
  return parseAmountCell(cells[field], currency, decimalMark) ?? reject(field, 'invalid');
}

/** A row without a total costs what its package does. */
export function readTotal(row, { tripPackage, partySize }, format) {
  if (row.cells.amount !== '') return readAmount(row, 'amount', tripPackage.currency, format);
  if (partySize === null) return null;
  const totalCents = sumItems(priceSelection(tripPackage, { party_size: partySize }));
  return totalCents <= MAX_TOTAL_CENTS ? totalCents : row.reject('amount', 'required');
}

/** Reads what was paid from an amount, a yes or no, or else the balance that is still due. */
export function readPaid(row, { currency, totalCents }, format) {
  const { cells, reject } = row;
  const word = foldText(cells.paid);
  if (PAID_WORDS.includes(word) || /^[✓✔☑]/.test(cells.paid)) return totalCents;
  if (UNPAID_WORDS.includes(word)) return 0;

  const field = cells.paid === '' && cells.due !== '' ? 'due' : 'paid';
  const cents = isBlank(cells[field]) ? 0 : readAmount(row, field, currency, format);
  if (cents === null || totalCents === null) return field === 'paid' ? cents : null;
  if (cents > totalCents) return reject(field, 'exceeds_total');
  return field === 'due' ? totalCents - cents : cents;
}
