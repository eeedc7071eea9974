import { runCommand } from '../src/cli/runCommand.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { startWorkers } from '../src/jobs/worker.js';
import { startServer, stopOnSignal } from '../src/server.js';
import { createDevApp } from './app.js';
import { createFakeClock } from './clock.js';
import { createDevContext, readDevConfig } from './context.js';
import { createDatabaseIfMissing } from './databases.js';
import { startMailbox } from './mailbox.js';
import { seedEmptyDatabase } from './seed/index.js';

async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to a role with CREATEDB; see the README.`,
      { cause: error },
    );
  }
  await migrateDatabase(databaseUrl);
}

async function startListening(app, context) {
  try {
    // Mail stays on this thread, where it follows the fake clock.
    return await startServer(app, context, startWorkers);
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${context.config.port} is in use. Stop the program that uses it, or set PORT to another one.`,
      { cause: error },
    );
  }
}

await runCommand(async () => {
  const mailbox = await startMailbox();
  const config = readDevConfig({ ...process.env, SMTP_URL: mailbox.url });
  await prepareDatabase(config.databaseUrl);

  const context = await createDevContext(config, { clock: createFakeClock() });
  if (process.env.SEED !== 'false') await seedEmptyDatabase(context);

  const app = createDevApp(context, mailbox);
  if (process.env.GATEWAY === 'false') context.paymentGateway = null;

  stopOnSignal(await startListening(app, context));
  console.log(`API listening at ${config.publicUrl}`);
});
