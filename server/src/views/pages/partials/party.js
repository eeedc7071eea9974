import { formatItemLabel } from '../../priceItems.js';
import { formatMoney, formatPartySize, formatPrice } from '../formats.js';

const isGuestOption = ({ kind }) => kind === 'guest';

export function getOptionField(optionId) {
  return `option_${optionId}`;
}

function describeBasePrice(priceList) {
  const { currency, included_guest_count: includedCount } = priceList;
  const price = formatPrice(priceList.unit_price_cents, currency);
  if (priceList.pricing_unit === 'person') return price;
  if (!includedCount) return `${price} for the group`;
  return `${price} for ${includedCount}, ${formatPrice(priceList.extra_guest_cents, currency)} each extra`;
}

/**
 * The rows of `/partials/party`.
 * @param priceList The `PriceList` schema with its `currency`.
 */
export function listPartyRows(priceList, fields) {
  const baseRow = {
    name: 'base_count',
    label:
      priceList.price_name || (priceList.price_options.some(isGuestOption) ? 'Standard' : 'Guests'),
    detail: describeBasePrice(priceList),
    takesSeat: true,
  };
  const optionRows = priceList.price_options.map(({ id, name, kind, price_cents: priceCents }) => {
    const price = formatPrice(priceCents, priceList.currency);
    const takesSeat = kind === 'guest';
    const detail = takesSeat ? price : `Extra · ${price}`;
    return { name: getOptionField(id), label: name, detail, takesSeat };
  });
  return [baseRow, ...optionRows].map((row) => ({ ...row, count: fields[row.name] || '0' }));
}

/** Returns `{ label, amount }` for each of a booking's or a quote's `items`. */
export function describeItems(items, currency) {
  const isWholeParty = (item) => item.kind === 'base' && !item.name && !items.some(isGuestOption);
  return items.map((item) => ({
    label: isWholeParty(item) ? formatPartySize(item.quantity) : formatItemLabel(item),
    amount: formatMoney(item.amount_cents, currency),
  }));
}
