import { withGuideLock } from '../../database/locks.js';
import { normalizeOptionalEmail, normalizePhone } from '../../domain/accounts/contacts.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { getMergedColumns } from '../../domain/clients/clientRecords.js';
import { ApiError, createFieldError } from '../../domain/errors.js';
import { createPage, decodeCursor, generateBatches } from '../../domain/pagination.js';
import {
  copyContactToBookings,
  countClientBookings,
  deleteClientRecord,
  findLatestBooking,
  listClientRecords,
  listClientTotals,
  listMatchCandidates,
  listMergeSuggestions,
  listRecentChannels,
  moveClientBookings,
  updateClientRecord,
} from '../../queries/clients/clientRecords.js';
import { eraseClientData, listClientBookingIds } from '../../queries/clients/erasure.js';
import {
  serializeClient,
  serializeClientCsvRow,
  serializeListedClient,
} from '../../serializers/clients/clients.js';
import { runIdempotently } from '../idempotency.js';
import { getOwnClientRecord } from './steps/clientRecords.js';

const EXPORT_BATCH_SIZE = 500;

function getCursorValues(record) {
  return [record.search_name, record.id];
}

export async function listClients({ database, clock }, user, { q: searchText, cursor, limit }) {
  assertGuide(user);
  const after = decodeCursor(cursor, ['string', 'uuid']);
  const filter = { searchText, now: clock.now(), after, limit: limit + 1 };
  const records = await listClientRecords(database, user.id, filter);
  return createPage(records, limit, { getCursorValues, serializeRow: serializeListedClient });
}

export async function getClient(context, user, recordId) {
  const { database, clock } = context;
  assertGuide(user);
  const record = await getOwnClientRecord(context, database, user.id, recordId);
  const [totals, suggestions, latestBooking] = await Promise.all([
    listClientTotals(database, [recordId]),
    listMergeSuggestions(database, record, clock.now()),
    findLatestBooking(database, recordId),
  ]);
  return serializeClient(record, { totals, suggestions, latestBooking });
}

async function assertEmailIsUnused(transaction, record, email) {
  const owners = await listMatchCandidates(transaction, record.guide_id, { email });
  if (owners.some((owner) => owner.id !== record.id)) {
    throw createFieldError('email', 'client_email_taken', 'another client has this email');
  }
}

/** @param {{ user: object, recordId: string, input: object, phoneRegion: string }} request */
export async function updateClient(context, { user, recordId, input, phoneRegion }) {
  assertGuide(user);
  const values = {
    name: input.name,
    email: normalizeOptionalEmail('email', input.email),
    phone: normalizePhone('phone', input.phone, phoneRegion),
    note: input.note,
    import_id: null,
  };
  await withGuideLock(context.database, user.id, async (transaction) => {
    const previous = await getOwnClientRecord(context, transaction, user.id, recordId);
    if (values.email) await assertEmailIsUnused(transaction, previous, values.email);
    const record = await updateClientRecord(transaction, recordId, values);
    await copyContactToBookings(transaction, previous, record, context.clock.now());
  });
  return getClient(context, user, recordId);
}

/** Moves everything of `duplicateId` to `recordId`, whose details win, and deletes the former. */
export async function mergeClients(context, { user, recordId, duplicateId, idempotency }) {
  assertGuide(user);
  await withGuideLock(context.database, user.id, (transaction) =>
    runIdempotently(transaction, idempotency, context.clock.now(), async () => {
      const record = await getOwnClientRecord(context, transaction, user.id, recordId);
      const duplicate = await getOwnClientRecord(context, transaction, user.id, duplicateId);
      if (duplicate.id === record.id) {
        throw createFieldError('duplicate_id', 'invalid', 'duplicate_id is the client itself');
      }
      const columns = getMergedColumns(record, duplicate);
      await moveClientBookings(transaction, duplicateId, recordId);
      await deleteClientRecord(transaction, duplicateId);
      await updateClientRecord(transaction, recordId, columns);
      return recordId;
    }),
  );
  return getClient(context, user, recordId);
}

export async function eraseClient(context, user, recordId) {
  assertGuide(user);
  await withGuideLock(context.database, user.id, async (transaction) => {
    await getOwnClientRecord(context, transaction, user.id, recordId);
    const counts = await countClientBookings(transaction, recordId, context.clock.now());
    if (counts.upcoming_count > 0) {
      const message = `client ${recordId} has ${counts.upcoming_count} upcoming bookings`;
      throw new ApiError('client_has_upcoming_booking', message);
    }
    await eraseClientData(transaction, await listClientBookingIds(transaction, recordId));
    await deleteClientRecord(transaction, recordId);
  });
}

async function* generateCsvRows(database, guideId, now) {
  const listRows = (page) => listClientRecords(database, guideId, { now, ...page });
  for await (const records of generateBatches(EXPORT_BATCH_SIZE, { getCursorValues, listRows })) {
    const recordIds = records.map((record) => record.id);
    const totals = await listClientTotals(database, recordIds);
    for (const record of records) {
      const ownTotals = totals.filter((total) => total.client_record_id === record.id);
      yield serializeClientCsvRow(record, ownTotals);
    }
  }
}

/** Returns the export's file name, and its rows as an async iterable. */
export function exportClients({ database, clock }, user) {
  assertGuide(user);
  return {
    fileName: 'trailhand-clients.csv',
    rows: generateCsvRows(database, user.id, clock.now()),
  };
}

export async function listChannels({ database }, user) {
  assertGuide(user);
  return { items: await listRecentChannels(database, user.id) };
}
