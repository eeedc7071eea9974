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

async function startBehindProxy(environment = {}) {
  const proxy = await startDatabaseProxy(server.context.config.databaseUrl);
  const production = await startProductionServer(server, {
    DATABASE_URL: proxy.url,
    ...environment,
  });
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

describe('when PostgreSQL stops answering without closing its connections', () => {
  async function startFrozenDeployment() {
    const deployment = await startBehindProxy({ DATABASE_TIMEOUT_MS: 2000, DATABASE_POOL_SIZE: 2 });
    deployment.proxy.freeze();
    return deployment;
  }

  test('/health and a request get 503', async () => {
    const { production, userApi } = await startFrozenDeployment();

    const responses = await Promise.all([production.api.get('/health'), userApi.get('/me')]);

    expect(responses.map(({ status }) => status)).toEqual([503, 503]);
  });

  test('requests and jobs resume after a failover', async () => {
    const { proxy, userApi } = await startFrozenDeployment();
    const job = await createProbeJob(server);
    await job.enqueue();

    proxy.failOver();

    await waitUntil(() => userApi.get('/me').expect(200));
    await waitUntil(async () => expect(await job.hasRun()).toBe(true));
  });
});

test('a request whose statement outlasts the timeout gets 503 and changes nothing', async () => {
  const { userApi } = await startBehindProxy({ DATABASE_TIMEOUT_MS: 2000 });
  const lock = await lockTable(server, 'users');

  await userApi.patch('/me', { display_name: 'Jo Moss' }).expect(503);

  await lock.release();
  expect((await userApi.get('/me')).body.display_name).toBe('Jo Park');
});
