import { pathToFileURL } from 'node:url';
import { PaymentGatewayError } from './adapters/paymentGateway.js';
import { createApp } from './app.js';
import { runCommand } from './cli/runCommand.js';
import { readConfig } from './config.js';
import { createContext } from './context.js';
import { listDeviceTokens } from './queries/notifications/deviceTokens.js';
import { startServer, stopOnSignal } from './server.js';

/** Calls the default export of the operator's module; see docs/adapters.md. */
async function loadAdapter(modulePath, dependencies) {
  if (!modulePath) return null;
  const { default: createAdapter } = await import(pathToFileURL(modulePath));
  return createAdapter(dependencies);
}

await runCommand(async () => {
  const config = readConfig();
  const context = createContext(config, { clock: { now: () => new Date() } });
  const { database, logger } = context;

  context.paymentGateway = await loadAdapter(config.paymentGatewayModule, {
    logger,
    PaymentGatewayError,
  });
  context.notifier = await loadAdapter(config.notifierModule, {
    logger,
    listDeviceTokens: (userId) => listDeviceTokens(database, userId),
  });

  stopOnSignal(await startServer(createApp(context), context));
  logger.info({ port: config.port }, 'listening');
});
