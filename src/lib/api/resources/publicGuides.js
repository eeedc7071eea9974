import { apiClient } from '../client';

const getGuidePath = (slug) => `/guides/${encodeURIComponent(slug)}`;

/** @returns {Promise<{ items: import('../types').components['schemas']['GuideDirectoryEntry'][] }>} */
export function listGuides(params) {
  return apiClient.get('/guides', { params });
}

/** @returns {Promise<import('../types').components['schemas']['PublicGuide']>} */
export function getPublicGuide(slug) {
  return apiClient.get(getGuidePath(slug));
}

/** @returns {Promise<import('../types').components['schemas']['EndorsementState']>} */
export function setEndorsement({ slug, isEndorsed }) {
  const path = `${getGuidePath(slug)}/endorsement`;
  return isEndorsed ? apiClient.put(path) : apiClient.delete(path);
}

/** @returns {Promise<Uint8Array>} A PNG of the QR code of the guide's link. */
export async function getGuideQrImage(slug) {
  const path = `/g/${encodeURIComponent(slug)}/qr.png`;
  return new Uint8Array(await apiClient.get(path, { responseType: 'arraybuffer' }));
}

/** @returns {Promise<import('../types').components['schemas']['EndorserPage']>} */
export function listEndorsers(slug, params) {
  return apiClient.get(`${getGuidePath(slug)}/endorsers`, { params });
}

export function removeEndorser(endorserId) {
  return apiClient.delete(`/me/endorsers/${endorserId}`);
}
