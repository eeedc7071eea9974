import { i18n } from '../../locales/i18n';
import { formatPrice } from '../format/prices';
import { joinDetails } from '../format/text';

export function formatPackagePrice({ price_cents, currency }) {
  return formatPrice(price_cents, currency);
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
  const option = price_options.find(({ kind }) => kind === 'guest');
  if (option) {
    const name = lowercaseName(option.name);
    return i18n.t('price.option', { price: formatPrice(option.price_cents, currency), name });
  }
  return extra_guest_cents > 0
    ? i18n.t('price.extraGuest', { price: formatPrice(extra_guest_cents, currency) })
    : '';
}

/** What follows the base price: "per person", "adult · $45 child" or "for 2 · $100 each extra". */
export function formatPriceDetail(tripPackage) {
  // A line does not break between the second price and its first word.
  const secondPrice = formatSecondPrice(tripPackage).replace(' ', '\u00a0');
  return joinDetails(formatPriceUnit(tripPackage), secondPrice);
}
