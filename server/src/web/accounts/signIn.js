import { HOUR_MS } from '../../domain/time.js';
import { signOut } from '../../services/accounts/sessions.js';
import { buildPath } from '../../views/pages/paths.js';
import { clearDraftCookie } from '../checkout/drafts.js';
import { handleForm, readQuery } from '../forms.js';
import { redirectTo, sendPage } from '../responses.js';
import { clearSessionCookie, readCookie, setCookie } from '../session.js';
import { sendCode, startSession } from './codes.js';
import { saveClientName } from './names.js';

const EMAIL_COOKIE = 'trailhand_sign_in_email';
// Browsers read `//host` and `/\host` as another site, and skip tabs and line breaks.
const LOCAL_PATH_PATTERN = /^\/(?![/\\])[!-~]*$/;

function readNextPath(req) {
  const { next = '' } = readQuery(req);
  return LOCAL_PATH_PATTERN.test(next) ? next : '/trips';
}

function getStepPath(req, path, query) {
  return buildPath(path, { next: readNextPath(req), ...query });
}

/** Every step leads on to the first one that the visitor has not finished. */
function skipWhenSignedIn(req, res, next) {
  if (!req.user) return next();
  redirectTo(res, req.user.display_name ? readNextPath(req) : getStepPath(req, '/sign-in/name'));
}

function requireEmail(req, res, next) {
  if (readCookie(req, EMAIL_COOKIE)) return next();
  redirectTo(res, getStepPath(req, '/sign-in'));
}

function requireUnnamedUser(req, res, next) {
  if (req.user && !req.user.display_name) return next();
  redirectTo(res, getStepPath(req, '/sign-in'));
}

function showEmailPage(req, res) {
  sendPage(res, 'accounts/email', { title: 'Sign in', email: readCookie(req, EMAIL_COOKIE) });
}

function showCodePage(req, res) {
  sendPage(res, 'accounts/code', {
    title: 'Enter your code',
    email: readCookie(req, EMAIL_COOKIE),
    changeEmailPath: getStepPath(req, '/sign-in'),
    isResent: 'resent' in req.query,
  });
}

function showNamePage(req, res) {
  sendPage(res, 'accounts/name', { title: 'Your name' });
}

export function addSignInPages(router, context) {
  async function submitEmail(req, res) {
    await sendCode(context, req, req.body.email);
    setCookie(res, EMAIL_COOKIE, req.body.email, HOUR_MS);
    redirectTo(res, getStepPath(req, '/sign-in/code'));
  }

  async function submitCode(req, res) {
    const email = readCookie(req, EMAIL_COOKIE);
    if (req.body.intent === 'resend') {
      await sendCode(context, req, email);
      return redirectTo(res, getStepPath(req, '/sign-in/code', { resent: 1 }));
    }
    await startSession(context, req, res, email);
    redirectTo(res.clearCookie(EMAIL_COOKIE), getStepPath(req, '/sign-in'));
  }

  async function submitName(req, res) {
    await saveClientName(context, req.user, req.body.display_name);
    redirectTo(res, getStepPath(req, '/sign-in'));
  }

  router
    .route('/sign-in')
    .all(skipWhenSignedIn)
    .get(showEmailPage)
    .post(handleForm(submitEmail, showEmailPage));

  router
    .route('/sign-in/code')
    .all(skipWhenSignedIn, requireEmail)
    .get(showCodePage)
    .post(handleForm(submitCode, showCodePage));

  router
    .route('/sign-in/name')
    .all(requireUnnamedUser)
    .get(showNamePage)
    .post(handleForm(submitName, showNamePage));

  router.post('/sign-out', async (req, res) => {
    if (req.user) await signOut(context, req.user);
    clearSessionCookie(res);
    clearDraftCookie(res);
    redirectTo(res, req.query.next ? readNextPath(req) : '/');
  });
}
