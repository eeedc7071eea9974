import { randomUUID } from 'node:crypto';
import {
  getPackageTerms,
  getRecordTransition,
  priceOutsideBooking,
} from '../../../domain/bookings/outsideBookings.js';
import { getSlotColumns } from '../../../domain/bookings/slotColumns.js';
import { createClientMatcher } from '../../../domain/clients/clientRecords.js';
import {
  getMissingDetails,
  getRowContact,
  getRowKey,
  getStartKey,
} from '../../../domain/clients/importPlan.js';
import { choosePaidOn } from '../../../domain/payments/paymentDates.js';
import { getLocalDateTime } from '../../../domain/time.js';
import {
  insertSlotsAtStarts,
  listSlotsAtStarts,
  recordImportedStates,
  upsertImportedRecords,
} from '../../../queries/clients/importedRows.js';
import { saveBookingTransition } from '../../bookings/steps/bookingTransitions.js';
import { recordCharges } from '../../payments/steps/bulkLedger.js';
import { withSlotLimit } from '../../schedule/steps/slotGeneration.js';
import { listReadyBookingRows } from './importRows.js';

/**
 * Adds the clients that the guide lacks, and the details that the others lack. Returns the number
 * of new ones, and each row's record id.
 */
async function saveClients({ clock }, transaction, { draft, rows, records }) {
  const matcher = createClientMatcher(records);
  const changedRecords = new Set();
  const recordIdsByRow = new Map();
  let clientCount = 0;
  for (const row of rows) {
    const match = matcher.findRecord(getRowContact(row));
    const record = match ?? { id: randomUUID(), name: row.client_name, note: '' };
    const details = getMissingDetails(record, row);
    if (!match) clientCount += 1;
    if (!match || Object.keys(details).length > 0) {
      matcher.addRecord(Object.assign(record, details));
      changedRecords.add(record);
    }
    recordIdsByRow.set(row, record.id);
  }
  await upsertImportedRecords(transaction, draft, [...changedRecords], clock.now());
  return { clientCount, recordIdsByRow };
}

/** Adds the slots that do not exist yet, and returns them all by getStartKey. */
async function resolveSlots({ clock }, transaction, guideId, { rows, slots }) {
  const existingKeys = new Set(slots.map(getStartKey));
  const rowsWithoutSlot = rows.filter((row) => !existingKeys.has(getStartKey(row)));
  await withSlotLimit(transaction, guideId, clock.now(), () =>
    insertSlotsAtStarts(transaction, guideId, rowsWithoutSlot),
  );
  const newSlots = await listSlotsAtStarts(transaction, guideId, rowsWithoutSlot);
  return new Map([...slots, ...newSlots].map((slot) => [getStartKey(slot), slot]));
}

function getBookingColumns(row, tripPackage, slot) {
  return {
    id: randomUUID(),
    ...getPackageTerms(tripPackage),
    ...getSlotColumns(slot),
    ...priceOutsideBooking(tripPackage, row),
    source: 'outside',
    client_name: row.client_name,
    client_email: row.client_email,
    client_phone: row.client_phone,
    contact_note: row.note,
    channel: row.channel,
    import_row_key: getRowKey(row),
  };
}

/**
 * Stores the ready rows as clients, bookings and payments, and returns their counts.
 * @param {object} plan The `draft`, its `packages` and `sendsReminders`, with the result of
 *   compareRows.
 */
export async function writeReadyRows(context, transaction, guideProfile, plan) {
  const { draft, packages, slots, sendsReminders } = plan;
  const guideId = guideProfile.user_id;
  const now = context.clock.now();
  const readyRows = plan.rows.filter((row) => row.status === 'ready');
  const clients = await saveClients(context, transaction, { ...plan, rows: readyRows });

  const rows = listReadyBookingRows(readyRows);
  const slotsByStart = await resolveSlots(context, transaction, guideId, { rows, slots });
  const packagesById = new Map(packages.map((tripPackage) => [tripPackage.id, tripPackage]));
  const bookings = rows.map((row) => ({
    ...getBookingColumns(row, packagesById.get(row.package_id), slotsByStart.get(getStartKey(row))),
    guide_id: guideId,
    client_record_id: clients.recordIdsByRow.get(row),
    sends_reminders: sendsReminders,
    import_id: draft.id,
    created_at: now,
  }));
  for (const transition of ['record_past', 'record_upcoming']) {
    const group = bookings.filter((booking) => getRecordTransition(booking, now) === transition);
    await saveBookingTransition(context, transaction, group, transition);
  }

  const today = getLocalDateTime(now, guideProfile.time_zone).local_date;
  const charges = rows.map((row, index) => ({
    booking_id: bookings[index].id,
    amount_cents: row.paid_cents,
    paid_on: choosePaidOn(row.paid_on ?? row.local_date, today),
  }));
  await recordCharges(context, transaction, guideProfile, charges);
  await recordImportedStates(transaction, draft.id);
  return { booking_count: bookings.length, client_count: clients.clientCount };
}
