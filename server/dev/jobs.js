import { runTaskListOnce } from 'graphile-worker';
import { TASKS } from '../src/jobs/index.js';
import { createTaskList, createWorkerLogger } from '../src/jobs/taskList.js';

/** Runs the jobs in the queue, those waiting for a retry included, and waits for them. */
export async function runQueuedJobs(context) {
  const taskList = createTaskList(context, TASKS);
  const logger = createWorkerLogger(context.logger);
  const connection = await context.database.connect();
  try {
    await connection.query(
      'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), now())',
    );
    await runTaskListOnce({ logger, noHandleSignals: true }, taskList, connection).promise;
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
