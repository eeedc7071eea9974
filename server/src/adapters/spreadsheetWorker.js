import { ApiError } from '../domain/errors.js';
import { readSpreadsheet } from './spreadsheetFiles.js';

export { readImportRows } from '../domain/clients/importRows.js';

/** An error loses its class on the way to the main thread, so a refusal is returned instead. */
export async function readSheets(path) {
  try {
    return { sheets: await readSpreadsheet(path) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}
