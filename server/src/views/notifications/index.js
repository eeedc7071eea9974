import { bookingNotifications } from './bookings.js';
import { catalogNotifications } from './catalog.js';
import { checkoutNotifications } from './checkouts.js';
import { handoverNotifications } from './handovers.js';
import { messageNotifications } from './messages.js';
import { paymentNotifications } from './payments.js';
import { reminderNotifications } from './reminders.js';
import { reviewNotifications } from './reviews.js';
import { scheduleNotifications } from './schedule.js';
import { waiverNotifications } from './waivers.js';

/**
 * @typedef {object} NotificationType `client` and `guide` are the texts for each recipient. They
 *   take the phrases of text.js, and return the title followed by the body's sentences. The other
 *   functions take the notification's row.
 * @property {(phrases: object) => (string | false)[]} [client]
 * @property {(phrases: object) => (string | false)[]} [guide]
 * @property {'client' | 'guide'} [actorRole] The booking's party whose action it always reports.
 * @property {boolean} [isMessageFirst] Puts `data.message` before the sentences instead of after.
 * @property {(notification: object) => { target: string, target_params?: object }} [getTarget]
 *   What a tap opens in the app. The default is the booking.
 * @property {(notification: object) => boolean} [isApplicable] False drops a late email or push.
 * @property {NotificationEmail} [email]
 *
 * @typedef {object} NotificationEmail
 * @property {boolean} [hasTotal]
 * @property {boolean} [hasPaymentTerms] For the client.
 * @property {boolean} [hasMeetingPoint] For the client.
 * @property {boolean} [hasCalendarFile] For the client. It cancels the event of an ended booking.
 * @property {boolean} [opensGuestForm] The button opens the guest form instead of the booking.
 * @property {boolean} [hasClientNote] For the guide.
 * @property {{ client?: string, guide?: string }} [actionLabels] For the link to the booking.
 * @property {(config: object, notification: object) => object} [getContent] Replaces the booking's
 *   details and link by other fields of EmailContent. Required when the subject is not a booking.
 */

/** @type {Record<string, NotificationType>} */
export const NOTIFICATION_TYPES = {
  ...bookingNotifications,
  ...checkoutNotifications,
  ...catalogNotifications,
  ...handoverNotifications,
  ...messageNotifications,
  ...paymentNotifications,
  ...reminderNotifications,
  ...reviewNotifications,
  ...scheduleNotifications,
  ...waiverNotifications,
};
