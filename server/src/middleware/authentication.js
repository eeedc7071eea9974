import { authenticateToken } from '../services/accounts/sessions.js';

/** Sets `req.user` when a token is sent. openapi.yaml decides which operations require one. */
export function createAuthenticator(context) {
  return async (req, res, next) => {
    const { authorization } = req.headers;
    if (authorization) {
      req.user = await authenticateToken(context, authorization.replace(/^Bearer /i, ''));
    }
    next();
  };
}
