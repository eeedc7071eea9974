import { CURRENCY_EXPONENTS } from './currencies.js';

// Whole units, perhaps in groups of three, and then one or two decimals after a point or a comma.
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[.,' ]\d{3})+)(?:[.,](\d{1,2}))?$/;
const CURRENCY_MARK_PATTERN = /^[\p{Sc}\s]+|[\p{Sc}\s]+$/gu;

/** Reads typed text such as '$12.50', '12,5' or '1,200' as minor units, or else returns null. */
export function parseAmount(text, currency) {
  const number = text.toUpperCase().replace(currency, '').replaceAll(CURRENCY_MARK_PATTERN, '');
  const [match, units, decimals = ''] = number.match(AMOUNT_PATTERN) ?? [];
  const exponent = CURRENCY_EXPONENTS[currency];
  if (!match || decimals.length > exponent) return null;
  return Number(units.replaceAll(/\D/g, '') + decimals.padEnd(exponent, '0'));
}
