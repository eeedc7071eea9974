import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { seedEmptyDatabase } from '../../dev/seed/index.js';
import { GUIDE_LOGIN_EMAIL, LOGIN_PASSWORD } from '../../dev/seed/logins.js';
import { generateDatabaseUrl } from '../support/databases.js';
import { startProductionServer } from '../support/productionServer.js';
import { useTestServer } from '../support/server.js';

const SEED_AND_RESTORE_TIMEOUT_MS = 180_000;

const server = useTestServer();
const runProgram = promisify(execFile);

/** A URL whose role is not a superuser: the test's own, or else a temporary one. */
async function createUnprivilegedUrl() {
  const url = new URL(generateDatabaseUrl());
  const [{ is_superuser: isSuperuser }] = await server.queryRows('SHOW is_superuser');
  if (isSuperuser === 'on') {
    url.username = `trailhand_test_${randomUUID().slice(0, 8)}`;
    url.password = randomUUID();
    await server.queryRows(`CREATE ROLE ${url.username} LOGIN CREATEDB PASSWORD '${url.password}'`);
    onTestFinished(() => server.queryRows(`DROP ROLE ${url.username}`));
  }
  return url.href;
}

async function dumpDatabase() {
  const directory = await mkdtemp(path.join(tmpdir(), 'trailhand-dump-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = path.join(directory, 'trailhand.dump');
  const { databaseUrl } = server.context.config;
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
  return dumpPath;
}

async function restoreDatabase(dumpPath) {
  const databaseUrl = await createUnprivilegedUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const options = ['--no-owner', '--no-privileges', '--exit-on-error'];
  await runProgram('pg_restore', [...options, `--dbname=${databaseUrl}`, dumpPath]);
  return databaseUrl;
}

/** Signs in, searches by word and distance, and reads the ledger. */
async function readMarketplace(production) {
  const credentials = { email: GUIDE_LOGIN_EMAIL, password: LOGIN_PASSWORD };
  const { body: session } = await production.api.post('/auth/password', credentials).expect(200);
  const api = production.createUserApi(session.token);
  const search = await api.get('/packages', { q: 'kayak', lat: 48.41, lng: -114.34 }).expect(200);
  const sales = await api.get('/me/sales').expect(200);
  return { titles: search.body.items.map(({ title }) => title), totals: sales.body.totals };
}

test(
  'the server runs on a dump of the seeded database that a non-superuser restored',
  { timeout: SEED_AND_RESTORE_TIMEOUT_MS },
  async () => {
    server.clock.set(Date.now());
    await seedEmptyDatabase(server.context);
    const original = await readMarketplace(await startProductionServer(server));

    const databaseUrl = await restoreDatabase(await dumpDatabase());

    const production = await startProductionServer(server, { DATABASE_URL: databaseUrl });
    expect(await readMarketplace(production)).toEqual(original);
    expect(original.titles).toContain('Emerald Lake by kayak');
    expect(original.totals).toHaveLength(1);
  },
);
