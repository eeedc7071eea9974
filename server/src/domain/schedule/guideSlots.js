import { isBooked } from '../bookings/bookingActions.js';
import { ApiError, createFieldError } from '../errors.js';
import { sumPartySizes } from './slotBookings.js';

export function assertSlotNotEnded(slot, now) {
  if (slot.ends_at <= now) throw new ApiError('slot_ended', `slot ${slot.id} has ended`);
}

export function assertFutureStart(slot, now) {
  if (slot.starts_at > now) return;
  const message = `the start ${slot.starts_at.toISOString()} is not in the future`;
  throw createFieldError('local_time', 'start_in_past', message);
}

export function createSlotExistsError(slot) {
  const message = `package ${slot.package_id} has a slot at ${slot.starts_at.toISOString()}`;
  return new ApiError('slot_exists', message);
}

/** The seats that the guide may fill: those of no-shows too. `slot` has its `bookings`. */
export function countSeatsForGuide(slot) {
  const parties = slot.bookings.filter((row) => isBooked(row) && row.attendance !== 'no_show');
  return Math.max(slot.capacity - slot.seats_held - sumPartySizes(parties), 0);
}

export function listSlotActions(slot, now) {
  if (slot.status === 'cancelled') return [];
  const hasFreeSeat = countSeatsForGuide(slot) > 0 && !slot.is_private;
  const isBelowMinimum = slot.needed_guest_count > 0 && slot.bookings.length > 0;
  return [
    ...(now < slot.ends_at ? ['edit', 'move', 'cancel'] : []),
    ...(isBelowMinimum && now < slot.starts_at ? ['run'] : []),
    ...(slot.bookings.length > 0 ? ['message'] : []),
    ...(hasFreeSeat ? ['add_booking'] : []),
  ];
}
