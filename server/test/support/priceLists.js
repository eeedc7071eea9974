// Columns for `packageOverrides`.

/** Adult $50, Child $25, Infant free, and a $12 lunch, for up to 6. */
export const FAMILY_PRICES = {
  capacity: 6,
  price_name: 'Adult',
  price_options: JSON.stringify([
    { id: 'child', name: 'Child', price_cents: 2500, kind: 'guest' },
    { id: 'infant', name: 'Infant', price_cents: 0, kind: 'guest' },
    { id: 'lunch', name: 'Lunch', price_cents: 1200, kind: 'extra' },
  ]),
};

/** $650 for 2, and $100 for each extra guest. */
export const PRIVATE_PRICES = {
  pricing_unit: 'group',
  price_cents: 65000,
  included_guest_count: 2,
  extra_guest_cents: 10000,
};

export const TWO_ADULTS_TWO_CHILDREN = { party_size: 4, options: [{ id: 'child', quantity: 2 }] };

/** Each item as `[name or kind, quantity, unit_price_cents]`. */
export function summarizeItems({ items }) {
  return items.map((item) => [item.name || item.kind, item.quantity, item.unit_price_cents]);
}
