import { EventEmitter, once } from 'node:events';
import { parseCronItems, run } from 'graphile-worker';
import { createDatabase } from '../database/pool.js';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat } from '../services/operations/workerPools.js';
import { createFetchThrottle } from './fetchThrottle.js';
import { createTaskList, createWorkerLogger } from './taskList.js';

const WORKER_COUNT = 4;
// One connection listens for new jobs, and the other fetches them and records their results.
const QUEUE_POOL_SIZE = 2;

// Without a batch delay graphile-worker does not await the query that records a job's result. A
// shutdown would then skip that query, and its failure would be an unhandled rejection. The jobs
// that end within the delay share that query.
// `localQueue` stays off: in 0.17.3, stopping a pool that holds prefetched jobs aborts the running
// ones.
const PRESET = { worker: { completeJobBatchDelay: 50, failJobBatchDelay: 0 } };

/** A queue runs one job at a time across all processes, and a key keeps at most one waiting. */
export function listCronItems(tasks) {
  const cronItems = Object.entries(tasks)
    .filter(([, task]) => task.schedule)
    .map(([name, task]) => ({
      task: name,
      match: task.schedule,
      options: { queueName: name, jobKey: name, maxAttempts: 3 },
    }));
  return parseCronItems(cronItems);
}

/** Returns a function that resolves once no job is running. */
function trackRunningJobs(events) {
  const runningJobIds = new Set();
  events.on('job:start', ({ job }) => runningJobIds.add(job.id));
  events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));
  return async function waitForRunningJobs() {
    while (runningJobIds.size > 0) await once(events, 'job:complete');
  };
}

/** Sends the first heartbeat, and returns the timer that sends the others. */
async function startHeartbeat(context, poolId) {
  const sendHeartbeat = () =>
    recordHeartbeat(context, poolId).catch((error) =>
      context.logger.warn({ err: error }, 'recording the heartbeat of a worker pool failed'),
    );
  await sendHeartbeat();
  return setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
}

/**
 * Runs `tasks` in one graphile-worker pool. `failure` resolves when a query of the queue fails:
 * graphile-worker does not recover from some such errors, and reuses a connection that timed out.
 * @param {{ idlePauseMs?: number }} [options] How long the runner ignores new jobs once it is idle.
 */
export async function startRunner(context, tasks, { idlePauseMs } = {}) {
  const { config, logger } = context;
  const queueDatabase = createDatabase({
    databaseUrl: config.databaseUrl,
    poolSize: QUEUE_POOL_SIZE,
    timeoutMs: config.databaseTimeoutMs,
    // A lost lock or result only repeats a job, and requests would queue behind these disk writes.
    isCommitSynchronous: false,
    logger,
  });
  const events = new EventEmitter();
  const poolCreation = once(events, 'pool:create');
  const failure = Promise.race([
    once(events, 'worker:getJob:error'),
    once(events, 'pool:fatalError'),
  ]);
  const waitForRunningJobs = trackRunningJobs(events);

  const runner = await run({
    pgPool: queueDatabase,
    taskList: createTaskList(context, tasks),
    parsedCronItems: listCronItems(tasks),
    concurrency: WORKER_COUNT,
    forbiddenFlags: idlePauseMs ? createFetchThrottle(events, idlePauseMs) : null,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    events,
    preset: PRESET,
  }).catch((error) => {
    queueDatabase.end();
    throw error;
  });
  const [{ workerPool }] = await poolCreation;
  const heartbeatTimer = await startHeartbeat(context, workerPool.id);

  async function stopRunner() {
    // stop() rejects when the runner is already stopping, and may never settle after a failure.
    await Promise.race([runner.stop().catch(() => {}), failure]);
    await waitForRunningJobs();
    clearInterval(heartbeatTimer);
    // A frozen connection would delay end() until its timeout, so it is not awaited.
    queueDatabase.end();
  }

  let stopPromise;
  return { poolId: workerPool.id, failure, stop: () => (stopPromise ??= stopRunner()) };
}
