import { insertRow, queryRow } from '../../database/rows.js';

export function insertBookingLink(connection, bookingId, tokenHash) {
  const link = { booking_id: bookingId, token_hash: tokenHash };
  return insertRow(connection, 'booking_links', link, { isPrepared: true });
}

export function findBookingLink(connection, bookingId, tokenHash) {
  return queryRow(
    connection,
    'SELECT * FROM booking_links WHERE booking_id = $1 AND token_hash = $2',
    [bookingId, tokenHash],
  );
}

export async function deleteBookingLinksEndedBefore(connection, endedBefore) {
  await connection.query(
    `DELETE FROM booking_links USING bookings
     WHERE bookings.id = booking_links.booking_id AND bookings.ends_at < $1`,
    [endedBefore],
  );
}
