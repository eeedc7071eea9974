import { listDefinedColumns, queryRow, queryRows } from '../../database/rows.js';
import { prepareStatement } from '../../database/statements.js';
import { generateBookingReference } from '../../domain/bookings/references.js';
import { COVER_STORAGE_KEY_COLUMN } from '../catalog/photos.js';
import { BALANCE_COLUMNS, PAYMENT_PENDING_COLUMN } from '../payments/payments.js';
import { createBlockCondition } from '../safety/userBlocks.js';
import { GUEST_FORM_COLUMNS } from '../waivers/guestForms.js';

// Bounds the time for which encoding one statement's rows blocks other requests.
const INSERT_BATCH_SIZE = 250;

/** Selects what serializeBooking needs. Append a WHERE clause on `bookings`. */
export const SELECT_BOOKINGS = `
  SELECT bookings.*, checkouts.state AS checkout_state,
    checkouts.booking_mode = 'instant' AND packages.booking_mode = 'instant' AS is_instant,
    slots.time_zone, slots.local_date,
    to_char(bookings.starts_at AT TIME ZONE slots.time_zone, 'HH24:MI') AS local_time,
    (bookings.ends_at AT TIME ZONE slots.time_zone)::date AS local_end_date,
    to_char(bookings.ends_at AT TIME ZONE slots.time_zone, 'HH24:MI') AS local_end_time,
    packages.category, packages.lat, packages.lng, packages.meeting_point_name,
    packages.meeting_point_directions, packages.equipment_notes,
    guides.display_name AS guide_name, guides.phone AS guide_phone,
    CASE WHEN guide_profiles.hidden_at IS NULL THEN guide_profiles.slug END AS guide_slug,
    guide_profiles.photo_storage_key AS guide_photo_storage_key,
    num_nonnulls(guides.deleted_at, guides.suspended_at, clients.deleted_at, clients.suspended_at) = 0
      AND NOT ${createBlockCondition('bookings.client_id', 'bookings.guide_id')} AS allows_contact,
    reviews.id AS review_id, reviews.rating AS review_rating,
    ${COVER_STORAGE_KEY_COLUMN},
    ${GUEST_FORM_COLUMNS},
    ${BALANCE_COLUMNS}
  FROM bookings
  JOIN slots ON slots.id = bookings.slot_id
  JOIN packages ON packages.id = bookings.package_id
  JOIN users guides ON guides.id = bookings.guide_id
  JOIN guide_profiles ON guide_profiles.user_id = bookings.guide_id
  LEFT JOIN users clients ON clients.id = bookings.client_id
  LEFT JOIN checkouts ON checkouts.id = bookings.checkout_id
  LEFT JOIN reviews ON reviews.booking_id = bookings.id`;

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
  // The sub-select hides the number of ids from the planner, which then reuses one plan.
  return queryRows(connection, {
    name: 'list_bookings_by_id',
    text: `${SELECT_BOOKINGS} WHERE bookings.id = ANY((SELECT $1::uuid[])::uuid[])
           ORDER BY array_position($1, bookings.id)`,
    values: [bookingIds],
  });
}

/** Lists the slots' bookings in every lifecycle status, each slot's oldest first. */
export function listSlotBookings(connection, slotIds) {
  // As above, the sub-select lets one plan of index lookups be reused.
  return queryRows(connection, {
    name: 'list_slot_bookings',
    text: `${SELECT_BOOKINGS} WHERE bookings.slot_id = ANY((SELECT $1::uuid[])::uuid[])
           ORDER BY bookings.slot_id, bookings.created_at, bookings.id`,
    values: [slotIds],
  });
}

/** Like listSlotBookings, with only the columns that the agenda shows or counts. */
export function listSlotBookingSummaries(connection, slotIds) {
  return queryRows(connection, {
    name: 'list_slot_booking_summaries',
    text: `
      SELECT id, slot_id, source, status, lifecycle_status, end_reason, is_review_only, attendance,
        client_name, party_size, currency, amount_cents, waived_cents, paid_cents, due_cents,
        ${PAYMENT_PENDING_COLUMN}
      FROM bookings WHERE slot_id = ANY((SELECT $1::uuid[])::uuid[])
      ORDER BY slot_id, created_at, id`,
    values: [slotIds],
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
