import { addMilliseconds } from '../../domain/time.js';
import { getBookingUrl } from '../../domain/urls.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import { enqueueDeliveryJobs } from '../../queries/notifications/deliveryJobs.js';
import { findNotificationForDelivery } from '../../queries/notifications/notifications.js';
import { renderNotificationEmail } from '../../views/emails/notification.js';
import { NOTIFICATION_TYPES } from '../../views/notifications/index.js';
import { renderNotificationText } from '../../views/notifications/text.js';
import { createBookingLink } from '../bookings/bookingLinks.js';
import { createPaymentLink } from '../payments/paymentLinks.js';
import { getPendingGuestForm } from '../waivers/guestForms.js';
import { listCalendarAttachments } from './calendarEvents.js';

// The time that the previous notification's delivery is given before the next check.
const ORDER_CHECK_DELAY_MS = 1000;

/**
 * Returns undefined when the job has nothing to send. A retry can come hours later, when the account
 * is deleted or a reminder no longer applies. While the recipient's previous notification is still
 * pending in this channel, it queues the job again, which keeps the order and frees the worker.
 */
async function prepareDelivery(database, taskName, { notification_id: notificationId }) {
  const notification = await findNotificationForDelivery(database, notificationId, taskName);
  if (notification?.previous_delivery_at) {
    const runAt = addMilliseconds(notification.previous_delivery_at, ORDER_CHECK_DELAY_MS);
    await enqueueDeliveryJobs(database, [{ taskName, notificationId, runAt }]);
    return undefined;
  }
  if (!notification?.recipient_email) return undefined;
  const { isApplicable = () => true } = NOTIFICATION_TYPES[notification.type];
  return isApplicable(notification) ? notification : undefined;
}

/**
 * The link of the email's button. A client gets a secret one, and anyone else with an account the
 * one that needs sign-in.
 */
async function createActionUrl(context, notification, clientBooking) {
  const { booking_id: bookingId, recipient_email: email, data } = notification;
  if (data.payment_request_id) return createPaymentLink(context, data.payment_request_id);
  if (!bookingId) return null;
  const secretUrl = clientBooking ? await createBookingLink(context, clientBooking, email) : null;
  return secretUrl ?? (notification.user_id && getBookingUrl(context.config, bookingId));
}

/** Returns the email's `action_url`, and its `guest_form` while guests have yet to fill that in. */
async function createLinks(context, notification, clientBooking) {
  const { hasMeetingPoint, opensGuestForm } = NOTIFICATION_TYPES[notification.type].email ?? {};
  const mentionsForm = clientBooking && (hasMeetingPoint || opensGuestForm);
  const guestForm = mentionsForm && getPendingGuestForm(context, clientBooking);
  const actionUrl = opensGuestForm
    ? guestForm?.url
    : await createActionUrl(context, notification, clientBooking);
  return { action_url: actionUrl, guest_form: guestForm };
}

function listAttachments(context, notification, clientBooking) {
  const hasCalendarFile = NOTIFICATION_TYPES[notification.type].email?.hasCalendarFile;
  if (!hasCalendarFile || !clientBooking) return [];
  const booking = { ...clientBooking, guide_email: notification.guide_email };
  return listCalendarAttachments(context, booking);
}

export async function sendNotificationEmail(context, payload) {
  const { config, database, mailer } = context;
  const notification = await prepareDelivery(database, 'send_notification_email', payload);
  if (!notification) return;
  const isForClient = notification.booking_id && notification.recipient_role === 'client';
  const clientBooking = isForClient ? await findBooking(database, notification.booking_id) : null;

  const links = await createLinks(context, notification, clientBooking);
  const email = renderNotificationEmail(config, { ...notification, ...links });
  const attachments = await listAttachments(context, notification, clientBooking);
  await mailer.send({ to: notification.recipient_email, ...email, attachments });
}

export async function sendNotificationPush({ database, notifier }, payload) {
  const notification = await prepareDelivery(database, 'send_notification_push', payload);
  if (!notification || !notifier) return;
  const { title, body } = renderNotificationText(notification);
  await notifier.send(notification.user_id, title, body);
}
