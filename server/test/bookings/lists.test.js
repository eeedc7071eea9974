import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/domain/time.js';
import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { createBookableSlot, createClient, createSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('GET /me/bookings', () => {
  test('pages through upcoming bookings, soonest first, and then past ones, latest first', async () => {
    const { tripPackage } = await createBookableSlot(server);
    const client = await createClient(server);
    for (const day of [10, 11, 12, 13, 14]) {
      const slot = await createSlot(server, tripPackage, { starts_at: `2027-02-${day}T16:00Z` });
      await createConfirmedBooking(server, { client, slot });
    }
    server.clock.set('2027-02-12T00:00:00Z');

    const days = [];
    let cursor;
    do {
      const { body } = await client.api.get('/me/bookings', { limit: 2, cursor }).expect(200);
      days.push(...body.items.map((booking) => booking.local_date.slice(-2)));
      cursor = body.next_cursor;
    } while (cursor);

    expect(days).toEqual(['12', '13', '14', '11', '10']);
  });

  test('lists requests by expiry', async () => {
    const first = await createPendingBooking(server);
    server.clock.advance(HOUR_MS);
    const slot = await createSlot(server, first.tripPackage, { starts_at: '2027-02-05T16:00Z' });
    const second = await createPendingBooking(server, { slot });

    const { body } = await first.guide.api.get('/me/bookings', {
      role: 'guide',
      status: 'pending',
    });

    expect(body.items.map(({ id }) => id)).toEqual([first.booking.id, second.booking.id]);
  });

  test.each([
    ['zoe', 1],
    ["O'BRIEN", 1],
    ['obrien, zoe', 1],
    ['zoe kayak', 1],
    ['zoe fishing', 0],
    ['oahu', 1],
    ['cafe', 1],
    ['CAFÉ', 1],
    ['Z.Brien@Example.com', 1],
    ['(406) 555-0142', 1],
    ['0142', 1],
    ['TH-7K2M9Q', 1],
    ['7k2 m9q', 1],
    ['zoe & kayak', 1],
    ['zoe 0142', 1],
    ['z.b', 1],
    ['zo', 1],
    ['oe', 1],
    ['en', 1],
    ['zb', 1],
    ['n', 1],
    ['ka', 0],
    ['0406 555 0142', 1],
    ['kay', 0],
    ['example.org', 0],
    ['th', 0],
    ['%', 0],
  ])("finds Zoë O'Brien by %j in %i bookings", async (q, expectedCount) => {
    const client = await createClient(server, {
      display_name: "Zoë O'Brien",
      email: 'z.brien@example.com',
      phone: '+14065550142',
    });
    const packageOverrides = { title: 'Oʻahu café by kayak' };
    const { guide } = await createConfirmedBooking(server, { client, packageOverrides });
    await server.queryRows("UPDATE bookings SET reference = 'TH-7K2M9Q'");

    const { body } = await guide.api.get('/me/bookings', { role: 'guide', q });

    expect(body.items).toHaveLength(expectedCount);
  });
});

describe('GET /bookings/:id', () => {
  test('keeps the price and title that the booking was made with', async () => {
    const fixture = await createConfirmedBooking(server);

    await server.queryRows("UPDATE packages SET title = 'Renamed', price_cents = 1");

    expect(await readBooking(fixture)).toMatchObject({
      package_title: 'Emerald Lake by kayak',
      amount_cents: 10000,
    });
  });

  test('shows a booking as completed once its slot has ended', async () => {
    const fixture = await createConfirmedBooking(server);
    server.clock.set(fixture.booking.ends_at);

    await server.runDueJobs();

    expect((await readBooking(fixture)).status).toBe('completed');
  });

  test('offers no profile link or review once the guide has deleted the account', async () => {
    const fixture = await createCompletedBooking(server);

    await fixture.guide.api.delete('/me').expect(204);

    expect(await readBooking(fixture)).toMatchObject({
      guide: { slug: null },
      allowed_actions: [],
    });
  });

  test('still offers a review after a no-show mark', async () => {
    const fixture = await createCompletedBooking(server);
    const attendancePath = `/bookings/${fixture.booking.id}/attendance`;

    await fixture.guide.api.put(attendancePath, { attendance: 'no_show' }).expect(200);

    expect((await readBooking(fixture)).allowed_actions).toEqual(['tip', 'review']);
  });
});
