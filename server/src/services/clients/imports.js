import { withTransaction } from '../../database/transactions.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { addRowConflicts } from '../../domain/clients/importConflicts.js';
import {
  assertFileSize,
  DRAFT_LIFETIME_MS,
  MAX_DRAFT_COUNT,
} from '../../domain/clients/importLimits.js';
import { changeSettings, guessSettings } from '../../domain/clients/importSettings.js';
import { ApiError, createFieldError, createNotFoundError } from '../../domain/errors.js';
import { addMilliseconds } from '../../domain/time.js';
import { listImportSlots } from '../../queries/clients/importedRows.js';
import {
  deleteImportDraftsBefore,
  deleteSurplusDrafts,
  findImport,
  insertImport,
  listRecentImports,
  lockImport,
  setImportSettings,
} from '../../queries/clients/imports.js';
import {
  serializeImportPreview,
  serializeImportSummary,
} from '../../serializers/clients/imports.js';
import { compareRows, listReadyBookingRows, readDraft } from './steps/importRows.js';

const MAX_FILE_NAME_LENGTH = 200;

/** @param {typeof findImport} findRow `lockImport`, inside a transaction. */
export async function getOwnImport(connection, user, importId, findRow = findImport) {
  assertGuide(user);
  const row = await findRow(connection, user.id, importId);
  if (!row) throw createNotFoundError('import', importId);
  return row;
}

export function assertDraft({ id, status }) {
  if (status !== 'draft') throw new ApiError('import_finished', `import ${id} is ${status}`);
}

async function previewDraft(context, draft) {
  const { batchDatabase, clock } = context;
  const { guide_id: guideId } = draft;
  const { reading, packages } = await readDraft(context, draft);
  const { rows } = await compareRows(batchDatabase, guideId, { reading, packages });
  const readyRows = listReadyBookingRows(rows);
  const slots = await listImportSlots(batchDatabase, guideId, readyRows, clock.now());
  return serializeImportPreview(draft, { ...reading, rows: addRowConflicts(rows, slots) });
}

/**
 * Stores the file's cells as a draft, and returns its preview. Nothing else changes.
 * @param {{ user: object, file?: { path: string, size: number }, fileName: string,
 *   phoneRegion: string }} request
 */
export async function createImport(context, { user, file, fileName, phoneRegion }) {
  const { batchDatabase, clock, spreadsheetReader } = context;
  assertGuide(user);
  if (!file) throw createFieldError('file', 'required', 'file must be an uploaded file');
  assertFileSize(file.size);

  const sheets = await spreadsheetReader.readSheets(file.path);
  const draft = await insertImport(batchDatabase, {
    guide_id: user.id,
    file_name: fileName.slice(0, MAX_FILE_NAME_LENGTH).toWellFormed(),
    sheets,
    settings: guessSettings(sheets, phoneRegion),
    created_at: clock.now(),
  });
  await deleteSurplusDrafts(batchDatabase, user.id, MAX_DRAFT_COUNT);
  return previewDraft(context, draft);
}

export async function getImport(context, user, importId) {
  const draft = await getOwnImport(context.database, user, importId);
  assertDraft(draft);
  return previewDraft(context, draft);
}

export async function updateImport(context, user, importId, input) {
  const draft = await getOwnImport(context.database, user, importId);
  const settings = await withTransaction(context.database, async (transaction) => {
    const current = await getOwnImport(transaction, user, importId, lockImport);
    assertDraft(current);
    const newSettings = changeSettings({ ...draft, settings: current.settings }, input);
    await setImportSettings(transaction, importId, newSettings);
    return newSettings;
  });
  return previewDraft(context, { ...draft, settings });
}

export async function listImports({ database, clock }, user) {
  assertGuide(user);
  const rows = await listRecentImports(database, user.id);
  return { items: rows.map((row) => serializeImportSummary(row, clock.now())) };
}

export function deleteExpiredImportDrafts({ database, clock }) {
  return deleteImportDraftsBefore(database, addMilliseconds(clock.now(), -DRAFT_LIFETIME_MS));
}
