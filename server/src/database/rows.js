import pg from 'pg';
import { prepareStatement } from './statements.js';

const quoteIdentifier = pg.escapeIdentifier;

function listDefinedEntries(values) {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

/** The quoted names of the columns to which `values` gives a value. */
export function listDefinedColumns(values) {
  return listDefinedEntries(values).map(([column]) => quoteIdentifier(column));
}

/** Returns the first row of the result, or undefined. */
export async function queryRow(connection, query, parameters) {
  return (await connection.query(query, parameters)).rows[0];
}

export async function queryRows(connection, query, parameters) {
  return (await connection.query(query, parameters)).rows;
}

/**
 * @typedef {object} WriteOptions
 * @property {boolean} [isPrepared] For a frequent write whose columns a request cannot choose.
 * @property {string} [returnedColumns] An SQL list, for a caller that does not need the whole row.
 */

function writeRow(connection, statement, entries, options = {}) {
  const { isPrepared = false, returnedColumns = '*' } = options;
  const text = `${statement} RETURNING ${returnedColumns}`;
  const values = entries.map(([, value]) => value);
  return queryRow(connection, isPrepared ? prepareStatement(text, values) : { text, values });
}

/**
 * Inserts `values`, keyed by column name, and returns the row. Undefined means the default.
 * @param {WriteOptions} [options]
 */
export function insertRow(connection, table, values, options) {
  const entries = listDefinedEntries(values);
  const columns = listDefinedColumns(values);
  const placeholders = entries.map((entry, index) => `$${index + 1}`);
  const text = `INSERT INTO ${quoteIdentifier(table)} (${columns}) VALUES (${placeholders})`;
  return writeRow(connection, text, entries, options);
}

/**
 * Sets `values` on the row with the given key, such as `{ id }`. Undefined means unchanged.
 * @param {WriteOptions} [options]
 */
export function updateRow(connection, table, key, values, options) {
  const [[keyColumn, keyValue]] = Object.entries(key);
  // Assigning the key to itself keeps the statement valid when nothing else changes.
  const entries = [[keyColumn, keyValue], ...listDefinedEntries(values)];
  const assignments = entries.map(
    ([column], index) => `${quoteIdentifier(column)} = $${index + 1}`,
  );
  const text = `UPDATE ${quoteIdentifier(table)} SET ${assignments} WHERE ${assignments[0]}`;
  return writeRow(connection, text, entries, options);
}
