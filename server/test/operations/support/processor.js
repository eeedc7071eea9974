import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/**
 * Serves the test's fake gateway over HTTP until the test ends, as a processor outside the server's
 * process. Returns the environment that connects src/main.js to it.
 */
export async function startProcessor(server) {
  const app = express();
  app.post('/:methodName', express.json(), async (req, res) => {
    try {
      res.json(await server.gateway[req.params.methodName](req.body));
    } catch ({ kind, message }) {
      res.status(400).json({ kind, message });
    }
  });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());

  return {
    PAYMENT_GATEWAY_MODULE: 'test/operations/support/processorAdapter.js',
    PROCESSOR_URL: `http://127.0.0.1:${httpServer.address().port}`,
  };
}
