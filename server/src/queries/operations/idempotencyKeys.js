import { queryRow } from '../../database/rows.js';

/** Inserts the key if it is new, and returns its row, locked until the transaction ends. */
export function claimIdempotencyKey(connection, { userId, key, requestHash }, now) {
  return queryRow(connection, {
    name: 'claim_idempotency_key',
    text: `
      INSERT INTO idempotency_keys (user_id, key, request_hash, created_at) VALUES ($1, $2, $3, $4)
      ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
      RETURNING request_hash, resource_id`,
    values: [userId, key, requestHash, now],
  });
}

export async function setIdempotencyResult(connection, { userId, key }, resourceId) {
  await connection.query({
    name: 'set_idempotency_result',
    text: 'UPDATE idempotency_keys SET resource_id = $3 WHERE user_id = $1 AND key = $2',
    values: [userId, key, resourceId],
  });
}

export async function deleteIdempotencyKeysBefore(connection, createdBefore) {
  await connection.query('DELETE FROM idempotency_keys WHERE created_at < $1', [createdBefore]);
}
