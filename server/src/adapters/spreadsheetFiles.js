import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import chardet from 'chardet';
import { parse } from 'csv-parse/sync';
import { Unzip, UnzipInflate } from 'fflate';
import iconv from 'iconv-lite';
import readExcelFile from 'read-excel-file/node';
import { countHeadings, findTable } from '../domain/clients/importColumns.js';
import {
  assertRowCount,
  createUnpackedSizeError,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from '../domain/clients/importLimits.js';
import { ApiError } from '../domain/errors.js';
import { MINUTE_MS } from '../domain/time.js';

const ZIP_SIGNATURE = 'PK\x03\x04';
const DELIMITERS = [',', ';', '\t', '|'];
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};
const SAMPLE_RECORD_COUNT = 30;
const MIN_ENCODING_CONFIDENCE = 50;
const UNZIP_CHUNK_BYTES = 4096;
// Titles and the header come on top of the rows that count.
const MAX_SHEET_ROW_COUNT = MAX_ROW_COUNT + SAMPLE_RECORD_COUNT + 1;

/** Excel stores a time of day as a date in 1899 or 1904, a moment short of the minute. */
function formatDateCell(date) {
  const text = new Date(Math.round(date / MINUTE_MS) * MINUTE_MS).toJSON() ?? '';
  return text < '1905' ? text.slice(11, 16) : text.slice(0, 16).replace('T00:00', '');
}

function cleanCell(cell) {
  if (typeof cell === 'number') return cell;
  if (cell instanceof Date) return formatDateCell(cell);
  return String(cell ?? '')
    .toWellFormed()
    .normalize()
    .replaceAll(/\r\n?/g, '\n')
    .replaceAll(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]|[^\P{Cc}\n\t]/gu, '')
    .replaceAll(/[^\S\n]/g, ' ')
    .trim()
    .replace(/^'(?=[=+\-@])|^="(.*)"$/, '$1');
}

/** Returns the row, or null for an empty one. */
function createRow(values, rowNumber) {
  if (values.findLastIndex(Boolean) >= MAX_COLUMN_COUNT) throw createUnpackedSizeError();
  const cells = values.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
  return cells.some((cell) => cell !== '') ? { row_number: rowNumber, cells } : null;
}

/** The separator that reveals the most headings, and then the most cells. */
function chooseDelimiter(text) {
  const scores = DELIMITERS.map((delimiter) => {
    const options = { delimiter, to: SAMPLE_RECORD_COUNT, skip_records_with_error: true };
    const records = parse(text, { ...CSV_OPTIONS, ...options, skip_empty_lines: true });
    const rows = records.map((record) => record.slice(0, MAX_COLUMN_COUNT));
    const headingCount = Math.max(0, ...rows.map(countHeadings));
    return headingCount * SAMPLE_RECORD_COUNT * MAX_COLUMN_COUNT + rows.flat().length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** chardet alone takes English UTF-8 for Latin-1, and guesses at random for a short file. */
function getEncoding(bytes) {
  if (isUtf8(bytes)) return 'utf8';
  const [{ name, confidence } = {}] = chardet.analyse(bytes);
  return confidence >= MIN_ENCODING_CONFIDENCE ? name : 'windows-1252';
}

function readCsvSheets(bytes) {
  const text = iconv.decode(bytes, getEncoding(bytes));
  if (/\0|^%PDF|^\s*[<{]/.test(text)) throw new Error('the content is not delimited text');
  let rowCount = 0;
  let rowNumber = 0;
  const rows = parse(text, {
    ...CSV_OPTIONS,
    delimiter: chooseDelimiter(text),
    on_record(record) {
      const row = createRow(record, (rowNumber += 1));
      if (row && (rowCount += 1) > MAX_SHEET_ROW_COUNT) assertRowCount(rowCount);
      return row;
    },
  });
  return [{ name: '', rows }];
}

/** Counts the bytes as they inflate, since the sizes that an archive declares may be wrong. */
function assertUnpackedSize(bytes) {
  let byteCount = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => (byteCount += chunk?.length ?? 0);
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += UNZIP_CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + UNZIP_CHUNK_BYTES));
    if (byteCount > MAX_UNPACKED_BYTES) throw createUnpackedSizeError();
  }
}

async function readXlsxSheets(bytes) {
  assertUnpackedSize(bytes);
  return (await readExcelFile(bytes)).map(({ sheet, data }) => {
    const rows = data.map((values, index) => createRow(values, index + 1)).filter(Boolean);
    if (rows.length > MAX_SHEET_ROW_COUNT) assertRowCount(rows.length);
    return { name: String(cleanCell(sheet)), rows };
  });
}

async function readRawSheets(bytes) {
  try {
    const isXlsx = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
    return isXlsx ? await readXlsxSheets(bytes) : readCsvSheets(bytes);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') {
      const details = { row_number: error.records + 1 };
      const message = `a quotation mark in row ${details.row_number} is never closed`;
      throw new ApiError('import_quote_unclosed', message, details);
    }
    throw new ApiError('import_file_unreadable', `file is not CSV or XLSX: ${error.message}`);
  }
}

/**
 * Reads the tables of a CSV or XLSX file. Sheets without a known heading are left out when
 * another has one.
 * @returns {Promise<import('../domain/clients/importColumns.js').Sheet[]>}
 */
export async function readSpreadsheet(path) {
  const bytes = await readFile(path);
  const tables = (bytes.length > 0 ? await readRawSheets(bytes) : [])
    .filter((sheet) => sheet.rows.length > 0)
    .map((sheet) => findTable(sheet.name, sheet.rows))
    .filter((table) => table.rows.length > 0);
  if (tables.length === 0) throw new ApiError('import_file_empty', 'file has no rows of data');

  const namedTables = tables.filter((table) => countHeadings(table.headings) > 0);
  const sheets = namedTables.length > 0 ? namedTables : tables;
  assertRowCount(sheets.reduce((count, sheet) => count + sheet.rows.length, 0));
  return sheets;
}
