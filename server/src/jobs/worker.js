import { setTimeout as sleep } from 'node:timers/promises';
import { releaseWorkerJobs } from '../services/operations/workerPools.js';
import { TASKS } from './index.js';
import { startRunner } from './runner.js';

const RESTART_DELAY_MS = 1000;

// No user waits for these pools' jobs, and every email and push would otherwise wake their workers.
const OPTIONS_BY_POOL_NAME = { default: { idlePauseMs: 1000 }, payments: { idlePauseMs: 1000 } };

/** Runs `tasks` until the returned function is called, and replaces a runner that has failed. */
async function startWorkerPool(context, tasks, options) {
  let isStopping = false;
  let runner = await startRunner(context, tasks, options);

  async function superviseRunner() {
    while (!isStopping) {
      await runner.failure;
      await runner.stop();
      await sleep(RESTART_DELAY_MS);
      if (isStopping) return;
      try {
        await releaseWorkerJobs(context, runner.poolId);
        runner = await startRunner(context, tasks, options);
      } catch (error) {
        context.logger.warn({ err: error }, 'restarting the job runner failed');
      }
    }
  }

  superviseRunner();
  return function stopWorkerPool() {
    isStopping = true;
    return runner.stop();
  };
}

/** The tasks that name no `workerPool` are under `default`. */
function groupTasksByWorkerPool() {
  const tasksByPoolName = {};
  for (const [name, task] of Object.entries(TASKS)) {
    const poolName = task.workerPool ?? 'default';
    tasksByPoolName[poolName] = { ...tasksByPoolName[poolName], [name]: task };
  }
  return tasksByPoolName;
}

/** Runs the jobs. The returned function finishes those in progress and stops. */
export async function startWorkers(context) {
  const stopFunctions = await Promise.all(
    Object.entries(groupTasksByWorkerPool()).map(([poolName, tasks]) =>
      startWorkerPool(context, tasks, OPTIONS_BY_POOL_NAME[poolName]),
    ),
  );
  return () => Promise.all(stopFunctions.map((stopWorkerPool) => stopWorkerPool()));
}
