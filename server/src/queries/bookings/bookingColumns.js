// The columns of a BookingDetailRow, in groups, so that a guest list can leave out those
// that only repeat the slot and the package.

import { COVER_STORAGE_KEY_COLUMN } from '../catalog/photos.js';
import { BALANCE_COLUMNS } from '../payments/payments.js';
import { createBlockCondition } from '../safety/userBlocks.js';
import { GUEST_FORM_COLUMNS } from '../waivers/guestForms.js';

// `bookings.*` would add columns that only SQL reads, such as the search text and the reminders'
// timestamps, and parsing them is a large part of a list's cost.
const TABLE_COLUMNS = `
  bookings.id, bookings.reference, bookings.slot_id, bookings.starts_at, bookings.ends_at,
  bookings.source, bookings.lifecycle_status, bookings.status, bookings.end_reason,
  bookings.upcoming_until, bookings.expires_at, bookings.rescheduled_at, bookings.created_at,
  bookings.is_review_only, bookings.attendance, bookings.package_title,
  bookings.cancellation_cutoff_hours, bookings.guide_message, bookings.channel,
  bookings.client_id, bookings.client_record_id, bookings.client_name, bookings.client_phone,
  bookings.client_email, bookings.is_email_withheld, bookings.contact_note, bookings.party_size,
  bookings.answers, bookings.guest_form_token, bookings.unverified_form_count,
  bookings.currency, bookings.pricing_unit, bookings.unit_price_cents, bookings.items,
  bookings.amount_cents, bookings.deposit_percent, bookings.paid_cents, bookings.due_cents,
  bookings.waived_cents, bookings.written_off_cents, bookings.refunded_cents,
  bookings.refund_pending_cents, bookings.refund_owed_cents, bookings.tip_cents,
  bookings.tip_refund_owed_cents`;

const GUIDE_SLUG_COLUMN = `
  CASE WHEN guide_profiles.hidden_at IS NULL THEN guide_profiles.slug END AS guide_slug`;

/**
 * What serializeOwnFields needs, for a query on `bookings`, `slots` and `packages` with GUIDE_JOINS
 * and CLIENT_JOINS.
 */
export const OWN_COLUMNS = `
  ${TABLE_COLUMNS}, slots.time_zone, checkouts.state AS checkout_state,
  checkouts.booking_mode = 'instant' AND packages.booking_mode = 'instant' AS is_instant,
  num_nonnulls(guides.deleted_at, guides.suspended_at, clients.deleted_at, clients.suspended_at) = 0
    AND NOT ${createBlockCondition('bookings.client_id', 'bookings.guide_id')} AS allows_contact,
  reviews.id AS review_id, reviews.rating AS review_rating,
  ${GUIDE_SLUG_COLUMN},
  ${GUEST_FORM_COLUMNS},
  ${BALANCE_COLUMNS}`;

const OTHER_PACKAGE_COLUMNS = `
  packages.id AS package_id, packages.category, packages.lat, packages.lng,
  packages.meeting_point_name, packages.meeting_point_directions, packages.equipment_notes,
  guides.id AS guide_id, guides.display_name AS guide_name, guides.phone AS guide_phone,
  guide_profiles.photo_storage_key AS guide_photo_storage_key,
  ${COVER_STORAGE_KEY_COLUMN}`;

/** What serializeBookingPackage needs, for a query on `packages` with GUIDE_JOINS. */
export const PACKAGE_COLUMNS = `${OTHER_PACKAGE_COLUMNS}, ${GUIDE_SLUG_COLUMN}`;

export const GUIDE_JOINS = `
  JOIN users guides ON guides.id = packages.guide_id
  JOIN guide_profiles ON guide_profiles.user_id = packages.guide_id`;

export const CLIENT_JOINS = `
  LEFT JOIN users clients ON clients.id = bookings.client_id
  LEFT JOIN checkouts ON checkouts.id = bookings.checkout_id
  LEFT JOIN reviews ON reviews.booking_id = bookings.id`;

/** The columns of a BookingDetailRow, for a query like that of OWN_COLUMNS. */
export const DETAIL_COLUMNS = `
  ${OWN_COLUMNS}, ${OTHER_PACKAGE_COLUMNS},
  bookings.checkout_id, guide_profiles.payout_account_id, slots.local_date,
  to_char(bookings.starts_at AT TIME ZONE slots.time_zone, 'HH24:MI') AS local_time,
  (bookings.ends_at AT TIME ZONE slots.time_zone)::date AS local_end_date,
  to_char(bookings.ends_at AT TIME ZONE slots.time_zone, 'HH24:MI') AS local_end_time`;

/** Selects what serializeBooking needs. Append a WHERE clause on `bookings`. */
export const SELECT_BOOKINGS = `
  SELECT ${DETAIL_COLUMNS} FROM bookings
  JOIN slots ON slots.id = bookings.slot_id
  JOIN packages ON packages.id = bookings.package_id
  ${GUIDE_JOINS}
  ${CLIENT_JOINS}`;
