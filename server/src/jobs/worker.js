import { setTimeout as sleep } from 'node:timers/promises';
import { releaseWorkerJobs } from '../services/operations/workerPools.js';
import { TASKS } from './index.js';
import { startRunner } from './runner.js';

const RESTART_DELAY_MS = 1000;

// No user waits for the paused pools' jobs, and every email and push would otherwise wake them.
const OPTIONS_BY_POOL_NAME = {
  default: { idlePauseMs: 1000 },
  payments: { idlePauseMs: 1000 },
  mail: {},
  push: {},
};

export const POOL_NAMES = Object.keys(OPTIONS_BY_POOL_NAME);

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

function listPoolTasks(poolName) {
  const entries = Object.entries(TASKS);
  return Object.fromEntries(
    entries.filter(([, task]) => (task.workerPool ?? 'default') === poolName),
  );
}

/** Runs the pools' jobs. The returned function finishes those in progress and stops. */
export async function startWorkers(context, poolNames = POOL_NAMES) {
  const stopFunctions = await Promise.all(
    poolNames.map((poolName) =>
      startWorkerPool(context, listPoolTasks(poolName), OPTIONS_BY_POOL_NAME[poolName]),
    ),
  );
  return () => Promise.all(stopFunctions.map((stopWorkerPool) => stopWorkerPool()));
}
