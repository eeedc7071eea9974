import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time.js';
import {
  createAuthorizedCheckout,
  createConfirmedBooking,
  listGatewayStatuses,
  postBooking,
} from '../support/bookingFactories.js';
import { createBrowser, readHiddenFields, readSignInCode, readText } from '../support/browser.js';
import { createGuide, createPackage, createSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { listBookingRows, openCheckout, payOnCardPage } from './support.js';

const server = useTestServer();

const PAID_BOOKING = {
  status: 'confirmed',
  party_size: 2,
  amount_cents: 10_000,
  paid_cents: 10_000,
};
const CHILD = { id: 'child', name: 'Child', price_cents: 2000, kind: 'guest' };

const openAsClient = (packageOverrides) =>
  openCheckout(server, { isSignedIn: true, ...packageOverrides });

async function payAndReturn({ browser }, redirect) {
  return browser.open(await payOnCardPage(server, redirect));
}

describe('a new visitor', () => {
  test('books and pays after the emailed code', async () => {
    const checkout = await openCheckout(server);
    await checkout.submit();

    const page = await payAndReturn(checkout, await checkout.submitCode());

    expect(readText(page)).toContain('You’re booked!');
    expect(await listBookingRows(server)).toEqual([PAID_BOOKING]);
  });

  test('books under the typed name, phone and note', async () => {
    const checkout = await openCheckout(server, { price_cents: 0 });
    await checkout.submit({ client_phone: '(406) 555-0123', contact_note: 'First time' });

    await checkout.submitCode();

    expect(
      await server.queryRows('SELECT client_name, client_phone, contact_note FROM bookings'),
    ).toEqual([
      { client_name: 'Jo Park', client_phone: '+14065550123', contact_note: 'First time' },
    ]);
  });

  test('finds the form as it was typed after leaving for the code', async () => {
    const { browser, path, submit } = await openCheckout(server);
    await submit({ base_count: '3', contact_note: 'First time' });

    const { text } = await browser.open(path);

    expect(text).toMatch(/value="3".*value="Jo Park".*value="jo@example.com".*First time/s);
  });

  test('gets one code for a double submit', async () => {
    const { submit } = await openCheckout(server);

    await Promise.all([submit(), submit()]);

    expect(server.mailbox.messages).toHaveLength(1);
  });

  test('gets 400 and another try for a wrong code', async () => {
    const { submit, submitCode } = await openCheckout(server);
    await submit();

    const page = await submitCode('1');

    expect(page.status).toBe(400);
    expect(readText(page)).toMatch(/That code isn’t right.*Continue to pay \$100.00/);
  });

  test.each([
    [{ display_name: ' ' }, 'Fill this in'],
    [{ email: 'jo@example' }, 'Enter an email like'],
    [{ client_phone: '555' }, 'Enter the full number'],
    [{ contact_note: 'x'.repeat(1001) }, 'Use 1000 characters or fewer'],
    [{ base_count: '0' }, 'Add at least 1'],
    [{ base_count: '1.5' }, 'Check this and try again'],
    [{ base_count: '5' }, 'only 4 seats left'],
  ])('gets no code for the invalid field %#', async (fields, expectedText) => {
    const { submit } = await openCheckout(server);

    expect(readText(await submit(fields))).toContain(expectedText);
    expect(server.mailbox.messages).toEqual([]);
  });
});

describe('the total', () => {
  test('follows a stepper without JavaScript', async () => {
    const { submit } = await openCheckout(server, { price_options: JSON.stringify([CHILD]) });

    const page = await submit({ step: '+option_child' });

    expect(readText(page)).toMatch(/2 × Standard \$100.00 1 × Child \$20.00.*Total \$120.00/);
  });

  test("comes with free cancellation's end in the trip's time zone", async () => {
    const { page } = await openCheckout(server);

    expect(readText(page)).toContain('Free cancellation until Fri, Feb 5 · 9:00 AM MST');
  });

  test('is charged with its options, less the balance', async () => {
    const checkout = await openAsClient({
      price_options: JSON.stringify([CHILD]),
      deposit_percent: 30,
    });
    const form = await checkout.submit({ step: '+option_child' });

    await payAndReturn(
      checkout,
      await checkout.submit({ ...readHiddenFields(form), option_child: '1' }),
    );

    expect(await listBookingRows(server)).toEqual([
      { status: 'confirmed', party_size: 3, amount_cents: 12_000, paid_cents: 3600 },
    ]);
  });

  test('is shown first when a typed party has changed it', async () => {
    const { submit } = await openAsClient();

    expect(readText(await submit({ base_count: '3' }))).toContain('The total is now $150.00');
  });

  test('is only held for a request', async () => {
    const checkout = await openAsClient({ booking_mode: 'request' });

    const page = await payAndReturn(checkout, await checkout.submit());

    expect(readText(page)).toContain('Waiting for Nora Lind');
    expect(await listGatewayStatuses(server)).toEqual(['authorized']);
  });
});

describe('a refusal keeps the form:', () => {
  const NOTE = { contact_note: 'First time' };

  test('a declined card', async () => {
    const { browser, submit } = await openAsClient();

    const page = await browser.open(await payOnCardPage(server, await submit(NOTE), 'declined'));

    expect(readText(page)).toMatch(/declined.*You haven’t been charged.*First time/);
  });

  test('changed terms', async () => {
    const { guide, tripPackage, submit } = await openAsClient();
    await guide.api.patch(`/packages/${tripPackage.id}`, { price_cents: 6000 }).expect(200);

    const text = readText(await submit(NOTE));

    expect(text).toMatch(/Your guide changed the prices.*First time.*Total \$120.00/);
  });

  test('an expired checkout', async () => {
    const { browser, submit } = await openAsClient();
    const returnUrl = await payOnCardPage(server, await submit(NOTE), 'declined');
    server.clock.advance(31 * MINUTE_MS);

    expect(readText(await browser.open(returnUrl))).toMatch(/timed out.*First time/);
  });

  test('a sold-out time, for another time', async () => {
    const { browser, slot, tripPackage, submit } = await openAsClient();
    const otherSlot = await createSlot(server, tripPackage, { starts_at: '2027-02-07T16:00:00Z' });
    await createConfirmedBooking(server, { slot, party_size: 4 });

    expect(readText(await submit(NOTE))).toContain('No longer available');
    expect(readText(await browser.open(`/book/${otherSlot.id}`))).toContain('First time');
  });
});

test('offers to ask the guide while payouts are off', async () => {
  const guide = await createGuide(server, { payouts_enabled: false });
  const slot = await createSlot(server, await createPackage(server, guide));

  const page = await createBrowser(server).open(`/book/${slot.id}`);

  expect(readText(page)).toMatch(/Online booking is paused.*Ask the guide/);
});

test('deletes a draft after a day', async () => {
  await (await openCheckout(server)).submit();
  server.clock.advance(DAY_MS);

  await server.runRecurringJobs();

  expect(await server.queryRows('SELECT FROM checkout_drafts')).toEqual([]);
});

test('the same form pays after its checkout has expired', async () => {
  const checkout = await openAsClient();
  await checkout.submit();
  server.clock.advance(31 * MINUTE_MS);

  await payAndReturn(checkout, await checkout.submit());

  expect(await listBookingRows(server)).toEqual([PAID_BOOKING]);
});

describe('one booking and one charge result from', () => {
  async function expectOneBookingAndCharge() {
    expect(await listBookingRows(server)).toEqual([PAID_BOOKING]);
    expect(await listGatewayStatuses(server)).toEqual(['captured']);
  }

  test('a double submit of the form', async () => {
    const checkout = await openAsClient();

    const redirects = await Promise.all([checkout.submit(), checkout.submit()]);
    for (const redirect of redirects) await payAndReturn(checkout, redirect);

    await expectOneBookingAndCharge();
  });

  test('a repeated code', async () => {
    const checkout = await openCheckout(server);
    await checkout.submit();

    await checkout.submitCode();
    await payAndReturn(checkout, await checkout.submitCode());

    await expectOneBookingAndCharge();
  });

  test('a double submit of the code, both of which reach the card page', async () => {
    const checkout = await openCheckout(server);
    const codePage = await checkout.submit();
    const fields = { ...readHiddenFields(codePage), code: readSignInCode(server) };
    const submitCode = () => checkout.browser.submit(codePage.path, fields);

    const redirects = await Promise.all([submitCode(), submitCode()]);
    for (const redirect of redirects) await payAndReturn(checkout, redirect);

    await expectOneBookingAndCharge();
  });

  test('a reload of the return page', async () => {
    const { browser, submit } = await openAsClient();
    const returnUrl = await payOnCardPage(server, await submit());

    await Promise.all([browser.open(returnUrl), browser.open(returnUrl)]);

    await expectOneBookingAndCharge();
  });

  test('Back to the paid form and an edited submit', async () => {
    const checkout = await openAsClient();
    await payOnCardPage(server, await checkout.submit());

    await checkout.submit({ contact_note: 'Edited' });

    await expectOneBookingAndCharge();
  });

  test('a tab that is closed on the card page', async () => {
    const { client, submit } = await openAsClient();
    await payOnCardPage(server, await submit());

    server.clock.advance(2 * MINUTE_MS);
    await server.runDueJobs();

    await expectOneBookingAndCharge();
    expect(server.mailbox.listMessages(client.email)).toHaveLength(1);
  });
});

describe('the form of a booked time', () => {
  async function bookAndGoBack() {
    const checkout = await openAsClient();
    await payAndReturn(checkout, await checkout.submit());
    return { ...checkout, page: await checkout.browser.open(checkout.path) };
  }

  test('says that it is booked', async () => {
    expect(readText((await bookAndGoBack()).page)).toContain('You’ve already booked this time');
  });

  test('makes a second booking on request', async () => {
    const checkout = await bookAndGoBack();
    await checkout.browser.submit(checkout.path, { intent: 'restart' });

    await payAndReturn(checkout, await checkout.submit());

    expect(await listBookingRows(server)).toEqual([PAID_BOOKING, PAID_BOOKING]);
  });
});

test('the return page waits while the capture is pending', async () => {
  const checkout = await openAsClient();
  const redirect = await checkout.submit();
  server.gateway.injectFault('capturePayment', { kind: 'pending', callCount: 1 });

  const page = await payAndReturn(checkout, redirect);

  expect(page.headers.refresh).toBe(`3; url=${page.path.replace('https://trailhand.test', '')}`);
});

test('one of the page and the API gets the last seats', async () => {
  const { browser, slot, submit } = await openAsClient({ capacity: 2 });
  const returnUrl = await payOnCardPage(server, await submit());
  const apiCheckout = await createAuthorizedCheckout(server, { slot });

  await Promise.all([browser.open(returnUrl), postBooking(apiCheckout)]);

  expect(await listBookingRows(server)).toEqual([PAID_BOOKING]);
  expect((await listGatewayStatuses(server)).sort()).toEqual(['cancelled', 'captured']);
});

test('returns 403 and opens no payment for a form from another origin', async () => {
  const { browser, path, page } = await openAsClient();
  const fields = { ...readHiddenFields(page), base_count: '2' };

  await browser.post(path, fields).set('Origin', 'https://other.test').expect(403);

  expect(await listGatewayStatuses(server)).toEqual([]);
});
