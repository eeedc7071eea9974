import { once } from 'node:events';
import { promisify } from 'node:util';
import { createHttpServer } from './adapters/httpServer.js';
import { closeContext } from './context.js';
import { startWorker } from './jobs/worker.js';

const IDLE_CONNECTION_SWEEP_MS = 100;

/**
 * Serves `app` and runs the jobs. The returned function finishes the work in progress and stops.
 */
export async function startServer(app, context) {
  const httpServer = createHttpServer(app).listen(context.config.port, context.config.host);
  await once(httpServer, 'listening');
  const worker = await startWorker(context);

  return async function stopServer() {
    // close() waits for keep-alive connections, which become idle as their responses finish.
    const sweepTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CONNECTION_SWEEP_MS,
    );
    await Promise.all([promisify(httpServer.close).call(httpServer), worker.stop()]);
    clearInterval(sweepTimer);
    await closeContext(context);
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
