import { describe, expect, test } from 'vitest';
import { createCompletedBooking, createConfirmedBooking } from '../support/bookingFactories.js';
import { blockUser, createClient, createGuide } from '../support/factories.js';
import { listNotificationsOfType, receiveEmail } from '../support/notifications.js';
import {
  createPhoneInvite,
  createReview,
  readRating,
  redeemInvite,
} from '../support/reviewFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function postReview({ client, booking }, input = { rating: 4 }) {
  return client.api.post(`/bookings/${booking.id}/review`, input);
}

describe('writing a review', () => {
  test('averages the ratings of a guide', async () => {
    const { guide } = await createReview(server, { rating: 5 });

    await createReview(server, { guide, rating: 4 });

    expect(await readRating(server, guide)).toEqual({
      rating_avg: 4.5,
      rating_count: 2,
      app_rating_avg: 4.5,
      app_rating_count: 2,
    });
  });

  test('refuses a second review of one booking', async () => {
    const fixture = await createReview(server);

    const { body } = await postReview(fixture).expect(409);

    expect(body.error.code).toBe('already_reviewed');
  });

  test('stores one of two simultaneous reviews', async () => {
    const fixture = await createCompletedBooking(server);

    const responses = await Promise.all([postReview(fixture), postReview(fixture)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await readRating(server, fixture.guide)).toMatchObject({
      rating_avg: 4,
      rating_count: 1,
    });
  });

  test('refuses a booking that is not completed', async () => {
    const { body } = await postReview(await createConfirmedBooking(server)).expect(409);

    expect(body.error.code).toBe('booking_not_completed');
  });

  test("returns 404 to the booking's guide", async () => {
    const { guide, booking } = await createCompletedBooking(server);

    await postReview({ client: guide, booking }).expect(404);
  });

  test('accepts a review after a no-show mark', async () => {
    const fixture = await createCompletedBooking(server);
    const attendancePath = `/bookings/${fixture.booking.id}/attendance`;
    await fixture.guide.api.put(attendancePath, { attendance: 'no_show' }).expect(200);

    await postReview(fixture).expect(201);
  });

  test('accepts a review after a full refund', async () => {
    const fixture = await createCompletedBooking(server);
    const refundPath = `/bookings/${fixture.booking.id}/refund`;
    await fixture.guide.api.post(refundPath, { amount_cents: 10000 }).expect(200);

    await postReview(fixture).expect(201);
  });

  test('accepts a review by a client whom the guide blocked', async () => {
    const fixture = await createCompletedBooking(server);
    await blockUser(server, fixture.guide, fixture.client);

    await postReview(fixture).expect(201);
  });

  test.each([
    [{ rating: 0 }, 'rating', 'too_small'],
    [{ rating: 6 }, 'rating', 'too_large'],
    [{ rating: 5, text: 'x'.repeat(1001) }, 'text', 'too_long'],
  ])('refuses input %# with a field error', async (input, field, code) => {
    const { body } = await postReview(await createCompletedBooking(server), input).expect(400);

    expect(body.error.fields[field].code).toBe(code);
  });

  test('notifies the guide', async () => {
    const { guide } = await createReview(server);

    const { body } = await guide.api.get('/me/notifications').expect(200);

    expect(body.items.map(({ type }) => type)).toContain('review_received');
  });

  test('reports a reviewed booking as not eligible', async () => {
    const { client, booking } = await createReview(server);

    const { body } = await client.api.get(`/bookings/${booking.id}/review-eligibility`).expect(200);

    expect(body).toMatchObject({ status: 'reviewed', guide_name: 'Nora Lind' });
  });
});

describe('replies', () => {
  const postReply = (user, review, text = 'Thank you!') =>
    user.api.post(`/reviews/${review.id}/reply`, { text });

  test('shows the reply in the public list', async () => {
    const { guide, review } = await createReview(server);

    await postReply(guide, review).expect(201);

    const { body } = await server.api.get(`/guides/${guide.slug}/reviews`);
    expect(body.items[0].reply_text).toBe('Thank you!');
  });

  async function replyToOutsideReview() {
    const { guide, client, token, invite } = await createPhoneInvite(server);
    const { body: review } = await redeemInvite(client, token).expect(201);
    const { body: booking } = await guide.api
      .patch(`/outside-bookings/${invite.booking_id}`, { client_email: 'ida@example.com' })
      .expect(200);
    await postReply(guide, review).expect(201);
    return { guide, booking, author: client };
  }

  test("notifies the author of an app booking's review", async () => {
    const { guide, client, review } = await createReview(server);

    await postReply(guide, review).expect(201);

    expect(await listNotificationsOfType(client, 'review_replied')).toHaveLength(1);
  });

  test("points the author of an outside booking's review to the guide's reviews", async () => {
    const { guide, author } = await replyToOutsideReview();

    expect(await listNotificationsOfType(author, 'review_replied')).toMatchObject([
      { role: 'client', target: 'reviews', guide_slug: guide.slug },
    ]);
  });

  test("emails the author a link to the guide's profile", async () => {
    const { guide, author } = await replyToOutsideReview();

    const { text } = await receiveEmail(server, author.email);

    expect(text).toContain(`Read the reply: https://trailhand.test/g/${guide.slug}`);
  });

  test("keeps the outside booking out of the author's email", async () => {
    const { booking, author } = await replyToOutsideReview();

    const { text } = await receiveEmail(server, author.email);

    expect([booking.id, booking.reference].filter((value) => text.includes(value))).toEqual([]);
  });

  test("does not email the outside booking's own address", async () => {
    await replyToOutsideReview();

    expect(await receiveEmail(server, 'ida@example.com')).toBeUndefined();
  });

  test('refuses a second reply', async () => {
    const { guide, review } = await createReview(server);
    await postReply(guide, review);

    const { body } = await postReply(guide, review).expect(409);

    expect(body.error.code).toBe('already_replied');
  });

  test('returns 404 to another guide', async () => {
    const { review } = await createReview(server);

    await postReply(await createGuide(server), review).expect(404);
  });

  test('refuses a reply of 1,001 characters', async () => {
    const { guide, review } = await createReview(server);

    const { body } = await postReply(guide, review, 'x'.repeat(1001)).expect(400);

    expect(body.error.fields.text).toMatchObject({ code: 'too_long', limit: 1000 });
  });
});

describe('listing reviews', () => {
  async function createGuideWithRatings(ratings) {
    const guide = await createGuide(server);
    for (const rating of ratings) await createReview(server, { guide, rating });
    return guide;
  }

  const listRatings = (page) => page.items.map(({ rating }) => rating);

  test.each([
    ['Jo Park', 'Jo P.'],
    ['Mary Ann de la cruz', 'Mary C.'],
    ['Cher', 'Cher'],
    ['', 'A guest'],
  ])('shows the author "%s" as "%s"', async (displayName, expectedName) => {
    const { guide, client } = await createReview(server);
    await server.queryRows('UPDATE users SET display_name = $2 WHERE id = $1', [
      client.id,
      displayName,
    ]);

    const { body } = await server.api.get(`/guides/${guide.slug}/reviews`).expect(200);

    expect(body.items[0].author_name).toBe(expectedName);
  });

  test('pages from the newest review to the oldest', async () => {
    const guide = await createGuideWithRatings([1, 2, 3]);
    const path = `/guides/${guide.slug}/reviews`;

    const { body: firstPage } = await server.api.get(path, { limit: 2 });
    const { body: lastPage } = await server.api.get(path, { cursor: firstPage.next_cursor });

    expect([listRatings(firstPage), listRatings(lastPage)]).toEqual([[3, 2], [1]]);
  });

  test('counts the reviews of each rating', async () => {
    const guide = await createGuideWithRatings([5, 3, 5]);

    const { body } = await guide.api.get('/me/reviews').expect(200);

    expect(body.rating_breakdown.map((entry) => entry.review_count)).toEqual([2, 0, 1, 0, 0]);
  });

  test('filters by rating', async () => {
    const guide = await createGuideWithRatings([5, 3]);

    const { body } = await server.api.get(`/guides/${guide.slug}/reviews`, { rating: 3 });

    expect(listRatings(body)).toEqual([3]);
  });

  test('omits a hidden review', async () => {
    const { guide } = await createReview(server);
    await server.queryRows('UPDATE reviews SET hidden_at = created_at');

    const { body } = await server.api.get(`/guides/${guide.slug}/reviews`);

    expect(body.items).toEqual([]);
  });

  test('omits the reviews of a user whom the viewer blocked', async () => {
    const { guide, client } = await createReview(server);
    const viewer = await createClient(server);
    await blockUser(server, viewer, client);

    const { body } = await viewer.api.get(`/guides/${guide.slug}/reviews`);

    expect(body.items).toEqual([]);
  });
});
