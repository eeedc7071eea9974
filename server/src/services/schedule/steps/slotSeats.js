import { assertGuideLock } from '../../../database/locks.js';
import { retireUnusedOutsideSlot } from '../../../queries/schedule/oneOffSlots.js';
import {
  recountSlotSeats,
  refreshSlotConflicts,
} from '../../../queries/schedule/slotAvailability.js';
import { syncPackageSlots } from './slotSync.js';

/**
 * Makes a slot's seats match its bookings and holds, and opens or closes the slots that overlap it.
 * Every seat that is taken or freed passes through here.
 */
export async function syncSlotSeats(context, transaction, slotId) {
  const now = context.clock.now();
  const slot = await recountSlotSeats(transaction, slotId);
  assertGuideLock(transaction, slot.guide_id);
  if (slot.is_occupied !== slot.was_occupied) {
    await refreshSlotConflicts(transaction, slot.guide_id, slot);
  }
  if (!slot.is_on_sale) await retireUnusedOutsideSlot(transaction, slotId);
  if (slot.has_freed_seats && slot.status !== 'cancelled' && slot.starts_at > now) {
    await syncPackageSlots(transaction, slot.guide_id, [slot.package_id], now);
  }
}
