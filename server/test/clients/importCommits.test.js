import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { findInvariantViolations } from '../reliability/invariants.js';
import { startServerProcess } from '../reliability/serverProcess.js';
import { createApiClient } from '../support/apiClient.js';
import { lockTable } from '../support/databaseLocks.js';
import { createSlot, readSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import {
  buildCsv,
  createImportingGuide,
  importFile,
  listClients,
  listGuideBookings,
  postCommit,
  previewFile,
  readFixture,
  readSales,
} from './support.js';

const server = useTestServer();
const PLAIN_FILE = readFixture('plain.csv');

async function createImport(content = PLAIN_FILE, input = {}, packageOverrides = {}) {
  const fixture = await createImportingGuide(server, packageOverrides);
  return { ...fixture, result: await importFile(fixture.guide, content, input) };
}

function undoImport({ guide, result }) {
  return guide.api.delete(`/me/imports/${result.id}`);
}

/** Passes the times of the balance, guest form and day-before reminders of a trip on 19 June. */
async function listRemindedTypes() {
  for (const instant of ['2027-06-13T12:00Z', '2027-06-17T12:00Z', '2027-06-19T00:00Z']) {
    server.clock.set(instant);
    await server.runRecurringJobs();
  }
  const rows = await server.queryRows('SELECT type FROM notifications ORDER BY sequence_number');
  return rows.map((row) => row.type);
}

describe('a commit', () => {
  test('adds upcoming bookings as confirmed and past ones as completed', async () => {
    const { guide } = await createImport();

    expect(await listGuideBookings(guide)).toMatchObject([
      { client_name: 'Walt Brennan', status: 'confirmed', local_time: '07:30', due_cents: 24000 },
      { client_name: "Renée D'Arcy", status: 'confirmed', due_cents: 112075 },
      { client_name: 'João Sá', status: 'completed', paid_cents: 9500 },
    ]);
  });

  test('keeps seats, conflicts and the ledger consistent', async () => {
    await createImport(buildCsv({}, { name: 'Ida' }, { trip: 'Sunset paddle', time: '08:00' }));

    expect(await findInvariantViolations(server)).toEqual({});
  });

  test('takes the seats of a departure at the same time', async () => {
    const { guide, lake } = await createImportingGuide(server);
    const slot = await createSlot(server, lake, { starts_at: '2027-06-19T13:30Z' });

    await importFile(guide, buildCsv({}));

    expect(await readSlot(server, slot)).toMatchObject({ seats_left: 4 });
  });

  test("dates a payment from the file, else on a past trip's day, else today", async () => {
    const { guide } = await createImport(
      buildCsv({ paidOn: '2026-11-20' }, { date: '2026-10-17' }, { date: '2027-07-20' }),
    );

    const dates = (await readSales(guide)).days.map((day) => day.local_date);

    expect(dates).toEqual(['2026-10-17', '2026-11-20', '2027-02-01']);
  });

  test('makes one client of the rows with one email', async () => {
    const { guide } = await createImport(buildCsv({}, { name: 'W. Brennan', date: '2027-07-20' }));

    expect(await listClients(guide)).toMatchObject([{ name: 'Walt Brennan', trip_count: 2 }]);
  });

  test('leaves out the rows that need a fix', async () => {
    const { result } = await createImport(buildCsv({}, { name: 'Ida', date: 'soon' }));

    expect(result.booking_count).toBe(1);
  });

  test('emails no one', async () => {
    await createImport();

    await server.runDueJobs();

    expect(server.mailbox.messages).toEqual([]);
  });

  test('sends no reminder by default', async () => {
    await createImport(buildCsv({}), {}, { waiver_text: 'I can swim.' });

    expect(await listRemindedTypes()).toEqual([]);
  });

  test('sends the reminders on opt-in', async () => {
    await createImport(buildCsv({}), { send_reminders: true }, { waiver_text: 'I can swim.' });

    expect(await listRemindedTypes()).toEqual(['guest_form_reminder', 'booking_reminder']);
  });

  test('adds the rows once when it is sent twice at the same time', async () => {
    const { guide } = await createImportingGuide(server);
    const draft = await previewFile(guide, PLAIN_FILE);

    await Promise.all([1, 2].map(() => postCommit(guide, draft).expect(200)));

    expect(await listGuideBookings(guide)).toHaveLength(3);
  });

  test('returns 409 when other rows are ready than the guide saw', async () => {
    const { guide } = await createImportingGuide(server);
    const draft = await previewFile(guide, PLAIN_FILE);
    await importFile(guide, buildCsv({}));

    const { body } = await postCommit(guide, draft, { expected_ready_count: 3 }).expect(409);

    expect(body.error.code).toBe('import_changed');
  });

  test(
    'leaves nothing after a kill between the bookings and the payments',
    { timeout: 120_000 },
    async () => {
      const { guide } = await createImportingGuide(server);
      const draft = await previewFile(guide, PLAIN_FILE);
      const serverProcess = await startServerProcess(server);
      const lock = await lockTable(server, 'payments');
      const request = postCommit({ api: createApiClient(serverProcess.url, guide.token) }, draft);
      const interruption = expect(request).rejects.toMatchObject({ code: 'ECONNRESET' });
      await lock.waitForWriter();
      await Promise.all([serverProcess.killProcess(), interruption]);
      await lock.release();

      const { body } = await postCommit(guide, draft).expect(200);

      expect(body).toMatchObject({ booking_count: 3, client_count: 3 });
    },
  );
});

describe('a second import', () => {
  test.each([
    ['bookings', PLAIN_FILE],
    ['clients', 'Name,Email,Phone\nWalt,walt@example.com,\nIda,,406 555 0131\nBo,,'],
  ])('of the same %s adds nothing', async (description, content) => {
    const { guide } = await createImport(content);

    expect(await importFile(guide, content)).toMatchObject({ booking_count: 0, client_count: 0 });
  });

  test('adds the details that a known client lacks', async () => {
    const { guide } = await createImport('Name,Email\nWalt,walt@example.com');

    await importFile(guide, 'Name,Email,Phone\nW. B.,walt@example.com,406 555 0131');

    expect(await listClients(guide)).toMatchObject([{ name: 'Walt', phone: '+14065550131' }]);
  });

  test('recognizes a booking that was moved', async () => {
    const { guide } = await createImport(buildCsv({}));
    const [booking] = await listGuideBookings(guide);
    await guide.api
      .patch(`/outside-bookings/${booking.id}`, { local_date: '2027-06-26' })
      .expect(200);

    expect((await previewFile(guide, buildCsv({}))).counts.duplicate).toBe(1);
  });
});

describe('an undo', () => {
  test('hides the bookings and removes their clients', async () => {
    const fixture = await createImport();

    await undoImport(fixture).expect(200);

    expect([await listGuideBookings(fixture.guide), await listClients(fixture.guide)]).toEqual([
      [],
      [],
    ]);
  });

  test('makes a booking return 404', async () => {
    const fixture = await createImport();
    const [booking] = await listGuideBookings(fixture.guide);

    await undoImport(fixture).expect(200);

    expect((await fixture.guide.api.get(`/bookings/${booking.id}`)).status).toBe(404);
  });

  test('takes the payments out of their own days of Sales', async () => {
    const fixture = await createImport();

    await undoImport(fixture).expect(200);

    expect(await readSales(fixture.guide)).toMatchObject({
      days: [],
      items: [],
      due: { totals: [] },
    });
  });

  test('keeps seats, conflicts and the ledger consistent', async () => {
    await undoImport(await createImport()).expect(200);

    expect(await findInvariantViolations(server)).toEqual({});
  });

  test('keeps a booking that was paid since', async () => {
    const fixture = await createImport();
    const [booking] = await listGuideBookings(fixture.guide);
    await fixture.guide.api.post(`/bookings/${booking.id}/payments`, { amount_cents: 100 });

    await undoImport(fixture).expect(200);

    expect(await listGuideBookings(fixture.guide)).toMatchObject([{ id: booking.id }]);
  });

  test('lets the file be imported again', async () => {
    const fixture = await createImport();
    await undoImport(fixture).expect(200);

    expect(await importFile(fixture.guide, PLAIN_FILE)).toMatchObject({ booking_count: 3 });
  });

  test('returns 409 after 7 days', async () => {
    const fixture = await createImport();
    server.clock.advance(7 * DAY_MS);

    const { body } = await undoImport(fixture).expect(409);

    expect(body.error.code).toBe('import_undo_expired');
  });
});
