import { queryRow } from './rows.js';

/** Retires a slot that existed only to carry outside bookings, once the last one has left it. */
export async function retireUnusedOutsideSlot(connection, slotId) {
  await connection.query(
    `UPDATE slots SET status = 'retired'
     WHERE id = $1 AND NOT is_on_sale AND NOT EXISTS (SELECT FROM bookings WHERE slot_id = $1)`,
    [slotId],
  );
}

export async function hasReviewInvite(connection, bookingId) {
  const query = 'SELECT FROM review_invites WHERE booking_id = $1 LIMIT 1';
  return Boolean(await queryRow(connection, query, [bookingId]));
}
