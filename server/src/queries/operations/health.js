import { queryRow } from '../../database/rows.js';

export async function pingDatabase(connection) {
  await connection.query('SELECT 1');
}

export function findDatabaseLocale(connection) {
  return queryRow(
    connection,
    `SELECT pg_encoding_to_char(encoding) AS encoding, datctype AS locale
     FROM pg_database WHERE datname = current_database()`,
  );
}

/** Applies lower(), whose result depends on the database's locale. */
export async function convertToLowerCase(connection, text) {
  return (await queryRow(connection, 'SELECT lower($1) AS text', [text])).text;
}
