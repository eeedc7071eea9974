import { createFieldError } from '../../domain/errors.js';
import { parseAmount } from '../../domain/payments/amounts.js';
import { MAX_PACKAGE_COUNT } from '../../domain/schedule/limits.js';
import { createBodyValidator, readIdParameter } from '../../middleware/inputValidators.js';
import { getOwnPackage, listGuidePackages } from '../../services/catalog/packages.js';
import {
  acceptHandover,
  createHandoverCheckout,
  declineHandover,
  withdrawHandover,
} from '../../services/handovers/handoverAnswers.js';
import { getHandover, listHandovers } from '../../services/handovers/handovers.js';
import { buildHandoverPage, buildNotFoundPage } from '../../views/pages/handovers/handoverPage.js';
import { getHandoverPath } from '../../views/pages/paths.js';
import { finishCheckout } from '../checkout/payment.js';
import { getFormIdempotency, handleForm } from '../forms.js';
import { redirectTo, sendPage } from '../responses.js';
import { requireUser } from '../session.js';
import { readAnswers } from '../waivers/answers.js';

const validateAcceptance = createBodyValidator('acceptHandover');
const validateCheckout = createBodyValidator('createHandoverCheckout');

async function readAcceptance(context, { user, body }) {
  const { package_id, local_date, local_time, ignore_conflicts } = body;
  const start = validateAcceptance({
    package_id,
    local_date,
    local_time,
    ignore_conflicts,
    amount_cents: 0,
  });
  const { currency } = await getOwnPackage(context.database, user, start.package_id);
  const amountCents = parseAmount(body.amount ?? '', currency);
  if (!body.amount || amountCents === null) {
    throw createFieldError('amount_cents', 'invalid', `amount is not an amount of ${currency}`);
  }
  return validateAcceptance({ ...start, amount_cents: amountCents });
}

/** The receiver's packages to choose from, and their other offers. */
async function loadReceiverData(context, user, handover) {
  if (handover.role !== 'receiver') return { packages: [], otherOffers: [] };
  const packages = await listGuidePackages(context, user, { limit: MAX_PACKAGE_COUNT });
  const offers = await listHandovers(context, user);
  return {
    packages: packages.items.filter(({ active }) => active),
    otherOffers: offers.items.filter(({ id, state }) => id !== handover.id && state === 'offered'),
  };
}

function getReturnPath(req, checkoutId) {
  return `${getHandoverPath(req.handover.id)}/return/${checkoutId}`;
}

/** One page for the sender, the receiver and the client, so that every email can lead to it. */
export function addHandoverPages(router, context) {
  async function loadHandover(req, res, next) {
    try {
      req.handover = await getHandover(context, req.user, readIdParameter(req));
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      return sendPage(
        res.status(404),
        'accounts/noAccess',
        buildNotFoundPage(req.user, req.originalUrl),
      );
    }
    next();
  }

  /** Reads the handover again after a form, since a refusal can mean that it has changed. */
  async function showPage(req, res) {
    const handover =
      req.method === 'POST' ? await getHandover(context, req.user, req.handover.id) : req.handover;
    const receiverData = await loadReceiverData(context, req.user, handover);
    sendPage(res, 'handovers/handover', {
      ...buildHandoverPage(handover, context.clock.now()),
      ...receiverData,
    });
  }

  function finishPayment(req, res, checkoutId) {
    const returnPath = getReturnPath(req, checkoutId);
    return finishCheckout(context, req, res, { checkoutId, returnPath });
  }

  async function startPayment(req, res) {
    const { expected_amount_cents, terms_version } = req.body;
    const answers = readAnswers(req.body);
    const input = validateCheckout({ expected_amount_cents, terms_version, answers });
    const checkout = await createHandoverCheckout(context, req.user, req.handover.id, input, {
      idempotency: getFormIdempotency(req, input),
      getReturnUrl: (checkoutId) => context.config.publicUrl + getReturnPath(req, checkoutId),
    });
    if (checkout.checkout_url) return redirectTo(res, checkout.checkout_url);
    await finishPayment(req, res, checkout.id);
  }

  async function submitForm(req, res) {
    const { user, handover } = req;
    switch (req.body.intent) {
      case 'pay':
        return startPayment(req, res);
      case 'accept':
        await acceptHandover(context, user, handover.id, await readAcceptance(context, req));
        break;
      case 'decline':
        await declineHandover(context, user, handover.id);
        break;
      case 'withdraw':
        await withdrawHandover(context, user, handover.id);
        break;
    }
    redirectTo(res, getHandoverPath(handover.id));
  }

  const returnFromCardPage = (req, res) =>
    finishPayment(req, res, readIdParameter(req, 'checkoutId'));

  router
    .route('/handover/:id')
    .all(requireUser, loadHandover)
    .get(showPage)
    .post(handleForm(submitForm, showPage));
  router.get(
    '/handover/:id/return/:checkoutId',
    requireUser,
    loadHandover,
    handleForm(returnFromCardPage, showPage),
  );
}
