import { ApiError } from '../domain/errors.js';
import { convertToApiError } from '../middleware/errors.js';
import { buildErrorPage } from '../views/pages/info/messagePages.js';
import { sendPage } from './responses.js';

/** @param {{ status: number, code: string, details?: object }} error */
export function sendErrorPage(res, error) {
  sendPage(res.status(error.status), 'info/message', buildErrorPage(error));
}

export function rejectUnknownPage(req) {
  throw new ApiError('not_found', `no page answers ${req.method} at this path`);
}

export function createPageErrorHandler({ logger }) {
  return (error, req, res, next) => {
    const apiError = convertToApiError(error);
    if (apiError.status >= 500 && !(error instanceof ApiError)) {
      logger.error({ err: error }, 'request failed');
    }
    if (res.headersSent) return next(error);
    const isMalformedLink = apiError.status === 400 && req.method !== 'POST';
    sendErrorPage(res, isMalformedLink ? { status: 404, code: 'not_found' } : apiError);
  };
}

/** Gives a browser the 404 page for a path that no route has. API clients keep the JSON error. */
export function handleUnknownPath(error, req, res, next) {
  const isBrowser = req.accepts(['json', 'html']) === 'html';
  if (error.status !== 404 || !isBrowser) return next(error);
  sendErrorPage(res, { status: 404, code: 'not_found' });
}
