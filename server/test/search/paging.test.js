import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/domain/pagination.js';
import { useTestServer } from '../support/server.js';
import { createPackages, KALISPELL, readAllIds, readAllPages, searchPackages } from './support.js';

const server = useTestServer();

/** Three relevance tiers for "kayak" and two pins, so that every order has long runs of ties. */
function createTiedPackages(count) {
  const texts = [
    { title: 'Kayak' },
    { title: 'Kayak tour' },
    { title: 'Tour', description: 'kayak' },
  ];
  return createPackages(
    server,
    Array.from({ length: count }, (value, index) => ({
      ...texts[index % 3],
      ...(index % 2 === 0 && KALISPELL),
    })),
  );
}

function createCursorAtDepth(depth) {
  return encodeCursor([depth, 0, -1, randomUUID()]);
}

describe('paging through GET /packages', () => {
  it.each([
    ['nearest first', KALISPELL],
    ['nearest first with a keyword', { ...KALISPELL, q: 'kayak' }],
    ['by rating', {}],
    ['by relevance', { q: 'kayak' }],
    ['by relevance with a misspelling', { q: 'kayka' }],
    ['in a map area', { north: 49, south: 48, west: -115, east: -114 }],
  ])('%s returns each package once', async (shapeName, query) => {
    const packages = await createTiedPackages(70);

    const listedIds = await readAllIds(server.api, '/packages', { ...query, limit: 9 });

    expect(listedIds.sort()).toEqual(packages.map((tripPackage) => tripPackage.id).sort());
  });

  it('has no next_cursor when the last page is exactly full', async () => {
    await createTiedPackages(20);

    expect(await searchPackages(server.api)).toMatchObject({
      next_cursor: null,
      is_truncated: false,
    });
  });

  it('lists the guides on the first page only', async () => {
    await createTiedPackages(2);

    const pages = await readAllPages(server.api, '/packages', { ...KALISPELL, limit: 1 });

    expect(pages.map((page) => page.guides.length)).toEqual([1, 0]);
  });

  it('ends at row 2000 and reports the truncation', async () => {
    await createTiedPackages(5);

    const page = await searchPackages(server.api, { cursor: createCursorAtDepth(1998) });

    expect([page.items.length, page.next_cursor, page.is_truncated]).toEqual([2, null, true]);
  });

  it('returns 400 with the limit for a cursor beyond row 2000', async () => {
    const response = await server.api
      .get('/packages', { cursor: createCursorAtDepth(2000) })
      .expect(400);

    expect(response.body.error.fields.cursor).toMatchObject({ code: 'too_large', limit: 2000 });
  });

  it.each([{ cursor: 'junk' }, { limit: 101 }, { q: 'x'.repeat(101) }, { date: '2027-02-30' }])(
    'returns 400 for %o',
    async (query) => {
      expect((await server.api.get('/packages', query)).status).toBe(400);
    },
  );
});
