import { insertRow, queryRow, queryRows, updateRow } from '../../database/rows.js';
import { createBlockCondition } from '../safety/userBlocks.js';

const IS_OPEN = "handovers.state IN ('offered', 'accepted')";

// The client of an outside booking is whoever signs in with its email.
const SELECT_HANDOVERS = `
  SELECT handovers.*,
    EXISTS (SELECT FROM checkouts WHERE handover_id = handovers.id AND state = 'capturing')
      AS is_capturing,
    bookings.lifecycle_status AS booking_status, bookings.starts_at AS booking_starts_at,
    bookings.end_reason AS booking_end_reason,
    bookings.party_size AS booking_party_size, bookings.amount_cents AS booking_amount_cents,
    bookings.client_id, bookings.client_name, bookings.client_email, bookings.is_email_withheld,
    clients.id AS client_user_id,
    senders.display_name AS sender_name, sender_profiles.photo_storage_key AS sender_photo_key,
    CASE WHEN sender_profiles.hidden_at IS NULL THEN sender_profiles.slug END AS sender_slug,
    receivers.display_name AS receiver_name,
    receiver_profiles.photo_storage_key AS receiver_photo_key,
    CASE WHEN receiver_profiles.hidden_at IS NULL THEN receiver_profiles.slug END AS receiver_slug,
    receiver_profiles.payouts_enabled AS receiver_payouts_enabled,
    slots.status AS slot_status, slots.starts_at AS slot_starts_at,
    packages.hidden_at IS NOT NULL AS is_package_hidden,
    num_nonnulls(sender_profiles.hidden_at, receiver_profiles.hidden_at, clients.suspended_at) = 0
      AND clients.id IS DISTINCT FROM receiver_id
      AND NOT ${createBlockCondition('sender_id', 'receiver_id')}
      AND NOT ${createBlockCondition('clients.id', 'sender_id')}
      AND NOT ${createBlockCondition('clients.id', 'receiver_id')} AS allows_contact
  FROM handovers
  JOIN bookings ON bookings.id = handovers.booking_id
  JOIN users senders ON senders.id = sender_id
  JOIN guide_profiles sender_profiles ON sender_profiles.user_id = sender_id
  JOIN users receivers ON receivers.id = receiver_id
  JOIN guide_profiles receiver_profiles ON receiver_profiles.user_id = receiver_id
  LEFT JOIN users clients ON clients.id = coalesce(
    bookings.client_id, (SELECT id FROM users WHERE email = bookings.client_email))
  LEFT JOIN slots ON slots.id = handovers.slot_id
  LEFT JOIN packages ON packages.id = slots.package_id`;

export function insertHandover(connection, values) {
  return insertRow(connection, 'handovers', values);
}

export function updateHandover(connection, handoverId, values) {
  return updateRow(connection, 'handovers', { id: handoverId }, values);
}

export function findHandover(connection, handoverId) {
  return queryRow(connection, {
    name: 'find_handover',
    text: `${SELECT_HANDOVERS} WHERE handovers.id = $1`,
    values: [handoverId],
  });
}

export function listOpenHandovers(connection) {
  return queryRows(connection, `${SELECT_HANDOVERS} WHERE ${IS_OPEN}`);
}

export function listOpenBookingHandovers(connection, bookingIds) {
  // The sub-select hides the number of ids from the planner, which then reuses one plan.
  return queryRows(connection, {
    name: 'list_open_booking_handovers',
    text: `${SELECT_HANDOVERS}
           WHERE ${IS_OPEN} AND handovers.booking_id = ANY((SELECT $1::uuid[])::uuid[])
           ORDER BY handovers.sequence_number`,
    values: [bookingIds],
  });
}

/** Lists the open handovers that were offered to the guide, soonest deadline first. */
export function listOpenReceivedHandovers(connection, receiverId) {
  return queryRows(connection, {
    name: 'list_open_received_handovers',
    text: `${SELECT_HANDOVERS} WHERE ${IS_OPEN} AND receiver_id = $1
           ORDER BY handovers.expires_at, handovers.sequence_number`,
    values: [receiverId],
  });
}

/** Lists the visible guides whom the sender endorses, unless either has blocked the other. */
export function listReceivers(connection, senderId) {
  return queryRows(connection, {
    name: 'list_receivers',
    text: `
      SELECT users.id, users.display_name, slug, area_name, photo_storage_key, payouts_enabled
      FROM endorsements
      JOIN guide_profiles ON guide_profiles.user_id = endorsee_id
      JOIN users ON users.id = endorsee_id
      WHERE endorser_id = $1 AND guide_profiles.hidden_at IS NULL
        AND NOT ${createBlockCondition('endorser_id', 'endorsee_id')}
      ORDER BY users.display_name, users.id`,
    values: [senderId],
  });
}
