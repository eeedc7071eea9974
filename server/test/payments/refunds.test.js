import { describe, expect, test } from 'vitest';
import {
  createCompletedBooking,
  createConfirmedBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { createSlot, readSlot } from '../support/factories.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function postRefund({ guide, booking }, amountCents, options) {
  return guide.api.post(`/bookings/${booking.id}/refund`, {
    amount_cents: amountCents,
    ...options,
  });
}

function postCancellation(user, booking, body) {
  return user.api.post(`/bookings/${booking.id}/cancel`, body);
}

describe('refund', () => {
  test('$30 of $100 gives partially_refunded and leaves the booking confirmed', async () => {
    const { body } = await postRefund(await createConfirmedBooking(server), 3000).expect(200);

    expect(body).toMatchObject({
      status: 'partially_refunded',
      lifecycle_status: 'confirmed',
      refunded_cents: 3000,
    });
  });

  test('the whole amount gives refunded', async () => {
    const fixture = await createConfirmedBooking(server);

    const { body } = await postRefund(fixture, 10000);

    expect(body.status).toBe('refunded');
  });

  test('the whole amount keeps the seats', async () => {
    const fixture = await createConfirmedBooking(server);

    await postRefund(fixture, 10000).expect(200);

    expect((await readSlot(server, fixture.slot)).seats_left).toBe(2);
  });

  test('sent twice with one Idempotency-Key refunds once', async () => {
    const fixture = await createConfirmedBooking(server);
    const sendRefund = () => postRefund(fixture, 3000).set('Idempotency-Key', 'key-1').expect(200);

    await Promise.all([sendRefund(), sendRefund()]);

    expect(await server.gateway.listPayments()).toMatchObject([{ refunded_cents: 3000 }]);
  });

  test('returns 409 when an Idempotency-Key is reused for another amount', async () => {
    const fixture = await createConfirmedBooking(server);
    await postRefund(fixture, 3000).set('Idempotency-Key', 'key-1');

    const { body } = await postRefund(fixture, 2000).set('Idempotency-Key', 'key-1').expect(409);

    expect(body.error.code).toBe('idempotency_key_reused');
  });

  test('returns 409 for $71 after $30 of $100', async () => {
    const fixture = await createConfirmedBooking(server);
    await postRefund(fixture, 3000);

    const { body } = await postRefund(fixture, 7100).expect(409);

    expect(body.error.message).toBe('amount_cents 7100 exceeds the refundable balance 7000');
  });

  test('is possible after the slot has ended', async () => {
    const { body } = await postRefund(await createCompletedBooking(server), 3000).expect(200);

    expect(body.lifecycle_status).toBe('completed');
  });
});

describe('cancellation by the guide', () => {
  test.each([
    [0, 'cancelled'],
    [4000, 'partially_refunded'],
    [10000, 'refunded'],
    [undefined, 'refunded'],
  ])('with refund_cents %s gives %s', async (refundCents, expectedStatus) => {
    const { guide, booking } = await createConfirmedBooking(server);

    const { body } = await postCancellation(guide, booking, { refund_cents: refundCents }).expect(
      200,
    );

    expect(body).toMatchObject({ status: expectedStatus, lifecycle_status: 'cancelled' });
  });

  test('reopens the slots that the booking overlapped', async () => {
    const { guide, booking, tripPackage } = await createConfirmedBooking(server);
    const slot = await createSlot(server, tripPackage, { starts_at: '2027-02-06T17:00:00Z' });

    await postCancellation(guide, booking);

    expect((await readSlot(server, slot)).seats_available).toBe(4);
  });

  test('changes nothing when the refund exceeds the balance', async () => {
    const fixture = await createConfirmedBooking(server);

    await postCancellation(fixture.guide, fixture.booking, { refund_cents: 10001 }).expect(409);

    expect(await readBooking(fixture)).toEqual(fixture.booking);
  });

  test('returns 409 for a completed booking', async () => {
    const { guide, booking } = await createCompletedBooking(server);

    const { body } = await postCancellation(guide, booking).expect(409);

    expect(body.error.code).toBe('action_not_allowed');
  });
});

describe('cancellation by the client', () => {
  test.each([
    ['2027-02-05T16:00:00Z', 10000],
    ['2027-02-05T16:00:01Z', 0],
  ])('at %s refunds %i', async (cancelledAt, expectedRefundCents) => {
    const { client, booking } = await createConfirmedBooking(server);
    server.clock.set(cancelledAt);

    const { body } = await postCancellation(client, booking).expect(200);

    expect(body.refunded_cents).toBe(expectedRefundCents);
  });

  test('returns 409 when the refund that was shown no longer applies', async () => {
    const { client, booking } = await createConfirmedBooking(server);
    server.clock.set('2027-02-06T10:00:00Z');

    const { body } = await postCancellation(client, booking, { refund_cents: 10000 }).expect(409);

    expect(body.error).toMatchObject({ code: 'refund_changed', details: { refund_cents: 0 } });
  });

  test('returns 409 once the slot has started', async () => {
    const { client, booking } = await createConfirmedBooking(server);
    server.clock.set(booking.starts_at);

    expect((await postCancellation(client, booking)).status).toBe(409);
  });

  test('refunds in full until the start once the guide has moved the booking', async () => {
    const { client, guide, booking, tripPackage } = await createConfirmedBooking(server);
    const slot = await createSlot(server, tripPackage, { starts_at: '2027-02-07T16:00:00Z' });
    await guide.api.post(`/bookings/${booking.id}/reschedule`, { slot_id: slot.id });
    server.clock.set('2027-02-07T15:00:00Z');

    const { body } = await postCancellation(client, booking);

    expect(body.refunded_cents).toBe(10000);
  });
});

describe("an outside booking's payments", () => {
  function recordPayment({ guide, booking }, amountCents) {
    return guide.api.post(`/bookings/${booking.id}/payments`, { amount_cents: amountCents });
  }

  test('recording a part leaves the rest due', async () => {
    const { body } = await recordPayment(await createOutsideFixture(server, { paid: false }), 4000);

    expect(body).toMatchObject({ paid_cents: 4000, due_cents: 6000 });
  });

  test('recording more than is due returns 409', async () => {
    const { status, body } = await recordPayment(
      await createOutsideFixture(server, { paid: false }),
      10001,
    );

    expect(status).toBe(409);
    expect(body.error.code).toBe('payment_exceeds_due');
  });

  test('a refund leaves nothing due', async () => {
    const { body } = await postRefund(await createOutsideFixture(server, { paid: true }), 3000);

    expect(body).toMatchObject({ status: 'partially_refunded', due_cents: 0 });
  });

  test('a correction makes the amount due again', async () => {
    const fixture = await createOutsideFixture(server, { paid: true });

    const { body } = await postRefund(fixture, 3000, { is_correction: true });

    expect(body).toMatchObject({ status: 'confirmed', due_cents: 3000 });
  });
});

test('the database refuses to change a payment row', async () => {
  await createConfirmedBooking(server);

  await expect(server.queryRows('UPDATE payments SET amount_cents = 1')).rejects.toThrow(
    'payments is append-only',
  );
});
