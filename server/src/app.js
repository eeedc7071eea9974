import express from 'express';
import helmet from 'helmet';
import { createAuthenticator } from './middleware/authentication.js';
import { createErrorHandler } from './middleware/errors.js';
import { parseJsonBody, rejectNulInUrl } from './middleware/input.js';
import { createRequestLogger } from './middleware/requestLog.js';
import { createValidator } from './middleware/validation.js';
import { addApiRoutes } from './routes/index.js';
import { addPackageSearchRoute } from './routes/search/search.js';
import { addUploadGuards } from './routes/uploads.js';
import { handleUnknownPath } from './web/errors.js';
import { addSite } from './web/index.js';

/** @param {ReturnType<import('./context.js').createContext>} context */
export function createApp(context, { validator = createValidator() } = {}) {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxies);
  // Responses are never cached, so hashing each one for an ETag would be wasted work.
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  addPackageSearchRoute(app, context);
  app.use(
    helmet({
      // Link previews and emails embed the photos from other origins.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );
  addSite(app, context);

  app.use(rejectNulInUrl);
  app.use('/photos', express.static(config.photoDirectory, { immutable: true, maxAge: '1y' }));

  app.use(createAuthenticator(context));
  addUploadGuards(app, context);
  app.use(parseJsonBody);
  app.use(validator);
  addApiRoutes(app, context);

  app.use(handleUnknownPath);
  app.use(createErrorHandler(logger));
  return app;
}
