import { queryRow } from '../../database/rows.js';

/** Returns what decides whether a booking's `client_email` may be emailed. */
export function findClientAddress(connection, bookingId, countedAfter) {
  return queryRow(
    connection,
    `SELECT bookings.guide_id, bookings.client_email, bookings.is_email_withheld, payouts_enabled,
       bookings.client_id IS NOT NULL
         OR EXISTS (SELECT FROM users WHERE email = bookings.client_email)
         OR EXISTS (SELECT FROM emailed_addresses WHERE guide_id = bookings.guide_id
                    AND email_hash = hash_email(bookings.client_email)) AS is_known,
       (SELECT count(*) FROM emailed_addresses
        WHERE guide_id = bookings.guide_id AND first_emailed_at > $2) AS new_address_count
     FROM bookings JOIN guide_profiles ON guide_profiles.user_id = bookings.guide_id
     WHERE bookings.id = $1`,
    [bookingId, countedAfter],
  );
}

export async function insertEmailedAddress(connection, guideId, email, now) {
  await connection.query(
    `INSERT INTO emailed_addresses (guide_id, email_hash, first_emailed_at)
     VALUES ($1, hash_email($2), $3) ON CONFLICT DO NOTHING`,
    [guideId, email, now],
  );
}

export async function setEmailWithheld(connection, bookingId, isWithheld) {
  await connection.query('UPDATE bookings SET is_email_withheld = $2 WHERE id = $1', [
    bookingId,
    isWithheld,
  ]);
}
