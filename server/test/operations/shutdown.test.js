import { once } from 'node:events';
import { request } from 'node:http';
import { beforeEach, describe, expect, test } from 'vitest';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { lockTable } from '../support/databaseLocks.js';
import { createClient } from '../support/factories.js';
import { waitUntil } from '../support/polling.js';
import { createProbeJob, PROBE_TABLE } from '../support/probeJob.js';
import { startProductionServer } from '../support/productionServer.js';
import { useTestServer } from '../support/server.js';
import { createHangingCall, listJobs } from './support/jobs.js';
import { startTestMailbox } from './support/mailboxes.js';

const server = useTestServer();

beforeEach(() => server.clock.set(Date.now()));

async function beginShutdown(production) {
  production.sendSignal('SIGTERM');
  await waitUntil(() => expect(production.api.get('/health')).rejects.toThrow('ECONNREFUSED'));
}

describe('SIGTERM', () => {
  test('ends an idle process with exit code 0', async () => {
    const production = await startProductionServer(server);

    production.sendSignal('SIGTERM');

    expect(await production.exitCode).toBe(0);
  });

  test('to "npm start" ends the server', async () => {
    const production = await startProductionServer(server, { PATH: process.env.PATH }, [
      'npm',
      'start',
    ]);

    production.sendSignal('SIGTERM');

    expect(await production.exitCode).toBe(0);
    await expect(production.api.get('/health')).rejects.toThrow('ECONNREFUSED');
  });

  test('ends the process at the timeout while a request stalls', async () => {
    const production = await startProductionServer(server, { ADAPTER_TIMEOUT_MS: 1 });
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const stalledRequest = request(`${production.url}/auth/password`, { method: 'POST', headers });
    stalledRequest.on('error', () => {});
    await once(stalledRequest, 'continue');

    production.sendSignal('SIGTERM');

    expect(await production.exitCode).toBe(0);
  });

  test('lets a request in progress finish', async () => {
    const production = await startProductionServer(server);
    const api = production.createUserApi((await createClient(server)).token);
    const lock = await lockTable(server, 'users');
    const response = Promise.resolve(api.patch('/me', { display_name: 'Jo Moss' }));
    await lock.waitForWriter();

    await beginShutdown(production);
    await lock.release();

    expect((await response).body.display_name).toBe('Jo Moss');
    expect(await production.exitCode).toBe(0);
  });

  test('lets a job in progress finish', async () => {
    const production = await startProductionServer(server);
    const job = await createProbeJob(server);
    const lock = await lockTable(server, PROBE_TABLE);
    await job.enqueue();
    await lock.waitForWriter();

    await beginShutdown(production);
    await lock.release();

    expect(await production.exitCode).toBe(0);
    expect(await job.hasRun()).toBe(true);
    expect(
      await server.queryRows(
        "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'delete_expired_records'",
      ),
    ).toEqual([]);
  });

  test('lets the emails in progress finish', async () => {
    await createConfirmedBooking(server);
    const greeting = createHangingCall();
    const mailbox = await startTestMailbox({
      onConnect: (session, done) => greeting.run().then(done),
    });
    const production = await startProductionServer(server, { SMTP_URL: mailbox.url });
    await greeting.waitForStart(2);

    await beginShutdown(production);
    greeting.finish();

    expect(await production.exitCode).toBe(0);
    expect(mailbox.messages).toHaveLength(2);
    expect(await listJobs(server, 'send_notification_email')).toEqual([]);
  });
});
