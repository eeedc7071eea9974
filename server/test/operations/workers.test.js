import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createFetchThrottle } from '../../src/jobs/fetchThrottle.js';
import { listCronItems, startRunner } from '../../src/jobs/runner.js';
import { enqueueJob } from '../../src/queries/operations/jobs.js';
import { recordHeartbeat } from '../../src/services/operations/workerPools.js';
import { createConfirmedBooking, readBooking } from '../support/bookingFactories.js';
import { waitUntil } from '../support/polling.js';
import { startProductionServer } from '../support/productionServer.js';
import { useTestServer } from '../support/server.js';
import { createHangingCall, listJobs, startTestWorkers } from './support/jobs.js';
import { replaceMailbox, startTestMailbox } from './support/mailboxes.js';

const server = useTestServer();

async function createPendingRefund() {
  const fixture = await createConfirmedBooking(server);
  server.gateway.injectFault('createRefund', { kind: 'timeout_before' });
  const { guide, booking } = fixture;
  await guide.api.post(`/bookings/${booking.id}/refund`, { amount_cents: 10000 }).expect(200);
  return fixture;
}

async function enqueueCopies(taskName, count) {
  const [{ id }] = await server.queryRows('SELECT id FROM notifications');
  for (let index = 0; index < count; index += 1) {
    await enqueueJob(server.database, taskName, { notification_id: id });
  }
}

describe('a pending refund is sent', () => {
  async function expectRefund(fixture, hangingCall) {
    await startTestWorkers(server);
    // Registered last, so it runs before the workers are stopped.
    onTestFinished(hangingCall.finish);
    await hangingCall.waitForStart(4);
    await enqueueJob(server.database, 'reconcile_refunds');
    await waitUntil(async () => expect((await readBooking(fixture)).status).toBe('refunded'));
  }

  test('while the SMTP server hangs with 50 emails queued', async () => {
    const fixture = await createPendingRefund();
    const greeting = createHangingCall();
    await replaceMailbox(server, { onConnect: (session, done) => greeting.run().then(done) });
    await enqueueCopies('send_notification_email', 50);

    await expectRefund(fixture, greeting);
  });

  test('while the notifier hangs with 50 pushes queued', async () => {
    const fixture = await createPendingRefund();
    const push = createHangingCall();
    server.context.notifier = { send: push.run };
    await enqueueCopies('send_notification_push', 50);

    await expectRefund(fixture, push);
  });
});

test('a recurring task does not start while its previous run continues', async () => {
  const [slowCall, laterCall] = [createHangingCall(), createHangingCall()];
  const tasks = {
    slow_task: { schedule: '0 0 29 2 *', run: slowCall.run },
    later_task: { run: laterCall.run },
  };
  const [{ options }] = listCronItems(tasks);
  const enqueueAsCron = () =>
    server.queryRows(
      "SELECT graphile_worker.add_job('slow_task', queue_name => $1, job_key => $2)",
      [options.queueName, options.jobKey],
    );
  onTestFinished((await startRunner(server.context, tasks)).stop);
  onTestFinished(() => [slowCall.finish(), laterCall.finish()]);
  await enqueueAsCron();
  await slowCall.waitForStart();

  await enqueueAsCron();

  // Jobs start in order, so an overlapping run would start before this one.
  await enqueueJob(server.database, 'later_task');
  await laterCall.waitForStart();
  expect(slowCall.startCount).toBe(1);
});

describe('the throttle of a runner', () => {
  function isPaused(waitForResume) {
    return Promise.race([waitForResume().then(() => false), sleep(20, true)]);
  }

  test.each([
    ['does not pause while it finds jobs', ['job:start', 'job:complete'], false],
    ['pauses once it has found no job', ['worker:getJob:empty'], true],
    ['does not delay a shutdown', ['worker:getJob:empty', 'pool:gracefulShutdown'], false],
  ])('%s', async (description, eventNames, expectedValue) => {
    const events = new EventEmitter();
    const waitForResume = createFetchThrottle(events, 5000);

    eventNames.forEach((eventName) => events.emit(eventName));

    expect(await isPaused(waitForResume)).toBe(expectedValue);
  });
});

describe('the email that a killed process was sending', () => {
  async function killWhileSending() {
    const { client } = await createConfirmedBooking(server);
    const greeting = createHangingCall();
    const mailbox = await startTestMailbox({ onConnect: greeting.run });
    const production = await startProductionServer(server, { SMTP_URL: mailbox.url });
    await greeting.waitForStart(2);
    production.sendSignal('SIGKILL');
    await production.exitCode;
    return client;
  }

  test('is sent once its heartbeat is a minute old', async () => {
    const client = await killWhileSending();
    await server.queryRows("UPDATE worker_pools SET heartbeat_at = now() - interval '61 seconds'");

    await recordHeartbeat(server.context, 'pool-of-another-process');

    await server.runQueuedJobs();
    expect(server.mailbox.listMessages(client.email)).toHaveLength(1);
  });

  test('stays locked while its heartbeat is recent', async () => {
    await killWhileSending();

    await recordHeartbeat(server.context, 'pool-of-another-process');

    const jobs = await listJobs(server, 'send_notification_email');
    expect(jobs.map((job) => job.locked_at)).toEqual([expect.any(Date), expect.any(Date)]);
  });
});
