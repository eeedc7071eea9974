import { describe, expect, test } from 'vitest';
import { createBrowser, readText } from '../support/browser.js';
import { receiveEmail } from '../support/notifications.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import {
  authorizeLinkPayment,
  createDepositBooking,
  createLinkPath,
  listCapturedAmounts,
  payByCard,
  postAction,
  readGuideBooking,
} from './support.js';

const server = useTestServer();

/** An unpaid outside booking of $100, with a link for `amountCents` and a visitor. */
async function createLinkFixture(amountCents = 10000, overrides = {}) {
  const fixture = await createOutsideFixture(server, overrides);
  const path = await createLinkPath(fixture, amountCents);
  return { ...fixture, path, browser: createBrowser(server) };
}

function authorizeCard({ browser, path }, amountCents) {
  return authorizeLinkPayment(server, browser, path, amountCents);
}

async function readPage({ browser, path }, url = path) {
  return readText(await browser.get(url).expect(200));
}

describe('POST /bookings/:id/payment-requests', () => {
  test('returns 409 for more than is due', async () => {
    const fixture = await createOutsideFixture(server);

    const { body } = await postAction(fixture, 'payment-requests', { amount_cents: 10001 }).expect(
      409,
    );

    expect(body.error.code).toBe('payment_exceeds_due');
  });

  test('returns 409 without payouts', async () => {
    const fixture = await createOutsideFixture(server);
    await server.queryRows('UPDATE guide_profiles SET payouts_enabled = false');

    const { body } = await postAction(fixture, 'payment-requests', { amount_cents: 100 }).expect(
      409,
    );

    expect(body.error.code).toBe('payouts_disabled');
  });

  test('emails a working link to the guest', async () => {
    const fixture = await createLinkFixture(4000, { client_email: 'eli@example.com' });

    const { text } = await receiveEmail(server, 'eli@example.com');

    expect(await readPage(fixture, text.match(/\/pay\/[\w-]+/)[0])).toContain('Pay $40.00');
  });

  test.each([
    [{ client_email: 'eli@example.com' }, undefined, true],
    [{ client_email: 'eli@example.com' }, false, false],
    [{}, undefined, false],
  ])('for %j with should_notify %s reports %s', async (overrides, shouldNotify, isExpected) => {
    const fixture = await createOutsideFixture(server, overrides);

    const input = { amount_cents: 100, should_notify: shouldNotify };
    const { body } = await postAction(fixture, 'payment-requests', input).expect(201);

    expect(body.is_client_notified).toBe(isExpected);
  });

  test('keeps the token out of the database and the log', async () => {
    const fixture = await createLinkFixture();
    await readPage(fixture);

    const rows = await server.queryRows('SELECT * FROM payment_links');

    expect(JSON.stringify([rows, server.logLines])).not.toContain(fixture.path.split('/').at(-1));
  });
});

describe('the page', () => {
  test('shows the guide, the trip, the time and the amount', async () => {
    expect(await readPage(await createLinkFixture(4000))).toMatch(
      /Pay Nora Lind \$40\.00 Emerald Lake by kayak Sat, Feb 6 at 9:00 AM MST/,
    );
  });

  test('does not reveal the client or the reference', async () => {
    const fixture = await createLinkFixture();

    const { text } = await fixture.browser.get(fixture.path);

    expect(text).not.toMatch(/Eli Moss|TH-/);
  });

  test.each([
    ['payments', { amount_cents: 3000 }, 'Pay $70.00'],
    ['payments', { amount_cents: 10000 }, 'Nothing left to pay'],
    ['cancel', {}, 'This trip was cancelled'],
  ])('after %s %j says "%s"', async (action, input, expectedText) => {
    const fixture = await createLinkFixture();

    await postAction(fixture, action, input).expect(200);

    expect(await readPage(fixture)).toContain(expectedText);
  });

  test.each([
    ['2027-03-08T18:59:59Z', 200],
    ['2027-03-08T19:00:00Z', 404],
  ])('at %s, about 30 days after the trip, returns %i', async (instant, expectedStatus) => {
    const { browser, path } = await createLinkFixture();
    server.clock.set(instant);

    expect((await browser.get(path)).status).toBe(expectedStatus);
  });

  test('returns 404 for an unknown token', async () => {
    const response = await createBrowser(server).get('/pay/unknown').expect(404);

    expect(readText(response)).toContain('ask your guide for a new one');
  });
});

describe('paying', () => {
  test('needs no account, and records a card payment on the outside booking', async () => {
    const fixture = await createLinkFixture(4000);

    const text = await readPage(fixture, await authorizeCard(fixture, 4000));

    expect(text).toContain('Paid. Thank you! $40.00');
    expect(await readGuideBooking(fixture)).toMatchObject({
      source: 'outside',
      due_cents: 6000,
      payments: [{ method: 'card', amount_cents: 4000 }],
    });
  });

  test('charges two simultaneous payers of a part once', async () => {
    const fixture = await createLinkFixture(4000);
    const returnUrls = [await authorizeCard(fixture, 4000), await authorizeCard(fixture, 4000)];

    const pages = await Promise.all(returnUrls.map((url) => readPage(fixture, url)));

    expect(await listCapturedAmounts(server)).toEqual([[4000, 0]]);
    expect(pages.filter((text) => text.includes('you haven’t been charged'))).toHaveLength(1);
  });

  test('shows the new amount when cash was recorded during the card page', async () => {
    const fixture = await createLinkFixture();
    const returnUrl = await authorizeCard(fixture, 10000);
    await postAction(fixture, 'payments', { amount_cents: 3000 }).expect(200);

    const text = await readPage(fixture, returnUrl);

    expect(text).toMatch(/you haven’t been charged.*Pay \$70\.00/);
    expect(await listCapturedAmounts(server)).toEqual([]);
  });

  test('returns 409 for an amount above the request', async () => {
    const { browser, path } = await createLinkFixture(4000);

    const response = await browser.post(path, { amount_cents: 4001 }).expect(409);

    expect(readText(response)).toContain('Pay $40.00');
  });

  test('returns 409 for an amount below the request', async () => {
    const { browser, path } = await createLinkFixture(4000);

    const response = await browser.post(path, { amount_cents: 1 }).expect(409);

    expect(readText(response)).toContain('Pay $40.00');
  });

  test('says to wait while the capture is pending', async () => {
    const fixture = await createLinkFixture();
    server.gateway.injectFault('capturePayment', { kind: 'pending' });

    const text = await readPage(fixture, await authorizeCard(fixture, 10000));

    expect(text).toContain('Confirming your payment');
  });

  test('returns 429 for the eleventh checkout of a day', async () => {
    const { browser, path } = await createLinkFixture();
    for (let count = 0; count < 10; count += 1) {
      await browser.post(path, { amount_cents: 10000 }).expect(303);
    }

    expect((await browser.post(path, { amount_cents: 10000 })).status).toBe(429);
  });
});

describe('a request for $40 of a balance of $70', () => {
  async function createRequestedBalance() {
    const fixture = await createDepositBooking(server);
    const path = await createLinkPath(fixture, 4000);
    return { ...fixture, path, browser: createBrowser(server) };
  }

  test.each([
    [4000, 409],
    [5000, 409],
    [1000, 303],
  ])('after the client pays %i in the app, its link returns %i', async (paidCents, status) => {
    const fixture = await createRequestedBalance();
    await payByCard(server, fixture, paidCents);

    const amountCents = Math.min(4000, 7000 - paidCents);
    await fixture.browser.post(fixture.path, { amount_cents: amountCents }).expect(status);
  });
});
