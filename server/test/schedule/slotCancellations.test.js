import { describe, expect, test } from 'vitest';
import {
  createConfirmedBooking,
  createPendingBooking,
  listGatewayStatuses,
  readBooking,
} from '../support/bookingFactories.js';
import { createBookableSlot, createGuide, createSlot, readSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import {
  createCapturingCheckout,
  createCashBooking,
  listNotificationData,
  listRefundedAmounts,
  SATURDAY,
} from './support.js';

const server = useTestServer();

const cancelSlot = ({ guide, slot }, body) => guide.api.post(`/slots/${slot.id}/cancel`, body);

async function readCancellation({ guide, slot }) {
  return (await guide.api.get(`/slots/${slot.id}`)).body.cancellation;
}

describe('the preview', () => {
  test('separates card refunds from cash', async () => {
    const fixture = await createConfirmedBooking(server);
    await createCashBooking(fixture);

    expect(await readCancellation(fixture)).toMatchObject({
      is_cancelled: false,
      people_count: 3,
      refund_totals: [{ currency: 'USD', amount_cents: 10000 }],
      cash_totals: [{ currency: 'USD', amount_cents: 5000 }],
      recipients: { reachable_count: 1, unreachable: [{ client_name: 'Eli Moss' }] },
    });
  });

  test('counts a capturing checkout', async () => {
    expect(await readCancellation(await createCapturingCheckout(server))).toMatchObject({
      people_count: 2,
      payment_in_progress_count: 1,
      refund_totals: [{ amount_cents: 10000 }],
    });
  });
});

describe('POST /slots/:id/cancel', () => {
  test('closes sales', async () => {
    const fixture = await createBookableSlot(server);

    await cancelSlot(fixture).expect(200);

    expect((await readSlot(server, fixture.slot)).unavailable_reason).toBe('cancelled');
  });

  test('refunds the balance of a partly refunded booking', async () => {
    const fixture = await createConfirmedBooking(server);
    await fixture.guide.api.post(`/bookings/${fixture.booking.id}/refund`, { amount_cents: 3000 });

    await cancelSlot(fixture);

    expect(await listRefundedAmounts(server)).toEqual([10000]);
  });

  test('declines a request and voids its authorization', async () => {
    const fixture = await createPendingBooking(server);

    await cancelSlot(fixture);

    expect((await readBooking(fixture)).status).toBe('declined');
    expect(await listGatewayStatuses(server)).toEqual(['cancelled']);
  });

  test('refunds once when sent twice at the same time', async () => {
    const fixture = await createConfirmedBooking(server);

    await Promise.all([1, 2].map(() => cancelSlot(fixture, { message: 'Storm' }).expect(200)));

    expect(await listRefundedAmounts(server)).toEqual([10000]);
  });

  test('notifies once when sent twice at the same time', async () => {
    const fixture = await createConfirmedBooking(server);

    await Promise.all([1, 2].map(() => cancelSlot(fixture, { message: 'Storm' }).expect(200)));

    expect(await listNotificationData(server, 'booking_cancelled')).toMatchObject([
      { refund_cents: 10000, message: 'Storm' },
    ]);
  });

  test('does not refund a booking that was cancelled earlier without a refund', async () => {
    const fixture = await createConfirmedBooking(server);
    await fixture.guide.api.post(`/bookings/${fixture.booking.id}/cancel`, { refund_cents: 0 });

    await cancelSlot(fixture);

    expect(await listRefundedAmounts(server)).toEqual([0]);
  });

  test('lists the cash to refund', async () => {
    const fixture = await createBookableSlot(server);
    const booking = await createCashBooking(fixture);

    const { body } = await cancelSlot(fixture);

    expect(body.cash_refunds).toMatchObject([{ booking_id: booking.id, amount_cents: 5000 }]);
  });

  test('stops listing cash once its refund is recorded', async () => {
    const fixture = await createBookableSlot(server);
    const booking = await createCashBooking(fixture);
    await cancelSlot(fixture).expect(200);

    await fixture.guide.api.post(`/bookings/${booking.id}/refund`, { amount_cents: 5000 });

    expect((await readCancellation(fixture)).cash_refunds).toEqual([]);
  });

  test('returns 409 for a slot that has ended', async () => {
    const fixture = await createConfirmedBooking(server);
    server.clock.set(fixture.slot.ends_at);

    const { status, body } = await cancelSlot(fixture);

    expect(status).toBe(409);
    expect(body.error.code).toBe('slot_ended');
  });

  test("returns 404 for another guide's slot", async () => {
    const { slot } = await createBookableSlot(server);

    expect((await cancelSlot({ guide: await createGuide(server), slot })).status).toBe(404);
  });
});

describe('cancelling under gateway faults', () => {
  test('reports a refused refund', async () => {
    const fixture = await createConfirmedBooking(server);
    server.gateway.injectFault('createRefund', { kind: 'rejected' });

    const { body } = await cancelSlot(fixture).expect(200);

    expect(body.failed_refunds).toMatchObject([{ client_name: 'Jo Park', amount_cents: 10000 }]);
  });

  test('a repeat sends the refused refund again', async () => {
    const fixture = await createConfirmedBooking(server);
    server.gateway.injectFault('createRefund', { kind: 'rejected' });
    await cancelSlot(fixture);

    const { body } = await cancelSlot(fixture);

    expect(body.failed_refunds).toEqual([]);
    expect(await listRefundedAmounts(server)).toEqual([10000]);
  });

  test.each(['timeout_before', 'timeout_after'])(
    'the job finishes a refund once after a %s',
    async (kind) => {
      const fixture = await createConfirmedBooking(server);
      server.gateway.injectFault('createRefund', { kind });
      const { body } = await cancelSlot(fixture);

      await server.runDueJobs();

      expect(body.pending_refunds).toHaveLength(1);
      expect((await readCancellation(fixture)).pending_refunds).toEqual([]);
      expect(await listRefundedAmounts(server)).toEqual([10000]);
    },
  );

  test('refunds a checkout whose capture completes after the cancellation', async () => {
    const fixture = await createCapturingCheckout(server);
    await cancelSlot(fixture).expect(200);

    await server.gateway.settlePending();
    await server.runDueJobs();

    expect(await listRefundedAmounts(server)).toEqual([10000]);
    expect((await readCancellation(fixture)).payment_in_progress_count).toBe(0);
  });

  test('refunds an approved request whose capture completes after the cancellation', async () => {
    const fixture = await createPendingBooking(server);
    server.gateway.injectFault('capturePayment', { kind: 'pending' });
    await fixture.guide.api.post(`/bookings/${fixture.booking.id}/approve`);
    await cancelSlot(fixture).expect(200);

    await server.gateway.settlePending();
    await server.runDueJobs();

    expect(await readBooking(fixture)).toMatchObject({
      lifecycle_status: 'cancelled',
      refunded_cents: 10000,
    });
  });
});

describe('cancelling a day', () => {
  const cancelDay = ({ guide }) => guide.api.post(`/me/calendar/${SATURDAY}/cancel`).expect(200);

  /** Bookings of $100 on Saturday at 09:00 and at 18:00, which is Sunday in UTC. */
  async function createBookedDay() {
    const fixture = await createConfirmedBooking(server);
    const slot = await createSlot(server, fixture.tripPackage, { starts_at: '2027-02-07T01:00Z' });
    await createConfirmedBooking(server, { slot });
    return fixture;
  }

  test('previews every slot of the local date', async () => {
    const { guide } = await createBookedDay();

    const { body } = await guide.api.get(`/me/calendar/${SATURDAY}/cancellation`);

    expect(body).toMatchObject({ slot_count: 2, refund_totals: [{ amount_cents: 20000 }] });
  });

  test('refunds every slot of the local date', async () => {
    await cancelDay(await createBookedDay());

    expect(await listRefundedAmounts(server)).toEqual([10000, 10000]);
  });

  test('leaves the next day on sale', async () => {
    const fixture = await createBookableSlot(server);
    const slot = await createSlot(server, fixture.tripPackage, { starts_at: '2027-02-07T16:00Z' });

    await cancelDay(fixture);

    expect((await readSlot(server, slot)).seats_available).toBe(4);
  });

  test('skips a slot that has started', async () => {
    const fixture = await createBookedDay();
    server.clock.set(fixture.slot.starts_at);

    await cancelDay(fixture);

    expect(await listRefundedAmounts(server)).toEqual([0, 10000]);
  });

  test('keeps the result readable', async () => {
    const fixture = await createBookedDay();
    const { body: result } = await cancelDay(fixture);

    const { body } = await fixture.guide.api.get(`/me/calendar/${SATURDAY}/cancellation`);

    expect(body).toEqual({ ...result, is_cancelled: true });
  });
});
