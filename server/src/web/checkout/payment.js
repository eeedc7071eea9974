import { ApiError } from '../../domain/errors.js';
import { hashToken } from '../../domain/tokens.js';
import {
  endDraftAttempt,
  getDraft,
  recordDraftCheckout,
} from '../../services/bookings/checkoutDrafts.js';
import { completeCheckout } from '../../services/payments/checkoutCompletion.js';
import { createCheckout } from '../../services/payments/checkoutCreation.js';
import { buildPath, getBookingPath, getCheckoutPath } from '../../views/pages/paths.js';
import { saveClientName } from '../accounts/names.js';
import { redirectTo, sendConfirmingPage } from '../responses.js';
import { readCheckoutInput } from './form.js';

// After these refusals the checkout stays open for another card.
const RETRYABLE_CODES = ['card_declined', 'payment_incomplete'];

export function getReturnPath(req, checkoutId) {
  return `${getCheckoutPath(req.quote.slot.id)}/return/${checkoutId}`;
}

export async function endAttempt(context, req) {
  await endDraftAttempt(context, req.draftKey, req.draft);
  req.draft = await getDraft(context, req.draftKey);
}

/**
 * What became of the draft's last checkout: `{ booking }` for this slot, `{ isPending }`, or the
 * `{ cardError }` of one that is still open. Any other has ended, and the form starts a new one.
 */
export async function resumeAttempt(context, req) {
  if (!req.user || !req.draft?.checkout_id) return {};
  try {
    const booking = await completeCheckout(context, req.user, req.draft.checkout_id);
    if (!booking) return { isPending: true };
    if (booking.slot_id === req.quote.slot.id && booking.is_upcoming) return { booking };
  } catch (error) {
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
    if (RETRYABLE_CODES.includes(error.code)) return { cardError: error };
  }
  await endAttempt(context, req);
  return {};
}

/**
 * Leads to the new booking once the gateway has answered, and throws when it refused. Until then the
 * browser asks `returnPath` again.
 */
export async function finishCheckout(context, req, res, { checkoutId, returnPath }) {
  const booking = await completeCheckout(context, req.user, checkoutId);
  if (booking) return redirectTo(res, buildPath(getBookingPath(booking.id), { done: 'booked' }));
  sendConfirmingPage(res, returnPath);
}

async function openCheckout(context, req, input) {
  // A reload, Back or a double submit repeats the attempt and the input, and so the checkout.
  const key = hashToken(JSON.stringify([req.draft.attempt_id, input]));
  const options = {
    idempotency: { userId: req.user.id, key, requestHash: key },
    getReturnUrl: (checkoutId) => context.config.publicUrl + getReturnPath(req, checkoutId),
  };
  try {
    return await createCheckout(context, req.user, input, options);
  } catch (error) {
    if (error.code === 'checkout_expired') await endAttempt(context, req);
    throw error;
  }
}

/** Takes the signed-in client from the draft to the card page, or books a free trip at once. */
export async function startPayment(context, req, res) {
  const input = await readCheckoutInput(context, req);
  if (!req.user.display_name) {
    await saveClientName(context, req.user, req.draft.fields.display_name);
  }
  const checkout = await openCheckout(context, req, input);
  await recordDraftCheckout(context, req.draftKey, checkout.id);
  if (checkout.checkout_url) return redirectTo(res, checkout.checkout_url);
  const returnPath = getReturnPath(req, checkout.id);
  await finishCheckout(context, req, res, { checkoutId: checkout.id, returnPath });
}
