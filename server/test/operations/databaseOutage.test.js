import { beforeEach, describe, expect, test } from 'vitest';
import { lockTable } from '../support/databaseLocks.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createClient } from '../support/factories.js';
import { waitUntil } from '../support/polling.js';
import { createProbeJob, PROBE_TABLE } from '../support/probeJob.js';
import { startProductionServer } from '../support/productionServer.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

beforeEach(() => server.clock.set(Date.now()));

async function startBehindProxy() {
  const proxy = await startDatabaseProxy(server.context.config.databaseUrl);
  const production = await startProductionServer(server, { DATABASE_URL: proxy.url });
  const userApi = production.createUserApi((await createClient(server)).token);
  return { proxy, production, userApi };
}

async function beginOutage({ proxy, production }) {
  proxy.stop();
  await production.api.get('/health').expect(503);
}

describe('while PostgreSQL is unreachable', () => {
  test('/health reports the database as down', async () => {
    const { proxy, production } = await startBehindProxy();

    proxy.stop();

    const { body } = await production.api.get('/health').expect(503);
    expect(body).toEqual({ database: 'down' });
  });

  test('a new request gets 503', async () => {
    const deployment = await startBehindProxy();
    await beginOutage(deployment);

    const { body } = await deployment.userApi.get('/me').expect(503);

    expect(body.error.code).toBe('service_unavailable');
  });

  test('a request in progress gets 503', async () => {
    const { proxy, userApi } = await startBehindProxy();
    const lock = await lockTable(server, 'users');
    const response = Promise.resolve(userApi.patch('/me', { display_name: 'Jo Moss' }));
    await lock.waitForWriter();

    proxy.stop();

    expect((await response).status).toBe(503);
  });
});

describe('after PostgreSQL returns', () => {
  test('the same process serves requests', async () => {
    const deployment = await startBehindProxy();
    await beginOutage(deployment);

    await deployment.proxy.start();

    expect((await deployment.production.api.get('/health')).body).toEqual({ database: 'up' });
    expect((await deployment.userApi.get('/me')).status).toBe(200);
  });

  test('a job that was queued during the outage runs', async () => {
    const deployment = await startBehindProxy();
    const job = await createProbeJob(server);
    await beginOutage(deployment);
    await job.enqueue();

    await deployment.proxy.start();

    await waitUntil(async () => expect(await job.hasRun()).toBe(true));
  });

  test('a job that the outage interrupted is retried', async () => {
    const deployment = await startBehindProxy();
    const job = await createProbeJob(server);
    const lock = await lockTable(server, PROBE_TABLE);
    await job.enqueue();
    await lock.waitForWriter();
    await beginOutage(deployment);
    await lock.release();

    await deployment.proxy.start();

    const query =
      "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'delete_expired_records'";
    await waitUntil(async () => expect(await server.queryRows(query)).toEqual([]));
  });
});
