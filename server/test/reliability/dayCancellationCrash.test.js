import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { createApiClient } from '../support/apiClient.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { lockTable } from '../support/databaseLocks.js';
import { createBookableSlot, createSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { findInvariantViolations } from './invariants.js';
import { startServerProcess } from './serverProcess.js';

const server = useTestServer();
const TIMEOUT_MS = 120_000;

/** Two slots on Saturday, each with `bookingCountPerSlot` card bookings of $100. */
async function createBookedDay(bookingCountPerSlot) {
  const { guide, tripPackage, slot } = await createBookableSlot(server, { capacity: 20 });
  const afternoonSlot = await createSlot(server, tripPackage, { starts_at: '2027-02-06T21:00Z' });
  for (let index = 0; index < bookingCountPerSlot; index += 1) {
    await createConfirmedBooking(server, { slot });
    await createConfirmedBooking(server, { slot: afternoonSlot });
  }
  return guide;
}

/** Resolves once the connection closes without a response. */
function sendUnansweredCancellation({ url }, guide) {
  const request = createApiClient(url, guide.token).post('/me/calendar/2027-02-06/cancel');
  return expect(request).rejects.toMatchObject({ code: 'ECONNRESET' });
}

/** Two days pass first, so the gateway's idempotency keys cannot hide a repeated refund. */
async function restartAndRunJobs() {
  const { url } = await startServerProcess(server);
  const input = { advance_seconds: (2 * DAY_MS) / 1000 };
  await createApiClient(url).post('/dev/clock', input).expect(200);
}

function countBookingsByStatus() {
  return server.queryRows('SELECT status, count(*) FROM bookings GROUP BY status');
}

function listRefundsByPayment() {
  return server.queryRows(
    `SELECT count(refunds.id) AS refund_count, sum(refunds.amount_cents) AS refunded_cents
     FROM fake_gateway.payments LEFT JOIN fake_gateway.refunds ON payment_id = payments.id
     GROUP BY payments.id`,
  );
}

test(
  'a restart refunds every card exactly once after a kill among the refunds',
  { timeout: TIMEOUT_MS },
  async () => {
    const guide = await createBookedDay(10);
    // Refunds are sent 8 at a time, so at the 10th of 20 some are recorded, some are sent but not
    // recorded, and some are not sent.
    const killAfter = { methodName: 'createRefund', callCount: 10 };
    await sendUnansweredCancellation(await startServerProcess(server, { killAfter }), guide);

    await restartAndRunJobs();

    const expectedRefunds = Array(20).fill({ refund_count: 1, refunded_cents: 10000 });
    expect(await listRefundsByPayment()).toEqual(expectedRefunds);
    expect(await countBookingsByStatus()).toEqual([{ status: 'refunded', count: 20 }]);
    expect(await findInvariantViolations(server)).toEqual({});
  },
);

test(
  'a restart leaves the day booked after a kill before the commit',
  { timeout: TIMEOUT_MS },
  async () => {
    const guide = await createBookedDay(1);
    const serverProcess = await startServerProcess(server);
    // The transaction stops at its first notification, after it has reserved the first refund.
    const lock = await lockTable(server, 'notifications');
    const cancellation = sendUnansweredCancellation(serverProcess, guide);
    await lock.waitForWriter();
    await Promise.all([serverProcess.killProcess(), cancellation]);
    await lock.release();

    await restartAndRunJobs();

    expect(await countBookingsByStatus()).toEqual([{ status: 'confirmed', count: 2 }]);
    expect(await findInvariantViolations(server)).toEqual({});
  },
);
