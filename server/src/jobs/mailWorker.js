// The functions that run on the thread of mailThread.js.

import { closeContext, createContext } from '../context.js';
import { startWorkers } from './worker.js';

let context;
let stopWorkers;

export async function startMailJobs(config) {
  context = createContext(config, { clock: { now: () => new Date() } });
  stopWorkers = await startWorkers(context, ['mail']);
}

export async function stopMailJobs() {
  await stopWorkers();
  await closeContext(context);
}
