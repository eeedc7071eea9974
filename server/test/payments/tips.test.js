import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { createCompletedBooking, createConfirmedBooking } from '../support/bookingFactories.js';
import { listNotificationsOfType } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import {
  listCapturedAmounts,
  payByCard,
  postAction,
  postBookingCheckout,
  readGuideBooking,
  readSales,
} from './support.js';

const server = useTestServer();

/** A completed $100 booking with a card tip of $150. */
async function createTippedBooking(options) {
  const fixture = await createCompletedBooking(server, options);
  await payByCard(server, fixture, 15000, 'tip');
  return fixture;
}

test("a tip stays outside the booking's other amounts and its status", async () => {
  expect(await readGuideBooking(await createTippedBooking())).toMatchObject({
    tip_cents: 15000,
    paid_cents: 10000,
    refundable_cents: 10000,
    status: 'completed',
  });
});

test('a tip is its own figure in Sales', async () => {
  const { totals } = await readSales(await createTippedBooking());

  expect(totals).toMatchObject([{ net_cents: 10000, tip_cents: 15000 }]);
});

test('a tip has its own column in the CSV', async () => {
  const { guide } = await createTippedBooking();

  const { text } = await guide.api.get('/me/sales.csv');

  expect(parse(text, { bom: true, columns: true })).toMatchObject([
    { Type: 'Tip', Amount: '', Tip: '150', Method: 'Card' },
    { Type: 'Payment', Amount: '100', Tip: '' },
  ]);
});

test('the guide is told of a tip', async () => {
  const { guide } = await createTippedBooking();

  expect(await listNotificationsOfType(guide, 'tip_received')).toMatchObject([
    { title: 'Jo Park tipped $150.00' },
  ]);
});

test('a free trip takes a tip', async () => {
  await createTippedBooking({ packageOverrides: { price_cents: 0 } });

  expect(await listCapturedAmounts(server)).toEqual([[15000, 0]]);
});

test('a tip before the trip has ended returns 409', async () => {
  const fixture = await createConfirmedBooking(server);

  const { body } = await postBookingCheckout(fixture, 500, 'tip').expect(409);

  expect(body.error.code).toBe('tip_unavailable');
});

test('a card tip without payouts returns 409', async () => {
  const fixture = await createCompletedBooking(server);
  await server.queryRows('UPDATE guide_profiles SET payouts_enabled = false');

  const { body } = await postBookingCheckout(fixture, 500, 'tip').expect(409);

  expect(body.error.code).toBe('payouts_disabled');
});

test('the guide records a cash tip, and can correct it', async () => {
  const fixture = await createCompletedBooking(server);
  await postAction(fixture, 'payments', { amount_cents: 2000, purpose: 'tip' }).expect(200);

  const correction = { amount_cents: 500, purpose: 'tip', is_correction: true };
  const { body } = await postAction(fixture, 'refund', correction).expect(200);

  expect(body).toMatchObject({ tip_cents: 1500, due_cents: 0 });
});

test.each([
  ['trip', [10000, 0]],
  ['tip', [0, 10000]],
])('a refund for the purpose %s takes only from its own charge', async (purpose, expectedCents) => {
  const fixture = await createTippedBooking();

  await postAction(fixture, 'refund', { amount_cents: 10000, purpose }).expect(200);

  const refundedAmounts = (await listCapturedAmounts(server)).map(([, refunded]) => refunded);
  expect(refundedAmounts).toEqual(expectedCents);
});

test('a refund of more than the tips returns 409', async () => {
  const fixture = await createTippedBooking();

  const refund = { amount_cents: 15001, purpose: 'tip' };
  const { body } = await postAction(fixture, 'refund', refund).expect(409);

  expect(body.error.details.refundable_cents).toBe(15000);
});

describe('a refund of $80 of a tip that fails', () => {
  async function createFailedTipRefund() {
    const fixture = await createTippedBooking();
    server.gateway.injectFault('createRefund', { kind: 'rejected' });
    await postAction(fixture, 'refund', { amount_cents: 8000, purpose: 'tip' }).expect(402);
    return fixture;
  }

  test('tells the client what is owed', async () => {
    const { client } = await createFailedTipRefund();

    expect(await listNotificationsOfType(client, 'refund_failed')).toMatchObject([
      { body: expect.stringContaining('Nora Lind still owes you $80.00.') },
    ]);
  });

  test('is paid by a retry', async () => {
    const retry = { amount_cents: 8000, purpose: 'tip', is_retry: true };

    const { body } = await postAction(await createFailedTipRefund(), 'refund', retry).expect(200);

    expect(body.failed_tip_refund_cents).toBe(0);
  });

  const TRANSFER = { amount_cents: 8000, purpose: 'tip', method: 'transfer' };

  test('can be paid another way', async () => {
    const { body } = await postAction(await createFailedTipRefund(), 'refund', TRANSFER).expect(
      200,
    );

    expect(body).toMatchObject({ tip_cents: 7000, failed_tip_refund_cents: 0 });
  });

  test('cannot go to the card once it is paid another way', async () => {
    const fixture = await createFailedTipRefund();
    await postAction(fixture, 'refund', TRANSFER).expect(200);

    const refund = { amount_cents: 7001, purpose: 'tip' };
    const { body } = await postAction(fixture, 'refund', refund).expect(409);

    expect(body.error.details.refundable_cents).toBe(7000);
  });

  test.each([
    ['tip', 6000],
    ['trip', 8000],
  ])('after a %s refund of 2000 leaves %i owed', async (purpose, expectedCents) => {
    const fixture = await createFailedTipRefund();

    const { body } = await postAction(fixture, 'refund', { amount_cents: 2000, purpose });

    expect(body).toMatchObject({ failed_tip_refund_cents: expectedCents, failed_refund_cents: 0 });
  });
});
