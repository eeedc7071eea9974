import pg from 'pg';

const { builtins, setTypeParser } = pg.types;
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);
// A date has no time zone, so it stays a 'YYYY-MM-DD' string.
setTypeParser(builtins.DATE, String);

export const LOCK_TIMEOUT_MS = 5000;
// Releases the locks of a process that has frozen or lost its network.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
// PostgreSQL cancels a slow statement itself. The client's later timeout is for a server that
// does not answer at all.
const RESPONSE_MARGIN_MS = 1000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * SET, because poolers such as PgBouncer refuse these as connection parameters. Queries here are
 * short, so compiling one (`jit`) costs more than it saves.
 */
function applySessionSettings(connection, { timeoutMs, isCommitSynchronous }) {
  return connection.query(`
    SET jit = off;
    ${isCommitSynchronous ? '' : 'SET synchronous_commit = off;'}
    SET statement_timeout = ${timeoutMs};
    SET lock_timeout = ${LOCK_TIMEOUT_MS};
    SET idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`);
}

/**
 * `timeoutMs` bounds each statement and each wait for a connection; 0 means no limit. The pool
 * keeps `minPoolSize` idle connections open, since closing one discards its prepared statements.
 * Without `isCommitSynchronous` a commit does not wait for the disk, so a crash of PostgreSQL can
 * undo the latest ones, though none that precedes a synchronous commit.
 */
export function createDatabase({
  databaseUrl,
  poolSize,
  minPoolSize = poolSize,
  timeoutMs = 0,
  isCommitSynchronous = true,
  logger,
}) {
  const clientTimeoutMs = timeoutMs > 0 ? timeoutMs + RESPONSE_MARGIN_MS : 0;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    min: minPoolSize,
    connectionTimeoutMillis: clientTimeoutMs,
    query_timeout: clientTimeoutMs,
    // A connection sends a statement without waiting for the previous result; see waitForPipeline.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    onConnect: (connection) => applySessionSettings(connection, { timeoutMs, isCommitSynchronous }),
  });
  // Without these listeners, a connection that PostgreSQL closes would end the process.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (connection) => connection.on('error', logConnectionError));
  return pool;
}
