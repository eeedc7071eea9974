import { ApiError } from '../../domain/errors.js';
import { isUuid } from '../../domain/uuids.js';
import { createBodyValidator } from '../../middleware/inputValidators.js';
import {
  completeLinkCheckout,
  createLinkCheckout,
  getPaymentLink,
} from '../../services/payments/paymentRequests.js';
import { getErrorText } from '../../views/pages/errorText.js';
import { getCoverPath } from '../../views/pages/paths.js';
import { buildPaymentLinkPage } from '../../views/pages/payments/paymentLinkPage.js';
import { handleForm, readQuery } from '../forms.js';
import { redirectTo, sendConfirmingPage, sendPage } from '../responses.js';

const validateCheckout = createBodyValidator('createBookingCheckout');

/** The outcome of the checkout that the card page returned with, as `isWaiting` or `refusal`. */
async function readCardOutcome(context, req) {
  const { checkout: checkoutId } = readQuery(req);
  if (req.method !== 'GET' || !isUuid(checkoutId ?? '')) return {};
  try {
    return { isWaiting: !(await completeLinkCheckout(context, req.params.token, checkoutId)) };
  } catch (error) {
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
    return error.status === 404 ? {} : { refusal: getErrorText(error) };
  }
}

function explainUnknownLink(error, req, res, next) {
  if (error.status !== 404) return next(error);
  sendPage(res.status(404), 'info/message', {
    title: 'This payment link doesn’t work',
    description: 'Check that you opened the whole link, or ask your guide for a new one.',
    imageUrl: getCoverPath('hiking'),
  });
}

export function addPaymentLinkPages(router, context) {
  async function showPage(req, res) {
    const outcome = await readCardOutcome(context, req);
    if (outcome.isWaiting) return sendConfirmingPage(res, req.originalUrl);
    const link = await getPaymentLink(context, req.params.token);
    const page = buildPaymentLinkPage(link, context.clock.now());
    sendPage(res, 'payments/paymentLink', {
      ...page,
      refusal: outcome.refusal,
      formPath: req.path,
    });
  }

  async function submitPayment(req, res) {
    const { amount_cents: amountCents } = validateCheckout({ amount_cents: req.body.amount_cents });
    const checkout = await createLinkCheckout(context, req.params.token, amountCents);
    redirectTo(res, checkout.checkout_url);
  }

  router.get('/pay/:token', showPage, explainUnknownLink);
  router.post('/pay/:token', handleForm(submitPayment, showPage), explainUnknownLink);
}
