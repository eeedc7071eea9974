import { createLogger } from './adapters/logger.js';
import { createMailer } from './adapters/mailer.js';
import { createPasswordHasher } from './adapters/passwordHasher.js';
import { createPhotoStorage } from './adapters/photoStorage.js';
import { createRateLimiter } from './adapters/rateLimiter.js';
import { createSpreadsheetReader } from './adapters/spreadsheetReader.js';
import { createDatabase } from './database/pool.js';
import { MINUTE_MS } from './domain/time.js';
import { createSessionUserLoader } from './queries/accounts/sessions.js';

const BATCH_POOL_OPTIONS = { poolSize: 4, minPoolSize: 0, timeoutMs: 5 * MINUTE_MS };

/**
 * Builds the dependencies that every service function receives as its first argument. The entry
 * point adds `paymentGateway` and `notifier`, which stay null when none is configured.
 */
export function createContext(config, { clock, logger = createLogger(config.logLevel) }) {
  const { databaseUrl } = config;
  const database = createDatabase({
    databaseUrl,
    poolSize: config.databasePoolSize,
    timeoutMs: config.databaseTimeoutMs,
    logger,
  });
  return {
    config,
    clock,
    logger,
    database,
    /** For long statements: maintenance jobs, imports and exports. */
    batchDatabase: createDatabase({ databaseUrl, ...BATCH_POOL_OPTIONS, logger }),
    mailer: createMailer(config),
    passwordHasher: createPasswordHasher(),
    photoStorage: createPhotoStorage(config.photoDirectory),
    rateLimiter: createRateLimiter(database),
    sessionUserLoader: createSessionUserLoader(database),
    spreadsheetReader: createSpreadsheetReader(),
    paymentGateway: null,
    notifier: null,
  };
}

export async function closeContext(context) {
  await Promise.all([
    context.mailer.close(),
    context.passwordHasher.close(),
    context.spreadsheetReader.close(),
  ]);
  await Promise.all([context.database.end(), context.batchDatabase.end()]);
}
