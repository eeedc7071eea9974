import { Logger } from 'graphile-worker';
import { createJobMailer } from '../adapters/mailer.js';
import { limitNotifier } from '../adapters/notifier.js';

function createTaskContext(context, task, job) {
  const { config, notifier } = context;
  return {
    ...context,
    database: task.workerPool ? context.database : context.batchDatabase,
    mailer: createJobMailer(context, job),
    notifier: notifier && limitNotifier(notifier, config.adapterTimeoutMs),
  };
}

/**
 * Returns graphile-worker's `taskList`.
 * @param {Record<string, import('./index.js').Task>} tasks
 */
export function createTaskList(context, tasks) {
  const entries = Object.entries(tasks).map(([name, task]) => [
    name,
    (payload, { job }) => task.run(createTaskContext(context, task, job), payload),
  ]);
  return Object.fromEntries(entries);
}

export function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => {
    logger[level === 'error' ? 'error' : 'debug'](message);
  });
}
