import { describe, expect, it } from 'vitest';
import { blockUser, createClient, createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { endorseGuide, KALISPELL, LISBON, readAllIds } from './support.js';

const server = useTestServer();

async function listGuides(api, query) {
  return (await api.get('/guides', query)).body.items;
}

describe('GET /guides', () => {
  it.each(['ines', 'SOU', 'lisb', 'tejo'])('finds a guide by name, area or slug: %s', async (q) => {
    await createGuide(server, { display_name: 'Inês Sousa', area_name: 'Lisboa', slug: 'tejo' });
    await createGuide(server);

    expect(await listGuides(server.api, { q })).toMatchObject([{ display_name: 'Inês Sousa' }]);
  });

  it('lists the nearest first with a position', async () => {
    await createGuide(server, { slug: 'far', ...LISBON });
    await createGuide(server, { slug: 'near' });

    expect(await listGuides(server.api, KALISPELL)).toMatchObject([
      { slug: 'near', distance_km: 23.5 },
      { slug: 'far' },
    ]);
  });

  it('marks the guides whom the caller endorses', async () => {
    const caller = await createGuide(server);
    const endorsed = await createGuide(server, KALISPELL);
    await createGuide(server);
    await endorseGuide(server, caller, endorsed);

    const guides = await listGuides(caller.api, KALISPELL);

    expect(guides.map((guide) => guide.is_endorsed)).toEqual([true, false]);
  });

  it('excludes the caller', async () => {
    const caller = await createGuide(server);

    expect(await listGuides(caller.api)).toEqual([]);
  });

  it('excludes a guide whom the caller has blocked', async () => {
    const client = await createClient(server);
    await blockUser(server, client, await createGuide(server));

    expect(await listGuides(client.api)).toEqual([]);
  });

  it.each([{}, KALISPELL])('returns each guide once across pages for %o', async (query) => {
    const guides = await Promise.all(Array.from({ length: 7 }, () => createGuide(server)));

    const listedIds = await readAllIds(server.api, '/guides', { ...query, limit: 2 });

    expect(listedIds).toEqual(guides.map((guide) => guide.id).sort());
  });
});
