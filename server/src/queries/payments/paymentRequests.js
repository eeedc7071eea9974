import { insertRow, queryRow } from '../../database/rows.js';

/** `checkout_state` is that of the checkout which pays the request, or null while there is none. */
const SELECT_PAYMENT_REQUESTS = `
  SELECT payment_requests.*, checkouts.state AS checkout_state, checkouts.amount_cents AS paid_cents
  FROM payment_requests
  LEFT JOIN checkouts ON checkouts.booking_id = payment_requests.booking_id
    AND payment_request_id = payment_requests.id AND state IN ('capturing', 'captured')`;

export function insertPaymentRequest(connection, values) {
  return insertRow(connection, 'payment_requests', values);
}

export function insertPaymentLink(connection, paymentRequestId, tokenHash) {
  const values = { payment_request_id: paymentRequestId, token_hash: tokenHash };
  return insertRow(connection, 'payment_links', values);
}

export function findPaymentRequest(connection, paymentRequestId) {
  const query = `${SELECT_PAYMENT_REQUESTS} WHERE payment_requests.id = $1`;
  return queryRow(connection, query, [paymentRequestId]);
}

/** Finds the booking's largest unpaid request that the checkout's amount covers. */
export function findCoveredPaymentRequest(connection, checkout) {
  return queryRow(
    connection,
    `${SELECT_PAYMENT_REQUESTS}
     WHERE payment_requests.booking_id = $1 AND checkouts.id IS NULL
       AND payment_requests.amount_cents <= $2 AND payment_requests.currency = $3
     ORDER BY payment_requests.amount_cents DESC, payment_requests.created_at DESC LIMIT 1`,
    [checkout.booking_id, checkout.amount_cents, checkout.currency],
  );
}

export async function hasRequestNotification(connection, paymentRequest) {
  const row = await queryRow(
    connection,
    "SELECT FROM notifications WHERE booking_id = $1 AND data->>'payment_request_id' = $2",
    [paymentRequest.booking_id, paymentRequest.id],
  );
  return Boolean(row);
}

export function findPaymentRequestByToken(connection, tokenHash) {
  return queryRow(
    connection,
    `${SELECT_PAYMENT_REQUESTS}
     WHERE payment_requests.id = (SELECT payment_request_id FROM payment_links WHERE token_hash = $1)`,
    [tokenHash],
  );
}
