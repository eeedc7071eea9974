import { assertGuideMayUseSlot } from '../../../domain/schedule/slots.js';
import { getMoveColumns } from '../../../domain/bookings/slotColumns.js';
import { restateSlotForEntry } from '../../../queries/bookings/slotChoices.js';
import { applyBookingTransition } from './bookingTransitions.js';

/** Checks that the guide may put the booking, with `changes` applied, into `slot`. */
export async function assertBookingFits(transaction, booking, slot, { changes, ignoreConflicts }) {
  const { party_size: partySize, attendance } = { ...booking, ...changes };
  assertGuideMayUseSlot(await restateSlotForEntry(transaction, slot, booking), {
    partySize: attendance === 'no_show' && slot.id === booking.slot_id ? 0 : partySize,
    pricingUnit: changes?.pricing_unit ?? booking.pricing_unit,
    // The guide has already accepted the conflicts of the booking's own slot.
    ignoreConflicts: ignoreConflicts || slot.id === booking.slot_id,
  });
}

/** Moves a booking to `slot`, which may be its own slot at a new time, and tells the client. */
export function rescheduleToSlot(context, transaction, booking, slot, message = '') {
  return applyBookingTransition(context, transaction, booking, 'reschedule', {
    values: { ...getMoveColumns(slot, context.clock.now()), guide_message: message },
    notificationData: { previous_starts_at: booking.starts_at, message },
  });
}
