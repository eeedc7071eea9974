import { addDaysToDate } from '../format/dates';
import { formatMoneyInput } from '../format/money';
import { formatPhone } from '../format/phone';

/** The key of each conflict's caption, by the slot's `unavailable_reason`. */
const CONFLICTS_BY_REASON = { blocked: 'blocked', overlap: 'overlap', full: 'private' };

/** The price to suggest. The guide may replace it with any amount. */
export function suggestAmountCents(terms, partySize) {
  return terms.pricing_unit === 'group' ? terms.price_cents : terms.price_cents * partySize;
}

function getBookingTerms({ currency, pricing_unit, unit_price_cents }) {
  return { currency, pricing_unit, price_cents: unit_price_cents };
}

/** An edited booking keeps the price and currency that it was made with, until its package changes. */
export function getPriceTerms(tripPackage, booking) {
  return booking?.package_id === tripPackage.id ? getBookingTerms(booking) : tripPackage;
}

/** The active packages and the one in `packageId`; all of them when none is active. */
export function listPackageChoices(packages, packageId) {
  const choices = packages.filter(({ id, active }) => active || id === packageId);
  return choices.length > 0 ? choices : packages;
}

/** A null `amount` follows the suggested price. A null `slot_id` means the day's first free slot. */
export function createNewValues({ packageId, slotId = null, date }) {
  return {
    package_id: packageId,
    isCustomTime: false,
    slot_id: slotId,
    local_date: date,
    local_time: null,
    client_name: '',
    party_size: 1,
    amount: null,
    paid: false,
    client_phone: '',
    client_email: '',
    contact_note: '',
  };
}

export function createEditValues(booking) {
  const isSuggestedAmount =
    booking.amount_cents === suggestAmountCents(getBookingTerms(booking), booking.party_size);
  return {
    package_id: booking.package_id,
    isCustomTime: false,
    slot_id: booking.slot_id,
    local_date: booking.local_date,
    local_time: booking.local_time,
    client_name: booking.client_name,
    party_size: booking.party_size,
    amount: isSuggestedAmount ? null : formatMoneyInput(booking.amount_cents, booking.currency),
    client_phone: formatPhone(booking.client_phone),
    client_email: booking.client_email ?? '',
    contact_note: booking.contact_note,
  };
}

const PAST_RANGE_DAYS = 90;

/** The range of slots to offer: all from today on, or those that follow a past `date`. */
export function getSlotRange(date, today) {
  return date < today ? { from: date, to: addDaysToDate(date, PAST_RANGE_DAYS) } : { from: today };
}

/**
 * Restates a slot for its guide, who may use every seat that is neither booked nor held, and adds
 * the `conflict` that the server would warn about. The seats of the edited `booking` count as free.
 */
export function createGuideSlotChoice(slot, booking) {
  const isOwnSlot = slot.id === booking?.slot_id;
  const freeSeatCount = slot.seats_left - slot.seats_held + (isOwnSlot ? booking.party_size : 0);
  const conflict = CONFLICTS_BY_REASON[slot.unavailable_reason];
  return {
    ...slot,
    seats_available: freeSeatCount,
    conflict: freeSeatCount > 0 && !isOwnSlot ? conflict : undefined,
  };
}

/** The slot in `slotId`, or else a free one on `localDate`, upcoming if possible. */
export function findSelectedSlot(slots, { slotId, localDate, partySize }) {
  const freeSlots = slots.filter(
    (slot) => slot.local_date === localDate && slot.seats_available >= partySize && !slot.conflict,
  );
  return (
    slots.find((slot) => slot.id === slotId) ??
    freeSlots.find((slot) => slot.unavailable_reason !== 'started') ??
    freeSlots[0]
  );
}

/** The request body. Without `slot`, the booking is at the form's own date and time. */
export function createBookingInput(values, { slot, amountCents }) {
  const { isCustomTime, amount, slot_id, package_id, local_date, local_time, ...details } = values;
  const start = slot ? { slot_id: slot.id } : { package_id, local_date, local_time };
  return { ...details, ...start, amount_cents: amountCents };
}
