/**
 * Queues a task of src/jobs. Inside a transaction, the job exists only if that commits. The
 * payload is stored as it is, so it carries ids and never a secret.
 */
export function enqueueJob(connection, taskName, payload) {
  return enqueueJobs(connection, [{ taskName, payload }]);
}

/**
 * Like enqueueJob, for several jobs in one statement.
 * @param {{ taskName: string, payload?: object, key?: string, runAt?: Date }[]} jobs A job takes its
 *   `key` from any other that has it. `runAt` is in wall-clock time.
 */
export async function enqueueJobs(connection, jobs) {
  if (jobs.length === 0) return;
  const specs = jobs.map(({ taskName, payload, key, runAt }) => ({
    identifier: taskName,
    payload,
    job_key: key,
    run_at: runAt,
  }));
  await connection.query({
    name: 'enqueue_jobs',
    text: `SELECT FROM graphile_worker.add_jobs(array(
             SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1)))`,
    values: [JSON.stringify(specs)],
  });
}

/** Releases the jobs that a stopped worker pool left locked, which would otherwise wait 4 hours. */
export async function unlockWorkerJobs(connection, poolId) {
  await connection.query('SELECT graphile_worker.force_unlock_workers($1)', [[poolId]]);
}

export async function upsertWorkerHeartbeat(connection, poolId) {
  await connection.query(
    `INSERT INTO worker_pools (id, heartbeat_at) VALUES ($1, now())
     ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`,
    [poolId],
  );
}

/**
 * Releases the jobs of every worker pool without a heartbeat in the last `timeoutSeconds`, and
 * deletes those pools. Heartbeats are in wall-clock time, not business time.
 */
export async function unlockAbandonedJobs(connection, timeoutSeconds) {
  await connection.query(
    `WITH deleted_pools AS (
       DELETE FROM worker_pools WHERE heartbeat_at < now() - make_interval(secs => $1)
     )
     SELECT graphile_worker.force_unlock_workers(array(
       SELECT locked_by FROM graphile_worker.jobs
       LEFT JOIN worker_pools ON worker_pools.id = jobs.locked_by
       WHERE coalesce(heartbeat_at, locked_at) < now() - make_interval(secs => $1)))`,
    [timeoutSeconds],
  );
}
