import {
  getPackageTerms,
  getRecordTransition,
  priceOutsideBooking,
} from '../../../domain/bookings/outsideBookings.js';
import { getSlotColumns } from '../../../domain/bookings/slotColumns.js';
import { createClientMatcher } from '../../../domain/clients/clientRecords.js';
import { generateRowId, hashImportedState } from '../../../domain/clients/importedRows.js';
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
    const record = match ?? { id: generateRowId(draft.id), name: row.client_name, note: '' };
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
async function resolveSlots({ clock }, transaction, draft, { rows, slots }) {
  const guideId = draft.guide_id;
  const existingKeys = new Set(slots.map(getStartKey));
  const rowsWithoutSlot = rows.filter((row) => !existingKeys.has(getStartKey(row)));
  await withSlotLimit(transaction, guideId, clock.now(), () =>
    insertSlotsAtStarts(transaction, draft, rowsWithoutSlot),
  );
  const newSlots = await listSlotsAtStarts(transaction, guideId, rowsWithoutSlot);
  return new Map([...slots, ...newSlots].map((slot) => [getStartKey(slot), slot]));
}

function buildBooking({ draft, sendsReminders }, row, { tripPackage, slot, recordId, now }) {
  const booking = {
    id: generateRowId(draft.id),
    guide_id: draft.guide_id,
    ...getPackageTerms(tripPackage),
    ...getSlotColumns(slot),
    ...priceOutsideBooking(tripPackage, row),
    paid_cents: row.paid_cents,
    source: 'outside',
    client_record_id: recordId,
    client_name: row.client_name,
    client_email: row.client_email,
    client_phone: row.client_phone,
    contact_note: row.note,
    channel: row.channel,
    sends_reminders: sendsReminders,
    import_id: draft.id,
    import_row_key: getRowKey(row),
    created_at: now,
  };
  booking.import_state_hash = hashImportedState(booking);
  return booking;
}

/**
 * Stores the ready rows as clients, bookings and payments, and returns their counts.
 * @param {object} plan The `draft`, its `packages` and `sendsReminders`, with the result of
 *   compareRows.
 */
export async function writeReadyRows(context, transaction, guideProfile, plan) {
  const { draft, packages, slots } = plan;
  const now = context.clock.now();
  const readyRows = plan.rows.filter((row) => row.status === 'ready');
  const clients = await saveClients(context, transaction, { ...plan, rows: readyRows });

  const rows = listReadyBookingRows(readyRows);
  const slotsByStart = await resolveSlots(context, transaction, draft, { rows, slots });
  const packagesById = new Map(packages.map((tripPackage) => [tripPackage.id, tripPackage]));
  const bookings = rows.map((row) =>
    buildBooking(plan, row, {
      tripPackage: packagesById.get(row.package_id),
      slot: slotsByStart.get(getStartKey(row)),
      recordId: clients.recordIdsByRow.get(row),
      now,
    }),
  );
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
  return { booking_count: bookings.length, client_count: clients.clientCount };
}
