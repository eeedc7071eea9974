import { queryRow, queryRows } from '../../database/rows.js';
import { SELECT_BOOKINGS } from '../bookings/bookingColumns.js';

/** A reference is not unique. No index serves this, since only the operator asks. */
export function listBookingsByReference(connection, reference) {
  return queryRows(
    connection,
    `SELECT matches.*, guides.email AS guide_email, clients.email AS account_email,
       array(SELECT gateway_payment_id FROM checkouts
             WHERE (id = matches.checkout_id OR booking_id = matches.id)
               AND gateway_payment_id IS NOT NULL AND state <> 'closed'
             ORDER BY created_at) AS gateway_payment_ids
     FROM (${SELECT_BOOKINGS} WHERE bookings.reference = $1) matches
     JOIN users guides ON guides.id = matches.guide_id
     LEFT JOIN users clients ON clients.id = matches.client_id
     ORDER BY matches.starts_at`,
    [reference],
  );
}

/** `identifier` is the guide's id, email or slug. */
export function findGuideAccount(connection, identifier) {
  return queryRow(
    connection,
    `SELECT users.* FROM users JOIN guide_profiles ON guide_profiles.user_id = users.id
     WHERE $1 IN (users.id::text, email, slug)`,
    [identifier],
  );
}

/** The guide's slots that have not started, with a current booking or a payment being captured. */
export async function listBookedSlotIds(connection, guideId, now) {
  const slots = await queryRows(
    connection,
    `SELECT id FROM slots
     WHERE guide_id = $1 AND starts_at > $2 AND status <> 'cancelled' AND is_occupied
     ORDER BY starts_at`,
    [guideId, now],
  );
  return slots.map(({ id }) => id);
}
