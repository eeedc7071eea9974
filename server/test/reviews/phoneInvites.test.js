import { describe, expect, test } from 'vitest';
import { createCompletedBooking } from '../support/bookingFactories.js';
import { blockUser, createClient } from '../support/factories.js';
import { createPastTrip, getInviteToken, redeemInvite } from '../support/reviewFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function postPhoneInvite(guide, trip, phone = '+14065550142') {
  return guide.api.post('/review-invites', { phone, trip });
}

/** A completed app booking, and the `trip` of a phone invite for the same departure. */
async function createTakenTrip(options) {
  const fixture = await createCompletedBooking(server, options);
  const trip = {
    client_name: 'Ida Berg',
    package_id: fixture.tripPackage.id,
    local_date: '2027-02-06',
    local_time: '09:00',
  };
  return { ...fixture, trip };
}

describe('the typed trip', () => {
  test('is used although the number has another unreviewed booking', async () => {
    const { guide, trip } = await createPastTrip(server);
    await postPhoneInvite(guide, trip).expect(201);

    const { body } = await postPhoneInvite(guide, { ...trip, local_date: '2027-01-10' });

    const { body: booking } = await guide.api.get(`/bookings/${body.booking_id}`);
    expect(booking.local_date).toBe('2027-01-10');
  });

  test('is recorded once when the invite is repeated', async () => {
    const { guide, trip } = await createPastTrip(server);
    const { body: firstInvite } = await postPhoneInvite(guide, trip);

    const { body } = await postPhoneInvite(guide, trip).expect(201);

    expect(body.booking_id).toBe(firstInvite.booking_id);
  });

  test('returns 409 when that number has reviewed it', async () => {
    const { guide, trip } = await createPastTrip(server);
    const { body: invite } = await postPhoneInvite(guide, trip);
    await redeemInvite(await createClient(server), getInviteToken(invite)).expect(201);

    const { body } = await postPhoneInvite(guide, trip).expect(409);

    expect(body.error.code).toBe('already_reviewed');
  });
});

describe('a guest of another party', () => {
  test.each([
    ['full', { party_size: 4 }],
    ['private', { packageOverrides: { pricing_unit: 'group' } }],
  ])('is invited with 201 for a %s trip', async (description, options) => {
    const { guide, trip } = await createTakenTrip(options);

    await postPhoneInvite(guide, trip).expect(201);
  });

  test('takes no seat and is not on the guest list', async () => {
    const { guide, slot, trip } = await createTakenTrip();

    await postPhoneInvite(guide, trip).expect(201);

    const { body } = await guide.api.get(`/slots/${slot.id}`);
    expect(body).toMatchObject({ seats_left: 2, bookings: [{ client_name: 'Jo Park' }] });
  });
});

test.each([
  ['deleted their account', ({ client }) => client.api.delete('/me').expect(204)],
  ['blocked the guide', ({ client, guide }) => blockUser(server, client, guide)],
])('offers no invite and no message for a client who %s', async (description, endContact) => {
  const fixture = await createCompletedBooking(server);

  await endContact(fixture);

  const { body } = await fixture.guide.api.get(`/bookings/${fixture.booking.id}`);
  expect(body.allowed_actions).not.toContain('invite_review');
  expect(body.can_message).toBe(false);
});

describe('one guest’s second review of a trip', () => {
  test('returns 409 through an invite after a review of the booking', async () => {
    const { guide, client, booking, trip } = await createTakenTrip();
    await client.api.post(`/bookings/${booking.id}/review`, { rating: 5 }).expect(201);
    const { body: invite } = await postPhoneInvite(guide, trip).expect(201);

    const { body } = await redeemInvite(client, getInviteToken(invite)).expect(409);

    expect(body.error.code).toBe('already_reviewed');
  });

  test('is not offered for the booking after a review through an invite', async () => {
    const { guide, client, booking, trip } = await createTakenTrip();
    const { body: invite } = await postPhoneInvite(guide, trip).expect(201);
    await redeemInvite(client, getInviteToken(invite)).expect(201);

    const { body } = await client.api.get(`/bookings/${booking.id}/review-eligibility`);

    expect(body.status).toBe('reviewed');
  });
});
