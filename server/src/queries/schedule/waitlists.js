import { queryRow, queryRows } from '../../database/rows.js';
import { COVER_STORAGE_KEY_COLUMN } from '../catalog/photos.js';
import { createBlockCondition } from '../safety/userBlocks.js';

/** Joining again keeps notified_at, so changing the party size does not bring another notice. */
export async function upsertWaitlistEntry(connection, { slot, clientId, partySize, now }) {
  await connection.query(
    `INSERT INTO waitlist_entries (slot_id, guide_id, client_id, party_size, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (slot_id, client_id) DO UPDATE SET party_size = $4, is_notified = false`,
    [slot.id, slot.guide_id, clientId, partySize, now],
  );
}

export async function deleteWaitlistEntry(connection, slotId, clientId) {
  await connection.query({
    name: 'delete_waitlist_entry',
    text: 'DELETE FROM waitlist_entries WHERE slot_id = $1 AND client_id = $2',
    values: [slotId, clientId],
  });
}

/** Lists the client's entries for slots that are still to start, each as a row of slot_availability. */
export function listClientWaitlistSlots(connection, clientId, now) {
  return queryRows(connection, {
    name: 'list_client_waitlist_slots',
    text: `
      SELECT slots.*, entries.party_size, packages.title AS package_title, packages.category,
        ${COVER_STORAGE_KEY_COLUMN}
      FROM waitlist_entries entries
      JOIN slot_availability($2) slots ON slots.id = entries.slot_id
      JOIN packages ON packages.id = slots.package_id
      WHERE entries.client_id = $1 AND slots.starts_at > $2 AND slots.status IN ('open', 'blocked')
      ORDER BY slots.starts_at, slots.id`,
    values: [clientId, now],
  });
}

export async function hasWaitlistEntries(connection, guideId) {
  const query = 'SELECT FROM waitlist_entries WHERE guide_id = $1 LIMIT 1';
  return Boolean(await queryRow(connection, query, [guideId]));
}

export async function deleteStartedWaitlistEntries(connection, now) {
  await connection.query(
    'DELETE FROM waitlist_entries USING slots WHERE slots.id = slot_id AND starts_at <= $1',
    [now],
  );
}

/** Deletes the entries of slots that will not run, and returns those whose client may be told. */
export function claimCancelledWaitlistEntries(connection) {
  return queryRows(
    connection,
    `WITH entries AS (
       DELETE FROM waitlist_entries USING slots, packages
       WHERE slots.id = slot_id AND packages.id = slots.package_id
         AND slots.status IN ('cancelled', 'retired')
       RETURNING slots.*, client_id, party_size, packages.title AS package_title)
     SELECT * FROM entries WHERE NOT ${createBlockCondition('entries.client_id', 'entries.guide_id')}`,
  );
}

/** Lets the entries whose party no longer fits be notified of the next free seats. */
export async function resetWaitlistEntries(connection, now) {
  await connection.query(
    `UPDATE waitlist_entries SET is_notified = false FROM slot_availability($1) slots
     WHERE slots.id = slot_id AND is_notified AND seats_available < party_size`,
    [now],
  );
}

/** Marks and returns the entries whose party now fits, unless notified after `notifiedBefore`. */
export function claimFittingWaitlistEntries(connection, { now, notifiedBefore }) {
  return queryRows(
    connection,
    `UPDATE waitlist_entries entries SET is_notified = true, notified_at = $1
     FROM slot_availability($1) slots JOIN packages ON packages.id = slots.package_id
     WHERE slots.id = entries.slot_id AND slots.seats_available >= entries.party_size
       AND NOT is_notified AND coalesce(notified_at <= $2, true)
       AND NOT ${createBlockCondition('entries.client_id', 'entries.guide_id')}
     RETURNING slots.*, entries.client_id, entries.party_size, packages.title AS package_title`,
    [now, notifiedBefore],
  );
}
