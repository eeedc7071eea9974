import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { createBrowser, readHiddenFields, readText } from '../support/browser.js';
import { createClient, createSlot } from '../support/factories.js';
import { createPastTrip, createPhoneInvite, getInviteToken } from '../support/reviewFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function openAs(user, path) {
  const browser = createBrowser(server, user);
  return { browser, page: await browser.open(path) };
}

describe('My trips', () => {
  test("lists the client's booking", async () => {
    const { client } = await createConfirmedBooking(server);

    const { page } = await openAs(client, '/trips');

    expect(readText(page)).toContain(
      'Upcoming Emerald Lake by kayak Sat, Feb 6 · 9:00 AM · 2 people Confirmed',
    );
  });

  test('sends a visitor to sign-in', async () => {
    expect((await openAs(undefined, '/trips')).page.path).toBe('/sign-in?next=%2Ftrips');
  });
});

describe("a booking's page", () => {
  test('returns 404 to another account', async () => {
    const { booking } = await createConfirmedBooking(server);

    await createBrowser(server, await createClient(server))
      .get(`/b/${booking.id}`)
      .expect(404);
  });

  test("names the time zone of free cancellation's end", async () => {
    const { booking, client } = await createConfirmedBooking(server);

    const { page } = await openAs(client, `/trips/${booking.id}`);

    expect(readText(page)).toContain('Free until Fri, Feb 5 · 9:00 AM MST');
  });

  test("says whose time zone the receipt's dates are in", async () => {
    const { booking, client } = await createConfirmedBooking(server);

    const { page } = await openAs(client, `/trips/${booking.id}`);

    expect(readText(page)).toContain('Payment dates are in the trip’s time zone.');
  });

  test('has a calendar file', async () => {
    const { booking, client } = await createConfirmedBooking(server);

    const { page } = await openAs(client, `/trips/${booking.id}/calendar.ics`);

    expect(page.text).toContain('DTSTART:20270206T160000Z');
  });

  test("keeps users' text as text", async () => {
    const packageOverrides = { title: '<img src=x>', equipment_notes: '<img src=x>' };
    const { booking, client } = await createConfirmedBooking(server, { packageOverrides });

    expect((await openAs(client, `/b/${booking.id}`)).page.text).not.toContain('<img src=x>');
  });

  test('lets the guide approve a request', async () => {
    const fixture = await createPendingBooking(server);
    const path = `/trips/${fixture.booking.id}/answer`;

    await createBrowser(server, fixture.guide).submit(path, { intent: 'approve' });

    expect((await readBooking(fixture)).status).toBe('confirmed');
  });

  test("shows the guide the client's answers", async () => {
    const { booking, guide } = await createPendingBooking(server);
    const answers = [{ question_id: 'pickup', label: 'Where are you staying?', value: 'Lodge' }];
    await server.queryRows('UPDATE bookings SET answers = $1', [JSON.stringify(answers)]);

    const { page } = await openAs(guide, `/b/${booking.id}`);

    expect(readText(page)).toContain('Where are you staying? Lodge');
  });

  test('returns 404 when the client approves their own request', async () => {
    const { booking, client } = await createPendingBooking(server);
    const path = `/trips/${booking.id}/answer`;

    await createBrowser(server, client).post(path, { intent: 'approve' }).expect(404);
  });
});

describe('cancelling', () => {
  async function openCancellation(createBooking = createConfirmedBooking) {
    const fixture = await createBooking(server);
    const { browser, page } = await openAs(fixture.client, `/trips/${fixture.booking.id}/cancel`);
    const submit = () => browser.submit(page.path, readHiddenFields(page));
    return { ...fixture, page, submit };
  }

  test('shows the refund first', async () => {
    const { page } = await openCancellation();

    expect(readText(page)).toContain('Cancel and get $100.00 back');
  });

  test('refunds once when submitted twice', async () => {
    const fixture = await openCancellation();

    await Promise.all([fixture.submit(), fixture.submit()]);

    expect(await readBooking(fixture)).toMatchObject({
      lifecycle_status: 'cancelled',
      refunded_cents: 10_000,
    });
  });

  test('returns 409 with the new refund once the free period has ended', async () => {
    const { submit } = await openCancellation();
    server.clock.advance(5 * DAY_MS);

    const page = await submit();

    expect(page.status).toBe(409);
    expect(readText(page)).toMatch(/Your refund has changed.*Cancel without a refund/);
  });

  test('withdraws a request', async () => {
    const { submit } = await openCancellation(createPendingBooking);

    expect(readText(await submit())).toContain('You withdrew this request');
  });

  test('does not end a request that was approved meanwhile', async () => {
    const fixture = await openCancellation(createPendingBooking);
    await fixture.guide.api.post(`/bookings/${fixture.booking.id}/approve`).expect(200);

    await fixture.submit();

    expect((await readBooking(fixture)).status).toBe('confirmed');
  });
});

describe('reviewing', () => {
  test('posts the review of a completed trip', async () => {
    const fixture = await createCompletedBooking(server);
    const path = `/trips/${fixture.booking.id}/review`;

    await createBrowser(server, fixture.client).submit(path, { rating: '4', text: 'Calm water' });

    expect((await readBooking(fixture)).review.rating).toBe(4);
  });

  test('returns 400 and keeps the text when the rating is missing', async () => {
    const { booking, client } = await createCompletedBooking(server);

    const page = await createBrowser(server, client)
      .post(`/trips/${booking.id}/review`, { text: 'Calm water' })
      .expect(400);

    expect(readText(page)).toMatch(/Choose from 1 to 5 stars.*Calm water/);
  });

  test('redeems an invite', async () => {
    const { client, token } = await createPhoneInvite(server);

    const page = await createBrowser(server, client).submit(`/r/${token}`, { rating: '5' });

    expect(readText(page)).toContain('Your review is on Nora Lind’s page');
  });

  test("shows an invite's visitor the year of a trip from an earlier one", async () => {
    const { guide, trip } = await createPastTrip(server);
    const input = { phone: '+14065550142', trip: { ...trip, local_date: '2026-11-01' } };
    const token = getInviteToken((await guide.api.post('/review-invites', input)).body);

    expect(readText((await openAs(undefined, `/r/${token}`)).page)).toContain('Sun, Nov 1, 2026.');
  });

  test("sends an invite's visitor to sign-in", async () => {
    const { token } = await createPhoneInvite(server);

    const page = await createBrowser(server).submit(`/r/${token}`, { rating: '5' });

    expect(page.path).toBe(`/sign-in?next=%2Fr%2F${token}`);
  });
});

describe('changing', () => {
  test('shows the refund for a smaller party, and changes nothing yet', async () => {
    const fixture = await createConfirmedBooking(server);
    const fields = { base_count: '2', step: '-base_count' };
    const browser = createBrowser(server, fixture.client);

    const page = await browser.submit(`/trips/${fixture.booking.id}/change`, fields);

    expect(readText(page)).toContain('Save and get $50.00 back');
    expect((await readBooking(fixture)).party_size).toBe(2);
  });

  test('refunds once when a smaller party is submitted twice', async () => {
    const fixture = await createConfirmedBooking(server);
    const path = `/trips/${fixture.booking.id}/change`;
    const { browser, page } = await openAs(fixture.client, `${path}?base_count=1`);
    const submit = () => browser.submit(path, { ...readHiddenFields(page), base_count: '1' });

    await Promise.all([submit(), submit()]);

    expect(await readBooking(fixture)).toMatchObject({ party_size: 1, refunded_cents: 5000 });
  });

  test('leaves a larger party to the guide', async () => {
    const { booking, client } = await createConfirmedBooking(server);

    const { page } = await openAs(client, `/trips/${booking.id}/change?base_count=3`);

    expect(readText(page)).toContain('Only your guide can make that change');
  });

  test('moves to the picked time', async () => {
    const fixture = await createConfirmedBooking(server);
    const slot = await createSlot(server, fixture.tripPackage, { starts_at: '2027-03-02T16:00Z' });
    const path = `/trips/${fixture.booking.id}/move?slot_id=${slot.id}`;
    const { browser, page } = await openAs(fixture.client, path);

    await browser.submit(path, readHiddenFields(page));

    expect((await readBooking(fixture)).local_date).toBe('2027-03-02');
  });
});
