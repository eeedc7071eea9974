import { insertRow } from '../../src/database/rows.js';
import { enqueueJob } from '../../src/queries/operations/jobs.js';
import { createClient } from './factories.js';

/** The table that the probe job writes. */
export const PROBE_TABLE = 'idempotency_keys';

/** Inserts an expired row, whose deletion shows that the cleanup job has run. */
export async function createProbeJob(server) {
  const user = await createClient(server);
  await insertRow(server.database, PROBE_TABLE, {
    user_id: user.id,
    key: 'probe',
    request_hash: 'probe',
    created_at: new Date(0),
  });
  return {
    enqueue: () => enqueueJob(server.database, 'delete_expired_records'),
    hasRun: async () => (await server.queryRows(`SELECT FROM ${PROBE_TABLE}`)).length === 0,
  };
}
