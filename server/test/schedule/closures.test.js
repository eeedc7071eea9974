import { describe, expect, test } from 'vitest';
import { MINUTE_MS, addMilliseconds } from '../../src/domain/time.js';
import { createConfirmedBooking, readBooking } from '../support/bookingFactories.js';
import { publishPackage, SATURDAY_AT_NINE } from '../support/catalogFactories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import { createSchedule, createTimeBlock, SATURDAY } from './support.js';

const server = useTestServer();

const buildRules = (...times) => times.map((time) => ({ weekday: 6, start_time: time }));

const CLOSURES = {
  'cancelled day': ({ guide }) => guide.api.post(`/me/calendar/${SATURDAY}/cancel`).expect(200),
  'cancelled slot': ({ guide, slot }) => guide.api.post(`/slots/${slot.id}/cancel`).expect(200),
  'blocked slot': ({ editSlot }) => editSlot({ status: 'blocked' }),
  'time block': ({ guide }) => createTimeBlock(guide, { start_time: '09:00', end_time: '12:00' }),
};

const EDITS = {
  'the start moves to 09:30': ({ editPackage }) =>
    editPackage({ schedule_rules: buildRules('09:30') }),
  'the trip is shortened and moves to 11:00': ({ editPackage }) =>
    editPackage({ schedule_rules: buildRules('11:00'), duration_min: 30 }),
  'the package is paused and resumed': async ({ editPackage }) => {
    await editPackage({ active: false });
    await editPackage({ active: true });
  },
  'the time zone and the start change': async ({ editPackage, setTimeZone }) => {
    await setTimeZone('Europe/Lisbon');
    await editPackage({ schedule_rules: buildRules('09:30') });
  },
};

describe.each(Object.keys(CLOSURES))('a %s', (closureName) => {
  test.each(Object.keys(EDITS))('stays closed when %s', async (editName) => {
    const schedule = await createSchedule(server);
    await CLOSURES[closureName](schedule);

    await EDITS[editName](schedule);

    expect(await schedule.listSeatsOnSale()).toEqual({});
  });
});

describe('a cancelled day', () => {
  test('gets no slot from a new package', async () => {
    const schedule = await createSchedule(server);
    await CLOSURES['cancelled day'](schedule);

    await publishPackage(schedule.guide, { schedule_rules: buildRules('15:00') });

    expect(await schedule.listSeatsOnSale()).toEqual({});
  });

  test('sells a slot that the guide adds by hand', async () => {
    const schedule = await createSchedule(server);
    await CLOSURES['cancelled day'](schedule);

    await schedule.addSlot({ local_time: '10:00' }).expect(201);

    expect(await schedule.listSeatsOnSale()).toEqual({ '10:00': 4 });
  });
});

describe('a blocked slot', () => {
  test('leaves a new start that does not overlap it on sale', async () => {
    const { editSlot, editPackage, listSeatsOnSale } = await createSchedule(server);
    await editSlot({ status: 'blocked' });

    await editPackage({ schedule_rules: buildRules('12:00'), duration_min: 360 });

    expect(await listSeatsOnSale()).toEqual({ '12:00': 4 });
  });

  test('never closes an overlapping slot that was on sale when it was blocked', async () => {
    const schedule = await createSchedule(server, { schedule_rules: buildRules('09:00', '10:00') });
    await schedule.editSlot({ status: 'blocked' });

    await EDITS['the package is paused and resumed'](schedule);

    expect(await schedule.listSeatsOnSale()).toEqual({ '10:00': 4 });
  });

  test('closes a new start once a longer duration reaches it', async () => {
    const { editSlot, editPackage, listSeatsOnSale } = await createSchedule(server);
    await editSlot({ status: 'blocked' });
    await editPackage({ schedule_rules: buildRules('06:00') });

    await editPackage({ duration_min: 240 });

    expect(await listSeatsOnSale()).toEqual({});
  });

  test('releases the start that it closed when it is unblocked', async () => {
    const { editSlot, editPackage, listSeatsOnSale } = await createSchedule(server);
    await editSlot({ status: 'blocked' });
    await editPackage({ schedule_rules: [SATURDAY_AT_NINE, ...buildRules('10:00')] });

    await editSlot({ status: 'open' });

    expect(await listSeatsOnSale()).toEqual({ '09:00': 4, '10:00': 4 });
  });

  test('goes on sale when it is unblocked after its rule was removed', async () => {
    const { editSlot, editPackage, listSeatsOnSale } = await createSchedule(server);
    await editSlot({ status: 'blocked' });
    await editPackage({ schedule_rules: [] });

    await editSlot({ status: 'open' });

    expect(await listSeatsOnSale()).toEqual({ '09:00': 4 });
  });
});

describe('adding a slot inside a time block', () => {
  test('returns 409', async () => {
    const { guide, addSlot } = await createSchedule(server);
    await createTimeBlock(guide);

    const { body } = await addSlot({ local_time: '14:00' }).expect(409);

    expect(body.error).toMatchObject({ code: 'slot_conflict', details: { reason: 'blocked' } });
  });

  test('adds it off sale with ignore_conflicts', async () => {
    const { guide, addSlot } = await createSchedule(server);
    await createTimeBlock(guide);

    const { body } = await addSlot({ local_time: '14:00', ignore_conflicts: true }).expect(201);

    expect(body.unavailable_reason).toBe('blocked');
  });
});

describe('cancelling a day with a trip under way', () => {
  async function createTripUnderWay() {
    const fixture = await createConfirmedBooking(server);
    server.clock.set(addMilliseconds(fixture.slot.starts_at, 5 * MINUTE_MS));
    return fixture;
  }

  test('counts it apart in the preview', async () => {
    const { guide } = await createTripUnderWay();

    const { body } = await guide.api.get(`/me/calendar/${SATURDAY}/cancellation`);

    expect(body).toMatchObject({ slot_count: 0, under_way_people_count: 2 });
  });

  test('previews its refund with include_under_way', async () => {
    const { guide } = await createTripUnderWay();

    const path = `/me/calendar/${SATURDAY}/cancellation`;
    const { body } = await guide.api.get(path, { include_under_way: true });

    expect(body.refund_totals).toEqual([{ currency: 'USD', amount_cents: 10000 }]);
  });

  test('refunds it with include_under_way', async () => {
    const fixture = await createTripUnderWay();

    await fixture.guide.api.post(`/me/calendar/${SATURDAY}/cancel`, { include_under_way: true });

    expect((await readBooking(fixture)).status).toBe('refunded');
  });
});

test('cancelling an outside booking at another time removes its slot', async () => {
  const { guide, tripPackage, listFirstDayTimes } = await createSchedule(server);
  const start = { package_id: tripPackage.id, local_date: SATURDAY, local_time: '06:00' };
  const booking = await createOutsideBooking({ guide }, start);

  await guide.api.post(`/bookings/${booking.id}/cancel`, { refund_cents: 0 }).expect(200);

  expect(await listFirstDayTimes()).toEqual(['09:00']);
});
