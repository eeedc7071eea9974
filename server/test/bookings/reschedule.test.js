import { expect, test } from 'vitest';
import {
  createConfirmedBooking,
  listGatewayStatuses,
  readBooking,
} from '../support/bookingFactories.js';
import { createBookableSlot, createPackage, createSlot, readSlot } from '../support/factories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const SUNDAY = { starts_at: '2027-02-07T16:00:00Z' };

function postReschedule({ guide, booking }, slot, options) {
  return guide.api.post(`/bookings/${booking.id}/reschedule`, { slot_id: slot.id, ...options });
}

async function createOverlappedTarget({ guide, tripPackage }) {
  const otherSlot = await createSlot(server, await createPackage(server, guide), SUNDAY);
  await createConfirmedBooking(server, { slot: otherSlot });
  return createSlot(server, tripPackage, SUNDAY);
}

test('moves the seats of a party of 2', async () => {
  const fixture = await createConfirmedBooking(server);
  const targetSlot = await createSlot(server, fixture.tripPackage, SUNDAY);

  await postReschedule(fixture, targetSlot).expect(200);

  expect((await readSlot(server, fixture.slot)).seats_left).toBe(4);
  expect((await readSlot(server, targetSlot)).seats_left).toBe(2);
});

test('makes no new charge', async () => {
  const fixture = await createConfirmedBooking(server);
  const targetSlot = await createSlot(server, fixture.tripPackage, SUNDAY);

  await postReschedule(fixture, targetSlot).expect(200);

  expect(await listGatewayStatuses(server)).toEqual(['captured']);
});

test('changes nothing when the target has too few seats', async () => {
  const fixture = await createConfirmedBooking(server);
  const targetSlot = await createSlot(server, fixture.tripPackage, { ...SUNDAY, capacity: 1 });

  const { body } = await postReschedule(fixture, targetSlot).expect(409);

  expect(body.error.code).toBe('slot_full');
  expect(await readBooking(fixture)).toEqual(fixture.booking);
});

test("accepts a target that overlaps only the booking's own slot", async () => {
  const fixture = await createConfirmedBooking(server);
  const anHourLater = { starts_at: '2027-02-06T17:00:00Z' };

  const { body } = await postReschedule(
    fixture,
    await createSlot(server, fixture.tripPackage, anHourLater),
  );

  expect(body.local_time).toBe('10:00');
});

test('warns when the target overlaps another booked slot', async () => {
  const fixture = await createConfirmedBooking(server);

  const { body } = await postReschedule(fixture, await createOverlappedTarget(fixture)).expect(409);

  expect(body.error).toMatchObject({ code: 'slot_conflict', details: { reason: 'overlap' } });
});

test('accepts an overlap with ignore_conflicts', async () => {
  const fixture = await createConfirmedBooking(server);
  const targetSlot = await createOverlappedTarget(fixture);

  const { body } = await postReschedule(fixture, targetSlot, { ignore_conflicts: true });

  expect(body.local_date).toBe('2027-02-07');
});

test('returns 404 for a slot of another package', async () => {
  const fixture = await createConfirmedBooking(server);
  const targetSlot = await createSlot(server, await createPackage(server, fixture.guide), SUNDAY);

  expect((await postReschedule(fixture, targetSlot)).status).toBe(404);
});

test('returns 409 for a slot that has started', async () => {
  const fixture = await createConfirmedBooking(server);
  const pastSlot = await createSlot(server, fixture.tripPackage, {
    starts_at: '2027-01-30T16:00Z',
  });

  const { body } = await postReschedule(fixture, pastSlot).expect(409);

  expect(body.error.code).toBe('slot_started');
});

test('retires the slot that only carried an outside booking', async () => {
  const { guide, tripPackage, slot } = await createBookableSlot(server);
  const localStart = { package_id: tripPackage.id, local_date: '2027-02-10', local_time: '14:00' };
  const booking = await createOutsideBooking({ guide }, localStart);

  await postReschedule({ guide, booking }, slot).expect(200);

  expect((await readSlot(server, { id: booking.slot_id })).status).toBe('retired');
});
