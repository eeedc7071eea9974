import { assertGuideLock } from '../../../database/locks.js';
import { refreshSlotConflicts } from '../../../queries/schedule/slotAvailability.js';
import {
  filterPeriodsWithConflicts,
  insertPackageSlots,
  retireStaleSlots,
} from '../../../queries/schedule/slotGeneration.js';
import {
  updateOutdatedSlots,
  updateSlotCapacities,
  updateSlotDurations,
  updateSlotTimeZones,
} from '../../../queries/schedule/slotUpdates.js';
import { queueWaitlistCheck } from './waitlistChecks.js';

/** New slots are inserted without conflicts, so only a period that has one needs a refresh. */
export async function markNewSlotConflicts(transaction, periods) {
  if (periods.length === 0) return;
  for (const period of await filterPeriodsWithConflicts(transaction, periods)) {
    await refreshSlotConflicts(transaction, period.guide_id, period);
  }
}

/**
 * Makes the packages' future slots match their rules, capacity, duration and time zone, as far as
 * bookings and closures allow. It runs after each edit, and again whenever seats are freed or a
 * slot is reopened, so an edit that had to leave a slot out reaches it later.
 */
export async function syncPackageSlots(transaction, guideId, packageIds, now) {
  assertGuideLock(transaction, guideId);
  await retireStaleSlots(transaction, packageIds, now);
  await updateSlotCapacities(transaction, packageIds, now);
  for (const updateSlotTimes of [updateSlotTimeZones, updateSlotDurations]) {
    const period = await updateSlotTimes(transaction, packageIds, now);
    if (period) await refreshSlotConflicts(transaction, guideId, period);
  }
  await updateOutdatedSlots(transaction, packageIds, now);
  await markNewSlotConflicts(transaction, await insertPackageSlots(transaction, packageIds, now));
  await queueWaitlistCheck(transaction, guideId);
}
