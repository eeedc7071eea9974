import { randomUUID } from 'node:crypto';
import { replaceDatabaseName } from '../../dev/databases.js';

const SERVER_URL =
  process.env.TEST_DATABASE_URL ?? process.env.DATABASE_URL ?? 'postgres://localhost:5432/postgres';

/** Returns the URL of a database that does not exist yet, on the configured server. */
export function generateDatabaseUrl() {
  return replaceDatabaseName(SERVER_URL, `trailhand_test_${randomUUID().slice(0, 8)}`);
}
