import { hashToken } from '../../domain/tokens.js';
import { createBodyValidator } from '../../middleware/inputValidators.js';
import { requestSignInCode, signInWithCode } from '../../services/accounts/signIn.js';
import { setSessionCookie } from '../session.js';

const DOUBLE_SUBMIT_MS = 10_000;
const signInsByForm = new Map();

export const validateCodeRequest = createBodyValidator('requestSignInCode');
const validateCode = createBodyValidator('signInWithCode');

export function sendCode(context, req, email) {
  return requestSignInCode(context, validateCodeRequest({ email }), req.ip);
}

/**
 * A code works once, and a double click makes the browser drop the first answer with its cookie. So
 * repeats of one rendered form, which only its browser can send, share the first one's outcome.
 */
function signInOncePerForm(context, req, input) {
  const signIn = () => signInWithCode(context, input, req.ip);
  if (!req.body.form_key) return signIn();

  const key = hashToken(JSON.stringify([req.body.form_key, input]));
  if (!signInsByForm.has(key)) {
    signInsByForm.set(key, signIn());
    setTimeout(() => signInsByForm.delete(key), DOUBLE_SUBMIT_MS).unref();
  }
  return signInsByForm.get(key);
}

/** Checks the form's `code`, sets the session cookie, and returns the session's token. */
export async function startSession(context, req, res, email) {
  const input = validateCode({ email, code: req.body.code });
  const { token } = await signInOncePerForm(context, req, input);
  setSessionCookie(res, token);
  return token;
}
