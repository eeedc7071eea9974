import { describe, expect, it } from 'vitest';
import { createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import {
  createPackages,
  KALISPELL,
  readAllPages,
  searchPackages,
  searchTitles,
  WHITEFISH,
} from './support.js';

const server = useTestServer();

const TOP_RATED = { app_rating_avg: 5, app_rating_count: 200 };

function createTitledPackages(titles, guideOverrides) {
  const overridesList = titles.map((title) => ({ title }));
  return createPackages(server, overridesList, guideOverrides);
}

describe.each([
  ['by relevance', {}],
  ['nearest first', WHITEFISH],
])('a phrase searched %s', (orderName, position) => {
  it.each([
    ['kayak tour', 'Emerald Lake by kayak'],
    ['fishing trip', 'Fly fishing'],
    ['best guided hikes near me', 'Ridge hiking'],
    ['Oahu', 'Oʻahu reef snorkel'],
    ['Oʻahu', 'Oahu reef snorkel'],
    ['O‘ahu', 'Oʻahu reef snorkel'],
    ['Kaaawa', 'Kaʻaʻawa valley'],
    ['flyfishing', 'Fly fishing'],
    ['flyfish', 'Fly fishing'],
    ['fly fishing', 'Flyfishing'],
    ['white water', 'Whitewater rafting'],
    ['whitewater', 'White water rafting'],
    ['ebike', 'E-bike loop'],
    ['e-bike', 'Ebike loop'],
  ])('finds with "%s" only "%s", and reports no correction', async (q, title) => {
    await createTitledPackages([title, 'Old town tour or trip'], { area_name: 'Polson' });

    const page = await searchPackages(server.api, { q, ...position });

    expect(page).toMatchObject({ items: [{ title }], corrected_q: null });
  });

  it('does not correct a filler to another word', async () => {
    await createTitledPackages(['Fly fishing', 'Trim the sails']);

    const page = await searchPackages(server.api, { q: 'fishing trip', ...position });

    expect(page).toMatchObject({ items: [{ title: 'Fly fishing' }], corrected_q: null });
  });

  it('leaves out a word that matches nothing, and reports the text that it searched', async () => {
    await createTitledPackages(['Sunset sail', 'Old town']);

    const page = await searchPackages(server.api, { q: 'sunset xylophone', ...position });

    expect(page).toMatchObject({ items: [{ title: 'Sunset sail' }], corrected_q: 'sunset' });
  });

  it.each(['xylophone', 'xylophone quartet', 'xylophone tour', 'the xylophone'])(
    'finds nothing for "%s"',
    async (q) => {
      await createTitledPackages(['Tour', 'The old town tour']);

      const page = await searchPackages(server.api, { q, ...position });

      expect(page).toMatchObject({ items: [], corrected_q: null });
    },
  );

  it('lists the matches of fillers alone, and then every other package', async () => {
    await createTitledPackages(['Sunset sail'], TOP_RATED);
    await createPackages(server, [{ title: 'Old town tour', ...KALISPELL }]);

    expect(await searchTitles(server.api, { q: 'guided tours', ...position })).toEqual([
      'Old town tour',
      'Sunset sail',
    ]);
  });

  it('ranks more matching words above a nearer or better rated package', async () => {
    await createTitledPackages(['Sunset picnic', 'Old town'], TOP_RATED);
    await createTitledPackages(['Sunset sail']);
    await createPackages(server, [{ title: 'Family sail at sunset', ...KALISPELL }]);

    expect(await searchTitles(server.api, { q: 'sunset family sail', ...position })).toEqual([
      'Family sail at sunset',
      'Sunset sail',
      'Sunset picnic',
    ]);
  });

  it('finds words that no single package has together', async () => {
    await createTitledPackages(['Sunset sail', 'Old town']);
    await createPackages(server, [{ title: 'Family ride', category: 'cycling' }]);

    const query = { q: 'family sail', category: 'paddling', ...position };

    expect(await searchTitles(server.api, query)).toEqual(['Sunset sail']);
  });

  it('pages from more to fewer matching words', async () => {
    const titles = ['Family sunset sail', 'Sunset sail', 'Sail'].flatMap((title) => [title, title]);
    await createTitledPackages([...titles, 'Sail']);

    const query = { q: 'sunset family sail', limit: 3, ...position };
    const pages = await readAllPages(server.api, '/packages', query);

    expect(pages.flatMap((page) => page.items.map((item) => item.title))).toEqual([
      ...titles,
      'Sail',
    ]);
  });

  it('finds a package with one word of a long text', async () => {
    const title = 'red orange yellow green blue indigo violet';
    await createTitledPackages([title, 'Violet']);

    expect(await searchTitles(server.api, { q: title, ...position })).toEqual([title, 'Violet']);
  });
});

describe('a filler in a search by relevance', () => {
  it('ranks a headline that has it first', async () => {
    await createTitledPackages(['Kayak rental'], TOP_RATED);
    await createTitledPackages(['Sunset kayak tour']);

    expect(await searchTitles(server.api, { q: 'kayak tour' })).toEqual([
      'Sunset kayak tour',
      'Kayak rental',
    ]);
  });
});

describe('a phrase in GET /guides', () => {
  async function searchGuideNames(q) {
    const response = await server.api.get('/guides', { q });
    return response.body.items.map((guide) => guide.display_name);
  }

  it.each([
    ['Oahu', 'Oʻahu'],
    ['Oʻahu', 'Oahu'],
    ['keywest', 'Key West'],
    ['yellow stone', 'Yellowstone'],
    ['guides in Moab', 'Moab'],
    ['Moab xylophone', 'Moab'],
  ])('finds with "%s" a guide in %s', async (q, area_name) => {
    await createGuide(server, { display_name: 'Kai Akana', area_name, slug: 'kai' });
    await createGuide(server, { slug: 'nora' });

    expect(await searchGuideNames(q)).toEqual(['Kai Akana']);
  });

  it.each([
    ['sam ortega', 'Sam Ortega'],
    ['will ortega', 'Will Ortega'],
  ])('ranks more matching words of "%s" first', async (q, display_name) => {
    await createGuide(server, { display_name: 'Ana Ortega', ...TOP_RATED });
    await createGuide(server, { display_name });

    expect(await searchGuideNames(q)).toEqual([display_name, 'Ana Ortega']);
  });

  it('finds nothing when no word matches', async () => {
    await createGuide(server);

    expect(await searchGuideNames('xylophone guide')).toEqual([]);
  });
});
