import { apiClient, createIdempotentConfig, createSelectionConfig } from '../client';

/** @typedef {import('../types').components['schemas']['Booking']} Booking */
/** @typedef {import('../types').components['schemas']['OutsideBookingInput']} OutsideBookingInput */

/**
 * @param {OutsideBookingInput & { paid: boolean }} input
 * @returns {Promise<Booking>}
 */
export function createOutsideBooking(input, idempotencyKey) {
  return apiClient.post('/outside-bookings', input, createIdempotentConfig(idempotencyKey));
}

/**
 * @param {OutsideBookingInput} input
 * @returns {Promise<Booking>}
 */
export function updateOutsideBooking(bookingId, input) {
  return apiClient.patch(`/outside-bookings/${bookingId}`, input);
}

/** @returns {Promise<import('../types').components['schemas']['SlotChoicePage']>} */
export function listEntrySlots(packageId, params) {
  return apiClient.get(`/packages/${packageId}/entry-slots`, { params });
}

/** @returns {Promise<import('../types').components['schemas']['EntryPrice']>} */
export function getEntryPrice(packageId, params) {
  return apiClient.get(`/packages/${packageId}/entry-price`, createSelectionConfig(params));
}
