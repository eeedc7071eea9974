import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseName } from '../../dev/databases.js';
import { createDatabase } from '../../src/database/pool.js';
import { addDays } from '../../src/domain/time.js';
import { generateDatabaseUrl } from '../support/databases.js';
import { createGuide, createPackage, createSlot } from '../support/factories.js';
import { postOutsideBooking } from '../support/outsideBookingFactories.js';
import {
  createEnvironment,
  runScript,
  startProductionServer,
} from '../support/productionServer.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

beforeEach(() => server.clock.set(Date.now()));

async function createEmptyDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function startOnMigratedDatabase() {
  const environment = { DATABASE_URL: await createEmptyDatabase() };
  await runScript('src/cli/migrate.js', environment);
  return startProductionServer(server, environment);
}

async function startWithGuide() {
  const production = await startProductionServer(server);
  const guide = await createGuide(server, { payouts_enabled: false });
  const tripPackage = await createPackage(server, guide);
  const localDate = addDays(new Date().toISOString().slice(0, 10), 7);
  const slot = await createSlot(server, tripPackage, { starts_at: `${localDate}T16:00:00Z` });
  return { production, slot, guide: { ...guide, api: production.createUserApi(guide.token) } };
}

describe('configuration', () => {
  test('src/main.js exits and names every missing variable', async () => {
    const { code, stderr } = await runScript('src/main.js', { MAIL_FROM: 'hello@trailhand.test' });

    expect(code).toBe(1);
    expect(stderr.match(/[A-Z_]{5,}(?= \()/g)).toEqual([
      'DATABASE_URL',
      'PUBLIC_URL',
      'SMTP_URL',
      'OPERATOR_EMAIL',
      'PHOTO_DIRECTORY',
    ]);
  });

  test('the migrate command exits and names a missing DATABASE_URL', async () => {
    const { code, stderr } = await runScript('src/cli/migrate.js', {});

    expect(code).toBe(1);
    expect(stderr).toContain('DATABASE_URL');
  });

  test('the migrate command applies nothing on its second run', async () => {
    const environment = { DATABASE_URL: await createEmptyDatabase() };
    await runScript('src/cli/migrate.js', environment);

    const { stdout } = await runScript('src/cli/migrate.js', environment);

    expect(stdout).toContain('Applied 0 migrations.');
  });
});

describe('src/main.js refuses to start', () => {
  function runMain(environment) {
    return runScript('src/main.js', { ...createEnvironment(server), ...environment });
  }

  test('on a database that is not migrated', async () => {
    const result = await runMain({ DATABASE_URL: await createEmptyDatabase() });

    expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('npm run migrate') });
  });

  test('on a database that lacks only the newest migration', async () => {
    const environment = { DATABASE_URL: await createEmptyDatabase() };
    await runScript('src/cli/migrate.js', environment);
    const database = createDatabase({ databaseUrl: environment.DATABASE_URL, logger: console });
    await database.query('DELETE FROM migrations WHERE id = (SELECT max(id) FROM migrations)');
    await database.end();

    const result = await runMain(environment);

    expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('npm run migrate') });
  });

  test('on a database with the C locale', async () => {
    const databaseUrl = generateDatabaseUrl();
    const name = getDatabaseName(databaseUrl);
    await server.queryRows(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING UTF8 LOCALE 'C'`);
    onTestFinished(() => dropDatabase(databaseUrl));

    const result = await runMain({ DATABASE_URL: databaseUrl });

    expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('and locale C,') });
  });

  test('with a photo directory that it cannot write', async () => {
    const result = await runMain({ PHOTO_DIRECTORY: 'package.json/photos' });

    expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('PHOTO_DIRECTORY') });
  });
});

describe('a new deployment', () => {
  test('has no dev endpoint', async () => {
    const { api } = await startOnMigratedDatabase();

    const responses = await Promise.all([
      api.get('/dev/mailbox'),
      api.get('/dev/payments'),
      api.get('/dev/pushes'),
      api.post('/dev/clock', { advance_seconds: 1 }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  test('has no test login', async () => {
    const { api } = await startOnMigratedDatabase();

    const credentials = { email: 'nora@trailhand.test', password: 'trailhand-dev' };
    const { body } = await api.post('/auth/password', credentials).expect(401);

    expect(body.error.code).toBe('credentials_incorrect');
  });

  test('signs in with an emailed code', async () => {
    const { api } = await startOnMigratedDatabase();
    await api.post('/auth/code/request', { email: 'eli@example.com' }).expect(204);
    const [code] = server.mailbox.messages[0].subject.match(/\d{6}/);

    const { body } = await api.post('/auth/code/verify', { email: 'eli@example.com', code });

    expect(body.user.email).toBe('eli@example.com');
  });
});

describe('without a gateway adapter', () => {
  test('the log says so at start', async () => {
    const { startupLogLines } = await startProductionServer(server);

    expect(startupLogLines.join()).toContain('PAYMENT_GATEWAY_MODULE is not set');
  });

  test('search finds a package', async () => {
    const { production } = await startWithGuide();

    const { body } = await production.api.get('/packages', { q: 'kayak' }).expect(200);

    expect(body.items).toMatchObject([{ title: 'Emerald Lake by kayak' }]);
  });

  test('a paid outside booking appears in the calendar', async () => {
    const { guide, slot } = await startWithGuide();

    await postOutsideBooking({ guide, slot }, { paid: true }).expect(201);

    const range = { from: slot.local_date, to: slot.local_date };
    const { body } = await guide.api.get('/me/calendar', range).expect(200);
    expect(body.slots).toMatchObject([{ bookings: [{ source: 'outside', paid_cents: 10000 }] }]);
  });

  test('payout onboarding says that payouts are unavailable', async () => {
    const { guide } = await startWithGuide();

    const { body } = await guide.api.post('/me/payout-onboarding');

    expect(body.error.code).toBe('payouts_unavailable');
  });
});
