// Compares the rows of an import with what the guide already has.

import { createHash } from 'node:crypto';
import { createClientMatcher } from './clientRecords.js';
import { foldText } from './importColumns.js';
import { createRowError } from './importRows.js';

/** For a row, a booking or a slot. */
export function getStartKey({ package_id: packageId, local_date: date, local_time: time }) {
  return `${packageId} ${date} ${time}`;
}

/** Identifies a booking by its package, start and client's name, without holding the name. */
export function getRowKey(row) {
  const text = `${getStartKey(row)} ${foldText(row.client_name)}`;
  return createHash('sha256').update(text).digest('base64url').slice(0, 22);
}

export function getRowContact(row) {
  return { name: row.client_name, email: row.client_email, phone: row.client_phone };
}

/** The details of a row that its client's record lacks. */
export function getMissingDetails(record, row) {
  const details = {
    email: row.client_email,
    phone: row.client_phone,
    note: row.kind === 'client' ? row.note : '',
  };
  return Object.fromEntries(
    Object.entries(details).filter(([column, value]) => value && !record[column]),
  );
}

function listBookingKeys(booking) {
  const emailKey = booking.client_email && `${getStartKey(booking)} ${booking.client_email}`;
  return [booking.import_row_key, getRowKey(booking), emailKey].filter(Boolean);
}

/** Each existing booking accounts for one row, so a client's second party is still imported. */
function createBookingClaimer(bookings) {
  const bookingsByKey = new Map();
  for (const booking of bookings) {
    for (const key of listBookingKeys(booking)) {
      if (!bookingsByKey.has(key)) bookingsByKey.set(key, []);
      bookingsByKey.get(key).push(booking);
    }
  }
  const claimedBookings = new Set();

  return function claimBooking(row) {
    const booking = listBookingKeys(row)
      .flatMap((key) => bookingsByKey.get(key) ?? [])
      .find((candidate) => !claimedBookings.has(candidate));
    if (booking) claimedBookings.add(booking);
    return Boolean(booking);
  };
}

/**
 * Marks each ready row that is already here, or repeats an earlier row, as `duplicate`, and each
 * one whose party does not fit its slot as `invalid`.
 * @param {{ packages: object[], slots: object[], bookings: object[], records: object[] }} existing
 */
export function classifyRows(rows, { packages, slots, bookings, records }) {
  const capacities = new Map(packages.map(({ id, capacity }) => [id, capacity]));
  const freeSeatCounts = new Map(slots.map((slot) => [getStartKey(slot), slot.free_seat_count]));
  const claimBooking = createBookingClaimer(bookings);
  const clientMatcher = createClientMatcher(records);
  const seenRows = new Set();

  function classifyClient(row) {
    const record = clientMatcher.findRecord(getRowContact(row));
    const details = getMissingDetails(record ?? {}, row);
    if (record && Object.keys(details).length === 0) return { ...row, status: 'duplicate' };
    clientMatcher.addRecord({ name: row.client_name, ...record, ...details });
    return row;
  }

  function classifyBooking(row) {
    const content = JSON.stringify({ ...row, row_number: 0 });
    if (seenRows.has(content) || claimBooking(row)) {
      seenRows.add(content);
      return { ...row, status: 'duplicate' };
    }
    const freeSeatCount = freeSeatCounts.get(getStartKey(row)) ?? capacities.get(row.package_id);
    if (row.party_size > freeSeatCount) {
      const error = createRowError('party_size', 'slot_full', row.party_size, freeSeatCount);
      return { ...row, status: 'invalid', errors: [error] };
    }
    seenRows.add(content);
    freeSeatCounts.set(getStartKey(row), freeSeatCount - row.party_size);
    return row;
  }

  return rows.map((row) => {
    if (row.status !== 'ready') return row;
    return row.kind === 'client' ? classifyClient(row) : classifyBooking(row);
  });
}
