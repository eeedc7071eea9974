import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { cancelAsGuide, rescheduleBooking, SUNDAY_AT_NINE } from '../support/bookingActions.js';
import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
} from '../support/bookingFactories.js';
import { createBookableSlot, createClient, createGuide } from '../support/factories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';
import { START_TIME, useTestServer } from '../support/server.js';
import { parseEvents } from './support.js';

const server = useTestServer();

async function createFeedPath(guide) {
  const { body } = await guide.api.post('/me/calendar-feed').expect(201);
  return new URL(body.url).pathname;
}

async function fetchEvents(feedPath) {
  const { text } = await server.api.get(feedPath).expect('Content-Type', /text\/calendar/);
  return parseEvents(text);
}

describe('the guide’s feed', () => {
  test('has an event for each of the guide’s own bookings', async () => {
    const { guide } = await createConfirmedBooking(server);
    await createConfirmedBooking(server);

    expect(await fetchEvents(await createFeedPath(guide))).toMatchObject([
      {
        summary: 'Jo Park (2) · Emerald Lake by kayak',
        status: 'CONFIRMED',
        startsAt: '2027-02-06T16:00:00Z',
        endsAt: '2027-02-06T19:00:00Z',
      },
    ]);
  });

  test('has every event of a feed that is rendered in several batches', async () => {
    const fixture = await createBookableSlot(server, { capacity: 20 });
    for (let count = 0; count < 11; count += 1) {
      await createOutsideBooking(fixture, { party_size: 1 });
    }

    expect(await fetchEvents(await createFeedPath(fixture.guide))).toHaveLength(11);
  });

  test('keeps the UID and changes the time after a reschedule', async () => {
    const fixture = await createConfirmedBooking(server);
    const feedPath = await createFeedPath(fixture.guide);
    const [{ uid }] = await fetchEvents(feedPath);

    await rescheduleBooking(server, fixture, SUNDAY_AT_NINE);

    expect(await fetchEvents(feedPath)).toMatchObject([{ uid, startsAt: SUNDAY_AT_NINE }]);
  });

  test('marks a request as tentative', async () => {
    const { guide } = await createPendingBooking(server);

    expect(await fetchEvents(await createFeedPath(guide))).toMatchObject([{ status: 'TENTATIVE' }]);
  });

  test.each([
    ['an approval', ({ guide, booking }) => guide.api.post(`/bookings/${booking.id}/approve`)],
    [
      'an edit of the package',
      ({ guide, tripPackage }) =>
        guide.api.patch(`/packages/${tripPackage.id}`, { meeting_point_name: 'Dock 2' }),
    ],
  ])('raises SEQUENCE and DTSTAMP after %s', async (description, changeEvent) => {
    const fixture = await createPendingBooking(server);
    const feedPath = await createFeedPath(fixture.guide);
    await fetchEvents(feedPath);

    await changeEvent(fixture).expect(200);

    expect(await fetchEvents(feedPath)).toMatchObject([
      { sequence: 1, stamp: '2027-02-01T12:00:01Z' },
    ]);
  });

  test('keeps SEQUENCE and DTSTAMP while nothing changes', async () => {
    const { guide } = await createConfirmedBooking(server);
    const feedPath = await createFeedPath(guide);
    await fetchEvents(feedPath);

    server.clock.advance(DAY_MS);

    expect(await fetchEvents(feedPath)).toMatchObject([
      { sequence: 0, stamp: '2027-02-01T12:00:00Z' },
    ]);
  });

  test('omits a cancelled booking', async () => {
    const fixture = await createConfirmedBooking(server);

    await cancelAsGuide(fixture);

    expect(await fetchEvents(await createFeedPath(fixture.guide))).toEqual([]);
  });

  test.each([
    [29, 1],
    [30, 0],
  ])('%i days after a booking has %i events', async (dayCount, expectedEventCount) => {
    const { guide } = await createCompletedBooking(server);

    server.clock.advance(dayCount * DAY_MS);

    expect(await fetchEvents(await createFeedPath(guide))).toHaveLength(expectedEventCount);
  });

  test('keeps iCalendar syntax in a name as text', async () => {
    const displayName = 'Zoë 山田; "Z", \\n\nEND:VEVENT\nBEGIN:VEVENT';
    const client = await createClient(server, { display_name: displayName });
    const { guide } = await createConfirmedBooking(server, { client });

    expect(await fetchEvents(await createFeedPath(guide))).toMatchObject([
      { summary: `${displayName} (2) · Emerald Lake by kayak` },
    ]);
  });

  test('folds long lines at 75 bytes, between characters', async () => {
    const clientName = '山田🏔️'.repeat(12);
    const fixture = await createBookableSlot(server);
    await createOutsideBooking(fixture, { client_name: clientName, party_size: 1 });

    const { text } = await server.api.get(await createFeedPath(fixture.guide));

    expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    expect(parseEvents(text)[0].summary).toBe(`${clientName} (1) · Emerald Lake by kayak`);
  });

  test('records when it was fetched', async () => {
    const guide = await createGuide(server);

    await fetchEvents(await createFeedPath(guide));

    const { body } = await guide.api.get('/me/calendar-feed');
    expect(body).toEqual({ is_enabled: true, created_at: START_TIME, last_fetched_at: START_TIME });
  });

  test.each(['post', 'delete'])('returns 404 after %s /me/calendar-feed', async (method) => {
    const guide = await createGuide(server);
    const feedPath = await createFeedPath(guide);

    await guide.api[method]('/me/calendar-feed');

    expect((await server.api.get(feedPath)).status).toBe(404);
  });

  test('keeps the token out of the database and the log', async () => {
    const feedPath = await createFeedPath(await createGuide(server));
    const token = feedPath.split('/')[2];

    await fetchEvents(feedPath);

    const rows = await server.queryRows('SELECT * FROM calendar_feeds');
    expect(JSON.stringify([rows, server.logLines])).not.toContain(token);
  });

  test('returns 403 to a user without a guide profile', async () => {
    const client = await createClient(server);

    expect((await client.api.post('/me/calendar-feed')).status).toBe(403);
  });
});

describe('GET /bookings/:id/calendar.ics', () => {
  test('has the meeting point and what to bring', async () => {
    const packageOverrides = { meeting_point_name: 'Ramp 2, City Beach', equipment_notes: 'A hat' };
    const { client, booking } = await createConfirmedBooking(server, { packageOverrides });

    const { text } = await client.api.get(`/bookings/${booking.id}/calendar.ics`).expect(200);

    expect(parseEvents(text)).toMatchObject([
      { location: 'Ramp 2, City Beach', description: expect.stringContaining('bring: A hat') },
    ]);
  });

  test('returns 404 to another client', async () => {
    const { booking } = await createConfirmedBooking(server);
    const otherClient = await createClient(server);

    expect((await otherClient.api.get(`/bookings/${booking.id}/calendar.ics`)).status).toBe(404);
  });

  test('returns 409 for a cancelled booking', async () => {
    const fixture = await createConfirmedBooking(server);
    await cancelAsGuide(fixture);

    const { status, body } = await fixture.client.api.get(
      `/bookings/${fixture.booking.id}/calendar.ics`,
    );

    expect(status).toBe(409);
    expect(body.error.code).toBe('booking_not_scheduled');
  });
});
