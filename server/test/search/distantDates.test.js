// A search for a date beyond the default booking window reads only the packages whose horizon_days
// reaches it.

import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { createSchedule } from '../schedule/support.js';
import { listSlots, publishPackage } from '../support/catalogFactories.js';
import { createGuide } from '../support/factories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import { searchPackages, WHITEFISH } from './support.js';

const server = useTestServer();

const DISTANT_SATURDAY = '2027-08-07';
const AREA = { north: 49, south: 48, west: -115, east: -114 };

async function listOpenDates(date, query = {}) {
  const { items } = await searchPackages(server.api, { ...query, date });
  return items.map((item) => item.next_slot.local_date);
}

describe('a date beyond 90 days', () => {
  it.each([{}, WHITEFISH, AREA, { q: 'hiking' }, { sort: 'price' }])(
    'finds a package whose booking window reaches it, for %o',
    async (query) => {
      await createSchedule(server, { booking_window_days: 365, category: 'hiking' });

      expect(await listOpenDates(DISTANT_SATURDAY, query)).toEqual([DISTANT_SATURDAY]);
    },
  );

  it('has a map cluster for such a package', async () => {
    await createSchedule(server, { booking_window_days: 365 });

    const { body } = await server.api.get('/package-clusters', { ...AREA, date: DISTANT_SATURDAY });

    expect(body.items).toMatchObject([{ package_count: 1 }]);
  });

  it('finds the last date of a window where it is already tomorrow', async () => {
    const guide = await createGuide(server, { time_zone: 'Pacific/Kiritimati' });
    await publishPackage(guide, { booking_window_days: 186 });

    expect(await listOpenDates(DISTANT_SATURDAY)).toEqual([DISTANT_SATURDAY]);
  });

  it('finds a slot that the extension job added', async () => {
    await createSchedule(server, { booking_window_days: 180 });
    server.clock.advance(7 * DAY_MS);

    await server.runRecurringJobs();

    expect(await listOpenDates(DISTANT_SATURDAY)).toEqual([DISTANT_SATURDAY]);
  });

  it('finds a slot that was added beyond the window', async () => {
    const { addSlot } = await createSchedule(server);

    await addSlot({ local_date: DISTANT_SATURDAY, local_time: '09:00' }).expect(201);

    expect(await listOpenDates(DISTANT_SATURDAY)).toEqual([DISTANT_SATURDAY]);
  });

  it('finds a slot that was moved beyond the window', async () => {
    const { editSlot } = await createSchedule(server);

    await editSlot({ local_date: DISTANT_SATURDAY });

    expect(await listOpenDates(DISTANT_SATURDAY)).toEqual([DISTANT_SATURDAY]);
  });

  it('finds a booked slot after the window is shortened', async () => {
    const schedule = await createSchedule(server, { booking_window_days: 365 });
    const { guide, tripPackage, editPackage } = schedule;
    const [slot] = await listSlots(guide, tripPackage, DISTANT_SATURDAY, DISTANT_SATURDAY);
    await createOutsideBooking({ ...schedule, slot }, { party_size: 1 });

    await editPackage({ booking_window_days: 30 });

    expect(await listOpenDates(DISTANT_SATURDAY)).toEqual([DISTANT_SATURDAY]);
  });
});

it('leaves a package with the default window out of the partial indexes', async () => {
  await createSchedule(server);

  const rows = await server.queryRows('SELECT horizon_days FROM package_search');

  expect(rows).toEqual([{ horizon_days: 90 }]);
});
