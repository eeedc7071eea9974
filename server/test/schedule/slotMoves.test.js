import { describe, expect, test } from 'vitest';
import {
  createConfirmedBooking,
  createPendingBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { createBookableSlot, createPackage, createSlot, readSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createCapturingCheckout, createTimeBlock, listNotificationData } from './support.js';

const server = useTestServer();

const moveSlot = ({ guide, slot }, changes) => guide.api.patch(`/slots/${slot.id}`, changes);

/** A slot of another package of the guide, from 14:00 to 17:00 on the same Saturday. */
async function createAfternoonSlot({ guide }) {
  const tripPackage = await createPackage(server, guide, { title: 'Ridge hike' });
  return createSlot(server, tripPackage, { starts_at: '2027-02-06T21:00:00Z' });
}

describe('moving a slot', () => {
  test('moves its bookings', async () => {
    const fixture = await createConfirmedBooking(server);

    await moveSlot(fixture, { local_date: '2027-02-07', local_time: '13:00' }).expect(200);

    expect(await readBooking(fixture)).toMatchObject({
      local_date: '2027-02-07',
      local_time: '13:00',
      local_end_time: '16:00',
    });
  });

  test('keeps the elapsed duration across a clock change', async () => {
    const fixture = await createBookableSlot(server, { duration_min: 48 * 60 });

    const { body } = await moveSlot(fixture, { local_date: '2027-03-13' });

    expect(body).toMatchObject({ local_end_date: '2027-03-15', local_end_time: '10:00' });
  });

  test('notifies the client with the message', async () => {
    const fixture = await createConfirmedBooking(server);

    await moveSlot(fixture, { local_time: '13:00', message: 'Less wind' });

    expect(await listNotificationData(server, 'booking_rescheduled')).toMatchObject([
      { previous_starts_at: '2027-02-06T16:00:00.000Z', message: 'Less wind' },
    ]);
  });

  test('notifies no one when the time is unchanged', async () => {
    const fixture = await createConfirmedBooking(server);

    await moveSlot(fixture, { local_time: '09:00' }).expect(200);

    expect(await listNotificationData(server, 'booking_rescheduled')).toEqual([]);
  });

  test('gives the client a full refund until the new start', async () => {
    const fixture = await createConfirmedBooking(server);

    await moveSlot(fixture, { local_date: '2027-02-01', local_time: '13:00' });

    expect((await readBooking(fixture)).cancellation_refund_cents).toBe(10000);
  });

  test('makes a request expire at an earlier start', async () => {
    const fixture = await createPendingBooking(server);
    const { body } = await moveSlot(fixture, { local_date: '2027-02-02' });

    server.clock.set(body.starts_at);
    await server.runDueJobs();

    expect(await readBooking(fixture)).toMatchObject({ status: 'declined', end_reason: 'expired' });
  });

  test('closes the slots that it now overlaps', async () => {
    const fixture = await createConfirmedBooking(server);
    const afternoonSlot = await createAfternoonSlot(fixture);

    await moveSlot(fixture, { local_time: '13:00' });

    expect((await readSlot(server, afternoonSlot)).unavailable_reason).toBe('overlap');
  });

  test('reopens the slots that it no longer overlaps', async () => {
    const fixture = await createConfirmedBooking(server);
    const afternoonSlot = await createAfternoonSlot(fixture);
    await moveSlot(fixture, { local_time: '13:00' });

    await moveSlot(fixture, { local_time: '08:00' });

    expect((await readSlot(server, afternoonSlot)).seats_available).toBe(4);
  });

  test('returns 409 and changes nothing when another occupied slot overlaps', async () => {
    const fixture = await createConfirmedBooking(server);
    await createConfirmedBooking(server, { slot: await createAfternoonSlot(fixture) });

    const { body } = await moveSlot(fixture, { local_time: '13:00', capacity: 6 }).expect(409);

    expect(body.error.details).toMatchObject({ reason: 'overlap', package_title: 'Ridge hike' });
    expect(await readSlot(server, fixture.slot)).toMatchObject({
      local_time: '09:00',
      capacity: 4,
    });
  });

  test('accepts an overlap with ignore_conflicts', async () => {
    const fixture = await createConfirmedBooking(server);
    await createConfirmedBooking(server, { slot: await createAfternoonSlot(fixture) });

    const { body } = await moveSlot(fixture, { local_time: '13:00', ignore_conflicts: true });

    expect(body.local_time).toBe('13:00');
  });

  test('returns 409 while a checkout is capturing', async () => {
    const fixture = await createCapturingCheckout(server);

    const { status, body } = await moveSlot(fixture, { local_time: '13:00' });

    expect(status).toBe(409);
    expect(body.error.code).toBe('slot_payment_in_progress');
  });

  test('returns 400 for a start in the past', async () => {
    const { status, body } = await moveSlot(await createBookableSlot(server), {
      local_date: '2027-01-30',
    });

    expect(status).toBe(400);
    expect(body.error.fields.local_time.code).toBe('start_in_past');
  });
});

describe('moving a booked slot', () => {
  const SUNDAY = '2027-02-07';

  async function createSundayFixture(slotOverrides) {
    const fixture = await createConfirmedBooking(server);
    const overrides = { starts_at: `${SUNDAY}T16:00:00Z`, ...slotOverrides };
    return { ...fixture, sundaySlot: await createSlot(server, fixture.tripPackage, overrides) };
  }

  async function listSundaySlots({ guide }) {
    return (await guide.api.get('/me/calendar', { from: SUNDAY, to: SUNDAY })).body.slots;
  }

  test('replaces the empty slot at the new start', async () => {
    const fixture = await createSundayFixture();

    await moveSlot(fixture, { local_date: SUNDAY }).expect(200);

    expect(await listSundaySlots(fixture)).toMatchObject([{ guest_count: 2, seats_available: 2 }]);
  });

  test("keeps the replaced slot's lower capacity", async () => {
    const fixture = await createSundayFixture({ capacity: 3 });

    await moveSlot(fixture, { local_date: SUNDAY }).expect(200);

    expect(await listSundaySlots(fixture)).toMatchObject([{ capacity: 3, seats_available: 1 }]);
  });

  test("keeps the replaced slot's block", async () => {
    const fixture = await createSundayFixture({ status: 'blocked' });

    await moveSlot(fixture, { local_date: SUNDAY, ignore_conflicts: true }).expect(200);

    expect(await listSundaySlots(fixture)).toMatchObject([{ guest_count: 2, status: 'blocked' }]);
  });

  test('returns 409 when the slot at the new start is booked', async () => {
    const fixture = await createSundayFixture();
    await createConfirmedBooking(server, { slot: fixture.sundaySlot });

    const { body } = await moveSlot(fixture, { local_date: SUNDAY }).expect(409);

    expect(body.error.code).toBe('slot_exists');
  });

  test('returns 409 when the slot at the new start is blocked', async () => {
    const fixture = await createSundayFixture({ status: 'blocked', block_reason: 'Repair' });

    const { body } = await moveSlot(fixture, { local_date: SUNDAY }).expect(409);

    expect(body.error.details).toEqual({ reason: 'blocked', block_reason: 'Repair' });
  });

  test('returns 409 inside a time block', async () => {
    const fixture = await createConfirmedBooking(server);
    await createTimeBlock(fixture.guide, { start_time: '14:00', reason: 'Dentist' });

    const { body } = await moveSlot(fixture, { local_time: '13:00' }).expect(409);

    expect(body.error.details).toEqual({ reason: 'blocked', block_reason: 'Dentist' });
  });
});
