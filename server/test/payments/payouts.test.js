import { expect, test, vi } from 'vitest';
import { createGuide, createPackage, createSlot, readSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function createGuideWithoutPayouts() {
  return createGuide(server, { payouts_enabled: false });
}

async function startOnboarding(guide) {
  const { body } = await guide.api.post('/me/payout-onboarding').expect(200);
  return { ...body, accountId: body.url.split('/').at(-1) };
}

async function readPayoutStatus(guide) {
  return (await guide.api.get('/me/guide-profile').expect(200)).body.payout_status;
}

test("returns the gateway's presentation_mode and the return_url", async () => {
  server.gateway.settings.presentationMode = 'browser';

  const onboarding = await startOnboarding(await createGuideWithoutPayouts());

  expect(onboarding).toMatchObject({
    presentation_mode: 'browser',
    return_url: 'https://trailhand.test/payout-return',
  });
});

test.each([
  ['America/Boise', 'US'],
  ['Atlantic/Reykjavik', 'IS'],
  ['UTC', undefined],
])('gives the gateway the country of a guide in %s', async (timeZone, expectedCountry) => {
  const createPayoutAccount = vi.fn(server.gateway.createPayoutAccount);
  server.context.paymentGateway = { ...server.gateway, createPayoutAccount };

  await startOnboarding(await createGuide(server, { payouts_enabled: false, time_zone: timeZone }));

  expect(createPayoutAccount.mock.lastCall[0].country).toBe(expectedCountry);
});

test('reuses the payout account when onboarding starts again', async () => {
  const guide = await createGuideWithoutPayouts();
  const { accountId } = await startOnboarding(guide);

  const secondOnboarding = await startOnboarding(guide);

  expect(secondOnboarding.accountId).toBe(accountId);
});

test('reports an abandoned onboarding as incomplete', async () => {
  const guide = await createGuideWithoutPayouts();

  await startOnboarding(guide);

  expect(await readPayoutStatus(guide)).toBe('incomplete');
});

test('reports a completed onboarding as connected', async () => {
  const guide = await createGuideWithoutPayouts();
  const { accountId } = await startOnboarding(guide);

  await server.gateway.completeOnboarding(accountId);

  expect(await readPayoutStatus(guide)).toBe('connected');
});

test('serves the profile while the account lookup fails', async () => {
  const guide = await createGuideWithoutPayouts();
  await startOnboarding(guide);

  server.gateway.injectFault('getPayoutAccount', { kind: 'rejected' });

  expect(await readPayoutStatus(guide)).toBe('incomplete');
});

test('returns 502 when the gateway refuses to start onboarding', async () => {
  const guide = await createGuideWithoutPayouts();
  server.gateway.injectFault('createPayoutAccount', { kind: 'rejected' });

  const { body } = await guide.api.post('/me/payout-onboarding').expect(502);

  expect(body.error.code).toBe('payout_onboarding_failed');
});

test('returns 409 for onboarding without a gateway', async () => {
  const guide = await createGuideWithoutPayouts();
  server.context.paymentGateway = null;

  const { body } = await guide.api.post('/me/payout-onboarding').expect(409);

  expect(body.error.code).toBe('payouts_unavailable');
});

test('reports payouts as unavailable without a gateway', async () => {
  const guide = await createGuideWithoutPayouts();

  server.context.paymentGateway = null;

  expect(await readPayoutStatus(guide)).toBe('unavailable');
});

test('puts the trips on sale and tells the guide when approval comes with the app closed', async () => {
  const guide = await createGuideWithoutPayouts();
  const slot = await createSlot(server, await createPackage(server, guide));
  await server.gateway.completeOnboarding((await startOnboarding(guide)).accountId);

  await server.runDueJobs();

  expect((await readSlot(server, slot)).seats_available).toBe(4);
  expect(server.mailbox.listMessages(guide.email)).toMatchObject([
    { subject: 'Payouts are connected' },
  ]);
});
