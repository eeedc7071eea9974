import { ApiError } from '../errors.js';

export function assertSlotNotEnded(slot, now) {
  if (slot.ends_at <= now) throw new ApiError('slot_ended', `slot ${slot.id} has ended`);
}

export function listSlotActions(slot, now) {
  if (slot.status === 'cancelled') return [];
  const hasFreeSeat = slot.seats_left > slot.seats_held && !slot.is_private;
  return [
    ...(now < slot.ends_at ? ['edit', 'move', 'cancel'] : []),
    ...(slot.bookings.length > 0 ? ['message'] : []),
    ...(hasFreeSeat ? ['add_booking'] : []),
  ];
}
