import { classifyRows, getRowKey } from '../../../domain/clients/importPlan.js';
import { getLocalDateTime } from '../../../domain/time.js';
import { getGuideTimeZone } from '../../../queries/catalog/guideProfiles.js';
import { listClientContacts } from '../../../queries/clients/clientRecords.js';
import {
  listComparableBookings,
  listImportPackages,
  listSlotsAtStarts,
} from '../../../queries/clients/importedRows.js';

/** Returns the draft's `reading`, from readImportRows, and the `packages` that it was read with. */
export async function readDraft({ database, clock, spreadsheetReader }, draft) {
  const { guide_id: guideId, sheets, settings } = draft;
  const packages = await listImportPackages(database, guideId);
  const timeZone = await getGuideTimeZone(database, guideId);
  const reading = await spreadsheetReader.readImportRows({
    sheet: sheets[settings.sheet_index],
    settings,
    packages,
    timeZone,
    today: getLocalDateTime(clock.now(), timeZone).local_date,
  });
  return { reading, packages };
}

export function listReadyBookingRows(rows) {
  return rows.filter((row) => row.status === 'ready' && row.kind === 'booking');
}

/** Returns the `rows` with their final status, and the `slots` and `records` that decided it. */
export async function compareRows(connection, guideId, { reading, packages }) {
  const bookingRows = listReadyBookingRows(reading.rows);
  const rowKeys = bookingRows.map(getRowKey);
  const slots = await listSlotsAtStarts(connection, guideId, bookingRows);
  const bookings = await listComparableBookings(connection, guideId, bookingRows, rowKeys);
  const records = await listClientContacts(connection, guideId);
  const rows = classifyRows(reading.rows, { packages, slots, bookings, records });
  return { rows, slots, records };
}
