import { apiClient } from './client';

const BYTE_ORDER_MARK = '\uFEFF';

/** @returns {Promise<string>} */
export async function getCsv(path, params) {
  const text = await apiClient.get(path, { params, responseType: 'text' });
  // Some network stacks drop the mark while decoding, and Excel needs it to read UTF-8.
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}
