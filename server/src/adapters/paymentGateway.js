/**
 * The contract between Trailhand and a card processor. docs/adapters.md explains each rule, and
 * test/contracts/paymentGateway.js checks an implementation. `amountCents` is always in the
 * currency's ISO 4217 minor unit, and `country` is an ISO 3166-1 alpha-2 code.
 *
 * @typedef {object} PaymentGateway
 * @property {(input: { idempotencyKey: string, email: string, country?: string }) =>
 *   Promise<{ accountId: string }>} createPayoutAccount
 * @property {(input: { accountId: string, returnUrl: string }) =>
 *   Promise<{ url: string, presentationMode: 'webview' | 'browser' }>} createOnboardingLink
 * @property {(input: { accountId: string }) =>
 *   Promise<{ payoutsEnabled: boolean }>} getPayoutAccount
 * @property {(input: { idempotencyKey: string, accountId: string, amountCents: number,
 *   currency: string, description: string, returnUrl: string }) =>
 *   Promise<{ paymentId: string, checkoutUrl: string,
 *   presentationMode?: 'webview' | 'browser' }>} createPayment
 * @property {(input: PaymentReference) => Promise<Payment>} getPayment
 * @property {(input: PaymentReference) => Promise<Payment>} capturePayment
 * @property {(input: PaymentReference) => Promise<Payment>} cancelPayment
 * @property {(input: PaymentReference & { idempotencyKey: string, amountCents: number }) =>
 *   Promise<Refund>} createRefund
 *
 * @typedef {{ accountId: string, paymentId: string }} PaymentReference
 *
 * @typedef {object} Payment
 * @property {'open' | 'authorized' | 'capture_pending' | 'captured' | 'cancelled' | 'expired' |
 *   'failed'} status
 * @property {number} amountCents
 * @property {string} currency
 * @property {Date} [authorizationExpiresAt]
 * @property {string} [declineReason] Why the last card was refused, in words for the client.
 * @property {Refund[]} refunds
 *
 * @typedef {{ refundId: string, idempotencyKey: string, amountCents: number,
 *   status: 'pending' | 'succeeded' | 'failed' }} Refund
 */

export class PaymentGatewayError extends Error {
  /** @param {'outcome_unknown' | 'rejected' | 'invalid_state' | 'account_restricted'} kind */
  constructor(kind, message) {
    super(message);
    this.name = 'PaymentGatewayError';
    this.kind = kind;
  }
}

/** True when the call certainly had no effect. Any other error may hide a success. */
export function isDefiniteFailure(error) {
  return error instanceof PaymentGatewayError && error.kind !== 'outcome_unknown';
}
