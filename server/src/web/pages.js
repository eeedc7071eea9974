import express from 'express';
import { createNotFoundError } from '../domain/errors.js';
import { isUuid } from '../domain/uuids.js';
import { getPackageDetail } from '../services/catalog/packageDetail.js';
import { getPublicGuide } from '../services/catalog/publicGuides.js';
import { getReviewInvite } from '../services/reviews/inviteRedemption.js';
import { buildAndroidAssociation, buildAppleAssociation } from '../views/appAssociations.js';
import { renderGuidePage, renderPackagePage } from '../views/pages/catalogPages.js';
import {
  renderBookingPage,
  renderErrorPage,
  renderInvitePage,
  renderStaticPage,
  STATIC_PAGES,
} from '../views/pages/messagePages.js';
import { ASSET_DIRECTORY } from '../views/pages/render.js';

const PAGE_PATH_PREFIXES = ['/g', '/p', '/r', '/b'];

function getIdParameter(req) {
  const { id } = req.params;
  if (!isUuid(id)) throw createNotFoundError('page', id);
  return id;
}

/** Answers with a page: 404 for any fault of the link, and 500 otherwise. */
function createPageErrorHandler({ config, logger }) {
  return (error, req, res, next) => {
    if (error.status < 500) {
      const code = error.code === 'invite_unknown' ? error.code : 'not_found';
      return res.status(404).send(renderErrorPage(config, code));
    }
    logger.error({ err: error }, 'request failed');
    res.status(500).send(renderErrorPage(config, 'internal_error'));
  };
}

/** Gives a browser the 404 page for a path that no route has. API clients keep the JSON error. */
export function createUnknownPathHandler({ config }) {
  return (error, req, res, next) => {
    const isBrowser = req.accepts(['json', 'html']) === 'html';
    if (error.status !== 404 || !isBrowser) return next(error);
    res.status(404).send(renderErrorPage(config, 'not_found'));
  };
}

/** These routes precede authentication and validation, so they check their own parameters. */
export function addPageRoutes(router, context) {
  const { config } = context;

  router.use('/assets', express.static(ASSET_DIRECTORY, { maxAge: '7d' }));

  router.get('/g/:slug', async (req, res) => {
    const guide = await getPublicGuide(context, undefined, req.params.slug);
    if (guide.slug === req.params.slug) return res.send(renderGuidePage(config, guide));
    // A guide can return to a former slug, and a cached redirect would then loop.
    res.set('Cache-Control', 'no-store').redirect(301, `/g/${guide.slug}`);
  });

  router.get('/p/:id', async (req, res) => {
    const tripPackage = await getPackageDetail(context, undefined, getIdParameter(req));
    res.send(renderPackagePage(config, tripPackage));
  });

  router.get('/r/:token', async (req, res) => {
    const invite = await getReviewInvite(context, undefined, req.params.token);
    res.set('Cache-Control', 'no-store').send(renderInvitePage(config, invite, req.params.token));
  });

  router.get('/b/:id', (req, res) => {
    res.send(renderBookingPage(config, getIdParameter(req)));
  });

  for (const path of Object.keys(STATIC_PAGES)) {
    router.get(path, (req, res) => res.send(renderStaticPage(config, path)));
  }

  router.get('/.well-known/apple-app-site-association', (req, res) => {
    res.json(buildAppleAssociation(config));
  });

  router.get('/.well-known/assetlinks.json', (req, res) => {
    res.json(buildAndroidAssociation(config));
  });

  router.use(PAGE_PATH_PREFIXES, createPageErrorHandler(context));
}
