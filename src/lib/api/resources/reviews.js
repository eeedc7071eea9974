import { apiClient } from '../client';

/** @typedef {import('../types').components['schemas']['Review']} Review */
/** @typedef {import('../types').components['schemas']['ReviewPage']} ReviewPage */
/** @typedef {import('../types').components['schemas']['ReviewEligibility']} ReviewEligibility */
/** @typedef {import('../types').components['schemas']['ReviewInvite']} ReviewInvite */

const getInvitePath = (inviteToken) => `/review-invites/${encodeURIComponent(inviteToken)}`;

/** @returns {Promise<ReviewPage>} */
export function listGuideReviews(slug, params) {
  return apiClient.get(`/guides/${encodeURIComponent(slug)}/reviews`, { params });
}

/** @returns {Promise<ReviewPage>} */
export function listOwnReviews(params) {
  return apiClient.get('/me/reviews', { params });
}

/** @returns {Promise<ReviewEligibility>} */
export function getReviewEligibility({ bookingId, inviteToken }) {
  return apiClient.get(
    inviteToken ? getInvitePath(inviteToken) : `/bookings/${bookingId}/review-eligibility`,
  );
}

/** @returns {Promise<Review>} */
export function createReview({ bookingId, inviteToken }, { rating, text }) {
  const subjectPath = inviteToken ? getInvitePath(inviteToken) : `/bookings/${bookingId}`;
  return apiClient.post(`${subjectPath}/review`, { rating, text });
}

/** @returns {Promise<Review>} */
export function replyToReview({ reviewId, text }) {
  return apiClient.post(`/reviews/${reviewId}/reply`, { text });
}

/** @returns {Promise<import('../types').components['schemas']['UnreviewedBookingPage']>} */
export function listUnreviewedBookings(params) {
  return apiClient.get('/me/unreviewed-bookings', { params });
}

/** @returns {Promise<ReviewInvite>} */
export function inviteBookingClient(bookingId) {
  return apiClient.post(`/bookings/${bookingId}/review-invites`);
}

/** @returns {Promise<ReviewInvite>} */
export function inviteByPhone({ phone, trip }) {
  return apiClient.post('/review-invites', { phone, trip });
}
