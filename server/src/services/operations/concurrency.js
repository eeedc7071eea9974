import pLimit from 'p-limit';

const CONCURRENCY = 8;

/**
 * Processes several items at a time, for work that a recurring job retries. One item's error is
 * logged and does not stop the others.
 */
export async function processConcurrently({ logger }, items, processItem) {
  await pLimit(CONCURRENCY).map(items, (item) =>
    processItem(item).catch((error) =>
      logger.warn({ err: error }, 'processing an item failed, and will be retried'),
    ),
  );
}
