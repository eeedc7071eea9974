import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import {
  createCompletedBooking,
  createConfirmedBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { createBrowser, readText } from '../support/browser.js';
import { listNotificationsOfType, receiveEmail } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import { payByCard, postAction, readSales } from './support.js';

const server = useTestServer();

describe('a promised refund of $80 that fails', () => {
  async function createFailedRefund() {
    const fixture = await createConfirmedBooking(server);
    server.gateway.injectFault('createRefund', { kind: 'rejected' });
    await postAction(fixture, 'cancel', { refund_cents: 8000 }).expect(200);
    return fixture;
  }

  test("is in the client's last email", async () => {
    const { client } = await createFailedRefund();

    const { text } = await receiveEmail(server, client.email);

    expect(text).toContain('Nora Lind still owes you $80.00.');
  });

  test('leaves $60 owed after a refund of $20', async () => {
    const fixture = await createFailedRefund();

    await postAction(fixture, 'refund', { amount_cents: 2000 }).expect(200);

    expect((await readBooking(fixture)).failed_refund_cents).toBe(6000);
  });

  test('stays $80 when its retry fails too', async () => {
    const fixture = await createFailedRefund();
    server.gateway.injectFault('createRefund', { kind: 'rejected' });

    await postAction(fixture, 'refund', { amount_cents: 8000 }).expect(402);

    expect((await readBooking(fixture)).failed_refund_cents).toBe(8000);
  });

  test('is paid by a retry', async () => {
    const fixture = await createFailedRefund();

    const { body } = await postAction(fixture, 'refund', { amount_cents: 8000, is_retry: true });

    expect(body).toMatchObject({ failed_refund_cents: 0, refunded_cents: 8000 });
  });

  test('is not retried after a part of it was paid another way', async () => {
    const fixture = await createFailedRefund();
    await postAction(fixture, 'refund', { amount_cents: 2000, method: 'cash' }).expect(200);

    const { body } = await postAction(fixture, 'refund', { amount_cents: 8000, is_retry: true });

    expect(body.error.code).toBe('failed_refund_changed');
  });

  test('can be paid by transfer instead', async () => {
    const fixture = await createFailedRefund();

    const { body } = await postAction(fixture, 'refund', {
      amount_cents: 8000,
      method: 'transfer',
    });

    expect(body).toMatchObject({ failed_refund_cents: 0, refunded_cents: 8000 });
  });
});

describe('a refund of $30 that fails days after it succeeded', () => {
  async function createReversedRefund() {
    const fixture = await createConfirmedBooking(server);
    await postAction(fixture, 'refund', { amount_cents: 3000 }).expect(200);
    server.clock.advance(3 * DAY_MS);
    await server.queryRows("UPDATE fake_gateway.refunds SET status = 'failed'");
    await server.runRecurringJobs();
    return fixture;
  }

  test('is owed again, and makes nothing due', async () => {
    expect(await readBooking(await createReversedRefund())).toMatchObject({
      status: 'confirmed',
      refunded_cents: 0,
      failed_refund_cents: 3000,
      due_cents: 0,
    });
  });

  test("is on the client's page on the site", async () => {
    const { client, booking } = await createReversedRefund();

    const page = await createBrowser(server, client).open(`/b/${booking.id}`);

    expect(readText(page)).toContain('A refund of $30.00 didn’t go through.');
  });

  test('leaves Sales', async () => {
    expect(await readSales(await createReversedRefund())).toMatchObject({
      totals: [{ gross_cents: 10000, refunded_cents: 0 }],
      items: [{ kind: 'charge' }],
    });
  });

  test('is reported once to each party', async () => {
    const { client, guide } = await createReversedRefund();

    await server.runRecurringJobs();

    expect(await listNotificationsOfType(client, 'refund_failed')).toHaveLength(1);
    expect(await listNotificationsOfType(guide, 'refund_failed')).toHaveLength(1);
  });

  test('can be sent again', async () => {
    const { body } = await postAction(await createReversedRefund(), 'refund', {
      amount_cents: 3000,
    });

    expect(body).toMatchObject({
      refunded_cents: 3000,
      failed_refund_cents: 0,
      waived_cents: 3000,
    });
  });
});

describe('a refund that one attempt failed and a simultaneous one sent', () => {
  async function failRefund(fixture, refund) {
    async function sendFromJob() {
      server.gateway.injectFault('createRefund', { kind: 'pending' });
      await server.runRecurringJobs();
    }
    server.gateway.injectFault('createRefund', { kind: 'rejected', beforeCall: sendFromJob });
    await postAction(fixture, 'refund', refund).expect(402);
  }

  async function settleAtGateway() {
    await server.gateway.settlePending();
    await server.runRecurringJobs();
  }

  /** The guide pays the refund again, by transfer unless `repeat` says otherwise. */
  async function payTwice(fixture, refund, repeat = { method: 'transfer' }) {
    await failRefund(fixture, refund);
    await postAction(fixture, 'refund', { ...refund, ...repeat }).expect(200);
    await settleAtGateway();
    return fixture;
  }

  async function createDoubleRefund(amountCents, repeat) {
    return payTwice(await createConfirmedBooking(server), { amount_cents: amountCents }, repeat);
  }

  test('is recorded', async () => {
    const fixture = await createConfirmedBooking(server);
    await failRefund(fixture, { amount_cents: 3000 });

    await settleAtGateway();

    expect(await readBooking(fixture)).toMatchObject({
      refunded_cents: 3000,
      failed_refund_cents: 0,
    });
    expect(await listNotificationsOfType(fixture.guide, 'refund_duplicated')).toEqual([]);
  });

  test('is in Sales beside the transfer that replaced it', async () => {
    const { totals } = await readSales(await createDoubleRefund(8000));

    expect(totals).toMatchObject([{ gross_cents: 10000, refunded_cents: 16000 }]);
  });

  test.each([
    [3000, { refunded_cents: 6000, refundable_cents: 4000, due_cents: 3000 }],
    [8000, { refunded_cents: 16000, refundable_cents: 0, due_cents: 8000, status: 'refunded' }],
  ])('counts in full and is due, after a transfer of %i', async (amountCents, expected) => {
    expect(await readBooking(await createDoubleRefund(amountCents))).toMatchObject(expected);
  });

  test.each([
    ['a transfer', { method: 'transfer' }],
    ['another card refund', {}],
  ])('is reported once to a guide who replaced it with %s', async (description, repeat) => {
    const { guide } = await createDoubleRefund(3000, repeat);

    await server.runRecurringJobs();

    expect(await listNotificationsOfType(guide, 'refund_duplicated')).toMatchObject([
      { title: 'Jo Park was refunded twice', body: expect.stringContaining('$30.00 too much') },
    ]);
  });

  test('is settled by a payment of the amount due', async () => {
    const fixture = await createDoubleRefund(8000);

    const { body } = await postAction(fixture, 'payments', { amount_cents: 8000 });

    expect(body).toMatchObject({ due_cents: 0, refundable_cents: 2000 });
  });

  test.each([
    ['within', 0],
    ['after', 4.5 * DAY_MS],
  ])(
    'leaves nothing to refund %s the free period once it exceeds the payments',
    async (description, delayMs) => {
      const fixture = await createDoubleRefund(8000);

      server.clock.advance(delayMs);

      expect(await readBooking(fixture)).toMatchObject({ cancellation_refund_cents: 0 });
    },
  );

  test('covers an earlier refund that the bank returns', async () => {
    const fixture = await createConfirmedBooking(server);
    await postAction(fixture, 'refund', { amount_cents: 2000 }).expect(200);
    await payTwice(fixture, { amount_cents: 8000 });

    await server.queryRows(
      "UPDATE fake_gateway.refunds SET status = 'failed' WHERE amount_cents = 2000",
    );
    await server.runRecurringJobs();

    expect(await readBooking(fixture)).toMatchObject({ failed_refund_cents: 0, due_cents: 6000 });
  });

  test('is recorded for a tip that was paid back by transfer', async () => {
    const fixture = await createCompletedBooking(server);
    await payByCard(server, fixture, 2000, 'tip');

    await payTwice(fixture, { amount_cents: 2000, purpose: 'tip' });

    const { tip_cents: tipCents, payments } = await readBooking(fixture);
    expect(tipCents).toBe(-2000);
    expect(payments.at(-1)).toMatchObject({ kind: 'refund', method: 'card', purpose: 'tip' });
  });

  test('is not owed again when the bank returns it after a transfer', async () => {
    const fixture = await createDoubleRefund(8000);

    await server.queryRows("UPDATE fake_gateway.refunds SET status = 'failed'");
    await server.runRecurringJobs();

    expect(await readBooking(fixture)).toMatchObject({
      refunded_cents: 8000,
      failed_refund_cents: 0,
      due_cents: 0,
    });
    expect(await listNotificationsOfType(fixture.guide, 'duplicate_refund_returned')).toHaveLength(
      1,
    );
  });

  test('waits for the outcome of a card refund that replaced it', async () => {
    const fixture = await createConfirmedBooking(server);
    await failRefund(fixture, { amount_cents: 8000 });
    server.gateway.injectFault('createRefund', { kind: 'timeout_before', callCount: 2 });
    await postAction(fixture, 'refund', { amount_cents: 8000 }).expect(200);

    await settleAtGateway();
    await server.runRecurringJobs();
    await server.runRecurringJobs();

    expect(await readBooking(fixture)).toMatchObject({
      refunded_cents: 8000,
      refund_pending_cents: 0,
      failed_refund_cents: 0,
    });
  });
});
