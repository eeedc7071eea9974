import { formatPartySize } from '../../formats.js';
import { getCheckoutPath } from '../paths.js';

/** The party sizes that the slot has no room for now, but could take. */
function listPartyChoices(slot) {
  if (![null, 'full'].includes(slot.unavailable_reason)) return [];
  return Array.from({ length: slot.capacity - slot.seats_available }, (value, index) => {
    const partySize = slot.seats_available + index + 1;
    return { value: partySize, label: formatPartySize(partySize) };
  });
}

/**
 * @param quote The `Quote` schema.
 * @param {{ entry?: object, partySize?: string, hasLeft: boolean }} state `entry` is the client's.
 */
export function buildWaitlistPage(quote, { entry, partySize, hasLeft }) {
  const { slot } = quote;
  return {
    title: entry ? 'You’re on the waitlist' : 'Join the waitlist',
    quote,
    entry,
    hasLeft: hasLeft && !entry,
    partySize: entry?.party_size ?? partySize,
    partyChoices: listPartyChoices(slot),
    checkoutPath: getCheckoutPath(slot.id, { party_size: entry?.party_size }),
  };
}
