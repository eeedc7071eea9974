import { expect, test } from 'vitest';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { readSlot } from '../support/factories.js';
import { listNotificationsOfType } from '../support/notifications.js';
import { createOutsideBooking, postOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function setAttendance({ guide, booking }, attendance) {
  return guide.api.put(`/bookings/${booking.id}/attendance`, { attendance });
}

/** A full slot of 4, in which a party of 2 is a no-show. */
async function createNoShow() {
  const fixture = await createConfirmedBooking(server);
  await createOutsideBooking(fixture);
  await setAttendance(fixture, 'no_show').expect(200);
  return fixture;
}

test('a no-show is not asked for a review', async () => {
  const { client, booking } = await createNoShow();
  server.clock.set(booking.ends_at);

  await server.runDueJobs();

  expect(await listNotificationsOfType(client, 'review_prompt')).toEqual([]);
});

test("the guest list offers a no-show's seats for a walk-up", async () => {
  const { guide, slot } = await createNoShow();

  const { body } = await guide.api.get(`/slots/${slot.id}`).expect(200);

  expect(body.free_seat_count).toBe(2);
  expect(body.allowed_actions).toContain('add_booking');
});

test("a walk-up takes a no-show's seats, and the next one gets 409", async () => {
  const fixture = await createNoShow();

  await postOutsideBooking(fixture).expect(201);

  await postOutsideBooking(fixture, { party_size: 1 }).expect(409);
});

test("a no-show's seats stay off sale", async () => {
  const { slot } = await createNoShow();

  expect((await readSlot(server, slot)).seats_available).toBe(0);
});

test('checking in a no-show returns 409 once a walk-up has the seats', async () => {
  const fixture = await createNoShow();
  await createOutsideBooking(fixture);

  const { body } = await setAttendance(fixture, 'checked_in').expect(409);

  expect(body.error.code).toBe('slot_full');
});
