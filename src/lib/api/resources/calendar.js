import { apiClient, createIdempotentConfig } from '../client';
import { ignoreNotFound } from '../errors';

/** @typedef {import('../types').components['schemas']['Agenda']} Agenda */
/** @typedef {import('../types').components['schemas']['CalendarMonth']} CalendarMonth */
/** @typedef {import('../types').components['schemas']['Cancellation']} Cancellation */
/** @typedef {import('../types').components['schemas']['DayCancellation']} DayCancellation */
/** @typedef {import('../types').components['schemas']['GuideSlot']} GuideSlot */
/** @typedef {import('../types').components['schemas']['SlotRecipients']} SlotRecipients */
/** @typedef {import('../types').components['schemas']['TimeBlock']} TimeBlock */

/** @returns {Promise<Agenda>} */
export function getAgenda({ from, to }) {
  return apiClient.get('/me/calendar/agenda', { params: { from, to } });
}

/** @returns {Promise<CalendarMonth>} */
export function getCalendarMonth(month) {
  return apiClient.get('/me/calendar/month', { params: { month } });
}

/** @returns {Promise<{ items: string[] }>} */
export function listBookedDates({ from, to }) {
  return apiClient.get('/me/calendar/booked-dates', { params: { from, to } });
}

/** @returns {Promise<DayCancellation>} */
export function getDayCancellation(date, { includeUnderWay }) {
  const params = { include_under_way: includeUnderWay };
  return apiClient.get(`/me/calendar/${date}/cancellation`, { params });
}

/** @returns {Promise<DayCancellation>} */
export function cancelDay(date, { message, includeUnderWay }) {
  const body = { message, include_under_way: includeUnderWay };
  return apiClient.post(`/me/calendar/${date}/cancel`, body);
}

/** @returns {Promise<TimeBlock & { bookings: GuideSlot['bookings'] }>} */
export function createTimeBlock(timeBlock) {
  return apiClient.post('/time-blocks', timeBlock);
}

export function deleteTimeBlock(timeBlockId) {
  return apiClient.delete(`/time-blocks/${timeBlockId}`).catch(ignoreNotFound);
}

/** @returns {Promise<GuideSlot>} */
export function createSlot({ packageId, ...slot }) {
  return apiClient.post(`/packages/${packageId}/slots`, slot);
}

/** @returns {Promise<GuideSlot>} */
export function getSlot(slotId) {
  return apiClient.get(`/slots/${slotId}`);
}

/** @returns {Promise<GuideSlot>} */
export function updateSlot(slotId, changes) {
  return apiClient.patch(`/slots/${slotId}`, changes);
}

/** @returns {Promise<GuideSlot>} */
export function runSlot(slotId) {
  return apiClient.post(`/slots/${slotId}/run`);
}

/** @returns {Promise<SlotRecipients>} */
export function sendSlotMessage(slotId, message, idempotencyKey) {
  const config = createIdempotentConfig(idempotencyKey);
  return apiClient.post(`/slots/${slotId}/messages`, { message }, config);
}

/** @returns {Promise<Cancellation>} */
export function cancelSlot(slotId, { message }) {
  return apiClient.post(`/slots/${slotId}/cancel`, { message });
}
