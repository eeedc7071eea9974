import { queryRow, queryRows } from '../../database/rows.js';
import { COVER_STORAGE_KEY_COLUMN } from '../catalog/photos.js';
import { createBlockCondition } from '../safety/userBlocks.js';

// A client who deleted their account receives no invite, and neither does one across a block.
const SELECT_REVIEWABLE_BOOKINGS = `
  SELECT bookings.id, bookings.guide_id, bookings.client_id, bookings.client_name,
    bookings.client_phone, bookings.source, bookings.lifecycle_status, bookings.package_id,
    bookings.package_title, bookings.starts_at, slots.local_date,
    coalesce(clients.email, bookings.client_email) AS client_email,
    reviews.id AS review_id,
    clients.deleted_at IS NULL
      AND NOT ${createBlockCondition('bookings.client_id', 'bookings.guide_id')} AS is_invitable,
    review_invites.created_at AS invited_at, review_invites.expires_at AS invite_expires_at
  FROM bookings
  JOIN slots ON slots.id = bookings.slot_id
  LEFT JOIN users clients ON clients.id = bookings.client_id
  LEFT JOIN reviews ON reviews.booking_id = bookings.id
  LEFT JOIN review_invites ON review_invites.booking_id = bookings.id AND revoked_at IS NULL`;

// With `review_id IS NULL` the planner would expect one row, and join them all before sorting.
const SELECT_UNREVIEWED_BOOKINGS = `
  SELECT * FROM (${SELECT_REVIEWABLE_BOOKINGS}) bookings
  WHERE guide_id = $1 AND lifecycle_status = 'completed' AND is_invitable
    AND NOT EXISTS (SELECT FROM reviews WHERE booking_id = bookings.id)`;

/** Returns a booking with what decides whether it can be reviewed, and where its invite goes. */
export function findReviewableBooking(connection, bookingId) {
  return queryRow(connection, {
    name: 'find_reviewable_booking',
    text: `${SELECT_REVIEWABLE_BOOKINGS} WHERE bookings.id = $1`,
    values: [bookingId],
  });
}

/** Lists a guide's completed bookings without a review, latest start first. */
export function listUnreviewedBookings(connection, guideId, { now, after, limit }) {
  const [beforeStartsAt, beforeId] = after;
  // The bound at `now` lets the index scan skip the upcoming bookings.
  return queryRows(
    connection,
    `${SELECT_UNREVIEWED_BOOKINGS} AND starts_at <= $5
       AND ($2::timestamptz IS NULL OR (starts_at, id) < ($2, $3::uuid))
     ORDER BY starts_at DESC, id DESC
     LIMIT $4`,
    [guideId, beforeStartsAt, beforeId, limit, now],
  );
}

/** Returns the guide's latest completed booking that has this phone number and no review. */
export function findUnreviewedBookingByPhone(connection, guideId, phone) {
  return queryRow(
    connection,
    `${SELECT_UNREVIEWED_BOOKINGS} AND client_phone = $2 ORDER BY starts_at DESC, id DESC LIMIT 1`,
    [guideId, phone],
  );
}

/** Returns the guide's completed booking of a package on one day that has this phone number. */
export function findTripBookingByPhone(connection, guideId, { phone, packageId, localDate }) {
  return queryRow(
    connection,
    `${SELECT_REVIEWABLE_BOOKINGS}
     WHERE bookings.guide_id = $1 AND client_phone = $2 AND lifecycle_status = 'completed'
       AND bookings.package_id = $3 AND slots.local_date = $4
     ORDER BY reviews.id NULLS LAST, bookings.id LIMIT 1`,
    [guideId, phone, packageId, localDate],
  );
}

/**
 * True when the author reviewed the booking's package and day through another booking, and one of
 * the two is an outside booking, which may be a second record of the same guest.
 */
export async function hasReviewedSameTrip(connection, authorId, booking) {
  const review = await queryRow(
    connection,
    `SELECT FROM reviews
     JOIN bookings ON bookings.id = reviews.booking_id
     JOIN slots ON slots.id = bookings.slot_id
     WHERE author_id = $1 AND bookings.package_id = $2 AND slots.local_date = $3
       AND 'outside' IN (bookings.source, $4) LIMIT 1`,
    [authorId, booking.package_id, booking.local_date, booking.source],
  );
  return Boolean(review);
}

/** Returns what the author of a review is shown about the package and its guide. */
export function findReviewSubject(connection, bookingId) {
  return queryRow(connection, {
    name: 'find_review_subject',
    text: `
      SELECT guide_profiles.slug, users.display_name, packages.category,
        ${COVER_STORAGE_KEY_COLUMN}
      FROM bookings
      JOIN packages ON packages.id = bookings.package_id
      JOIN guide_profiles ON guide_profiles.user_id = bookings.guide_id
      JOIN users ON users.id = bookings.guide_id
      WHERE bookings.id = $1`,
    values: [bookingId],
  });
}
