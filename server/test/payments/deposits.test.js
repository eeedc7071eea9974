import { describe, expect, test } from 'vitest';
import { calculateDeposit, getDepositDueCents } from '../../src/domain/payments/balances.js';
import {
  createConfirmedBooking,
  createPendingBooking,
  listGatewayStatuses,
  postBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { createBookableSlot, createSlot } from '../support/factories.js';
import { listNotificationsOfType } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import {
  authorizePayment,
  createDepositBooking,
  listCapturedAmounts,
  payByCard,
  postAction,
  postBookingCheckout,
  startPendingCapture,
} from './support.js';

const server = useTestServer();

const AFTER_FREE_PERIOD = '2027-02-06T10:00:00Z';

function cancelAsClient({ client, booking }) {
  return client.api.post(`/bookings/${booking.id}/cancel`, {});
}

describe('the deposit', () => {
  test.each([
    [75000, 50, 37500],
    [1005, 10, 101],
    [1004, 10, 100],
  ])('of %i at %i percent is %i', (totalCents, depositPercent, expectedCents) => {
    expect(calculateDeposit(totalCents, depositPercent)).toBe(expectedCents);
  });

  test.each([
    [{ deposit_percent: 30, paid_cents: 1000, due_cents: 9000 }, 2000],
    [{ deposit_percent: 30, paid_cents: 4000, due_cents: 6000 }, 0],
    [{ deposit_percent: 30, paid_cents: 0, due_cents: 500 }, 500],
    [{ deposit_percent: 100, paid_cents: 0, due_cents: 10000 }, 0],
  ])('of a $100 booking with %j has %i cents due', (balances, expectedCents) => {
    expect(getDepositDueCents({ amount_cents: 10000, ...balances })).toBe(expectedCents);
  });

  test('is charged, and the rest is due', async () => {
    const { booking } = await createDepositBooking(server);

    expect(booking).toMatchObject({ amount_cents: 10000, paid_cents: 3000, due_cents: 7000 });
    expect(await listCapturedAmounts(server)).toEqual([[3000, 0]]);
  });

  test("is the amount in a request's notification", async () => {
    const packageOverrides = { deposit_percent: 30 };
    const { client } = await createPendingBooking(server, { packageOverrides });

    const [notification] = await listNotificationsOfType(client, 'booking_requested');

    expect(notification.body).toContain('You pay $30.00 only if it is approved.');
  });
});

describe('the balance', () => {
  test('is paid by card', async () => {
    const booking = await payByCard(server, await createDepositBooking(server), 7000);

    expect(booking).toMatchObject({ paid_cents: 10000, due_cents: 0 });
  });

  test('takes no seat while it is captured', async () => {
    await startPendingCapture(server, await createDepositBooking(server), 7000);

    expect(await server.queryRows('SELECT seats_held FROM slots')).toEqual([{ seats_held: 0 }]);
  });

  test('is completed by the job when the client does not return', async () => {
    const fixture = await authorizePayment(server, await createDepositBooking(server), 7000);

    await server.runRecurringJobs();

    expect((await readBooking(fixture)).due_cents).toBe(0);
  });

  test('returns 409 for more than is due', async () => {
    const { body } = await postBookingCheckout(await createDepositBooking(server), 7001).expect(
      409,
    );

    expect(body.error).toMatchObject({ code: 'payment_exceeds_due', details: { due_cents: 7000 } });
  });

  test('is voided whole when cash was recorded during the card page', async () => {
    const fixture = await authorizePayment(server, await createDepositBooking(server), 7000);
    await postAction(fixture, 'payments', { amount_cents: 2000 }).expect(200);

    const { body } = await postBooking(fixture).expect(409);

    expect(body.error).toMatchObject({ code: 'payment_exceeds_due', details: { due_cents: 5000 } });
    expect(await listGatewayStatuses(server)).toEqual(['captured', 'cancelled']);
  });

  test('tells a client who left that its capture was refused', async () => {
    const fixture = await authorizePayment(server, await createDepositBooking(server), 7000);
    server.gateway.injectFault('capturePayment', { kind: 'rejected' });

    await server.runRecurringJobs();

    expect(await listNotificationsOfType(fixture.client, 'payment_not_taken')).toHaveLength(1);
  });

  test('is voided when the trip was cancelled during the card page', async () => {
    const fixture = await authorizePayment(server, await createDepositBooking(server), 7000);
    await postAction(fixture, 'cancel', {}).expect(200);

    await postBooking(fixture).expect(409);

    expect(await listGatewayStatuses(server)).toEqual(['captured', 'cancelled']);
  });

  test.each([
    ['payments', { amount_cents: 100 }],
    ['write-off', { amount_cents: 100 }],
    ['cancel', {}],
  ])('makes %s return 409 during its capture', async (action, input) => {
    const fixture = await createDepositBooking(server);
    await startPendingCapture(server, fixture, 2000);

    const { body } = await postAction(fixture, action, input).expect(409);

    expect(body.error.code).toBe('payment_in_progress');
  });

  test('does not cancel the trip when it stays unpaid', async () => {
    const fixture = await createDepositBooking(server);
    server.clock.set(fixture.booking.ends_at);

    await server.runRecurringJobs();

    expect(await readBooking(fixture)).toMatchObject({ status: 'completed', due_cents: 7000 });
  });
});

describe('the balance reminder', () => {
  async function createMarchBooking() {
    const { guide, tripPackage } = await createBookableSlot(server, { deposit_percent: 30 });
    const slot = await createSlot(server, tripPackage, { starts_at: '2027-03-08T16:00:00Z' });
    return createConfirmedBooking(server, { guide, slot });
  }

  async function countRemindersAt({ client }, instant) {
    server.clock.set(instant);
    await server.runRecurringJobs();
    return (await listNotificationsOfType(client, 'balance_reminder')).length;
  }

  test('comes once, 7 days ahead', async () => {
    const fixture = await createMarchBooking();

    expect(await countRemindersAt(fixture, '2027-03-01T15:59:00Z')).toBe(0);
    expect(await countRemindersAt(fixture, '2027-03-01T16:00:00Z')).toBe(1);
    expect(await countRemindersAt(fixture, '2027-03-02T16:00:00Z')).toBe(1);
  });

  test('skips a booking that is paid', async () => {
    const fixture = await createMarchBooking();
    await payByCard(server, fixture, 7000);

    expect(await countRemindersAt(fixture, '2027-03-01T16:00:00Z')).toBe(0);
  });
});

describe('with a $30 deposit, $50 more by card and $20 in cash', () => {
  async function createPaidBooking() {
    const fixture = await createDepositBooking(server);
    await payByCard(server, fixture, 5000);
    await postAction(fixture, 'payments', { amount_cents: 2000 }).expect(200);
    return fixture;
  }

  test.each([
    [6000, { card_cents: 6000, cash_cents: 0 }],
    [9000, { card_cents: 8000, cash_cents: 1000 }],
  ])('the preview of a refund of %i cents is %j', async (amountCents, expectedPreview) => {
    const { guide, booking } = await createPaidBooking();
    const path = `/bookings/${booking.id}/refund-preview`;

    const { body } = await guide.api.get(path, { amount_cents: amountCents }).expect(200);

    expect(body).toEqual(expectedPreview);
  });

  test('the preview of a tip refund returns 409 without a tip', async () => {
    const { guide, booking } = await createPaidBooking();
    const query = { amount_cents: 100, purpose: 'tip' };

    const { body } = await guide.api
      .get(`/bookings/${booking.id}/refund-preview`, query)
      .expect(409);

    expect(body.error.code).toBe('refund_exceeds_balance');
  });

  test('a refund of $60 takes from the newest card charge first', async () => {
    await postAction(await createPaidBooking(), 'refund', { amount_cents: 6000 }).expect(200);

    expect(await listCapturedAmounts(server)).toEqual([
      [3000, 1000],
      [5000, 5000],
    ]);
  });

  test('a client who cancels in the free period gets the cards refunded and is owed the cash', async () => {
    const { body } = await cancelAsClient(await createPaidBooking()).expect(200);

    expect(body).toMatchObject({ refunded_cents: 8000, cash_owed_cents: 2000, due_cents: 0 });
  });

  test('the guide is then told to hand the cash back', async () => {
    const fixture = await createPaidBooking();

    await cancelAsClient(fixture).expect(200);

    const [{ body }] = await listNotificationsOfType(fixture.guide, 'booking_cancelled');
    expect(body).toContain('$80.00 is being refunded. Hand $20.00 back to Jo Park.');
  });

  test('a client who cancels later gets all but the deposit', async () => {
    const fixture = await createPaidBooking();
    server.clock.set(AFTER_FREE_PERIOD);

    const { body } = await cancelAsClient(fixture).expect(200);

    expect(body).toMatchObject({ refunded_cents: 7000, cash_owed_cents: 0 });
  });

  test('a cancelled departure refunds both cards and lists the cash', async () => {
    const { guide, slot } = await createPaidBooking();

    const { body } = await guide.api.post(`/slots/${slot.id}/cancel`).expect(200);

    expect(body).toMatchObject({
      refund_totals: [{ amount_cents: 8000 }],
      cash_refunds: [{ amount_cents: 2000 }],
    });
  });
});

test('a client who has paid only the deposit and cancels late gets nothing and owes nothing', async () => {
  const fixture = await createDepositBooking(server);
  server.clock.set(AFTER_FREE_PERIOD);

  const { body } = await cancelAsClient(fixture).expect(200);

  expect(body).toMatchObject({ refunded_cents: 0, due_cents: 0 });
});

test('a balance whose departure is cancelled during its capture is refunded', async () => {
  const fixture = await createDepositBooking(server);
  await startPendingCapture(server, fixture, 7000);
  await fixture.guide.api.post(`/slots/${fixture.slot.id}/cancel`).expect(200);

  await server.gateway.settlePending();
  await server.runRecurringJobs();

  expect(await listCapturedAmounts(server)).toEqual([
    [3000, 3000],
    [7000, 7000],
  ]);
});
