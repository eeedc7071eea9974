import { apiClient } from './client';

/** @typedef {import('./types').components['schemas']['NotificationPage']} NotificationPage */
/** @typedef {import('./types').components['schemas']['InboxCounts']} InboxCounts */
/** @typedef {import('./types').components['schemas']['DeviceToken']} DeviceToken */

/** @returns {Promise<NotificationPage>} */
export function listNotifications(cursor) {
  return apiClient.get('/me/notifications', { params: { cursor } });
}

/** @returns {Promise<InboxCounts>} */
export function getInboxCounts() {
  return apiClient.get('/me/inbox-counts');
}

export function markNotificationRead(notificationId) {
  return apiClient.post(`/me/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead() {
  return apiClient.post('/me/notifications/read');
}

/** @param {DeviceToken} deviceToken */
export function registerDeviceToken(deviceToken) {
  return apiClient.put('/me/device-token', deviceToken);
}
