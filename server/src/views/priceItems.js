import { formatOptions, formatQuantity } from '../domain/bookings/itemLabels.js';
import { formatMoney } from '../domain/payments/currencies.js';
import { formatPartySize } from './formats.js';

/** '4 people (2 × Adult, 2 × Child)'. An older notification has no `items`. */
export function formatParty({ party_size: partySize, items = [] }) {
  const options = formatOptions(items);
  return options ? `${formatPartySize(partySize)} (${options})` : formatPartySize(partySize);
}

/** The label of a receipt's line: '2 × Child', 'Private trip' or 'Discount'. */
export function formatItemLabel(item) {
  if (item.kind === 'group') return 'Private trip';
  if (item.kind === 'adjustment') return item.unit_price_cents < 0 ? 'Discount' : 'Adjustment';
  return formatQuantity(item);
}

/** The `label` and `value` of each line of a total. A total of one line needs none. */
export function listItemLines({ items = [], currency }) {
  if (items.length < 2) return [];
  return items.map((item) => ({
    label: formatItemLabel(item),
    value: formatMoney(item.quantity * item.unit_price_cents, currency),
  }));
}
