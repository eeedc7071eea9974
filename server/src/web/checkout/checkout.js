// The form at /book/:slotId, then the emailed code, the gateway's card page, and the return from it.

import { readIdParameter } from '../../middleware/inputValidators.js';
import { authenticateToken } from '../../services/accounts/sessions.js';
import { saveDraft, sendDraftCode } from '../../services/bookings/checkoutDrafts.js';
import { describeFormError } from '../../views/pages/errorText.js';
import { getCheckoutPath } from '../../views/pages/paths.js';
import { sendCode, startSession, validateCodeRequest } from '../accounts/codes.js';
import { applyStep } from '../bookings/party.js';
import { handleForm } from '../forms.js';
import { redirectTo, sendPage } from '../responses.js';
import { requireUser } from '../session.js';
import { createDraftLoader } from './drafts.js';
import { loadCheckoutPage, readCheckoutInput, showCheckoutForm } from './form.js';
import {
  endAttempt,
  finishCheckout,
  getReturnPath,
  resumeAttempt,
  startPayment,
} from './payment.js';

const getFormPath = (req) => getCheckoutPath(req.quote.slot.id);

function addFormPage(router, context, showForm) {
  async function openForm(req, res) {
    const { booking, isPending, cardError } = await resumeAttempt(context, req);
    if (booking) return sendPage(res, 'checkout/booked', { title: 'Already booked', booking });
    if (isPending) return redirectTo(res, getReturnPath(req, req.draft.checkout_id));
    if (cardError?.code === 'card_declined') res.locals.form = describeFormError(cardError);
    await showForm(req, res);
  }

  async function submitForm(req, res) {
    const { intent, ...fields } = req.body;
    if (intent === 'restart') {
      if (req.draft) await endAttempt(context, req);
      return redirectTo(res, getFormPath(req));
    }
    const author = { userId: req.user?.id, ipAddress: req.ip };
    req.draft = await saveDraft(context, req.draftKey, applyStep(fields), author);
    if (intent === 'update' || fields.step) return redirectTo(res, getFormPath(req));

    if (!req.user) {
      await readCheckoutInput(context, req);
      const input = validateCodeRequest({ email: fields.email });
      await sendDraftCode(context, req.draftKey, input, req.ip);
      return redirectTo(res, `${getFormPath(req)}/code`);
    }
    await continueSignedIn(context, req, res);
  }

  router.route('/book/:slotId').get(openForm).post(handleForm(submitForm, showForm));
}

/** A form that is submitted again after it has paid must not pay twice. */
async function continueSignedIn(context, req, res) {
  const { booking, isPending } = await resumeAttempt(context, req);
  if (booking || isPending) return redirectTo(res, getReturnPath(req, req.draft.checkout_id));
  await startPayment(context, req, res);
}

function addCodePage(router, context, showForm) {
  function requireSentCode(req, res, next) {
    const isStepOver = req.user && req.method !== 'POST';
    if (req.draft?.code_email && !isStepOver) return next();
    redirectTo(res, getFormPath(req));
  }

  /** Once the code is accepted, any refusal is about the booking, and belongs on the form. */
  async function showPage(req, res) {
    if (req.user) return showForm(req, res);
    sendPage(res, 'checkout/code', {
      ...(await loadCheckoutPage(context, req)),
      title: 'Enter your code',
      email: req.draft.code_email,
      changeEmailPath: getFormPath(req),
      isResent: 'resent' in req.query,
    });
  }

  async function submitCode(req, res) {
    const email = req.draft.code_email;
    if (req.body.intent === 'resend') {
      await sendCode(context, req, email);
      return redirectTo(res, `${req.path}?resent=1`);
    }
    req.user ??= await authenticateToken(context, await startSession(context, req, res, email));
    await continueSignedIn(context, req, res);
  }

  router
    .route('/book/:slotId/code')
    .all(requireSentCode)
    .get(showPage)
    .post(handleForm(submitCode, showPage));
}

export function addCheckoutPages(router, context) {
  const showForm = (req, res) => showCheckoutForm(context, req, res);

  // The outcome is the gateway's word, which the minute job would act on without this request.
  function returnFromCardPage(req, res) {
    const checkoutId = readIdParameter(req, 'checkoutId');
    return finishCheckout(context, req, res, { checkoutId, returnPath: req.path });
  }

  router.use('/book/:slotId', createDraftLoader(context));
  addFormPage(router, context, showForm);
  addCodePage(router, context, showForm);
  router.get(
    '/book/:slotId/return/:checkoutId',
    requireUser,
    handleForm(returnFromCardPage, showForm),
  );
}
