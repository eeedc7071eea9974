import { createFieldError } from '../errors.js';

export const MAX_TOTAL_CENTS = 2_000_000_000;

/**
 * @typedef {object} PriceList The price columns of a package.
 * @property {'person' | 'group'} pricing_unit
 * @property {number} price_cents
 * @property {string} price_name
 * @property {{ id: string, name: string, price_cents: number, kind: 'guest' | 'extra' }[]} [price_options]
 * @property {number | null} included_guest_count
 * @property {number} extra_guest_cents
 *
 * @typedef {object} Selection
 * @property {number} party_size Every seat, those of `guest` options included.
 * @property {{ id: string, quantity: number }[]} [options]
 *
 * @typedef {object} PriceItem
 * @property {'base' | 'guest' | 'group' | 'extra_guest' | 'extra' | 'adjustment'} kind
 * @property {string | null} option_id
 * @property {string} name Empty unless the guide named it.
 * @property {number} quantity
 * @property {number} unit_price_cents Negative only for an adjustment.
 * @property {number | null} [included_guest_count] How many guests a `group` item covers.
 */

function createItem(kind, quantity, unitPriceCents, { id = null, name = '' } = {}) {
  return { kind, option_id: id, name, quantity, unit_price_cents: unitPriceCents };
}

/** @param {PriceItem[]} items */
export function sumItems(items) {
  return items.reduce((total, item) => total + item.quantity * item.unit_price_cents, 0);
}

function listOptionItems({ price_options: priceOptions = [] }, selectedOptions) {
  const quantities = new Map();
  for (const { id, quantity } of selectedOptions) {
    if (quantity > 0 && !priceOptions.some((option) => option.id === id)) {
      throw createFieldError('options', 'option_unknown', `option ${id} is not in price_options`);
    }
    quantities.set(id, (quantities.get(id) ?? 0) + quantity);
  }
  return priceOptions.map((option) =>
    createItem(option.kind, quantities.get(option.id) ?? 0, option.price_cents, option),
  );
}

function listPersonItems(priceList, partySize, guestItems) {
  const optionGuestCount = guestItems.reduce((count, item) => count + item.quantity, 0);
  if (optionGuestCount > partySize) {
    const message = `options has ${optionGuestCount} guests, more than party_size ${partySize}`;
    throw createFieldError('options', 'guests_exceed_party', message, partySize);
  }
  const { price_cents: priceCents, price_name: name } = priceList;
  return [createItem('base', partySize - optionGuestCount, priceCents, { name }), ...guestItems];
}

function listGroupItems(priceList, partySize) {
  const { included_guest_count: includedCount } = priceList;
  return [
    { ...createItem('group', 1, priceList.price_cents), included_guest_count: includedCount },
    createItem(
      'extra_guest',
      partySize - (includedCount ?? partySize),
      priceList.extra_guest_cents,
    ),
  ];
}

/**
 * The one function that prices a party.
 * @param {PriceList} priceList
 * @param {Selection} selection
 * @returns {PriceItem[]}
 */
export function priceSelection(priceList, { party_size: partySize, options = [] }) {
  const optionItems = listOptionItems(priceList, options);
  const listItemsOfKind = (kind) => optionItems.filter((item) => item.kind === kind);
  const seatItems =
    priceList.pricing_unit === 'group'
      ? listGroupItems(priceList, partySize)
      : listPersonItems(priceList, partySize, listItemsOfKind('guest'));
  return [...seatItems, ...listItemsOfKind('extra')].filter((item) => item.quantity > 0);
}

export function assertTotalInRange(items) {
  const totalCents = sumItems(items);
  if (totalCents > MAX_TOTAL_CENTS) {
    const message = `the total ${totalCents} exceeds ${MAX_TOTAL_CENTS} minor units`;
    throw createFieldError('party_size', 'total_too_large', message, MAX_TOTAL_CENTS);
  }
}

/** `priceSelection` for a client, who cannot fill a paid trip with free places alone. */
export function priceClientSelection(priceList, selection) {
  const items = priceSelection(priceList, selection);
  const seatItems = items.filter((item) => item.kind !== 'extra');
  if (priceList.price_cents > 0 && sumItems(seatItems) === 0) {
    const message = 'a trip with a price needs at least one paying guest';
    throw createFieldError('options', 'paying_guest_required', message);
  }
  assertTotalInRange(items);
  return items;
}

/** Returns `items` with the one adjustment, if any is needed, that makes them sum to `totalCents`. */
export function adjustItems(items, totalCents) {
  const pricedItems = items.filter((item) => item.kind !== 'adjustment');
  const differenceCents = totalCents - sumItems(pricedItems);
  if (differenceCents === 0) return pricedItems;
  return [...pricedItems, createItem('adjustment', 1, differenceCents)];
}

/** The `options` of the selection that gave `items`. */
export function listSelectedOptions(items) {
  return items
    .filter((item) => item.option_id !== null)
    .map((item) => ({ id: item.option_id, quantity: item.quantity }));
}

/**
 * The prices for changing a booking: what it has keeps its unit price, and the rest costs what the
 * package charges now. A package whose currency or unit has changed has nothing more to offer it.
 * @returns {PriceList}
 */
export function getBookedPriceList(booking, tripPackage) {
  const isComparable =
    tripPackage.currency === booking.currency && tripPackage.pricing_unit === booking.pricing_unit;
  const current = isComparable ? tripPackage : { price_options: [] };
  const findItem = (kind) => booking.items.find((item) => item.kind === kind);

  const optionsById = new Map(current.price_options.map((option) => [option.id, option]));
  for (const { option_id: id, name, unit_price_cents: priceCents, kind } of booking.items) {
    if (id) optionsById.set(id, { id, name, price_cents: priceCents, kind });
  }
  return {
    pricing_unit: booking.pricing_unit,
    price_cents: booking.unit_price_cents,
    price_name: findItem('base')?.name || current.price_name || '',
    price_options: [...optionsById.values()],
    included_guest_count: findItem('group')?.included_guest_count ?? null,
    extra_guest_cents: findItem('extra_guest')?.unit_price_cents ?? current.extra_guest_cents ?? 0,
  };
}
