// With many matches, a search scans in result order instead of sorting its candidates.

import { beforeEach, describe, expect, it } from 'vitest';
import { rebuildVocabulary } from '../../src/services/search/search.js';
import { createSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import {
  createPackages,
  KALISPELL,
  LISBON,
  readAllIds,
  readAllPages,
  searchTitles,
  WHITEFISH,
} from './support.js';

const server = useTestServer();

const AREA = { north: 49, south: 48, west: -115, east: -114 };
const COPY_COUNT = 500;
const TOP_RATED = { app_rating_avg: 5, app_rating_count: 200 };

/**
 * Returns the ids of the copies in ascending order, which is the reverse of their insertion. They
 * differ only after the 32 bits that package_search_relevance_index orders by.
 */
async function copyPackage(original) {
  const rows = await server.queryRows(
    `INSERT INTO packages
     SELECT copy.* FROM packages, generate_series($2::int, 1, -1) number,
       jsonb_populate_record(packages, jsonb_build_object(
         'id', 'ffffffff-ffff-4fff-bfff-' || lpad(number::text, 12, '0'))) copy
     WHERE packages.id = $1
     RETURNING id`,
    [original.id, COPY_COUNT],
  );
  await rebuildVocabulary(server.context);
  return rows.map((row) => row.id).sort();
}

describe('a search with more than 500 matches', () => {
  beforeEach(async () => {
    const [original] = await createPackages(server, [
      { title: 'Tour', description: 'kayak', ...KALISPELL },
      { title: 'Kayak tour', ...KALISPELL },
      { title: 'Kayak', ...LISBON },
    ]);
    await copyPackage(original);
  });

  it('lists each package inside the map area once', async () => {
    const ids = await readAllIds(server.api, '/packages', { ...AREA, limit: 100 });

    expect([ids.length, new Set(ids).size]).toEqual([COPY_COUNT + 2, COPY_COUNT + 2]);
  });

  it('orders an exact title, then a title match, then a description match', async () => {
    const titles = await searchTitles(server.api, { q: 'kayak', limit: 3 });

    expect(titles).toEqual(['Kayak', 'Kayak tour', 'Tour']);
  });
});

describe('a search with more than 500 title matches', () => {
  let titleMatchIds;

  beforeEach(async () => {
    const [original] = await createPackages(server, [{ title: 'Kayak tour', ...KALISPELL }]);
    titleMatchIds = [original.id, ...(await copyPackage(original))];
  });

  it.each([{}, AREA])('pages by tier, then by rating, then by id for %o', async (area) => {
    const [exactMatch] = await createPackages(server, [{ title: 'Kayak' }]);
    const [bestRatedMatch, descriptionMatch] = await createPackages(
      server,
      [{ title: 'Kayak lesson' }, { title: 'Tour', description: 'kayak' }],
      TOP_RATED,
    );

    const ids = await readAllIds(server.api, '/packages', { ...area, q: 'kayak', limit: 100 });

    expect(ids).toEqual([exactMatch.id, bestRatedMatch.id, ...titleMatchIds, descriptionMatch.id]);
  });

  it.each([
    ['a map area', AREA],
    ['a map area across the antimeridian', { north: 49, south: 38, west: 170, east: -114 }],
  ])('excludes a better rated match outside %s', async (caseName, area) => {
    await createPackages(server, [{ title: 'Kayak lesson', ...LISBON }], TOP_RATED);

    const titles = await searchTitles(server.api, { ...area, q: 'kayak', limit: 1 });

    expect(titles).toEqual(['Kayak tour']);
  });

  it('filters by category', async () => {
    await createPackages(server, [{ title: 'Kayak fishing', category: 'fishing' }]);

    const titles = await searchTitles(server.api, { q: 'kayak', category: 'fishing' });

    expect(titles).toEqual(['Kayak fishing']);
  });

  it('sorts the first 250 and reports the rest as truncated', async () => {
    const pages = await readAllPages(server.api, '/packages', { sort: 'price', limit: 100 });

    expect(pages.map((page) => [page.items.length, page.is_truncated])).toEqual([
      [100, false],
      [100, false],
      [50, true],
    ]);
  });

  it('sorts a match that follows 500 packages without a slot', async () => {
    const [tripPackage] = await createPackages(server, [{ title: 'Distant', ...LISBON }]);
    await createSlot(server, tripPackage);

    const titles = await searchTitles(server.api, { ...KALISPELL, sort: 'price', party_size: 2 });

    expect(titles).toEqual(['Distant']);
  });

  it('clusters every match', async () => {
    const { body } = await server.api.get('/package-clusters', AREA).expect(200);

    expect(body.items).toMatchObject([{ package_count: 501, is_truncated: false }]);
  });

  it('stops counting a crowded cell, and gives its cluster the box of the cell', async () => {
    const { body } = await server.api.get('/package-clusters', { ...AREA, q: 'kayak' }).expect(200);

    const cell = { north: 48.25, south: 48.125, east: -114.25, west: -114.5 };
    expect(body.items).toMatchObject([{ package_count: 5, is_truncated: true, ...cell }]);
  });

  it('stops counting a crowded cell at 5 matches with a slot for the party', async () => {
    const packages = await server.queryRows('SELECT * FROM packages LIMIT 6');
    await Promise.all(packages.map((row) => createSlot(server, row)));

    const { body } = await server.api
      .get('/package-clusters', { ...AREA, party_size: 2 })
      .expect(200);

    expect(body.items).toMatchObject([{ package_count: 5, is_truncated: true }]);
  });

  it('stops counting a crowded cell at 3 matches with a slot on the date', async () => {
    const packages = await server.queryRows('SELECT * FROM packages LIMIT 4');
    const [slot] = await Promise.all(packages.map((row) => createSlot(server, row)));

    const { body } = await server.api
      .get('/package-clusters', { ...AREA, date: slot.local_date })
      .expect(200);

    expect(body.items).toMatchObject([{ package_count: 3, is_truncated: true }]);
  });

  it('clusters the lowest rated match beside a crowded cell', async () => {
    const lowRating = { app_rating_avg: 1, app_rating_count: 200 };
    await createPackages(server, [{ title: 'Kayak lesson', ...WHITEFISH }], lowRating);

    const { body } = await server.api.get('/package-clusters', { ...AREA, q: 'kayak' }).expect(200);

    expect(body.items[1]).toMatchObject({ package_count: 1, is_truncated: false, ...WHITEFISH });
  });

  it.each([{}, { q: 'kayak' }, AREA, KALISPELL])('filters by language for %o', async (query) => {
    await createPackages(server, [{ title: 'Kayak in Japanese', languages: ['en', 'ja'] }]);

    const titles = await searchTitles(server.api, { ...query, language: 'ja' });

    expect(titles).toEqual(['Kayak in Japanese']);
  });

  it('filters by party size', async () => {
    const [tripPackage] = await createPackages(server, [{ title: 'Kayak lesson' }]);
    await createSlot(server, tripPackage);

    expect(await searchTitles(server.api, { q: 'kayak', party_size: 4 })).toEqual(['Kayak lesson']);
  });
});
