import { queryRow, queryRows } from '../../database/rows.js';
import { selectPreviousDeliveryTime } from './deliveryJobs.js';

const NOTIFICATION_COLUMNS = `
  notifications.*, bookings.client_name, guides.display_name AS guide_name,
  (SELECT slug FROM guide_profiles WHERE user_id = guides.id) AS guide_slug,
  (SELECT display_name FROM users WHERE id = (data ->> 'receiver_id')::uuid) AS receiver_name`;

const NOTIFICATION_TABLES = `
  notifications
  LEFT JOIN bookings ON bookings.id = notifications.booking_id
  JOIN users guides ON guides.id = coalesce(bookings.guide_id, notifications.guide_id)`;

const REQUIRES_ACTION = `
  (recipient_role = 'guide' AND type IN ('booking_requested', 'request_expiring'))`;

// In a query whose $2 is a role, or NULL for both.
const HAS_ROLE = '($2::text IS NULL OR recipient_role = $2)';

// A notification that requires an action counts as read once its request has ended.
const IS_UNREAD = `(read_at IS NULL AND (NOT ${REQUIRES_ACTION} OR lifecycle_status = 'pending'))`;

// In insertBookingNotification. A refund that takes longer is news, whoever started it.
const HAS_READ_REFUND_ANNOUNCEMENT = `EXISTS (
  SELECT FROM notifications announcement
  WHERE announcement.booking_id = bookings.id AND announcement.user_id = users.id
    AND announcement.data -> 'refund_cents' > '0' AND announcement.read_at IS NOT NULL
    AND announcement.created_at > $5::timestamptz - interval '1 minute')`;

/**
 * Returns `{ id, user_id }`, or undefined when the recipient has no account and no email. A refund
 * that succeeds at once starts as read when the cancellation or change that announced it is read.
 */
export function insertBookingNotification(connection, event, now) {
  const { type, bookingId, recipient, userId, data = {}, isRead = false } = event;
  return queryRow(connection, {
    name: 'insert_booking_notification',
    text: `
      INSERT INTO notifications
        (user_id, recipient_role, type, booking_id, booking_snapshot, data, created_at, read_at)
      SELECT users.id, $3, $1, bookings.id,
        jsonb_build_object(
          'package_title', bookings.package_title, 'starts_at', bookings.starts_at,
          'ends_at', bookings.ends_at, 'time_zone', slots.time_zone,
          'party_size', bookings.party_size, 'amount_cents', bookings.amount_cents,
          'items', bookings.items, 'paid_cents', bookings.paid_cents, 'due_cents', bookings.due_cents,
          'currency', bookings.currency, 'source', bookings.source,
          'end_reason', bookings.end_reason, 'expires_at', bookings.expires_at,
          'rescheduled_at', bookings.rescheduled_at),
        $4, $5,
        CASE WHEN $7 OR ($1::text = 'refund_succeeded' AND ${HAS_READ_REFUND_ANNOUNCEMENT})
          THEN $5::timestamptz END
      FROM bookings
      JOIN slots ON slots.id = bookings.slot_id
      LEFT JOIN users ON users.id = coalesce(
        $6, CASE $3::text WHEN 'guide' THEN bookings.guide_id ELSE bookings.client_id END)
      WHERE bookings.id = $2 AND users.deleted_at IS NULL
        AND coalesce(users.email, bookings.client_email) IS NOT NULL
      RETURNING id, user_id`,
    values: [type, bookingId, recipient, data, now, userId, isRead],
  });
}

/** For a subject other than a booking. Returns undefined when the recipient is deleted. */
export function insertGuideNotification(connection, event, now) {
  const { type, guideId, recipient, userId = guideId, data = {} } = event;
  return queryRow(
    connection,
    `INSERT INTO notifications (user_id, recipient_role, type, guide_id, data, created_at)
     SELECT id, $2, $3, $4, $5, $6 FROM users WHERE id = $1 AND deleted_at IS NULL
     RETURNING id, user_id`,
    [userId, recipient, type, guideId, data, now],
  );
}

/** The notification with everything that its push and its email need. */
export function findNotificationForDelivery(connection, notificationId, taskName) {
  return queryRow(connection, {
    name: 'find_notification_for_delivery',
    text: `
      SELECT ${NOTIFICATION_COLUMNS},
        CASE WHEN recipients.id IS NOT NULL THEN recipients.email
          WHEN NOT bookings.is_email_withheld THEN bookings.client_email END AS recipient_email,
        guides.email AS guide_email, guides.phone AS guide_phone, bookings.client_email,
        bookings.reference, bookings.contact_note, bookings.cancellation_cutoff_hours,
        bookings.lifecycle_status AS current_lifecycle_status,
        bookings.starts_at AS current_starts_at, bookings.due_cents AS current_due_cents,
        packages.lat, packages.lng, packages.meeting_point_name,
        packages.meeting_point_directions, packages.equipment_notes,
        ${selectPreviousDeliveryTime('$2::text')} AS previous_delivery_at
      FROM ${NOTIFICATION_TABLES}
      LEFT JOIN packages ON packages.id = bookings.package_id
      LEFT JOIN users recipients ON recipients.id = notifications.user_id
      WHERE notifications.id = $1`,
    values: [notificationId, taskName],
  });
}

/** Newest first. */
export function listUserNotifications(connection, userId, { role, beforeSequenceNumber, limit }) {
  return queryRows(
    connection,
    `SELECT ${NOTIFICATION_COLUMNS}, NOT ${IS_UNREAD} AS is_read,
       reviews.id IS NOT NULL AS has_review
     FROM ${NOTIFICATION_TABLES}
     LEFT JOIN reviews ON reviews.booking_id = bookings.id
     WHERE notifications.user_id = $1 AND ${HAS_ROLE}
       AND ($3::bigint IS NULL OR sequence_number < $3)
     ORDER BY sequence_number DESC LIMIT $4`,
    [userId, role, beforeSequenceNumber, limit],
  );
}

/**
 * Stops counting unread notifications at 100, where the app shows "99+". `handoverIds` are the
 * offers that await the user's answer.
 */
export function countInboxItems(connection, userId, { role, handoverIds, now }) {
  return queryRow(
    connection,
    `SELECT count(*) AS unread_count,
       count(*) FILTER (WHERE requires_action) AS unread_request_count,
       (SELECT count(*) FROM bookings
        WHERE guide_id = $1 AND lifecycle_status = 'pending' AND expires_at > $3
          AND $2::text IS DISTINCT FROM 'client'
       ) AS pending_request_count
     FROM (
       SELECT ${REQUIRES_ACTION}
         OR (type = 'handover_offered' AND data ->> 'handover_id' = ANY($4)) AS requires_action
       FROM notifications LEFT JOIN bookings ON bookings.id = notifications.booking_id
       WHERE user_id = $1 AND ${HAS_ROLE} AND ${IS_UNREAD} LIMIT 100
     ) unread_notifications`,
    [userId, role, now, handoverIds],
  );
}

/** Returns false when the user has no such notification. */
export async function setNotificationRead(connection, userId, notificationId, now) {
  const { rowCount } = await connection.query(
    'UPDATE notifications SET read_at = coalesce(read_at, $3) WHERE user_id = $1 AND id = $2',
    [userId, notificationId, now],
  );
  return rowCount === 1;
}

export async function setAllNotificationsRead(connection, userId, { role, now }) {
  await connection.query(
    `UPDATE notifications SET read_at = $3 WHERE user_id = $1 AND ${HAS_ROLE} AND read_at IS NULL`,
    [userId, role, now],
  );
}

export async function deleteNotification(connection, notificationId) {
  await connection.query('DELETE FROM notifications WHERE id = $1', [notificationId]);
}
