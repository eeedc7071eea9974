import { expect, test } from 'vitest';
import { addDays } from '../../src/domain/time.js';
import { enqueueJob } from '../../src/queries/operations/jobs.js';
import { createApiClient } from '../support/apiClient.js';
import { createAuthorizedCheckout, postBooking } from '../support/bookingFactories.js';
import { createGuide, createPackage, createSlot } from '../support/factories.js';
import { waitUntil } from '../support/polling.js';
import { startProductionServer } from '../support/productionServer.js';
import { useTestServer } from '../support/server.js';
import { startTlsMailbox } from './support/mailboxes.js';
import { startProcessor } from './support/processor.js';
import { startReverseProxy } from './support/reverseProxy.js';

const CLIENT_EMAIL = 'eli@example.com';
const THREE_STARTS_TIMEOUT_MS = 90_000;

const server = useTestServer();

async function startDeployment() {
  const proxy = await startReverseProxy();
  const { mailbox, environment: smtpEnvironment } = await startTlsMailbox();
  const environment = { ...smtpEnvironment, ...(await startProcessor(server)) };
  let production;

  async function startProcess() {
    production = await startProductionServer(server, environment);
    proxy.upstreamUrl = production.url;
  }

  async function restartProcess() {
    production.sendSignal('SIGTERM');
    await production.exitCode;
    await startProcess();
  }

  await startProcess();
  return { url: proxy.url, mailbox, restartProcess };
}

async function signInByEmail({ url, mailbox }) {
  const api = createApiClient(url);
  await api.post('/auth/code/request', { email: CLIENT_EMAIL }).expect(204);
  const [code] = mailbox.messages[0].subject.match(/\d{6}/);
  const { body } = await api.post('/auth/code/verify', { email: CLIENT_EMAIL, code }).expect(200);
  const client = { api: createApiClient(url, body.token) };
  await client.api.patch('/me', { display_name: 'Eli Moss' }).expect(200);
  return client;
}

async function createSlotNextWeek({ url }) {
  const guide = await createGuide(server);
  const localDate = addDays(new Date().toISOString().slice(0, 10), 7);
  const tripPackage = await createPackage(server, guide);
  const slot = await createSlot(server, tripPackage, { starts_at: `${localDate}T16:00:00Z` });
  return { slot, guideApi: createApiClient(url, guide.token) };
}

/** The processor completes its pending work, and the recurring job runs ahead of its minute. */
async function settleAtProcessor(taskName) {
  await server.gateway.settlePending();
  await enqueueJob(server.database, taskName);
}

function waitForBooking(client, expectedFields) {
  return waitUntil(async () => {
    const { body } = await client.api.get('/me/bookings', { role: 'client' }).expect(200);
    expect(body.items).toMatchObject([expectedFields]);
    return body.items[0];
  });
}

test(
  'a booking is paid and refunded across restarts, behind a proxy, with late settlement',
  { timeout: THREE_STARTS_TIMEOUT_MS },
  async () => {
    server.clock.set(Date.now());
    const deployment = await startDeployment();
    const client = await signInByEmail(deployment);
    const { slot, guideApi } = await createSlotNextWeek(deployment);
    server.gateway.injectFault('capturePayment', { kind: 'pending' });
    server.gateway.injectFault('createRefund', { kind: 'pending' });

    await postBooking(await createAuthorizedCheckout(server, { client, slot })).expect(202);
    await deployment.restartProcess();
    await settleAtProcessor('reconcile_checkouts');
    const booking = await waitForBooking(client, { status: 'confirmed', paid_cents: 10000 });

    await guideApi.post(`/bookings/${booking.id}/refund`, { amount_cents: 3000 }).expect(200);
    await deployment.restartProcess();
    await settleAtProcessor('reconcile_refunds');
    await waitForBooking(client, { status: 'partially_refunded' });

    expect(await server.gateway.listPayments()).toMatchObject([
      { status: 'captured', amount_cents: 10000, refunded_cents: 3000 },
    ]);
    await waitUntil(() =>
      expect(deployment.mailbox.listMessages(CLIENT_EMAIL)).toMatchObject([
        { subject: expect.stringMatching(/refund/i) },
        { subject: expect.stringContaining('Your trip is confirmed') },
        { subject: expect.stringMatching(/\d{6}/) },
      ]),
    );
  },
);
