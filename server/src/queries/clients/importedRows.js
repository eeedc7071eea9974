// What an import's rows are compared with, and the slots, clients and bookings that they become.

import { queryRows } from '../../database/rows.js';
import { getRowIdPrefix, IMPORTED_STATE_COLUMNS } from '../../domain/clients/importedRows.js';

/** The guide's packages, each with the distinct `start_times` of its schedule. */
export function listImportPackages(connection, guideId) {
  return queryRows(
    connection,
    `SELECT packages.*, ARRAY(
       SELECT DISTINCT to_char(start_time, 'HH24:MI') FROM schedule_rules
       WHERE package_id = packages.id) AS start_times
     FROM packages WHERE guide_id = $1 ORDER BY id`,
    [guideId],
  );
}

// $2 to $4 are the rows' package ids, dates and times.
const STARTS = `
  (SELECT DISTINCT package_id, local_date, local_time,
     (local_date + local_time::time) AT TIME ZONE time_zone AS starts_at
   FROM unnest($2::uuid[], $3::date[], $4::text[]) rows (package_id, local_date, local_time),
     guide_profiles WHERE user_id = $1) starts`;

function listStartValues(guideId, rows) {
  const fields = ['package_id', 'local_date', 'local_time'];
  return [guideId, ...fields.map((field) => rows.map((row) => row[field]))];
}

/** For each start among `rows`, the slot that findSlotAtLocalTime would choose, if any. */
export function listSlotsAtStarts(connection, guideId, rows) {
  return queryRows(
    connection,
    `SELECT DISTINCT ON (starts.package_id, starts.local_date, starts.local_time)
       starts.*, slots.id, slots.ends_at, seats_left - seats_held AS free_seat_count
     FROM ${STARTS} JOIN slots USING (package_id, starts_at)
     WHERE slots.guide_id = $1 AND status IN ('open', 'blocked')
     ORDER BY starts.package_id, starts.local_date, starts.local_time, is_on_sale DESC, slots.id`,
    listStartValues(guideId, rows),
  );
}

/**
 * Lists, in order of start, the slots that have not ended and would be booked with `rows`: the
 * guide's occupied slots and each start among `rows`. `busy_until` includes the turnaround.
 */
export function listImportSlots(connection, guideId, rows, now) {
  return queryRows(
    connection,
    `SELECT package_id, starts_at, title AS package_title, pricing_unit,
       coalesce(starts.local_date, slots.local_date) AS local_date,
       coalesce(local_time, to_char(starts_at AT TIME ZONE time_zone, 'HH24:MI')) AS local_time,
       trip_ends_at + make_interval(mins => buffer_min) AS busy_until,
       slots.status, is_private, is_occupied,
       EXISTS (
         SELECT FROM time_blocks blocks
         WHERE blocks.guide_id = $1 AND blocks.ends_at > starts.starts_at
           AND blocks.starts_at < trip_ends_at) AS is_time_blocked
     FROM ${STARTS}
     FULL JOIN (
       SELECT * FROM slots
       WHERE guide_id = $1 AND ends_at > $5 AND (is_occupied OR status = 'blocked')
     ) slots USING (package_id, starts_at)
     JOIN packages ON packages.id = package_id,
       coalesce(ends_at, starts_at + make_interval(mins => duration_min)) trip_ends_at
     WHERE trip_ends_at > $5 AND (is_occupied OR local_time IS NOT NULL)
     ORDER BY starts_at, package_id`,
    [...listStartValues(guideId, rows), now],
  );
}

/** Like insertOneOffSlot, for each start among `rows`. Clients cannot book these slots. */
export async function insertSlotsAtStarts(connection, { id, guide_id: guideId }, rows) {
  await connection.query(
    `INSERT INTO slots
       (id, package_id, guide_id, starts_at, ends_at, time_zone, capacity, seats_left, is_on_sale)
     SELECT DISTINCT ON (packages.id, starts_at)
       overlay(gen_random_uuid()::text PLACING $5 FROM 1)::uuid, packages.id, $1::uuid, starts_at,
       starts_at + make_interval(mins => duration_min), time_zone, capacity, capacity, false
     FROM ${STARTS}
     JOIN packages ON packages.id = starts.package_id
     JOIN guide_profiles ON guide_profiles.user_id = packages.guide_id`,
    [...listStartValues(guideId, rows), getRowIdPrefix(id)],
  );
}

/** The bookings that a row could repeat: those at its start, and those imported from such a row. */
export function listComparableBookings(connection, guideId, rows, rowKeys) {
  return queryRows(
    connection,
    `SELECT bookings.package_id, slots.local_date, client_name, client_email, import_row_key,
       to_char(bookings.starts_at AT TIME ZONE slots.time_zone, 'HH24:MI') AS local_time
     FROM bookings JOIN slots ON slots.id = bookings.slot_id
     WHERE bookings.guide_id = $1 AND end_reason IS DISTINCT FROM 'import_undone'
       AND (import_row_key = ANY($5)
         OR (bookings.package_id, bookings.starts_at) IN (SELECT package_id, starts_at FROM ${STARTS}))`,
    [...listStartValues(guideId, rows), rowKeys],
  );
}

export async function upsertImportedRecords(connection, { id, guide_id: guideId }, records, now) {
  await connection.query(
    `INSERT INTO client_records (id, guide_id, name, email, phone, note, import_id, created_at)
     SELECT id, $1, name, email, phone, note, $2, $3
     FROM json_to_recordset($4) AS (id uuid, name text, email text, phone text, note text)
     ON CONFLICT (id) DO UPDATE
       SET email = excluded.email, phone = excluded.phone, note = excluded.note`,
    [guideId, id, now, JSON.stringify(records)],
  );
}

/** The import's bookings for which nobody has requested payment, signed, offered or reviewed. */
export function listUnusedBookings(connection, importId) {
  const hasNone = (table) => `NOT EXISTS (SELECT FROM ${table} WHERE booking_id = bookings.id)`;
  const tables = [
    'checkouts',
    'payment_requests',
    'handovers',
    'guest_forms',
    'reviews',
    'review_invites',
  ];
  return queryRows(
    connection,
    `SELECT id, guide_id, lifecycle_status, import_state_hash, ${IMPORTED_STATE_COLUMNS} FROM bookings
     WHERE import_id = $1 AND lifecycle_status IN ('confirmed', 'completed')
       AND ${tables.map(hasNone).join(' AND ')}`,
    [importId],
  );
}

/** Deletes the import's clients that have no booking or account, and were never edited. */
export async function deleteUnusedImportedRecords(connection, importId) {
  await connection.query(
    `DELETE FROM client_records WHERE import_id = $1 AND user_id IS NULL
       AND NOT EXISTS (SELECT FROM bookings WHERE client_record_id = client_records.id)`,
    [importId],
  );
}
