import { queryRow, queryRows } from '../../database/rows.js';

const SELECT_CALENDAR_BOOKINGS = `
  SELECT bookings.*, bookings.created_at AS booked_at, guides.display_name AS guide_name,
    packages.lat, packages.lng, packages.meeting_point_name, packages.meeting_point_directions,
    packages.equipment_notes
  FROM bookings
  JOIN packages ON packages.id = bookings.package_id
  JOIN users guides ON guides.id = bookings.guide_id`;

export function findCalendarFeed(connection, guideId) {
  return queryRow(connection, 'SELECT * FROM calendar_feeds WHERE guide_id = $1', [guideId]);
}

export function replaceCalendarFeed(connection, guideId, tokenHash, now) {
  return queryRow(
    connection,
    `INSERT INTO calendar_feeds (guide_id, token_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (guide_id) DO UPDATE SET token_hash = $2, created_at = $3, last_fetched_at = NULL
     RETURNING *`,
    [guideId, tokenHash, now],
  );
}

export async function deleteCalendarFeed(connection, guideId) {
  await connection.query('DELETE FROM calendar_feeds WHERE guide_id = $1', [guideId]);
}

/** Returns the feed, or undefined when the token is unknown or its guide is suspended. */
export function recordCalendarFeedFetch(connection, tokenHash, now) {
  return queryRow(
    connection,
    `UPDATE calendar_feeds SET last_fetched_at = $2 FROM users
     WHERE token_hash = $1 AND users.id = guide_id AND users.suspended_at IS NULL
     RETURNING calendar_feeds.*`,
    [tokenHash, now],
  );
}

/** Past `limit`, the bookings furthest from `now` are left out. */
export function listFeedBookings(connection, guideId, { startsAfter, startsBefore, now, limit }) {
  return queryRows(
    connection,
    `${SELECT_CALENDAR_BOOKINGS}
     WHERE bookings.guide_id = $1 AND starts_at > $2 AND starts_at < $3
       AND lifecycle_status IN ('pending', 'confirmed', 'completed')
     ORDER BY greatest(starts_at - $4, $4 - starts_at), bookings.id LIMIT $5`,
    [guideId, startsAfter, startsBefore, now, limit],
  );
}

export function findClientCalendarBooking(connection, clientId, bookingId) {
  return queryRow(
    connection,
    `${SELECT_CALENDAR_BOOKINGS} WHERE bookings.client_id = $1 AND bookings.id = $2`,
    [clientId, bookingId],
  );
}
