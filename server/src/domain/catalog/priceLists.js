import { randomUUID } from 'node:crypto';
import { createFieldError } from '../errors.js';

const hasDuplicates = (values) => new Set(values).size < values.length;

/** An option without an id takes that of the previous option with its name, or a new one. */
function assignOptionIds(options, previousOptions) {
  return options.map(({ id, name, price_cents, kind }) => ({
    id: id ?? previousOptions.find((option) => option.name === name)?.id ?? randomUUID(),
    name,
    price_cents,
    kind,
  }));
}

function assertDistinctOptions(priceName, options) {
  const names = [priceName, ...options.map((option) => option.name)];
  if (hasDuplicates(names.map((name) => name.toLowerCase()))) {
    const message = 'price_name and the names in price_options must differ from each other';
    throw createFieldError('price_options', 'price_name_repeated', message);
  }
  if (hasDuplicates(options.map((option) => option.id))) {
    throw createFieldError('price_options', 'invalid', 'price_options repeats an id');
  }
}

function assertGroupPrice(options, includedGuestCount, extraGuestCents) {
  if (options.some((option) => option.kind === 'guest')) {
    const message = 'price_options of kind guest require pricing_unit person';
    throw createFieldError('price_options', 'guest_price_per_group', message);
  }
  if (extraGuestCents > 0 && includedGuestCount === null) {
    const message = `extra_guest_cents ${extraGuestCents} requires included_guest_count`;
    throw createFieldError('included_guest_count', 'required', message);
  }
}

/**
 * Returns the price list's columns after applying `values` to the `previous` row, if there is one.
 * The columns that do not apply to the pricing unit are reset.
 */
export function resolvePriceList(values, previous = {}) {
  const {
    pricing_unit: pricingUnit,
    price_name: priceName = '',
    price_options: inputOptions = [],
    included_guest_count: includedGuestCount = null,
    extra_guest_cents: extraGuestCents = 0,
  } = { ...previous, ...values };
  const isPerGroup = pricingUnit === 'group';
  const priceList = {
    price_name: isPerGroup ? '' : priceName,
    price_options: assignOptionIds(inputOptions, previous.price_options ?? []),
    included_guest_count: isPerGroup ? includedGuestCount : null,
    extra_guest_cents: isPerGroup ? extraGuestCents : 0,
  };

  assertDistinctOptions(priceList.price_name, priceList.price_options);
  if (isPerGroup) assertGroupPrice(priceList.price_options, includedGuestCount, extraGuestCents);
  return priceList;
}
