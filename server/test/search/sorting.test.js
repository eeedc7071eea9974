import { describe, expect, it } from 'vitest';
import { createBookableSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import {
  createPackages,
  KALISPELL,
  LISBON,
  readAllPages,
  searchPackages,
  searchTitles,
  WHITEFISH,
} from './support.js';

const server = useTestServer();

const MONTANA = { north: 49, south: 48, east: -114, west: -115 };
const CHARTER = {
  title: 'Charter',
  pricing_unit: 'group',
  price_cents: 12000,
  included_guest_count: 2,
  extra_guest_cents: 1000,
};

describe('sort=price', () => {
  it.each([
    ['a position', WHITEFISH],
    ['a map area', MONTANA],
  ])('lists the cheapest first within the area of %s', async (name, query) => {
    await createPackages(server, [
      { title: 'Dear', price_cents: 9000, ...WHITEFISH },
      { title: 'Cheap', price_cents: 4000, ...KALISPELL },
      { title: 'Distant', price_cents: 1000, ...LISBON },
    ]);

    expect(await searchTitles(server.api, { ...query, sort: 'price' })).toEqual(['Cheap', 'Dear']);
  });

  it('finds a distant place by name', async () => {
    await createPackages(server, [{ title: 'Lisbon tiles', ...LISBON }, {}]);

    const titles = await searchTitles(server.api, { ...WHITEFISH, q: 'lisbon', sort: 'price' });

    expect(titles).toEqual(['Lisbon tiles']);
  });

  it('lists each currency by itself, that of the nearest package first', async () => {
    await createPackages(server, [
      { title: '$90', price_cents: 9000, ...WHITEFISH },
      { title: '€60', price_cents: 6000, currency: 'EUR', ...KALISPELL },
      { title: '$40', price_cents: 4000, ...KALISPELL },
    ]);

    const titles = await searchTitles(server.api, { ...WHITEFISH, sort: 'price' });

    expect(titles).toEqual(['$40', '$90', '€60']);
  });

  it("compares the party's totals", async () => {
    await createBookableSlot(server, { title: 'Per person', price_cents: 5000 });
    await createBookableSlot(server, CHARTER);

    const { items } = await searchPackages(server.api, { sort: 'price', party_size: 3 });

    expect(items).toMatchObject([
      { title: 'Charter', party_total_cents: 13000 },
      { title: 'Per person', party_total_cents: 15000 },
    ]);
  });

  it('lists the packages with more of the words first', async () => {
    await createPackages(server, [
      { title: 'Sunset sail', price_cents: 9000 },
      { title: 'Sunset walk', price_cents: 1000 },
    ]);

    const titles = await searchTitles(server.api, { q: 'sunset sail', sort: 'price' });

    expect(titles).toEqual(['Sunset sail', 'Sunset walk']);
  });

  it('pages over the packages that have no slot for the party', async () => {
    const createOverrides = (price_cents) => ({ price_cents, ...KALISPELL });
    await createBookableSlot(server, { price_cents: 500, ...WHITEFISH });
    await createBookableSlot(server, createOverrides(100));
    await createBookableSlot(server, createOverrides(300));
    await createPackages(server, [
      createOverrides(50),
      createOverrides(200),
      createOverrides(400),
      createOverrides(600),
    ]);

    const query = { ...WHITEFISH, sort: 'price', party_size: 2, limit: 1 };
    const pages = await readAllPages(server.api, '/packages', query);

    const prices = pages.map((page) => page.items.map((item) => item.price_cents));
    expect(prices).toEqual([[100], [300], [500]]);
  });

  it('continues on the next page', async () => {
    const overridesList = [300, 100, 200].map((price_cents) => ({ price_cents }));
    await createPackages(server, overridesList);

    const pages = await readAllPages(server.api, '/packages', { sort: 'price', limit: 2 });

    const prices = pages.map((page) => page.items.map((item) => item.price_cents));
    expect(prices).toEqual([[100, 200], [300]]);
  });
});

describe('sort=rating', () => {
  it('lists the highest rating first, then the most reviewed, and the unrated last', async () => {
    await createPackages(server, [
      { title: 'Unrated' },
      { title: 'Good', rating_avg: 4.2, rating_count: 40 },
      { title: 'Best', rating_avg: 4.9, rating_count: 3 },
      { title: 'Best, popular', rating_avg: 4.9, rating_count: 30 },
    ]);

    const titles = await searchTitles(server.api, { ...WHITEFISH, sort: 'rating' });

    expect(titles).toEqual(['Best, popular', 'Best', 'Good', 'Unrated']);
  });
});

describe('party_size', () => {
  it('adds the total to each card', async () => {
    await createBookableSlot(server, CHARTER);

    const { items } = await searchPackages(server.api, { party_size: 4 });

    expect(items).toMatchObject([{ party_total_cents: 14000 }]);
  });
});
