import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { generateToken, hashToken } from '../../domain/tokens.js';
import * as formats from './formats.js';
import { renderIcon } from './icons.js';
import * as paths from './paths.js';

/**
 * A template's data. `<%= %>` escapes, so it holds plain text.
 * @typedef {object} Page
 * @property {string} title
 * @property {string} [description]
 * @property {string} [imageUrl] The picture of a link preview.
 * @property {string} [canonicalUrl] A page without one is kept out of search engines and caches.
 * @property {object} [structuredData] schema.org data.
 * @property {string} [appPath] What "Open in the app" opens. Without it there is no such link.
 */

const PAGE_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
export const ASSET_DIRECTORY = path.join(PAGE_DIRECTORY, 'assets');

const EMPTY_FORM = { values: {}, fieldErrors: {} };

// Assets are cached for a month, so a script's URL changes with its content.
const SCRIPT_PATHS = Object.fromEntries(
  readdirSync(ASSET_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => {
      const version = hashToken(readFileSync(path.join(ASSET_DIRECTORY, fileName))).slice(0, 8);
      return [fileName, `/assets/${fileName}?v=${version}`];
    }),
);

const eta = new Eta({ views: PAGE_DIRECTORY, cache: true });

/** Joins a directory's style sheets in name order, without comments and indentation. */
function readStyles(directoryName) {
  const directory = path.join(PAGE_DIRECTORY, directoryName);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.css'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('')
    .replaceAll(/\/\*.*?\*\//gs, '')
    .replaceAll(/\s+/g, ' ');
}

// A page inlines `styles/` and its own directory's styles, so it renders after one round trip.
const STYLES_BY_DIRECTORY = Object.fromEntries(
  readdirSync(PAGE_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => [name, readStyles(name)]),
);

function listStoreLinks(config) {
  return [
    { label: 'App Store', url: config.appStoreUrl },
    { label: 'Google Play', url: config.playStoreUrl },
  ].filter(({ url }) => url);
}

/** Escapes `<`, so that no text in the data can close its script element. */
function formatStructuredData(structuredData) {
  const document = { '@context': 'https://schema.org', ...structuredData };
  return JSON.stringify(document).replaceAll('<', '\\u003c');
}

/**
 * @param {string} templateName A feature's directory and a template in it, as in 'guides/guide'.
 * @param {Page} page
 */
export function renderPage(config, templateName, page) {
  const { appPath, structuredData, form = EMPTY_FORM } = page;
  const imageUrl = page.imageUrl ?? paths.getCoverPath('other');
  return eta.render(templateName, {
    ...formats,
    ...paths,
    renderIcon,
    generateToken,
    description: 'Find a local guide and book direct, with no booking fee.',
    ...page,
    form,
    imageUrl,
    previewImageUrl: new URL(imageUrl, config.publicUrl).href,
    structuredDataJson: structuredData && formatStructuredData(structuredData),
    styles: STYLES_BY_DIRECTORY.styles + STYLES_BY_DIRECTORY[path.dirname(templateName)],
    getScriptPath: (fileName) => SCRIPT_PATHS[fileName],
    operatorEmail: config.operatorEmail,
    appUrl: appPath !== undefined && `trailhand://${appPath}`,
    storeLinks: listStoreLinks(config),
  });
}
