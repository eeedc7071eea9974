import { describe, expect, test } from 'vitest';
import { withGuideLock } from '../../src/database/locks.js';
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
