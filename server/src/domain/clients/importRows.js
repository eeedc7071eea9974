// Turns the cells of a sheet into the rows of a preview. It needs no database.

import { inferDecimalMark } from './importAmounts.js';
import { foldText, IMPORT_FIELDS } from './importColumns.js';
import { inferDateOrder, isAmbiguousDate, parseDate } from './importDates.js';
import {
  isBlank,
  readChannel,
  readDate,
  readEmail,
  readName,
  readPaid,
  readPartySize,
  readPhone,
  readText,
  readTime,
  readTotal,
} from './importFields.js';

const TOTAL_LABEL_PATTERN = /^(grand |sub ?)?(totals?|totale|sum|summe|gesamt)\b/i;
const CANCELLED_PATTERN = /^(cancel|declin|storn|annul|refunded|void)/i;

const EMPTY_BOOKING = {
  package_id: null,
  package_title: null,
  currency: null,
  local_date: null,
  local_time: null,
  party_size: null,
  amount_cents: null,
  paid_cents: null,
  paid_on: null,
  channel: '',
};

/**
 * @typedef {object} ImportSettings What was guessed or chosen for a draft.
 * @property {number} sheet_index
 * @property {string} phone_region
 * @property {Record<string, number>} columns The column index of each field that the file has.
 * @property {'month_first' | 'day_first' | null} date_order
 * @property {string | null} default_time
 * @property {[string, string][]} package_choices Pairs of a folded title and a package's id.
 * @property {Record<number, object>} fixes By row number: values by field, and `is_skipped`.
 */

export function createRowError(field, code, value, limit = null) {
  const text = String(value).slice(0, 100);
  return { field, code, value: text, limit, message: `${field} "${text}": ${code}` };
}

function getCellsByField({ cells }, columns) {
  const row = Object.fromEntries(
    IMPORT_FIELDS.map((field) => [field, cells[columns[field]] ?? '']),
  );
  const name = `${row.client_name} ${row.last_name}`.replaceAll(/\s+/g, ' ').trim();
  return { ...row, client_name: name };
}

/** A row of sums has a label or no text at all, and neither a date nor a way to reach anyone. */
function isTotalsRow({ cells }, fields) {
  const [firstText] = cells.filter((cell) => /\p{L}{2}/u.test(cell) && !/\d/.test(cell));
  const hasDetails = /\d/.test(fields.local_date) || /@/.test(fields.client_email);
  if (hasDetails || /\d/.test(fields.client_phone)) return false;
  if (firstText) return TOTAL_LABEL_PATTERN.test(firstText);
  return fields.client_name === '' && fields.package === '';
}

/** True for a row whose only values are in columns that are not imported. */
function isUnusedRow(fields, columns) {
  return 'client_name' in columns && Object.values(fields).every((cell) => cell === '');
}

function createPackageMatcher(packages, packageChoices) {
  const packagesById = new Map(packages.map((tripPackage) => [tripPackage.id, tripPackage]));
  const idsByTitle = new Map(packageChoices);
  const titles = packages.map((tripPackage) => foldText(tripPackage.title));

  return (cells) => {
    const title = foldText(cells.package);
    const chosenPackage = packagesById.get(cells.package_id ?? idsByTitle.get(title));
    if (chosenPackage) return chosenPackage;
    const matches = packages.filter((_, index) => cells.package === '' || titles[index] === title);
    const candidates = matches.length > 1 ? matches.filter(({ active }) => active) : matches;
    return candidates.length === 1 ? candidates[0] : null;
  };
}

function readMoney(row, tripPackage, partySize, format) {
  const { currency } = tripPackage;
  const totalCents = readTotal(row, { tripPackage, partySize }, format);
  const paidCents = readPaid(row, { currency, totalCents }, format);
  const hasPaymentDate = paidCents > 0 && !isBlank(row.cells.paid_on);
  const paidOn = hasPaymentDate ? readDate(row, 'paid_on', format) : null;
  return {
    currency,
    amount_cents: totalCents,
    paid_cents: paidCents,
    paid_on: paidOn > format.today ? row.reject('paid_on', 'date_in_future') : paidOn,
  };
}

function readBooking(row, format) {
  const tripPackage =
    format.findPackage(row.cells) ??
    row.reject('package', row.cells.package === '' ? 'required' : 'invalid');
  const booking = {
    package_id: tripPackage?.id ?? null,
    package_title: tripPackage?.title ?? null,
    local_date: readDate(row, 'local_date', format),
    local_time: readTime(row, tripPackage, format),
    party_size: readPartySize(row, format),
    channel: readChannel(row) ?? '',
  };
  if (!tripPackage) return booking;
  return { ...booking, ...readMoney(row, tripPackage, booking.party_size, format) };
}

/** Among bookings, a row is only a client when it has contact details and nothing of a trip. */
function isBookingRow(cells, columns) {
  if (!('local_date' in columns || 'package' in columns)) return false;
  const hasTrip = ['local_date', 'package', 'amount', 'paid'].some((field) => cells[field] !== '');
  return hasTrip || (cells.client_email === '' && cells.client_phone === '');
}

function getRowStatus(cells, errors) {
  if (cells.is_skipped ?? CANCELLED_PATTERN.test(cells.status)) return 'skipped';
  return errors.length > 0 ? 'invalid' : 'ready';
}

function readRow({ sheetRow, cells, isFixed }, format) {
  const errors = [];
  function reject(field, code, limit) {
    errors.push(createRowError(field, code, cells[field], limit));
    return null;
  }
  const row = { cells, reject };

  // An unquoted separator inside a value shifts the cells after it.
  const extraCell = sheetRow.cells.slice(format.columnCount).find((cell) => cell !== '');
  if (extraCell && !isFixed) errors.push(createRowError('row', 'extra_cells', extraCell));

  const isBooking = isBookingRow(cells, format.columns);
  const values = {
    client_name: readName(row),
    client_email: readEmail(row),
    client_phone: readPhone(row, format.phoneRegion),
    ...EMPTY_BOOKING,
    ...(isBooking && readBooking(row, format)),
    note: readText(row, 'note') ?? '',
  };
  return {
    row_number: sheetRow.row_number,
    kind: isBooking ? 'booking' : 'client',
    status: getRowStatus(cells, errors),
    ...values,
    errors,
  };
}

/** Each date column can prove the order, since one program wrote them all. */
function readDateFormat(fileRows, settings, timeZone) {
  const dateCells = fileRows.flatMap(({ fields }) => [fields.local_date, fields.paid_on]);
  const readings = [...new Set(dateCells)].map((cell) => ({ cell, ...parseDate(cell, timeZone) }));
  const example = readings.find(isAmbiguousDate);
  return {
    date_order: settings.date_order ?? inferDateOrder(readings),
    ambiguous_date: example
      ? { text: example.cell, month_first: example.month_first, day_first: example.day_first }
      : null,
  };
}

/**
 * @param {object} input
 * @param {import('./importColumns.js').Sheet} input.sheet
 * @param {ImportSettings} input.settings
 * @param {object[]} input.packages Rows of listImportPackages.
 * @returns {{ rows: object[], date_order: string | null, ambiguous_date: object | null }}
 */
export function readImportRows({ sheet, settings, packages, timeZone, today }) {
  const { columns, fixes } = settings;
  const fileRows = sheet.rows
    .map((sheetRow) => ({ sheetRow, fields: getCellsByField(sheetRow, columns) }))
    .filter(
      ({ sheetRow, fields }) => !isTotalsRow(sheetRow, fields) && !isUnusedRow(fields, columns),
    );
  const dateFormat = readDateFormat(fileRows, settings, timeZone);
  const amountCells = fileRows.flatMap(({ fields }) => [fields.amount, fields.paid, fields.due]);
  const format = {
    columns,
    columnCount: sheet.headings.length,
    dateOrder: dateFormat.date_order,
    decimalMark: inferDecimalMark(amountCells),
    defaultTime: settings.default_time,
    phoneRegion: settings.phone_region,
    findPackage: createPackageMatcher(packages, settings.package_choices),
    timeZone,
    today,
  };
  const rows = fileRows.map(({ sheetRow, fields }) => {
    const fix = fixes[sheetRow.row_number];
    return readRow({ sheetRow, cells: { ...fields, ...fix }, isFixed: Boolean(fix) }, format);
  });
  return { ...dateFormat, rows };
}
