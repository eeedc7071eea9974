export const LOCK_NOT_AVAILABLE = '55P03';
export const IN_FAILED_TRANSACTION = '25P02';
const QUERY_CANCELED = '57014';

// SQLSTATE classes 08 and 57P, too many connections, a primary that has become read-only, and a
// transaction that was idle for too long.
const CONNECTION_STATE_PATTERN = /^(08...|57P0.|53300|25006|25P03)$/;
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg gives no code to the errors for a connection that closed or timed out.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect)|is not queryable$/;

/** True when the connection is unusable: PostgreSQL is down, frozen or no longer the primary. */
export function isConnectionError(error) {
  return (
    CONNECTION_STATE_PATTERN.test(error.code) ||
    SOCKET_ERROR_CODES.includes(error.code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}

/** True when PostgreSQL cancelled a statement at its lock_timeout or statement_timeout. */
export function isStatementTimeout(error) {
  return error.code === LOCK_NOT_AVAILABLE || error.code === QUERY_CANCELED;
}
