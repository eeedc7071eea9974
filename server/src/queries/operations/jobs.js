/**
 * Queues a task of src/jobs. Inside a transaction, the job exists only if that commits. The
 * payload is stored as it is, so it carries ids and never a secret.
 */
export function enqueueJob(connection, taskName, payload) {
  return enqueueJobs(connection, [taskName], payload);
}

/** Like enqueueJob, for several tasks with one payload, in one round trip. */
export async function enqueueJobs(connection, taskNames, payload) {
  await connection.query({
    name: 'enqueue_jobs',
    text: 'SELECT FROM unnest($1::text[]) task_name, graphile_worker.add_job(task_name, $2)',
    values: [taskNames, payload],
  });
}

/** Releases the jobs that a stopped worker pool left locked, which would otherwise wait 4 hours. */
export async function unlockWorkerJobs(connection, poolId) {
  await connection.query('SELECT graphile_worker.force_unlock_workers($1)', [[poolId]]);
}
