import { LOW_SEAT_COUNT } from './slotLabels';

/** The slots of `date` that are full, nearly full or too full for the party, and may be waited for. */
export function listWaitlistSlots(slots, { date, partySize = 1 }) {
  return slots.filter(
    (slot) =>
      slot.local_date === date &&
      [null, 'full'].includes(slot.unavailable_reason) &&
      slot.seats_available < slot.capacity &&
      slot.seats_available <= Math.max(LOW_SEAT_COUNT, partySize - 1),
  );
}
