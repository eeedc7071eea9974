import { createBookableSlot } from './factories.js';

/** Sends POST /outside-bookings for an unpaid party of 2 at $100. `overrides` replace fields. */
export function postOutsideBooking({ guide, slot }, overrides = {}) {
  return guide.api.post('/outside-bookings', {
    slot_id: slot?.id,
    client_name: 'Eli Moss',
    party_size: 2,
    amount_cents: 10000,
    paid: false,
    ...overrides,
  });
}

/** Returns the booking as its guide sees it. */
export async function createOutsideBooking(fixture, overrides) {
  return (await postOutsideBooking(fixture, overrides).expect(201)).body;
}

/** A new guide, package and slot, with an outside `booking`. */
export async function createOutsideFixture(server, overrides, packageOverrides) {
  const fixture = await createBookableSlot(server, packageOverrides);
  return { ...fixture, booking: await createOutsideBooking(fixture, overrides) };
}
