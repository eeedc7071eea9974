import { createCompletedBooking } from '../support/bookingFactories.js';

/** The fixture of createCompletedBooking, with the client's 2-star `review`. */
export async function createReviewedBooking(server, options) {
  const fixture = await createCompletedBooking(server, options);
  const { body: review } = await fixture.client.api
    .post(`/bookings/${fixture.booking.id}/review`, { rating: 2, text: 'The boat leaked.' })
    .expect(201);
  return { ...fixture, review };
}

export function postReport(user, targetType, targetId, overrides = {}) {
  const input = { target_type: targetType, target_id: targetId, reason: 'spam', ...overrides };
  return user.api.post('/reports', input);
}

export async function readGuideProfile(server, guide) {
  const [profile] = await server.queryRows('SELECT * FROM guide_profiles WHERE user_id = $1', [
    guide.id,
  ]);
  return profile;
}
