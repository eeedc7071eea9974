// What the forms that place a party offer: the slots, and the price of a selection.

import {
  assertChangeable,
  assertClientMayMove,
  countSeatsForClientMove,
} from '../../domain/bookings/bookingChanges.js';
import { getBookedPriceList, priceSelection, sumItems } from '../../domain/bookings/priceItems.js';
import { countFreeSeats, getConflictReason } from '../../domain/schedule/slots.js';
import { addDays } from '../../domain/time.js';
import { listSlotChoices } from '../../queries/bookings/slotChoices.js';
import { findOwnPackage } from '../../queries/catalog/packages.js';
import { serializeItems, serializePriceList } from '../../serializers/bookings/prices.js';
import { serializeSlotChoice } from '../../serializers/schedule/slots.js';
import { getOwnPackage } from '../catalog/packages.js';
import { getAuthorizedBooking } from './bookings.js';

const STARTED_SLOT_DAYS = 90;

function serializeGuideChoice(slot, { booking, pricingUnit }) {
  const seatCount = countFreeSeats(slot);
  // The guide has already accepted the conflicts of the booking's own slot.
  const mayConflict = seatCount > 0 && slot.id !== booking?.slot_id;
  const conflict = mayConflict ? getConflictReason(slot, pricingUnit) : null;
  return serializeSlotChoice(slot, seatCount, conflict);
}

/** Lists the other slots that have not started, with the seats that the caller may move to. */
export async function listBookingSlots({ database, clock }, user, bookingId) {
  const now = clock.now();
  const { booking, role } = await getAuthorizedBooking(database, user, bookingId);
  assertChangeable(booking, role, now);
  if (role === 'client') assertClientMayMove(booking, now);

  // Yesterday in UTC is on or before today in every time zone.
  const from = addDays(now.toISOString().slice(0, 10), -1);
  const [upcomingSlots, tripPackage] = await Promise.all([
    listSlotChoices(database, booking.package_id, { from, booking, now }),
    findOwnPackage(database, booking.guide_id, booking.package_id),
  ]);
  const slots = upcomingSlots.filter((slot) => slot.id !== booking.slot_id);
  if (role === 'guide') {
    const entry = { booking, pricingUnit: booking.pricing_unit };
    return { items: slots.map((slot) => serializeGuideChoice(slot, entry)), next_cursor: null };
  }
  const move = { booking, tripPackage, now };
  const items = slots
    .map((slot) => serializeSlotChoice(slot, countSeatsForClientMove(slot, move), null))
    .filter((slot) => slot.seats_available > 0);
  return { items, next_cursor: null };
}

async function getEntrySubjects(database, user, packageId, bookingId) {
  const tripPackage = await getOwnPackage(database, user, packageId);
  const edited = bookingId && (await getAuthorizedBooking(database, user, bookingId, 'guide'));
  const booking = edited?.booking;
  const isBookedPackage = booking?.package_id === packageId;
  return {
    booking,
    currency: (isBookedPackage ? booking : tripPackage).currency,
    priceList: isBookedPackage ? getBookedPriceList(booking, tripPackage) : tripPackage,
  };
}

/** Lists the slots for an outside booking: the upcoming ones, and those of 90 days from `from`. */
export async function listEntrySlots({ database, clock }, user, packageId, query) {
  const now = clock.now();
  const { from } = query;
  const { booking, priceList } = await getEntrySubjects(
    database,
    user,
    packageId,
    query.booking_id,
  );
  const startedThrough = addDays(from, STARTED_SLOT_DAYS);
  const slots = await listSlotChoices(database, packageId, { from, startedThrough, booking, now });
  const entry = { booking, pricingUnit: priceList.pricing_unit };
  return { items: slots.map((slot) => serializeGuideChoice(slot, entry)), next_cursor: null };
}

/** The `EntryPrice` schema. An edited booking keeps its own prices while its package stays. */
export async function getEntryPrice({ database }, user, packageId, query) {
  const { priceList, currency } = await getEntrySubjects(
    database,
    user,
    packageId,
    query.booking_id,
  );
  const items = priceSelection(priceList, { party_size: 1, ...query });
  return {
    ...serializePriceList(priceList),
    currency,
    items: serializeItems(items),
    amount_cents: sumItems(items),
  };
}
