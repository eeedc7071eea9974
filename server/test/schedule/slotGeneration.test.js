import { describe, expect, test } from 'vitest';
import { withGuideLock } from '../../src/database/locks.js';
import { DAY_MS } from '../../src/domain/time.js';
import { extendSlots } from '../../src/services/schedule/slotExtension.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { listSlots, publishPackage, SATURDAY_AT_NINE } from '../support/catalogFactories.js';
import { createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function generateSlots(timeZone, overrides, from, to) {
  const guide = await createGuide(server, { time_zone: timeZone });
  return listSlots(guide, await publishPackage(guide, overrides), from, to);
}

const listStarts = (slots) => slots.map((slot) => slot.starts_at);
const listDates = (slots) => slots.map((slot) => slot.local_date);

describe('a new package', () => {
  test('gets the slots of the next 90 days', async () => {
    const dates = listDates(await generateSlots('America/Denver'));

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([13, '2027-02-06', '2027-05-01']);
  });

  test("gets today's later slots but not its earlier ones", async () => {
    const schedule_rules = ['04:00', '06:00'].map((time) => ({ weekday: 1, start_time: time }));

    const slots = await generateSlots(
      'America/Denver',
      { schedule_rules },
      '2027-02-01',
      '2027-02-01',
    );

    expect(slots.map((slot) => slot.local_time)).toEqual(['06:00']);
  });

  test('includes valid_from and valid_to', async () => {
    const rule = { ...SATURDAY_AT_NINE, valid_from: '2027-02-13', valid_to: '2027-02-20' };

    const slots = await generateSlots('America/Denver', { schedule_rules: [rule] });

    expect(listDates(slots)).toEqual(['2027-02-13', '2027-02-20']);
  });

  test('keeps the local time across a clock change', async () => {
    const slots = await generateSlots('America/New_York', {}, '2027-03-13', '2027-03-20');

    expect(listStarts(slots)).toEqual(['2027-03-13T14:00:00.000Z', '2027-03-20T13:00:00.000Z']);
  });

  test('merges a skipped 02:30 into the 03:30 slot', async () => {
    const schedule_rules = ['02:30', '03:30'].map((time) => ({ weekday: 0, start_time: time }));

    const slots = await generateSlots(
      'America/New_York',
      { schedule_rules },
      '2027-03-14',
      '2027-03-14',
    );

    expect(slots.map((slot) => slot.local_time)).toEqual(['03:30']);
  });

  test('gets a repeated 02:30 once', async () => {
    const schedule_rules = [{ weekday: 0, start_time: '02:30' }];

    const slots = await generateSlots(
      'Australia/Sydney',
      { schedule_rules },
      '2027-04-04',
      '2027-04-04',
    );

    expect(slots).toHaveLength(1);
  });

  test('treats the duration as elapsed time across a clock change', async () => {
    const overrides = { duration_min: 2 * 24 * 60 };

    const [slot] = await generateSlots('America/New_York', overrides, '2027-03-13', '2027-03-13');

    expect(slot).toMatchObject({ local_end_date: '2027-03-15', local_end_time: '10:00' });
  });

  test('closes the slot that overlaps an existing booking', async () => {
    const { guide } = await createConfirmedBooking(server);

    const [slot] = await listSlots(guide, await publishPackage(guide));

    expect(slot.unavailable_reason).toBe('overlap');
  });
});

describe('the extension job', () => {
  async function createExtendedPackage() {
    const guide = await createGuide(server);
    const tripPackage = await publishPackage(guide);
    await extendSlots(server.context);
    return { guide, tripPackage, listMaySlots: () => listSlots(server, tripPackage, '2027-05-01') };
  }

  test('catches up after missed days', async () => {
    const { listMaySlots } = await createExtendedPackage();
    server.clock.advance(20 * DAY_MS);

    await server.runDueJobs();

    const expectedDates = ['2027-05-01', '2027-05-08', '2027-05-15', '2027-05-22'];
    expect(listDates(await listMaySlots())).toEqual(expectedDates);
  });

  test('applies a time block that was made before the slot', async () => {
    const { guide, listMaySlots } = await createExtendedPackage();
    const block = { start_date: '2027-05-08', end_date: '2027-05-08' };
    await guide.api.post('/time-blocks', block).expect(201);
    server.clock.advance(7 * DAY_MS);

    await extendSlots(server.context);

    expect((await listMaySlots()).map((slot) => slot.unavailable_reason)).toEqual([
      null,
      'blocked',
    ]);
  });

  test('skips a locked guide and extends them in the next run', async () => {
    const { guide, listMaySlots } = await createExtendedPackage();
    server.clock.advance(7 * DAY_MS);
    await withGuideLock(server.database, guide.id, () => extendSlots(server.context));
    const countWhileLocked = (await listMaySlots()).length;

    await extendSlots(server.context);

    expect([countWhileLocked, (await listMaySlots()).length]).toEqual([1, 2]);
  });

  test('reaches the guides beyond the first batch', async () => {
    await Promise.all(Array.from({ length: 51 }, () => createGuide(server)));

    await extendSlots(server.context);

    const rows = await server.queryRows('SELECT DISTINCT slots_extended_on FROM guide_profiles');
    expect(rows).toEqual([{ slots_extended_on: '2027-02-01' }]);
  });
});
