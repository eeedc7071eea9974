import { userInfo } from 'node:os';
import pg from 'pg';

// Like psql, connect as the operating system's user when the URL names no role. pg reads only the
// USER variable, which some environments lack.
process.env.PGUSER ??= userInfo().username;

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another database on the same server. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(databaseUrl, text, values) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** The `file_copy` strategy copies a large template faster, at the cost of two checkpoints. */
export async function createDatabaseIfMissing(
  databaseUrl,
  { templateName = 'template0', strategy = 'wal_log' } = {},
) {
  const name = getDatabaseName(databaseUrl);
  const lookup = 'SELECT FROM pg_database WHERE datname = $1';
  if ((await runMaintenanceQuery(databaseUrl, lookup, [name])).rowCount > 0) return;
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'
     STRATEGY ${pg.escapeIdentifier(strategy)}`,
  );
}

/**
 * Closes the clients' connections first. DROP DATABASE's own FORCE option fails for a role that is
 * not a superuser while an autovacuum worker is connected.
 */
export async function dropDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  await runMaintenanceQuery(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND backend_type = 'client backend'`,
    [name],
  );
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
}
