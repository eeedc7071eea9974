import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run } from 'graphile-worker';
import { releaseWorkerJobs } from '../services/operations/maintenance.js';
import { createWorkerOptions, listCronItems } from './index.js';

const RESTART_DELAY_MS = 1000;
const POLL_ERROR_EVENT = 'worker:getJob:error';
const POLL_EVENTS = ['job:start', 'worker:getJob:empty', POLL_ERROR_EVENT];

// Without a batch delay graphile-worker does not await the query that records a job's result. A
// shutdown would then skip that query, and its failure would be an unhandled rejection.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/**
 * `failure` resolves on the two database errors from which a runner does not recover: in its first
 * poll, and while it records a job's result.
 */
async function startRunner(context) {
  const events = new EventEmitter();
  const poolCreation = once(events, 'pool:create');
  const fatalError = once(events, 'pool:fatalError');
  const firstPoll = Promise.race(POLL_EVENTS.map((name) => once(events, name).then(() => name)));

  const options = { ...createWorkerOptions(context), parsedCronItems: listCronItems() };
  const runner = await run({ ...options, events, preset: PRESET });
  const [{ workerPool }] = await poolCreation;
  const hasPollFailed = (await firstPoll) === POLL_ERROR_EVENT;
  return {
    poolId: workerPool.id,
    failure: hasPollFailed ? Promise.resolve() : fatalError,
    // stop() rejects when the runner is already stopping.
    stop: () => runner.stop().catch(() => {}),
  };
}

/** Runs the jobs until stop() is called, and replaces a runner that a database outage has ended. */
export async function startWorker(context) {
  let isStopping = false;
  let runner = await startRunner(context);

  async function superviseRunner() {
    while (!isStopping) {
      await runner.failure;
      // The shutdown of a failed runner does not always settle, so it is not awaited.
      runner.stop();
      await sleep(RESTART_DELAY_MS);
      if (isStopping) return;
      try {
        await releaseWorkerJobs(context, runner.poolId);
        runner = await startRunner(context);
      } catch (error) {
        context.logger.warn({ err: error }, 'restarting the job runner failed');
      }
    }
  }

  superviseRunner();
  return {
    stop() {
      isStopping = true;
      return Promise.race([runner.stop(), runner.failure]);
    },
  };
}
