import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { extendSlots } from '../../src/services/schedule/slotExtension.js';
import {
  buildPackageInput,
  publishPackage,
  SATURDAY_AT_NINE,
} from '../support/catalogFactories.js';
import { createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createSchedule } from './support.js';

const server = useTestServer();

function buildSeason(valid_from, valid_to, repeats_yearly) {
  return [{ ...SATURDAY_AT_NINE, valid_from, valid_to, repeats_yearly }];
}

async function listUpcomingDates({ guide, tripPackage }) {
  const { body } = await guide.api.get(`/packages/${tripPackage.id}/slots`).expect(200);
  return body.items.map((slot) => slot.local_date);
}

test('the upcoming slots leave out one that started today', async () => {
  const schedule = await createSchedule(server, { booking_window_days: 14 });
  server.clock.set('2027-02-06T16:05:00Z');

  expect(await listUpcomingDates(schedule)).toEqual(['2027-02-13']);
});

describe('the booking window', () => {
  test('of 365 days opens a May to October season in February', async () => {
    const { guide, tripPackage } = await createSchedule(server, {
      booking_window_days: 365,
      schedule_rules: buildSeason('2027-05-10', '2027-10-31'),
    });

    const { body } = await guide.api.get(`/packages/${tripPackage.id}`);

    expect(body.slots[0].local_date).toBe('2027-05-15');
  });

  test('of 540 days is listed whole', async () => {
    const schedule = await createSchedule(server, { booking_window_days: 540 });

    expect((await listUpcomingDates(schedule)).at(-1)).toBe('2028-07-22');
  });

  test('withdraws the unbooked slots beyond it when shortened', async () => {
    const schedule = await createSchedule(server);

    await schedule.editPackage({ booking_window_days: 14 });

    expect(await listUpcomingDates(schedule)).toEqual(['2027-02-06', '2027-02-13']);
  });

  test('does not limit a slot added by hand', async () => {
    const schedule = await createSchedule(server, { booking_window_days: 7 });
    await schedule.addSlot({ local_date: '2029-01-05', local_time: '09:00' }).expect(201);

    await schedule.editPackage({ capacity: 5 });

    expect(await listUpcomingDates(schedule)).toEqual(['2027-02-06', '2029-01-05']);
  });

  test('advances for each package by its own length', async () => {
    const short = await createSchedule(server, { booking_window_days: 7 });
    const { guide } = short;
    const long = { guide, tripPackage: await publishPackage(guide, { booking_window_days: 365 }) };
    await extendSlots(server.context);
    server.clock.advance(7 * DAY_MS);

    await extendSlots(server.context);

    const lastDates = [
      (await listUpcomingDates(short)).at(-1),
      (await listUpcomingDates(long)).at(-1),
    ];
    expect(lastDates).toEqual(['2027-02-13', '2028-02-05']);
  });
});

describe('a yearly season', () => {
  test.each([
    ['2026-06-01', '2026-06-07', ['2027-06-05', '2028-06-03']],
    ['2026-12-25', '2027-01-07', ['2027-12-25', '2028-01-01']],
    ['2028-06-01', '2028-06-07', ['2028-06-03']],
  ])('from %s to %s runs on %j', async (validFrom, validTo, expectedDates) => {
    const schedule = await createSchedule(server, {
      booking_window_days: 540,
      schedule_rules: buildSeason(validFrom, validTo, true),
    });

    expect(await listUpcomingDates(schedule)).toEqual(expectedDates);
  });

  test.each([
    ['2027-05-01', null],
    ['2027-05-01', '2028-05-01'],
  ])('from %s to %s returns 400', async (validFrom, validTo) => {
    const guide = await createGuide(server);
    const input = buildPackageInput({ schedule_rules: buildSeason(validFrom, validTo, true) });

    const { body } = await guide.api.post('/packages', input).expect(400);

    expect(body.error.fields.schedule_rules.code).toBe('invalid_yearly_season');
  });
});
