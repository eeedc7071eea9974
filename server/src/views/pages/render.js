import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import * as formats from './formats.js';

export const ASSET_DIRECTORY = fileURLToPath(new URL('assets', import.meta.url));

// Inlined, so that a page renders after one round trip.
const STYLES = readFileSync(new URL('styles.css', import.meta.url), 'utf8').replace(/\s+/g, ' ');

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });

export function getCoverUrl(config, category) {
  return `${config.publicUrl}/assets/covers/${category}.jpg`;
}

function listStoreLinks(config) {
  return [
    { label: 'App Store', url: config.appStoreUrl },
    { label: 'Google Play', url: config.playStoreUrl },
  ].filter(({ url }) => url);
}

/**
 * Renders a template of this directory. `<%= %>` escapes, so `page` holds plain text.
 * @param {object} page The template's data.
 * @param {string} page.title
 * @param {string} page.description
 * @param {string} [page.imageUrl] The picture of a link preview.
 * @param {string} [page.canonicalUrl] A page without one is not indexed.
 * @param {string} [page.appPath] What "Open in the app" opens. Without it there is no such button.
 */
export function renderPage(config, templateName, { appPath, ...page }) {
  const hasAppLink = appPath !== undefined;
  return eta.render(templateName, {
    ...formats,
    getCoverUrl: (category) => getCoverUrl(config, category),
    styles: STYLES,
    imageUrl: getCoverUrl(config, 'other'),
    operatorEmail: config.operatorEmail,
    appUrl: hasAppLink && `trailhand://${appPath}`,
    storeLinks: hasAppLink ? listStoreLinks(config) : [],
    ...page,
  });
}
