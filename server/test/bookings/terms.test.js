import { describe, expect, test } from 'vitest';
import {
  createAuthorizedCheckout,
  createConfirmedBooking,
  createOpenCheckout,
  listGatewayStatuses,
  postBooking,
  postCheckout,
} from '../support/bookingFactories.js';
import { createBookableSlot, createClient } from '../support/factories.js';
import { listNotifications, receiveEmail } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function createQuotedFixture() {
  const catalog = await createBookableSlot(server);
  const { body } = await server.api.get(`/slots/${catalog.slot.id}/quote`).expect(200);
  return { ...catalog, client: await createClient(server), terms_version: body.terms_version };
}

function editPackage({ guide, tripPackage }, changes) {
  return guide.api.patch(`/packages/${tripPackage.id}`, changes).expect(200);
}

describe('terms_version', () => {
  test.each([
    ['prices', { price_cents: 6000 }],
    ['deposit', { deposit_percent: 50 }],
    ['cancellation', { cancellation_cutoff_hours: 72 }],
    ['booking_mode', { booking_mode: 'request' }],
    ['meeting_point', { meeting_point_name: 'South ramp' }],
  ])('makes POST /checkouts return 409 and name %s', async (expectedTerm, changes) => {
    const fixture = await createQuotedFixture();
    await editPackage(fixture, changes);

    const { status, body } = await postCheckout(server, fixture);

    expect([status, body.error.details.changed_terms]).toEqual([409, [expectedTerm]]);
  });

  test('makes the quote name the time of a slot that has moved', async () => {
    const { guide, slot, terms_version } = await createQuotedFixture();
    const start = { local_date: '2027-02-06', local_time: '11:00' };
    await guide.api.patch(`/slots/${slot.id}`, start).expect(200);

    const { body } = await server.api.get(`/slots/${slot.id}/quote`, { terms_version });

    expect(body.changed_terms).toEqual(['time']);
  });

  test('survives an edit of the description and the booking of other seats', async () => {
    const fixture = await createQuotedFixture();
    await editPackage(fixture, { description: 'Calm water.' });
    await createConfirmedBooking(server, { slot: fixture.slot });

    const { booking } = await createConfirmedBooking(server, fixture);

    expect(booking.status).toBe('confirmed');
  });

  test('voids a payment whose terms changed while the card page was open', async () => {
    const fixture = await createAuthorizedCheckout(server, await createQuotedFixture());
    await editPackage(fixture, { cancellation_cutoff_hours: 72 });

    const { body } = await postBooking(fixture).expect(409);

    expect(body.error.code).toBe('terms_changed');
    expect(await listGatewayStatuses(server)).toEqual(['cancelled']);
  });
});

describe('a payment that the app never reported', () => {
  const listInProgress = async ({ client }) =>
    (await client.api.get('/me/checkouts').expect(200)).body.items;

  test('is in progress once its card is accepted', async () => {
    const fixture = await createAuthorizedCheckout(server);

    expect(await listInProgress(fixture)).toMatchObject([
      { id: fixture.checkout.id, amount_cents: 10000, local_time: '09:00' },
    ]);
  });

  test('is not in progress without a card', async () => {
    expect(await listInProgress(await createOpenCheckout(server))).toEqual([]);
  });

  test('is not in progress once it is booked', async () => {
    expect(await listInProgress(await createConfirmedBooking(server))).toEqual([]);
  });

  test('tells the client when it is voided', async () => {
    const { client, slot } = await createAuthorizedCheckout(server);
    await createConfirmedBooking(server, { slot, party_size: 3 });

    await server.runDueJobs();

    expect((await receiveEmail(server, client.email)).text).toContain(
      'the $100.00 hold on your card is released',
    );
    expect(await listNotifications(client)).toMatchObject([{ type: 'checkout_voided' }]);
  });

  test('tells no one when it expires without a card', async () => {
    const { client } = await createOpenCheckout(server);
    server.clock.set('2027-02-01T13:00:00Z');

    await server.runDueJobs();

    expect(await listNotifications(client)).toEqual([]);
  });
});

test("a guide's cancellation returns 409 after a payment that the guide did not see", async () => {
  const packageOverrides = { deposit_percent: 50 };
  const { guide, booking } = await createConfirmedBooking(server, { packageOverrides });
  await guide.api.post(`/bookings/${booking.id}/payments`, { amount_cents: 5000 }).expect(200);
  const input = { refund_cents: 5000, expected_paid_cents: 5000 };

  const { body } = await guide.api.post(`/bookings/${booking.id}/cancel`, input).expect(409);

  expect(body.error).toMatchObject({ code: 'payments_changed', details: { paid_cents: 10000 } });
});

test('the quote counts the seats that its client already has', async () => {
  const { client, slot } = await createConfirmedBooking(server);

  const { body } = await client.api.get(`/slots/${slot.id}/quote`).expect(200);

  expect(body.booked_seat_count).toBe(2);
});
