import { fileURLToPath } from 'node:url';
import { readConfig } from '../src/config.js';
import { createContext } from '../src/context.js';
import { createFakePaymentGateway } from './gateway/index.js';
import { createFakeNotifier } from './notifier.js';

/** Reads the configuration with development defaults for the variables that production requires. */
export function readDevConfig(environment) {
  return readConfig({
    DATABASE_URL: 'postgres://localhost:5432/trailhand_development',
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 4000}`,
    MAIL_FROM: 'Trailhand <hello@trailhand.test>',
    OPERATOR_EMAIL: 'operator@trailhand.test',
    PHOTO_DIRECTORY: fileURLToPath(new URL('../storage', import.meta.url)),
    DATABASE_TIMEOUT_MS: '60000',
    SIGN_IN_LIMIT_PER_IP: '1000000',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}

/** The production context with the fakes handed in. */
export async function createDevContext(config, dependencies) {
  const context = createContext(config, dependencies);
  context.paymentGateway = await createFakePaymentGateway(context);
  context.notifier = createFakeNotifier();
  return context;
}
