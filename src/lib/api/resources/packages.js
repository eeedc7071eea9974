import { apiClient, createIdempotentConfig } from '../client';
import { ignoreNotFound } from '../errors';
import { postPhoto } from '../photoUpload';

/** @typedef {import('../types').components['schemas']} Schemas */

const OWN_PACKAGE_PAGE_SIZE = 100;

/** @returns {Promise<Schemas['OwnPackageList']>} */
export function listOwnPackages(cursor) {
  return apiClient.get('/me/packages', { params: { cursor, limit: OWN_PACKAGE_PAGE_SIZE } });
}

/** @returns {Promise<Schemas['PackageDetail']>} */
export function getPackage(packageId, params) {
  return apiClient.get(`/packages/${packageId}`, { params });
}

/**
 * @param {Schemas['NewPackage']} input
 * @returns {Promise<Schemas['Package']>}
 */
export function createPackage(input, idempotencyKey) {
  return apiClient.post('/packages', input, createIdempotentConfig(idempotencyKey));
}

/**
 * @param {Schemas['PackageInput']} input
 * @returns {Promise<Schemas['Package']>}
 */
export function updatePackage(packageId, input) {
  return apiClient.patch(`/packages/${packageId}`, input);
}

/** @returns {Promise<Schemas['Package']>} */
export function duplicatePackage(packageId, idempotencyKey) {
  const config = createIdempotentConfig(idempotencyKey);
  return apiClient.post(`/packages/${packageId}/duplicate`, undefined, config);
}

export function deletePackage(packageId) {
  return apiClient.delete(`/packages/${packageId}`).catch(ignoreNotFound);
}

/** @returns {Promise<Schemas['CurrencyList']>} */
export function listCurrencies() {
  return apiClient.get('/currencies');
}

/** @returns {Promise<Schemas['PackagePhoto']>} */
export function uploadPackagePhoto({ packageId, id, position, file }, onProgress) {
  const params = { photo_id: id, position };
  return postPhoto(`/packages/${packageId}/photos`, file, { params, onProgress });
}

/** @returns {Promise<Schemas['PackagePhotoList']>} */
export function reorderPackagePhotos(packageId, photoIds) {
  return apiClient.put(`/packages/${packageId}/photo-order`, { photo_ids: photoIds });
}

export function deletePackagePhoto(packageId, photoId) {
  return apiClient.delete(`/packages/${packageId}/photos/${photoId}`).catch(ignoreNotFound);
}
