import { insertRow } from '../../src/database/rows.js';
import { addMilliseconds, DAY_MS } from '../../src/domain/time.js';
import { createCompletedBooking } from './bookingFactories.js';
import { createClient, createGuide, createPackage, createSlot } from './factories.js';

/** A completed booking with its review, as `{ review, booking, guide, tripPackage, client }`. */
export async function createReview(server, { guide, client, rating = 5, text = 'Lovely.' } = {}) {
  const reviewedGuide = guide ?? (await createGuide(server));
  const tripPackage = await createPackage(server, reviewedGuide);
  const slot = await createSlot(server, tripPackage, {
    starts_at: addMilliseconds(server.clock.now(), DAY_MS),
  });
  const fixture = await createCompletedBooking(server, { slot, client });
  const { body } = await fixture.client.api
    .post(`/bookings/${fixture.booking.id}/review`, { rating, text })
    .expect(201);
  return { ...fixture, guide: reviewedGuide, tripPackage, review: body };
}

/** A guide with a package, and the `trip` of a phone invite for it. */
export async function createPastTrip(server) {
  const guide = await createGuide(server);
  const tripPackage = await createPackage(server, guide);
  const trip = {
    client_name: 'Ida Berg',
    package_id: tripPackage.id,
    local_date: '2027-01-20',
    local_time: '09:00',
  };
  return { guide, trip };
}

export function getInviteToken(invite) {
  return invite.url.split('/').at(-1);
}

/** An invite for a new outside booking, and a `client` who can redeem it. */
export async function createPhoneInvite(server) {
  const { guide, trip } = await createPastTrip(server);
  const { body } = await guide.api
    .post('/review-invites', { phone: '+14065550142', trip })
    .expect(201);
  return { guide, invite: body, token: getInviteToken(body), client: await createClient(server) };
}

export function redeemInvite(user, token, rating = 5) {
  return user.api.post(`/review-invites/${token}/review`, { rating });
}

export async function readRating(server, guide) {
  const [rating] = await server.queryRows(
    `SELECT rating_avg, rating_count, app_rating_avg, app_rating_count
     FROM guide_profiles WHERE user_id = $1`,
    [guide.id],
  );
  return rating;
}

export function addFormerSlug(server, guide, slug) {
  return insertRow(server.database, 'guide_slugs', { slug, guide_id: guide.id });
}
