import {
  findNotificationForDelivery,
  insertNotification,
} from '../../queries/notifications/notifications.js';
import { enqueueJobs } from '../../queries/operations/jobs.js';
import { renderNotificationEmail } from '../../views/emails/notification.js';
import { hasNotificationText, renderNotificationText } from '../../views/notificationText.js';

/**
 * Notifies one party to a booking. Call it in the transaction that made the change, after the
 * change, so that the notification describes the booking's new state.
 *
 * | type                 | recipient | data                                    |
 * | -------------------- | --------- | --------------------------------------- |
 * | booking_confirmed    | both      |                                         |
 * | booking_requested    | both      |                                         |
 * | request_declined     | client    | message                                 |
 * | request_expired      | both      |                                         |
 * | request_withdrawn    | guide     |                                         |
 * | request_expiring     | guide     |                                         |
 * | payment_failed       | both      |                                         |
 * | booking_rescheduled  | client    | previous_starts_at, message             |
 * | booking_cancelled    | either    | refund_cents, message                   |
 * | refund_succeeded     | client    | amount_cents                            |
 * | refund_failed        | guide     | amount_cents                            |
 * | guide_message        | client    | message                                 |
 * | booking_reminder     | client    |                                         |
 * | review_prompt        | client    |                                         |
 * | review_received      | guide     | rating                                  |
 * | review_replied       | client    |                                         |
 *
 * @param {{ type: string, bookingId: string, recipient: 'client' | 'guide', userId?: string,
 *   data?: object }} event `userId` is the account to notify instead of the booking's own party.
 */
export async function queueNotification({ clock, notifier }, connection, event) {
  if (!hasNotificationText(event.type, event.recipient)) {
    throw new Error(`notification type ${event.type} has no text for recipient ${event.recipient}`);
  }
  const notification = await insertNotification(connection, event, clock.now());
  if (!notification) return;

  // One job for each channel, so that retrying one does not repeat the other.
  const taskNames = ['send_notification_email'];
  if (notification.user_id && notifier) taskNames.push('send_notification_push');
  await enqueueJobs(connection, taskNames, { notification_id: notification.id });
}

export async function notifyParties(context, connection, recipients, event) {
  for (const recipient of recipients) {
    await queueNotification(context, connection, { ...event, recipient });
  }
}

/** A retry can come hours later, when a reminder or a warning may no longer apply. */
function isApplicable(notification) {
  const { current_lifecycle_status: lifecycleStatus, booking_snapshot: booking } = notification;
  switch (notification.type) {
    case 'booking_reminder':
      return (
        lifecycleStatus === 'confirmed' &&
        notification.current_starts_at.getTime() === Date.parse(booking.starts_at)
      );
    case 'request_expiring':
      return lifecycleStatus === 'pending';
    default:
      return true;
  }
}

/** Returns undefined when nothing is left to send, as after the recipient's account is deleted. */
async function findDeliverableNotification(database, payload) {
  const notification = await findNotificationForDelivery(database, payload.notification_id);
  return notification?.recipient_email && isApplicable(notification) ? notification : undefined;
}

export async function sendNotificationEmail({ config, database, mailer }, payload) {
  const notification = await findDeliverableNotification(database, payload);
  if (!notification) return;
  const email = renderNotificationEmail(config, notification);
  await mailer.send({ to: notification.recipient_email, ...email });
}

export async function sendNotificationPush({ database, notifier }, payload) {
  const notification = await findDeliverableNotification(database, payload);
  if (!notification || !notifier) return;
  const { title, body } = renderNotificationText(notification);
  await notifier.send(notification.user_id, title, body);
}
