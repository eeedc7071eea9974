import { expect, test } from 'vitest';
import { cancelAsGuide } from '../support/bookingActions.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { publishPackage } from '../support/catalogFactories.js';
import { useTestServer } from '../support/server.js';
import { createSchedule } from './support.js';

const server = useTestServer();

/** A trip booked from 09:00 to 12:00, and a second package of one-hour trips at `startTimes`. */
async function createBookedMorning({ bookedBufferMin = 0, otherBufferMin = 0, startTimes }) {
  const schedule = await createSchedule(server, { buffer_min: bookedBufferMin });
  const { guide, slot } = schedule;
  await publishPackage(guide, {
    duration_min: 60,
    buffer_min: otherBufferMin,
    schedule_rules: startTimes.map((time) => ({ weekday: 6, start_time: time })),
  });
  const { booking } = await createConfirmedBooking(server, { slot, party_size: 4 });
  const listTimesOnSale = async () => Object.keys(await schedule.listSeatsOnSale());
  return { ...schedule, booking, listTimesOnSale };
}

test("a booked trip's turnaround closes the slots that start inside it", async () => {
  const { listTimesOnSale } = await createBookedMorning({
    bookedBufferMin: 45,
    startTimes: ['08:00', '12:30', '12:45'],
  });

  expect(await listTimesOnSale()).toEqual(['08:00', '12:45']);
});

test('a slot whose own turnaround would run into a booked trip is closed', async () => {
  const { listTimesOnSale } = await createBookedMorning({
    otherBufferMin: 30,
    startTimes: ['07:30', '08:00', '12:00'],
  });

  expect(await listTimesOnSale()).toEqual(['07:30', '12:00']);
});

test('a new turnaround applies to existing bookings', async () => {
  const { editPackage, listTimesOnSale } = await createBookedMorning({ startTimes: ['12:30'] });

  await editPackage({ buffer_min: 45 });

  expect(await listTimesOnSale()).toEqual([]);
});

test('cancelling the booking reopens the slots in its turnaround', async () => {
  const fixture = await createBookedMorning({ bookedBufferMin: 45, startTimes: ['12:30'] });

  await cancelAsGuide(fixture);

  expect(await fixture.listTimesOnSale()).toEqual(['09:00', '12:30']);
});
