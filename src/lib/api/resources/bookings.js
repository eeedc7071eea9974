import { apiClient, createIdempotentConfig, createSelectionConfig } from '../client';

/** @typedef {import('../types').components['schemas']['Booking']} Booking */

/** @returns {Promise<Booking>} */
export function getBooking(bookingId) {
  return apiClient.get(`/bookings/${bookingId}`);
}

/**
 * @param {{ role: 'client' | 'guide', status?: string, q?: string, cursor?: string }} params
 * @returns {Promise<import('../types').components['schemas']['BookingPage']>}
 */
export function listBookings(params) {
  return apiClient.get('/me/bookings', { params });
}

/** @returns {Promise<string>} The text of an iCalendar file. */
export function getBookingCalendarFile(bookingId) {
  return apiClient.get(`/bookings/${bookingId}/calendar.ics`);
}

/** @returns {Promise<import('../types').components['schemas']['SlotChoicePage']>} */
export function listMoveTargets(bookingId) {
  return apiClient.get(`/bookings/${bookingId}/slots`);
}

/** @returns {Promise<import('../types').components['schemas']['BookingChangePreview']>} */
export function previewBookingChange(bookingId, change) {
  return apiClient.get(`/bookings/${bookingId}/change-preview`, createSelectionConfig(change));
}

/** @returns {Promise<Booking>} */
export function changeBooking({ bookingId, ...change }, idempotencyKey) {
  return apiClient.patch(`/bookings/${bookingId}`, change, createIdempotentConfig(idempotencyKey));
}

/**
 * Returns the call for the endpoint `action` of a booking. Its input is `bookingId` and the fields
 * of the request body.
 *
 * @returns {(input: { bookingId: string }, idempotencyKey: string) => Promise<Booking>}
 */
function createActionCall(action, method = 'post') {
  return ({ bookingId, ...body }, idempotencyKey) =>
    apiClient[method](
      `/bookings/${bookingId}/${action}`,
      body,
      createIdempotentConfig(idempotencyKey),
    );
}

export const approveBooking = createActionCall('approve');
export const declineBooking = createActionCall('decline');
export const withdrawBooking = createActionCall('withdraw');
export const cancelBooking = createActionCall('cancel');
export const refundBooking = createActionCall('refund');
export const recordPayment = createActionCall('payments');
export const writeOffBooking = createActionCall('write-off');
export const undoWriteOff = createActionCall('undo-write-off');
export const setAttendance = createActionCall('attendance', 'put');
