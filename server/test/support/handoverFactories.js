import { createConfirmedBooking, postBooking, submitCard } from './bookingFactories.js';
import { createGuide, createPackage, createSlot } from './factories.js';

// Each takes a booking's fixture, by default a paid party of 2 for $100, and returns it extended.

/** Adds an endorsed `receiver`, whose `receiverSlot` is on Saturday 6 February at 10:00. */
export async function createReceiver(server, bookingFixture, packageOverrides) {
  const fixture = bookingFixture ?? (await createConfirmedBooking(server));
  const receiver = await createGuide(server, { display_name: 'Sam Hale', phone: '+14065550111' });
  const receiverPackage = await createPackage(server, receiver, {
    title: 'River float',
    ...packageOverrides,
  });
  const receiverSlot = await createSlot(server, receiverPackage, {
    starts_at: '2027-02-06T17:00Z',
  });
  await fixture.guide.api.put(`/guides/${receiver.slug}/endorsement`).expect(200);
  return { ...fixture, receiver, receiverPackage, receiverSlot };
}

export function postOffer({ guide, receiver, booking }) {
  return guide.api.post('/handovers', { receiver_id: receiver.id, booking_ids: [booking.id] });
}

export async function createHandover(server, bookingFixture, packageOverrides) {
  const fixture = await createReceiver(server, bookingFixture, packageOverrides);
  const { body } = await postOffer(fixture).expect(201);
  return { ...fixture, handover: body.items[0] };
}

export function postAction(user, { handover }, action, input) {
  return user.api.post(`/handovers/${handover.id}/${action}`, input);
}

export function postAcceptance(fixture, input = { slot_id: fixture.receiverSlot.id }) {
  return postAction(fixture.receiver, fixture, 'accept', { amount_cents: 9000, ...input });
}

/** The receiver has accepted for $90. */
export async function createAcceptedHandover(server, bookingFixture, packageOverrides) {
  const fixture = await createHandover(server, bookingFixture, packageOverrides);
  await postAcceptance(fixture).expect(200);
  return fixture;
}

export function postHandoverCheckout(fixture, input) {
  const body = { expected_amount_cents: 9000, ...input };
  return postAction(fixture.client, fixture, 'checkouts', body);
}

/** Adds a `checkout` whose card page succeeded, and which POST /bookings has not seen yet. */
export async function authorizeHandover(server, fixture, input) {
  const { body: checkout } = await postHandoverCheckout(fixture, input).expect(201);
  await submitCard(server, checkout, 'success');
  return { ...fixture, checkout };
}

/** Returns the new booking. */
export async function payHandover(server, fixture) {
  return (await postBooking(await authorizeHandover(server, fixture)).expect(201)).body;
}

export async function readHandover(user, { handover }) {
  return (await user.api.get(`/handovers/${handover.id}`).expect(200)).body;
}

/** The titles of the trips that the client is booked on. */
export async function listBookedTitles({ client }) {
  const { body } = await client.api.get('/me/bookings').expect(200);
  const bookings = body.items.filter((booking) => booking.lifecycle_status === 'confirmed');
  return bookings.map((booking) => booking.package_title);
}
