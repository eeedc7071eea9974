import pTimeout from 'p-timeout';
import { pingDatabase } from '../../queries/operations/health.js';

const HEALTH_TIMEOUT_MS = 5000;

export async function isDatabaseUp({ database, logger }) {
  try {
    await pTimeout(pingDatabase(database), { milliseconds: HEALTH_TIMEOUT_MS });
    return true;
  } catch (error) {
    logger.warn({ err: error }, 'the health check cannot reach the database');
    return false;
  }
}
