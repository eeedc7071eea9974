import { describe, expect, test } from 'vitest';
import {
  listCapturedAmounts,
  payByCard,
  postAction,
  readGuideBooking,
  readSales,
} from '../payments/support.js';
import { findInvariantViolations } from '../reliability/invariants.js';
import { SUNDAY_AT_NINE } from '../support/bookingActions.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createSlot, readSlot } from '../support/factories.js';
import { listNotificationsOfType } from '../support/notifications.js';
import { FAMILY_PRICES, TWO_ADULTS_TWO_CHILDREN } from '../support/priceLists.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

/** $150 for 2 adults and 2 children, of which $75 is paid, moved from Saturday to Sunday. */
async function createMovedBooking() {
  const fixture = await createConfirmedBooking(server, {
    ...TWO_ADULTS_TWO_CHILDREN,
    packageOverrides: { ...FAMILY_PRICES, deposit_percent: 50 },
  });
  const { client, booking, tripPackage } = fixture;
  const sundaySlot = await createSlot(server, tripPackage, { starts_at: SUNDAY_AT_NINE });
  const move = { slot_id: sundaySlot.id, expected_amount_cents: 15000 };
  await client.api.patch(`/bookings/${booking.id}`, move).expect(200);
  return { ...fixture, sundaySlot };
}

async function removeChildren({ client, booking }) {
  const change = { party_size: 2, options: [], expected_amount_cents: 10000 };
  return (await client.api.patch(`/bookings/${booking.id}`, change).expect(200)).body;
}

async function cancelDay({ guide }, date = '2027-02-07') {
  await guide.api.post(`/me/calendar/${date}/cancel`, { message: 'Storm' }).expect(200);
  await server.runDueJobs();
}

describe('a deposit booking that is moved and then shrunk', () => {
  test('owes the rest of its new total', async () => {
    const booking = await removeChildren(await createMovedBooking());

    expect(booking).toMatchObject({ paid_cents: 7500, refunded_cents: 0, due_cents: 2500 });
  });

  test('holds seats only for its new party at its new time', async () => {
    const fixture = await createMovedBooking();

    await removeChildren(fixture);

    expect((await readSlot(server, fixture.slot)).seats_available).toBe(6);
    expect((await readSlot(server, fixture.sundaySlot)).seats_available).toBe(4);
  });

  test('stands when its former day is cancelled', async () => {
    const fixture = await createMovedBooking();
    await removeChildren(fixture);

    await cancelDay(fixture, '2027-02-06');

    expect((await readGuideBooking(fixture)).status).toBe('confirmed');
  });

  test('gets its deposit back and owes nothing when its day is cancelled', async () => {
    const fixture = await createMovedBooking();
    await removeChildren(fixture);

    await cancelDay(fixture);

    expect(await readGuideBooking(fixture)).toMatchObject({ status: 'refunded', due_cents: 0 });
    expect(await listCapturedAmounts(server)).toEqual([[7500, 7500]]);
  });
});

describe('with $60 more by card and $15 in cash before it shrinks, cancelling its day', () => {
  async function createCancelledBooking() {
    const fixture = await createMovedBooking();
    await payByCard(server, fixture, 6000);
    await postAction(fixture, 'payments', { amount_cents: 1500 }).expect(200);
    await removeChildren(fixture);
    await cancelDay(fixture);
    return fixture;
  }

  test('refunds each card charge exactly once', async () => {
    await createCancelledBooking();

    expect(await listCapturedAmounts(server)).toEqual([
      [7500, 7500],
      [6000, 6000],
    ]);
    expect(await findInvariantViolations(server)).toEqual({});
  });

  test('tells the client what is left to get back, by card and in cash', async () => {
    const { client } = await createCancelledBooking();

    const [{ body }] = await listNotificationsOfType(client, 'booking_cancelled');

    expect(body).toContain('$85.00 is being refunded. Nora Lind is returning $15.00 to you.');
  });

  test('leaves only the cash to hand back in Sales', async () => {
    const fixture = await createCancelledBooking();

    const { totals } = await readSales(fixture, { from: '2027-02-01', to: '2027-02-28' });

    expect(totals).toMatchObject([{ net_cents: 1500 }]);
    expect((await readGuideBooking(fixture)).cash_owed_cents).toBe(1500);
  });
});
