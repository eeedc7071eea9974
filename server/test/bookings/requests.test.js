import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/domain/time.js';
import {
  createPendingBooking,
  listGatewayStatuses,
  postCheckout,
  readBooking,
} from '../support/bookingFactories.js';
import { createBookableSlot, createSlot, readSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function approveBooking({ guide, booking }) {
  return guide.api.post(`/bookings/${booking.id}/approve`);
}

function declineBooking({ guide, booking }, body) {
  return guide.api.post(`/bookings/${booking.id}/decline`, body);
}

describe('a request', () => {
  test('authorizes the card without charging it', async () => {
    const { booking } = await createPendingBooking(server);

    expect(booking).toMatchObject({ status: 'pending', paid_cents: 0 });
    expect(await listGatewayStatuses(server)).toEqual(['authorized']);
  });

  test('holds its seats without reducing seats_left', async () => {
    const { slot } = await createPendingBooking(server);

    expect(await readSlot(server, slot)).toMatchObject({ seats_left: 4, seats_available: 2 });
  });

  test("hides the guide's phone", async () => {
    const { booking } = await createPendingBooking(server);

    expect(booking.guide.phone).toBeNull();
  });

  test('is refused when the client already has one for the slot', async () => {
    const fixture = await createPendingBooking(server);

    const { body } = await postCheckout(server, fixture);

    expect(body.error.code).toBe('request_duplicate');
  });

  test('is refused when the client already has 3 with the guide', async () => {
    const { client, tripPackage } = await createPendingBooking(server);
    const createSlotOn = (date) => createSlot(server, tripPackage, { starts_at: `${date}T16:00Z` });
    await createPendingBooking(server, { client, slot: await createSlotOn('2027-02-07') });
    await createPendingBooking(server, { client, slot: await createSlotOn('2027-02-08') });

    const { body } = await postCheckout(server, { client, slot: await createSlotOn('2027-02-09') });

    expect(body.error.code).toBe('request_limit');
  });
});

describe('approve', () => {
  test('confirms the booking as paid', async () => {
    const fixture = await createPendingBooking(server);

    const { body } = await approveBooking(fixture).expect(200);

    expect(body).toMatchObject({ status: 'confirmed', paid_cents: 10000 });
  });

  test('turns the held seats into booked ones', async () => {
    const fixture = await createPendingBooking(server);

    await approveBooking(fixture).expect(200);

    expect(await readSlot(server, fixture.slot)).toMatchObject({ seats_left: 2, seats_held: 0 });
  });

  test("returns 404 to the booking's client", async () => {
    const fixture = await createPendingBooking(server);

    const response = await approveBooking({ ...fixture, guide: fixture.client });

    expect(response.status).toBe(404);
  });

  test('returns 409 for an expired request that the job has not declined yet', async () => {
    const fixture = await createPendingBooking(server);
    server.clock.advance(48 * HOUR_MS);

    const { body } = await approveBooking(fixture).expect(409);

    expect(body.error.code).toBe('request_expired');
  });

  test('captures $120 in total when a second request follows a declined one', async () => {
    const first = await createPendingBooking(server, { packageOverrides: { price_cents: 6000 } });
    await declineBooking(first);
    const { guide, client, slot } = first;

    await approveBooking(await createPendingBooking(server, { guide, client, slot }));

    expect(await server.gateway.listPayments()).toMatchObject([
      { status: 'cancelled' },
      { status: 'captured', amount_cents: 12000 },
    ]);
  });
});

describe('decline and withdraw', () => {
  test("declining ends the request with the guide's message", async () => {
    const fixture = await createPendingBooking(server);

    const { body } = await declineBooking(fixture, { message: 'Sorry' }).expect(200);

    expect(body).toMatchObject({ status: 'declined', guide_message: 'Sorry' });
  });

  test('declining voids the authorization', async () => {
    const fixture = await createPendingBooking(server);

    await declineBooking(fixture).expect(200);

    expect(await listGatewayStatuses(server)).toEqual(['cancelled']);
  });

  test('declining releases the seats', async () => {
    const fixture = await createPendingBooking(server);

    await declineBooking(fixture).expect(200);

    expect((await readSlot(server, fixture.slot)).seats_available).toBe(4);
  });

  test('cancelling a request withdraws it', async () => {
    const { client, booking } = await createPendingBooking(server);

    const { body } = await client.api.post(`/bookings/${booking.id}/cancel`).expect(200);

    expect(body).toMatchObject({ status: 'cancelled', end_reason: 'withdrawn' });
  });

  test('withdrawing returns 409 once the guide has approved, and the booking stands', async () => {
    const fixture = await createPendingBooking(server);
    await approveBooking(fixture).expect(200);

    await fixture.client.api.post(`/bookings/${fixture.booking.id}/withdraw`).expect(409);

    expect((await readBooking(fixture)).status).toBe('confirmed');
  });

  test('withdrawing voids the authorization', async () => {
    const { client, booking } = await createPendingBooking(server);

    await client.api.post(`/bookings/${booking.id}/withdraw`).expect(200);

    expect(await listGatewayStatuses(server)).toEqual(['cancelled']);
  });
});

describe('expiry', () => {
  test('declines and voids a request after 48 hours', async () => {
    const fixture = await createPendingBooking(server);
    server.clock.advance(48 * HOUR_MS);

    await server.runDueJobs();

    expect(await readBooking(fixture)).toMatchObject({ status: 'declined', end_reason: 'expired' });
    expect(await listGatewayStatuses(server)).toEqual(['cancelled']);
  });

  test('keeps a request pending after 47 hours', async () => {
    const fixture = await createPendingBooking(server);
    server.clock.advance(47 * HOUR_MS);

    await server.runDueJobs();

    expect((await readBooking(fixture)).status).toBe('pending');
  });

  test('declines a request while the gateway is down', async () => {
    const fixture = await createPendingBooking(server);
    server.gateway.injectFault('getPayment', { kind: 'timeout_before', callCount: 10 });
    server.clock.advance(48 * HOUR_MS);

    await server.runDueJobs();

    expect((await readBooking(fixture)).status).toBe('declined');
  });

  test('is at the start when that comes within 48 hours', async () => {
    const { slot } = await createBookableSlot(server, { booking_mode: 'request' });
    server.clock.set('2027-02-06T10:00:00Z');

    const { booking } = await createPendingBooking(server, { slot });

    expect(booking.expires_at).toBe('2027-02-06T16:00:00.000Z');
  });

  test('is an hour before a short authorization expires', async () => {
    server.gateway.settings.authorizationLifetimeMs = 10 * HOUR_MS;

    const { booking } = await createPendingBooking(server);

    expect(booking.expires_at).toBe('2027-02-01T21:00:00.000Z');
  });
});
