import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { createDevRouter } from './routes.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** A phone reaches this computer by its network address, so URLs must name that, not localhost. */
function createUrlRewriter({ config: { publicUrl }, paymentGateway }) {
  return (req, res, next) => {
    if (`http://${req.host}` === paymentGateway.settings.cardPageOrigin) return next();
    const rewriteUrls = (value) =>
      typeof value === 'string' ? value.replaceAll(publicUrl, `http://${req.host}`) : value;
    const { send, location } = res;
    res.send = (body) => send.call(res, rewriteUrls(body));
    res.location = (url) => location.call(res, rewriteUrls(url));
    next();
  };
}

/** The preview's web view is an iframe, whose address the app cannot read across origins. */
function reportReturnToPreview(req, res, next) {
  if (req.get('Sec-Fetch-Dest') !== 'iframe') return next();
  res.send("<script>parent.postMessage({ url: location.href }, '*')</script>");
}

/** The production app, behind the development endpoints. */
export function createDevApp(context, mailbox) {
  const app = express();
  app.use(cors({ origin: PREVIEW_ORIGIN_PATTERN, maxAge: 3600 }));
  app.use(createUrlRewriter(context));
  app.use('/dev', createDevRouter(context, mailbox));
  app.get(['/payment-return', '/payout-return'], reportReturnToPreview);
  app.use(createApp(context));
  return app;
}
