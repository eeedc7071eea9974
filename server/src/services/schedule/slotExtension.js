import { lockGuides } from '../../database/locks.js';
import { withTransaction } from '../../database/transactions.js';
import { MAX_FUTURE_SLOT_COUNT } from '../../domain/schedule/limits.js';
import {
  countFutureSlots,
  insertExtensionSlots,
  lockGuidesToExtend,
  markGuidesExtended,
} from '../../queries/schedule/slotGeneration.js';
import { markNewSlotConflicts } from './steps/slotSync.js';

// A batch holds its guides' locks, so its size bounds how long a booking can wait for one.
const EXTENSION_BATCH_SIZE = 50;

/** Returns the id of the batch's last guide, or undefined when no guide is left. */
function extendSlotBatch({ database, clock }, afterGuideId) {
  return withTransaction(database, async (connection) => {
    const now = clock.now();
    const limit = EXTENSION_BATCH_SIZE;
    const guideIds = await lockGuidesToExtend(connection, { afterGuideId, limit, now });
    if (guideIds.length === 0) return undefined;
    await lockGuides(connection, guideIds);
    const idsBelowLimit = (await countFutureSlots(connection, guideIds, now))
      .filter((row) => row.slot_count < MAX_FUTURE_SLOT_COUNT)
      .map((row) => row.guide_id);
    const periods = await insertExtensionSlots(connection, idsBelowLimit, now);
    await markNewSlotConflicts(connection, periods);
    await markGuidesExtended(connection, guideIds, now);
    return guideIds.at(-1);
  });
}

/** Generates every guide's slots for the days that have entered their booking windows. */
export async function extendSlots(context) {
  let lastGuideId;
  do {
    lastGuideId = await extendSlotBatch(context, lastGuideId);
  } while (lastGuideId);
}
