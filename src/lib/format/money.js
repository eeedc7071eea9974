import { formatNumber, getDeviceLocale } from './locale';

const MINUS_SIGN = '\u2212';
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;

/** Returns the ISO 4217 exponent of `currency`, which `Intl` does not follow for every currency. */
export function getCurrencyExponent(currency) {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/**
 * Formats an amount in minor units: "$85.00", "¥16,000", "−$30.00".
 * With `compact`, a whole amount has no decimals: "$85".
 */
export function formatMoney(amountCents, currency, { compact = false } = {}) {
  const exponent = getCurrencyExponent(currency);
  const amount = Math.abs(amountCents) / 10 ** exponent;
  const fractionDigits = compact && Number.isInteger(amount) ? 0 : exponent;
  const text = formatNumber(amount, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return amountCents < 0 ? `${MINUS_SIGN}${text}` : text;
}

/** Returns the symbol of `currency` in the device's locale: "$", "€", "CHF". */
export function getCurrencySymbol(currency) {
  return formatMoney(0, currency, { compact: true }).replace(/[\d\s]/g, '');
}

function getDecimalSeparator() {
  return getDeviceLocale().decimalSeparator === ',' ? ',' : '.';
}

/** Formats an amount as editable text that `parseMoney` reads back: "42.50" or "42,50". */
export function formatMoneyInput(amountCents, currency) {
  const exponent = getCurrencyExponent(currency);
  return (amountCents / 10 ** exponent).toFixed(exponent).replace('.', getDecimalSeparator());
}

/** Returns `{ integerText, fractionText }`, or null when the last separator is ambiguous. */
function splitAmount(text, exponent) {
  const match = /^(.*)([.,])(\d*)$/.exec(text);
  if (!match) return { integerText: text, fractionText: '' };

  const [, integerText, separator, fractionText] = match;
  if (!GROUPED_INTEGER_PATTERN.test(text)) {
    return integerText.includes(separator) ? null : { integerText, fractionText };
  }

  // In "1,200" the separator is a group or a decimal separator. The currency and the locale
  // must agree on which.
  const isLocaleDecimal = separator === getDecimalSeparator();
  const isGroupSeparator =
    integerText.includes(separator) || exponent === 0 || (exponent === 2 && !isLocaleDecimal);
  if (isGroupSeparator) return { integerText: text, fractionText: '' };
  return exponent === 3 && isLocaleDecimal ? { integerText, fractionText } : null;
}

/**
 * Parses typed text ("42,50", "1,200", "1.200,50", "$85") into minor units of `currency`.
 * Returns null when the text is empty, negative, unreadable or ambiguous.
 */
export function parseMoney(text, currency) {
  const numberText = (text ?? '')
    .toUpperCase()
    .replace(currency, '')
    .replace(getCurrencySymbol(currency).toUpperCase(), '')
    .replace(/[\s'’]/g, '')
    .replace(/^[$€£¥]|[$€£¥]$/, '');
  if (!/^[\d.,]+$/.test(numberText) || !/\d/.test(numberText)) return null;

  const exponent = getCurrencyExponent(currency);
  const parts = splitAmount(numberText, exponent);
  if (!parts) return null;

  const { integerText, fractionText } = parts;
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  const significantFraction = fractionText.replace(/0+$/, '');
  if (!isIntegerValid || significantFraction.length > exponent) return null;

  const amountCents = Number(
    integerText.replace(/[.,]/g, '') + significantFraction.padEnd(exponent, '0'),
  );
  return Number.isSafeInteger(amountCents) ? amountCents : null;
}
