import { apiClient } from '../client';

/** @typedef {import('../types').components['schemas']['PackageCardPage']} PackageCardPage */
/** @typedef {import('../types').components['schemas']['PackageClusterList']} PackageClusterList */
/** @typedef {import('../types').components['schemas']['PackageSearchPage']} PackageSearchPage */
/** @typedef {import('../types').components['schemas']['PackageSlotList']} PackageSlotList */

/** @returns {Promise<PackageSearchPage>} */
export function searchPackages(params) {
  return apiClient.get('/packages', { params });
}

/** @returns {Promise<PackageClusterList>} */
export function listPackageClusters(params) {
  return apiClient.get('/package-clusters', { params });
}

/** @returns {Promise<PackageSlotList>} */
export function listPackageSlots(packageId, { from, to }) {
  return apiClient.get(`/packages/${packageId}/slots`, { params: { from, to } });
}

/** @returns {Promise<PackageCardPage>} */
export function listAlternatives(packageId, { date, partySize }) {
  const params = { date, party_size: partySize };
  return apiClient.get(`/packages/${packageId}/alternatives`, { params });
}
