import { queryRows } from '../../database/rows.js';
import { OTHER_SLOT_OVERLAPS } from '../schedule/slotAvailability.js';

/**
 * Restates rows of slot_availability for placing a party: the seats of no-shows are free, and the
 * `booking` that is being changed, if any, neither takes seats nor conflicts with itself.
 */
export async function restateSlotsForEntry(connection, slots, booking) {
  const affectedSlots = slots.filter((slot) => slot.is_occupied || slot.is_overlapped);
  if (affectedSlots.length === 0) return slots;
  const rows = await queryRows(
    connection,
    `SELECT slots.id,
       slots.capacity - (
         SELECT coalesce(sum(party_size), 0) FROM bookings
         WHERE slot_id = slots.id AND lifecycle_status IN ('confirmed', 'completed')
           AND attendance IS DISTINCT FROM 'no_show' AND NOT is_review_only
           AND id IS DISTINCT FROM $2
       ) AS seats_left,
       slots.is_overlapped AND EXISTS (
         SELECT FROM slots other
         WHERE ${OTHER_SLOT_OVERLAPS}
           AND (other.id, other.capacity - other.seats_left + other.seats_held)
             IS DISTINCT FROM ($3::uuid, $4::int)
       ) AS is_overlapped
     FROM slots WHERE slots.id = ANY($1)`,
    [affectedSlots.map((slot) => slot.id), booking?.id, booking?.slot_id, booking?.party_size],
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return slots.map((slot) => ({ ...slot, ...rowsById.get(slot.id) }));
}

export async function restateSlotForEntry(connection, slot, booking) {
  const [restatedSlot] = await restateSlotsForEntry(connection, [slot], booking);
  return restatedSlot;
}
