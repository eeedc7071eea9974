import { describe, expect, test } from 'vitest';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createGuide, createPackage, createSlot, readSlot } from '../support/factories.js';
import { createOutsideBooking, createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function patchBooking({ guide, booking }, changes) {
  return guide.api.patch(`/outside-bookings/${booking.id}`, changes);
}

describe('details', () => {
  test('keeps the fields that are absent', async () => {
    const fixture = await createOutsideFixture(server, { client_phone: '+14065550142' });

    const { body } = await patchBooking(fixture, { client_name: 'Eli M.' }).expect(200);

    expect(body).toEqual({ ...fixture.booking, client_name: 'Eli M.' });
  });

  test('clears contact details that are empty or null', async () => {
    const contacts = { client_phone: '+14065550142', client_email: 'eli@example.com' };
    const fixture = await createOutsideFixture(server, contacts);

    const { body } = await patchBooking(fixture, { client_phone: '', client_email: null });

    expect(body).toMatchObject({ client_phone: null, client_email: null });
  });

  test('a higher amount is due', async () => {
    const fixture = await createOutsideFixture(server, { paid: true });

    const { body } = await patchBooking(fixture, { amount_cents: 15000 }).expect(200);

    expect(body).toMatchObject({ paid_cents: 10000, due_cents: 5000 });
  });

  test('refuses an amount below what was paid', async () => {
    const fixture = await createOutsideFixture(server, { paid: true });

    const { body } = await patchBooking(fixture, { amount_cents: 9999 }).expect(409);

    expect(body.error).toMatchObject({ code: 'amount_below_paid', details: { paid_cents: 10000 } });
  });
});

describe('party_size', () => {
  test('can grow to the capacity', async () => {
    const fixture = await createOutsideFixture(server);

    await patchBooking(fixture, { party_size: 4 }).expect(200);

    expect((await readSlot(server, fixture.slot)).seats_left).toBe(0);
  });

  test('cannot take the seats of another party', async () => {
    const fixture = await createOutsideFixture(server);
    await createOutsideBooking(fixture, { party_size: 1 });

    const { body } = await patchBooking(fixture, { party_size: 4 }).expect(409);

    expect(body.error).toMatchObject({ code: 'slot_full', details: { seats_available: 3 } });
  });

  test("does not conflict with the booking's own private slot", async () => {
    const fixture = await createOutsideFixture(server, {}, { pricing_unit: 'group' });

    expect((await patchBooking(fixture, { party_size: 3 })).status).toBe(200);
  });
});

describe('moving', () => {
  test('releases the old seats and takes the new ones', async () => {
    const fixture = await createOutsideFixture(server);
    const newSlot = await createSlot(server, fixture.tripPackage, {
      starts_at: '2027-02-07T16:00Z',
    });

    await patchBooking(fixture, { slot_id: newSlot.id, party_size: 3 }).expect(200);

    expect((await readSlot(server, fixture.slot)).seats_left).toBe(4);
    expect((await readSlot(server, newSlot)).seats_left).toBe(1);
  });

  test('by an hour does not overlap the old time', async () => {
    const { body } = await patchBooking(await createOutsideFixture(server), {
      local_time: '10:00',
    });

    expect(body).toMatchObject({ local_date: '2027-02-06', local_time: '10:00' });
  });

  test('warns about an overlap with another party and changes nothing', async () => {
    const fixture = await createOutsideFixture(server);
    await createOutsideBooking(fixture, { party_size: 1 });

    const { body } = await patchBooking(fixture, { local_time: '10:00' }).expect(409);

    expect(body.error.code).toBe('slot_conflict');
    expect((await readSlot(server, fixture.slot)).seats_left).toBe(1);
  });

  test('retires the slot that only carried the booking', async () => {
    const fixture = await createOutsideFixture(server);
    const { body: moved } = await patchBooking(fixture, { local_time: '14:00' });

    await patchBooking(fixture, { local_time: '15:00' }).expect(200);

    expect((await readSlot(server, { id: moved.slot_id })).status).toBe('retired');
  });

  test('to the past completes the booking', async () => {
    const { body } = await patchBooking(await createOutsideFixture(server), {
      local_date: '2027-01-06',
    });

    expect(body.status).toBe('completed');
  });

  test('to the future is refused after a review invite', async () => {
    const fixture = await createOutsideFixture(server, { client_phone: '+14065550142' });
    await patchBooking(fixture, { local_date: '2027-01-06' });
    await fixture.guide.api.post(`/bookings/${fixture.booking.id}/review-invites`, {}).expect(201);

    const { body } = await patchBooking(fixture, { local_date: '2027-03-06' }).expect(409);

    expect(body.error.code).toBe('booking_has_review_invite');
  });

  test("to another package takes that package's title", async () => {
    const fixture = await createOutsideFixture(server);
    const otherPackage = await createPackage(server, fixture.guide, { title: 'Ridge hike' });

    const { body } = await patchBooking(fixture, { package_id: otherPackage.id }).expect(200);

    expect(body).toMatchObject({ package_title: 'Ridge hike', amount_cents: 10000 });
  });

  test('to another currency is refused after a payment', async () => {
    const fixture = await createOutsideFixture(server, { paid: true });
    const otherPackage = await createPackage(server, fixture.guide, { currency: 'CAD' });

    const { body } = await patchBooking(fixture, { package_id: otherPackage.id }).expect(409);

    expect(body.error.code).toBe('currency_locked');
  });
});

test.each([
  [{ local_time: '14:00' }, ['booking_rescheduled']],
  [{ party_size: 3 }, ['booking_confirmed']],
  [{ client_email: 'moss@example.com' }, ['booking_confirmed']],
  [{ contact_note: 'Vegetarian' }, []],
])('the edit %j notifies the client of %j', async (changes, expectedTypes) => {
  const fixture = await createOutsideFixture(server, { client_email: 'eli@example.com' });

  await patchBooking(fixture, changes).expect(200);

  const query = 'SELECT type FROM notifications ORDER BY sequence_number OFFSET 1';
  expect((await server.queryRows(query)).map(({ type }) => type)).toEqual(expectedTypes);
});

describe('access', () => {
  test('refuses a cancelled booking', async () => {
    const fixture = await createOutsideFixture(server);
    await fixture.guide.api.post(`/bookings/${fixture.booking.id}/cancel`, {});

    const { body } = await patchBooking(fixture, { party_size: 1 }).expect(409);

    expect(body.error.code).toBe('action_not_allowed');
  });

  test('refuses a booking that was made in the app', async () => {
    const { body } = await patchBooking(await createConfirmedBooking(server), { party_size: 1 });

    expect(body.error.code).toBe('action_not_allowed');
  });

  test("returns 404 for another guide's booking", async () => {
    const { booking } = await createOutsideFixture(server);

    const response = await patchBooking({ guide: await createGuide(server), booking }, {});

    expect(response.status).toBe(404);
  });
});
