import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(readDatabaseUrl());
  console.log(`Applied ${migrationNames.length} migrations. ${migrationNames.join(' ')}`);
});
