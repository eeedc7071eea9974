import { queryRows } from '../../database/rows.js';

// Each function marks the bookings that it returns. SKIP LOCKED lets several processes scan at
// once, and leaves a booking that is being changed to the next scan.

/** Skips a booking that was made, approved or moved within `leadTimeHours` of its start. */
export function claimDueReminders(connection, { now, leadTimeHours, limit }) {
  return queryRows(
    connection,
    `WITH due AS (
       SELECT id FROM bookings
       WHERE lifecycle_status = 'confirmed' AND reminded_starts_at IS DISTINCT FROM starts_at
         AND sends_reminders
         AND starts_at > $1 AND starts_at <= $1 + make_interval(hours => $2)
         AND created_at < starts_at - make_interval(hours => $2)
         AND NOT EXISTS (
           SELECT FROM notifications
           WHERE booking_id = bookings.id AND type IN ('booking_confirmed', 'booking_rescheduled')
             AND created_at >= bookings.starts_at - make_interval(hours => $2))
       LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE bookings SET reminded_starts_at = starts_at
     FROM due WHERE bookings.id = due.id RETURNING bookings.id`,
    [now, leadTimeHours, limit],
  );
}

/**
 * Claims the paid bookings whose free cancellation ends within `leadTimeHours`, except those made,
 * approved or moved inside that time. Only a client with an account can cancel. When it ends within
 * two days of the start, this reminder also replaces that of claimDueReminders.
 */
export function claimDueDeadlineReminders(connection, { now, leadTimeHours, limit }) {
  return queryRows(
    connection,
    `WITH due AS (
       SELECT id FROM bookings,
         LATERAL (SELECT starts_at - make_interval(hours => cancellation_cutoff_hours) AS deadline)
           free_cancellation
       WHERE lifecycle_status = 'confirmed' AND client_id IS NOT NULL
         AND deadline_reminded_starts_at IS DISTINCT FROM starts_at
         AND sends_reminders AND paid_cents > 0 AND rescheduled_at IS NULL
         AND starts_at > $1 AND deadline > $1 AND deadline <= $1 + make_interval(hours => $2)
         AND NOT EXISTS (
           SELECT FROM notifications
           WHERE booking_id = bookings.id AND type IN ('booking_confirmed', 'booking_rescheduled')
             AND created_at >= deadline - make_interval(hours => $2))
       LIMIT $3 FOR NO KEY UPDATE OF bookings SKIP LOCKED
     )
     UPDATE bookings SET deadline_reminded_starts_at = starts_at,
       reminded_starts_at = CASE WHEN cancellation_cutoff_hours <= 48 THEN starts_at END
     FROM due WHERE bookings.id = due.id RETURNING bookings.*`,
    [now, leadTimeHours, limit],
  );
}

/** Skips a request that arrived with less than `leadTimeHours` left, or is already approved. */
export function claimDueExpiryWarnings(connection, { now, leadTimeHours, limit }) {
  return queryRows(
    connection,
    `WITH due AS (
       SELECT id FROM bookings
       WHERE lifecycle_status = 'pending' AND expiry_warning_sent_at IS NULL
         AND expires_at > $1 AND expires_at <= $1 + make_interval(hours => $2)
         AND created_at < expires_at - make_interval(hours => $2)
         AND (SELECT state FROM checkouts WHERE id = checkout_id) = 'awaiting_approval'
       LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE bookings SET expiry_warning_sent_at = $1
     FROM due WHERE bookings.id = due.id RETURNING bookings.id`,
    [now, leadTimeHours, limit],
  );
}
