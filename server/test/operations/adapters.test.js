import { describe, expect, test } from 'vitest';
import { limitNotifier } from '../../src/adapters/notifier.js';
import { createFakeNotifier } from '../../dev/notifier.js';
import { createConfirmedBooking, createOpenCheckout } from '../support/bookingFactories.js';
import { createGuide } from '../support/factories.js';
import { waitUntil } from '../support/polling.js';
import { startProductionServer } from '../support/productionServer.js';
import { useTestServer } from '../support/server.js';
import { createHangingCall, listJobs } from './support/jobs.js';
import { startProcessor } from './support/processor.js';

const server = useTestServer({ ADAPTER_TIMEOUT_MS: '50' });

test('a gateway call that never answers ends in 502 at the timeout', async () => {
  server.clock.set(Date.now());
  const guide = await createGuide(server);
  const environment = { ...(await startProcessor(server)), ADAPTER_TIMEOUT_MS: 200 };
  const production = await startProductionServer(server, environment);
  server.gateway.injectFault('createOnboardingLink', { beforeCall: () => new Promise(() => {}) });

  const response = await production.createUserApi(guide.token).post('/me/payout-onboarding');

  expect(response.status).toBe(502);
});

test.each([
  ['browser', 'browser'],
  [undefined, 'webview'],
])("a gateway's presentationMode %s gives a checkout for the %s", async (mode, expectedMode) => {
  server.gateway.settings.presentationMode = mode;

  const { checkout } = await createOpenCheckout(server);

  expect(checkout.presentation_mode).toBe(expectedMode);
});

describe('the notifier', () => {
  test('fails its job at the timeout when it never answers', async () => {
    await createConfirmedBooking(server);
    server.context.notifier = { send: createHangingCall().run };

    await server.runQueuedJobs();

    const [job] = await listJobs(server, 'send_notification_push');
    expect(job.last_error).toBe('the notifier did not answer within 50 ms');
  });

  test('can delete a token that the push service no longer knows', async () => {
    const { client } = await createConfirmedBooking(server);
    await client.api.put('/me/device-token', { token: 'dead', platform: 'ios' }).expect(204);

    await startProductionServer(server, {
      NOTIFIER_MODULE: 'test/operations/support/deadTokenNotifier.js',
    });

    await waitUntil(async () =>
      expect(await server.queryRows('SELECT FROM device_tokens')).toEqual([]),
    );
  });

  test.each([
    ['emoji', '👩‍👩‍👧'],
    ['three-byte letters', '山'],
    ['characters that JSON escapes', '"\u0001'],
  ])('receives a long body of %s cut to fit 4 kB', async (description, text) => {
    const notifier = createFakeNotifier();

    await limitNotifier(notifier, 1000).send('user', 'Title', text.repeat(2000));

    const [message] = notifier.messages;
    expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(3600);
    expect(message.body).toMatch(new RegExp(`^(${text})+"?…$`, 'u'));
  });
});
