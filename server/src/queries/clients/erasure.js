import { queryRows } from '../../database/rows.js';
import { updateBookings } from '../bookings/bookings.js';

export const ERASE_CHECKOUTS =
  "UPDATE checkouts SET client_phone = NULL, contact_note = '', answers = '[]'";

// In every statement, $1 is the ids of the bookings.
const ERASE_CORRESPONDENCE = [
  'DELETE FROM notifications WHERE user_id IS NULL AND booking_id = ANY($1)',
  "UPDATE notifications SET data = data - 'message' WHERE data ? 'message' AND booking_id = ANY($1)",
  'DELETE FROM review_invites WHERE booking_id = ANY($1)',
];

const ERASE_RELATED_DATA = [
  ...ERASE_CORRESPONDENCE,
  `${ERASE_CHECKOUTS} WHERE id IN (SELECT checkout_id FROM bookings WHERE id = ANY($1))`,
  // A signature is the guide's record, so it stays. The answers do not.
  'DELETE FROM guest_forms WHERE waiver_text IS NULL AND booking_id = ANY($1)',
  "UPDATE guest_forms SET answers = '[]' WHERE booking_id = ANY($1)",
];

export const ERASED_BOOKING_COLUMNS = {
  client_name: 'Former guest',
  client_phone: null,
  client_email: null,
  contact_note: '',
  guide_message: '',
  answers: [],
  client_record_id: null,
  import_row_key: null,
};

export async function listClientBookingIds(connection, recordId) {
  const query = 'SELECT id FROM bookings WHERE client_record_id = $1';
  return (await queryRows(connection, query, [recordId])).map((row) => row.id);
}

/** Erases the emails to guests, the guide's messages and the review invites of the bookings. */
export async function eraseCorrespondence(connection, bookingIds) {
  for (const statement of ERASE_CORRESPONDENCE) await connection.query(statement, [bookingIds]);
}

/** Erases the person's details that tables other than `bookings` hold. */
export async function eraseRelatedClientData(connection, bookingIds) {
  for (const statement of ERASE_RELATED_DATA) await connection.query(statement, [bookingIds]);
}

/** The bookings stay, with their amounts and no person's details. */
export async function eraseClientData(connection, bookingIds) {
  await eraseRelatedClientData(connection, bookingIds);
  await updateBookings(connection, bookingIds, ERASED_BOOKING_COLUMNS);
}
