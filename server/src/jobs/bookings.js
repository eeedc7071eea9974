import { completeEndedBookings } from '../services/bookings/bookings.js';
import { endAllInvalidHandovers } from '../services/handovers/handovers.js';
import { queueBalanceReminders } from '../services/notifications/reminders.js';
import { refreshPendingPayouts } from '../services/payments/payouts.js';
import {
  recheckRecentRefunds,
  reconcileCheckouts,
  reconcileRefunds,
} from '../services/payments/settlement.js';

const EVERY_MINUTE = '* * * * *';

export const bookingTasks = {
  // Also declines the requests that have expired.
  reconcile_checkouts: { workerPool: 'payments', schedule: EVERY_MINUTE, run: reconcileCheckouts },
  reconcile_refunds: { workerPool: 'payments', schedule: EVERY_MINUTE, run: reconcileRefunds },
  recheck_refunds: { workerPool: 'payments', schedule: '20 */6 * * *', run: recheckRecentRefunds },
  refresh_payouts: { workerPool: 'payments', schedule: '*/10 * * * *', run: refreshPendingPayouts },
  queue_balance_reminders: { schedule: '*/5 * * * *', run: queueBalanceReminders },
  end_handovers: { schedule: EVERY_MINUTE, run: endAllInvalidHandovers },
  complete_bookings: { schedule: EVERY_MINUTE, run: completeEndedBookings },
};
