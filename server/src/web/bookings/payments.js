import { createFieldError } from '../../domain/errors.js';
import { parseAmount } from '../../domain/payments/amounts.js';
import { createBodyValidator, readIdParameter } from '../../middleware/inputValidators.js';
import { createBookingCheckout } from '../../services/payments/bookingCheckouts.js';
import { completeBookingCheckout } from '../../services/payments/checkoutCompletion.js';
import { buildPath, getBookingPath } from '../../views/pages/paths.js';
import { getFormIdempotency, handleForm } from '../forms.js';
import { redirectTo, sendConfirmingPage } from '../responses.js';
import { requireBookingAccess } from './access.js';
import { showBookingPage } from './booking.js';

const DONE_BY_PURPOSE = { trip: 'paid', tip: 'tipped' };

const validateCheckout = createBodyValidator('createBookingCheckout');

/** A button submits `amount_cents`. A tip can also be typed, as `amount`. */
function readAmountCents({ body, booking }) {
  const amountCents = body.amount_cents ?? parseAmount(body.amount ?? '', booking.currency);
  if (amountCents) return amountCents;
  throw createFieldError('amount_cents', 'invalid', 'amount is not a positive amount of money');
}

function addPaymentRoutes(router, context, action, purpose) {
  const requireAccess = requireBookingAccess(context);

  async function startPayment(req, res) {
    const input = validateCheckout({ amount_cents: readAmountCents(req), purpose });
    const payerId = req.isLinkHolder || req.booking.role !== 'client' ? undefined : req.user.id;
    const path = getBookingPath(req.booking.id, action);
    const checkout = await createBookingCheckout(
      context,
      { bookingId: req.booking.id, payerId },
      input,
      {
        idempotency: payerId && getFormIdempotency(req, input),
        getReturnUrl: (checkoutId) => `${context.config.publicUrl}${path}/${checkoutId}`,
      },
    );
    redirectTo(res, checkout.checkout_url);
  }

  // The outcome is the gateway's word, which the minute job would act on without this request.
  async function returnFromCardPage(req, res) {
    const checkoutId = readIdParameter(req, 'checkoutId');
    const isPaid = await completeBookingCheckout(context, req.booking.id, checkoutId);
    if (!isPaid) return sendConfirmingPage(res, req.path);
    redirectTo(res, buildPath(getBookingPath(req.booking.id), { done: DONE_BY_PURPOSE[purpose] }));
  }

  router
    .route(`/trips/:id/${action}`)
    .all(requireAccess)
    .get(showBookingPage)
    .post(handleForm(startPayment, showBookingPage));
  router.get(
    `/trips/:id/${action}/:checkoutId`,
    requireAccess,
    handleForm(returnFromCardPage, showBookingPage),
  );
}

export function addBookingPaymentPages(router, context) {
  addPaymentRoutes(router, context, 'pay', 'trip');
  addPaymentRoutes(router, context, 'tip', 'tip');
}
