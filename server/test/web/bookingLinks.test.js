import { describe, expect, test } from 'vitest';
import { parseAmount } from '../../src/domain/payments/amounts.js';
import { DAY_MS } from '../../src/domain/time.js';
import {
  createCompletedBooking,
  createConfirmedBooking,
  listGatewayStatuses,
  readBooking,
} from '../support/bookingFactories.js';
import { createBrowser, readHiddenFields, readText } from '../support/browser.js';
import { createConversation } from '../support/messageFactories.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import { payOnCardPage } from './support.js';

const server = useTestServer();

const WITH_DEPOSIT = { packageOverrides: { deposit_percent: 30 } };

/** Opens the link of the newest email to `email`, without signing in. */
async function openEmailLink(email) {
  await server.runQueuedJobs();
  const [url, key] = server.mailbox.listMessages(email)[0].text.match(/https:\S+\?key=(\S+)/);
  const browser = createBrowser(server);
  return { url, key, browser, page: await browser.open(url) };
}

async function createLinkHolder(createBooking = createConfirmedBooking, options = undefined) {
  const fixture = await createBooking(server, options);
  const link = await openEmailLink(fixture.client.email);
  return { ...fixture, ...link, path: `/trips/${fixture.booking.id}` };
}

async function createOutsideLinkHolder() {
  const fixture = await createOutsideFixture(server, { client_email: 'tom@example.com' });
  const message = { message: 'Bring a hat' };
  await fixture.guide.api.post(`/slots/${fixture.booking.slot_id}/messages`, message);
  return { ...fixture, ...(await openEmailLink('tom@example.com')) };
}

describe('a secret link', () => {
  test('shows its booking without sign-in', async () => {
    const { booking, page } = await createLinkHolder();

    expect(readText(page)).toContain(booking.reference);
  });

  test('shows an outside booking to its guest', async () => {
    const { booking, page } = await createOutsideLinkHolder();

    expect(readText(page)).toContain(booking.reference);
  });

  test('shows a booking from a conversation without sign-in', async () => {
    const { client, guide, slot, conversation } = await createConversation(server);
    const input = { slot_id: slot.id, client_name: 'Jo', party_size: 2 };
    const path = `/conversations/${conversation.id}/bookings`;
    const { body: booking } = await guide.api.post(path, input).expect(201);

    const { page } = await openEmailLink(client.email);

    expect(readText(page)).toContain(booking.reference);
  });

  test('stays out of search engines, caches and referrers', async () => {
    const { page } = await createLinkHolder();

    expect(page.text).toContain('<meta name="robots" content="noindex">');
    expect(page.headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'same-origin',
    });
  });

  test('is neither stored nor logged', async () => {
    const { key } = await createLinkHolder();

    const rows = await server.queryRows('SELECT * FROM booking_links');

    expect(JSON.stringify([rows, server.logLines])).not.toContain(key);
  });

  test("does not open the same client's other booking", async () => {
    const { client, browser, key } = await createLinkHolder();
    const { booking } = await createConfirmedBooking(server, { client });

    const page = await browser.open(`/b/${booking.id}?key=${key}`);

    expect(readText(page)).not.toContain(booking.reference);
  });

  test('cannot cancel', async () => {
    const fixture = await createLinkHolder();

    const page = await fixture.browser.submit(`${fixture.path}/cancel?key=${fixture.key}`, {
      refund_cents: '10000',
    });

    expect(page.path).toMatch(/^\/sign-in/);
    expect((await readBooking(fixture)).status).toBe('confirmed');
  });

  test.each(['change', 'move', 'message'])('needs sign-in for /%s', async (action) => {
    const { browser, path, key } = await createLinkHolder();

    expect((await browser.open(`${path}/${action}?key=${key}`)).path).toMatch(/^\/sign-in/);
  });

  test('cannot review', async () => {
    const fixture = await createLinkHolder(createCompletedBooking);

    await fixture.browser.submit(`${fixture.path}/review?key=${fixture.key}`, { rating: '1' });

    expect((await readBooking(fixture)).review).toBeNull();
  });

  test.each([
    [30 * DAY_MS - 1, true],
    [30 * DAY_MS, false],
  ])('%i ms after the trip works: %s', async (elapsedMs, isWorking) => {
    const { booking, browser, url } = await createLinkHolder();
    server.clock.set(booking.ends_at);
    server.clock.advance(elapsedMs);

    expect(readText(await browser.open(url)).includes(booking.reference)).toBe(isWorking);
  });

  test("stops working when the booking's email changes", async () => {
    const { booking, browser, guide, url } = await createOutsideLinkHolder();
    const input = { client_email: 'thomas@example.com' };
    await guide.api.patch(`/outside-bookings/${booking.id}`, input).expect(200);

    expect(readText(await browser.open(url))).toContain('This link no longer works');
  });
});

test('no GET moves money or changes a booking', async () => {
  const fixture = await createLinkHolder(createConfirmedBooking, WITH_DEPOSIT);
  const expectedBooking = await readBooking(fixture);
  const query = `key=${fixture.key}&amount_cents=7000&refund_cents=3000&intent=cancel&party_size=1`;

  for (const browser of [fixture.browser, createBrowser(server, fixture.client)]) {
    for (const action of ['pay', 'tip', 'cancel', 'change', 'review', 'answer']) {
      await browser.open(`${fixture.path}/${action}?${query}`);
    }
  }

  expect(await readBooking(fixture)).toEqual(expectedBooking);
  expect(await listGatewayStatuses(server)).toEqual(['captured']);
});

describe('a link holder', () => {
  test('pays the balance', async () => {
    const fixture = await createLinkHolder(createConfirmedBooking, WITH_DEPOSIT);
    const { browser, path, page } = fixture;
    const redirect = await browser.submit(`${path}/pay`, readHiddenFields(page));

    const receipt = await browser.open(await payOnCardPage(server, redirect));

    expect(readText(receipt)).toContain('Payment received');
    expect(await readBooking(fixture)).toMatchObject({ paid_cents: 10_000, due_cents: 0 });
  });

  test('sees the new balance when cash was recorded during the payment', async () => {
    const fixture = await createLinkHolder(createConfirmedBooking, WITH_DEPOSIT);
    const { booking, browser, guide, path, page } = fixture;
    const redirect = await browser.submit(`${path}/pay`, readHiddenFields(page));
    await guide.api.post(`/bookings/${booking.id}/payments`, { amount_cents: 2000 }).expect(200);

    const refusal = await browser.open(await payOnCardPage(server, redirect));

    expect(readText(refusal)).toMatch(/The amount due has changed.*Pay \$50.00/);
  });

  test('tips a typed amount', async () => {
    const fixture = await createLinkHolder(createCompletedBooking);
    const redirect = await fixture.browser.submit(`${fixture.path}/tip`, { amount: '12,50' });

    await fixture.browser.open(await payOnCardPage(server, redirect));

    expect((await readBooking(fixture)).tip_cents).toBe(1250);
  });

  test('gets 400 for a tip that is not an amount', async () => {
    const { browser, path } = await createLinkHolder(createCompletedBooking);

    await browser.post(`${path}/tip`, { amount: 'ten' }).expect(400);
  });
});

test.each([
  ['20', 'USD', 2000],
  ['$12.5', 'USD', 1250],
  ['12,50 €', 'EUR', 1250],
  ['1,200', 'USD', 120_000],
  ['1.200,50', 'EUR', 120_050],
  ['.5', 'USD', 50],
  ['15 usd', 'USD', 1500],
  ['1,500', 'JPY', 1500],
  ['1.5', 'JPY', null],
  ['0.125', 'USD', null],
  ['-5', 'USD', null],
  ['', 'USD', null],
])('parseAmount reads %j in %s as %s', (text, currency, expectedCents) => {
  expect(parseAmount(text, currency)).toBe(expectedCents);
});
