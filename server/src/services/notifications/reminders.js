import { withTransaction } from '../../database/transactions.js';
import { getFreeCancellationDeadline } from '../../domain/bookings/freeCancellation.js';
import {
  claimDueDeadlineReminders,
  claimDueExpiryWarnings,
  claimDueReminders,
} from '../../queries/notifications/reminders.js';
import { claimDueBalanceReminders } from '../../queries/payments/payments.js';
import { claimDueGuestFormReminders } from '../../queries/waivers/guestForms.js';
import { queueNotification } from './notifications.js';

const REMINDER_LEAD_TIME_HOURS = 24;
const BALANCE_REMINDER_LEAD_TIME_HOURS = 7 * 24;
const GUEST_FORM_REMINDER_LEAD_TIME_HOURS = 3 * 24;
const EXPIRY_WARNING_LEAD_TIME_HOURS = 12;

// A batch keeps its bookings locked until it commits, so it is small.
const BATCH_SIZE = 50;

async function queueForDueBookings(context, claimDueBookings, leadTimeHours, createEvent) {
  let bookingCount;
  do {
    bookingCount = await withTransaction(context.database, async (connection) => {
      const scan = { now: context.clock.now(), leadTimeHours, limit: BATCH_SIZE };
      const bookings = await claimDueBookings(connection, scan);
      for (const booking of bookings) {
        await queueNotification(context, connection, {
          ...createEvent(booking),
          bookingId: booking.id,
        });
      }
      return bookings.length;
    });
  } while (bookingCount === BATCH_SIZE);
}

export async function queueBookingReminders(context) {
  const event = { type: 'booking_reminder', recipient: 'client' };
  const createDeadlineEvent = (booking) => ({
    ...event,
    data: { free_cancellation_until: getFreeCancellationDeadline(booking) },
  });
  await queueForDueBookings(
    context,
    claimDueDeadlineReminders,
    REMINDER_LEAD_TIME_HOURS,
    createDeadlineEvent,
  );
  await queueForDueBookings(context, claimDueReminders, REMINDER_LEAD_TIME_HOURS, () => event);
}

export function queueBalanceReminders(context) {
  const event = { type: 'balance_reminder', recipient: 'client' };
  return queueForDueBookings(
    context,
    claimDueBalanceReminders,
    BALANCE_REMINDER_LEAD_TIME_HOURS,
    () => event,
  );
}

export function queueGuestFormReminders(context) {
  return queueForDueBookings(
    context,
    claimDueGuestFormReminders,
    GUEST_FORM_REMINDER_LEAD_TIME_HOURS,
    ({ has_waiver }) => ({
      type: 'guest_form_reminder',
      recipient: 'client',
      data: { has_waiver },
    }),
  );
}

export function queueExpiryWarnings(context) {
  const event = { type: 'request_expiring', recipient: 'guide' };
  return queueForDueBookings(
    context,
    claimDueExpiryWarnings,
    EXPIRY_WARNING_LEAD_TIME_HOURS,
    () => event,
  );
}
