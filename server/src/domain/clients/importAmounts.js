// Amounts of money as people and spreadsheets write them.

import { MAX_TOTAL_CENTS } from '../bookings/priceItems.js';
import { parseAmount } from '../payments/amounts.js';
import { CURRENCY_EXPONENTS } from '../payments/currencies.js';

const ZERO_PATTERN = /^([-–—]+|free|comp|none|nil)$/i;
const DECIMAL_MARK_PATTERN = /\d([.,])\d{1,2}(?![\d.,])/;
// One mark before three digits, which groups thousands unless it is the file's decimal mark.
const THREE_DIGITS_PATTERN = /^\D*\d+([.,])\d{3}\D*$/;
const LONG_DECIMAL_PATTERN = /^\d+[.,]\d{4,}$/;

const symbolsByCurrency = new Map();

function getCurrencySymbol(currency) {
  if (!symbolsByCurrency.has(currency)) {
    const options = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' };
    const parts = new Intl.NumberFormat('en', options).formatToParts(0);
    symbolsByCurrency.set(currency, parts.find((part) => part.type === 'currency').value);
  }
  return symbolsByCurrency.get(currency);
}

/** The decimal mark of the text among `cells`, or null when none or both occur. */
export function inferDecimalMark(cells) {
  const texts = cells.filter((cell) => typeof cell === 'string');
  const marks = new Set(texts.map((text) => text.match(DECIMAL_MARK_PATTERN)?.[1]).filter(Boolean));
  return marks.size === 1 ? [...marks][0] : null;
}

/** True when `text` has the sign or the code of a currency other than `currency`. */
export function namesOtherCurrency(text, currency) {
  const [sign] = text.match(/\p{Sc}/u) ?? [];
  const codes = text.match(/\b[A-Z]{3}\b/g) ?? [];
  return (
    Boolean(sign && !getCurrencySymbol(currency).includes(sign)) ||
    codes.some((code) => code !== currency && code in CURRENCY_EXPONENTS)
  );
}

function convertToMinorUnits(amount, currency) {
  return Math.round(amount * 10 ** CURRENCY_EXPONENTS[currency]);
}

function parseAmountText(cell, currency, decimalMark) {
  const text = cell
    .replace(getCurrencySymbol(currency), '')
    .replace(currency, '')
    .replace(new RegExp(`^${currency.slice(0, 2)}|[.,]-+$`), '')
    .replaceAll('’', "'")
    .trim();
  if (ZERO_PATTERN.test(text)) return 0;
  if (LONG_DECIMAL_PATTERN.test(text)) return convertToMinorUnits(text.replace(',', '.'), currency);
  const [, mark] = text.match(THREE_DIGITS_PATTERN) ?? [];
  if (mark && CURRENCY_EXPONENTS[currency] === 3) {
    return convertToMinorUnits(text.replace(',', '.'), currency);
  }
  // Beside 650.00, a cell of 1.250 could be either amount.
  if (mark === decimalMark) return null;
  // Spreadsheets write two decimals for currencies that have none.
  const hasDecimals = CURRENCY_EXPONENTS[currency] > 0;
  return parseAmount(hasDecimals ? text : text.replace(/[.,]00$/, ''), currency);
}

/** Returns minor units, or null when the cell is not an amount that a booking can have. */
export function parseAmountCell(cell, currency, decimalMark) {
  const cents =
    typeof cell === 'number'
      ? convertToMinorUnits(cell, currency)
      : parseAmountText(cell, currency, decimalMark);
  return Number.isInteger(cents) && cents >= 0 && cents <= MAX_TOTAL_CENTS ? cents : null;
}
