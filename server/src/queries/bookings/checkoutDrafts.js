import { queryRow } from '../../database/rows.js';

// A draft's `key` is `{ tokenHash, packageId }`.

function updateDraft(
  connection,
  { tokenHash, packageId },
  assignments,
  values,
  condition = 'true',
) {
  return queryRow(
    connection,
    `UPDATE checkout_drafts SET ${assignments}
     WHERE token_hash = $1 AND package_id = $2 AND (${condition}) RETURNING *`,
    [tokenHash, packageId, ...values],
  );
}

export function findDraft(connection, { tokenHash, packageId }, now) {
  return queryRow(
    connection,
    'SELECT * FROM checkout_drafts WHERE token_hash = $1 AND package_id = $2 AND expires_at > $3',
    [tokenHash, packageId, now],
  );
}

export function upsertDraft(connection, { tokenHash, packageId }, { fields, userId, expiresAt }) {
  return queryRow(
    connection,
    `INSERT INTO checkout_drafts (token_hash, package_id, fields, user_id, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (token_hash, package_id) DO UPDATE SET fields = $3, user_id = $4, expires_at = $5
     RETURNING *`,
    [tokenHash, packageId, fields, userId, expiresAt],
  );
}

/** Returns undefined, and changes nothing, when a code went to `email` after `sentBefore`. */
export function claimDraftCode(connection, key, { email, now, sentBefore }) {
  const assignments = 'code_email = $3, code_sent_at = $4';
  const condition = 'code_email IS DISTINCT FROM $3 OR code_sent_at < $5';
  return updateDraft(connection, key, assignments, [email, now, sentBefore], condition);
}

export function clearDraftCode(connection, key) {
  return updateDraft(connection, key, 'code_email = NULL, code_sent_at = NULL', []);
}

export function setDraftCheckout(connection, key, checkoutId) {
  return updateDraft(connection, key, 'checkout_id = $3', [checkoutId]);
}

/** Of two requests that end the same attempt, only the first replaces it. */
export function replaceDraftAttempt(connection, key, attemptId) {
  const assignments = 'attempt_id = DEFAULT, checkout_id = NULL';
  return updateDraft(connection, key, assignments, [attemptId], 'attempt_id = $3');
}

export async function deleteExpiredDrafts(connection, now) {
  await connection.query('DELETE FROM checkout_drafts WHERE expires_at <= $1', [now]);
}
