import { accountTasks } from './accounts.js';
import { bookingTasks } from './bookings.js';
import { messageTasks } from './messages.js';
import { notificationTasks } from './notifications.js';
import { searchTasks } from './search.js';
import { slotTasks } from './slots.js';

/**
 * Several processes may run tasks at once, and a failed job is retried, so each task must be safe
 * to repeat.
 * @typedef {object} Task
 * @property {(context: object, payload: object) => Promise} run
 * @property {string} [schedule] A cron expression in UTC. A recurring task never overlaps itself.
 *   A task without one is queued by enqueueJob.
 * @property {'payments' | 'mail' | 'push'} [workerPool] The external service that the task calls.
 *   Each has its own workers, so one that hangs delays no other.
 */

/** @type {Record<string, Task>} */
export const TASKS = {
  ...bookingTasks,
  ...slotTasks,
  ...searchTasks,
  ...notificationTasks,
  ...messageTasks,
  ...accountTasks,
};
