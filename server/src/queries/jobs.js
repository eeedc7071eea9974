/**
 * Queues a task of src/jobs. Inside a transaction, the job exists only if that commits. The
 * payload is stored as it is, so it carries ids and never a secret.
 */
export async function enqueueJob(connection, taskName, payload) {
  await connection.query('SELECT FROM graphile_worker.add_job($1, $2)', [taskName, payload]);
}
