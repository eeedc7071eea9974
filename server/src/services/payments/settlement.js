// Sends committed captures, voids and refunds to the gateway. A call that fails stays pending in
// the database, and the recurring jobs retry it.

import pTimeout from 'p-timeout';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import { listCheckoutsToReconcile } from '../../queries/payments/checkouts.js';
import { listPendingRefunds, listRefundsSettledAfter } from '../../queries/payments/refunds.js';
import { processConcurrently } from '../operations/concurrency.js';
import { reconcileCheckout } from './checkoutReconciliation.js';
import { recheckRefund, reconcileRefund } from './refundReconciliation.js';

// Leaves time to answer within 10 seconds.
const RESPONSE_TIMEOUT_MS = 8000;
// A bank can return a refund for about a month.
const REFUND_RECHECK_PERIOD_MS = 35 * DAY_MS;

/**
 * Returns the promise's result, or undefined after RESPONSE_TIMEOUT_MS. The work is not cancelled.
 */
export function waitForGateway(promise) {
  return pTimeout(promise, { milliseconds: RESPONSE_TIMEOUT_MS, message: false });
}

async function settleBooking(context, bookingId) {
  const { checkout_id: checkoutId } = await findBooking(context.database, bookingId);
  if (checkoutId) await reconcileCheckout(context, checkoutId);
  for (const refund of await listPendingRefunds(context.database, bookingId)) {
    await reconcileRefund(context, refund);
  }
}

/** Sends the bookings' captures, voids and refunds. Call it after the commit; it never rejects. */
export function settleBookings(context, bookingIds) {
  return waitForGateway(
    processConcurrently(context, bookingIds, (id) => settleBooking(context, id)),
  );
}

/** Like settleBookings, for rows of `checkouts`. */
export function settleCheckouts(context, checkouts) {
  return waitForGateway(
    processConcurrently(context, checkouts, ({ id }) => reconcileCheckout(context, id)),
  );
}

export async function reconcileCheckouts(context) {
  const checkouts = await listCheckoutsToReconcile(context.database, context.clock.now());
  await processConcurrently(context, checkouts, ({ id }) => reconcileCheckout(context, id));
}

export async function reconcileRefunds(context) {
  const refunds = await listPendingRefunds(context.database);
  await processConcurrently(context, refunds, (refund) => reconcileRefund(context, refund));
}

export async function recheckRecentRefunds(context) {
  const periodStart = addMilliseconds(context.clock.now(), -REFUND_RECHECK_PERIOD_MS);
  const refunds = await listRefundsSettledAfter(context.database, periodStart);
  await processConcurrently(context, refunds, (refund) => recheckRefund(context, refund));
}
