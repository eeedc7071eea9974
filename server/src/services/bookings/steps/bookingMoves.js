import { assertGuideMayUseSlot } from '../../../domain/schedule/slots.js';
import { updateBooking } from '../../../queries/bookings/bookings.js';
import { retireUnusedOutsideSlot } from '../../../queries/schedule/oneOffSlots.js';
import { findSlot, recountSlotSeats } from '../../../queries/schedule/slotAvailability.js';

/**
 * Moves a booking and its seats to `slot`, in the caller's transaction, under the guide's lock.
 * `values` are other columns that change with the move. An error rolls the move back.
 */
export async function moveBooking(connection, booking, slot, { values, ignoreConflicts, now }) {
  const movedBooking = await updateBooking(connection, booking.id, {
    ...values,
    slot_id: slot.id,
    starts_at: slot.starts_at,
    ends_at: slot.ends_at,
    rescheduled_at: now,
    attendance: null,
  });
  // The old slot is released first, so that the booking does not overlap itself.
  await recountSlotSeats(connection, booking.slot_id);
  await retireUnusedOutsideSlot(connection, booking.slot_id);
  assertGuideMayUseSlot(await findSlot(connection, slot.id, now), {
    partySize: movedBooking.party_size,
    pricingUnit: movedBooking.pricing_unit,
    ignoreConflicts,
  });
  await recountSlotSeats(connection, slot.id);
}
