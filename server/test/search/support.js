import Ajv from 'ajv';
import { expect } from 'vitest';
import { loadApiSpec } from '../../src/middleware/validation.js';
import { createGuide, createPackage } from '../support/factories.js';

export const WHITEFISH = { lat: 48.41, lng: -114.34 };
export const KALISPELL = { lat: 48.2, lng: -114.31 };
export const LISBON = { lat: 38.72, lng: -9.14 };

// This route precedes the middleware that validates the other responses.
const validateSearchPage = new Ajv({ strict: false, validateFormats: false }).compile({
  $ref: '#/components/schemas/PackageSearchPage',
  components: loadApiSpec().components,
});

/** One guide's packages, from a list of column overrides. */
export async function createPackages(server, overridesList, guideOverrides) {
  const guide = await createGuide(server, guideOverrides);
  const packages = [];
  for (const overrides of overridesList) {
    packages.push(await createPackage(server, guide, overrides));
  }
  return packages;
}

export async function searchPackages(api, query) {
  const response = await api.get('/packages', query);
  expect(response.status).toBe(200);
  validateSearchPage(response.body);
  expect(validateSearchPage.errors).toBeNull();
  return response.body;
}

export async function searchTitles(api, query) {
  return (await searchPackages(api, query)).items.map((item) => item.title);
}

/** Follows next_cursor to the end, and returns every page. */
export async function readAllPages(api, path, query) {
  const pages = [];
  do {
    const response = await api.get(path, { ...query, cursor: pages.at(-1)?.next_cursor });
    expect(response.status).toBe(200);
    pages.push(response.body);
  } while (pages.at(-1).next_cursor);
  return pages;
}

export async function readAllIds(api, path, query) {
  const pages = await readAllPages(api, path, query);
  return pages.flatMap((page) => page.items.map((item) => item.id));
}

export function endorseGuide(server, endorser, endorsee) {
  return server.queryRows('INSERT INTO endorsements VALUES ($1, $2, $3)', [
    endorser.id,
    endorsee.id,
    server.clock.now(),
  ]);
}
