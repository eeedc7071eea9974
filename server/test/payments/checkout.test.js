import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time.js';
import {
  createAuthorizedCheckout,
  createConfirmedBooking,
  createOpenCheckout,
  listGatewayStatuses,
  postBooking,
  postCheckout,
  submitCard,
} from '../support/bookingFactories.js';
import {
  createBookableSlot,
  createClient,
  createGuide,
  createPackage,
  createSlot,
  readSlot,
} from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function createCheckoutFixture(packageOverrides) {
  const catalog = await createBookableSlot(server, packageOverrides);
  return { ...catalog, client: await createClient(server) };
}

describe('GET /slots/:id/quote', () => {
  test('lists the total for each party size that fits', async () => {
    const { slot } = await createConfirmedBooking(server, { party_size: 2 });

    const { body } = await server.api.get(`/slots/${slot.id}/quote`).expect(200);

    expect(body.totals).toEqual([
      { party_size: 1, amount_cents: 5000 },
      { party_size: 2, amount_cents: 10000 },
    ]);
  });

  test("gives the free cancellation deadline in the guide's time zone", async () => {
    const { slot } = await createBookableSlot(server);

    const { body } = await server.api.get(`/slots/${slot.id}/quote`);

    expect(body.free_cancellation_until).toMatchObject({
      local_date: '2027-02-05',
      local_time: '09:00',
    });
  });
});

describe('POST /checkouts', () => {
  test('holds no seats', async () => {
    const { slot } = await createOpenCheckout(server);

    expect(await readSlot(server, slot)).toMatchObject({ seats_held: 0, seats_available: 4 });
  });

  test('sends the gateway 16000 for two seats at ¥8,000', async () => {
    await createOpenCheckout(server, { packageOverrides: { price_cents: 8000, currency: 'JPY' } });

    expect(await server.gateway.listPayments()).toMatchObject([
      { amount_cents: 16000, currency: 'JPY' },
    ]);
  });

  test.each([
    ['expected_amount_cents', { expected_amount_cents: 9000 }],
    ['expected_currency', { expected_currency: 'EUR' }],
  ])('returns 409 when %s is stale', async (fieldName, overrides) => {
    const { status, body } = await postCheckout(server, await createCheckoutFixture(), overrides);

    expect(status).toBe(409);
    expect(body.error).toMatchObject({ code: 'price_changed', details: { amount_cents: 10000 } });
  });

  test('returns 400 when party_size exceeds the capacity', async () => {
    const { status, body } = await postCheckout(server, await createCheckoutFixture(), {
      party_size: 5,
    });

    expect(status).toBe(400);
    expect(body.error.fields.party_size).toMatchObject({ code: 'too_large', limit: 4 });
  });

  test('returns 400 when the total exceeds 2,000,000,000 minor units', async () => {
    const fixture = await createCheckoutFixture({ price_cents: 1_500_000_000 });

    const { status, body } = await postCheckout(server, fixture, { expected_amount_cents: 0 });

    expect(status).toBe(400);
    expect(body.error.fields.party_size.code).toBe('total_too_large');
  });

  test('returns 409 when party_size exceeds seats_available', async () => {
    const fixture = await createConfirmedBooking(server, { party_size: 3 });

    const { status, body } = await postCheckout(server, { ...fixture, party_size: 2 });

    expect(status).toBe(409);
    expect(body.error).toMatchObject({ code: 'slot_unavailable', details: { seats_available: 1 } });
  });

  test('returns 409 while the guide has no payouts', async () => {
    const guide = await createGuide(server, { payouts_enabled: false });
    const slot = await createSlot(server, await createPackage(server, guide));

    const { status, body } = await postCheckout(server, {
      slot,
      client: await createClient(server),
    });

    expect(status).toBe(409);
    expect(body.error.code).toBe('payouts_disabled');
  });

  test("returns 409 for the guide's own package", async () => {
    const { guide, slot } = await createBookableSlot(server);

    const { status, body } = await postCheckout(server, { slot, client: guide });

    expect(status).toBe(409);
    expect(body.error.code).toBe('own_package');
  });

  test('returns 409 inside the minimum lead time', async () => {
    const fixture = await createCheckoutFixture({ min_lead_time_min: 120 });
    server.clock.set(fixture.slot.starts_at - HOUR_MS);

    const { status, body } = await postCheckout(server, fixture);

    expect(status).toBe(409);
    expect(body.error.code).toBe('slot_unavailable');
  });

  test("returns 409 for a slot that overlaps the guide's booked slot of another package", async () => {
    const { guide, client } = await createConfirmedBooking(server);
    const otherPackage = await createPackage(server, guide);
    const slot = await createSlot(server, otherPackage, { starts_at: '2027-02-06T17:00:00Z' });

    const { status, body } = await postCheckout(server, { slot, client });

    expect(status).toBe(409);
    expect(body.error.code).toBe('slot_unavailable');
  });

  test('returns the same checkout for a repeated Idempotency-Key', async () => {
    const { client, slot } = await createCheckoutFixture();
    const body = { slot_id: slot.id, party_size: 1, expected_amount_cents: 5000 };
    const sendRequest = () => client.api.post('/checkouts', body).set('Idempotency-Key', 'key-1');

    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

    expect(second.body.checkout_url).toBe(first.body.checkout_url);
    expect(await listGatewayStatuses(server)).toEqual(['open']);
  });
});

describe('POST /bookings', () => {
  test('confirms the booking as paid', async () => {
    const fixture = await createAuthorizedCheckout(server);

    const { body } = await postBooking(fixture).expect(201);

    expect(body).toMatchObject({ status: 'confirmed', amount_cents: 10000, paid_cents: 10000 });
  });

  test('takes 2 of 4 seats', async () => {
    const fixture = await createAuthorizedCheckout(server);

    await postBooking(fixture).expect(201);

    expect(await readSlot(server, fixture.slot)).toMatchObject({ seats_left: 2, seats_held: 0 });
  });

  test('captures the payment', async () => {
    const fixture = await createAuthorizedCheckout(server);

    await postBooking(fixture).expect(201);

    expect(await listGatewayStatuses(server)).toEqual(['captured']);
  });

  test('creates one booking when it is sent twice at once', async () => {
    const fixture = await createAuthorizedCheckout(server);

    const [first, second] = await Promise.all([postBooking(fixture), postBooking(fixture)]);

    expect(second.body.id).toBe(first.body.id);
    expect(await server.queryRows('SELECT FROM payments')).toHaveLength(1);
  });

  test('books a free package without the gateway', async () => {
    const fixture = await createOpenCheckout(server, { packageOverrides: { price_cents: 0 } });

    const { body } = await postBooking(fixture).expect(201);

    expect(body.status).toBe('confirmed');
    expect(await listGatewayStatuses(server)).toEqual([]);
  });

  test('charges one price for a group', async () => {
    const packageOverrides = { pricing_unit: 'group', price_cents: 60000 };

    const { booking } = await createConfirmedBooking(server, { packageOverrides });

    expect(booking.amount_cents).toBe(60000);
  });

  test("closes the spare seats of a group's slot", async () => {
    const packageOverrides = { pricing_unit: 'group', price_cents: 60000 };

    const { slot } = await createConfirmedBooking(server, { packageOverrides });

    expect((await readSlot(server, slot)).seats_available).toBe(0);
  });

  test('returns 402 with the reason for a declined card', async () => {
    const fixture = await createOpenCheckout(server);
    await submitCard(server, fixture.checkout, 'insufficient_funds');

    const { body } = await postBooking(fixture).expect(402);

    expect(body.error.details.reason).toBe('Your card has insufficient funds.');
  });

  test('accepts another card after a declined one', async () => {
    const fixture = await createOpenCheckout(server);
    await submitCard(server, fixture.checkout, 'declined');
    await postBooking(fixture);
    await submitCard(server, fixture.checkout, 'success');

    const { body } = await postBooking(fixture);

    expect(body.status).toBe('confirmed');
  });

  test('returns 402 when no card was entered', async () => {
    const { body } = await postBooking(await createOpenCheckout(server)).expect(402);

    expect(body.error.code).toBe('payment_incomplete');
  });

  test('voids the authorization when the last seats are sold while the card page is open', async () => {
    const fixture = await createAuthorizedCheckout(server);
    await createConfirmedBooking(server, { slot: fixture.slot, party_size: 3 });

    const { body } = await postBooking(fixture).expect(409);

    expect(body.error.message).toBe('No longer available');
    expect(await listGatewayStatuses(server)).toEqual(['cancelled', 'captured']);
  });

  test('sells one seat once to ten simultaneous checkouts', async () => {
    const { slot } = await createBookableSlot(server, { capacity: 1 });
    const fixtures = await Promise.all(
      Array.from({ length: 10 }, () => createAuthorizedCheckout(server, { slot, party_size: 1 })),
    );

    const responses = await Promise.all(fixtures.map(postBooking));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
    expect((await listGatewayStatuses(server)).sort()).toEqual([
      ...Array(9).fill('cancelled'),
      'captured',
    ]);
  });
});

describe('the reconciliation job', () => {
  test('books an authorized checkout that the app never reported', async () => {
    const { client } = await createAuthorizedCheckout(server);

    await server.runDueJobs();

    expect((await client.api.get('/me/bookings')).body.items).toMatchObject([
      { status: 'confirmed' },
    ]);
  });

  test('cancels a payment that is unpaid after 30 minutes', async () => {
    await createOpenCheckout(server);
    server.clock.advance(30 * MINUTE_MS);

    await server.runDueJobs();

    expect(await listGatewayStatuses(server)).toEqual(['cancelled']);
  });
});
