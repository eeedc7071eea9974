import pRetry from 'p-retry';
import { LOCK_NOT_AVAILABLE } from './errors.js';
import { acquireMutex } from './keyedMutex.js';
import { LOCK_TIMEOUT_MS } from './pool.js';
import { queryRow, queryRows } from './rows.js';
import { waitForPipeline, withTransaction } from './transactions.js';

class GuideLockTimeoutError extends Error {
  code = LOCK_NOT_AVAILABLE;

  constructor(guideId) {
    super(`another transaction holds the lock of guide ${guideId}`);
  }
}

const LOCK_RETRY_OPTIONS = {
  retries: Infinity,
  minTimeout: 25,
  maxTimeout: 800,
  maxRetryTime: LOCK_TIMEOUT_MS,
  shouldRetry: ({ error }) => error instanceof GuideLockTimeoutError,
};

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

async function lockGuide(transaction, guideId) {
  const query = { name: 'lock_guide', text: 'SELECT * FROM lock_guide($1)', values: [guideId] };
  const guideProfile = await queryRow(transaction, query).catch((error) => {
    throw error.code === LOCK_NOT_AVAILABLE ? new GuideLockTimeoutError(guideId) : error;
  });
  transaction.lockedGuideIds.add(guideId);
  return guideProfile;
}

/**
 * Runs `action(transaction, guideProfile)` in a transaction that first locks the guide's row. Every
 * booking or schedule change takes this lock and reads afterwards, which serializes seats, overlaps
 * and regeneration for one guide. `action` must not call the gateway or use another connection.
 *
 * Only one caller for each guide waits for the row, and only in short attempts. The others wait
 * without a connection, so neither a burst of requests nor a lock that is never released can
 * exhaust the pool. When the row stays locked for LOCK_TIMEOUT_MS, they all fail.
 *
 * @param {{ read?: (transaction: object) => Promise }} [options] `read` is one statement that is
 *   sent together with the lock's, and so runs as soon as the lock is held. Its result is the third
 *   argument of `action`.
 */
export async function withGuideLock(database, guideId, action, { read } = {}) {
  const mutex = await acquireMutex(guideId).catch(() => {
    throw new GuideLockTimeoutError(guideId);
  });

  async function lockAndRun(transaction) {
    const [guideProfile, readResult] = await waitForPipeline([
      lockGuide(transaction, guideId),
      read?.(transaction),
    ]);
    mutex.release();
    return action(transaction, guideProfile, readResult);
  }

  try {
    return await pRetry(() => withTransaction(database, lockAndRun), LOCK_RETRY_OPTIONS);
  } catch (error) {
    if (error instanceof GuideLockTimeoutError) mutex.rejectWaiters();
    throw error;
  } finally {
    mutex.release();
  }
}

/** Like withGuideLock, for a change that belongs to several guides. */
export function withGuideLocks(database, guideIds, action) {
  return withTransaction(database, async (transaction) => {
    await lockGuides(transaction, guideIds);
    return action(transaction);
  });
}
