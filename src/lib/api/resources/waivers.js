import { apiClient } from '../client';
import { getCsv } from '../csv';

/** @returns {Promise<import('../types').components['schemas']['Booking']>} */
export function removeBookingGuest({ bookingId, guestId }) {
  return apiClient.delete(`/bookings/${bookingId}/guests/${guestId}`);
}

/** @returns {Promise<import('../types').components['schemas']['Booking']>} */
export function confirmBookingGuests(bookingId) {
  return apiClient.post(`/bookings/${bookingId}/confirm-guests`);
}

/** @param {{ package_id?: string, slot_id?: string }} params */
export function getWaiversCsv(params) {
  return getCsv('/me/waivers.csv', params);
}
