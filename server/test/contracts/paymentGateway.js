import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const RETURN_URL = 'https://trailhand.test/payment-return';
const CAPTURE_POLL_OPTIONS = { timeout: 20_000, interval: 200 };

/**
 * Gives the adapter, and simulates the user of the processor's pages.
 * @typedef {object} GatewayHarness
 * @property {object} gateway
 * @property {(accountId: string) => Promise<void>} completeOnboarding
 * @property {(paymentId: string, card: 'success' | 'declined') => Promise<void>} submitCard
 * @property {() => Promise<void>} [settlePending] For a sandbox that completes a capture on request.
 * @property {(paymentId: string) => Promise<number>} [readDisplayedAmount] The amount on the card
 *   page, in major units. Only this can show that the adapter converts the processor's unit.
 */

/**
 * Declares the tests that every PaymentGateway must pass; see docs/adapters.md.
 * @param {() => GatewayHarness} getHarness
 */
export function testPaymentGatewayContract(getHarness) {
  const getGateway = () => getHarness().gateway;

  async function createAccountId(idempotencyKey = randomUUID()) {
    const input = { idempotencyKey, email: 'guide@trailhand.test', country: 'US' };
    return (await getGateway().createPayoutAccount(input)).accountId;
  }

  async function createPaymentInput() {
    const accountId = await createAccountId();
    await getHarness().completeOnboarding(accountId);
    return {
      idempotencyKey: randomUUID(),
      accountId,
      amountCents: 10000,
      currency: 'USD',
      description: 'Kayak trip',
      returnUrl: RETURN_URL,
    };
  }

  async function createPayment(card) {
    const input = await createPaymentInput();
    const { paymentId } = await getGateway().createPayment(input);
    if (card) await getHarness().submitCard(paymentId, card);
    return { accountId: input.accountId, paymentId };
  }

  async function createCapturedPayment() {
    const reference = await createPayment('success');
    await getGateway().capturePayment(reference);
    await getHarness().settlePending?.();
    const readStatus = async () => (await getGateway().getPayment(reference)).status;
    await expect.poll(readStatus, CAPTURE_POLL_OPTIONS).toBe('captured');
    return reference;
  }

  test('createPayoutAccount returns the same account for the same key', async () => {
    const idempotencyKey = randomUUID();

    expect(await createAccountId(idempotencyKey)).toBe(await createAccountId(idempotencyKey));
  });

  test('createOnboardingLink returns a URL and how to present it', async () => {
    const input = { accountId: await createAccountId(), returnUrl: RETURN_URL };

    expect(await getGateway().createOnboardingLink(input)).toEqual({
      url: expect.stringMatching(/^https:/),
      presentationMode: expect.stringMatching(/^(webview|browser)$/),
    });
  });

  test('payouts are disabled before onboarding', async () => {
    const account = await getGateway().getPayoutAccount({ accountId: await createAccountId() });

    expect(account.payoutsEnabled).toBe(false);
  });

  test('payouts are enabled after onboarding', async () => {
    const { accountId } = await createPaymentInput();

    expect((await getGateway().getPayoutAccount({ accountId })).payoutsEnabled).toBe(true);
  });

  test('createPayment returns the same payment for the same key', async () => {
    const input = await createPaymentInput();

    expect(await getGateway().createPayment(input)).toEqual(
      await getGateway().createPayment(input),
    );
  });

  test('a new payment is open', async () => {
    expect(await getGateway().getPayment(await createPayment())).toMatchObject({
      status: 'open',
      amountCents: 10000,
      currency: 'USD',
      refunds: [],
    });
  });

  test.for([
    { currency: 'JPY', amountCents: 12_300, displayedAmount: 12_300 },
    { currency: 'ISK', amountCents: 12_300, displayedAmount: 12_300 },
    { currency: 'USD', amountCents: 12_300, displayedAmount: 123 },
    { currency: 'KWD', amountCents: 12_300, displayedAmount: 12.3 },
  ])('amountCents is in the ISO 4217 minor unit of $currency', async (example, { skip }) => {
    const { currency, amountCents, displayedAmount } = example;
    const { gateway, readDisplayedAmount } = getHarness();
    const input = { ...(await createPaymentInput()), currency, amountCents };

    const { paymentId } = await gateway.createPayment(input).catch((error) => {
      skip(error.kind === 'rejected', `the processor does not take ${currency}`);
      throw error;
    });

    const payment = await gateway.getPayment({ accountId: input.accountId, paymentId });
    expect(payment).toMatchObject({ amountCents, currency });
    if (readDisplayedAmount) expect(await readDisplayedAmount(paymentId)).toBe(displayedAmount);
  });

  test('a declined card leaves the payment open, with a reason', async () => {
    expect(await getGateway().getPayment(await createPayment('declined'))).toMatchObject({
      status: 'open',
      declineReason: expect.any(String),
    });
  });

  test('an accepted card authorizes without capturing', async () => {
    const payment = await getGateway().getPayment(await createPayment('success'));

    expect(payment.status).toBe('authorized');
  });

  test('capturePayment captures at once or later', async () => {
    const payment = await getGateway().capturePayment(await createPayment('success'));

    expect(payment.status).toBeOneOf(['captured', 'capture_pending']);
  });

  test('capturePayment is safe to repeat', async () => {
    const payment = await getGateway().capturePayment(await createCapturedPayment());

    expect(payment).toMatchObject({ status: 'captured', amountCents: 10000 });
  });

  test.each([undefined, 'success'])('cancelPayment is safe to repeat (card: %s)', async (card) => {
    const reference = await createPayment(card);
    await getGateway().cancelPayment(reference);

    expect((await getGateway().cancelPayment(reference)).status).toBe('cancelled');
  });

  test('a cancelled payment cannot be captured', async () => {
    const reference = await createPayment('success');
    await getGateway().cancelPayment(reference);

    await expect(getGateway().capturePayment(reference)).rejects.toMatchObject({
      kind: 'invalid_state',
    });
  });

  test('a captured payment cannot be cancelled', async () => {
    await expect(getGateway().cancelPayment(await createCapturedPayment())).rejects.toMatchObject({
      kind: 'invalid_state',
    });
  });

  test('getPayment lists a refund once under its key, however often it was sent', async () => {
    const reference = await createCapturedPayment();
    const refund = { idempotencyKey: randomUUID(), amountCents: 3000 };
    await getGateway().createRefund({ ...reference, ...refund });
    await getGateway().createRefund({ ...reference, ...refund });

    expect((await getGateway().getPayment(reference)).refunds).toMatchObject([refund]);
  });

  test('a refund beyond the captured amount is rejected', async () => {
    const reference = await createCapturedPayment();
    const input = { ...reference, idempotencyKey: randomUUID(), amountCents: 10001 };

    await expect(getGateway().createRefund(input)).rejects.toMatchObject({ kind: 'rejected' });
  });
}
