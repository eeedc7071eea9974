import { assertGuideLock } from '../../../database/locks.js';
import { listPackageIds } from '../../../queries/catalog/packages.js';
import { refreshSlotConflicts } from '../../../queries/schedule/slotAvailability.js';
import {
  filterPeriodsWithConflicts,
  insertPackageSlots,
  retireSlotsOutsideTimeZone,
  retireStaleSlots,
} from '../../../queries/schedule/slotGeneration.js';
import {
  listOccupiedSlotIds,
  updateSlotCapacities,
  updateSlotDurations,
  updateSlotTimeZones,
} from '../../../queries/schedule/slotUpdates.js';
import { syncSlotSeats } from './slotSeats.js';

/** New slots are inserted without conflicts, so only a period that has one needs a refresh. */
export async function markNewSlotConflicts(transaction, periods) {
  for (const period of await filterPeriodsWithConflicts(transaction, periods)) {
    await refreshSlotConflicts(transaction, period.guide_id, period);
  }
}

/** Makes the packages' future slots match their rules. */
export async function regenerateSlots(transaction, guideId, packageIds, now) {
  assertGuideLock(transaction, guideId);
  await retireStaleSlots(transaction, packageIds, now);
  await markNewSlotConflicts(transaction, await insertPackageSlots(transaction, packageIds, now));
}

/** Carries an edit from the `previous` to the `current` package row over to the future slots. */
export async function applyPackageEditToSlots(context, transaction, previous, current) {
  const now = context.clock.now();
  if (current.capacity !== previous.capacity) {
    const change = { previous: previous.capacity, current: current.capacity, now };
    await updateSlotCapacities(transaction, current.id, change);
  }
  if (current.duration_min !== previous.duration_min) {
    const change = { previous: previous.duration_min, current: current.duration_min, now };
    const period = await updateSlotDurations(transaction, current.id, change);
    if (period) await refreshSlotConflicts(transaction, current.guide_id, period);
  }
  if (current.pricing_unit !== previous.pricing_unit) {
    for (const slotId of await listOccupiedSlotIds(transaction, current.id, now)) {
      await syncSlotSeats(context, transaction, slotId);
    }
  }
  await regenerateSlots(transaction, current.guide_id, [current.id], now);
}

/** Call it after storing the new time zone. */
export async function applyTimeZoneToSlots(transaction, guideId, timeZone, now) {
  await retireSlotsOutsideTimeZone(transaction, guideId, timeZone, now);
  await updateSlotTimeZones(transaction, guideId, timeZone, now);
  await regenerateSlots(transaction, guideId, await listPackageIds(transaction, guideId), now);
}
