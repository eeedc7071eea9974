import { queryRow, queryRows } from '../../database/rows.js';
import { ERASE_CHECKOUTS, eraseClientData, eraseCorrespondence } from '../clients/erasure.js';

// A guide can add such a booking without the client's consent, so it never blocks their deletion.
const IS_UNPAID_OUTSIDE_BOOKING = `
  (source = 'outside' AND paid_cents <= refunded_cents
   AND NOT EXISTS (SELECT FROM checkouts WHERE booking_id = bookings.id AND state = 'capturing'))`;

/**
 * A failed refund is unresolved while it is owed, but only if it failed after
 * `failedRefundsAfter`: one that can never succeed must not block the deletion permanently.
 */
export function countDeletionBlockers(connection, userId, { now, failedRefundsAfter }) {
  return queryRow(
    connection,
    `SELECT
       (SELECT count(*) FROM bookings
        WHERE client_id = $1 AND upcoming_until > $2 AND NOT ${IS_UNPAID_OUTSIDE_BOOKING}
       ) AS client_booking_count,
       (SELECT count(*) FROM bookings
        WHERE package_id = ANY(ARRAY(SELECT id FROM packages WHERE guide_id = $1))
          AND upcoming_until > $2
       ) AS guide_booking_count,
       (SELECT count(*) FROM checkouts
        WHERE state IN ('open', 'capturing', 'voiding') AND $1 IN (client_id, guide_id)
       ) AS checkout_count,
       (SELECT count(DISTINCT booking_id) FROM refunds JOIN bookings ON bookings.id = booking_id
        WHERE $1 IN (client_id, guide_id) AND (refunds.status = 'pending'
          OR (refunds.status IN ('failed', 'reversed') AND refunds.created_at > $3
            AND refund_owed_cents + tip_refund_owed_cents > 0))
       ) AS refund_count`,
    [userId, now, failedRefundsAfter],
  );
}

export function listDeclinableBookings(connection, clientId) {
  return queryRows(
    connection,
    `SELECT * FROM bookings
     WHERE client_id = $1 AND lifecycle_status = 'confirmed' AND ${IS_UNPAID_OUTSIDE_BOOKING}`,
    [clientId],
  );
}

/** Makes a concurrent insert that refers to the user, such as a checkout, commit first or wait. */
export async function lockUser(connection, userId) {
  await connection.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
}

export async function listGuidePhotoKeys(connection, guideId) {
  const rows = await queryRows(
    connection,
    `SELECT storage_key FROM photos JOIN packages ON packages.id = package_id WHERE guide_id = $1
     UNION
     SELECT photo_storage_key FROM guide_profiles
     WHERE user_id = $1 AND photo_storage_key IS NOT NULL`,
    [guideId],
  );
  return rows.map((row) => row.storage_key);
}

// In every statement below, $1 is the user's id.

// The outside bookings that the user reviewed are theirs too, though `client_id` does not say so.
const OWN_BOOKING_IDS = `
  SELECT id FROM bookings WHERE client_id = $1
  UNION ALL SELECT booking_id FROM reviews WHERE author_id = $1`;

// The clients of outside bookings have no account through which to erase their own data.
const GUEST_BOOKING_IDS = 'SELECT id FROM bookings WHERE guide_id = $1 AND client_id IS NULL';

const ACCOUNT_HOLDER_BOOKING_IDS =
  'SELECT id FROM bookings WHERE guide_id = $1 AND client_id IS NOT NULL';

// These come first, since erasing a booking unlinks it from its record.
const DELETE_CLIENT_RECORDS = [
  'DELETE FROM client_records WHERE user_id = $1 OR guide_id = $1',
  `DELETE FROM client_records WHERE user_id IS NULL
     AND id IN (SELECT client_record_id FROM bookings WHERE id IN (${OWN_BOOKING_IDS}))`,
];

const ERASE_GUIDE_DATA = [
  'UPDATE reviews SET reply_text = NULL, replied_at = NULL WHERE guide_id = $1',
  'DELETE FROM endorsements WHERE endorser_id = $1 OR endorsee_id = $1',
  "UPDATE bookings SET guide_message = '' WHERE guide_id = $1 AND guide_message <> ''",
  // The note of an outside booking is the guide's own, also when the client has an account.
  "UPDATE bookings SET contact_note = '' WHERE guide_id = $1 AND source = 'outside'",
  'DELETE FROM guest_forms WHERE guide_id = $1',
  'DELETE FROM emailed_addresses WHERE guide_id = $1',
  'DELETE FROM calendar_feeds WHERE guide_id = $1',
  'DELETE FROM time_blocks WHERE guide_id = $1',
  'DELETE FROM cancelled_days WHERE guide_id = $1',
  "UPDATE slots SET block_reason = '' WHERE guide_id = $1 AND block_reason <> ''",
  'DELETE FROM schedule_rules USING packages WHERE packages.id = package_id AND guide_id = $1',
  'DELETE FROM photos USING packages WHERE packages.id = package_id AND guide_id = $1',
  `UPDATE packages
   SET active = false, description = '', keywords = '{}', lat = 0, lng = 0,
     meeting_point_name = '', meeting_point_directions = '', equipment_notes = '',
     questions = '[]', waiver_text = ''
   WHERE guide_id = $1`,
  'DELETE FROM guide_slugs WHERE guide_id = $1',
  `UPDATE guide_profiles
   SET slug = 'deleted-' || left(md5(gen_random_uuid()::text), 22), bio = '', area_name = '',
     lat = 0, lng = 0, website_url = NULL, facebook_url = NULL, instagram_url = NULL,
     photo_storage_key = NULL, payout_account_id = NULL, payouts_enabled = false,
     served_places = '{}'
   WHERE user_id = $1`,
];

const ERASE_ACCOUNT_DATA = [
  'DELETE FROM conversations WHERE client_id = $1 OR guide_id = $1',
  'DELETE FROM notifications WHERE user_id = $1 OR guide_id = $1',
  `${ERASE_CHECKOUTS} WHERE client_id = $1`,
  'DELETE FROM imports WHERE guide_id = $1',
  'DELETE FROM reviews WHERE author_id = $1',
  "UPDATE reports SET details = '' WHERE reporter_id = $1",
  'DELETE FROM user_blocks WHERE blocker_id = $1 OR blocked_id = $1',
  'DELETE FROM waitlist_entries WHERE client_id = $1 OR guide_id = $1',
  'DELETE FROM idempotency_keys WHERE user_id = $1',
  // The sessions stay until they expire, so that each device learns why it is signed out.
  'DELETE FROM device_tokens WHERE user_id = $1',
  `DELETE FROM checkout_drafts WHERE user_id = $1
     OR (SELECT email FROM users WHERE id = $1) IN (code_email, lower(fields->>'email'))
     OR checkout_id IN (SELECT id FROM checkouts WHERE client_id = $1)`,
  'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
  `UPDATE users
   SET email = NULL, phone = NULL, password_hash = NULL, roles = '{}',
     display_name = 'Former member'
   WHERE id = $1`,
];

/**
 * Bookings, checkouts and payments stay, with amounts and package titles but no person's details.
 */
export async function erasePersonalData(connection, userId) {
  const runStatements = async (statements) => {
    for (const statement of statements) await connection.query(statement, [userId]);
  };
  const listIds = async (query) =>
    (await queryRows(connection, query, [userId])).map((row) => row.id);

  await runStatements(DELETE_CLIENT_RECORDS);
  await eraseClientData(
    connection,
    await listIds(`${OWN_BOOKING_IDS} UNION ALL ${GUEST_BOOKING_IDS}`),
  );
  await eraseCorrespondence(connection, await listIds(ACCOUNT_HOLDER_BOOKING_IDS));
  await runStatements([...ERASE_GUIDE_DATA, ...ERASE_ACCOUNT_DATA]);
}
