import { once } from 'node:events';
import { promisify } from 'node:util';
import pTimeout from 'p-timeout';
import { createHttpServer } from './adapters/httpServer.js';
import { closeContext } from './context.js';
import { startWorkersWithMailThread } from './jobs/mailThread.js';

const IDLE_CONNECTION_SWEEP_MS = 100;
// A shutdown waits this much longer than one gateway call can take.
const SHUTDOWN_MARGIN_MS = 5000;

/**
 * Serves `app` and runs the jobs. The returned function finishes the work in progress and stops.
 * Work that outlasts its timeout is abandoned, and the jobs of another process complete it.
 */
export async function startServer(app, context, startJobs = startWorkersWithMailThread) {
  const httpServer = createHttpServer(app).listen(context.config.port, context.config.host);
  await once(httpServer, 'listening');
  const stopWorkers = await startJobs(context);

  async function finishWork() {
    // close() waits for keep-alive connections, which become idle as their responses finish.
    const sweepTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CONNECTION_SWEEP_MS,
    );
    await Promise.all([promisify(httpServer.close).call(httpServer), stopWorkers()]);
    clearInterval(sweepTimer);
    await closeContext(context);
  }

  return function stopServer() {
    return pTimeout(finishWork(), {
      milliseconds: context.config.adapterTimeoutMs + SHUTDOWN_MARGIN_MS,
      fallback: () => context.logger.warn('the shutdown timed out with work in progress'),
    });
  };
}

export function stopOnSignal(stop) {
  let stopPromise;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopPromise ??= stop().then(() => process.exit(0));
    });
  }
}
