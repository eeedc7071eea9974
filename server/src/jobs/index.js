import { Logger, parseCronItems } from 'graphile-worker';
import { accountTasks } from './accounts.js';
import { bookingTasks } from './bookings.js';
import { notificationTasks } from './notifications.js';
import { searchTasks } from './search.js';
import { slotTasks } from './slots.js';

const WORKER_CONCURRENCY = 4;

/**
 * A task with a cron `schedule` (UTC) recurs; one without is queued by enqueueJob. Several
 * processes may run tasks at once, and a failed job is retried, so each must be safe to repeat.
 * @type {Record<string, { schedule?: string, run: (context: object, payload: object) => Promise }>}
 */
export const TASKS = {
  ...bookingTasks,
  ...slotTasks,
  ...searchTasks,
  ...notificationTasks,
  ...accountTasks,
};

export function createWorkerOptions(context) {
  const taskEntries = Object.entries(TASKS).map(([name, task]) => [
    name,
    (payload) => task.run(context, payload),
  ]);
  return {
    pgPool: context.database,
    taskList: Object.fromEntries(taskEntries),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  };
}

export function listCronItems() {
  const cronItems = Object.entries(TASKS)
    .filter(([, task]) => task.schedule)
    .map(([name, task]) => ({ task: name, match: task.schedule, options: { maxAttempts: 3 } }));
  return parseCronItems(cronItems);
}
