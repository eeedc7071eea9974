import { sendErrorPage } from './errors.js';

const SAFE_METHODS = ['GET', 'HEAD'];

/** Refuses a form from another origin. A request without `Origin` is not a browser's form. */
export function createOriginGuard({ config }) {
  return (req, res, next) => {
    const { origin } = req.headers;
    const ownOrigins = [config.publicUrl, `${req.protocol}://${req.host}`];
    if (SAFE_METHODS.includes(req.method) || !origin || ownOrigins.includes(origin)) return next();
    sendErrorPage(res, { status: 403, code: 'cross_origin_form' });
  };
}
