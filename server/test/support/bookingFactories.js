import { priceSelection, sumItems } from '../../src/domain/bookings/priceItems.js';
import { findSlotOffer } from '../../src/queries/bookings/offers.js';
import { findCheckout } from '../../src/queries/payments/checkouts.js';
import { completeEndedBookings } from '../../src/services/bookings/bookings.js';
import { createBookableSlot, createClient } from './factories.js';

// The booking factories take `{ slot, guide, client, party_size, options, terms_version,
// packageOverrides }`, all optional, and create what is missing. They return `{ booking, guide, tripPackage, slot, client }`, where
// `booking` is the client's API response. The default is 2 seats for $100.

async function resolveFixture(server, options, defaultPackage) {
  const packageOverrides = { ...defaultPackage, ...options.packageOverrides };
  const catalog = options.slot ? {} : await createBookableSlot(server, packageOverrides);
  const client = options.client ?? (await createClient(server));
  return { party_size: 2, ...catalog, ...options, client };
}

/** Sends POST /checkouts with the right total. `overrides` replace fields of the body. */
export async function postCheckout(server, fixture, overrides = {}) {
  const { client, slot, party_size = 2, options, terms_version } = fixture;
  const offer = await findSlotOffer(server.database, slot.id, server.clock.now());
  return client.api.post('/checkouts', {
    slot_id: slot.id,
    party_size,
    options,
    terms_version,
    expected_amount_cents: sumItems(priceSelection(offer, { party_size, options })),
    ...overrides,
  });
}

export async function submitCard(server, checkout, card) {
  const { gateway_payment_id: paymentId } = await findCheckout(server.database, checkout.id);
  await server.gateway.submitCard(paymentId, card);
}

export async function createOpenCheckout(server, options = {}, defaultPackage = {}) {
  const fixture = await resolveFixture(server, options, defaultPackage);
  const { status, body } = await postCheckout(server, fixture);
  if (status !== 201) throw new Error(`POST /checkouts returned ${status}: ${body.error.message}`);
  return { ...fixture, checkout: body };
}

/** A checkout whose card page succeeded, and which POST /bookings has not seen yet. */
export async function createAuthorizedCheckout(server, options, defaultPackage) {
  const fixture = await createOpenCheckout(server, options, defaultPackage);
  await submitCard(server, fixture.checkout, 'success');
  return fixture;
}

export function postBooking({ client, checkout }) {
  return client.api.post('/bookings', { checkout_id: checkout.id });
}

async function createBooking(server, options, bookingMode) {
  const fixture = await createAuthorizedCheckout(server, options, { booking_mode: bookingMode });
  const { body } = await postBooking(fixture).expect(201);
  return { ...fixture, booking: body };
}

/** A given `slot` must belong to an instant package. */
export function createConfirmedBooking(server, options) {
  return createBooking(server, options, 'instant');
}

/** A given `slot` must belong to a request package. */
export function createPendingBooking(server, options) {
  return createBooking(server, options, 'request');
}

/** The booking as its client now sees it. */
export async function readBooking({ client, booking }) {
  return (await client.api.get(`/bookings/${booking.id}`).expect(200)).body;
}

/** Leaves the clock at the end of the booking's slot. */
export async function createCompletedBooking(server, options) {
  const fixture = await createConfirmedBooking(server, options);
  server.clock.set(fixture.booking.ends_at);
  await completeEndedBookings(server.context);
  return { ...fixture, booking: await readBooking(fixture) };
}

/** The statuses in the fake gateway's ledger, oldest first. */
export async function listGatewayStatuses(server) {
  return (await server.gateway.listPayments()).map((payment) => payment.status);
}
