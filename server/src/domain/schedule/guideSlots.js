import { isBooked } from '../bookings/bookingActions.js';
import { serializeBooking } from '../../serializers/bookings.js';
import { sumByCurrency } from '../payments/currencyTotals.js';
import { createConflictError } from '../errors.js';
import { sumPartySizes, isCurrentBooking, serializeRecipients } from './slotBookings.js';
import { serializeCancellation } from './slotCancellations.js';
import { serializeSlot } from './slots.js';

export function assertSlotNotEnded(slot, now) {
  if (slot.ends_at <= now) throw createConflictError('slot_ended', `slot ${slot.id} has ended`);
}

function listSlotActions(slot, now) {
  if (slot.status === 'cancelled') return [];
  const hasFreeSeat = slot.seats_left > slot.seats_held && !slot.is_private;
  return [
    ...(now < slot.ends_at ? ['edit', 'move', 'cancel'] : []),
    ...(slot.bookings.length > 0 ? ['message'] : []),
    ...(hasFreeSeat ? ['add_booking'] : []),
  ];
}

/** The `GuideSlot` schema, from a slot with its `bookings` and `capturingCheckouts`. */
export function serializeGuideSlot(config, slot, now) {
  const bookedParties = slot.bookings.filter(isBooked);
  return {
    ...serializeSlot(slot),
    package_title: slot.package_title,
    block_reason: slot.block_reason,
    is_on_sale: slot.is_on_sale,
    is_private: slot.is_private,
    guest_count: sumPartySizes(bookedParties),
    checked_in_count: sumPartySizes(bookedParties.filter((row) => row.attendance === 'checked_in')),
    due_totals: sumByCurrency(bookedParties, (booking) => booking.due_cents),
    bookings: slot.bookings.map((booking) => serializeBooking(config, booking, 'guide', now)),
    recipients: serializeRecipients(slot.bookings.filter(isCurrentBooking)),
    cancellation: serializeCancellation([slot]),
    allowed_actions: listSlotActions(slot, now),
  };
}
