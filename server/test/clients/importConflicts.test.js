import { expect, test } from 'vitest';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import { buildCsv, createImportingGuide, importFile, previewFile } from './support.js';

const server = useTestServer();

// The default row is a three-hour "Lake crossing" on 19 June at 07:30.

async function listConflicts(guide, ...rows) {
  return (await previewFile(guide, buildCsv(...rows))).rows.map((row) => row.conflict);
}

async function createGuideWithSunsetBooking(localTime, packageOverrides) {
  const { guide, sunset } = await createImportingGuide(server, packageOverrides);
  const start = { package_id: sunset.id, local_date: '2027-06-19', local_time: localTime };
  await createOutsideBooking({ guide }, start);
  return guide;
}

test.each(['05:00', '10:00'])(
  'a row names the booked trip at %s that it overlaps',
  async (time) => {
    const guide = await createGuideWithSunsetBooking(time);

    expect(await listConflicts(guide, {})).toEqual([
      {
        reason: 'overlap',
        package_title: 'Sunset paddle',
        local_date: '2027-06-19',
        local_time: time,
      },
    ]);
  },
);

test.each([
  [0, null],
  [30, { reason: 'overlap' }],
])('with buffer_min %i, a row that ends as a trip starts has %o', async (bufferMin, conflict) => {
  const guide = await createGuideWithSunsetBooking('10:30', { buffer_min: bufferMin });

  expect(await listConflicts(guide, {})).toMatchObject([conflict]);
});

test('two rows that overlap name each other', async () => {
  const { guide } = await createImportingGuide(server);

  expect(await listConflicts(guide, {}, { trip: 'Sunset paddle', time: '08:00' })).toMatchObject([
    { package_title: 'Sunset paddle' },
    { package_title: 'Lake crossing' },
  ]);
});

test('a row that joins a booked departure has no conflict', async () => {
  const guide = await createGuideWithSunsetBooking('07:30');

  expect(await listConflicts(guide, { trip: 'Sunset paddle' })).toEqual([null]);
});

test('past rows have no conflict', async () => {
  const { guide } = await createImportingGuide(server);
  const rows = [{ date: '2026-06-19' }, { date: '2026-06-19', trip: 'Sunset paddle' }];

  expect(await listConflicts(guide, ...rows)).toEqual([null, null]);
});

test('a row in blocked time has the conflict blocked', async () => {
  const { guide } = await createImportingGuide(server);
  const period = { start_date: '2027-06-19', end_date: '2027-06-19' };
  await guide.api.post('/time-blocks', period).expect(201);

  expect(await listConflicts(guide, {})).toEqual([{ reason: 'blocked' }]);
});

test('the second party of a group departure has the conflict private', async () => {
  const { guide } = await createImportingGuide(server, { pricing_unit: 'group' });

  expect(await listConflicts(guide, {}, { name: 'Ida' })).toEqual([null, { reason: 'private' }]);
});

test('a row with a conflict is imported', async () => {
  const guide = await createGuideWithSunsetBooking('08:00');

  expect(await importFile(guide, buildCsv({}))).toMatchObject({ booking_count: 1 });
});
