import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createFakeClock } from '../../dev/clock.js';
import { createDevContext, readDevConfig } from '../../dev/context.js';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { DEFAULT_GATEWAY_SETTINGS } from '../../dev/gateway/index.js';
import { runDueJobs, runQueuedJobs, runRecurringJobs } from '../../dev/jobs.js';
import { startMailbox } from '../../dev/mailbox.js';
import { createHttpServer } from '../../src/adapters/httpServer.js';
import { createLogger } from '../../src/adapters/logger.js';
import { createApp } from '../../src/app.js';
import { closeContext } from '../../src/context.js';
import { queryRows } from '../../src/database/rows.js';
import { createValidator } from '../../src/middleware/validation.js';
import { createApiClient } from './apiClient.js';
import { generateDatabaseUrl } from './databases.js';

/** Every test starts on Monday 1 February 2027, with the clock stopped. */
export const START_TIME = '2027-02-01T12:00:00.000Z';

/**
 * DELETE is many times faster than TRUNCATE on small tables. One statement empties them all, because
 * bookings and checkouts refer to each other.
 */
const RESET_DATABASE = `
  DO $$
  BEGIN
    -- complete_jobs skips the jobs that a killed process left locked.
    PERFORM graphile_worker.force_unlock_workers(array(SELECT locked_by FROM graphile_worker.jobs));
    PERFORM graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs));
    IF EXISTS (SELECT FROM payments) THEN TRUNCATE payments CASCADE; END IF;
    EXECUTE (
      SELECT format('WITH %s SELECT', string_agg(
        format('deleted_%s AS (DELETE FROM %s)', relid, relid::regclass), ', '))
      FROM pg_stat_user_tables
      WHERE schemaname IN ('public', 'fake_gateway') AND relname <> 'migrations');
  END $$`;

// The files of one worker share it, so that each operation's schemas are compiled once.
const validator = createValidator({ validateResponses: true, validateApiSpec: true });

function createTestLogger(logLines) {
  return createLogger('info', {
    write(line) {
      logLines.push(line);
      if (line.includes('"request failed"')) console.error(JSON.parse(line).err.stack);
    },
  });
}

/**
 * Runs the real app over HTTP for one test file, on its own database, which is emptied before each
 * test. Responses are validated against openapi.yaml. `environment` overrides the configuration.
 */
export function useTestServer(environment = {}) {
  const server = { logLines: [] };
  let httpServer;

  beforeAll(async () => {
    const mailbox = await startMailbox();
    const config = readDevConfig({
      DATABASE_URL: generateDatabaseUrl(),
      PUBLIC_URL: 'https://trailhand.test',
      SMTP_URL: mailbox.url,
      PHOTO_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'trailhand-photos-')),
      ...environment,
    });
    await createDatabaseIfMissing(config.databaseUrl, { templateName: inject('templateName') });
    const clock = createFakeClock(() => 0);
    const logger = createTestLogger(server.logLines);
    const context = await createDevContext(config, { clock, logger });
    httpServer = createHttpServer(createApp(context, { validator }));
    httpServer.listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    const url = `http://127.0.0.1:${httpServer.address().port}`;

    Object.assign(server, {
      context,
      clock,
      mailbox,
      url,
      database: context.database,
      gateway: context.paymentGateway,
      notifier: context.notifier,
      /** A signed-out visitor's client. */
      api: createApiClient(url),
      queryRows: (text, values) => queryRows(context.database, text, values),
      runQueuedJobs: () => runQueuedJobs(context),
      runRecurringJobs: () => runRecurringJobs(context),
      runDueJobs: () => runDueJobs(context),
    });
  });

  server.reset = async () => {
    await server.database.query(RESET_DATABASE);
    server.clock.set(START_TIME);
    server.context.paymentGateway = server.gateway;
    server.context.notifier = server.notifier;
    server.gateway.clearFaults();
    server.logLines.length = 0;
    Object.assign(server.gateway.settings, DEFAULT_GATEWAY_SETTINGS);
    Object.assign(server.mailbox, { messages: [], isFailing: false });
    Object.assign(server.notifier, { messages: [], isFailing: false });
  };
  beforeEach(server.reset);

  afterAll(async () => {
    const { config } = server.context;
    httpServer.close();
    await Promise.all([
      server.mailbox.close(),
      server.gateway.close(),
      closeContext(server.context),
    ]);
    await dropDatabase(config.databaseUrl);
    await rm(config.photoDirectory, { recursive: true });
  });

  return server;
}
