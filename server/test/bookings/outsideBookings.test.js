import { describe, expect, test } from 'vitest';
import { createPendingBooking, listGatewayStatuses } from '../support/bookingFactories.js';
import {
  createBookableSlot,
  createClient,
  createGuide,
  createPackage,
  createSlot,
  readSlot,
} from '../support/factories.js';
import { createOutsideBooking, postOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function postAtLocalTime({ guide, tripPackage }, localDate, localTime, overrides) {
  const localStart = { package_id: tripPackage.id, local_date: localDate, local_time: localTime };
  return postOutsideBooking({ guide }, { ...localStart, ...overrides });
}

describe('on an existing slot', () => {
  test('confirms the booking', async () => {
    const fixture = await createBookableSlot(server);

    const booking = await createOutsideBooking(fixture);

    expect(booking).toMatchObject({ source: 'outside', status: 'confirmed', due_cents: 10000 });
  });

  test('takes its seats', async () => {
    const fixture = await createBookableSlot(server);

    await createOutsideBooking(fixture);

    expect((await readSlot(server, fixture.slot)).seats_left).toBe(2);
  });

  test('paid writes a payment without external_id', async () => {
    await createOutsideBooking(await createBookableSlot(server), { paid: true });

    expect(await server.queryRows('SELECT kind, amount_cents, external_id FROM payments')).toEqual([
      { kind: 'charge', amount_cents: 10000, external_id: null },
    ]);
  });

  test('paid does not call the gateway', async () => {
    await createOutsideBooking(await createBookableSlot(server), { paid: true });

    expect(await listGatewayStatuses(server)).toEqual([]);
  });

  test('accepts a paid amount of 0', async () => {
    const fixture = await createBookableSlot(server);

    const booking = await createOutsideBooking(fixture, { amount_cents: 0, paid: true });

    expect(booking).toMatchObject({ due_cents: 0, payments: [] });
  });

  test('uses the price when amount_cents is absent', async () => {
    const fixture = await createBookableSlot(server);

    const booking = await createOutsideBooking(fixture, { party_size: 3, amount_cents: undefined });

    expect(booking.amount_cents).toBe(15000);
  });

  test('works while payouts are disabled', async () => {
    const guide = await createGuide(server, { payouts_enabled: false });
    const slot = await createSlot(server, await createPackage(server, guide));

    expect((await postOutsideBooking({ guide, slot })).status).toBe(201);
  });

  test('creates one booking when a request is repeated with its Idempotency-Key', async () => {
    const fixture = await createBookableSlot(server);
    const sendRequest = () => postOutsideBooking(fixture).set('Idempotency-Key', 'tap-1');

    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

    expect(second.body.id).toBe(first.body.id);
    expect((await readSlot(server, fixture.slot)).seats_left).toBe(2);
  });

  test('cancelling an unpaid booking for 3 releases its seats', async () => {
    const fixture = await createBookableSlot(server);
    const booking = await createOutsideBooking(fixture, { party_size: 3 });

    await fixture.guide.api.post(`/bookings/${booking.id}/cancel`, {}).expect(200);

    expect((await readSlot(server, fixture.slot)).seats_left).toBe(4);
  });
});

describe('at a local date and time', () => {
  test("uses the package's slot at that time", async () => {
    const fixture = await createBookableSlot(server);

    const { body } = await postAtLocalTime(fixture, '2027-02-06', '09:00').expect(201);

    expect(body.slot_id).toBe(fixture.slot.id);
  });

  test("adds a slot in the guide's time zone that is not on sale", async () => {
    const fixture = await createBookableSlot(server);

    const { body } = await postAtLocalTime(fixture, '2027-02-10', '14:30').expect(201);

    expect(body.starts_at).toBe('2027-02-10T21:30:00.000Z');
    expect((await readSlot(server, { id: body.slot_id })).unavailable_reason).toBe('not_on_sale');
  });

  test('completes a past booking at once', async () => {
    const fixture = await createBookableSlot(server);

    const { body } = await postAtLocalTime(fixture, '2026-08-15', '09:00').expect(201);

    expect(body.status).toBe('completed');
  });

  test('inserts no slot when it is refused', async () => {
    const fixture = await createBookableSlot(server);

    await postAtLocalTime(fixture, '2027-02-10', '14:30', { party_size: 5 }).expect(409);

    expect(await server.queryRows('SELECT id FROM slots')).toEqual([{ id: fixture.slot.id }]);
  });

  test('names the missing field', async () => {
    const fixture = await createBookableSlot(server);

    const { body } = await postAtLocalTime(fixture, '2027-02-10', undefined).expect(400);

    expect(body.error.fields.local_time.code).toBe('required');
  });
});

describe('seats', () => {
  test('refuses to exceed the capacity, even with ignore_conflicts', async () => {
    const fixture = await createBookableSlot(server);

    const { body } = await postOutsideBooking(fixture, { party_size: 5, ignore_conflicts: true });

    expect(body.error).toMatchObject({ code: 'slot_full', details: { seats_available: 4 } });
  });

  test('does not take the seats that a request holds', async () => {
    const fixture = await createPendingBooking(server);

    const { body } = await postOutsideBooking(fixture, { party_size: 3 }).expect(409);

    expect(body.error).toMatchObject({ code: 'slot_full', details: { seats_available: 2 } });
  });

  test('gives the last seats to one of three simultaneous requests', async () => {
    const fixture = await createBookableSlot(server);

    const responses = await Promise.all(
      [1, 2, 3].map(() => postOutsideBooking(fixture, { party_size: 3 })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('refuses a cancelled slot', async () => {
    const { guide, tripPackage } = await createBookableSlot(server);
    const slot = await createSlot(server, tripPackage, { status: 'cancelled' });

    const { body } = await postOutsideBooking({ guide, slot }).expect(409);

    expect(body.error.code).toBe('slot_cancelled');
  });
});

const CONFLICT_FACTORIES = {
  async overlap() {
    const { guide, tripPackage, slot } = await createBookableSlot(server);
    await createOutsideBooking({ guide, slot });
    return {
      guide,
      slot: await createSlot(server, tripPackage, { starts_at: '2027-02-06T17:00Z' }),
    };
  },
  async blocked() {
    const { guide, tripPackage } = await createBookableSlot(server);
    return { guide, slot: await createSlot(server, tripPackage, { status: 'blocked' }) };
  },
  async private() {
    const fixture = await createBookableSlot(server, { pricing_unit: 'group' });
    await createOutsideBooking(fixture);
    return fixture;
  },
};

describe.each(Object.entries(CONFLICT_FACTORIES))('the conflict "%s"', (reason, createConflict) => {
  test('is a 409 warning', async () => {
    const { body } = await postOutsideBooking(await createConflict()).expect(409);

    expect(body.error).toMatchObject({ code: 'slot_conflict', details: { reason } });
  });

  test('is overridden by ignore_conflicts', async () => {
    const response = await postOutsideBooking(await createConflict(), { ignore_conflicts: true });

    expect(response.status).toBe(201);
  });
});

describe('contact details', () => {
  test('are normalized', async () => {
    const booking = await createOutsideBooking(await createBookableSlot(server), {
      client_phone: '+61 491 570 156',
      client_email: ' Eli@Example.com ',
    });

    expect(booking).toMatchObject({
      client_phone: '+61491570156',
      client_email: 'eli@example.com',
    });
  });

  test.each([
    ['client_phone', '555', 'invalid_phone'],
    ['client_email', 'eli', 'invalid_email'],
    ['client_name', '  ', 'required'],
    ['contact_note', 'a'.repeat(1001), 'too_long'],
  ])('refuses an invalid %s', async (field, value, expectedCode) => {
    const fixture = await createBookableSlot(server);

    const { body } = await postOutsideBooking(fixture, { [field]: value }).expect(400);

    expect(body.error.fields[field].code).toBe(expectedCode);
  });

  test.each([
    ['an upcoming', '2027-02-10', 1],
    ['a past', '2027-01-10', 0],
  ])('%s booking on %s sends %i confirmations', async (description, localDate, expectedCount) => {
    const fixture = await createBookableSlot(server);
    await postAtLocalTime(fixture, localDate, '09:00', { client_email: 'eli@example.com' });

    await server.runQueuedJobs();

    expect(server.mailbox.listMessages('eli@example.com')).toHaveLength(expectedCount);
  });
});

describe('access', () => {
  test("returns 404 for another guide's slot", async () => {
    const { slot } = await createBookableSlot(server);

    expect((await postOutsideBooking({ guide: await createGuide(server), slot })).status).toBe(404);
  });

  test("returns 404 for another guide's package", async () => {
    const { tripPackage } = await createBookableSlot(server);
    const guide = await createGuide(server);

    expect((await postAtLocalTime({ guide, tripPackage }, '2027-02-10', '09:00')).status).toBe(404);
  });

  test('returns 403 for a user without a guide profile', async () => {
    const { slot } = await createBookableSlot(server);

    expect((await postOutsideBooking({ guide: await createClient(server), slot })).status).toBe(
      403,
    );
  });
});
