import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { createCompletedBooking, createConfirmedBooking } from '../support/bookingFactories.js';
import { blockUser, createClient, createGuide } from '../support/factories.js';
import {
  createPastTrip,
  createPhoneInvite,
  createReview,
  getInviteToken,
  readRating,
  redeemInvite,
} from '../support/reviewFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const postInvite = (guide, bookingId) => guide.api.post(`/bookings/${bookingId}/review-invites`);

async function createEmailInvite() {
  const fixture = await createCompletedBooking(server);
  const { body } = await postInvite(fixture.guide, fixture.booking.id).expect(201);
  return { ...fixture, invite: body, token: getInviteToken(body) };
}

async function readInviteStatus(token) {
  return (await server.api.get(`/review-invites/${token}`).expect(200)).body.status;
}

describe('inviting by booking', () => {
  test('emails the link to a client with an account', async () => {
    const { client, invite } = await createEmailInvite();

    expect(server.mailbox.listMessages(client.email)[0].text).toContain(invite.url);
  });

  test('keeps the token out of the database and the log', async () => {
    const { token } = await createEmailInvite();
    await readInviteStatus(token);

    const rows = await server.queryRows(
      'SELECT invite::text FROM review_invites invite UNION SELECT job::text FROM graphile_worker._private_jobs job',
    );

    expect(JSON.stringify([rows, server.logLines])).not.toContain(token);
  });

  test('revokes the previous invite', async () => {
    const { guide, booking, token } = await createEmailInvite();

    await postInvite(guide, booking.id).expect(201);

    expect(await readInviteStatus(token)).toBe('revoked');
  });

  test('keeps the previous invite when the SMTP server fails', async () => {
    const { guide, booking, token } = await createEmailInvite();
    server.mailbox.isFailing = true;

    await postInvite(guide, booking.id).expect(503);

    expect(await readInviteStatus(token)).toBe('valid');
  });

  test('refuses a booking that is not completed', async () => {
    const { guide, booking } = await createConfirmedBooking(server);

    const { body } = await postInvite(guide, booking.id).expect(409);

    expect(body.error.code).toBe('booking_not_completed');
  });

  test('refuses a client who blocked the guide', async () => {
    const { guide, booking, client } = await createCompletedBooking(server);
    await blockUser(server, client, guide);

    const { body } = await postInvite(guide, booking.id).expect(409);

    expect(body.error.code).toBe('client_not_invitable');
  });

  test("returns 404 for another guide's booking", async () => {
    const { booking } = await createCompletedBooking(server);

    await postInvite(await createGuide(server), booking.id).expect(404);
  });

  test('returns 429 for the 101st invite of a day', async () => {
    const { guide, invite } = await createPhoneInvite(server);
    for (let count = 1; count < 100; count += 1) {
      await postInvite(guide, invite.booking_id).expect(201);
    }

    const { body } = await postInvite(guide, invite.booking_id).expect(429);

    expect(body.error.details.limit).toBe(100);
  });
});

describe('inviting by phone number', () => {
  test('asks for the trip when no booking has the number', async () => {
    const guide = await createGuide(server);

    const { body } = await guide.api.post('/review-invites', { phone: '406 555 0142' }).expect(409);

    expect(body.error.code).toBe('trip_required');
  });

  test('records the trip as a completed outside booking', async () => {
    const { guide, invite } = await createPhoneInvite(server);

    const { body } = await guide.api.get(`/bookings/${invite.booking_id}`).expect(200);

    expect(body).toMatchObject({ source: 'outside', status: 'completed', due_cents: 0 });
  });

  test('picks the unreviewed booking that has the number', async () => {
    const { guide, invite } = await createPhoneInvite(server);

    const { body } = await guide.api
      .post('/review-invites', { phone: '(406) 555-0142' })
      .expect(201);

    expect(body).toMatchObject({
      booking_id: invite.booking_id,
      channel: 'sms',
      sent_to: '+14065550142',
    });
  });

  test('refuses a trip that has not ended', async () => {
    const { guide, trip } = await createPastTrip(server);

    const { body } = await guide.api
      .post('/review-invites', {
        phone: '+61 491 570 156',
        trip: { ...trip, local_date: '2027-02-01' },
      })
      .expect(400);

    expect(body.error.fields['trip.local_date'].code).toBe('trip_not_ended');
  });

  test("returns 404 for another guide's package", async () => {
    const { trip } = await createPastTrip(server);
    const guide = await createGuide(server);

    await guide.api.post('/review-invites', { phone: '+14065550142', trip }).expect(404);
  });
});

describe('redeeming', () => {
  test("counts an outside booking's review in the rating but not in the app rating", async () => {
    const { guide, client, token } = await createPhoneInvite(server);

    await redeemInvite(client, token, 4).expect(201);

    expect(await readRating(server, guide)).toEqual({
      rating_avg: 4,
      rating_count: 1,
      app_rating_avg: null,
      app_rating_count: 0,
    });
  });

  test('accepts one of two simultaneous redemptions', async () => {
    const { client, token } = await createPhoneInvite(server);
    const otherClient = await createClient(server);

    const responses = await Promise.all([
      redeemInvite(client, token),
      redeemInvite(otherClient, token),
    ]);

    expect(responses.map(({ body }) => body.error?.code).sort()).toEqual([
      'invite_used',
      undefined,
    ]);
  });

  test('is valid until 14 days have passed', async () => {
    const { token } = await createPhoneInvite(server);

    server.clock.advance(14 * DAY_MS - 1);

    expect(await readInviteStatus(token)).toBe('valid');
  });

  test('refuses an invite after 14 days', async () => {
    const { client, token } = await createPhoneInvite(server);
    server.clock.advance(14 * DAY_MS);

    const { body } = await redeemInvite(client, token).expect(409);

    expect(body.error.code).toBe('invite_expired');
  });

  test('reports an unknown token', async () => {
    const { body } = await server.api.get('/review-invites/unknown').expect(404);

    expect(body.error.code).toBe('invite_unknown');
  });

  test('reports an invite as used after a review from My Trips', async () => {
    const { client, booking, token } = await createEmailInvite();

    await client.api.post(`/bookings/${booking.id}/review`, { rating: 5 }).expect(201);

    expect(await readInviteStatus(token)).toBe('used');
  });

  test('refuses the guide', async () => {
    const { guide, token } = await createPhoneInvite(server);

    const { body } = await redeemInvite(guide, token).expect(409);

    expect(body.error.code).toBe('invite_own_trip');
  });

  test("accepts an app booking's own client", async () => {
    const { client, token } = await createEmailInvite();

    await redeemInvite(client, token).expect(201);
  });

  test('refuses another client for an app booking', async () => {
    const { token } = await createEmailInvite();

    const { body } = await redeemInvite(await createClient(server), token).expect(403);

    expect(body.error.code).toBe('invite_other_client');
  });
});

describe('unreviewed bookings', () => {
  test('lists a completed booking with the time of its invite', async () => {
    const { guide, booking } = await createEmailInvite();

    const { body } = await guide.api.get('/me/unreviewed-bookings').expect(200);

    expect(body.items).toMatchObject([
      { id: booking.id, channel: 'email', invited_at: '2027-02-06T19:00:00.000Z' },
    ]);
  });

  test('marks an invite as expired after 14 days', async () => {
    const { guide } = await createEmailInvite();
    server.clock.advance(14 * DAY_MS);

    const { body } = await guide.api.get('/me/unreviewed-bookings').expect(200);

    expect(body.items).toMatchObject([{ is_invite_expired: true }]);
  });

  test('omits a reviewed booking', async () => {
    const { guide } = await createReview(server);

    const { body } = await guide.api.get('/me/unreviewed-bookings').expect(200);

    expect(body.items).toEqual([]);
  });
});
