import { insertRow, queryRow, queryRows, updateRow } from '../../database/rows.js';

/** A refund with its charge's purpose and gateway reference. */
const SELECT_REFUNDS = `
  SELECT refunds.*, charges.guide_id, charges.purpose, checkouts.payout_account_id,
    checkouts.gateway_payment_id
  FROM refunds
  JOIN payments charges ON charges.id = refunds.charge_id
  JOIN checkouts ON checkouts.id = charges.checkout_id`;

export function insertRefund(connection, values) {
  return insertRow(connection, 'refunds', values);
}

export function updateRefund(connection, refundId, values) {
  return updateRow(connection, 'refunds', { id: refundId }, values);
}

export function findRefund(connection, refundId) {
  return queryRow(connection, `${SELECT_REFUNDS} WHERE refunds.id = $1`, [refundId]);
}

/** Lists one booking's pending refunds, or everyone's. */
export function listPendingRefunds(connection, bookingId) {
  return queryRows(
    connection,
    `${SELECT_REFUNDS}
     WHERE refunds.status = 'pending' AND ($1::uuid IS NULL OR refunds.booking_id = $1)
     ORDER BY refunds.sequence_number`,
    [bookingId],
  );
}

/** Lists the refunds that succeeded or failed after `instant`. */
export function listRefundsSettledAfter(connection, instant) {
  return queryRows(
    connection,
    `${SELECT_REFUNDS}
     WHERE (refunds.status = 'succeeded' AND succeeded_at > $1)
       OR (refunds.status = 'failed' AND refunds.created_at > $1)`,
    [instant],
  );
}

export async function sumFailedRefunds(connection, bookingId, groupId) {
  const row = await queryRow(
    connection,
    `SELECT coalesce(sum(amount_cents), 0) AS amount_cents FROM refunds
     WHERE booking_id = $1 AND group_id = $2 AND status = 'failed'`,
    [bookingId, groupId],
  );
  return row.amount_cents;
}
