/**
 * Queues a task of src/jobs. Inside a transaction, the job exists only if that commits. The
 * payload is stored as it is, so it carries ids and never a secret.
 */
export async function enqueueJob(connection, taskName, payload) {
  await connection.query('SELECT FROM graphile_worker.add_job($1, $2)', [taskName, payload]);
}

/** Releases the jobs that a stopped worker pool left locked, which would otherwise wait 4 hours. */
export async function unlockWorkerJobs(connection, poolId) {
  await connection.query('SELECT graphile_worker.force_unlock_workers($1)', [[poolId]]);
}
