import { apiClient } from '../client';

/** @typedef {import('../types').components['schemas']['NotificationPage']} NotificationPage */
/** @typedef {import('../types').components['schemas']['InboxCounts']} InboxCounts */
/** @typedef {import('../types').components['schemas']['DeviceToken']} DeviceToken */

/** @returns {Promise<NotificationPage>} */
export function listNotifications(params) {
  return apiClient.get('/me/notifications', { params });
}

/** @returns {Promise<InboxCounts>} */
export function getInboxCounts(role) {
  return apiClient.get('/me/inbox-counts', { params: { role } });
}

export function markNotificationRead(notificationId) {
  return apiClient.post(`/me/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead(role) {
  return apiClient.post('/me/notifications/read', undefined, { params: { role } });
}

/** @param {DeviceToken} deviceToken */
export function registerDeviceToken(deviceToken) {
  return apiClient.put('/me/device-token', deviceToken);
}
