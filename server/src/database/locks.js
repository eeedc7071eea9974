import { acquireMutex } from './keyedMutex.js';
import { queryRow } from './rows.js';
import { withTransaction } from './transactions.js';

/**
 * Runs `action(connection, guideProfile)` in a transaction that first locks the guide's row. Every
 * booking or schedule change takes this lock and reads afterwards, which serializes seats, overlaps
 * and regeneration for one guide. `action` must not call the gateway or use another connection.
 */
export async function withGuideLock(database, guideId, action) {
  // Only one caller at a time waits for the row. The others wait without a connection, so a burst
  // of requests for one guide cannot exhaust the pool.
  const releaseMutex = await acquireMutex(guideId);
  return withTransaction(database, async (connection) => {
    const guideProfile = await queryRow(connection, {
      name: 'lock_guide',
      text: 'SELECT * FROM guide_profiles WHERE user_id = $1 FOR NO KEY UPDATE',
      values: [guideId],
    });
    releaseMutex();
    return action(connection, guideProfile);
  }).finally(releaseMutex);
}
