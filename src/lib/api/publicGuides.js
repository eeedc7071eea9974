import { apiClient } from './client';

const getGuidePath = (slug) => `/guides/${encodeURIComponent(slug)}`;

/** @returns {Promise<{ items: import('./types').components['schemas']['GuideDirectoryEntry'][] }>} */
export function listGuides(params) {
  return apiClient.get('/guides', { params });
}

/** @returns {Promise<import('./types').components['schemas']['PublicGuide']>} */
export function getPublicGuide(slug) {
  return apiClient.get(getGuidePath(slug));
}

/** @returns {Promise<import('./types').components['schemas']['EndorsementState']>} */
export function setEndorsement({ slug, isEndorsed }) {
  const path = `${getGuidePath(slug)}/endorsement`;
  return isEndorsed ? apiClient.put(path) : apiClient.delete(path);
}
