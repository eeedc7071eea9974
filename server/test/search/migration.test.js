import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { createLogger } from '../../src/adapters/logger.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { createDatabase } from '../../src/database/pool.js';
import { queryRows } from '../../src/database/rows.js';
import { searchPackages } from '../../src/services/search/packageSearch.js';
import { generateDatabaseUrl } from '../support/databases.js';
import { START_TIME } from '../support/server.js';

// Enough matches for a search to read package_search_relevance_index.
const TOUR_COUNT = 400;

const databaseUrl = generateDatabaseUrl();
const database = createDatabase({ databaseUrl, poolSize: 1, logger: createLogger('silent') });

function applyFirstMigrations(count) {
  const dir = fileURLToPath(new URL('../../migrations', import.meta.url));
  const options = { databaseUrl, dir, migrationsTable: 'migrations', log: () => {} };
  return runner({ ...options, direction: 'up', count });
}

/** Plain SQL, since the factories and the vocabulary job need the latest schema. */
function insertCatalog() {
  return database.query(`
    BEGIN;
    INSERT INTO users (email, display_name, roles, created_at)
    VALUES ('nora@trailhand.test', 'Nora Lind', '{guide}', now());
    INSERT INTO guide_profiles (user_id, slug, bio, lat, lng, radius_km, time_zone, created_at)
    SELECT id, 'nora', '', 48.41, -114.34, 50, 'America/Denver', now() FROM users;
    INSERT INTO guide_slugs (slug, guide_id) SELECT slug, user_id FROM guide_profiles;
    INSERT INTO packages (guide_id, title, description, category, duration_min, price_cents,
      currency, capacity, booking_mode, lat, lng, created_at)
    SELECT id, title, 'Kayak rental included', 'paddling', 60, 5000, 'USD', 4, 'instant', 48.41,
      -114.34, now()
    FROM users, unnest(array_fill('Kayak tour'::text, ARRAY[${TOUR_COUNT}]) || '{Picnic}') title;
    COMMIT;
    UPDATE search_words SET package_count = ndoc
    FROM ts_stat('SELECT search_vector FROM package_search') used_words
    WHERE used_words.word = search_words.word`);
}

async function readCatalog() {
  return {
    packages: await queryRows(database, 'SELECT * FROM packages ORDER BY id'),
    entries: await queryRows(database, 'SELECT id, search_vector FROM package_search ORDER BY id'),
    words: await queryRows(database, 'SELECT word, package_count FROM search_words ORDER BY word'),
  };
}

describe('a catalog that was stored under migration 009', () => {
  let storedCatalog;

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    await applyFirstMigrations(9);
    await insertCatalog();
    storedCatalog = await readCatalog();
    await migrateDatabase(databaseUrl);
  });

  afterAll(async () => {
    await database.end();
    await dropDatabase(databaseUrl);
  });

  it('keeps its values', async () => {
    expect(await readCatalog()).toMatchObject(storedCatalog);
  });

  it('is searchable by relevance', async () => {
    const clock = { now: () => new Date(START_TIME) };
    const context = { database, clock, config: { publicUrl: 'https://trailhand.test' } };

    const page = await searchPackages(context, undefined, { q: 'kayak', limit: 20 });

    const tours = storedCatalog.packages.filter(({ title }) => title === 'Kayak tour');
    expect(page.items.map((item) => item.id)).toEqual(tours.slice(0, 20).map((tour) => tour.id));
  });

  it('has the number of headlines for each word', async () => {
    const words = await queryRows(
      database,
      "SELECT word, headline_count FROM search_words WHERE word IN ('kayak', 'rental') ORDER BY word",
    );

    expect(words).toEqual([
      { word: 'kayak', headline_count: TOUR_COUNT },
      { word: 'rental', headline_count: 0 },
    ]);
  });
});
