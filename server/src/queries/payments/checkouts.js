import { insertRow, queryRow, queryRows, updateRow } from '../../database/rows.js';

// With `state = 'open'`, the planner scans the partial index of every checkout in progress, which its
// statistics show as empty. This form cannot use that index.
const IS_OPEN = "state IS NOT DISTINCT FROM 'open'";

/** Returns `{ id }`. */
export function insertCheckout(connection, values) {
  const json = { items: JSON.stringify(values.items), answers: JSON.stringify(values.answers) };
  const options = { isPrepared: true, returnedColumns: 'id' };
  return insertRow(connection, 'checkouts', { ...values, ...json }, options);
}

/** @returns {Promise<import('../../domain/rowTypes.js').CheckoutRow | undefined>} */
export function findCheckout(connection, checkoutId) {
  return queryRow(connection, {
    name: 'find_checkout',
    text: 'SELECT * FROM checkouts WHERE id = $1',
    values: [checkoutId],
  });
}

/** Returns the row's `state`, `deadline_at` and `close_reason`. */
export function updateCheckout(connection, checkoutId, values) {
  const options = { isPrepared: true, returnedColumns: 'state, deadline_at, close_reason' };
  return updateRow(connection, 'checkouts', { id: checkoutId }, values, options);
}

/** Returns `{ checkout_url, presentation_mode }`, or undefined once the checkout is not open. */
export function attachPaymentIfOpen(connection, checkoutId, payment) {
  const { paymentId, checkoutUrl, presentationMode = 'webview' } = payment;
  return queryRow(connection, {
    name: 'attach_payment_if_open',
    text: `UPDATE checkouts SET gateway_payment_id = $2, checkout_url = $3, presentation_mode = $4
           WHERE id = $1 AND ${IS_OPEN} RETURNING checkout_url, presentation_mode`,
    values: [checkoutId, paymentId, checkoutUrl, presentationMode],
  });
}

/**
 * Ends the deadline of the client's open checkouts except the newest `keptCount`, and returns them.
 * reconcileCheckout then voids them under their guides' locks.
 */
export function expireOldestOpenCheckouts(connection, clientId, { keptCount, now }) {
  return queryRows(connection, {
    name: 'expire_oldest_open_checkouts',
    text: `UPDATE checkouts SET deadline_at = least(deadline_at, $3)
           WHERE ${IS_OPEN} AND id IN (
             SELECT id FROM checkouts WHERE client_id = $1 AND ${IS_OPEN}
             ORDER BY sequence_number DESC OFFSET $2)
           RETURNING id`,
    values: [clientId, keptCount, now],
  });
}

/** Closes an open checkout that has no payment at the gateway. */
export async function closeRejectedCheckout(connection, checkoutId) {
  await connection.query(
    `UPDATE checkouts SET state = 'closed', close_reason = 'amount_rejected'
     WHERE id = $1 AND state = 'open' AND gateway_payment_id IS NULL`,
    [checkoutId],
  );
}

/** Whether the gateway rejected a trip's payment of the same guide after `instant`. */
export async function hasRejectionAfter(connection, checkout, instant) {
  const rows = await queryRows(
    connection,
    `SELECT FROM checkouts
     WHERE close_reason = 'amount_rejected' AND guide_id = $1 AND created_at > $2
       AND package_title = $3 AND purpose = 'trip' LIMIT 1`,
    [checkout.guide_id, instant, checkout.package_title],
  );
  return rows.length > 0;
}

/** Lists the unfinished checkouts, except requests that are still waiting for their guide. */
export function listCheckoutsToReconcile(connection, now) {
  return queryRows(
    connection,
    `SELECT id FROM checkouts
     WHERE state NOT IN ('captured', 'closed') AND (state <> 'awaiting_approval' OR deadline_at <= $1)
     ORDER BY deadline_at`,
    [now],
  );
}
