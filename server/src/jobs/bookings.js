import { completeEndedBookings } from '../services/bookings/bookings.js';
import { reconcileCheckouts, reconcileRefunds } from '../services/payments/settlement.js';

const EVERY_MINUTE = '* * * * *';

export const bookingTasks = {
  // Also declines the requests that have expired.
  reconcile_checkouts: { workerPool: 'payments', schedule: EVERY_MINUTE, run: reconcileCheckouts },
  reconcile_refunds: { workerPool: 'payments', schedule: EVERY_MINUTE, run: reconcileRefunds },
  complete_bookings: { schedule: EVERY_MINUTE, run: completeEndedBookings },
};
