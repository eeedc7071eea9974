import { createDatabaseIfMissing, dropDatabase, getDatabaseName } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { generateDatabaseUrl } from './databases.js';

/** Migrates one template database, which each test file then copies. */
export default async function setUp(project) {
  const templateUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateName', getDatabaseName(templateUrl));
  return () => dropDatabase(templateUrl);
}
