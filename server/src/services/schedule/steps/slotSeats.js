import { assertGuideLock } from '../../../database/locks.js';
import { retireUnusedOutsideSlots } from '../../../queries/schedule/oneOffSlots.js';
import {
  recountSeatsOfSlots,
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
  if (!slot.is_on_sale) await retireUnusedOutsideSlots(transaction, [slotId]);
  if (slot.has_freed_seats && slot.status !== 'cancelled' && slot.starts_at > now) {
    await syncPackageSlots(transaction, slot.guide_id, [slot.package_id], now);
  }
}

/** syncSlotSeats for many of one guide's slots, whose conflicts and packages it refreshes once. */
export async function syncSeatsOfSlots(context, transaction, guideId, slotIds) {
  assertGuideLock(transaction, guideId);
  const now = context.clock.now();
  const slots = await recountSeatsOfSlots(transaction, slotIds);
  if (slots.length === 0) return;

  const emptySlotIds = slots.filter((slot) => !slot.is_occupied).map((slot) => slot.id);
  await retireUnusedOutsideSlots(transaction, emptySlotIds);
  await refreshSlotConflicts(transaction, guideId, {
    starts_at: new Date(Math.min(...slots.map((slot) => slot.starts_at))),
    ends_at: new Date(Math.max(...slots.map((slot) => slot.ends_at))),
  });
  const freedSlots = slots.filter((slot) => slot.has_freed_seats && slot.starts_at > now);
  const packageIds = [...new Set(freedSlots.map((slot) => slot.package_id))];
  if (packageIds.length > 0) await syncPackageSlots(transaction, guideId, packageIds, now);
}
