import { createReview } from '../support/reviewFactories.js';

export function createTwoStarReview(server, options) {
  return createReview(server, { ...options, rating: 2, text: 'The boat leaked.' });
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
