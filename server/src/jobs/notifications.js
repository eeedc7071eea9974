import { sendNotificationEmail, sendNotificationPush } from '../services/notifications/delivery.js';
import {
  queueBookingReminders,
  queueExpiryWarnings,
  queueGuestFormReminders,
} from '../services/notifications/reminders.js';
import { sendReportEmail } from '../services/safety/reports.js';

export const notificationTasks = {
  send_notification_email: { workerPool: 'mail', run: sendNotificationEmail },
  send_notification_push: { workerPool: 'push', run: sendNotificationPush },
  send_report_email: { workerPool: 'mail', run: sendReportEmail },
  queue_booking_reminders: { schedule: '*/5 * * * *', run: queueBookingReminders },
  queue_guest_form_reminders: { schedule: '*/5 * * * *', run: queueGuestFormReminders },
  queue_expiry_warnings: { schedule: '*/5 * * * *', run: queueExpiryWarnings },
};
