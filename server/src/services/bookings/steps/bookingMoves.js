import { assertGuideMayUseSlot } from '../../../domain/schedule/slots.js';
import { getMoveColumns } from '../../../domain/bookings/slotColumns.js';
import { excludeBookingFromSlot } from '../../../queries/schedule/slotAvailability.js';
import { applyBookingTransition } from './bookingTransitions.js';

/** Checks that the guide may put the booking, with `changes` applied, into `slot`. */
export async function assertBookingFits(transaction, booking, slot, { changes, ignoreConflicts }) {
  assertGuideMayUseSlot(await excludeBookingFromSlot(transaction, slot, booking), {
    partySize: changes?.party_size ?? booking.party_size,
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
