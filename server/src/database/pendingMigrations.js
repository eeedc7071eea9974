// Apart from migrations.js, so that the server does not load node-pg-migrate.

import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { queryRow, queryRows } from './rows.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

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
