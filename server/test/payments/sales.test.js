import { describe, expect, test } from 'vitest';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import {
  createBookableSlot,
  createClient,
  createGuide,
  createPackage,
  createSlot,
} from '../support/factories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function readSales({ guide }, query) {
  return (await guide.api.get('/me/sales', query).expect(200)).body;
}

function recordSaleAt(fixture, instant, amountCents) {
  server.clock.set(instant);
  return createOutsideBooking(fixture, { party_size: 1, amount_cents: amountCents, paid: true });
}

async function createRefundedBooking() {
  const fixture = await createConfirmedBooking(server);
  const refundPath = `/bookings/${fixture.booking.id}/refund`;
  await fixture.guide.api.post(refundPath, { amount_cents: 3000 }).expect(200);
  return fixture;
}

describe('totals', () => {
  test('a charge of $100 and a refund of $30 give a net of $70', async () => {
    const { totals } = await readSales(await createRefundedBooking());

    expect(totals).toMatchObject([
      { currency: 'USD', gross_cents: 10000, refunded_cents: 3000, net_cents: 7000 },
    ]);
  });

  test('split the gross by source', async () => {
    const fixture = await createConfirmedBooking(server);
    await createOutsideBooking(fixture, { amount_cents: 8000, paid: true });

    const { totals } = await readSales(fixture);

    expect(totals).toMatchObject([{ gross_cents: 18000, app_cents: 10000, outside_cents: 8000 }]);
  });

  test('keep currencies apart', async () => {
    const fixture = await createBookableSlot(server);
    const yenPackage = await createPackage(server, fixture.guide, { currency: 'JPY' });
    const yenSlot = await createSlot(server, yenPackage, { starts_at: '2027-02-07T16:00Z' });
    await createOutsideBooking(fixture, { paid: true });
    await createOutsideBooking({ ...fixture, slot: yenSlot }, { amount_cents: 16000, paid: true });

    const { totals } = await readSales(fixture);

    expect(totals).toMatchObject([
      { currency: 'JPY', net_cents: 16000 },
      { currency: 'USD', net_cents: 10000 },
    ]);
  });

  test('exceed a 32-bit integer', async () => {
    const fixture = await createBookableSlot(server);
    await createOutsideBooking(fixture, { amount_cents: 2_000_000_000, paid: true });
    await createOutsideBooking(fixture, { amount_cents: 2_000_000_000, paid: true });

    expect((await readSales(fixture)).totals[0].net_cents).toBe(4_000_000_000);
  });

  test("leave out another guide's payments", async () => {
    await createConfirmedBooking(server);

    const sales = await readSales({ guide: await createGuide(server) });

    expect(sales).toMatchObject({ totals: [], days: [], items: [] });
  });
});

describe('dates', () => {
  test("default to the 30 days that end on the guide's today", async () => {
    const guide = await createGuide(server, { time_zone: 'Pacific/Auckland' });

    const sales = await readSales({ guide });

    expect(sales).toMatchObject({ from: '2027-01-04', to: '2027-02-02', today: '2027-02-02' });
  });

  test("are inclusive days in the guide's time zone", async () => {
    const fixture = await createBookableSlot(server);
    await recordSaleAt(fixture, '2027-02-02T06:59:59Z', 100);
    await recordSaleAt(fixture, '2027-02-02T07:00:00Z', 200);
    await recordSaleAt(fixture, '2027-02-03T06:59:59Z', 400);
    await recordSaleAt(fixture, '2027-02-03T07:00:00Z', 800);

    const { days, items } = await readSales(fixture, { from: '2027-02-02', to: '2027-02-02' });

    expect(days).toEqual([{ local_date: '2027-02-02', currency: 'USD', net_cents: 600 }]);
    expect(items.map((payment) => payment.amount_cents)).toEqual([400, 200]);
  });

  test("follow a change of the guide's time zone", async () => {
    const fixture = await createBookableSlot(server);
    await recordSaleAt(fixture, '2027-02-02T03:00:00Z', 100);

    await server.queryRows("UPDATE guide_profiles SET time_zone = 'Asia/Tokyo'");

    expect((await readSales(fixture)).days).toEqual([
      { local_date: '2027-02-02', currency: 'USD', net_cents: 100 },
    ]);
  });

  test.each([
    ['2027-02-02', '2027-02-01', 'invalid_date_range'],
    ['2026-01-01', '2027-01-02', 'date_range_too_long'],
  ])('from %s to %s is refused with %s', async (from, to, expectedCode) => {
    const guide = await createGuide(server);

    const { body } = await guide.api.get('/me/sales', { from, to }).expect(400);

    expect(body.error.fields.to.code).toBe(expectedCode);
  });
});

describe('payments', () => {
  test('are listed newest first with their kind and source', async () => {
    const { items } = await readSales(await createRefundedBooking());

    expect(items).toMatchObject([
      { kind: 'refund', source: 'app', amount_cents: 3000, client_name: 'Jo Park' },
      { kind: 'charge', source: 'app', amount_cents: 10000, local_date: '2027-02-01' },
    ]);
  });

  test('of one instant are paged without a gap or a repeat', async () => {
    const fixture = await createBookableSlot(server);
    for (const amountCents of [100, 200, 300]) {
      await recordSaleAt(fixture, '2027-02-01T12:00:00Z', amountCents);
    }

    const firstPage = await readSales(fixture, { limit: 2 });
    const secondPage = await readSales(fixture, { limit: 2, cursor: firstPage.next_cursor });

    const payments = [...firstPage.items, ...secondPage.items];
    expect(payments.map((payment) => payment.amount_cents)).toEqual([300, 200, 100]);
    expect(secondPage.next_cursor).toBeNull();
  });
});

describe('amounts due', () => {
  test('stay outside the totals until they are recorded', async () => {
    const fixture = await createBookableSlot(server);
    const booking = await createOutsideBooking(fixture);

    await fixture.guide.api.post(`/bookings/${booking.id}/payments`, { amount_cents: 4000 });

    expect(await readSales(fixture)).toMatchObject({
      totals: [{ net_cents: 4000 }],
      due: {
        totals: [{ currency: 'USD', due_cents: 6000, booking_count: 1 }],
        bookings: [{ booking_id: booking.id, due_cents: 6000, local_date: '2027-02-06' }],
      },
    });
  });

  test('leave out a cancelled booking', async () => {
    const fixture = await createBookableSlot(server);
    const booking = await createOutsideBooking(fixture);

    await fixture.guide.api.post(`/bookings/${booking.id}/cancel`, {});

    expect((await readSales(fixture)).due).toEqual({ totals: [], bookings: [] });
  });

  test('are paged, earliest start first', async () => {
    const { guide, tripPackage } = await createBookableSlot(server);
    for (const localDate of ['2027-02-10', '2027-01-10', '2027-03-10']) {
      const localStart = { package_id: tripPackage.id, local_date: localDate, local_time: '09:00' };
      await createOutsideBooking({ guide }, localStart);
    }

    const { body: firstPage } = await guide.api.get('/me/sales/due', { limit: 2 });
    const { body: lastPage } = await guide.api.get('/me/sales/due', {
      cursor: firstPage.next_cursor,
    });

    const dates = [...firstPage.items, ...lastPage.items].map((booking) => booking.local_date);
    expect(dates).toEqual(['2027-01-10', '2027-02-10', '2027-03-10']);
  });
});

test.each(['/me/sales', '/me/sales/due', '/me/sales.csv'])(
  '%s returns 403 without a guide profile',
  async (path) => {
    const client = await createClient(server);

    expect((await client.api.get(path)).status).toBe(403);
  },
);
