// Upgrades the data of release 2047c8b, and uses it through today's services. A migration that
// transforms data adds its rows to releaseData.sql and a test here. The tests share the database,
// so one that changes a booking uses a booking that no other reads afterwards.

import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createFakeClock } from '../../dev/clock.js';
import { createDevContext, readDevConfig } from '../../dev/context.js';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { createLogger } from '../../src/adapters/logger.js';
import { closeContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { queryRow, queryRows } from '../../src/database/rows.js';
import { findUserByEmail } from '../../src/queries/accounts/users.js';
import { approveBooking } from '../../src/services/bookings/bookingActions.js';
import { listBookings } from '../../src/services/bookings/bookings.js';
import { listSlots } from '../../src/services/catalog/packageDetail.js';
import { updatePackage } from '../../src/services/catalog/packages.js';
import { listClients } from '../../src/services/clients/clients.js';
import { completeCheckout } from '../../src/services/payments/checkoutCompletion.js';
import { refundBooking } from '../../src/services/payments/guidePayments.js';
import { getSales } from '../../src/services/payments/sales.js';
import { generateDatabaseUrl } from '../support/databases.js';
import { START_TIME } from '../support/server.js';

const RELEASE_MIGRATION_COUNT = 10;

const COPY_PAYMENTS_TO_GATEWAY = `
  INSERT INTO fake_gateway.accounts (id, idempotency_key, email, payouts_enabled)
  VALUES ('acct_release', 'release', 'nora@trailhand.test', true),
    ('acct_sam', 'sam', 'sam@trailhand.test', true);
  INSERT INTO fake_gateway.payments
    (id, idempotency_key, account_id, amount_cents, currency, description, return_url, status,
     authorization_expires_at)
  SELECT gateway_payment_id, id, payout_account_id, amount_cents, currency, '', '',
    CASE state WHEN 'captured' THEN 'captured' ELSE 'authorized' END, '2027-02-08'
  FROM checkouts`;

const databaseUrl = generateDatabaseUrl();
let context;
let guide;
/** What the guide reads right after the upgrade. `bookings` is keyed by `client_name`. */
let upgraded;

async function createReleaseDatabase() {
  await createDatabaseIfMissing(databaseUrl);
  const dir = fileURLToPath(new URL('../../migrations', import.meta.url));
  const options = { databaseUrl, dir, migrationsTable: 'migrations', log: () => {} };
  await runner({ ...options, direction: 'up', count: RELEASE_MIGRATION_COUNT });

  const client = new pg.Client(databaseUrl);
  await client.connect();
  const statements = await readFile(new URL('releaseData.sql', import.meta.url), 'utf8');
  await client.query(statements).finally(() => client.end());
}

async function readGuideData(user) {
  const { items } = await listBookings(context, user, { role: 'guide', limit: 100 });
  return {
    bookings: Object.fromEntries(items.map((booking) => [booking.client_name, booking])),
    sales: await getSales(context, user, { limit: 100 }),
  };
}

function createRequest(clientName, input) {
  return { user: guide, bookingId: upgraded.bookings[clientName].id, input };
}

beforeAll(async () => {
  await createReleaseDatabase();
  await migrateDatabase(databaseUrl);

  const clock = createFakeClock(() => 0);
  clock.set(START_TIME);
  const config = readDevConfig({ DATABASE_URL: databaseUrl, SMTP_URL: 'smtp://127.0.0.1' });
  context = await createDevContext(config, { clock, logger: createLogger('silent') });
  await context.database.query(COPY_PAYMENTS_TO_GATEWAY);
  guide = await findUserByEmail(context.database, 'nora@trailhand.test');
  upgraded = await readGuideData(guide);
});

afterAll(async () => {
  await Promise.all([context.paymentGateway.close(), closeContext(context)]);
  await dropDatabase(databaseUrl);
});

test.each([
  ['card', 'confirmed', 10000, 0, 0],
  ['partial refund', 'partially_refunded', 10000, 3000, 0],
  ['failed refund', 'confirmed', 10000, 0, 0],
  ['pending request', 'pending', 0, 0, 0],
  ['cash', 'confirmed', 4000, 0, 6000],
  ['correction', 'confirmed', 0, 0, 20000],
  ['correction and refund', 'partially_refunded', 6000, 1000, 4000],
  ['correction of two payments', 'confirmed', 2000, 0, 8000],
  ['refund and lower price', 'partially_refunded', 10000, 5000, 0],
])('the booking "%s" stays %s with %i paid, %i refunded and %i due', (name, status, ...cents) => {
  const [paid_cents, refunded_cents, due_cents] = cents;

  expect(upgraded.bookings[name]).toMatchObject({ status, paid_cents, refunded_cents, due_cents });
});

test.each([
  ['card', [['base', 10000]]],
  [
    'refund and lower price',
    [
      ['base', 10000],
      ['adjustment', -5000],
    ],
  ],
])('the items of the booking "%s" sum to its total', (name, expectedItems) => {
  const { items } = upgraded.bookings[name];

  expect(items.map((item) => [item.kind, item.amount_cents])).toEqual(expectedItems);
});

test('the net sales are unchanged, and corrections count as neither payment nor refund', () => {
  expect(upgraded.sales.totals).toMatchObject([
    { net_cents: 43000, app_cents: 30000, outside_cents: 22000, refunded_cents: 9000 },
  ]);
});

test('the listed payments sum to the net sales', () => {
  const amounts = upgraded.sales.items.map((payment) =>
    payment.kind === 'charge' ? payment.amount_cents : -payment.amount_cents,
  );

  expect(amounts.reduce((sum, amountCents) => sum + amountCents)).toBe(43000);
});

test('a correction is told from a refund by its amount, and dated like its payment', () => {
  expect(upgraded.bookings['correction and refund'].payments).toMatchObject([
    { kind: 'charge', method: 'cash', is_correction: false, local_date: '2027-01-20' },
    { amount_cents: 1000, is_correction: false, local_date: '2027-01-21' },
    { amount_cents: 4000, is_correction: true, local_date: '2027-01-20' },
  ]);
});

test("every booking is in the guide's client list", () => {
  const unlistedBookings = Object.values(upgraded.bookings).filter(
    (booking) => !booking.client_record_id,
  );

  expect(unlistedBookings).toEqual([]);
});

test("an account's bookings make one client, and each outside guest another", async () => {
  const { items } = await listClients(context, guide, { limit: 100 });
  const { card, cash, 'partial refund': partialRefund } = upgraded.bookings;

  expect(partialRefund.client_record_id).toBe(card.client_record_id);
  expect(items).toContainEqual(
    expect.objectContaining({ id: cash.client_record_id, name: 'cash', trip_count: 1 }),
  );
});

test('a package takes its rating from the reviews of its bookings', async () => {
  const query = "SELECT rating_avg::float, rating_count FROM packages WHERE category = 'paddling'";

  expect(await queryRow(context.database, query)).toEqual({ rating_avg: 4, rating_count: 1 });
});

test('a failed refund stays owed', () => {
  expect(upgraded.bookings['failed refund'].failed_refund_cents).toBe(8000);
});

test('a lower price has absorbed the refund before it', () => {
  expect(upgraded.bookings['refund and lower price'].waived_cents).toBe(0);
});

test('the rest of a partly refunded card payment can be refunded', async () => {
  const request = createRequest('partial refund', { amount_cents: 7000 });

  expect(await refundBooking(context, request)).toMatchObject({ status: 'refunded' });
});

test('a pending request can be approved and captured', async () => {
  const booking = await approveBooking(context, createRequest('pending request', {}));

  expect(booking).toMatchObject({ status: 'confirmed', paid_cents: 10000, due_cents: 0 });
});

test('a package edit keeps a move, a cancelled day and a slot’s own capacity', async () => {
  const { id } = await queryRow(
    context.database,
    "SELECT id FROM packages WHERE category = 'hiking'",
  );
  const season = { weekday: 1, valid_from: '2027-03-01', valid_to: '2027-03-15' };
  const schedule_rules = ['09:00', '18:00'].map((start_time) => ({ ...season, start_time }));

  await updatePackage(context, guide, id, { capacity: 6, schedule_rules });

  const { items } = await listSlots(context, guide, id, {});
  expect(items.map((slot) => [slot.local_date, slot.local_time, slot.capacity])).toEqual([
    ['2027-03-01', '13:00', 6],
    ['2027-03-01', '18:00', 6],
    ['2027-03-15', '09:00', 2],
    ['2027-03-15', '18:00', 6],
  ]);
});

describe('the guide with a group trip', () => {
  let sam;
  let bookings;

  const queryGuideRows = (query) => queryRows(context.database, query, [sam.id]);

  async function readSlotAt(startsAt) {
    const slots = await queryGuideRows('SELECT * FROM slots WHERE guide_id = $1');
    return slots.find((slot) => slot.starts_at.getTime() === Date.parse(startsAt));
  }

  beforeAll(async () => {
    sam = await findUserByEmail(context.database, 'sam@trailhand.test');
    ({ bookings } = await readGuideData(sam));
  });

  test('a booking has one group item', () => {
    expect(bookings.Eli.items).toMatchObject([{ kind: 'group', quantity: 1, amount_cents: 10000 }]);
  });

  test('the cash of a booking whose slot was cancelled is owed', () => {
    expect(bookings['Rained off'].cash_owed_cents).toBe(4000);
  });

  test('a refund is goodwill unless it came with the cancellation, and has its date', async () => {
    const refunds = await queryGuideRows(`
      SELECT reason, succeeded_at FROM refunds JOIN payments ON payments.id = refunds.charge_id
      WHERE guide_id = $1 ORDER BY succeeded_at`);

    expect(refunds).toEqual([
      { reason: 'goodwill', succeeded_at: new Date('2027-01-21T18:00Z') },
      { reason: 'cancellation', succeeded_at: new Date('2027-01-25T18:00Z') },
    ]);
  });

  test('each card refund in the ledger refers to its charge', async () => {
    const [charge, ...refunds] = await queryGuideRows(
      "SELECT * FROM payments WHERE guide_id = $1 AND method = 'card' ORDER BY sequence_number",
    );

    expect(refunds.map((refund) => refund.charge_id)).toEqual([charge.id, charge.id]);
  });

  test('the slots were last extended 90 days before their former end', async () => {
    const query = 'SELECT slots_extended_on FROM guide_profiles WHERE user_id = $1';

    expect(await queryGuideRows(query)).toEqual([{ slots_extended_on: '2027-02-01' }]);
  });

  test('a booked slot of a former duration is outdated and off sale', async () => {
    const slot = await readSlotAt('2099-01-05T16:00Z');

    expect(slot).toMatchObject({ is_outdated: true, is_on_sale: false, status: 'open' });
  });

  test('a blocked slot exempts the starts that were scheduled around it', async () => {
    const query = `SELECT exempt_local_starts::text[] AS starts FROM slots
      WHERE guide_id = $1 AND status = 'blocked'`;

    const [{ starts }] = await queryGuideRows(query);

    expect(starts.toSorted()).toEqual(['2099-01-05 09:00:00', '2099-01-06 10:00:00']);
  });

  test('an empty slot that only carried outside bookings is retired', async () => {
    expect((await readSlotAt('2099-01-07T16:00Z')).status).toBe('retired');
  });

  test('an address without an account counts as emailed since its first email', async () => {
    const addresses = await queryGuideRows(`
      SELECT email_hash = hash_email('eli@example.com') AS is_eli, first_emailed_at
      FROM emailed_addresses WHERE guide_id = $1`);

    expect(addresses).toEqual([{ is_eli: true, first_emailed_at: new Date('2027-01-04T18:00Z') }]);
  });

  test("an outside booking with an account's email belongs to that account's client", () => {
    expect(bookings['Jo by phone'].client_record_id).toBe(bookings['Jo by card'].client_record_id);
  });

  test('bookings with one email make one client, with the latest details', async () => {
    const { items } = await listClients(context, sam, { q: 'eli', limit: 100 });

    expect(items).toMatchObject([{ name: 'Eli Moss', phone: '+14065550101', trip_count: 2 }]);
  });

  test('an erased guest is not a client', () => {
    expect(bookings['Former guest'].client_record_id).toBeNull();
  });

  test("the package's search card has its rating, without hidden reviews", async () => {
    const [{ card }] = await queryGuideRows('SELECT card FROM package_search WHERE guide_id = $1');

    expect(card).toMatchObject({ rating_avg: 5, rating_count: 1 });
  });

  test("the package's horizon_days reaches its last slot", async () => {
    const rows = await queryGuideRows(`
      SELECT date '2027-02-01' + horizon_days AS last_date FROM package_search WHERE guide_id = $1`);

    expect(rows).toEqual([{ last_date: '2099-01-08' }]);
  });

  test('a checkout that was open during the upgrade becomes a paid booking', async () => {
    const client = await findUserByEmail(context.database, 'jo@trailhand.test');
    const [{ id }] = await queryGuideRows(
      "SELECT id FROM checkouts WHERE guide_id = $1 AND state = 'open'",
    );

    expect(await completeCheckout(context, client, id)).toMatchObject({
      status: 'confirmed',
      items: [{ kind: 'group', amount_cents: 10000 }],
      amount_cents: 10000,
      due_cents: 0,
    });
  });
});
