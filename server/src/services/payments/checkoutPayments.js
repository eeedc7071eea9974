// Opens the gateway's payment for a stored checkout, whether its booking is new or exists.

import { isDefiniteFailure } from '../../adapters/paymentGateway.js';
import { withTransaction } from '../../database/transactions.js';
import { ApiError } from '../../domain/errors.js';
import { MAX_OPEN_CHECKOUT_COUNT } from '../../domain/payments/checkouts.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { getPaymentReturnUrl } from '../../domain/urls.js';
import { updateGuideProfile } from '../../queries/catalog/guideProfiles.js';
import {
  attachPaymentIfOpen,
  closeRejectedCheckout,
  expireOldestOpenCheckouts,
  findCheckout,
  hasRejectionAfter,
} from '../../queries/payments/checkouts.js';
import { queueNotification } from '../notifications/notifications.js';
import { createRefusalError } from './checkoutEligibility.js';
import { settleCheckouts, waitForGateway } from './settlement.js';

/**
 * The checkout's id is the idempotency key, so a retry after a timeout creates no second payment.
 */
async function createGatewayPayment({ paymentGateway }, checkout, returnUrl) {
  const title = checkout.package_title;
  const input = {
    idempotencyKey: checkout.id,
    accountId: checkout.payout_account_id,
    amountCents: checkout.amount_cents,
    currency: checkout.currency,
    description: checkout.purpose === 'tip' ? `Tip: ${title}` : title,
    returnUrl,
  };
  try {
    return await paymentGateway.createPayment(input);
  } catch (error) {
    if (isDefiniteFailure(error)) throw error;
    return paymentGateway.createPayment(input);
  }
}

/** The payer chose a tip's amount. Any other is the guide's to change, who is told once a day. */
function recordRejection(context, checkout) {
  return withTransaction(context.database, async (transaction) => {
    const dayAgo = addMilliseconds(context.clock.now(), -DAY_MS);
    const isRepeat = await hasRejectionAfter(transaction, checkout, dayAgo);
    await closeRejectedCheckout(transaction, checkout.id);
    if (isRepeat || checkout.purpose === 'tip') return;
    const { package_title, amount_cents, currency } = checkout;
    await queueNotification(context, transaction, {
      type: 'amount_rejected',
      recipient: 'guide',
      guideId: checkout.guide_id,
      data: { package_title, amount_cents, currency },
    });
  });
}

/** Returns undefined when the gateway fails or is too slow. */
async function requestPayment(context, checkout, returnUrl) {
  try {
    return await waitForGateway(createGatewayPayment(context, checkout, returnUrl));
  } catch (error) {
    context.logger.warn({ err: error, checkout_id: checkout.id }, 'createPayment failed');
    if (error.kind === 'account_restricted') {
      await updateGuideProfile(context.database, checkout.guide_id, { payouts_enabled: false });
      throw createRefusalError('payouts_disabled');
    }
    if (error.kind === 'rejected') {
      await recordRejection(context, checkout);
      throw createRefusalError('amount_rejected');
    }
    return undefined;
  }
}

async function attachPayment(context, checkout, returnUrl) {
  if (!context.paymentGateway) throw createRefusalError('payouts_disabled');
  if (checkout.close_reason === 'amount_rejected') throw createRefusalError('amount_rejected');

  const payment = await requestPayment(context, checkout, returnUrl);
  if (!payment) {
    const message = 'the payment gateway did not create the payment';
    throw new ApiError('gateway_unavailable', message);
  }
  // A retry can outlast its checkout. Nothing would void a card that was authorized after that.
  const cardPage = await attachPaymentIfOpen(context.database, checkout.id, payment);
  if (!cardPage) throw createRefusalError('checkout_expired');
  return cardPage;
}

async function closeSurplusCheckouts(context, clientId) {
  const limit = { keptCount: MAX_OPEN_CHECKOUT_COUNT, now: context.clock.now() };
  const checkouts = await expireOldestOpenCheckouts(context.database, clientId, limit);
  if (checkouts.length > 0) await settleCheckouts(context, checkouts);
}

/**
 * Returns the `Checkout` schema, with the address of the card page. It is safe to repeat.
 * @param {(checkoutId: string) => string} [getReturnUrl] Where the card page leads afterwards.
 */
export async function openCardPayment(context, checkoutId, getReturnUrl) {
  const returnUrl = getReturnUrl?.(checkoutId) ?? getPaymentReturnUrl(context.config);
  const checkout = await findCheckout(context.database, checkoutId);
  const needsPayment = checkout.amount_cents > 0 && !checkout.gateway_payment_id;
  const [cardPage] = await Promise.all([
    needsPayment ? attachPayment(context, checkout, returnUrl) : checkout,
    checkout.client_id && closeSurplusCheckouts(context, checkout.client_id),
  ]);
  return {
    id: checkout.id,
    checkout_url: cardPage.checkout_url,
    presentation_mode: cardPage.presentation_mode,
    return_url: returnUrl,
    amount_cents: checkout.amount_cents,
    currency: checkout.currency,
  };
}
