import { isBooked } from '../../domain/bookings/bookingActions.js';
import { sumByCurrency } from '../../domain/payments/currencyTotals.js';
import { countSeatsForGuide, listSlotActions } from '../../domain/schedule/guideSlots.js';
import { isCurrentBooking, sumPartySizes } from '../../domain/schedule/slotBookings.js';
import { serializeOwnFields } from '../bookings/bookings.js';
import { serializeCancellation } from './cancellations.js';
import { serializeRecipients } from './recipients.js';
import { serializeSlot, serializeSlotTime } from './slots.js';

function serializeAgendaBooking(booking) {
  return {
    id: booking.id,
    source: booking.source,
    status: booking.status,
    lifecycle_status: booking.lifecycle_status,
    client_name: booking.client_name,
    party_size: booking.party_size,
    currency: booking.currency,
    amount_cents: booking.amount_cents,
    paid_cents: booking.paid_cents,
    payment_pending_cents: booking.payment_pending_cents,
    due_cents: booking.due_cents,
  };
}

function serializeSlotWithBookings(slot, serializedBookings, now) {
  const bookedParties = slot.bookings.filter(isBooked);
  return {
    package_title: slot.package_title,
    block_reason: slot.block_reason,
    is_on_sale: slot.is_on_sale,
    is_outdated: slot.is_outdated,
    is_private: slot.is_private,
    guest_count: sumPartySizes(bookedParties),
    free_seat_count: countSeatsForGuide(slot),
    checked_in_count: sumPartySizes(bookedParties.filter((row) => row.attendance === 'checked_in')),
    due_totals: sumByCurrency(bookedParties, (booking) => booking.due_cents),
    bookings: serializedBookings,
    waitlist_party_sizes: slot.waitlist_party_sizes,
    recipients: serializeRecipients(slot.bookings.filter(isCurrentBooking)),
    cancellation: serializeCancellation([slot]),
    allowed_actions: listSlotActions(slot, now),
    ...serializeSlot(slot),
  };
}

/** The `AgendaSlot` schema, from a slot of addBookingSummaries. */
export function serializeAgendaSlot(slot, now) {
  if (!slot.revision) return serializeSlotWithBookings(slot, [], now);
  return {
    revision: slot.revision,
    package_title: slot.package_title,
    block_reason: slot.block_reason,
    is_outdated: slot.is_outdated,
    is_private: slot.is_private,
    guest_count: sumPartySizes(slot.bookings.filter(isBooked)),
    bookings: slot.bookings.map(serializeAgendaBooking),
    cancellation: slot.status === 'cancelled' ? serializeCancellation([slot]) : undefined,
    allowed_actions: listSlotActions(slot, now),
    ...serializeSlot(slot),
  };
}

/** The `GuideSlot` schema, from a slot of readGuestLists and its `packages`. */
export function serializeGuideSlot(config, slot, packages, now) {
  const tripPackage = packages.find(({ package_id: id }) => id === slot.package_id);
  const sharedFields = { ...serializeSlotTime(slot), ...tripPackage };
  const bookings = slot.bookings.map((row) =>
    Object.assign(serializeOwnFields(config, row, 'guide', now), sharedFields),
  );
  return serializeSlotWithBookings(slot, bookings, now);
}
