import { apiClient } from '../client';

/** @typedef {import('../types').components['schemas']['CalendarFeed']} CalendarFeed */

/** @returns {Promise<CalendarFeed>} */
export function getCalendarFeed() {
  return apiClient.get('/me/calendar-feed');
}

/** @returns {Promise<CalendarFeed>} The only response that has the feed's `url`. */
export function createCalendarFeed() {
  return apiClient.post('/me/calendar-feed');
}

export function revokeCalendarFeed() {
  return apiClient.delete('/me/calendar-feed');
}
