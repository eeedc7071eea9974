import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { blockUser, createBookableSlot, createClient } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createPackages, KALISPELL, LISBON, searchPackages, WHITEFISH } from './support.js';

const server = useTestServer();

const MONTANA = { north: 49, south: 48, east: -114, west: -115 };
const WORLD = { north: 90, south: -90, east: 180, west: -180 };

async function listClusters(query, api = server.api) {
  const { body } = await api.get('/package-clusters', query).expect(200);
  return body.items.toSorted((first, second) => second.package_count - first.package_count);
}

describe('GET /package-clusters', () => {
  it('counts every package in the area, past the first page of a search', async () => {
    await createPackages(server, [...Array(22).fill(WHITEFISH), KALISPELL, LISBON]);

    expect(await listClusters(MONTANA)).toMatchObject([
      { package_count: 22, card: WHITEFISH },
      { package_count: 1, card: KALISPELL, ...KALISPELL },
    ]);
  });

  it('joins neighbouring towns in a wide area, with the box around them', async () => {
    await createPackages(server, [WHITEFISH, KALISPELL, LISBON]);

    expect(await listClusters(WORLD)).toMatchObject([
      { package_count: 2, north: 48.41, south: 48.2, east: -114.31, west: -114.34 },
      { package_count: 1 },
    ]);
  });

  it('applies the filters of a search', async () => {
    await createBookableSlot(server, { title: 'Sunset sail' });
    await createBookableSlot(server, { title: 'Ridge walk' });
    await createPackages(server, [{ title: 'Sail without slots' }]);

    expect(await listClusters({ ...MONTANA, q: 'sail', party_size: 2 })).toMatchObject([
      { package_count: 1, card: { title: 'Sunset sail', party_total_cents: 10000 } },
    ]);
  });

  it('shows the card of the best match', async () => {
    await createPackages(server, [{ title: 'Sunset walk' }, { title: 'Sunset sail' }]);
    await createPackages(server, [{ title: 'Sail' }], { app_rating_avg: 5, app_rating_count: 200 });

    expect(await listClusters({ ...MONTANA, q: 'sunset sail' })).toMatchObject([
      { package_count: 3, card: { title: 'Sunset sail' } },
    ]);
  });

  it('counts each package that a search of the area lists, once', async () => {
    // Multiples of 22.5 degrees lie on the edges of cells, of areas and of the world.
    const generateDegrees = (max) => fc.integer({ min: -max, max }).map((step) => step * 22.5);
    const pin = fc.record({ lat: generateDegrees(4), lng: generateDegrees(8) });
    const onCellEdges = [0, 16, 32, 64].map((degrees) => ({ lat: degrees, lng: -degrees }));
    await createPackages(server, [...fc.sample(pin, { seed: 3, numRuns: 40 }), ...onCellEdges]);

    const property = fc.asyncProperty(pin, pin, async (first, second) => {
      const [south, north] = [first.lat, second.lat].toSorted((a, b) => a - b);
      const area = { north, south, west: first.lng, east: second.lng };

      const clusters = await listClusters(area);

      const { items } = await searchPackages(server.api, { ...area, limit: 100 });
      expect(clusters.reduce((sum, cluster) => sum + cluster.package_count, 0)).toBe(items.length);
    });
    await fc.assert(property, { seed: 3, numRuns: 40 });
  });

  it('covers both sides of the antimeridian', async () => {
    await createPackages(server, [
      { lat: 0, lng: 179.5 },
      { lat: 0, lng: -179.5 },
    ]);

    expect(await listClusters({ north: 1, south: -1, west: 179, east: -179 })).toHaveLength(2);
  });

  it('excludes a guide whom the viewer has blocked', async () => {
    const { guide } = await createBookableSlot(server);
    const client = await createClient(server);
    await blockUser(server, client, guide);

    expect(await listClusters(MONTANA, client.api)).toEqual([]);
  });
});
