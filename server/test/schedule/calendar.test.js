import { describe, expect, test } from 'vitest';
import { createConfirmedBooking, createPendingBooking } from '../support/bookingFactories.js';
import { createBookableSlot, createClient, createGuide, createSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createWaiverBooking, signWaiver } from '../waivers/support.js';
import { createCashBooking, SATURDAY } from './support.js';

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

    const slots = agenda.slots.map(({ revision, ...slot }) => slot);
    expect(await readCalendar(fixture.guide)).toMatchObject({ ...agenda, slots });
  });

  test('has the whole guest list of a slot without parties', async () => {
    const { guide, slot } = await createBookableSlot(server);

    const { slots } = await readAgenda(guide);

    expect(slots).toEqual([(await guide.api.get(`/slots/${slot.id}`).expect(200)).body]);
  });

  test('lists a request', async () => {
    const { guide, booking } = await createPendingBooking(server);

    const { slots } = await readAgenda(guide);

    expect(slots).toMatchObject([{ revision: expect.any(String), bookings: [{ id: booking.id }] }]);
  });

  describe("a slot's revision", () => {
    const readRevision = async (guide) => (await readAgenda(guide)).slots[0].revision;

    test('stays while nothing changes', async () => {
      const { guide } = await createConfirmedBooking(server);
      const revision = await readRevision(guide);

      await server.runQueuedJobs();

      expect(await readRevision(guide)).toBe(revision);
    });

    test.each([
      ['a new booking', (fixture) => createCashBooking(fixture)],
      ['a signed waiver', (fixture) => signWaiver(server, fixture, 'Ana Reyes')],
      [
        'a check-in',
        ({ guide, booking }) =>
          guide.api
            .put(`/bookings/${booking.id}/attendance`, { attendance: 'checked_in' })
            .expect(200),
      ],
      [
        'a refund',
        ({ guide, booking }) =>
          guide.api.post(`/bookings/${booking.id}/refund`, { amount_cents: 3000 }).expect(200),
      ],
      [
        'a new capacity',
        ({ guide, slot }) => guide.api.patch(`/slots/${slot.id}`, { capacity: 20 }).expect(200),
      ],
      [
        'a change to the package',
        ({ guide, slot }) =>
          guide.api.patch(`/packages/${slot.package_id}`, { equipment_notes: 'Boots' }).expect(200),
      ],
      [
        'a party on the waitlist',
        async ({ slot }) => {
          const client = await createClient(server);
          await client.api
            .put(`/slots/${slot.id}/waitlist`, { party_size: slot.capacity })
            .expect(204);
        },
      ],
    ])('changes with %s', async (description, applyChange) => {
      const fixture = await createWaiverBooking(server);
      const revision = await readRevision(fixture.guide);

      await applyChange(fixture);

      expect(await readRevision(fixture.guide)).not.toBe(revision);
    });
  });

  test('lists the cash that a cancelled slot still owes', async () => {
    const fixture = await createConfirmedBooking(server);
    await createCashBooking(fixture);
    await fixture.guide.api.post(`/slots/${fixture.slot.id}/cancel`, {}).expect(200);

    const { slots } = await readAgenda(fixture.guide);

    expect(slots[0].cancellation.cash_refunds).toMatchObject([{ amount_cents: 5000 }]);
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
