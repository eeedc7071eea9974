import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { cancelAsGuide } from '../support/bookingActions.js';
import {
  createConfirmedBooking,
  createPendingBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { SATURDAY_AT_NINE } from '../support/catalogFactories.js';
import { readSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createSchedule } from './support.js';

const server = useTestServer();
const SATURDAY_AT_TWO = { weekday: 6, start_time: '14:00' };

describe('a rule edit', () => {
  test('replaces an unbooked slot', async () => {
    const { editPackage, listFirstDayTimes } = await createSchedule(server);

    await editPackage({ schedule_rules: [SATURDAY_AT_TWO] });

    expect(await listFirstDayTimes()).toEqual(['14:00']);
  });

  test('keeps the id of a slot whose rule remains', async () => {
    const { slot, editPackage, listFirstDaySlots } = await createSchedule(server);

    await editPackage({ schedule_rules: [SATURDAY_AT_NINE, SATURDAY_AT_TWO] });

    expect((await listFirstDaySlots())[0].id).toBe(slot.id);
  });

  test('restores a slot whose rule is added again', async () => {
    const { editPackage, listFirstDayTimes } = await createSchedule(server);
    await editPackage({ schedule_rules: [] });

    await editPackage({ schedule_rules: [SATURDAY_AT_NINE] });

    expect(await listFirstDayTimes()).toEqual(['09:00']);
  });

  test.each([
    ['booked', 'instant', ({ slot }) => createConfirmedBooking(server, { slot })],
    ['held', 'request', ({ slot }) => createPendingBooking(server, { slot })],
    ['blocked', 'instant', ({ editSlot }) => editSlot({ status: 'blocked' })],
    ['edited', 'instant', ({ editSlot }) => editSlot({ capacity: 2 })],
    ['past', 'instant', () => server.clock.advance(7 * DAY_MS)],
  ])('keeps a %s slot', async (state, bookingMode, enterState) => {
    const schedule = await createSchedule(server, { booking_mode: bookingMode });
    await enterState(schedule);

    await schedule.editPackage({ schedule_rules: [] });

    expect(await schedule.listFirstDayTimes()).toEqual(['09:00']);
  });

  test('does not recreate a moved slot', async () => {
    const { editPackage, editSlot, listFirstDayTimes } = await createSchedule(server);
    await editSlot({ local_time: '11:00' });

    await editPackage({ schedule_rules: [SATURDAY_AT_NINE] });

    expect(await listFirstDayTimes()).toEqual(['11:00']);
  });

  test('adds no slot at the time to which one was moved', async () => {
    const { editPackage, editSlot, listFirstDayTimes } = await createSchedule(server);
    await editSlot({ local_time: '14:00' });

    await editPackage({ schedule_rules: [SATURDAY_AT_TWO] });

    expect(await listFirstDayTimes()).toEqual(['14:00']);
  });

  test('does not recreate a cancelled slot', async () => {
    const { guide, slot, editPackage, listFirstDayTimes } = await createSchedule(server);
    await guide.api.post(`/slots/${slot.id}/cancel`, {}).expect(200);

    await editPackage({ schedule_rules: [SATURDAY_AT_NINE] });

    expect(await listFirstDayTimes()).toEqual([]);
  });
});

describe('a package edit', () => {
  test.each([
    [6, { capacity: 6, seats_left: 3 }],
    [2, { capacity: 3, seats_left: 0 }],
  ])('to capacity %i changes a slot with 3 booked seats to %o', async (capacity, expected) => {
    const { slot, editPackage } = await createSchedule(server);
    await createConfirmedBooking(server, { slot, party_size: 3 });

    await editPackage({ capacity });

    expect(await readSlot(server, slot)).toMatchObject(expected);
  });

  test('never lowers the capacity below the held seats', async () => {
    const { slot, editPackage } = await createSchedule(server, { booking_mode: 'request' });
    await createPendingBooking(server, { slot, party_size: 3 });

    await editPackage({ capacity: 1 });

    expect(await readSlot(server, slot)).toMatchObject({
      capacity: 3,
      seats_left: 3,
      seats_held: 3,
    });
  });

  test("keeps a slot's own capacity", async () => {
    const { slot, editPackage, editSlot } = await createSchedule(server);
    await editSlot({ capacity: 2 });
    await editPackage({ capacity: 2 });

    await editPackage({ capacity: 8 });

    expect((await readSlot(server, slot)).capacity).toBe(2);
  });

  test('changes the duration of unbooked slots only', async () => {
    const { slot, editPackage, listFirstDaySlots } = await createSchedule(server, {
      schedule_rules: [SATURDAY_AT_NINE, SATURDAY_AT_TWO],
    });
    await createConfirmedBooking(server, { slot });

    await editPackage({ duration_min: 60 });

    const endTimes = (await listFirstDaySlots()).map((row) => row.local_end_time);
    expect(endTimes).toEqual(['12:00', '15:00']);
  });

  test('closes a slot whose new duration reaches a booking', async () => {
    const { slot, editPackage, listFirstDaySlots } = await createSchedule(server, {
      schedule_rules: [SATURDAY_AT_NINE, SATURDAY_AT_TWO],
    });
    await createConfirmedBooking(server, { slot: (await listFirstDaySlots())[1] });

    await editPackage({ duration_min: 360 });

    expect((await readSlot(server, slot)).unavailable_reason).toBe('overlap');
  });

  test('to group pricing closes the spare seats of a booked slot', async () => {
    const { slot, editPackage } = await createSchedule(server);
    await createConfirmedBooking(server, { slot });

    await editPackage({ pricing_unit: 'group' });

    expect((await readSlot(server, slot)).seats_available).toBe(0);
  });

  test('to inactive keeps only the booked slots', async () => {
    const { slot, editPackage, listFirstDayTimes } = await createSchedule(server, {
      schedule_rules: [SATURDAY_AT_NINE, SATURDAY_AT_TWO],
    });
    await createConfirmedBooking(server, { slot });

    await editPackage({ active: false });

    expect(await listFirstDayTimes()).toEqual(['09:00']);
  });
});

describe('an edit that left out a booked slot', () => {
  test('sells none of its seats as the longer trip', async () => {
    const { slot, editPackage, listSeatsOnSale } = await createSchedule(server);
    await createConfirmedBooking(server, { slot });

    await editPackage({ duration_min: 360 });

    expect(await listSeatsOnSale()).toEqual({});
  });

  test('sells its seats again when the edit is undone', async () => {
    const { slot, editPackage, listSeatsOnSale } = await createSchedule(server);
    await createConfirmedBooking(server, { slot });
    await editPackage({ duration_min: 360 });

    await editPackage({ duration_min: 180 });

    expect(await listSeatsOnSale()).toEqual({ '09:00': 2 });
  });

  test.each([
    [
      'rule and capacity',
      { schedule_rules: [{ weekday: 6, start_time: '10:00' }], capacity: 2 },
      { local_time: '10:00', seats_available: 2 },
    ],
    ['capacity', { capacity: 2 }, { local_time: '09:00', seats_available: 2 }],
    ['duration', { duration_min: 360 }, { local_end_time: '15:00', seats_available: 6 }],
  ])('applies the %s once the booking is cancelled', async (name, edit, expectedSlot) => {
    const schedule = await createSchedule(server, { capacity: 6 });
    const { guide, slot } = schedule;
    const fixture = await createConfirmedBooking(server, { guide, slot, party_size: 3 });
    await schedule.editPackage(edit);

    await cancelAsGuide(fixture);

    expect(await schedule.listFirstDaySlots()).toMatchObject([expectedSlot]);
  });

  test('applies the time zone once the booking is cancelled', async () => {
    const { guide, slot, setTimeZone, listFirstDaySlots } = await createSchedule(server);
    const fixture = await createConfirmedBooking(server, { guide, slot });
    await setTimeZone('Europe/Lisbon');

    await cancelAsGuide(fixture);

    expect(await listFirstDaySlots()).toMatchObject([
      { starts_at: '2027-02-06T09:00:00.000Z', seats_available: 4 },
    ]);
  });

  test('does not resell a freed seat above the new capacity', async () => {
    const { guide, slot, editPackage, listSeatsOnSale } = await createSchedule(server);
    await createConfirmedBooking(server, { slot });
    const fixture = await createConfirmedBooking(server, { guide, slot });
    await editPackage({ capacity: 3 });

    await cancelAsGuide(fixture);

    expect(await listSeatsOnSale()).toEqual({ '09:00': 1 });
  });
});

describe('a time zone change', () => {
  test('keeps the local time of an unbooked slot', async () => {
    const { setTimeZone, listFirstDaySlots } = await createSchedule(server);

    await setTimeZone('America/Los_Angeles');

    const slots = await listFirstDaySlots();
    expect(slots.map((slot) => slot.starts_at)).toEqual(['2027-02-06T17:00:00.000Z']);
  });

  test('keeps the local time of a booked slot and adds no second one', async () => {
    const { slot, setTimeZone, listFirstDayTimes } = await createSchedule(server);
    await createConfirmedBooking(server, { slot });

    await setTimeZone('America/Los_Angeles');

    expect(await listFirstDayTimes()).toEqual(['09:00']);
  });

  test("keeps a booking's instant and time zone", async () => {
    const { slot, setTimeZone } = await createSchedule(server);
    const fixture = await createConfirmedBooking(server, { slot });

    await setTimeZone('Europe/Lisbon');

    expect(await readBooking(fixture)).toMatchObject({
      starts_at: '2027-02-06T16:00:00.000Z',
      local_time: '09:00',
      time_zone: 'America/Denver',
    });
  });

  test('sells no more seats of a slot that stays in the former zone', async () => {
    const { slot, setTimeZone, listSeatsOnSale } = await createSchedule(server);
    await createConfirmedBooking(server, { slot });

    await setTimeZone('Europe/Lisbon');

    expect(await listSeatsOnSale()).toEqual({});
  });

  test('keeps the local time of a slot added by hand', async () => {
    const { addSlot, setTimeZone, listFirstDayTimes } = await createSchedule(server);
    await addSlot({ local_time: '14:00' }).expect(201);

    await setTimeZone('Europe/Lisbon');

    expect(await listFirstDayTimes()).toEqual(['09:00', '14:00']);
  });

  test('does not recreate a cancelled slot', async () => {
    const { guide, slot, setTimeZone, listFirstDayTimes } = await createSchedule(server);
    await guide.api.post(`/slots/${slot.id}/cancel`, {}).expect(200);

    await setTimeZone('America/Los_Angeles');

    expect(await listFirstDayTimes()).toEqual([]);
  });

  test('keeps the slots when the offset is the same', async () => {
    const { slot, setTimeZone, listFirstDaySlots } = await createSchedule(server);

    await setTimeZone('America/Boise');

    expect(await listFirstDaySlots()).toMatchObject([{ id: slot.id, time_zone: 'America/Boise' }]);
  });
});
