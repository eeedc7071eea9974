/** The supported currencies, with the ISO 4217 exponent of each one's minor unit. */
export const CURRENCY_EXPONENTS = {
  AUD: 2,
  BRL: 2,
  CAD: 2,
  CHF: 2,
  CLP: 0,
  CZK: 2,
  DKK: 2,
  EUR: 2,
  GBP: 2,
  HKD: 2,
  INR: 2,
  ISK: 0,
  JPY: 0,
  KRW: 0,
  KWD: 3,
  MXN: 2,
  NOK: 2,
  NZD: 2,
  PEN: 2,
  PLN: 2,
  SEK: 2,
  SGD: 2,
  THB: 2,
  USD: 2,
  ZAR: 2,
};

export function convertToMajorUnits(amountCents, currency) {
  return amountCents / 10 ** CURRENCY_EXPONENTS[currency];
}

// Constructing an Intl.NumberFormat costs far more than using one.
const formattersByCurrency = new Map();

/** Formats an amount for the server's own English text: notifications, emails and pages. */
export function formatMoney(amountCents, currency) {
  if (!formattersByCurrency.has(currency)) {
    formattersByCurrency.set(
      currency,
      new Intl.NumberFormat('en-US', { style: 'currency', currency }),
    );
  }
  return formattersByCurrency.get(currency).format(convertToMajorUnits(amountCents, currency));
}
