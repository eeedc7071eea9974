import { queryRow, queryRows, updateRow } from '../../database/rows.js';

const SUMMARY_COLUMNS = `
  id, sequence_number, guide_id, status, file_name, booking_count, client_count,
  kept_booking_count, created_at, committed_at`;

/** Returns the row with the caller's `sheets`, since reading them back would double their memory. */
export async function insertImport(connection, { sheets, ...values }) {
  const row = await queryRow(
    connection,
    `INSERT INTO imports (guide_id, file_name, sheets, settings, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${SUMMARY_COLUMNS}, settings`,
    [values.guide_id, values.file_name, JSON.stringify(sheets), values.settings, values.created_at],
  );
  return { ...row, sheets };
}

export function findImport(connection, guideId, importId) {
  const query = 'SELECT * FROM imports WHERE guide_id = $1 AND id = $2';
  return queryRow(connection, query, [guideId, importId]);
}

/** Locks the row and returns it without its cells. */
export function lockImport(connection, guideId, importId) {
  return queryRow(
    connection,
    `SELECT ${SUMMARY_COLUMNS}, settings FROM imports
     WHERE guide_id = $1 AND id = $2 FOR NO KEY UPDATE`,
    [guideId, importId],
  );
}

export function listRecentImports(connection, guideId) {
  return queryRows(
    connection,
    `SELECT ${SUMMARY_COLUMNS} FROM imports WHERE guide_id = $1
     ORDER BY sequence_number DESC LIMIT 20`,
    [guideId],
  );
}

export function updateImportRow(connection, importId, values) {
  return updateRow(connection, 'imports', { id: importId }, values);
}

export async function setImportSettings(connection, importId, settings) {
  await connection.query('UPDATE imports SET settings = $2 WHERE id = $1', [importId, settings]);
}

export async function deleteImportRow(connection, importId) {
  await connection.query('DELETE FROM imports WHERE id = $1', [importId]);
}

/** Keeps the guide's newest `keptCount` drafts. */
export async function deleteSurplusDrafts(connection, guideId, keptCount) {
  await connection.query(
    `DELETE FROM imports WHERE status = 'draft' AND id IN (
       SELECT id FROM imports WHERE guide_id = $1 AND status = 'draft'
       ORDER BY sequence_number DESC OFFSET $2)`,
    [guideId, keptCount],
  );
}

export async function deleteImportDraftsBefore(connection, instant) {
  await connection.query("DELETE FROM imports WHERE status = 'draft' AND created_at < $1", [
    instant,
  ]);
}
