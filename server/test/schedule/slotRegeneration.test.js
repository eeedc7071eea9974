import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { createConfirmedBooking, createPendingBooking } from '../support/bookingFactories.js';
import {
  buildProfileInput,
  listSlots,
  publishPackage,
  SATURDAY_AT_NINE,
} from '../support/catalogFactories.js';
import { createGuide, readSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const SATURDAY_AT_TWO = { weekday: 6, start_time: '14:00' };

/** A package on Saturdays at 09:00 in Denver, and its first slot, on 6 February. */
async function createSchedule(overrides) {
  const guide = await createGuide(server);
  const tripPackage = await publishPackage(guide, overrides);
  const listFirstDaySlots = () => listSlots(guide, tripPackage, '2027-02-06', '2027-02-06');
  const [slot] = await listFirstDaySlots();
  return {
    guide,
    slot,
    editPackage: (input) => guide.api.patch(`/packages/${tripPackage.id}`, input).expect(200),
    editSlot: (input) => guide.api.patch(`/slots/${slot.id}`, input).expect(200),
    setTimeZone: (time_zone) =>
      guide.api.put('/me/guide-profile', buildProfileInput({ time_zone })).expect(200),
    listFirstDaySlots,
    listFirstDayTimes: async () => (await listFirstDaySlots()).map((row) => row.local_time),
  };
}

describe('a rule edit', () => {
  test('replaces an unbooked slot', async () => {
    const { editPackage, listFirstDayTimes } = await createSchedule();

    await editPackage({ schedule_rules: [SATURDAY_AT_TWO] });

    expect(await listFirstDayTimes()).toEqual(['14:00']);
  });

  test('keeps the id of a slot whose rule remains', async () => {
    const { slot, editPackage, listFirstDaySlots } = await createSchedule();

    await editPackage({ schedule_rules: [SATURDAY_AT_NINE, SATURDAY_AT_TWO] });

    expect((await listFirstDaySlots())[0].id).toBe(slot.id);
  });

  test('restores a slot whose rule is added again', async () => {
    const { editPackage, listFirstDayTimes } = await createSchedule();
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
    const schedule = await createSchedule({ booking_mode: bookingMode });
    await enterState(schedule);

    await schedule.editPackage({ schedule_rules: [] });

    expect(await schedule.listFirstDayTimes()).toEqual(['09:00']);
  });

  test('does not recreate a moved slot', async () => {
    const { editPackage, editSlot, listFirstDayTimes } = await createSchedule();
    await editSlot({ local_time: '11:00' });

    await editPackage({ schedule_rules: [SATURDAY_AT_NINE] });

    expect(await listFirstDayTimes()).toEqual(['11:00']);
  });

  test('adds no slot at the time to which one was moved', async () => {
    const { editPackage, editSlot, listFirstDayTimes } = await createSchedule();
    await editSlot({ local_time: '14:00' });

    await editPackage({ schedule_rules: [SATURDAY_AT_TWO] });

    expect(await listFirstDayTimes()).toEqual(['14:00']);
  });

  test('does not recreate a cancelled slot', async () => {
    const { guide, slot, editPackage, listFirstDayTimes } = await createSchedule();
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
    const { slot, editPackage } = await createSchedule();
    await createConfirmedBooking(server, { slot, party_size: 3 });

    await editPackage({ capacity });

    expect(await readSlot(server, slot)).toMatchObject(expected);
  });

  test('never lowers the capacity below the held seats', async () => {
    const { slot, editPackage } = await createSchedule({ booking_mode: 'request' });
    await createPendingBooking(server, { slot, party_size: 3 });

    await editPackage({ capacity: 1 });

    expect(await readSlot(server, slot)).toMatchObject({
      capacity: 3,
      seats_left: 3,
      seats_held: 3,
    });
  });

  test("keeps a slot's own capacity", async () => {
    const { slot, editPackage, editSlot } = await createSchedule();
    await editSlot({ capacity: 2 });

    await editPackage({ capacity: 8 });

    expect((await readSlot(server, slot)).capacity).toBe(2);
  });

  test('changes the duration of unbooked slots only', async () => {
    const { slot, editPackage, listFirstDaySlots } = await createSchedule({
      schedule_rules: [SATURDAY_AT_NINE, SATURDAY_AT_TWO],
    });
    await createConfirmedBooking(server, { slot });

    await editPackage({ duration_min: 60 });

    const endTimes = (await listFirstDaySlots()).map((row) => row.local_end_time);
    expect(endTimes).toEqual(['12:00', '15:00']);
  });

  test('closes a slot whose new duration reaches a booking', async () => {
    const { slot, editPackage, listFirstDaySlots } = await createSchedule({
      schedule_rules: [SATURDAY_AT_NINE, SATURDAY_AT_TWO],
    });
    await createConfirmedBooking(server, { slot: (await listFirstDaySlots())[1] });

    await editPackage({ duration_min: 360 });

    expect((await readSlot(server, slot)).unavailable_reason).toBe('overlap');
  });

  test('to group pricing closes the spare seats of a booked slot', async () => {
    const { slot, editPackage } = await createSchedule();
    await createConfirmedBooking(server, { slot });

    await editPackage({ pricing_unit: 'group' });

    expect((await readSlot(server, slot)).seats_available).toBe(0);
  });

  test('to inactive keeps only the booked slots', async () => {
    const { slot, editPackage, listFirstDayTimes } = await createSchedule({
      schedule_rules: [SATURDAY_AT_NINE, SATURDAY_AT_TWO],
    });
    await createConfirmedBooking(server, { slot });

    await editPackage({ active: false });

    expect(await listFirstDayTimes()).toEqual(['09:00']);
  });
});

describe('a time zone change', () => {
  test('keeps the local time of an unbooked slot', async () => {
    const { setTimeZone, listFirstDaySlots } = await createSchedule();

    await setTimeZone('America/Los_Angeles');

    const slots = await listFirstDaySlots();
    expect(slots.map((slot) => slot.starts_at)).toEqual(['2027-02-06T17:00:00.000Z']);
  });

  test('keeps the instant of a booked slot and adds no second one', async () => {
    const { slot, setTimeZone, listFirstDayTimes } = await createSchedule();
    await createConfirmedBooking(server, { slot });

    await setTimeZone('America/Los_Angeles');

    expect(await listFirstDayTimes()).toEqual(['08:00']);
  });

  test('does not recreate a cancelled slot', async () => {
    const { guide, slot, setTimeZone, listFirstDayTimes } = await createSchedule();
    await guide.api.post(`/slots/${slot.id}/cancel`, {}).expect(200);

    await setTimeZone('America/Los_Angeles');

    expect(await listFirstDayTimes()).toEqual([]);
  });

  test('keeps the slots when the offset is the same', async () => {
    const { slot, setTimeZone, listFirstDaySlots } = await createSchedule();

    await setTimeZone('America/Boise');

    expect(await listFirstDaySlots()).toMatchObject([{ id: slot.id, time_zone: 'America/Boise' }]);
  });
});
