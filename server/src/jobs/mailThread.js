import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { POOL_NAMES, startWorkers } from './worker.js';

const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 8 };

/** An error on the thread ends the process, as one on the main thread does. */
async function startMailThread(config) {
  const thread = new Worker(new URL('./mailThreadEntry.js', import.meta.url), {
    workerData: config,
    resourceLimits: RESOURCE_LIMITS,
  });
  await once(thread, 'message');
  return function stopMailThread() {
    thread.postMessage('stop');
    return once(thread, 'exit');
  };
}

/**
 * Like startWorkers, with the mail jobs on a thread of their own, since composing an email would
 * delay requests. That thread builds its own context, with the real clock and no adapter.
 */
export async function startWorkersWithMailThread(context) {
  const otherPoolNames = POOL_NAMES.filter((poolName) => poolName !== 'mail');
  const [stopMailThread, stopWorkers] = await Promise.all([
    startMailThread(context.config),
    startWorkers(context, otherPoolNames),
  ]);
  return () => Promise.all([stopMailThread(), stopWorkers()]);
}
