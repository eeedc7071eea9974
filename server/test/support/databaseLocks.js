import { expect, onTestFinished } from 'vitest';
import { waitUntil } from './polling.js';

const COUNT_WAITING_QUERIES = `
  SELECT count(*) FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))`;

async function holdLock(server, text, values) {
  const connection = await server.database.connect();
  onTestFinished(() => connection.release(true));
  await connection.query('BEGIN');
  await connection.query(text, values);

  return {
    waitForWriter: () =>
      waitUntil(async () => {
        const [{ count }] = await server.queryRows(COUNT_WAITING_QUERIES, [connection.processID]);
        expect(count).toBeGreaterThan(0);
      }),
    release: () => connection.query('COMMIT'),
  };
}

/**
 * Blocks writes to a table, which keeps another process's request or job in progress.
 * `waitForWriter()` resolves once a query waits for the lock.
 */
export function lockTable(server, tableName) {
  return holdLock(server, `LOCK TABLE ${tableName} IN SHARE MODE`);
}

/** Like lockTable, for the rows that withGuideLock takes. */
export function lockGuideRows(server, guideIds) {
  const text = 'SELECT FROM guide_profiles WHERE user_id = ANY ($1) FOR UPDATE';
  return holdLock(server, text, [guideIds]);
}
