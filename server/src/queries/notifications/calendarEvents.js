import { queryRow, queryRows } from '../../database/rows.js';

const SELECT_CALENDAR_BOOKINGS = `
  SELECT bookings.id, reference, starts_at, ends_at, lifecycle_status, bookings.created_at,
    package_title, party_size, client_id, client_name, client_phone, contact_note, due_cents,
    bookings.currency, guides.display_name AS guide_name, guides.email AS guide_email,
    packages.lat, packages.lng, packages.meeting_point_name, packages.meeting_point_directions,
    packages.equipment_notes
  FROM bookings
  JOIN packages ON packages.id = bookings.package_id
  JOIN users guides ON guides.id = bookings.guide_id`;

/** Past `limit`, the bookings furthest from `now` are left out. */
export function listFeedBookings(connection, guideId, { startsAfter, startsBefore, now, limit }) {
  return queryRows(
    connection,
    `${SELECT_CALENDAR_BOOKINGS}
     WHERE bookings.guide_id = $1 AND starts_at > $2 AND starts_at < $3
       AND lifecycle_status IN ('pending', 'confirmed', 'completed') AND NOT is_review_only
     ORDER BY greatest(starts_at - $4, $4 - starts_at), bookings.id LIMIT $5`,
    [guideId, startsAfter, startsBefore, now, limit],
  );
}

export function findCalendarBooking(connection, bookingId) {
  return queryRow(connection, {
    name: 'find_calendar_booking',
    text: `${SELECT_CALENDAR_BOOKINGS} WHERE bookings.id = $1`,
    values: [bookingId],
  });
}

export async function hasClientEventVersion(connection, bookingId) {
  const query = "SELECT FROM calendar_event_versions WHERE booking_id = $1 AND role = 'client'";
  return Boolean(await queryRow(connection, query, [bookingId]));
}

/**
 * Stores the hashes that are new, and returns each booking's `changed_at` by its id. A change
 * advances it by at least a second, the resolution of DTSTAMP.
 */
export async function recordEventVersions(connection, { role, bookingIds, contentHashes, now }) {
  // The sub-selects hide the number of events from the planner, which then reuses one plan.
  const versions = await queryRows(connection, {
    name: 'record_event_versions',
    text: `
      WITH events AS (
        SELECT booking_id, content_hash, (
          SELECT changed_at FROM calendar_event_versions
          WHERE (booking_id, role, content_hash) = (events.booking_id, $1, events.content_hash)
        ) AS changed_at
        FROM unnest((SELECT $2::uuid[]), (SELECT $3::text[])) events (booking_id, content_hash)
      ), new_versions AS (
        INSERT INTO calendar_event_versions AS versions (booking_id, role, content_hash, changed_at)
        SELECT booking_id, $1, content_hash, $4 FROM events WHERE changed_at IS NULL
        ORDER BY booking_id
        ON CONFLICT (booking_id, role) DO UPDATE SET content_hash = excluded.content_hash,
          changed_at = greatest($4, versions.changed_at + interval '1 second')
        RETURNING booking_id, changed_at
      )
      SELECT booking_id, changed_at FROM events WHERE changed_at IS NOT NULL
      UNION ALL SELECT booking_id, changed_at FROM new_versions`,
    values: [role, bookingIds, contentHashes, now],
  });
  return new Map(versions.map((version) => [version.booking_id, version.changed_at]));
}
