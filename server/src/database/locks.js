import { acquireMutex } from './keyedMutex.js';
import { queryRows } from './rows.js';
import { withTransaction } from './transactions.js';

/**
 * Locks the guides' rows until the transaction ends, and returns them. Locking in id order, in one
 * call, prevents a deadlock between two transactions that lock several guides.
 * @param {import('./transactions.js').Transaction} transaction
 */
export async function lockGuides(transaction, guideIds) {
  if (!transaction.lockedGuideIds) throw new Error('lockGuides requires a transaction');
  const guideProfiles = await queryRows(transaction, {
    name: 'lock_guides',
    text: `SELECT * FROM guide_profiles WHERE user_id = ANY((SELECT $1::uuid[])::uuid[])
           ORDER BY user_id FOR NO KEY UPDATE`,
    values: [guideIds],
  });
  guideIds.forEach((guideId) => transaction.lockedGuideIds.add(guideId));
  return guideProfiles;
}

/** Throws unless `transaction` holds the guide's lock, which rolls back whatever it wrote. */
export function assertGuideLock(transaction, guideId) {
  if (!transaction.lockedGuideIds?.has(guideId)) {
    throw new Error(`the transaction does not hold the lock of guide ${guideId}`);
  }
}

/**
 * Runs `action(transaction, guideProfile)` in a transaction that first locks the guide's row. Every
 * booking or schedule change takes this lock and reads afterwards, which serializes seats, overlaps
 * and regeneration for one guide. `action` must not call the gateway or use another connection.
 */
export async function withGuideLock(database, guideId, action) {
  // Only one caller at a time waits for the row. The others wait without a connection, so a burst
  // of requests for one guide cannot exhaust the pool.
  const releaseMutex = await acquireMutex(guideId);
  return withTransaction(database, async (transaction) => {
    const [guideProfile] = await lockGuides(transaction, [guideId]);
    releaseMutex();
    return action(transaction, guideProfile);
  }).finally(releaseMutex);
}
