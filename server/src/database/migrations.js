import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { queryRow, queryRows } from './rows.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations, the job queue's included, and returns their names. */
export async function migrateDatabase(databaseUrl) {
  await runMigrations({ connectionString: databaseUrl });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}

async function listAppliedMigrations(database) {
  const { table_name: tableName } = await queryRow(
    database,
    "SELECT to_regclass('migrations') AS table_name",
  );
  if (!tableName) return [];
  return (await queryRows(database, 'SELECT name FROM migrations')).map(({ name }) => name);
}

export async function listPendingMigrations(database) {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));
}
