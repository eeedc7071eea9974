import {
  unlockAbandonedJobs,
  unlockWorkerJobs,
  upsertWorkerHeartbeat,
} from '../../queries/operations/jobs.js';

export const HEARTBEAT_INTERVAL_MS = 15_000;
const HEARTBEAT_TIMEOUT_SECONDS = 60;

/** Records that the pool is running, and releases the jobs of the pools of killed processes. */
export async function recordHeartbeat({ database }, poolId) {
  await upsertWorkerHeartbeat(database, poolId);
  await unlockAbandonedJobs(database, HEARTBEAT_TIMEOUT_SECONDS);
}

export function releaseWorkerJobs({ database }, poolId) {
  return unlockWorkerJobs(database, poolId);
}
