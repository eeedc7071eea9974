import { describe, expect, it } from 'vitest';
import {
  createBookableSlot,
  createGuide,
  createPackage,
  createSlot,
  readSlot,
} from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import {
  createPackages,
  KALISPELL,
  LISBON,
  searchPackages,
  searchTitles,
  WHITEFISH,
} from './support.js';

const server = useTestServer();

describe('search with a position', () => {
  it('lists the nearest first, with no distance cut-off', async () => {
    await createPackages(server, [
      { title: 'Lisbon', ...LISBON },
      { title: 'Whitefish', ...WHITEFISH },
      { title: 'Kalispell', ...KALISPELL },
    ]);

    expect(await searchTitles(server.api, KALISPELL)).toEqual(['Kalispell', 'Whitefish', 'Lisbon']);
  });

  it('measures across the antimeridian', async () => {
    await createPackages(server, [{ lat: 0, lng: -179.9 }]);

    const { items } = await searchPackages(server.api, { lat: 0, lng: 179.9 });

    expect(items[0].distance_km).toBe(22.2);
  });

  it('lists the guides whose area contains the position, nearest first', async () => {
    await createGuide(server, { slug: 'wide', radius_km: 24 });
    await createGuide(server, { slug: 'narrow', radius_km: 23 });
    await createGuide(server, { slug: 'local', radius_km: 1, ...KALISPELL });

    const { guides } = await searchPackages(server.api, KALISPELL);

    expect(guides.map((guide) => guide.slug)).toEqual(['local', 'wide']);
  });

  it('returns 400 for lat without lng', async () => {
    const response = await server.api.get('/packages', { lat: 48 }).expect(400);

    expect(response.body.error.fields).toMatchObject({ lng: { code: 'required' } });
  });
});

describe('search without a position', () => {
  it('returns no distances and no guides', async () => {
    await createPackages(server, [{}]);

    expect(await searchPackages(server.api)).toMatchObject({
      items: [{ distance_km: null }],
      guides: [],
    });
  });
});

describe('map area', () => {
  it('returns only the packages inside it', async () => {
    await createPackages(server, [{ title: 'Inside', ...KALISPELL }, { title: 'Outside' }]);

    const area = { north: 48.3, south: 48.1, west: -115, east: -114 };

    expect(await searchTitles(server.api, { ...area, ...LISBON })).toEqual(['Inside']);
  });

  it('crosses the antimeridian when west is greater than east', async () => {
    await createPackages(server, [
      { title: 'Fiji', lat: -17, lng: -179.5 },
      { title: 'Zambia', lat: -17, lng: 26 },
    ]);

    const area = { north: -15, south: -20, west: 177, east: -178 };

    expect(await searchTitles(server.api, area)).toEqual(['Fiji']);
  });

  it.each([{ north: 10 }, { north: 1, south: 2, east: 1, west: 0 }])(
    'returns 400 for %o',
    async (area) => {
      expect((await server.api.get('/packages', area)).status).toBe(400);
    },
  );
});

describe.each([
  ['by relevance', {}],
  ['nearest first', WHITEFISH],
  ['with a keyword', { q: 'nora' }],
])('filters %s', (orderName, query) => {
  it('filters by category', async () => {
    await createPackages(server, [{ title: 'Hike', category: 'hiking' }, { title: 'Paddle' }]);

    expect(await searchTitles(server.api, { ...query, category: 'hiking' })).toEqual(['Hike']);
  });

  it("filters by the date in the guide's time zone", async () => {
    const [evening, sunday] = await createPackages(server, [{ title: 'Evening' }, {}]);
    await createSlot(server, evening, { starts_at: '2027-02-07T02:00:00Z' });
    await createSlot(server, sunday, { starts_at: '2027-02-07T16:00:00Z' });

    expect(await searchTitles(server.api, { ...query, date: '2027-02-06' })).toEqual(['Evening']);
  });

  it('filters by the seats that are neither booked nor held', async () => {
    await createBookableSlot(server, { title: 'Open' });
    const [held] = await createPackages(server, [{ title: 'Held' }]);
    await createSlot(server, held, { seats_left: 3, seats_held: 1 });

    expect(await searchTitles(server.api, { ...query, party_size: 3 })).toEqual(['Open']);
  });

  it('needs the seats on the requested date', async () => {
    const [tripPackage] = await createPackages(server, [{}]);
    await createSlot(server, tripPackage, { seats_left: 1 });
    await createSlot(server, tripPackage, { starts_at: '2027-02-07T16:00:00Z' });

    const filters = { date: '2027-02-06', party_size: 2 };

    expect(await searchTitles(server.api, { ...query, ...filters })).toEqual([]);
  });
});

describe('a date with more than 1000 open slots', () => {
  it('returns only the packages that are open on it', async () => {
    const { slot } = await createBookableSlot(server, { title: 'Open' });
    await createPackages(server, [{ title: 'Without slots' }]);
    await server.queryRows(
      `INSERT INTO slots (package_id, guide_id, starts_at, ends_at, time_zone, capacity, seats_left)
       SELECT package_id, guide_id, starts_at, ends_at, time_zone, capacity, seats_left
       FROM slots, generate_series(1, 1000)`,
    );

    const titles = await searchTitles(server.api, { ...WHITEFISH, date: slot.local_date });

    expect(titles).toEqual(['Open']);
  });
});

describe('next_slot', () => {
  it('is the first slot on the requested date', async () => {
    const { tripPackage } = await createBookableSlot(server);
    await createSlot(server, tripPackage, { starts_at: '2027-02-13T20:30:00Z' });

    const { items } = await searchPackages(server.api, { date: '2027-02-13' });

    expect(items[0].next_slot).toEqual({ local_date: '2027-02-13', local_time: '13:30' });
  });

  it('changes as soon as the slot sells out', async () => {
    await createBookableSlot(server);
    await searchPackages(server.api);

    await server.queryRows('UPDATE slots SET seats_left = 0');

    expect((await searchPackages(server.api)).items[0].next_slot).toBeNull();
  });

  it.each([
    ['started', { slot: { starts_at: '2027-02-01T12:00:00Z' } }],
    ['blocked', { slot: { status: 'blocked' } }],
    ['cancelled', { slot: { status: 'cancelled' } }],
    ['not_on_sale', { slot: { is_on_sale: false } }],
    ['full', { slot: { seats_held: 4 } }],
    ['lead_time', { tripPackage: { min_lead_time_min: 7 * 24 * 60 } }],
    ['payouts_disabled', { guide: { payouts_enabled: false } }],
  ])('is null when slot_availability reports %s', async (expectedReason, overrides) => {
    const guide = await createGuide(server, overrides.guide);
    const tripPackage = await createPackage(server, guide, overrides.tripPackage);
    const slot = await createSlot(server, tripPackage, overrides.slot);

    const { items } = await searchPackages(server.api);

    const { unavailable_reason } = await readSlot(server, slot);
    expect([items[0].next_slot, unavailable_reason]).toEqual([null, expectedReason]);
  });
});
