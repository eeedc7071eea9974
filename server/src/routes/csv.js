import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

const CSV_OPTIONS = {
  header: true,
  // Excel reads a file without the byte-order mark in the system's legacy encoding.
  bom: true,
  escape_formulas: true,
  record_delimiter: 'windows',
  // With CRLF as the record delimiter, a lone CR or LF would otherwise stay unquoted.
  quoted_match: /[\r\n]/,
};

/** Streams `rows`, an iterable of records with the keys of `columns`, as a download. */
export async function sendCsv(res, columns, { fileName, rows }) {
  res.attachment(fileName);
  try {
    await pipeline(rows, stringify({ ...CSV_OPTIONS, columns }), res);
  } catch (error) {
    // A reader that disconnects is not a failure of the server.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
