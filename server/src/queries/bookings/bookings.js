import { listDefinedColumns, queryRow, queryRows } from '../../database/rows.js';
import { prepareStatement } from '../../database/statements.js';
import { generateBookingReference } from '../../domain/bookings/references.js';
import { SELECT_BOOKINGS } from './bookingColumns.js';

// Bounds the time for which encoding one statement's rows blocks other requests.
const INSERT_BATCH_SIZE = 250;

/** @returns {Promise<import('../../domain/rowTypes.js').BookingDetailRow | undefined>} */
export function findBooking(connection, bookingId) {
  return queryRow(connection, {
    name: 'find_booking',
    text: `${SELECT_BOOKINGS} WHERE bookings.id = $1`,
    values: [bookingId],
  });
}

/** Like findBooking, for the booking that a checkout created. */
export function findBookingDetailByCheckout(connection, checkoutId) {
  return queryRow(connection, {
    name: 'find_booking_detail_by_checkout',
    text: `${SELECT_BOOKINGS} WHERE bookings.checkout_id = $1`,
    values: [checkoutId],
  });
}

/** Lists the bookings in the order of `bookingIds`. */
export function listBookingsById(connection, bookingIds) {
  // The sub-select hides the number of ids from the planner, which then reuses one plan. The rows
  // need no sort, so the first are parsed while PostgreSQL builds the rest.
  return queryRows(connection, {
    name: 'list_bookings_by_id',
    text: `
      SELECT booking.* FROM unnest((SELECT $1::uuid[])) WITH ORDINALITY requested (id, position),
        LATERAL (${SELECT_BOOKINGS} WHERE bookings.id = requested.id OFFSET 0) booking
      ORDER BY position`,
    values: [bookingIds],
  });
}

/** Returns the table's columns only, without those that findBooking joins. */
export function findBookingByCheckout(connection, checkoutId) {
  return queryRow(connection, {
    name: 'find_booking_by_checkout',
    text: 'SELECT * FROM bookings WHERE checkout_id = $1',
    values: [checkoutId],
  });
}

/**
 * Inserts bookings that all define the same columns, and gives each `sharedValues`. Only
 * saveBookingTransition calls it.
 */
export async function insertBookings(connection, bookings, sharedValues) {
  for (let index = 0; index < bookings.length; index += INSERT_BATCH_SIZE) {
    const rows = bookings
      .slice(index, index + INSERT_BATCH_SIZE)
      .map((booking) => ({ reference: generateBookingReference(), ...booking, ...sharedValues }));
    const columns = listDefinedColumns(rows[0]);
    const text = `INSERT INTO bookings (${columns})
      SELECT ${columns} FROM jsonb_populate_recordset(NULL::bookings, $1)`;
    await connection.query(prepareStatement(text, [JSON.stringify(rows)]));
  }
}

/**
 * Undefined means unchanged. A change of the status, the slot, the party or the total goes through
 * saveBookingTransition.
 */
export async function updateBookings(connection, bookingIds, values) {
  const columns = listDefinedColumns(values);
  if (columns.length === 0) return;
  await connection.query(
    `UPDATE bookings
     SET (${columns}) = (SELECT ${columns} FROM jsonb_populate_record(NULL::bookings, $2))
     WHERE id = ANY($1)`,
    [bookingIds, JSON.stringify(values)],
  );
}

/**
 * Copies a client's new name or phone to their upcoming bookings. A removed phone leaves alone a
 * booking that has a number of its own.
 */
export async function updateUpcomingContacts(connection, previousUser, user, now) {
  const newName = user.display_name === previousUser.display_name ? '' : user.display_name;
  const hasNewPhone = user.phone !== previousUser.phone;
  if (!newName && !hasNewPhone) return;
  await connection.query(
    `UPDATE bookings SET
       client_name = coalesce(nullif($2, ''), client_name),
       client_phone = CASE WHEN $3 THEN coalesce($4, nullif(client_phone, $5)) ELSE client_phone END
     WHERE client_id = $1 AND upcoming_until > $6`,
    [user.id, newName, hasNewPhone, user.phone, previousUser.phone, now],
  );
}

export async function listPendingSlotIds(connection, { guideId, clientId }) {
  const rows = await queryRows(
    connection,
    `SELECT slot_id FROM bookings
     WHERE guide_id = $1 AND client_id = $2 AND lifecycle_status = 'pending'`,
    [guideId, clientId],
  );
  return rows.map((row) => row.slot_id);
}

export async function listGuideIdsWithEndedBookings(connection, now) {
  const rows = await queryRows(
    connection,
    "SELECT DISTINCT guide_id FROM bookings WHERE lifecycle_status = 'confirmed' AND ends_at <= $1",
    [now],
  );
  return rows.map((row) => row.guide_id);
}

export function listEndedBookings(connection, guideId, now) {
  return queryRows(
    connection,
    `SELECT * FROM bookings
     WHERE guide_id = $1 AND lifecycle_status = 'confirmed' AND ends_at <= $2`,
    [guideId, now],
  );
}
