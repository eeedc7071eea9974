import { queryRow, queryRows, updateRow } from '../../database/rows.js';
import { MAX_SLOT_DURATION, OTHER_SLOT_OVERLAPS } from './slotAvailability.js';

/** Selects what serializeGuideSlot needs, at the time in parameter $1. */
const SELECT_GUIDE_SLOTS = `
  SELECT slots.*, packages.title AS package_title,
    ARRAY(SELECT party_size FROM waitlist_entries WHERE slot_id = slots.id ORDER BY party_size)
      AS waitlist_party_sizes
  FROM slot_availability($1) slots JOIN packages ON packages.id = slots.package_id`;

/**
 * Lets slots_occupied_index find the occupied slots of guide $1 around the local dates $2 to $3. No
 * time zone is a day away from UTC.
 */
export const IS_OCCUPIED_NEAR_RANGE = `
  slots.guide_id = $1 AND is_occupied
  AND tstzrange(starts_at, ends_at) && tstzrange($2::date - 2, $3::date + 3)`;

export function findGuideSlot(connection, guideId, slotId, now) {
  return queryRow(connection, {
    name: 'find_guide_slot',
    text: `${SELECT_GUIDE_SLOTS} WHERE slots.id = $2 AND slots.guide_id = $3 AND status <> 'retired'`,
    values: [now, slotId, guideId],
  });
}

/**
 * Lists the guide's slots that touch an inclusive range of local dates. A slot that only carried
 * outside bookings is left out once it has none.
 */
export function listGuideSlots(connection, guideId, { from, to, now, limit }) {
  // The starts_at bounds let the index narrow the scan; no time zone is a day away from UTC.
  return queryRows(connection, {
    name: 'list_guide_slots',
    text: `${SELECT_GUIDE_SLOTS}
      WHERE slots.guide_id = $2 AND status <> 'retired'
        AND (is_on_sale OR is_occupied OR status = 'cancelled')
        AND starts_at > $3::date - 2 - ${MAX_SLOT_DURATION} AND starts_at < $4::date + 3
        AND local_date <= $4 AND ends_at > $3::date::timestamp AT TIME ZONE time_zone
      ORDER BY starts_at, package_title, slots.id LIMIT $5`,
    values: [now, guideId, from, to, limit],
  });
}

/**
 * Returns each slot's revision by its id. `xmin` is the transaction that last wrote a row, and every
 * payment or refund writes its booking's totals.
 */
export async function getSlotRevisions(connection, slotIds) {
  const rows = await queryRows(connection, {
    name: 'list_slot_revisions',
    text: `
      SELECT id, md5(concat(xmin,
        ARRAY(SELECT xmin FROM packages WHERE id = slots.package_id),
        ARRAY(SELECT xmin FROM waitlist_entries WHERE slot_id = slots.id ORDER BY client_id),
        ARRAY(
          SELECT concat(xmin,
            ARRAY(SELECT xmin FROM guest_forms WHERE booking_id = bookings.id ORDER BY id))
          FROM bookings WHERE slot_id = slots.id ORDER BY id)
      )) AS revision
      FROM slots WHERE id = ANY((SELECT $1::uuid[])::uuid[])`,
    values: [slotIds],
  });
  return new Map(rows.map((row) => [row.id, row.revision]));
}

export async function listOccupiedDates(connection, guideId, { from, to }) {
  const rows = await queryRows(
    connection,
    `SELECT DISTINCT local_date FROM slots
     WHERE ${IS_OCCUPIED_NEAR_RANGE} AND status <> 'cancelled' AND local_date BETWEEN $2 AND $3
     ORDER BY local_date`,
    [guideId, from, to],
  );
  return rows.map((row) => row.local_date);
}

export function listCapturingCheckouts(connection, slotIds) {
  return queryRows(connection, {
    name: 'list_capturing_checkouts',
    text: `SELECT slot_id, party_size, amount_cents, currency FROM checkouts
           WHERE slot_id = ANY($1) AND state = 'capturing'`,
    values: [slotIds],
  });
}

export function updateSlotRow(connection, slotId, values) {
  return updateRow(connection, 'slots', { id: slotId }, values);
}

/** Moves a slot, keeping its duration, and returns its row. A foreign key moves its bookings. */
export function moveSlotRow(connection, slotId, { localDate, localTime, timeZone }) {
  return queryRow(
    connection,
    `UPDATE slots SET starts_at = new_starts_at, time_zone = $4, is_edited = true,
       ends_at = to_timestamp(extract(epoch FROM new_starts_at) + extract(epoch FROM ends_at - starts_at))
     FROM (SELECT ($2::date + $3::time) AT TIME ZONE $4 AS new_starts_at) target
     WHERE id = $1
     RETURNING slots.*`,
    [slotId, localDate, localTime, timeZone],
  );
}

/** Makes the slot's requests, and their checkouts, expire no later than its start. */
export async function limitRequestDeadlines(connection, slot) {
  await connection.query(
    `WITH requests AS (
       UPDATE bookings SET expires_at = $2
       WHERE slot_id = $1 AND lifecycle_status = 'pending' AND expires_at > $2
       RETURNING checkout_id, expires_at
     )
     UPDATE checkouts SET deadline_at = requests.expires_at
     FROM requests WHERE checkouts.id = requests.checkout_id`,
    [slot.id, slot.starts_at],
  );
}

/** Finds another listed slot of the package that starts at the same time as `slot`. */
export function findDuplicateSlot(connection, slot) {
  return queryRow(
    connection,
    `SELECT * FROM slots
     WHERE package_id = $1 AND starts_at = $2 AND id <> $3 AND status IN ('open', 'blocked')
       AND (is_on_sale OR is_occupied)
     ORDER BY is_occupied DESC LIMIT 1`,
    [slot.package_id, slot.starts_at, slot.id],
  );
}

/** Finds the guide's first occupied slot that overlaps the given one. */
export function findOverlappingSlot(connection, slotId) {
  return queryRow(
    connection,
    `SELECT other.*, (SELECT title FROM packages WHERE id = other.package_id) AS package_title
     FROM slots JOIN slots other ON ${OTHER_SLOT_OVERLAPS}
     WHERE slots.id = $1
     ORDER BY other.starts_at LIMIT 1`,
    [slotId],
  );
}
