import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY } from './pendingMigrations.js';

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
