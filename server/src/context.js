import { createLogger } from './adapters/logger.js';
import { createMailer } from './adapters/mailer.js';
import { createPasswordHasher } from './adapters/passwordHasher.js';
import { createPhotoStorage } from './adapters/photoStorage.js';
import { createRateLimiter } from './adapters/rateLimiter.js';
import { createDatabase } from './database/pool.js';

/**
 * Builds the dependencies that every service function receives as its first argument. The entry
 * point adds `paymentGateway` and `notifier`, which stay null when none is configured.
 */
export function createContext(config, { clock, logger = createLogger(config.logLevel) }) {
  const database = createDatabase({
    databaseUrl: config.databaseUrl,
    poolSize: config.databasePoolSize,
    logger,
  });
  return {
    config,
    clock,
    logger,
    database,
    mailer: createMailer(config),
    passwordHasher: createPasswordHasher(),
    photoStorage: createPhotoStorage(config.photoDirectory),
    rateLimiter: createRateLimiter(database),
    paymentGateway: null,
    notifier: null,
  };
}

export async function closeContext(context) {
  await context.passwordHasher.close();
  await context.database.end();
}
