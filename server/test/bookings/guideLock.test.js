import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { assertGuideLock, lockGuides, withGuideLock } from '../../src/database/locks.js';
import { createDatabase } from '../../src/database/pool.js';
import { queryRow } from '../../src/database/rows.js';
import { waitForPipeline, withTransaction } from '../../src/database/transactions.js';
import { applyBookingTransition } from '../../src/services/bookings/steps/bookingTransitions.js';
import { createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer({ DATABASE_POOL_SIZE: '3' });

describe('withGuideLock', () => {
  test('leaves a connection for other requests while many callers wait for one guide', async () => {
    const guide = await createGuide(server);
    let releaseLock;
    const lockRelease = new Promise((resolve) => (releaseLock = resolve));
    const transactions = Array.from({ length: 10 }, () =>
      withGuideLock(server.database, guide.id, () => lockRelease),
    );

    const response = await server.api.get('/packages');

    releaseLock();
    await Promise.all(transactions);
    expect(response.status).toBe(200);
  });

  test('gives `read` what the previous holder of the lock wrote', async () => {
    const guide = await createGuide(server);
    const read = (transaction) =>
      queryRow(transaction, 'SELECT display_name FROM users WHERE id = $1', [guide.id]);
    const rename = (transaction) =>
      sleep(50).then(() => transaction.query("UPDATE users SET display_name = 'Jo'"));

    const [, row] = await Promise.all([
      withGuideLock(server.database, guide.id, rename),
      withGuideLock(server.database, guide.id, (transaction, profile, result) => result, { read }),
    ]);

    expect(row).toEqual({ display_name: 'Jo' });
  });

  test('serves the next caller after one fails to get a connection', async () => {
    const guide = await createGuide(server);
    const unavailableDatabase = { connect: () => Promise.reject(new Error('connection refused')) };

    const results = await Promise.allSettled([
      withGuideLock(unavailableDatabase, guide.id, () => {}),
      withGuideLock(server.database, guide.id, () => {}),
    ]);

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('a step that needs the lock', () => {
  test('refuses the pool', async () => {
    const guide = await createGuide(server);

    const result = applyBookingTransition(
      server.context,
      server.database,
      { guide_id: guide.id },
      'confirm',
    );

    await expect(result).rejects.toThrow(`does not hold the lock of guide ${guide.id}`);
  });

  test('refuses a transaction that holds the lock of another guide', async () => {
    const [guide, otherGuide] = [await createGuide(server), await createGuide(server)];

    const result = withGuideLock(server.database, otherGuide.id, (transaction) =>
      assertGuideLock(transaction, guide.id),
    );

    await expect(result).rejects.toThrow(`does not hold the lock of guide ${guide.id}`);
  });

  test('refuses a transaction that has ended', async () => {
    const guide = await createGuide(server);

    const endedTransaction = await withGuideLock(
      server.database,
      guide.id,
      (transaction) => transaction,
    );

    expect(() => assertGuideLock(endedTransaction, guide.id)).toThrow('does not hold the lock');
  });
});

test('lockGuides refuses to run outside a transaction', async () => {
  await expect(lockGuides(server.database, [])).rejects.toThrow('requires a transaction');
});

describe('waitForPipeline', () => {
  function runSteps(createSteps) {
    return withTransaction(server.database, (transaction) =>
      waitForPipeline(createSteps(transaction)),
    );
  }

  test('rejects with the error that aborted the transaction', async () => {
    const result = runSteps((transaction) => [
      sleep(20).then(() => transaction.query('SELECT 1')),
      transaction.query('SELECT 1 / 0'),
    ]);

    await expect(result).rejects.toThrow('division by zero');
  });

  test('rolls back what a step writes after another step has failed', async () => {
    await createGuide(server);
    let slowStep;

    const result = runSteps((transaction) => {
      slowStep = sleep(20).then(() => transaction.query("UPDATE users SET display_name = 'Jo'"));
      return [Promise.reject(new Error('refused')), slowStep];
    });

    await expect(result).rejects.toThrow('refused');
    await slowStep;
    expect(await server.queryRows("SELECT FROM users WHERE display_name = 'Jo'")).toEqual([]);
  });
});

test('an asynchronous commit does not carry over to the next transaction', async () => {
  const { config, logger } = server.context;
  const database = createDatabase({ databaseUrl: config.databaseUrl, poolSize: 1, logger });
  onTestFinished(() => database.end());
  // vitest.config.js turns the setting off.
  await database.query('SET synchronous_commit = on');
  const readSetting = async (transaction) =>
    (await transaction.query('SHOW synchronous_commit')).rows[0].synchronous_commit;

  const settings = [
    await withTransaction(database, readSetting, { isCommitSynchronous: false }),
    await withTransaction(database, readSetting),
  ];

  expect(settings).toEqual(['off', 'on']);
});
