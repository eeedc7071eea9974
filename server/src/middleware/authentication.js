import { authenticateToken } from '../services/sessions.js';

/** Sets `req.user` when a token is sent. openapi.yaml decides which operations require one. */
export function createAuthenticator(context) {
  return (req, res, next) => {
    const { authorization } = req.headers;
    if (!authorization) return next();
    return authenticateToken(context, authorization.replace(/^Bearer /i, '')).then((user) => {
      req.user = user;
      next();
    });
  };
}
