import { apiClient } from '../client';
import { postPhoto } from '../photoUpload';

/** @typedef {import('../types').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OwnGuideProfile']>} */
export function getOwnGuideProfile() {
  return apiClient.get('/me/guide-profile');
}

/**
 * @param {Schemas['GuideProfileInput']} input
 * @returns {Promise<Schemas['OwnGuideProfile']>}
 */
export function saveGuideProfile(input) {
  return apiClient.put('/me/guide-profile', input);
}

/** @returns {Promise<Schemas['OwnGuideProfile']>} */
export function uploadProfilePhoto(file) {
  return postPhoto('/me/guide-profile/photo', file);
}

export function deleteProfilePhoto() {
  return apiClient.delete('/me/guide-profile/photo');
}

export function markLinkShared() {
  return apiClient.put('/me/guide-profile/link-shared');
}

/** @returns {Promise<Schemas['SlugAvailability']>} */
export function checkSlug(slug) {
  return apiClient.get('/slug-availability', { params: { slug } });
}

/** @returns {Promise<Schemas['TimeZoneList']>} */
export function listTimeZones() {
  return apiClient.get('/time-zones');
}

/** @returns {Promise<Schemas['TimeZoneLookup']>} */
export function lookUpTimeZone({ lat, lng }) {
  return apiClient.get('/time-zones/lookup', { params: { lat, lng } });
}

/** @returns {Promise<Schemas['PayoutOnboarding']>} */
export function startPayoutOnboarding() {
  return apiClient.post('/me/payout-onboarding');
}
