import { withTransaction } from '../../../database/transactions.js';
import { listPackageIds } from '../../../queries/catalog/packages.js';
import {
  recountSlotSeats,
  refreshSlotConflicts,
} from '../../../queries/schedule/slotAvailability.js';
import {
  filterPeriodsWithConflicts,
  insertExtensionSlots,
  insertPackageSlots,
  lockGuidesToExtend,
  retireSlotsOutsideTimeZone,
  retireStaleSlots,
} from '../../../queries/schedule/slotGeneration.js';
import {
  listOccupiedSlotIds,
  updateSlotCapacities,
  updateSlotDurations,
  updateSlotTimeZones,
} from '../../../queries/schedule/slotUpdates.js';

// A batch holds its guides' locks, so its size bounds how long a booking can wait for one.
const EXTENSION_BATCH_SIZE = 50;

/** New slots are inserted without conflicts, so only a period that has one needs a refresh. */
async function markNewSlotConflicts(connection, periods) {
  for (const period of await filterPeriodsWithConflicts(connection, periods)) {
    await refreshSlotConflicts(connection, period.guide_id, period);
  }
}

/** Makes the packages' future slots match their rules. Call it under the guide's lock. */
export async function regenerateSlots(connection, packageIds, now) {
  await retireStaleSlots(connection, packageIds, now);
  await markNewSlotConflicts(connection, await insertPackageSlots(connection, packageIds, now));
}

/** Carries an edit from the `previous` to the `current` package row over to the future slots. */
export async function applyPackageEditToSlots(connection, previous, current, now) {
  if (current.capacity !== previous.capacity) {
    const change = { previous: previous.capacity, current: current.capacity, now };
    await updateSlotCapacities(connection, current.id, change);
  }
  if (current.duration_min !== previous.duration_min) {
    const change = { previous: previous.duration_min, current: current.duration_min, now };
    const period = await updateSlotDurations(connection, current.id, change);
    if (period) await refreshSlotConflicts(connection, current.guide_id, period);
  }
  if (current.pricing_unit !== previous.pricing_unit) {
    for (const slotId of await listOccupiedSlotIds(connection, current.id, now)) {
      await recountSlotSeats(connection, slotId);
    }
  }
  await regenerateSlots(connection, [current.id], now);
}

/** Call it under the guide's lock, after storing the new time zone. */
export async function applyTimeZoneToSlots(connection, guideId, timeZone, now) {
  await retireSlotsOutsideTimeZone(connection, guideId, timeZone, now);
  await updateSlotTimeZones(connection, guideId, timeZone, now);
  await regenerateSlots(connection, await listPackageIds(connection, guideId), now);
}

/** Returns the id of the batch's last guide, or undefined when no guide is left. */
function extendSlotBatch({ database, clock }, afterGuideId) {
  return withTransaction(database, async (connection) => {
    const now = clock.now();
    const limit = EXTENSION_BATCH_SIZE;
    const guideIds = await lockGuidesToExtend(connection, { afterGuideId, limit, now });
    if (guideIds.length === 0) return undefined;
    await markNewSlotConflicts(connection, await insertExtensionSlots(connection, guideIds, now));
    return guideIds.at(-1);
  });
}

/** Generates every guide's slots from the last generated date to the horizon. */
export async function extendSlots(context) {
  let lastGuideId;
  do {
    lastGuideId = await extendSlotBatch(context, lastGuideId);
  } while (lastGuideId);
}
