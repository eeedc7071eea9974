import { apiClient, createIdempotentConfig } from './client';

/** @typedef {import('./types').components['schemas']['Booking']} Booking */
/** @typedef {import('./types').components['schemas']['OutsideBookingInput']} OutsideBookingInput */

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
