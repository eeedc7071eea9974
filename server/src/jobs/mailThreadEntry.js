import { once } from 'node:events';
import { parentPort, workerData as config } from 'node:worker_threads';
import { closeContext, createContext } from '../context.js';
import { startWorkers } from './worker.js';

const context = createContext(config, { clock: { now: () => new Date() } });
const stopWorkers = await startWorkers(context, ['mail']);
parentPort.postMessage('started');

await once(parentPort, 'message');
await stopWorkers();
await closeContext(context);
// This ends only the thread, which the queue's closing connections would otherwise keep alive.
process.exit();
