import { pingDatabase } from '../../queries/operations/health.js';

export async function isDatabaseUp({ database, logger }) {
  try {
    await pingDatabase(database);
    return true;
  } catch (error) {
    logger.warn({ err: error }, 'the health check cannot reach the database');
    return false;
  }
}
