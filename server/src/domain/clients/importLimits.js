import { ApiError } from '../errors.js';
import { addMilliseconds, DAY_MS } from '../time.js';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
export const MAX_ROW_COUNT = 5000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_DRAFT_COUNT = 5;
export const DRAFT_LIFETIME_MS = DAY_MS;
const UNDO_PERIOD_MS = 7 * DAY_MS;

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    const message = `file has ${byteCount} bytes, more than ${MAX_FILE_BYTES}`;
    throw new ApiError('import_file_too_large', message, { limit: MAX_FILE_BYTES });
  }
}

export function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    const message = `file has more than ${MAX_ROW_COUNT} rows`;
    throw new ApiError('import_too_many_rows', message, { limit: MAX_ROW_COUNT });
  }
}

export function createUnpackedSizeError() {
  const message = `file exceeds ${MAX_UNPACKED_BYTES} bytes or ${MAX_COLUMN_COUNT} columns unpacked`;
  return new ApiError('import_content_too_large', message, { limit: MAX_UNPACKED_BYTES });
}

export function getUndoDeadline(committedImport) {
  return addMilliseconds(committedImport.committed_at, UNDO_PERIOD_MS);
}
