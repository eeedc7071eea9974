import { getReviewInvite } from '../services/reviews/inviteRedemption.js';
import { buildAndroidAssociation, buildAppleAssociation } from '../views/appAssociations.js';
import {
  buildBookingPage,
  buildInvitePage,
  buildStaticPage,
  STATIC_PAGES,
} from '../views/pages/info/messagePages.js';
import { sendPage } from './responses.js';
import { readIdParameter } from './validation.js';

export function addInfoPages(router, context) {
  const { config } = context;

  router.get('/r/:token', async (req, res) => {
    const invite = await getReviewInvite(context, undefined, req.params.token);
    sendPage(res, 'info/message', buildInvitePage(invite, req.params.token));
  });

  router.get('/b/:id', (req, res) => {
    sendPage(res, 'info/message', buildBookingPage(readIdParameter(req)));
  });

  for (const path of Object.keys(STATIC_PAGES)) {
    const { templateName, ...page } = buildStaticPage(config, path);
    router.get(path, (req, res) => sendPage(res, templateName, page));
  }

  router.get('/.well-known/apple-app-site-association', (req, res) => {
    res.json(buildAppleAssociation(config));
  });

  router.get('/.well-known/assetlinks.json', (req, res) => {
    res.json(buildAndroidAssociation(config));
  });
}
