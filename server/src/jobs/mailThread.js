import { Piscina } from 'piscina';
import { POOL_NAMES, startWorkers } from './worker.js';

/** An uncaught error on the thread ends the process, as one on the main thread does. */
async function startMailThread(config) {
  const pool = new Piscina({
    filename: new URL('./mailWorker.js', import.meta.url).href,
    name: 'startMailJobs',
    minThreads: 1,
    maxThreads: 1,
    // The thread would otherwise block between these two calls, and run no job.
    atomics: 'disabled',
    niceIncrement: 10,
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  await pool.run(config);
  return async function stopMailThread() {
    await pool.run(null, { name: 'stopMailJobs' });
    await pool.destroy();
  };
}

/**
 * Like startWorkers, with the mail jobs on a low-priority thread, since composing an email would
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
