import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { exportSales } from '../../src/services/payments/sales.js';
import { createGuide } from '../support/factories.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function downloadCsv(guide) {
  return guide.api.get('/me/sales.csv').responseType('blob').expect(200);
}

async function readCsvRows(guide) {
  return parse((await downloadCsv(guide)).body, { bom: true, columns: true });
}

function createSale(overrides, packageOverrides) {
  return createOutsideFixture(server, { paid: true, ...overrides }, packageOverrides);
}

/** Payments of 1 to `paymentCount` cents, all at one instant. */
async function createGuideWithPayments(paymentCount) {
  const { guide, booking } = await createSale({ paid: false });
  await server.queryRows(
    `INSERT INTO payments (booking_id, guide_id, source, kind, amount_cents, currency, method,
       paid_at, created_at)
     SELECT $1, $2, 'outside', 'charge', generate_series(1, $3), 'USD', 'cash', $4, $4`,
    [booking.id, guide.id, paymentCount, server.clock.now()],
  );
  return guide;
}

test('is an attachment in UTF-8', async () => {
  const { headers } = await downloadCsv((await createSale()).guide);

  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename=trailhand-sales-2027-01-03-to-2027-02-01.csv',
  });
});

test('starts with a byte-order mark', async () => {
  const { body } = await downloadCsv((await createSale()).guide);

  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test("describes a payment in the guide's time zone", async () => {
  const { guide, booking } = await createSale({ amount_cents: 4250 });

  expect(await readCsvRows(guide)).toEqual([
    {
      Date: '2027-02-01',
      Time: '05:00',
      Type: 'Payment',
      Source: 'Outside',
      Amount: '42.5',
      Currency: 'USD',
      Client: 'Eli Moss',
      Trip: 'Emerald Lake by kayak',
      'Trip date': '2027-02-06',
      'Party size': '2',
      'Booking reference': booking.reference,
      'Processor reference': '',
      Method: 'Cash',
      Tip: '',
      Options: '',
    },
  ]);
});

test('writes a refund as a negative number', async () => {
  const { guide, booking } = await createSale();

  await guide.api.post(`/bookings/${booking.id}/refund`, { amount_cents: 3000 }).expect(200);

  expect((await readCsvRows(guide))[0]).toMatchObject({ Type: 'Refund', Amount: '-30' });
});

test('does not divide a currency without a minor unit', async () => {
  const { guide } = await createSale({ amount_cents: 16000 }, { currency: 'JPY' });

  expect(await readCsvRows(guide)).toMatchObject([{ Amount: '16000', Currency: 'JPY' }]);
});

test.each([
  ['Zoë 山田, "Z"', 'Zoë 山田, "Z"'],
  ['=1+1', "'=1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['Eli\nMoss', 'Eli\nMoss'],
])('the client name %j is the one text cell %j', async (clientName, expectedCell) => {
  const { guide } = await createSale({ client_name: clientName });

  expect(await readCsvRows(guide)).toMatchObject([{ Client: expectedCell }]);
});

test('has the byte-order mark and the headings when there are no payments', async () => {
  const { body } = await downloadCsv(await createGuide(server));

  expect(body.toString()).toMatch(/^\uFEFFDate,Time,.*Processor reference,Method,Tip,Options\r\n$/);
});

test('has each payment once across batches', async () => {
  const rows = await readCsvRows(await createGuideWithPayments(1001));

  expect(rows).toHaveLength(1001);
  expect(new Set(rows.map((row) => row.Amount)).size).toBe(1001);
});

test('holds no connection while the reader pauses', async () => {
  const { rows } = await exportSales(server.context, await createGuideWithPayments(1001), {});

  await rows.next();

  expect(server.database.idleCount).toBe(server.database.totalCount);
});
