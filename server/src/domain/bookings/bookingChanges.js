import { ApiError } from '../errors.js';
import { countFreeSeats } from '../schedule/slots.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { assertActionAllowed, listAllowedActions } from './bookingActions.js';
import { isPastFreePeriod } from './freeCancellation.js';
import {
  adjustItems,
  assertTotalInRange,
  listSelectedOptions,
  priceClientSelection,
  priceSelection,
  sumItems,
} from './priceItems.js';

const isSameLine = (first, second) =>
  first.kind === second.kind && first.option_id === second.option_id;

function getBookedQuantity(booking, item) {
  return booking.items.find((bookedItem) => isSameLine(bookedItem, item))?.quantity ?? 0;
}

/**
 * Returns the party's columns after a change. What `input` leaves out stays, and so does the
 * guide's adjustment, as far as the total remains at least 0.
 */
export function repriceParty(booking, priceList, input, role) {
  const selection = {
    party_size: input.party_size ?? booking.party_size,
    options: input.options ?? listSelectedOptions(booking.items),
  };
  const items = (role === 'client' ? priceClientSelection : priceSelection)(priceList, selection);
  const adjustments = booking.items.filter((item) => item.kind === 'adjustment');
  const amountCents = Math.max(sumItems([...items, ...adjustments]), 0);
  const adjustedItems = adjustItems(items, amountCents);
  assertTotalInRange(adjustedItems);
  return { party_size: selection.party_size, items: adjustedItems, amount_cents: amountCents };
}

export function hasPartyChanged(booking, party) {
  return (
    party.party_size !== booking.party_size ||
    party.items.length !== booking.items.length ||
    party.items.some((item) => item.quantity !== getBookedQuantity(booking, item))
  );
}

/** Says why `role` can change nothing about the booking. */
export function assertChangeable(booking, role, now) {
  // Both parties can change only what they could cancel.
  assertActionAllowed(booking, { role, action: 'cancel', now });
  if (role === 'guide') return;
  if (booking.source !== 'app') {
    throw new ApiError('change_needs_guide', 'only the guide changes an outside booking');
  }
  if (isPastFreePeriod(booking, now)) {
    const message = `the free cancellation period of booking ${booking.id} has ended`;
    throw new ApiError('change_period_ended', message);
  }
}

export function assertClientOnlyLowers(booking, party) {
  const hasIncrease =
    party.party_size > booking.party_size ||
    party.items.some((item) => item.quantity > getBookedQuantity(booking, item));
  if (hasIncrease) {
    throw new ApiError('change_needs_guide', 'a client can lower a quantity, but not raise one');
  }
}

export function assertClientMayMove(booking, now) {
  if (!listAllowedActions(booking, 'client', now).includes('reschedule')) {
    throw new ApiError('change_needs_guide', 'only the guide moves a booking that needs approval');
  }
}

/** The seats in a slot of listSlotChoices to which the client may move `booking`. */
export function countSeatsForClientMove(slot, { booking, tripPackage, now }) {
  if (booking.pricing_unit === 'group' && slot.is_occupied) return 0;
  const isClosedByOwnBooking = slot.unavailable_reason === 'overlap' && !slot.is_overlapped;
  if (!isClosedByOwnBooking) return slot.seats_available;

  // slot_availability reports its first reason, so the later ones are still to be checked.
  const earliestStart = addMilliseconds(now, tripPackage.min_lead_time_min * MINUTE_MS);
  const isOpen =
    tripPackage.active && booking.accepts_cards && !tripPackage.hidden_at && !slot.is_private;
  return isOpen && slot.starts_at >= earliestStart ? countFreeSeats(slot) : 0;
}
