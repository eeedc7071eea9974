import { queryRow, queryRows } from '../../database/rows.js';

/** Lists the guides who have started onboarding and cannot take payments yet. */
export function listGuidesAwaitingPayouts(connection) {
  return queryRows(
    connection,
    `SELECT user_id, payout_account_id, payouts_enabled FROM guide_profiles
     WHERE payout_account_id IS NOT NULL AND NOT payouts_enabled`,
  );
}

/** Returns false when they were already enabled, or the account has been deleted. */
export async function enablePayouts(connection, profile) {
  const row = await queryRow(
    connection,
    `UPDATE guide_profiles SET payouts_enabled = true
     WHERE user_id = $1 AND payout_account_id = $2 AND NOT payouts_enabled RETURNING user_id`,
    [profile.user_id, profile.payout_account_id],
  );
  return Boolean(row);
}
