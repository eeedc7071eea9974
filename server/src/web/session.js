import { DAY_MS } from '../domain/time.js';
import { authenticateToken } from '../services/accounts/sessions.js';
import { buildPath } from '../views/pages/paths.js';
import { redirectTo } from './responses.js';

const SESSION_COOKIE = 'trailhand_session';
// The session's idle timeout, which the server enforces, is what ends it.
const SESSION_COOKIE_LIFETIME_MS = 365 * DAY_MS;

/** Every cookie of the site is hidden from scripts, and is not sent with other sites' forms. */
export function setCookie(res, name, value, lifetimeMs, path = '/') {
  const secure = res.app.locals.context.config.publicUrl.startsWith('https:');
  res.cookie(name, value, { httpOnly: true, sameSite: 'lax', secure, path, maxAge: lifetimeMs });
}

/** Returns undefined unless the cookie is text: cookie-parser decodes a `j:` prefix as JSON. */
export function readCookie(req, name) {
  const value = req.cookies[name];
  return typeof value === 'string' ? value : undefined;
}

export function setSessionCookie(res, token) {
  setCookie(res, SESSION_COOKIE, token, SESSION_COOKIE_LIFETIME_MS);
}

export function clearSessionCookie(res) {
  res.clearCookie(SESSION_COOKIE);
}

/** Sets `req.user`, as the API's authenticator does. An ended session leaves a visitor. */
export function createSessionReader(context) {
  return async (req, res, next) => {
    const token = readCookie(req, SESSION_COOKIE);
    try {
      if (token) req.user = await authenticateToken(context, token);
    } catch (error) {
      if (error.code !== 'unauthenticated') throw error;
      clearSessionCookie(res);
    }
    next();
  };
}

/**
 * Sends a visitor through sign-in and back to this URL, so a form must post to its own page's URL.
 * A new account is asked for its name on the way.
 */
export function requireUser(req, res, next) {
  if (req.user?.display_name) return next();
  const path = req.user ? '/sign-in/name' : '/sign-in';
  redirectTo(res, buildPath(path, { next: req.originalUrl }));
}
