// The steppers of a party. `base_count` is the guests at the base price, and each price option has
// a field named by getOptionField.

import { createFieldError } from '../../domain/errors.js';
import { getOptionField } from '../../views/pages/partials/party.js';

function readCount(fields, name) {
  const text = fields[name] || '0';
  if (!/^\d{1,4}$/.test(text)) {
    throw createFieldError('party_size', 'invalid', `${name} is not a count`);
  }
  return Number(text);
}

function countOptionGuests(options) {
  return options
    .filter(({ kind }) => kind === 'guest')
    .reduce((count, { quantity }) => count + quantity, 0);
}

/** Without JavaScript, a stepper's button submits `step`: a sign and the name of a field. */
export function applyStep({ step, ...fields }) {
  if (!step) return fields;
  const name = step.slice(1);
  const count = (Number.parseInt(fields[name], 10) || 0) + (step.startsWith('-') ? -1 : 1);
  return { ...fields, [name]: String(Math.max(count, 0)) };
}

/** Returns the API's `{ party_size, options }`, not yet validated. */
export function readSelection(priceOptions, fields) {
  const options = priceOptions
    .map(({ id, kind }) => ({ id, kind, quantity: readCount(fields, getOptionField(id)) }))
    .filter(({ quantity }) => quantity > 0);
  return {
    party_size: readCount(fields, 'base_count') + countOptionGuests(options),
    options: options.map(({ id, quantity }) => ({ id, quantity })),
  };
}

/** The fields whose selection is that of `booking`. */
export function listPartyFields({ party_size: partySize, items }) {
  const optionItems = items.filter((item) => item.option_id);
  return Object.fromEntries([
    ['base_count', String(partySize - countOptionGuests(optionItems))],
    ...optionItems.map((item) => [getOptionField(item.option_id), String(item.quantity)]),
  ]);
}
