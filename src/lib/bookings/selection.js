// A `selection` is `{ party_size, options: [{ id, quantity }] }`. Guests without an option pay the
// base price.

export function getOptionQuantity(selection, optionId) {
  return selection.options.find(({ id }) => id === optionId)?.quantity ?? 0;
}

export function countBaseGuests(selection, priceOptions) {
  return priceOptions
    .filter(({ kind }) => kind === 'guest')
    .reduce((count, { id }) => count - getOptionQuantity(selection, id), selection.party_size);
}

/** A `guest` option changes the party size with its quantity. */
export function setOptionQuantity(selection, option, quantity) {
  const addedCount = quantity - getOptionQuantity(selection, option.id);
  const otherOptions = selection.options.filter(({ id }) => id !== option.id);
  return {
    party_size: selection.party_size + (option.kind === 'guest' ? addedCount : 0),
    options: quantity > 0 ? [...otherOptions, { id: option.id, quantity }] : otherOptions,
  };
}

export function keepOfferedOptions(selection, priceOptions) {
  const isOffered = ({ id }) => priceOptions.some((option) => option.id === id);
  return { ...selection, options: selection.options.filter(isOffered) };
}

export function getBookingSelection({ party_size: partySize, items }) {
  const options = items
    .filter((item) => item.option_id !== null)
    .map((item) => ({ id: item.option_id, quantity: item.quantity }));
  return { party_size: partySize, options };
}
