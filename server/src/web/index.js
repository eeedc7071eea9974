import compression from 'compression';
import cookieParser from 'cookie-parser';
import express from 'express';
import helmet from 'helmet';
import { rejectNulInUrl } from '../middleware/input.js';
import { ASSET_DIRECTORY } from '../views/pages/render.js';
import { addAccountDeletionPage } from './accounts/deletion.js';
import { addSignInPages } from './accounts/signIn.js';
import { addBookingPage } from './bookings/booking.js';
import { addCancellationPage } from './bookings/cancellation.js';
import { addChangePages } from './bookings/changes.js';
import { addBookingPaymentPages } from './bookings/payments.js';
import { addRequestAnswers } from './bookings/requests.js';
import { addTripsPage } from './bookings/trips.js';
import { addGuidePages } from './catalog/guides.js';
import { addPackagePage } from './catalog/packages.js';
import { addCheckoutPages } from './checkout/checkout.js';
import { createPageErrorHandler, rejectUnknownPage } from './errors.js';
import { parseForm } from './forms.js';
import { addHandoverPages } from './handovers/handovers.js';
import { addInfoPages } from './infoPages.js';
import { addConversationPages } from './messages/conversations.js';
import { addConversationSafetyPages } from './messages/safety.js';
import { createOriginGuard } from './originGuard.js';
import { addPaymentLinkPages } from './payments/paymentLinks.js';
import { addReviewPages } from './reviews/reviews.js';
import { addWaitlistPage } from './schedule/waitlists.js';
import { addHomePage } from './search/home.js';
import { addSitemap } from './search/sitemap.js';
import { createSessionReader } from './session.js';
import { addGuestFormPage } from './waivers/guestForm.js';

/**
 * The first segment of every page's path. Any other request goes straight to the API. An installed
 * app takes over `/g/`, `/p/`, `/r/` and `/b/`, so no later step of a flow may be under those.
 */
const SITE_SEGMENTS = new Set([
  '',
  '.well-known',
  'account',
  'ask',
  'assets',
  'b',
  'book',
  'g',
  'guests',
  'handover',
  'messages',
  'p',
  'pay',
  'payment-return',
  'payout-return',
  'privacy',
  'r',
  'robots.txt',
  'sign-in',
  'sign-out',
  'sitemap.xml',
  'support',
  'terms',
  'trips',
  'waitlist',
]);

const SECURITY_HEADERS = [
  // Chromium applies form-action to a form's redirect, and the card page is on the gateway's origin.
  helmet.contentSecurityPolicy({ directives: { formAction: null, upgradeInsecureRequests: null } }),
  // Secret URLs stay out of other sites' logs. With no-referrer, forms would send `Origin: null`.
  helmet.referrerPolicy({ policy: 'same-origin' }),
];

function createSiteRouter(context) {
  const router = express.Router();
  router.use(compression(), SECURITY_HEADERS, rejectNulInUrl);
  router.use('/assets', express.static(ASSET_DIRECTORY, { maxAge: '30d' }));
  router.use(createOriginGuard(context), cookieParser(), createSessionReader(context), parseForm);

  addHomePage(router, context);
  addSitemap(router, context);
  addPackagePage(router, context);
  addGuidePages(router, context);
  addCheckoutPages(router, context);
  addTripsPage(router, context);
  addBookingPage(router, context);
  addBookingPaymentPages(router, context);
  addPaymentLinkPages(router, context);
  addChangePages(router, context);
  addCancellationPage(router, context);
  addRequestAnswers(router, context);
  addHandoverPages(router, context);
  addWaitlistPage(router, context);
  addReviewPages(router, context);
  addGuestFormPage(router, context);
  addConversationPages(router, context);
  addConversationSafetyPages(router, context);
  addSignInPages(router, context);
  addAccountDeletionPage(router, context);
  addInfoPages(router, context);

  router.use(rejectUnknownPage, createPageErrorHandler(context));
  return router;
}

/** The public site: server-rendered pages that call the same services as the API. */
export function addSite(app, context) {
  const router = createSiteRouter(context);
  app.locals.context = context;
  app.use((req, res, next) => {
    const [, firstSegment] = req.path.split('/');
    return SITE_SEGMENTS.has(firstSegment) ? router(req, res, next) : next();
  });
}
