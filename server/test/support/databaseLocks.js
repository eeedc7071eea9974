import { expect, onTestFinished } from 'vitest';
import { waitUntil } from './polling.js';

const COUNT_WAITING_QUERIES = `
  SELECT count(*) FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))`;

/**
 * Blocks writes to a table, which keeps another process's request or job in progress.
 * `waitForWriter()` resolves once a query waits for the lock.
 */
export async function lockTable(server, tableName) {
  const connection = await server.database.connect();
  onTestFinished(() => connection.release(true));
  await connection.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);

  return {
    waitForWriter: () =>
      waitUntil(async () => {
        const [{ count }] = await server.queryRows(COUNT_WAITING_QUERIES, [connection.processID]);
        expect(count).toBeGreaterThan(0);
      }),
    release: () => connection.query('COMMIT'),
  };
}
