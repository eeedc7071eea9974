import { getUndoDeadline } from '../../domain/clients/importLimits.js';
import { IMPORT_FIELDS } from '../../domain/clients/importColumns.js';

const ROW_STATUSES = ['ready', 'invalid', 'duplicate', 'skipped'];
const MAX_SAMPLE_LENGTH = 100;

/** The `ImportSummary` schema. */
export function serializeImportSummary(row, now) {
  const undoDeadline = row.status === 'committed' ? getUndoDeadline(row) : null;
  return {
    id: row.id,
    status: row.status,
    file_name: row.file_name,
    booking_count: row.booking_count,
    client_count: row.client_count,
    kept_booking_count: row.kept_booking_count,
    created_at: row.committed_at ?? row.created_at,
    undo_until: undoDeadline > now ? undoDeadline : null,
  };
}

function serializeColumn(sheet, columns, index) {
  const sample = sheet.rows.find((row) => (row.cells[index] ?? '') !== '')?.cells[index] ?? '';
  return {
    index,
    heading: sheet.headings[index].slice(0, MAX_SAMPLE_LENGTH),
    sample: String(sample).slice(0, MAX_SAMPLE_LENGTH),
    field: IMPORT_FIELDS.find((field) => columns[field] === index) ?? null,
  };
}

/** The `ImportPreview` schema. `reading` is that of readImportRows, with its rows classified. */
export function serializeImportPreview(draft, reading) {
  const { sheet_index: sheetIndex, columns } = draft.settings;
  const sheet = draft.sheets[sheetIndex];
  const countRows = (status) => reading.rows.filter((row) => row.status === status).length;
  return {
    id: draft.id,
    file_name: draft.file_name,
    sheet_names: draft.sheets.map(({ name }) => name),
    sheet_index: sheetIndex,
    columns: sheet.headings
      .map((heading, index) => serializeColumn(sheet, columns, index))
      .filter((column) => column.heading || column.sample),
    counts: Object.fromEntries(ROW_STATUSES.map((status) => [status, countRows(status)])),
    ...reading,
  };
}
