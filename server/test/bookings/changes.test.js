import { describe, expect, test } from 'vitest';
import { rescheduleBooking, SUNDAY_AT_NINE } from '../support/bookingActions.js';
import {
  createConfirmedBooking,
  createPendingBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { createSlot, readSlot } from '../support/factories.js';
import { listNotificationsOfType, receiveEmail } from '../support/notifications.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import {
  FAMILY_PRICES,
  PRIVATE_PRICES,
  summarizeItems,
  TWO_ADULTS_TWO_CHILDREN,
} from '../support/priceLists.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const WITHOUT_ONE_CHILD = {
  party_size: 3,
  options: [{ id: 'child', quantity: 1 }],
  expected_amount_cents: 12500,
};

/** Two adults and two children, for $150. */
function createFamilyBooking(packageOverrides) {
  return createConfirmedBooking(server, {
    packageOverrides: { ...FAMILY_PRICES, ...packageOverrides },
    ...TWO_ADULTS_TWO_CHILDREN,
  });
}

function changeBooking(user, { booking }, input) {
  const body = { expected_amount_cents: booking.amount_cents, ...input };
  return user.api.patch(`/bookings/${booking.id}`, body);
}

function createSundaySlot({ tripPackage }, overrides) {
  return createSlot(server, tripPackage, { starts_at: SUNDAY_AT_NINE, ...overrides });
}

describe('a client who removes a child', () => {
  test('first sees the new total and the refund', async () => {
    const { client, booking } = await createFamilyBooking();
    const query = { party_size: 3, options: JSON.stringify(WITHOUT_ONE_CHILD.options) };

    const { body } = await client.api.get(`/bookings/${booking.id}/change-preview`, query);

    expect(body).toMatchObject({ amount_cents: 12500, refund_cents: 2500, due_cents: 0 });
  });

  test('gets back the price at which the child was booked, and nothing is waived', async () => {
    const fixture = await createFamilyBooking();
    await server.queryRows("UPDATE packages SET price_cents = 9000, price_options = '[]'");

    const { body } = await changeBooking(fixture.client, fixture, WITHOUT_ONE_CHILD).expect(200);

    expect(body).toMatchObject({ amount_cents: 12500, refunded_cents: 2500, waived_cents: 0 });
  });

  test('puts the seat on sale again', async () => {
    const fixture = await createFamilyBooking();

    await changeBooking(fixture.client, fixture, WITHOUT_ONE_CHILD).expect(200);

    expect((await readSlot(server, fixture.slot)).seats_available).toBe(3);
  });

  test('lowers the balance instead, after paying only a deposit', async () => {
    const fixture = await createFamilyBooking({ deposit_percent: 50 });

    const { body } = await changeBooking(fixture.client, fixture, WITHOUT_ONE_CHILD).expect(200);

    expect(body).toMatchObject({ refunded_cents: 0, due_cents: 5000 });
  });

  test('is refunded once when the request is repeated', async () => {
    const fixture = await createFamilyBooking();
    await changeBooking(fixture.client, fixture, WITHOUT_ONE_CHILD).expect(200);

    const { body } = await changeBooking(fixture.client, fixture, WITHOUT_ONE_CHILD).expect(200);

    expect(body.refunded_cents).toBe(2500);
    expect(await listNotificationsOfType(fixture.guide, 'booking_changed')).toHaveLength(1);
  });

  test('tells the guide the new party and the refund', async () => {
    const fixture = await createFamilyBooking();

    await changeBooking(fixture.client, fixture, WITHOUT_ONE_CHILD).expect(200);

    const [{ body }] = await listNotificationsOfType(fixture.guide, 'booking_changed');
    expect(body).toContain(
      'It is now for 3 people (2 × Adult, 1 × Child). The total is $125.00. $25.00 is being refunded',
    );
  });
});

describe('a client who moves', () => {
  test("gets the booking's own cutoff again, after a guide's move had lifted it", async () => {
    const fixture = await createConfirmedBooking(server);
    await rescheduleBooking(server, fixture, SUNDAY_AT_NINE);

    const { body } = await changeBooking(fixture.client, fixture, { slot_id: fixture.slot.id });

    expect(body.free_cancellation_until.at).toBe('2027-02-05T16:00:00.000Z');
  });

  test('may take a slot that only their own booking overlaps', async () => {
    const fixture = await createConfirmedBooking(server);
    const slot = await createSundaySlot(fixture, { starts_at: '2027-02-06T17:00:00Z' });

    const { body } = await changeBooking(fixture.client, fixture, { slot_id: slot.id }).expect(200);

    expect(body.local_time).toBe('10:00');
  });

  test('is offered a slot that only their own booking overlaps', async () => {
    const fixture = await createConfirmedBooking(server);
    const slot = await createSundaySlot(fixture, { starts_at: '2027-02-06T17:00:00Z' });

    const { body } = await fixture.client.api.get(`/bookings/${fixture.booking.id}/slots`);

    expect(body.items).toMatchObject([{ id: slot.id, seats_available: 4 }]);
  });

  test('is offered only open slots', async () => {
    const fixture = await createConfirmedBooking(server);
    const slot = await createSundaySlot(fixture);
    await createSundaySlot(fixture, { starts_at: '2027-02-08T16:00:00Z', status: 'blocked' });

    const { body } = await fixture.client.api.get(`/bookings/${fixture.booking.id}/slots`);

    expect(body.items).toMatchObject([{ id: slot.id, seats_available: 4 }]);
  });
});

describe("a client's refused change", () => {
  async function expectRefusal(fixture, input, expectedCode) {
    const bookingBefore = await readBooking(fixture);

    const { body } = await changeBooking(fixture.client, fixture, input).expect(409);

    expect(body.error.code).toBe(expectedCode);
    expect(await readBooking(fixture)).toEqual(bookingBefore);
  }

  test.each([
    ['another guest', { party_size: 5 }],
    ['an extra', { options: [...TWO_ADULTS_TWO_CHILDREN.options, { id: 'lunch', quantity: 1 }] }],
    ['a child in place of an adult', { options: [{ id: 'child', quantity: 3 }] }],
    ['a time without a slot', { local_date: '2027-02-09', local_time: '07:00' }],
  ])('returns 409 for %s', async (description, input) => {
    await expectRefusal(await createFamilyBooking(), input, 'change_needs_guide');
  });

  test('returns 409 after the free cancellation period', async () => {
    const fixture = await createFamilyBooking();
    server.clock.set('2027-02-05T16:00:01Z');

    await expectRefusal(fixture, WITHOUT_ONE_CHILD, 'change_period_ended');
  });

  test('returns 409 for a total that the client did not see', async () => {
    const input = { ...WITHOUT_ONE_CHILD, expected_amount_cents: 10000 };

    await expectRefusal(await createFamilyBooking(), input, 'price_changed');
  });

  test('returns 409 for a slot with too few seats, and removes no guest', async () => {
    const fixture = await createFamilyBooking();
    const slot = await createSundaySlot(fixture, { capacity: 2 });

    await expectRefusal(fixture, { ...WITHOUT_ONE_CHILD, slot_id: slot.id }, 'slot_unavailable');
  });

  test('returns 409 for a pending request', async () => {
    const fixture = await createPendingBooking(server);

    await expectRefusal(fixture, { party_size: 1 }, 'action_not_allowed');
  });

  test('returns 409 for the move of an approved request', async () => {
    const fixture = await createPendingBooking(server);
    await fixture.guide.api.post(`/bookings/${fixture.booking.id}/approve`).expect(200);
    const slot = await createSundaySlot(fixture);

    await expectRefusal(fixture, { slot_id: slot.id }, 'change_needs_guide');
  });
});

describe("a guide's change", () => {
  test('adds a guest at the booked price and an extra at the current one, as due', async () => {
    const fixture = await createConfirmedBooking(server, { packageOverrides: FAMILY_PRICES });
    await server.queryRows('UPDATE packages SET price_cents = 9000');
    const options = [{ id: 'lunch', quantity: 1 }];
    const input = { party_size: 3, options, expected_amount_cents: 16200 };

    const { body } = await changeBooking(fixture.guide, fixture, input).expect(200);

    expect(summarizeItems(body)).toEqual([
      ['Adult', 3, 5000],
      ['Lunch', 1, 1200],
    ]);
    expect(body.due_cents).toBe(6200);
  });

  test('keeps the guests that a private trip included when it was booked', async () => {
    const fixture = await createConfirmedBooking(server, { packageOverrides: PRIVATE_PRICES });
    await server.queryRows('UPDATE packages SET included_guest_count = 1');
    const input = { party_size: 3, expected_amount_cents: 75000 };

    const { body } = await changeBooking(fixture.guide, fixture, input).expect(200);

    expect(body.due_cents).toBe(10000);
  });

  test('of the party leaves the free cancellation period as it was', async () => {
    const fixture = await createFamilyBooking();

    const { body } = await changeBooking(fixture.guide, fixture, WITHOUT_ONE_CHILD).expect(200);

    expect(body.free_cancellation_until.at).toBe('2027-02-05T16:00:00.000Z');
  });

  test('moves a booking to any other time, which is not put on sale', async () => {
    const fixture = await createConfirmedBooking(server);
    const start = { local_date: '2027-02-09', local_time: '07:15' };

    const { body } = await changeBooking(fixture.guide, fixture, start).expect(200);

    expect(body).toMatchObject({ ...start, free_cancellation_until: start });
    expect((await readSlot(server, { id: body.slot_id })).seats_available).toBe(0);
  });

  test('returns 409 for a time that has ended, and leaves no slot behind', async () => {
    const fixture = await createConfirmedBooking(server);
    const start = { local_date: '2027-01-20', local_time: '07:15' };

    const { body } = await changeBooking(fixture.guide, fixture, start).expect(409);

    expect(body.error.code).toBe('slot_ended');
    expect(await server.queryRows('SELECT FROM slots')).toHaveLength(1);
  });

  test('returns 409 for a party above the capacity', async () => {
    const fixture = await createConfirmedBooking(server);
    const input = { party_size: 5, expected_amount_cents: 25000 };

    const { body } = await changeBooking(fixture.guide, fixture, input).expect(409);

    expect(body.error).toMatchObject({ code: 'slot_full', details: { seats_available: 4 } });
  });

  test('keeps the discount of an outside booking, and lists its cash to hand back', async () => {
    const fixture = await createOutsideFixture(server, { amount_cents: 9000, paid: true });
    const input = { party_size: 1, expected_amount_cents: 4000 };

    const { body } = await changeBooking(fixture.guide, fixture, input).expect(200);

    expect(body.cash_owed_cents).toBe(5000);
  });

  test("emails the client the lines of the new total, and the guide's message", async () => {
    const fixture = await createFamilyBooking({ deposit_percent: 50 });
    await server.runQueuedJobs();

    await changeBooking(fixture.guide, fixture, { ...WITHOUT_ONE_CHILD, message: 'Get well soon' });

    const { text } = await receiveEmail(server, fixture.client.email);
    expect(text).toMatch(/Get well soon.*2 × Adult: \$100\.00\n1 × Child: \$25\.00/s);
  });
});

describe('GET /packages/:id/entry-slots', () => {
  async function listOverlappingChoices(getQuery) {
    const fixture = await createOutsideFixture(server);
    await createSundaySlot(fixture, { starts_at: '2027-02-06T17:00:00Z' });
    const path = `/packages/${fixture.tripPackage.id}/entry-slots`;
    const query = { from: '2027-02-01', ...getQuery(fixture) };
    const { body } = await fixture.guide.api.get(path, query).expect(200);
    return body.items.map((slot) => [slot.seats_available, slot.conflict]);
  }

  test('gives the free seats and the conflict of each slot', async () => {
    expect(await listOverlappingChoices(() => ({}))).toEqual([
      [2, null],
      [4, 'overlap'],
    ]);
  });

  test('leaves out the booking that is being edited', async () => {
    expect(await listOverlappingChoices(({ booking }) => ({ booking_id: booking.id }))).toEqual([
      [4, null],
      [4, null],
    ]);
  });
});
