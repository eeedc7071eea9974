import { describe, expect, test } from 'vitest';
import { cancelAsGuide } from '../support/bookingActions.js';
import { createConfirmedBooking, createPendingBooking } from '../support/bookingFactories.js';
import { createGuide, createPackage, createSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createCashBooking, createTimeBlock, SATURDAY } from './support.js';

const server = useTestServer();

async function getMonth({ guide }, month = '2027-02') {
  return (await guide.api.get('/me/calendar/month', { month }).expect(200)).body;
}

async function getSaturday(fixture) {
  return (await getMonth(fixture)).days.find((day) => day.date === SATURDAY);
}

describe('GET /me/calendar/month', () => {
  test('lists the 29 days of February in a leap year', async () => {
    const { days } = await getMonth({ guide: await createGuide(server) }, '2028-02');

    expect([days[0].date, days.at(-1).date]).toEqual(['2028-02-01', '2028-02-29']);
  });

  test('totals the trips, guests and amounts', async () => {
    const fixture = await createConfirmedBooking(server);
    await createCashBooking(fixture, { paid: false });

    expect(await getMonth(fixture)).toMatchObject({
      trip_count: 1,
      guest_count: 3,
      booked_totals: [{ currency: 'USD', amount_cents: 15000 }],
      due_totals: [{ currency: 'USD', amount_cents: 5000 }],
    });
  });

  test('leaves out a booking that exists only for a review, as the day view does', async () => {
    const fixture = await createConfirmedBooking(server);
    const { id } = await createCashBooking(fixture);
    await server.queryRows('UPDATE bookings SET is_review_only = true WHERE id = $1', [id]);

    expect((await getMonth(fixture)).guest_count).toBe(2);
  });

  test('names the client of a trip with one booking', async () => {
    const { trips } = await getSaturday(await createConfirmedBooking(server));

    expect(trips).toMatchObject([{ client_name: 'Jo Park', is_settled: true }]);
  });

  test('counts the seats of a trip with several bookings', async () => {
    const fixture = await createConfirmedBooking(server);
    await createCashBooking(fixture, { paid: false });

    const { trips } = await getSaturday(fixture);

    expect(trips).toMatchObject([{ client_name: null, seats_taken: 3, is_settled: false }]);
  });

  test('shows a request as unsettled, without counting its guests', async () => {
    const month = await getMonth(await createPendingBooking(server));

    expect([month.guest_count, month.days[5].trips[0].is_settled]).toEqual([0, false]);
  });

  test('leaves out a cancelled booking', async () => {
    const fixture = await createConfirmedBooking(server);
    await cancelAsGuide(fixture);

    expect((await getSaturday(fixture)).trips).toEqual([]);
  });

  test('shows a trip from the previous month on its days, outside the totals', async () => {
    const guide = await createGuide(server);
    const tripPackage = await createPackage(server, guide, { duration_min: 48 * 60 });
    const slot = await createSlot(server, tripPackage, { starts_at: '2027-02-28T16:00:00Z' });
    await createConfirmedBooking(server, { slot });

    const { days, trip_count } = await getMonth({ guide }, '2027-03');

    const bookedDates = days.filter((day) => day.trips.length > 0).map((day) => day.date);
    expect([bookedDates, trip_count]).toEqual([['2027-03-01', '2027-03-02'], 0]);
  });

  test.each([
    ['blocked', (guide) => createTimeBlock(guide)],
    ['partly_blocked', (guide) => createTimeBlock(guide, { start_time: '14:00' })],
    ['cancelled', (guide) => guide.api.post(`/me/calendar/${SATURDAY}/cancel`).expect(200)],
  ])('marks a %s day', async (expectedClosure, closeDay) => {
    const guide = await createGuide(server);
    await closeDay(guide);

    expect((await getSaturday({ guide })).closure).toBe(expectedClosure);
  });
});
