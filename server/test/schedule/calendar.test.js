import { describe, expect, test } from 'vitest';
import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
} from '../support/bookingFactories.js';
import { createBookableSlot, createClient, createGuide, createSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createWaiverBooking, signWaiver, WEIGHT } from '../waivers/support.js';
import { createCashBooking, SATURDAY } from './support.js';

const SLOT_TIME_FIELDS = [
  'starts_at',
  'ends_at',
  'local_date',
  'local_time',
  'local_end_date',
  'local_end_time',
  'time_zone',
  'time_zone_abbreviation',
];

const server = useTestServer();

async function readCalendar(guide, from = SATURDAY, to = from) {
  return (await guide.api.get('/me/calendar', { from, to }).expect(200)).body;
}

describe('GET /me/calendar', () => {
  test("returns today in the guide's time zone", async () => {
    const guide = await createGuide(server, { time_zone: 'Pacific/Auckland' });

    const calendar = await readCalendar(guide);

    expect(calendar).toMatchObject({ time_zone: 'Pacific/Auckland', today: '2027-02-02' });
  });

  test('returns each booking as GET /bookings/:id does', async () => {
    const { guide, booking } = await createConfirmedBooking(server);

    const { slots } = await readCalendar(guide);

    expect(slots[0].bookings).toEqual([(await guide.api.get(`/bookings/${booking.id}`)).body]);
  });

  test("totals a day's card and outside bookings", async () => {
    const fixture = await createConfirmedBooking(server);
    await createCashBooking(fixture, { paid: false });

    const { days } = await readCalendar(fixture.guide);

    expect(days[0].guest_count).toBe(3);
    expect(days[0].booked_totals).toEqual([{ currency: 'USD', amount_cents: 15000 }]);
  });

  test('lists a request without counting it', async () => {
    const { guide } = await createPendingBooking(server);

    const { days, slots } = await readCalendar(guide);

    expect(slots[0].bookings).toHaveLength(1);
    expect(days[0]).toMatchObject({ guest_count: 0, booked_totals: [] });
  });

  test('leaves out a cancelled booking', async () => {
    const { guide, booking } = await createConfirmedBooking(server);
    await guide.api.post(`/bookings/${booking.id}/cancel`, {}).expect(200);

    const { slots } = await readCalendar(guide);

    expect(slots[0].bookings).toEqual([]);
  });

  test('lists a slot on each day that it covers', async () => {
    const { guide } = await createBookableSlot(server, { duration_min: 48 * 60 });

    const { days } = await readCalendar(guide, '2027-02-07', '2027-02-09');

    expect(days.map((day) => day.slot_ids.length)).toEqual([1, 1, 0]);
  });

  test("counts a multi-day slot's amount on its first day only", async () => {
    const packageOverrides = { duration_min: 24 * 60 };
    const { guide } = await createConfirmedBooking(server, { packageOverrides });

    const { days } = await readCalendar(guide, SATURDAY, '2027-02-07');

    expect(days.map((day) => day.booked_totals.length)).toEqual([1, 0]);
  });

  test('does not list a slot on the day that begins when it ends', async () => {
    const { guide } = await createBookableSlot(server, { duration_min: 15 * 60 });

    const { days } = await readCalendar(guide, SATURDAY, '2027-02-07');

    expect(days.map((day) => day.slot_ids.length)).toEqual([1, 0]);
  });

  test("leaves out other guides' slots", async () => {
    await createBookableSlot(server);

    const { slots } = await readCalendar(await createGuide(server));

    expect(slots).toEqual([]);
  });

  test('returns 400 for a range over 366 days', async () => {
    const guide = await createGuide(server);

    const { status, body } = await guide.api.get('/me/calendar', {
      from: '2027-01-01',
      to: '2028-01-02',
    });

    expect(status).toBe(400);
    expect(body.error.fields.to.code).toBe('date_range_too_long');
  });

  test('returns 403 without a guide profile', async () => {
    const client = await createClient(server);

    const { status } = await client.api.get('/me/calendar', { from: SATURDAY, to: SATURDAY });

    expect(status).toBe(403);
  });
});

describe('GET /me/calendar/agenda', () => {
  async function readAgenda(guide) {
    const range = { from: SATURDAY, to: SATURDAY };
    return (await guide.api.get('/me/calendar/agenda', range).expect(200)).body;
  }

  test('summarizes each booking', async () => {
    const { guide, booking } = await createConfirmedBooking(server);

    const { slots } = await readAgenda(guide);

    expect(slots[0].bookings).toEqual([
      {
        id: booking.id,
        source: 'app',
        status: 'confirmed',
        lifecycle_status: 'confirmed',
        client_name: booking.client_name,
        party_size: 2,
        currency: 'USD',
        amount_cents: 10000,
        paid_cents: 10000,
        payment_pending_cents: 0,
        due_cents: 0,
      },
    ]);
  });

  test.each([
    ['an unpaid outside booking', (fixture) => createCashBooking(fixture, { paid: false })],
    [
      'a partial refund',
      ({ guide, booking }) =>
        guide.api.post(`/bookings/${booking.id}/refund`, { amount_cents: 3000 }).expect(200),
    ],
    [
      'a cancelled booking',
      ({ guide, booking }) => guide.api.post(`/bookings/${booking.id}/cancel`, {}).expect(200),
    ],
  ])('equals the calendar in every field after %s', async (description, applyChange) => {
    const fixture = await createConfirmedBooking(server);
    await applyChange(fixture);

    const agenda = await readAgenda(fixture.guide);

    expect(await readCalendar(fixture.guide)).toMatchObject(agenda);
  });

  test('lists the cash that a cancelled slot still owes', async () => {
    const fixture = await createConfirmedBooking(server);
    await createCashBooking(fixture);
    await fixture.guide.api.post(`/slots/${fixture.slot.id}/cancel`, {}).expect(200);

    const { slots } = await readAgenda(fixture.guide);

    expect(slots[0].cancellation.cash_refunds).toMatchObject([{ amount_cents: 5000 }]);
  });
});

describe('GET /me/calendar/guest-lists', () => {
  async function readGuestLists(guide) {
    const range = { from: SATURDAY, to: SATURDAY };
    return (await guide.api.get('/me/calendar/guest-lists', range).expect(200)).body;
  }

  async function createSignedBooking() {
    const fixture = await createWaiverBooking(server, { questions: [WEIGHT] });
    await signWaiver(server, fixture, 'Ana Reyes', { 'answers.weight': '60 kg' });
    return fixture;
  }

  async function createCancelledSlot() {
    const fixture = await createConfirmedBooking(server);
    await createCashBooking(fixture);
    await fixture.guide.api.post(`/slots/${fixture.slot.id}/cancel`, {}).expect(200);
    return fixture;
  }

  test.each([
    ['a request', () => createPendingBooking(server)],
    ['a completed booking', () => createCompletedBooking(server)],
    ['a signed waiver', createSignedBooking],
    ['a cancelled slot', createCancelledSlot],
  ])('holds every value of the calendar with %s', async (description, createFixture) => {
    const { guide } = await createFixture();
    const calendar = await readCalendar(guide);

    const { packages, ...guestLists } = await readGuestLists(guide);

    const [slot] = guestLists.slots;
    const slotTime = Object.fromEntries(SLOT_TIME_FIELDS.map((field) => [field, slot[field]]));
    const bookings = slot.bookings.map((booking) => ({ ...booking, ...slotTime, ...packages[0] }));
    expect({ ...guestLists, slots: [{ ...slot, bookings }] }).toEqual(calendar);
  });

  test('states a package once for all of its slots', async () => {
    const { guide, tripPackage } = await createConfirmedBooking(server);
    await createSlot(server, tripPackage, { starts_at: `${SATURDAY}T22:00:00Z` });

    const { slots, packages } = await readGuestLists(guide);

    expect(slots).toHaveLength(2);
    expect(packages).toMatchObject([{ package_id: tripPackage.id }]);
  });
});

describe('GET /me/calendar/booked-dates', () => {
  test('lists only the dates with a booking', async () => {
    const { guide, tripPackage } = await createConfirmedBooking(server);
    await createSlot(server, tripPackage, { starts_at: '2027-02-07T16:00:00Z' });

    const range = { from: '2027-02-01', to: '2027-02-28' };
    const { body } = await guide.api.get('/me/calendar/booked-dates', range);

    expect(body.items).toEqual([SATURDAY]);
  });
});

describe('GET /slots/:id', () => {
  test('totals the party sizes and the amount due', async () => {
    const { guide, slot, booking } = await createConfirmedBooking(server);
    await createCashBooking({ guide, slot }, { paid: false });
    await guide.api.put(`/bookings/${booking.id}/attendance`, { attendance: 'checked_in' });

    const { body } = await guide.api.get(`/slots/${slot.id}`);

    expect(body).toMatchObject({
      guest_count: 3,
      checked_in_count: 2,
      due_totals: [{ currency: 'USD', amount_cents: 5000 }],
    });
  });

  test('allows only a late booking on an empty slot that has ended', async () => {
    const { guide, slot } = await createBookableSlot(server);
    server.clock.set(slot.ends_at);

    const { body } = await guide.api.get(`/slots/${slot.id}`);

    expect(body.allowed_actions).toEqual(['add_booking']);
  });

  test('returns 404 to a client of the slot', async () => {
    const { client, slot } = await createConfirmedBooking(server);

    expect((await client.api.get(`/slots/${slot.id}`)).status).toBe(404);
  });
});
