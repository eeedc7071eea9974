import { apiClient, createIdempotentConfig, createSelectionConfig } from '../client';

/** @returns {Promise<import('../types').components['schemas']['Quote']>} */
export function getQuote(slotId, params) {
  return apiClient.get(`/slots/${slotId}/quote`, createSelectionConfig(params));
}

/** @returns {Promise<{ items: import('../types').components['schemas']['CheckoutInProgress'][] }>} */
export function listCheckoutsInProgress() {
  return apiClient.get('/me/checkouts');
}

/** @returns {Promise<import('../types').components['schemas']['Checkout']>} */
export function createCheckout(input, idempotencyKey) {
  return apiClient.post('/checkouts', input, createIdempotentConfig(idempotencyKey));
}

/**
 * Safe to repeat. Resolves to null while the gateway has not given its outcome.
 *
 * @returns {Promise<import('../types').components['schemas']['Booking'] | null>}
 */
export async function completeCheckout(checkoutId) {
  const config = createIdempotentConfig(checkoutId);
  const body = await apiClient.post('/bookings', { checkout_id: checkoutId }, config);
  return body.id ? body : null;
}
