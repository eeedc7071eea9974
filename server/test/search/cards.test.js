import { describe, expect, it } from 'vitest';
import { insertRow, updateRow } from '../../src/database/rows.js';
import { listGuidePackageCards } from '../../src/services/search/packageCards.js';
import {
  blockUser,
  createBookableSlot,
  createClient,
  createGuide,
  createPackage,
  createSlot,
} from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { endorseGuide, KALISPELL, searchPackages, searchTitles } from './support.js';

const server = useTestServer();

function createPhoto(tripPackage, storage_key, position) {
  return insertRow(server.database, 'photos', {
    package_id: tripPackage.id,
    storage_key,
    position,
  });
}

describe('a package card', () => {
  it('holds the package, its guide, the distance and the next slot', async () => {
    const guide = await createGuide(server, { slug: 'nora', rating_avg: 4.9, rating_count: 12 });
    const tripPackage = await createPackage(server, guide, { title: 'The "Wild" \\ Mile' });
    await createSlot(server, tripPackage);
    await createPhoto(tripPackage, 'cover', 0);

    const { items } = await searchPackages(server.api, KALISPELL);

    expect(items).toEqual([
      {
        id: tripPackage.id,
        title: 'The "Wild" \\ Mile',
        category: 'paddling',
        price_cents: 5000,
        currency: 'USD',
        pricing_unit: 'person',
        price_name: '',
        price_options: [],
        included_guest_count: null,
        extra_guest_cents: 0,
        duration_min: 180,
        capacity: 4,
        booking_mode: 'instant',
        lat: 48.41,
        lng: -114.34,
        guide_name: 'Nora Lind',
        guide_slug: 'nora',
        area_name: 'Whitefish, Montana',
        rating_avg: 4.9,
        rating_count: 12,
        photo_url: 'https://trailhand.test/photos/cover-card.webp',
        distance_km: 23.5,
        next_slot: { local_date: '2027-02-06', local_time: '09:00' },
      },
    ]);
  });

  it('is the same in a search and on the profile of its guide', async () => {
    const price_options = [{ id: 'child', name: 'Child', price_cents: 2500, kind: 'guest' }];
    const priceList = { price_name: 'Adult', price_options: JSON.stringify(price_options) };
    const { guide, tripPackage } = await createBookableSlot(server, priceList);
    await createPhoto(tripPackage, 'cover', 0);

    const { items } = await searchPackages(server.api);

    expect(items).toMatchObject([{ price_name: 'Adult', price_options }]);
    expect(await listGuidePackageCards(server.context, guide.id)).toEqual(items);
  });

  it('keeps a title with braces and multibyte characters', async () => {
    await createBookableSlot(server, { title: 'Oʻahu }{ 京都 🛶' });

    expect(await searchTitles(server.api)).toEqual(['Oʻahu }{ 京都 🛶']);
  });

  it('shows the next photo after the cover is deleted', async () => {
    const { tripPackage } = await createBookableSlot(server);
    const cover = await createPhoto(tripPackage, 'first', 0);
    await createPhoto(tripPackage, 'second', 1);

    await server.queryRows('DELETE FROM photos WHERE id = $1', [cover.id]);

    const { items } = await searchPackages(server.api);
    expect(items[0].photo_url).toBe('https://trailhand.test/photos/second-card.webp');
  });

  it("follows a change of the guide's name", async () => {
    const { guide } = await createBookableSlot(server);

    await guide.api.patch('/me', { display_name: 'Nora Berg' });

    const { items } = await searchPackages(server.api, { q: 'berg' });
    expect(items[0].guide_name).toBe('Nora Berg');
  });

  it('keeps both of two concurrent edits of the package and its guide', async () => {
    const { guide, tripPackage } = await createBookableSlot(server);

    await Promise.all([
      updateRow(server.database, 'packages', { id: tripPackage.id }, { title: 'Night paddle' }),
      updateRow(server.database, 'guide_profiles', { user_id: guide.id }, { area_name: 'Polson' }),
    ]);

    const { items } = await searchPackages(server.api);
    expect(items).toMatchObject([{ title: 'Night paddle', area_name: 'Polson' }]);
  });
});

describe('visibility in search', () => {
  it.each([{ active: false }, { hidden_at: new Date(0) }])(
    'excludes a package updated with %o',
    async (values) => {
      const { tripPackage } = await createBookableSlot(server);

      await updateRow(server.database, 'packages', { id: tripPackage.id }, values);

      expect(await searchTitles(server.api)).toEqual([]);
    },
  );

  it('excludes a hidden guide and their packages', async () => {
    const { guide } = await createBookableSlot(server);

    const values = { hidden_at: server.clock.now() };
    await updateRow(server.database, 'guide_profiles', { user_id: guide.id }, values);

    expect(await searchPackages(server.api, KALISPELL)).toMatchObject({ items: [], guides: [] });
  });

  it('excludes a guide whom the viewer has blocked', async () => {
    const { guide } = await createBookableSlot(server);
    const client = await createClient(server);

    await blockUser(server, client, guide);

    expect(await searchPackages(client.api, KALISPELL)).toMatchObject({ items: [], guides: [] });
  });
});

describe('listGuidePackageCards', () => {
  it("lists only the guide's active packages", async () => {
    const { guide, tripPackage } = await createBookableSlot(server);
    await createPackage(server, guide, { active: false });
    await createBookableSlot(server);

    const cards = await listGuidePackageCards(server.context, guide.id);

    expect(cards.map((card) => card.id)).toEqual([tripPackage.id]);
  });
});

describe('GET /packages/:id/alternatives', () => {
  async function listAlternativeTitles(tripPackage, api = server.api) {
    const response = await api.get(`/packages/${tripPackage.id}/alternatives`);
    return response.body.items.map((item) => item.title);
  }

  it('lists the bookable packages of endorsed guides only', async () => {
    const origin = await createBookableSlot(server);
    const endorsed = await createBookableSlot(server, { title: 'Bookable' });
    await createPackage(server, endorsed.guide, { title: 'Without slots' });
    await createBookableSlot(server, { title: 'Not endorsed' });
    await endorseGuide(server, origin.guide, endorsed.guide);

    expect(await listAlternativeTitles(origin.tripPackage)).toEqual(['Bookable']);
  });

  it('puts the same category before a nearer package', async () => {
    const origin = await createBookableSlot(server);
    const near = await createBookableSlot(server, { title: 'Near hike', category: 'hiking' });
    const far = await createBookableSlot(server, { title: 'Far paddle', ...KALISPELL });
    await endorseGuide(server, origin.guide, near.guide);
    await endorseGuide(server, origin.guide, far.guide);

    expect(await listAlternativeTitles(origin.tripPackage)).toEqual(['Far paddle', 'Near hike']);
  });

  it('excludes a guide whom the viewer has blocked', async () => {
    const origin = await createBookableSlot(server);
    const endorsed = await createBookableSlot(server);
    const client = await createClient(server);
    await endorseGuide(server, origin.guide, endorsed.guide);
    await blockUser(server, client, endorsed.guide);

    expect(await listAlternativeTitles(origin.tripPackage, client.api)).toEqual([]);
  });

  it('returns 404 for a hidden package', async () => {
    const { tripPackage } = await createBookableSlot(server, { hidden_at: server.clock.now() });

    const response = await server.api.get(`/packages/${tripPackage.id}/alternatives`);

    expect(response.status).toBe(404);
  });
});
