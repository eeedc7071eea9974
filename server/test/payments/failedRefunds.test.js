import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { createConfirmedBooking, readBooking } from '../support/bookingFactories.js';
import { createBrowser, readText } from '../support/browser.js';
import { listNotificationsOfType, receiveEmail } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import { postAction, readSales } from './support.js';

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

test('a refund that one attempt failed and a simultaneous one sent is recorded', async () => {
  const fixture = await createConfirmedBooking(server);
  async function sendFromJob() {
    server.gateway.injectFault('createRefund', { kind: 'pending' });
    await server.runRecurringJobs();
  }
  server.gateway.injectFault('createRefund', { kind: 'rejected', beforeCall: sendFromJob });
  await postAction(fixture, 'refund', { amount_cents: 3000 }).expect(402);

  await server.gateway.settlePending();
  await server.runRecurringJobs();

  expect(await readBooking(fixture)).toMatchObject({
    refunded_cents: 3000,
    failed_refund_cents: 0,
  });
});
