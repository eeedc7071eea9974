import { insertRow, queryRow, queryRows } from '../../database/rows.js';

// A form counts for the package that asked it, so a booking moved to another package starts anew.
// With `=` the planner may use the package's index, and read all of its forms for each booking.
const IS_CURRENT_FORM = `
  guest_forms.booking_id = bookings.id AND guest_forms.removed_at IS NULL
  AND guest_forms.package_id IS NOT DISTINCT FROM bookings.package_id`;

/** The columns of SELECT_BOOKINGS that domain/waivers reads. */
export const GUEST_FORM_COLUMNS = `
  packages.questions, packages.waiver_text <> '' AS has_waiver,
  (SELECT coalesce(json_agg(json_build_object(
     'id', id, 'guest_name', guest_name, 'guardian_name', guardian_name,
     'answers', guest_forms.answers, 'is_signed', guest_forms.waiver_text IS NOT NULL
   ) ORDER BY sequence_number), '[]')
   FROM guest_forms WHERE ${IS_CURRENT_FORM}) AS guest_forms`;

/** Returns `{ booking_id, guide_id, party_size, waiver_text }`. */
export function findGuestFormLink(connection, token) {
  return queryRow(
    connection,
    `SELECT bookings.id AS booking_id, bookings.guide_id, party_size, waiver_text
     FROM bookings JOIN packages ON packages.id = bookings.package_id
     WHERE guest_form_token = $1`,
    [token],
  );
}

export function findGuestForm(connection, formId) {
  return queryRow(connection, 'SELECT * FROM guest_forms WHERE id = $1', [formId]);
}

export function insertGuestForm(connection, values) {
  return insertRow(connection, 'guest_forms', {
    ...values,
    answers: JSON.stringify(values.answers),
  });
}

/** Returns false when the booking has no such form. */
export async function setGuestFormRemoved(connection, bookingId, formId, now) {
  const { rowCount } = await connection.query(
    `UPDATE guest_forms SET removed_at = coalesce(removed_at, $3)
     WHERE booking_id = $1 AND id = $2`,
    [bookingId, formId, now],
  );
  return rowCount === 1;
}

/** Lists the guide's signatures in the order of signing. `after` is [sequence_number]. */
export function listSignedWaivers(connection, guideId, { packageId, slotId }, { after, limit }) {
  const [afterSequenceNumber = 0] = after;
  return queryRows(
    connection,
    `SELECT guest_forms.*, bookings.reference, slots.local_date, slots.time_zone,
       to_char(bookings.starts_at AT TIME ZONE slots.time_zone, 'HH24:MI') AS local_time
     FROM guest_forms
     JOIN bookings ON bookings.id = guest_forms.booking_id
     JOIN slots ON slots.id = bookings.slot_id
     WHERE guest_forms.guide_id = $1 AND waiver_text IS NOT NULL
       AND ($2::uuid IS NULL OR guest_forms.package_id = $2)
       AND ($3::uuid IS NULL OR bookings.slot_id = $3) AND guest_forms.sequence_number > $4
     ORDER BY guest_forms.sequence_number LIMIT $5`,
    [guideId, packageId, slotId, afterSequenceNumber, limit],
  );
}

/**
 * Marks and returns the bookings that start within `leadTimeHours` and lack a guest's form, except
 * those made inside that time, whose confirmation has just carried the link.
 */
export function claimDueGuestFormReminders(connection, { now, leadTimeHours, limit }) {
  return queryRows(
    connection,
    `WITH due AS (
       SELECT bookings.id FROM bookings JOIN packages ON packages.id = bookings.package_id
       WHERE lifecycle_status = 'confirmed' AND sends_reminders
         AND guest_form_reminded_starts_at IS DISTINCT FROM starts_at
         AND starts_at > $1 AND starts_at <= $1 + make_interval(hours => $2)
         AND bookings.created_at < starts_at - make_interval(hours => $2)
         AND (packages.waiver_text <> '' OR packages.questions @> '[{"scope": "guest"}]')
         AND party_size > (
           SELECT count(*) FROM guest_forms WHERE ${IS_CURRENT_FORM}
             AND (guest_forms.waiver_text IS NOT NULL OR packages.waiver_text = ''))
       LIMIT $3 FOR NO KEY UPDATE OF bookings SKIP LOCKED
     )
     UPDATE bookings SET guest_form_reminded_starts_at = starts_at
     FROM due, packages WHERE bookings.id = due.id AND packages.id = bookings.package_id
     RETURNING bookings.id, packages.waiver_text <> '' AS has_waiver`,
    [now, leadTimeHours, limit],
  );
}
