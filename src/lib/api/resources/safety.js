import { apiClient } from '../client';

/** @typedef {import('../types').components['schemas']['ReportInput']} ReportInput */
/** @typedef {import('../types').components['schemas']['BlockedUserPage']} BlockedUserPage */
/** @typedef {import('../types').components['schemas']['DeletionBlockers']} DeletionBlockers */

/** @param {ReportInput} report */
export function createReport(report) {
  return apiClient.post('/reports', report);
}

/** @returns {Promise<BlockedUserPage>} */
export function listBlockedUsers(cursor) {
  return apiClient.get('/me/blocked-users', { params: { cursor } });
}

export function blockUser(userId) {
  return apiClient.put(`/me/blocked-users/${userId}`);
}

export function unblockUser(userId) {
  return apiClient.delete(`/me/blocked-users/${userId}`);
}

/** @returns {Promise<DeletionBlockers>} */
export function getDeletionBlockers() {
  return apiClient.get('/me/deletion-blockers');
}

export function deleteAccount() {
  return apiClient.delete('/me');
}
