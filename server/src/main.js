import { loadAdapter, loadPaymentGateway } from './adapters/operatorModules.js';
import { createApp } from './app.js';
import { runCommand } from './cli/runCommand.js';
import { readConfig } from './config.js';
import { createContext } from './context.js';
import { deleteDeviceToken, listDeviceTokens } from './queries/notifications/deviceTokens.js';
import { startServer, stopOnSignal } from './server.js';
import { runStartupChecks } from './services/operations/startupChecks.js';

await runCommand(async () => {
  const config = readConfig();
  const context = createContext(config, { clock: { now: () => new Date() } });
  const { database, logger } = context;
  await runStartupChecks(context);

  context.paymentGateway = await loadPaymentGateway(context);
  if (!context.paymentGateway) {
    logger.warn('PAYMENT_GATEWAY_MODULE is not set: guides cannot connect payouts or be booked');
  }
  context.notifier = await loadAdapter(config.notifierModule, {
    logger,
    listDeviceTokens: (userId) => listDeviceTokens(database, userId),
    deleteDeviceToken: (token) => deleteDeviceToken(database, token),
  });

  stopOnSignal(await startServer(createApp(context), context));
  logger.info({ port: config.port }, 'listening');
});
