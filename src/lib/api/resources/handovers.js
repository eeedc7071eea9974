import { apiClient, createIdempotentConfig } from '../client';

/** @typedef {import('../types').components['schemas']['Handover']} Handover */
/** @typedef {import('../types').components['schemas']['HandoverList']} HandoverList */

/** @returns {Promise<import('../types').components['schemas']['HandoverOptions']>} */
export function getHandoverOptions({ bookingId, slotId }) {
  const params = { booking_id: bookingId, slot_id: slotId };
  return apiClient.get('/me/handover-options', { params });
}

/** @returns {Promise<HandoverList>} */
export function listHandovers(bookingId) {
  return apiClient.get('/me/handovers', { params: { booking_id: bookingId } });
}

/** @returns {Promise<HandoverList>} */
export function offerBookings(input) {
  return apiClient.post('/handovers', input);
}

/** @returns {Promise<Handover>} */
export function getHandover(handoverId) {
  return apiClient.get(`/handovers/${handoverId}`);
}

/**
 * @param {'accept' | 'decline' | 'withdraw'} action
 * @returns {Promise<Handover>}
 */
export function sendHandoverAction(handoverId, action, input) {
  return apiClient.post(`/handovers/${handoverId}/${action}`, input);
}

/** @returns {Promise<import('../types').components['schemas']['Checkout']>} */
export function createHandoverCheckout({ handoverId, ...input }, idempotencyKey) {
  const config = createIdempotentConfig(idempotencyKey);
  return apiClient.post(`/handovers/${handoverId}/checkouts`, input, config);
}
