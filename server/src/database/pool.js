import pg from 'pg';

const { builtins, setTypeParser } = pg.types;
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);
// A date has no time zone, so it stays a 'YYYY-MM-DD' string.
setTypeParser(builtins.DATE, String);

const CONNECTION_TIMEOUT_MS = 10_000;

export function createDatabase({ databaseUrl, poolSize, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    // Closing an idle connection would discard its prepared statements.
    min: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Every query is short, so compiling one costs more than it saves.
    options: '-c jit=off',
  });
  // Without these listeners, a connection that PostgreSQL closes would end the process.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (connection) => connection.on('error', logConnectionError));
  return pool;
}
