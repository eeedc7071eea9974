import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { MAX_SLOT_DURATION } from '../../src/queries/schedule/slotAvailability.js';
import { extendSlots } from '../../src/services/schedule/slotExtension.js';
import { buildPackageInput } from '../support/catalogFactories.js';
import { createGuide, createPackage } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createSchedule } from './support.js';

const server = useTestServer();

/** A schedule of 13 weekly slots, and one-off slots in 2028 that bring it to `slotCount`. */
async function createLargeSchedule(slotCount) {
  const schedule = await createSchedule(server);
  const { id: packageId } = await createPackage(server, schedule.guide);
  await server.queryRows(
    `INSERT INTO slots (package_id, guide_id, starts_at, ends_at, time_zone, capacity, seats_left)
     SELECT $1, $2, starts_at, starts_at + interval '3 hours', 'America/Denver', 4, 4
     FROM generate_series(1, $3::int) number,
       LATERAL (SELECT timestamptz '2028-01-10' + number * interval '5 minutes') start (starts_at)`,
    [packageId, schedule.guide.id, slotCount - 13],
  );
  return schedule;
}

test('POST /packages returns 400 for the 101st package', async () => {
  const guide = await createGuide(server);
  await Promise.all(Array.from({ length: 100 }, () => createPackage(server, guide)));

  const { body } = await guide.api.post('/packages', buildPackageInput()).expect(400);

  expect(body.error).toMatchObject({ code: 'package_limit_reached', details: { limit: 100 } });
});

test('a package with 100 rules and the longest window can be edited', async () => {
  const schedule_rules = Array.from({ length: 100 }, (_, index) => ({
    weekday: index % 7,
    start_time: `${10 + Math.floor(index / 14)}:${index % 2 === 0 ? '00' : '30'}`,
  }));
  const { editPackage, listFirstDayTimes } = await createSchedule(server, {
    schedule_rules,
    booking_window_days: 540,
  });

  await editPackage({ schedule_rules: schedule_rules.slice(0, 98) });

  expect(await listFirstDayTimes()).toHaveLength(14);
});

test('GET /me/calendar returns 400 for a range with over 5,000 slots', async () => {
  const { guide } = await createLargeSchedule(5014);

  const range = { from: '2028-01-01', to: '2028-12-31' };
  const { body } = await guide.api.get('/me/calendar', range).expect(400);

  expect(body.error).toMatchObject({ code: 'calendar_too_large', details: { limit: 5000 } });
});

describe('at 20,000 future slots', () => {
  test('a new package returns 400', async () => {
    const { guide } = await createLargeSchedule(20_000);

    const { body } = await guide.api.post('/packages', buildPackageInput()).expect(400);

    expect(body.error).toMatchObject({ code: 'slot_limit_reached', details: { limit: 20_000 } });
  });

  test('a rule may still change its time', async () => {
    const { editPackage, listFirstDayTimes } = await createLargeSchedule(20_000);

    await editPackage({ schedule_rules: [{ weekday: 6, start_time: '10:00' }] });

    expect(await listFirstDayTimes()).toEqual(['10:00']);
  });

  test('the extension job adds none', async () => {
    await createLargeSchedule(20_001);
    server.clock.advance(7 * DAY_MS);

    await extendSlots(server.context);

    expect(await server.queryRows('SELECT count(*) FROM slots')).toEqual([{ count: 20_001 }]);
  });
});

test('the longest duration that the API accepts is the one that bounds the queries', async () => {
  const guide = await createGuide(server);
  const [{ minutes }] = await server.queryRows(
    `SELECT extract(epoch FROM ${MAX_SLOT_DURATION})::int / 60 AS minutes`,
  );

  const input = buildPackageInput({ duration_min: minutes + 1 });
  const { body } = await guide.api.post('/packages', input).expect(400);

  expect(body.error.fields.duration_min).toMatchObject({ code: 'too_large', limit: minutes });
});
