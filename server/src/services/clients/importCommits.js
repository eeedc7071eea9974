import { isDeepStrictEqual } from 'node:util';
import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { hashImportedState } from '../../domain/clients/importedRows.js';
import { getUndoDeadline } from '../../domain/clients/importLimits.js';
import { ApiError } from '../../domain/errors.js';
import { ERASED_BOOKING_COLUMNS, eraseRelatedClientData } from '../../queries/clients/erasure.js';
import {
  deleteUnusedImportedRecords,
  listImportPackages,
  listUnusedBookings,
} from '../../queries/clients/importedRows.js';
import { deleteImportRow, lockImport, updateImportRow } from '../../queries/clients/imports.js';
import { serializeImportSummary } from '../../serializers/clients/imports.js';
import { saveBookingTransition } from '../bookings/steps/bookingTransitions.js';
import { correctAllCharges } from '../payments/steps/bulkLedger.js';
import { assertDraft, getOwnImport } from './imports.js';
import { compareRows, readDraft } from './steps/importRows.js';
import { writeReadyRows } from './steps/importWrites.js';

function assertUnchanged(actual, expected, subject) {
  if (!isDeepStrictEqual(actual, expected)) {
    throw new ApiError('import_changed', `${subject} changed since the preview`);
  }
}

function assertDateOrderIsKnown(reading) {
  if (reading.ambiguous_date && !reading.date_order) {
    const message = `date_order is required to read "${reading.ambiguous_date.text}"`;
    throw new ApiError('import_date_order_required', message);
  }
}

/** The cells are read before the lock is taken, so the guide's bookings wait only for the writes. */
async function commitDraft(context, user, draft, input) {
  const { reading, packages } = await readDraft(context, draft);
  assertDateOrderIsKnown(reading);

  return withGuideLock(context.batchDatabase, user.id, async (transaction, guideProfile) => {
    const current = await getOwnImport(transaction, user, draft.id, lockImport);
    if (current.status === 'committed') return current;
    assertUnchanged(current.settings, draft.settings, 'the settings');
    assertUnchanged(await listImportPackages(transaction, user.id), packages, 'a package');

    const comparison = await compareRows(transaction, user.id, { reading, packages });
    const readyCount = comparison.rows.filter((row) => row.status === 'ready').length;
    assertUnchanged(readyCount, input.expected_ready_count ?? readyCount, 'the ready row count');

    const plan = { ...comparison, draft, packages, sendsReminders: Boolean(input.send_reminders) };
    return updateImportRow(transaction, draft.id, {
      ...(await writeReadyRows(context, transaction, guideProfile, plan)),
      status: 'committed',
      committed_at: context.clock.now(),
      sheets: null,
      settings: null,
    });
  });
}

/** Stores the ready rows in one transaction. Repeating it returns the first result. */
export async function commitImport(context, user, importId, input) {
  const row = await getOwnImport(context.database, user, importId);
  if (row.status === 'committed') return serializeImportSummary(row, context.clock.now());
  assertDraft(row);
  const committedRow = await commitDraft(context, user, row, input);
  return serializeImportSummary(committedRow, context.clock.now());
}

async function undoImport(context, transaction, row) {
  if (context.clock.now() >= getUndoDeadline(row)) {
    throw new ApiError('import_undo_expired', `the undo period of import ${row.id} has ended`);
  }
  const bookings = (await listUnusedBookings(transaction, row.id)).filter(
    (booking) => booking.import_state_hash === hashImportedState(booking),
  );
  const bookingIds = bookings.map((booking) => booking.id);
  await correctAllCharges(context, transaction, row.guide_id, bookingIds);
  await saveBookingTransition(context, transaction, bookings, 'undo_import', {
    ...ERASED_BOOKING_COLUMNS,
    paid_cents: 0,
  });
  await eraseRelatedClientData(transaction, bookingIds);
  await deleteUnusedImportedRecords(transaction, row.id);
  return updateImportRow(transaction, row.id, {
    status: 'undone',
    kept_booking_count: row.booking_count - bookings.length,
  });
}

/** Discards a draft, or takes back what has not changed since a commit. */
export async function deleteImport(context, user, importId) {
  assertGuide(user);
  const result = await withGuideLock(context.batchDatabase, user.id, async (transaction) => {
    const row = await getOwnImport(transaction, user, importId, lockImport);
    if (row.status === 'committed') return undoImport(context, transaction, row);
    if (row.status === 'draft') await deleteImportRow(transaction, importId);
    return { ...row, status: 'undone' };
  });
  return serializeImportSummary(result, context.clock.now());
}
