import { lockGuides } from '../../database/locks.js';
import { withTransaction } from '../../database/transactions.js';
import { insertExtensionSlots, lockGuidesToExtend } from '../../queries/schedule/slotGeneration.js';
import { markNewSlotConflicts } from './steps/slotGeneration.js';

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
