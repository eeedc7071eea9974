import { queryRows } from '../../database/rows.js';
import { MAX_SLOT_DURATION } from './slotAvailability.js';

/**
 * Blocks or cancels a slot. The scheduled starts that could overlap it are recorded as exempt, so
 * that it closes only those that a later edit adds.
 * @param {{ status: 'blocked' | 'cancelled', blockReason?: string }} closure
 */
export async function closeSlot(connection, slotId, { status, blockReason }) {
  await connection.query(
    `UPDATE slots SET status = $2, block_reason = coalesce($3, block_reason),
       exempt_local_starts = exempt_local_starts || ARRAY(
         SELECT other.rule_local_start FROM slots other
         WHERE other.package_id = slots.package_id AND other.id <> slots.id
           AND other.status <> 'retired' AND other.rule_local_start <> ALL (slots.exempt_local_starts)
           AND other.rule_local_start IS NOT NULL
           AND other.starts_at > slots.starts_at - ${MAX_SLOT_DURATION}
           AND other.starts_at < slots.ends_at)
     WHERE id = $1`,
    [slotId, status, blockReason],
  );
}

export async function insertCancelledDay(connection, guideId, localDate) {
  await connection.query(
    'INSERT INTO cancelled_days (guide_id, local_date) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [guideId, localDate],
  );
}

export async function listCancelledDates(connection, guideId, { from, to }) {
  const rows = await queryRows(connection, {
    name: 'list_cancelled_dates',
    text: 'SELECT local_date FROM cancelled_days WHERE guide_id = $1 AND local_date BETWEEN $2 AND $3',
    values: [guideId, from, to],
  });
  return rows.map((row) => row.local_date);
}
