import { ApiError, createFieldError } from '../errors.js';

const MAX_ENTRY_COUNT = 20;

/** A client may wait for a slot that is on sale but for its seats. */
export function assertMayJoinWaitlist(slot, { clientId, partySize }) {
  if (clientId === slot.guide_id) {
    throw new ApiError('own_package', 'a guide cannot join the waitlist of their own package');
  }
  if (![null, 'full'].includes(slot.unavailable_reason)) {
    throw new ApiError('slot_unavailable', `slot ${slot.id} is not on sale`);
  }
  if (partySize > slot.capacity) {
    const message = `party_size ${partySize} exceeds the capacity ${slot.capacity}`;
    throw createFieldError('party_size', 'too_large', message, slot.capacity);
  }
  if (partySize <= slot.seats_available) {
    const message = `party_size ${partySize} fits the ${slot.seats_available} available seats`;
    throw new ApiError('seats_available', message);
  }
}

/** `entryCount` excludes the entry that is about to be saved. */
export function assertRoomOnWaitlists(entryCount) {
  if (entryCount < MAX_ENTRY_COUNT) return;
  const message = `a client may be on at most ${MAX_ENTRY_COUNT} waitlists`;
  throw new ApiError('waitlist_limit_reached', message, { limit: MAX_ENTRY_COUNT });
}
