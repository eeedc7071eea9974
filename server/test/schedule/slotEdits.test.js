import { describe, expect, test } from 'vitest';
import { createConfirmedBooking, createPendingBooking } from '../support/bookingFactories.js';
import {
  createBookableSlot,
  createGuide,
  createPackage,
  createSlot,
} from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { SATURDAY } from './support.js';

const server = useTestServer();

const patchSlot = ({ guide, slot }, changes) => guide.api.patch(`/slots/${slot.id}`, changes);

describe('POST /packages/:id/slots', () => {
  function postSlot({ guide, tripPackage }, overrides) {
    const input = { local_date: SATURDAY, local_time: '14:00', ...overrides };
    return guide.api.post(`/packages/${tripPackage.id}/slots`, input);
  }

  test("puts a slot on sale at the guide's local time", async () => {
    const { body } = await postSlot(await createBookableSlot(server)).expect(201);

    expect(body).toMatchObject({
      starts_at: '2027-02-06T21:00:00.000Z',
      local_end_time: '17:00',
      seats_available: 4,
    });
  });

  test('returns 409 when the package has a slot at that time', async () => {
    const { status, body } = await postSlot(await createBookableSlot(server), {
      local_time: '09:00',
    });

    expect(status).toBe(409);
    expect(body.error.code).toBe('slot_exists');
  });

  test('returns 400 for a start in the past', async () => {
    const { status, body } = await postSlot(await createBookableSlot(server), {
      local_date: '2027-01-31',
    });

    expect(status).toBe(400);
    expect(body.error.fields.local_time.code).toBe('start_in_past');
  });

  test("returns 404 for another guide's package", async () => {
    const { tripPackage } = await createBookableSlot(server);

    const { status } = await postSlot({ guide: await createGuide(server), tripPackage });

    expect(status).toBe(404);
  });
});

describe('PATCH /slots/:id', () => {
  test('a larger capacity adds free seats', async () => {
    const { body } = await patchSlot(await createConfirmedBooking(server), { capacity: 6 });

    expect(body).toMatchObject({ capacity: 6, seats_left: 4 });
  });

  test('returns 400 for a capacity below the held seats', async () => {
    const { status, body } = await patchSlot(await createPendingBooking(server), { capacity: 1 });

    expect(status).toBe(400);
    expect(body.error.fields.capacity).toMatchObject({ code: 'capacity_below_booked', limit: 2 });
  });

  test('blocking closes sales and keeps the bookings', async () => {
    const fixture = await createConfirmedBooking(server);

    const { body } = await patchSlot(fixture, { status: 'blocked', block_reason: 'Repair' });

    expect(body).toMatchObject({ seats_available: 0, guest_count: 2, block_reason: 'Repair' });
  });

  test('unblocking reopens sales', async () => {
    const fixture = await createBookableSlot(server);
    await patchSlot(fixture, { status: 'blocked', block_reason: 'Repair' });

    const { body } = await patchSlot(fixture, { status: 'open' });

    expect(body).toMatchObject({ seats_available: 4, block_reason: '' });
  });

  test('returns 409 for a cancelled slot', async () => {
    const { guide, tripPackage } = await createBookableSlot(server);
    const slot = await createSlot(server, tripPackage, { status: 'cancelled' });

    const { status, body } = await patchSlot({ guide, slot }, { status: 'open' });

    expect(status).toBe(409);
    expect(body.error.code).toBe('slot_cancelled');
  });

  test('returns 409 for a slot that has ended', async () => {
    const fixture = await createBookableSlot(server);
    server.clock.set(fixture.slot.ends_at);

    const { status, body } = await patchSlot(fixture, { capacity: 6 });

    expect(status).toBe(409);
    expect(body.error.code).toBe('slot_ended');
  });

  test("returns 404 for another guide's slot", async () => {
    const { slot } = await createBookableSlot(server);

    const { status } = await patchSlot({ guide: await createGuide(server), slot }, { capacity: 6 });

    expect(status).toBe(404);
  });
});

describe('an edited slot and its schedule rule', () => {
  async function createRuleSlot() {
    const guide = await createGuide(server);
    const tripPackage = await createPackage(server, guide);
    const setRules = (schedule_rules) =>
      guide.api.patch(`/packages/${tripPackage.id}`, { schedule_rules }).expect(200);
    const listSaturdaySlots = async () =>
      (await guide.api.get('/me/calendar', { from: SATURDAY, to: SATURDAY })).body.slots;
    await setRules([{ weekday: 6, start_time: '09:00' }]);
    const [slot] = await listSaturdaySlots();
    return { guide, slot, setRules, listSaturdaySlots };
  }

  test('regeneration does not recreate a moved slot', async () => {
    const fixture = await createRuleSlot();
    await patchSlot(fixture, { local_time: '13:00' }).expect(200);

    await fixture.setRules([0, 6].map((weekday) => ({ weekday, start_time: '09:00' })));

    expect(await fixture.listSaturdaySlots()).toMatchObject([{ local_time: '13:00' }]);
  });

  test('a slot with its own capacity remains after its rule is removed', async () => {
    const fixture = await createRuleSlot();
    await patchSlot(fixture, { capacity: 6 }).expect(200);

    await fixture.setRules([]);

    expect(await fixture.listSaturdaySlots()).toMatchObject([{ capacity: 6 }]);
  });

  test('a slot that was blocked and unblocked is retired with its rule', async () => {
    const fixture = await createRuleSlot();
    await patchSlot(fixture, { status: 'blocked' }).expect(200);
    await patchSlot(fixture, { status: 'open' }).expect(200);

    await fixture.setRules([]);

    expect(await fixture.listSaturdaySlots()).toEqual([]);
  });
});
