import { apiClient } from '../client';
import { getCsv } from '../csv';

/** @typedef {import('../types').components['schemas']['Sales']} Sales */
/** @typedef {import('../types').components['schemas']['DueBooking']} DueBooking */

/** @returns {Promise<Sales>} */
export function getSales({ from, to, cursor }) {
  return apiClient.get('/me/sales', { params: { from, to, cursor } });
}

/** @returns {Promise<{ items: DueBooking[], next_cursor: string | null }>} */
export function listDueBookings({ cursor }) {
  return apiClient.get('/me/sales/due', { params: { cursor } });
}

/** @returns {Promise<string>} */
export function getSalesCsv({ from, to }) {
  return getCsv('/me/sales.csv', { from, to });
}
