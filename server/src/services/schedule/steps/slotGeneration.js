import { assertFutureSlotCount } from '../../../domain/schedule/limits.js';
import { listPackageIds } from '../../../queries/catalog/packages.js';
import { refreshSlotConflicts } from '../../../queries/schedule/slotAvailability.js';
import { countFutureSlots } from '../../../queries/schedule/slotGeneration.js';
import { listOccupiedSlotIds } from '../../../queries/schedule/slotUpdates.js';
import { updateTimeBlockZones } from '../../../queries/schedule/timeBlocks.js';
import { syncSlotSeats } from './slotSeats.js';
import { syncPackageSlots } from './slotSync.js';

const ALL_TIME = { starts_at: '-infinity', ends_at: 'infinity' };

/** Returns the result of `addSlots()`, or throws when it took the guide past the slot limit. */
export async function withSlotLimit(transaction, guideId, now, addSlots) {
  const [before] = await countFutureSlots(transaction, [guideId], now);
  const result = await addSlots();
  const [after] = await countFutureSlots(transaction, [guideId], now);
  assertFutureSlotCount(after.slot_count, before.slot_count);
  return result;
}

/** Runs syncPackageSlots for packages that the guide has just created or edited. */
export function regenerateSlots(transaction, guideId, packageIds, now) {
  return withSlotLimit(transaction, guideId, now, () =>
    syncPackageSlots(transaction, guideId, packageIds, now),
  );
}

/** Carries an edit from the `previous` to the `current` package row over to the future slots. */
export async function applyPackageEditToSlots(context, transaction, previous, current) {
  const now = context.clock.now();
  await regenerateSlots(transaction, current.guide_id, [current.id], now);
  if (current.buffer_min !== previous.buffer_min) {
    await refreshSlotConflicts(transaction, current.guide_id, ALL_TIME);
  }
  if (current.pricing_unit !== previous.pricing_unit) {
    const slotIds = await listOccupiedSlotIds(transaction, current.id, now);
    await syncSlotSeats(context, transaction, slotIds);
  }
}

/** Call it after storing the new time zone. `previousProfile` is the row before that change. */
export async function applyTimeZoneToSlots(transaction, previousProfile, now) {
  const { user_id: guideId, time_zone: previousTimeZone } = previousProfile;
  await updateTimeBlockZones(transaction, guideId, previousTimeZone);
  await syncPackageSlots(transaction, guideId, await listPackageIds(transaction, guideId), now);
  await refreshSlotConflicts(transaction, guideId, ALL_TIME);
}
