import { apiClient } from './client';

/** @typedef {import('./types').components['schemas']['Sales']} Sales */
/** @typedef {import('./types').components['schemas']['DueBooking']} DueBooking */

const BYTE_ORDER_MARK = '\uFEFF';

/** @returns {Promise<Sales>} */
export function getSales({ from, to, cursor }) {
  return apiClient.get('/me/sales', { params: { from, to, cursor } });
}

/** @returns {Promise<{ items: DueBooking[], next_cursor: string | null }>} */
export function listDueBookings({ cursor }) {
  return apiClient.get('/me/sales/due', { params: { cursor } });
}

/** @returns {Promise<string>} */
export async function getSalesCsv({ from, to }) {
  const text = await apiClient.get('/me/sales.csv', { params: { from, to }, responseType: 'text' });
  // Some network stacks drop the mark while decoding, and Excel needs it to read UTF-8.
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}
