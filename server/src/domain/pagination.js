import { createFieldError } from './errors.js';
import { isUuid } from './uuids.js';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const VALUE_VALIDATORS = {
  integer: Number.isSafeInteger,
  number: Number.isFinite,
  string: (value) => typeof value === 'string',
  timestamp: (value) => typeof value === 'string' && TIMESTAMP_PATTERN.test(value),
  uuid: isUuid,
};

export function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function parseCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    return null;
  }
}

/**
 * Returns the cursor's values, or an empty array for the first page.
 * @param {Array<keyof typeof VALUE_VALIDATORS>} valueTypes
 */
export function decodeCursor(cursor, valueTypes) {
  if (!cursor) return [];
  const values = parseCursor(cursor);
  const isValid =
    Array.isArray(values) &&
    values.length === valueTypes.length &&
    valueTypes.every((type, index) => VALUE_VALIDATORS[type](values[index]));
  if (!isValid) {
    throw createFieldError('cursor', 'invalid', 'cursor is not a next_cursor of this list');
  }
  return values;
}

/**
 * Builds `{ items, next_cursor }` from up to `limit + 1` rows; the extra row proves a next page.
 */
export function createPage(rows, limit, { getCursorValues, serializeRow }) {
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map((row) => serializeRow(row)),
    next_cursor: rows.length > limit ? encodeCursor(getCursorValues(pageRows.at(-1))) : null,
  };
}

/**
 * Yields every row of a list in batches, for an export. Each batch is its own call of
 * `listRows({ after, limit })`, so no connection is held while the reader is slow.
 */
export async function* generateBatches(limit, { getCursorValues, listRows }) {
  let after = [];
  while (after) {
    const rows = await listRows({ after, limit });
    yield rows;
    after = rows.length === limit ? getCursorValues(rows.at(-1)) : null;
  }
}
