// An adapter written for release 2047c8b knows only the methods and fields listed here.

import { beforeEach, describe, expect, test } from 'vitest';
import { createBrowser } from '../support/browser.js';
import { useTestServer } from '../support/server.js';
import {
  authorizeLinkPayment,
  createDepositBooking,
  createLinkPath,
  listCapturedAmounts,
  payByCard,
  postAction,
} from '../payments/support.js';
import { testPaymentGatewayContract } from './paymentGateway.js';

const server = useTestServer();

const REFERENCE = ['accountId', 'paymentId'];
const PAYMENT = [
  'status',
  'amountCents',
  'currency',
  'authorizationExpiresAt',
  'declineReason',
  'refunds',
];

/** Each method's input fields and result fields. */
const RELEASE_METHODS = {
  createPayoutAccount: [['idempotencyKey', 'email'], ['accountId']],
  createOnboardingLink: [
    ['accountId', 'returnUrl'],
    ['url', 'presentationMode'],
  ],
  getPayoutAccount: [['accountId'], ['payoutsEnabled']],
  createPayment: [
    ['idempotencyKey', 'accountId', 'amountCents', 'currency', 'description', 'returnUrl'],
    ['paymentId', 'checkoutUrl'],
  ],
  getPayment: [REFERENCE, PAYMENT],
  capturePayment: [REFERENCE, PAYMENT],
  cancelPayment: [REFERENCE, PAYMENT],
  createRefund: [
    [...REFERENCE, 'idempotencyKey', 'amountCents'],
    ['refundId', 'idempotencyKey', 'amountCents', 'status'],
  ],
};

function pickFields(values, names) {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

function createReleaseAdapter() {
  const methods = Object.entries(RELEASE_METHODS).map(([name, [inputFields, resultFields]]) => [
    name,
    async (input) =>
      pickFields(await server.gateway[name](pickFields(input, inputFields)), resultFields),
  ]);
  return Object.fromEntries(methods);
}

beforeEach(() => {
  server.context.paymentGateway = createReleaseAdapter();
});

describe('the contract', () => {
  testPaymentGatewayContract(() => ({
    gateway: server.context.paymentGateway,
    completeOnboarding: server.gateway.completeOnboarding,
    submitCard: server.gateway.submitCard,
  }));
});

test('serves a deposit, a link, a balance, a tip and a refund across them', async () => {
  const fixture = await createDepositBooking(server);
  const browser = createBrowser(server);
  const path = await createLinkPath(fixture, 2000);
  await browser.get(await authorizeLinkPayment(server, browser, path, 2000)).expect(200);
  await payByCard(server, fixture, 5000);
  server.clock.set(fixture.booking.ends_at);
  await server.runRecurringJobs();
  await payByCard(server, fixture, 1500, 'tip');

  await postAction(fixture, 'refund', { amount_cents: 6000 }).expect(200);

  expect(await listCapturedAmounts(server)).toEqual([
    [3000, 0],
    [2000, 1000],
    [5000, 5000],
    [1500, 0],
  ]);
});
