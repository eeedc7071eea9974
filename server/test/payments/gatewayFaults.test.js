import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time.js';
import {
  createAuthorizedCheckout,
  createConfirmedBooking,
  createPendingBooking,
  listGatewayStatuses,
  postBooking,
  postCheckout,
  readBooking,
} from '../support/bookingFactories.js';
import { createBookableSlot, createClient, readSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function injectOutage(methodName) {
  server.gateway.injectFault(methodName, { kind: 'timeout_before', callCount: Infinity });
}

function postAction({ guide, booking }, action, body) {
  return guide.api.post(`/bookings/${booking.id}/${action}`, body);
}

async function createCapturingRequest() {
  const fixture = await createPendingBooking(server);
  server.gateway.injectFault('capturePayment', { kind: 'pending' });
  await postAction(fixture, 'approve').expect(202);
  return fixture;
}

describe('createPayment', () => {
  async function postNewCheckout() {
    const { slot } = await createBookableSlot(server);
    return postCheckout(server, { slot, client: await createClient(server) });
  }

  test('creates one payment when the first call times out after taking effect', async () => {
    server.gateway.injectFault('createPayment', { kind: 'timeout_after' });

    const response = await postNewCheckout();

    expect(response.status).toBe(201);
    expect(await listGatewayStatuses(server)).toEqual(['open']);
  });

  test('returns 503 during an outage', async () => {
    injectOutage('createPayment');

    const { status, body } = await postNewCheckout();

    expect(status).toBe(503);
    expect(body.error.code).toBe('gateway_unavailable');
  });

  test('gives no card page to a retry whose checkout has expired since the outage', async () => {
    const { slot } = await createBookableSlot(server);
    const client = await createClient(server);
    const input = { slot_id: slot.id, party_size: 1, expected_amount_cents: 5000 };
    const sendRequest = () => client.api.post('/checkouts', input).set('Idempotency-Key', 'key-1');
    injectOutage('createPayment');
    await sendRequest().expect(503);
    server.gateway.clearFaults();
    server.clock.advance(30 * MINUTE_MS);
    await server.runDueJobs();

    const { body } = await sendRequest().expect(409);

    expect(body.error.code).toBe('checkout_expired');
  });

  test("takes the guide's slots off sale when the gateway has restricted the account", async () => {
    const { slot } = await createBookableSlot(server);
    await server.queryRows('UPDATE fake_gateway.accounts SET payouts_enabled = false');

    await postCheckout(server, { slot, client: await createClient(server) });

    expect((await readSlot(server, slot)).unavailable_reason).toBe('payouts_disabled');
  });
});

describe('capture', () => {
  test.each(['timeout_before', 'timeout_after'])(
    'confirms the booking after a %s',
    async (kind) => {
      const fixture = await createAuthorizedCheckout(server);
      server.gateway.injectFault('capturePayment', { kind });

      const { body } = await postBooking(fixture).expect(201);

      expect(body.payments).toMatchObject([{ kind: 'charge', amount_cents: 10000 }]);
    },
  );

  test('returns 202 and keeps the hold while it times out', async () => {
    const fixture = await createAuthorizedCheckout(server);
    injectOutage('capturePayment');

    await postBooking(fixture).expect(202);

    expect((await readSlot(server, fixture.slot)).seats_held).toBe(2);
  });

  test('voids the payment and releases the hold after 15 minutes of timeouts', async () => {
    const fixture = await createAuthorizedCheckout(server);
    injectOutage('capturePayment');
    await postBooking(fixture);
    server.clock.advance(15 * MINUTE_MS);

    await server.runDueJobs();

    expect(await listGatewayStatuses(server)).toEqual(['cancelled']);
    expect((await readSlot(server, fixture.slot)).seats_available).toBe(4);
  });

  test('returns 402 and voids the payment when it is rejected', async () => {
    const fixture = await createAuthorizedCheckout(server);
    server.gateway.injectFault('capturePayment', { kind: 'rejected' });

    const { body } = await postBooking(fixture).expect(402);

    expect(body.error.code).toBe('payment_failed');
    expect(await listGatewayStatuses(server)).toEqual(['cancelled']);
  });

  test('declines an approved request when it is rejected', async () => {
    const fixture = await createPendingBooking(server);
    server.gateway.injectFault('capturePayment', { kind: 'rejected' });

    await postAction(fixture, 'approve').expect(402);

    expect(await readBooking(fixture)).toMatchObject({
      status: 'declined',
      end_reason: 'payment_failed',
    });
  });

  test('does not confirm on capture_pending', async () => {
    const fixture = await createCapturingRequest();

    expect(await readBooking(fixture)).toMatchObject({ status: 'pending', is_capturing: true });
  });

  test('does not expire a request that is capturing', async () => {
    const fixture = await createCapturingRequest();
    server.clock.advance(49 * HOUR_MS);
    await server.runDueJobs();
    await server.gateway.settlePending();

    await server.runDueJobs();

    expect((await readBooking(fixture)).status).toBe('confirmed');
  });

  test.each(['decline', 'cancel'])('returns 409 to %s while it is pending', async (action) => {
    const fixture = await createCapturingRequest();

    const { body } = await postAction(fixture, action).expect(409);

    expect(body.error.code).toBe('payment_in_progress');
  });

  test('holds no lock while the gateway is slow', async () => {
    const fixture = await createAuthorizedCheckout(server);
    let otherFixture;
    server.gateway.injectFault('capturePayment', {
      async beforeCall() {
        otherFixture = await createConfirmedBooking(server, { slot: fixture.slot });
      },
    });

    await postBooking(fixture).expect(201);

    expect(otherFixture.booking.status).toBe('confirmed');
  });
});

describe('void', () => {
  test('is repeated by the job after an outage', async () => {
    const fixture = await createPendingBooking(server);
    injectOutage('cancelPayment');
    await postAction(fixture, 'decline').expect(200);
    server.gateway.clearFaults();

    await server.runDueJobs();

    expect(await listGatewayStatuses(server)).toEqual(['cancelled']);
  });
});

describe('refund', () => {
  async function refundWithFault(kind, amountCents = 3000) {
    const fixture = await createConfirmedBooking(server);
    server.gateway.injectFault('createRefund', { kind });
    const response = await postAction(fixture, 'refund', { amount_cents: amountCents });
    return { ...fixture, response };
  }

  test('counts a pending refund against the balance', async () => {
    const fixture = await refundWithFault('pending', 8000);

    const { body } = await postAction(fixture, 'refund', { amount_cents: 3000 }).expect(409);

    expect(body.error.details.refundable_cents).toBe(2000);
  });

  test('is not sent again after a timeout, even when its key has expired', async () => {
    const fixture = await refundWithFault('timeout_after');
    server.clock.advance(2 * DAY_MS);

    await server.runDueJobs();

    expect(await server.gateway.listPayments()).toMatchObject([{ refunded_cents: 3000 }]);
    expect((await readBooking(fixture)).refunded_cents).toBe(3000);
  });

  test('is sent by the job when the first call never arrived', async () => {
    const fixture = await refundWithFault('timeout_before');

    await server.runDueJobs();

    expect((await readBooking(fixture)).status).toBe('partially_refunded');
  });

  test('returns 402 and releases the reservation when it is rejected', async () => {
    const fixture = await refundWithFault('rejected');

    expect(fixture.response.status).toBe(402);
    expect((await readBooking(fixture)).refundable_cents).toBe(10000);
  });

  test('notifies both parties when a pending refund fails', async () => {
    const { client, guide } = await refundWithFault('pending');
    await server.gateway.settlePending({ isSuccessful: false });

    await server.runDueJobs();

    expect(
      await server.queryRows("SELECT user_id FROM notifications WHERE type = 'refund_failed'"),
    ).toEqual([{ user_id: client.id }, { user_id: guide.id }]);
  });

  test('does not undo a cancellation when it fails', async () => {
    const fixture = await createConfirmedBooking(server);
    server.gateway.injectFault('createRefund', { kind: 'rejected' });

    const { body } = await postAction(fixture, 'cancel').expect(200);

    expect(body).toMatchObject({ status: 'cancelled', failed_refund_cents: 10000 });
  });
});
