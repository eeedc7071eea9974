import { waitForPipeline } from '../../database/transactions.js';
import { enqueueDeliveryJobs } from '../../queries/notifications/deliveryJobs.js';
import {
  deleteNotification,
  insertBookingNotification,
  insertGuideNotification,
} from '../../queries/notifications/notifications.js';
import { NOTIFICATION_TYPES } from '../../views/notifications/index.js';
import { admitClientEmail } from './clientEmails.js';

/** Stores the notification, and returns the jobs that deliver it. */
async function saveNotification(context, connection, event) {
  const { clock, notifier } = context;
  const notificationType = NOTIFICATION_TYPES[event.type];
  if (!notificationType?.[event.recipient]) {
    throw new Error(`notification type ${event.type} has no text for recipient ${event.recipient}`);
  }
  const isOwnAction = event.recipient === (event.actorRole ?? notificationType.actorRole);
  const isRead = event.isRead || isOwnAction;
  const insertNotification = event.bookingId ? insertBookingNotification : insertGuideNotification;
  const notification = await insertNotification(connection, { ...event, isRead }, clock.now());
  if (!notification) return [];
  if (!notification.user_id && !(await admitClientEmail(context, connection, event.bookingId))) {
    await deleteNotification(connection, notification.id);
    return [];
  }

  // One job for each channel, so that retrying one does not repeat the other.
  const taskNames = ['send_notification_email'];
  if (notification.user_id && notifier) taskNames.push('send_notification_push');
  return taskNames.map((taskName) => ({ taskName, notificationId: notification.id }));
}

/**
 * Notifies one person in the Inbox, by email and by push. Call it in the transaction that made the
 * change, after the change, so that a booking's notification describes its new state.
 *
 * @param {object} event
 * @param {string} event.type A key of NOTIFICATION_TYPES.
 * @param {'client' | 'guide'} event.recipient
 * @param {string} [event.bookingId] The subject, when it is a booking.
 * @param {string} [event.guideId] For any other subject: the guide to whom it belongs.
 * @param {string} [event.userId] The account to notify. The default is the booking's party, or the
 *   guide of `guideId`.
 * @param {'client' | 'guide'} [event.actorRole] The booking's party whose action this reports, for
 *   whom it starts as read. The default is the type's.
 * @param {boolean} [event.isRead] For a booking's event that the Inbox already counts elsewhere.
 * @param {object} [event.data] What the type's text needs. Account deletion erases only `message`,
 *   so put no other personal data here.
 */
export async function queueNotification(context, connection, event) {
  await enqueueDeliveryJobs(connection, await saveNotification(context, connection, event));
}

/** queueNotification for each of `recipients`. */
export async function notifyParties(context, connection, recipients, event) {
  const jobLists = await waitForPipeline(
    recipients.map((recipient) => saveNotification(context, connection, { ...event, recipient })),
  );
  await enqueueDeliveryJobs(connection, jobLists.flat());
}
