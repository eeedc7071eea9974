import { apiClient, createIdempotentConfig } from '../client';

/** @returns {Promise<import('../types').components['schemas']['PaymentRequest']>} */
export function createPaymentRequest({ bookingId, ...body }, idempotencyKey) {
  const config = createIdempotentConfig(idempotencyKey);
  return apiClient.post(`/bookings/${bookingId}/payment-requests`, body, config);
}

/** @returns {Promise<import('../types').components['schemas']['Checkout']>} */
export function createBookingCheckout({ bookingId, ...body }, idempotencyKey) {
  const config = createIdempotentConfig(idempotencyKey);
  return apiClient.post(`/bookings/${bookingId}/checkouts`, body, config);
}

/** @returns {Promise<import('../types').components['schemas']['RefundPreview']>} */
export function previewRefund(bookingId, params) {
  return apiClient.get(`/bookings/${bookingId}/refund-preview`, { params });
}

/** @returns {Promise<import('../types').components['schemas']['PaymentDates']>} */
export function getPaymentDates(params) {
  return apiClient.get('/me/payment-dates', { params });
}
