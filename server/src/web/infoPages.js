import { buildAndroidAssociation, buildAppleAssociation } from '../views/appAssociations.js';
import { buildStaticPage, STATIC_PAGES } from '../views/pages/info/messagePages.js';
import { sendPage } from './responses.js';

export function addInfoPages(router, context) {
  const { config } = context;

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
