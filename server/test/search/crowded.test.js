// With many matches, a search scans in result order instead of sorting its candidates.

import { beforeEach, describe, expect, it } from 'vitest';
import { rebuildVocabulary } from '../../src/services/search.js';
import { useTestServer } from '../support/server.js';
import { createPackages, KALISPELL, LISBON, readAllPages, searchTitles } from './support.js';

const server = useTestServer();

const AREA = { north: 49, south: 48, west: -115, east: -114 };
const COPY_COUNT = 500;

describe('a search with more than 500 matches', () => {
  beforeEach(async () => {
    const [original] = await createPackages(server, [
      { title: 'Tour', description: 'kayak', ...KALISPELL },
      { title: 'Kayak tour', ...KALISPELL },
      { title: 'Kayak', ...LISBON },
    ]);
    await server.queryRows(
      `INSERT INTO packages
       SELECT copy.* FROM packages, generate_series(1, $2) number,
         jsonb_populate_record(packages, jsonb_build_object('id', md5(number::text))) copy
       WHERE packages.id = $1`,
      [original.id, COPY_COUNT],
    );
    await rebuildVocabulary(server.context);
  });

  it('lists each package inside the map area once', async () => {
    const pages = await readAllPages(server.api, '/packages', { ...AREA, limit: 100 });

    const ids = pages.flatMap((page) => page.items.map((item) => item.id));
    expect([ids.length, new Set(ids).size]).toEqual([COPY_COUNT + 2, COPY_COUNT + 2]);
  });

  it('orders an exact title, then a title match, then a description match', async () => {
    const titles = await searchTitles(server.api, { q: 'kayak', limit: 3 });

    expect(titles).toEqual(['Kayak', 'Kayak tour', 'Tour']);
  });
});
