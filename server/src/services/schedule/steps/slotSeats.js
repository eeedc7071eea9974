import { assertGuideLock } from '../../../database/locks.js';
import { retireUnusedOutsideSlots } from '../../../queries/schedule/oneOffSlots.js';
import {
  recountSlotSeats,
  refreshSlotConflicts,
} from '../../../queries/schedule/slotAvailability.js';
import { syncPackageSlots } from './slotSync.js';

/**
 * Makes the seats of one guide's slots match their bookings and holds, and opens or closes the slots
 * that overlap them. Every seat that is taken or freed passes through here.
 */
export async function syncSlotSeats(context, transaction, slotIds) {
  if (slotIds.length === 0) return;
  const now = context.clock.now();
  const slots = await recountSlotSeats(transaction, slotIds);
  const guideId = slots[0].guide_id;
  assertGuideLock(transaction, guideId);

  const toggledSlots = slots.filter((slot) => slot.is_occupied !== slot.was_occupied);
  if (toggledSlots.length > 0) {
    await refreshSlotConflicts(transaction, guideId, {
      starts_at: new Date(Math.min(...toggledSlots.map((slot) => slot.starts_at))),
      ends_at: new Date(Math.max(...toggledSlots.map((slot) => slot.ends_at))),
    });
  }

  const unusedSlotIds = slots
    .filter((slot) => !slot.is_on_sale && !slot.is_occupied)
    .map((slot) => slot.id);
  if (unusedSlotIds.length > 0) await retireUnusedOutsideSlots(transaction, unusedSlotIds);

  const packageIds = slots
    .filter((slot) => slot.has_freed_seats && slot.status !== 'cancelled' && slot.starts_at > now)
    .map((slot) => slot.package_id);
  if (packageIds.length > 0) {
    await syncPackageSlots(transaction, guideId, [...new Set(packageIds)], now);
  }
}
