// Search states the conditions of slot_availability again, in buildNextSlotQuery.

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { insertRow, updateRow } from '../../src/database/rows.js';
import { addMilliseconds, HOUR_MS } from '../../src/domain/time.js';
import { createGuide, createPackage } from '../support/factories.js';
import { START_TIME, useTestServer } from '../support/server.js';
import { searchPackages } from './support.js';

const server = useTestServer();

const SEED = 11;
const GUIDE_COUNT = 30;
const CAPACITY = 4;

/** Mostly the first value, so that most slots are closed by one condition or by none. */
function generateMostly(usualValue, ...otherValues) {
  return fc.oneof(
    { arbitrary: fc.constant(usualValue), weight: 7 },
    { arbitrary: fc.constantFrom(...otherValues), weight: 1 },
  );
}

function getTimeAfterHours(hourCount) {
  return addMilliseconds(new Date(START_TIME), hourCount * HOUR_MS);
}

/** The values of each column that can change a slot's availability. */
const VARIED_COLUMNS = {
  guide_profiles: {
    payouts_enabled: generateMostly(true, false),
    hidden_at: generateMostly(null, new Date(0)),
  },
  packages: {
    active: generateMostly(true, false),
    hidden_at: generateMostly(null, new Date(0)),
    min_lead_time_min: fc.constantFrom(0, 0, 60, 36 * 60),
    booking_window_days: fc.constantFrom(1, 90, 540),
    buffer_min: fc.constantFrom(0, 120),
  },
  slots: {
    starts_at: fc.constantFrom(-1, 0, 1, 22, 30, 36, 43, 24 * 100).map(getTimeAfterHours),
    time_zone: fc.constantFrom('America/Denver', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
    status: generateMostly('open', 'blocked', 'cancelled', 'retired'),
    is_on_sale: generateMostly(true, false),
    is_private: generateMostly(false, true),
    is_overlapped: generateMostly(false, true),
    is_time_blocked: generateMostly(false, true),
    seats_left: fc.constantFrom(CAPACITY, 3, 1),
    seats_held: generateMostly(0, 1),
  },
};

async function createRandomCatalog() {
  const slots = fc.uniqueArray(fc.record(VARIED_COLUMNS.slots), {
    minLength: 1,
    maxLength: 3,
    selector: (slot) => slot.starts_at.getTime(),
  });
  const packages = fc.array(fc.tuple(fc.record(VARIED_COLUMNS.packages), slots), {
    minLength: 3,
    maxLength: 3,
  });
  const guides = fc.tuple(fc.record(VARIED_COLUMNS.guide_profiles), packages);

  for (const [profile, packageList] of fc.sample(guides, { seed: SEED, numRuns: GUIDE_COUNT })) {
    const guide = await createGuide(server);
    await updateRow(server.database, 'guide_profiles', { user_id: guide.id }, profile);
    for (const [packageValues, slotList] of packageList) {
      const tripPackage = await createPackage(server, guide, packageValues);
      for (const slotValues of slotList) {
        await insertRow(server.database, 'slots', {
          package_id: tripPackage.id,
          guide_id: guide.id,
          ends_at: addMilliseconds(slotValues.starts_at, HOUR_MS),
          capacity: CAPACITY,
          ...slotValues,
        });
      }
    }
  }
}

/** The first available slot of each package that has one, by package id. */
async function readFirstSlots({ date, party_size = 1 }) {
  const rows = await server.queryRows(
    `SELECT DISTINCT ON (package_id) package_id, local_date, local_time FROM slot_availability($1)
     WHERE seats_available >= $2 AND local_date = coalesce($3, local_date)
     ORDER BY package_id, starts_at`,
    [server.clock.now(), party_size, date],
  );
  return Object.fromEntries(rows.map(({ package_id, ...slot }) => [package_id, slot]));
}

async function searchFirstSlots(filters) {
  const { items } = await searchPackages(server.api, { ...filters, limit: 100 });
  const bookableItems = items.filter((item) => item.next_slot);
  return Object.fromEntries(bookableItems.map((item) => [item.id, item.next_slot]));
}

/** The columns that slot_availability reads for unavailable_reason. Both read slots.seats_open. */
async function listDecidingColumns() {
  const [{ source }] = await server.queryRows(
    "SELECT prosrc AS source FROM pg_proc WHERE proname = 'slot_availability'",
  );
  const conditions = source.slice(source.indexOf('CROSS JOIN LATERAL'));
  return [...new Set(conditions.match(/\b[a-z_]+\.[a-z_]+\b/g))];
}

describe('search and slot_availability', () => {
  it.each([
    {},
    { party_size: 3 },
    { date: '2027-02-02' },
    { date: '2027-02-03', party_size: 2 },
    { date: '2027-05-12' },
  ])('agree on the first bookable slot of every package for %o', async (filters) => {
    await createRandomCatalog();

    const expectedSlots = await readFirstSlots(filters);

    expect(Object.keys(expectedSlots).length).toBeGreaterThan(2);
    expect(await searchFirstSlots(filters)).toEqual(expectedSlots);
  });

  // After a failure, add the new column to VARIED_COLUMNS.
  it('are compared on every column that decides availability', async () => {
    const variedColumns = Object.entries(VARIED_COLUMNS).flatMap(([table, columns]) =>
      Object.keys(columns).map((column) => `${table}.${column}`),
    );

    const decidingColumns = await listDecidingColumns();

    expect(decidingColumns).toContain('packages.min_lead_time_min');
    expect([...variedColumns, 'slots.seats_open']).toEqual(expect.arrayContaining(decidingColumns));
  });
});
