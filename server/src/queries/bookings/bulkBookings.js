import pg from 'pg';
import { generateBookingReference } from '../../domain/bookings/references.js';

// Bounds the time for which encoding one statement's rows blocks other requests.
const BATCH_SIZE = 250;

/** Inserts bookings that all have the same columns, `id` among them. */
export async function insertBookings(connection, bookings) {
  for (let index = 0; index < bookings.length; index += BATCH_SIZE) {
    const rows = bookings
      .slice(index, index + BATCH_SIZE)
      .map((booking) => ({ reference: generateBookingReference(), ...booking }));
    const columns = Object.keys(rows[0]).map(pg.escapeIdentifier);
    await connection.query(
      `INSERT INTO bookings (${columns})
       SELECT ${columns} FROM jsonb_populate_recordset(NULL::bookings, $1)`,
      [JSON.stringify(rows)],
    );
  }
}

export async function setBookingStatuses(connection, bookingIds, { status, endReason }) {
  await connection.query(
    'UPDATE bookings SET lifecycle_status = $2, end_reason = $3 WHERE id = ANY($1)',
    [bookingIds, status, endReason],
  );
}
