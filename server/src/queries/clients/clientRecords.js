import { queryRow, queryRows, updateRow } from '../../database/rows.js';
import { createParameters } from '../../database/statements.js';
import { createSearchCondition, parseContactSearch } from './contactSearch.js';

const IS_BOOKED = "lifecycle_status IN ('confirmed', 'completed')";

// For a query on `client_records`. `now` is the placeholder of the current time.
const selectTrips = (now) => `
  LATERAL (
    SELECT count(*) AS trip_count,
      min(slots.local_date) FILTER (WHERE upcoming_until > ${now}) AS next_trip_date,
      max(slots.local_date) FILTER (WHERE upcoming_until <= ${now}) AS last_trip_date
    FROM bookings JOIN slots ON slots.id = bookings.slot_id
    WHERE client_record_id = client_records.id AND ${IS_BOOKED}
  ) trips`;

/** Lists a guide's clients by name. `after` is [search_name, id]. */
export async function listClientRecords(connection, guideId, { searchText, now, after, limit }) {
  const search = await parseContactSearch(connection, searchText);
  const [searchName, recordId] = after;
  const { values, bind } = createParameters();
  const isAfterCursor = recordId
    ? `(search_name, id) > (${bind(searchName, 'text')}, ${bind(recordId, 'uuid')})`
    : 'true';
  // A term's matches can all sort late, so the scan in name order selects indexed columns only. For a
  // term of 3 or more characters, OFFSET 0 makes the planner use client_records_search_index instead.
  const fence = search?.flat().some((term) => term.length > 2) ? 'OFFSET 0' : '';
  return queryRows(
    connection,
    `SELECT * FROM (
       SELECT id FROM (
         SELECT id, search_name FROM client_records
         WHERE guide_id = ${bind(guideId, 'uuid')} AND ${createSearchCondition(bind, search)}
           AND ${isAfterCursor} ${fence}
       ) matches
       ORDER BY search_name, id LIMIT ${bind(limit, 'int')}
     ) page JOIN client_records USING (id), ${selectTrips(bind(now, 'timestamptz'))}
     ORDER BY search_name, id`,
    values,
  );
}

export function findClientRecord(connection, guideId, recordId, now) {
  return queryRow(
    connection,
    `SELECT * FROM client_records, ${selectTrips('$2')} WHERE guide_id = $1 AND id = $3`,
    [guideId, now, recordId],
  );
}

/** The guide's other records that have the same phone number and could be merged with this one. */
export function listMergeSuggestions(connection, record, now) {
  return queryRows(
    connection,
    `SELECT * FROM client_records, ${selectTrips('$2')}
     WHERE guide_id = $1 AND phone = $3 AND id <> $4 AND (user_id IS NULL OR $5::uuid IS NULL)
     ORDER BY search_name, id LIMIT 3`,
    [record.guide_id, now, record.phone, record.id, record.user_id],
  );
}

/** What each client has paid, less refunds, and has due, with one row for each currency. */
export function listClientTotals(connection, recordIds) {
  return queryRows(
    connection,
    `SELECT client_record_id, currency, sum(paid_cents - refunded_cents) AS paid_cents,
       sum(due_cents) AS due_cents
     FROM bookings WHERE client_record_id = ANY($1)
     GROUP BY client_record_id, currency ORDER BY count(*) DESC, currency`,
    [recordIds],
  );
}

/** The client's latest booking of a package that is still active. */
export function findLatestBooking(connection, recordId) {
  return queryRow(
    connection,
    `SELECT package_id, party_size, channel FROM bookings
     JOIN packages ON packages.id = package_id
     WHERE client_record_id = $1 AND ${IS_BOOKED} AND packages.active
     ORDER BY starts_at DESC LIMIT 1`,
    [recordId],
  );
}

export function countClientBookings(connection, recordId, now) {
  return queryRow(
    connection,
    `SELECT count(*) AS booking_count, count(*) FILTER (WHERE upcoming_until > $2) AS upcoming_count
     FROM bookings WHERE client_record_id = $1`,
    [recordId, now],
  );
}

/** The records that createClientMatcher could match with `contact`. */
export function listMatchCandidates(connection, guideId, contact) {
  return queryRows(connection, {
    name: 'list_client_match_candidates',
    text: `
      SELECT * FROM client_records WHERE guide_id = $1 AND user_id = $2
      UNION SELECT * FROM client_records WHERE guide_id = $1 AND email = $3
      UNION SELECT * FROM client_records
        WHERE guide_id = $1 AND merged_emails <> '{}' AND $3 = ANY(merged_emails)
      UNION SELECT * FROM client_records
        WHERE guide_id = $1 AND search_name = normalize_search_text($4)`,
    values: [guideId, contact.user_id, contact.email, contact.name],
  });
}

export function listClientContacts(connection, guideId) {
  return queryRows(
    connection,
    `SELECT id, user_id, name, email, merged_emails, phone, note FROM client_records
     WHERE guide_id = $1`,
    [guideId],
  );
}

/** Returns the new row, or undefined when a concurrent transaction has added the same client. */
export function insertClientRecord(connection, guideId, contact, now) {
  return queryRow(connection, {
    name: 'insert_client_record',
    text: `INSERT INTO client_records (guide_id, user_id, name, email, phone, created_at)
           VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING *`,
    values: [guideId, contact.user_id, contact.name, contact.email, contact.phone, now],
  });
}

export function updateClientRecord(connection, recordId, values) {
  return updateRow(connection, 'client_records', { id: recordId }, values);
}

export async function deleteClientRecord(connection, recordId) {
  await connection.query('DELETE FROM client_records WHERE id = $1', [recordId]);
}

export async function moveClientBookings(connection, fromRecordId, toRecordId) {
  await connection.query('UPDATE bookings SET client_record_id = $2 WHERE client_record_id = $1', [
    fromRecordId,
    toRecordId,
  ]);
}

/**
 * Copies an edit of a record to its upcoming bookings that belong to no account. A booking keeps a
 * detail in which it differed from the record.
 */
export async function copyContactToBookings(connection, previous, record, now) {
  await connection.query(
    `UPDATE bookings SET
       client_name = CASE WHEN client_name = $3 THEN $4 ELSE client_name END,
       client_email = CASE WHEN client_email IS NOT DISTINCT FROM $5 THEN $6 ELSE client_email END,
       client_phone = CASE WHEN client_phone IS NOT DISTINCT FROM $7 THEN $8 ELSE client_phone END
     WHERE client_record_id = $1 AND client_id IS NULL AND upcoming_until > $2`,
    [
      record.id,
      now,
      ...['name', 'email', 'phone'].flatMap((column) => [previous[column], record[column]]),
    ],
  );
}

/** The channels of the guide's latest bookings that have one, most used first. */
export async function listRecentChannels(connection, guideId) {
  const rows = await queryRows(
    connection,
    `SELECT min(channel) AS channel FROM (
       SELECT channel FROM bookings WHERE guide_id = $1 AND channel <> ''
       ORDER BY created_at DESC LIMIT 500
     ) recent GROUP BY lower(channel) ORDER BY count(*) DESC, channel LIMIT 10`,
    [guideId],
  );
  return rows.map((row) => row.channel);
}
