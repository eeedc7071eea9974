import { requestSignInCode, signInWithCode } from '../../services/accounts/signIn.js';
import { setSessionCookie } from '../session.js';
import { createBodyValidator } from '../validation.js';

export const validateCodeRequest = createBodyValidator('requestSignInCode');
const validateCode = createBodyValidator('signInWithCode');

export function sendCode(context, req, email) {
  return requestSignInCode(context, validateCodeRequest({ email }), req.ip);
}

/** Checks the form's `code`, sets the session cookie, and returns the session's token. */
export async function startSession(context, req, res, email) {
  const input = validateCode({ email, code: req.body.code });
  const { token } = await signInWithCode(context, input, req.ip);
  setSessionCookie(res, token);
  return token;
}
