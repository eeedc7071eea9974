import { runTaskListOnce } from 'graphile-worker';
import { queryRows } from '../src/database/rows.js';
import { TASKS } from '../src/jobs/index.js';
import { createTaskList, createWorkerLogger } from '../src/jobs/taskList.js';

/** Runs the jobs in the queue, those waiting for a retry included, and waits for them. */
export async function runQueuedJobs(context) {
  const taskList = createTaskList(context, TASKS);
  const logger = createWorkerLogger(context.logger);
  const connection = await context.database.connect();
  try {
    let jobs = await queryRows(connection, 'SELECT id FROM graphile_worker.jobs');
    let previousCount;
    // A delivery that runs before the recipient's previous one queues itself again.
    do {
      previousCount = jobs.length;
      await connection.query('SELECT graphile_worker.reschedule_jobs($1, now())', [
        jobs.map((job) => job.id),
      ]);
      await runTaskListOnce({ logger, noHandleSignals: true }, taskList, connection).promise;
      jobs = await queryRows(connection, 'SELECT id FROM graphile_worker.jobs WHERE attempts = 0');
    } while (jobs.length > 0 && jobs.length < previousCount);
  } finally {
    connection.release();
  }
}

/** Runs every recurring task now instead of on its schedule. */
export async function runRecurringJobs(context) {
  for (const task of Object.values(TASKS)) {
    if (task.schedule) await task.run(context, {});
  }
}

export async function runDueJobs(context) {
  await runRecurringJobs(context);
  await runQueuedJobs(context);
}
