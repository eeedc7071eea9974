// A delivery job sends one notification on one channel. Its key is `<task name>:<notification id>`.

import { enqueueJobs } from '../operations/jobs.js';

// About 4 minutes of retries. A message that keeps failing must not withhold later ones for days.
const MAX_BLOCKING_ATTEMPT_COUNT = 6;

/** @param {{ taskName: string, notificationId: string, runAt?: Date }[]} deliveries */
export function enqueueDeliveryJobs(connection, deliveries) {
  const jobs = deliveries.map(({ taskName, notificationId, runAt }) => ({
    taskName,
    payload: { notification_id: notificationId },
    key: `${taskName}:${notificationId}`,
    runAt,
  }));
  return enqueueJobs(connection, jobs);
}

// One cause can concern two bookings of a client, as a handover does. A guide's subjects are ordered
// apart, so that the emails of many bookings do not wait for each other.
const PREVIOUS_NOTIFICATION_ID = `
  CASE WHEN notifications.recipient_role = 'client' AND notifications.user_id IS NOT NULL THEN (
    SELECT id FROM notifications previous
    WHERE previous.user_id = notifications.user_id AND previous.recipient_role = 'client'
      AND previous.sequence_number < notifications.sequence_number
    ORDER BY previous.sequence_number DESC LIMIT 1
  ) ELSE (
    SELECT id FROM notifications previous
    WHERE (previous.booking_id = notifications.booking_id OR previous.guide_id = notifications.guide_id)
      AND previous.user_id IS NOT DISTINCT FROM notifications.user_id
      AND previous.recipient_role = notifications.recipient_role
      AND previous.sequence_number < notifications.sequence_number
    ORDER BY previous.sequence_number DESC LIMIT 1
  ) END`;

/**
 * For a query on `notifications`: when the job that delivers the recipient's previous notification
 * runs next, in wall-clock time, or NULL once that job has succeeded or keeps failing.
 * @param {string} taskName An SQL expression.
 */
export function selectPreviousDeliveryTime(taskName) {
  return `(
    SELECT greatest(run_at, now()) FROM graphile_worker.jobs
    WHERE key = ${taskName} || ':' || ${PREVIOUS_NOTIFICATION_ID}
      AND (attempts < ${MAX_BLOCKING_ATTEMPT_COUNT} OR locked_at IS NOT NULL))`;
}
