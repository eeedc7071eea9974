import { describe, expect, test } from 'vitest';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createBookableSlot, createGuide } from '../support/factories.js';
import { receiveEmail } from '../support/notifications.js';
import {
  createOutsideBooking,
  createOutsideFixture,
  postOutsideBooking,
} from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import { postAction, readGuideBooking, readSales } from './support.js';

const server = useTestServer();

const SATURDAY = '2027-02-06';
const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

function setAmount({ guide, booking }, amountCents) {
  const path = `/outside-bookings/${booking.id}`;
  return guide.api.patch(path, { amount_cents: amountCents }).expect(200);
}

async function readDayTotals({ guide }) {
  const { body } = await guide.api.get('/me/calendar', { from: SATURDAY, to: SATURDAY });
  return body.days[0].booked_totals;
}

async function createDecemberTrip(overrides) {
  const { guide, tripPackage } = await createBookableSlot(server);
  const start = { package_id: tripPackage.id, local_date: '2026-12-20', local_time: '09:00' };
  return { guide, booking: await createOutsideBooking({ guide }, { ...start, ...overrides }) };
}

describe('$100 paid, $50 refunded and the price lowered to $50', () => {
  async function createRepricedBooking() {
    const fixture = await createOutsideFixture(server, { paid: true });
    await postAction(fixture, 'refund', { amount_cents: 5000 }).expect(200);
    await setAmount(fixture, 5000);
    return fixture;
  }

  test("counts $50 in the day's total", async () => {
    const totals = await readDayTotals(await createRepricedBooking());

    expect(totals).toEqual([{ currency: 'USD', amount_cents: 5000 }]);
  });

  test('has $50 due when the price returns to $100', async () => {
    const { body } = await setAmount(await createRepricedBooking(), 10000);

    expect(body.due_cents).toBe(5000);
  });
});

describe('a correction', () => {
  function correctPayment(fixture, amountCents) {
    return postAction(fixture, 'refund', { amount_cents: amountCents, is_correction: true });
  }

  test('leaves neither a payment nor a refund in Sales', async () => {
    const fixture = await createOutsideFixture(server, { paid: true });

    await correctPayment(fixture, 10000).expect(200);

    expect(await readSales(fixture)).toMatchObject({ totals: [], days: [], items: [] });
  });

  test('leaves no row in the CSV', async () => {
    const fixture = await createOutsideFixture(server, { paid: true });

    await correctPayment(fixture, 10000).expect(200);

    const { text } = await fixture.guide.api.get('/me/sales.csv');
    expect(text.trim().split('\r\n')).toHaveLength(1);
  });

  test("of a part lowers the payment on that payment's day", async () => {
    const fixture = await createDecemberTrip({ paid: true });

    await correctPayment(fixture, 3000).expect(200);

    expect(await readSales(fixture, DECEMBER)).toMatchObject({
      totals: [{ gross_cents: 7000, refunded_cents: 0 }],
      items: [{ kind: 'charge', amount_cents: 7000 }],
    });
  });

  test('of a card payment returns 409', async () => {
    const { body } = await correctPayment(await createConfirmedBooking(server), 100).expect(409);

    expect(body.error.code).toBe('correction_exceeds_recorded');
  });

  test('ends the need to hand that cash back', async () => {
    const fixture = await createOutsideFixture(server, { paid: true });
    await fixture.guide.api.post(`/slots/${fixture.slot.id}/cancel`).expect(200);

    const { body } = await correctPayment(fixture, 4000).expect(200);

    expect(body.cash_owed_cents).toBe(6000);
  });
});

describe('a recorded payment', () => {
  test("of a past trip counts on the trip's day", async () => {
    const { days } = await readSales(await createDecemberTrip({ paid: true }), DECEMBER);

    expect(days).toEqual([{ local_date: '2026-12-20', currency: 'USD', net_cents: 10000 }]);
  });

  test.each([
    [{ trip_date: '2026-12-20' }, '2026-12-20'],

    [{ trip_date: SATURDAY }, '2027-02-01'],
    [{}, '2027-02-01'],
  ])('for %j has the default date %s', async (query, expectedDate) => {
    const guide = await createGuide(server);

    const { body } = await guide.api.get('/me/payment-dates', query).expect(200);

    expect(body).toEqual({ default_paid_on: expectedDate, max_paid_on: '2027-02-01' });
  });

  test("of a past trip has the trip's day as its default date", async () => {
    const { guide, booking } = await createDecemberTrip();

    const { body } = await guide.api.get('/me/payment-dates', { booking_id: booking.id });

    expect(body.default_paid_on).toBe('2026-12-20');
  });

  test('takes its method and date', async () => {
    const fixture = await createOutsideFixture(server);
    const payment = { amount_cents: 4000, method: 'transfer', paid_on: '2027-01-15' };

    await postAction(fixture, 'payments', payment).expect(200);

    expect((await readSales(fixture)).items).toMatchObject([
      { method: 'transfer', local_date: '2027-01-15', source: 'outside' },
    ]);
  });

  test('keeps its date when the guide moves across the date line', async () => {
    const fixture = await createDecemberTrip({ paid: true });

    await server.queryRows("UPDATE guide_profiles SET time_zone = 'Pacific/Auckland'");

    const sales = await readSales(fixture, { from: '2026-12-20', to: '2026-12-20' });
    expect(sales).toMatchObject({ days: [{ net_cents: 10000 }], items: [{ amount_cents: 10000 }] });
  });

  test('returns 400 for a date in the future', async () => {
    const fixture = await createOutsideFixture(server);
    const payment = { amount_cents: 4000, paid_on: '2027-02-02' };

    const { body } = await postAction(fixture, 'payments', payment).expect(400);

    expect(body.error.fields.paid_on.code).toBe('date_in_future');
  });
});

describe('a new outside booking', () => {
  test('records what is paid so far', async () => {
    const { booking } = await createOutsideFixture(server, { paid_cents: 2500, method: 'other' });

    expect(booking).toMatchObject({ due_cents: 7500, payments: [{ method: 'other' }] });
  });

  test('returns 400 when that exceeds the total', async () => {
    const fixture = await createBookableSlot(server);

    const { body } = await postOutsideBooking(fixture, { paid_cents: 10001 }).expect(400);

    expect(body.error.fields.paid_cents.code).toBe('paid_exceeds_total');
  });
});

describe('undoing a write-off', () => {
  /** A $100 booking with $40 paid, of which $10 went back as goodwill, and the rest written off. */
  async function createWrittenOffBooking() {
    const fixture = await createOutsideFixture(server, { paid_cents: 4000 });
    await postAction(fixture, 'refund', { amount_cents: 1000 }).expect(200);
    await postAction(fixture, 'write-off', { amount_cents: 6000 }).expect(200);
    return fixture;
  }

  test('makes it due again, and leaves a goodwill refund waived', async () => {
    const { body } = await postAction(await createWrittenOffBooking(), 'undo-write-off');

    expect(body).toMatchObject({ due_cents: 6000, waived_cents: 1000, written_off_cents: 0 });
  });

  test('changes nothing when it is repeated', async () => {
    const fixture = await createWrittenOffBooking();
    await postAction(fixture, 'undo-write-off').expect(200);

    const { body } = await postAction(fixture, 'undo-write-off').expect(200);

    expect(body.due_cents).toBe(6000);
  });

  test('restores only what a lower total has not absorbed', async () => {
    const fixture = await createWrittenOffBooking();
    const path = `/outside-bookings/${fixture.booking.id}`;
    await fixture.guide.api.patch(path, { amount_cents: 7000 }).expect(200);

    const { body } = await postAction(fixture, 'undo-write-off').expect(200);

    expect(body.due_cents).toBe(3000);
  });

  test('returns 409 for a cancelled booking', async () => {
    const fixture = await createWrittenOffBooking();
    await postAction(fixture, 'cancel', {}).expect(200);

    const { body } = await postAction(fixture, 'undo-write-off').expect(409);

    expect(body.error.code).toBe('action_not_allowed');
  });
});

describe('a write-off', () => {
  test('ends the amount due without a sale or a refund', async () => {
    const fixture = await createOutsideFixture(server);

    await postAction(fixture, 'write-off', { amount_cents: 10000 }).expect(200);

    expect(await readSales(fixture)).toMatchObject({ totals: [], due: { totals: [] } });
  });

  test("lowers the day's total", async () => {
    const fixture = await createOutsideFixture(server);

    await postAction(fixture, 'write-off', { amount_cents: 4000 }).expect(200);

    expect(await readDayTotals(fixture)).toEqual([{ currency: 'USD', amount_cents: 6000 }]);
  });

  test('returns 409 for more than is due', async () => {
    const fixture = await createOutsideFixture(server, { paid_cents: 4000 });

    const { body } = await postAction(fixture, 'write-off', { amount_cents: 6001 }).expect(409);

    expect(body.error.code).toBe('payment_exceeds_due');
  });
});

describe('cancelling a day', () => {
  const cancelDay = ({ guide }) => guide.api.post(`/me/calendar/${SATURDAY}/cancel`).expect(200);

  test('tells a guest who paid cash that the guide returns it', async () => {
    const overrides = { paid: true, client_email: 'eli@example.com' };

    await cancelDay(await createOutsideFixture(server, overrides));

    const { text } = await receiveEmail(server, 'eli@example.com');
    expect(text).toContain('Nora Lind is returning $100.00 to you.');
  });

  test('keeps the cash owed until the guide hands it back', async () => {
    const fixture = await createOutsideFixture(server, { paid: true });
    await cancelDay(fixture);

    await postAction(fixture, 'refund', { amount_cents: 4000, method: 'cash' }).expect(200);

    expect((await readGuideBooking(fixture)).cash_owed_cents).toBe(6000);
  });

  test('reports what it previewed, after an earlier refund', async () => {
    const fixture = await createConfirmedBooking(server, { party_size: 3 });
    await postAction(fixture, 'refund', { amount_cents: 2000 }).expect(200);
    const { body: preview } = await fixture.guide.api.get(`/me/calendar/${SATURDAY}/cancellation`);

    const { body: result } = await cancelDay(fixture);

    const expectedTotals = [{ currency: 'USD', amount_cents: 13000 }];
    expect([preview.refund_totals, result.refund_totals]).toEqual([expectedTotals, expectedTotals]);
  });
});
