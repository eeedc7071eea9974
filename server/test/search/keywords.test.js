import { describe, expect, it } from 'vitest';
import { rebuildVocabulary } from '../../src/services/search/search.js';
import { useTestServer } from '../support/server.js';
import { createPackages, searchPackages, searchTitles, WHITEFISH } from './support.js';

const server = useTestServer();

describe.each([
  ['by relevance', {}],
  ['nearest first', WHITEFISH],
])('keyword search %s', (orderName, position) => {
  it.each([
    ['the title', { title: 'Sunset sail' }, 'sunset'],
    ['a keyword', { keywords: ['glacier', 'sup board'] }, 'board'],
    ['the category', { category: 'wildlife' }, 'wildlife'],
    ['the description', { description: 'We stop for huckleberries.' }, 'huckleberries'],
    ['a prefix', { title: 'Snorkeling cove' }, 'snor'],
    ['words in any order', { title: 'Fly fishing' }, 'fishing fly'],
    ['another inflection', { title: 'Ridge hiking' }, 'hikes'],
    ['despite stop words', { title: 'Ridge hiking' }, 'hiking on the ridge'],
    ['regardless of case', { title: 'Sunset sail' }, 'SUNSET'],
    ['without accents', { title: 'Crêperie à Tromsø' }, 'creperie tromso'],
    ['with extra accents', { title: 'Cafe walk' }, 'café'],
    ['a name with an apostrophe', { title: 'O’Brien & Sons' }, "O'Brien & sons"],
    ['a name typed without its apostrophe', { title: "O'Brien's creek" }, 'obrien'],
    ['a word after an elision', { title: "Gorges de l'Ardèche" }, 'ardeche'],
    ['a percentage', { title: '100% powder' }, '100%'],
    ['Cyrillic', { title: 'Рыбалка на Волге' }, 'рыбал'],
    ['Greek', { title: 'Ιστιοπλοΐα στη Νάξο' }, 'ναξο'],
    ['inside Japanese text', { title: '京都の歴史散歩ツアー' }, '歴史散歩'],
    ['one Chinese character', { title: '西湖骑行' }, '湖'],
    ['Korean', { title: '제주도에서 카약' }, '제주'],
    ['Hindi', { title: 'गंगा राफ्टिंग' }, 'राफ्टिंग'],
  ])('matches %s', async (caseName, overrides, q) => {
    const [match] = await createPackages(server, [overrides, { title: 'Unrelated' }]);

    const { items, corrected_q } = await searchPackages(server.api, { q, ...position });

    expect([items.map((item) => item.id), corrected_q]).toEqual([[match.id], null]);
  });

  it.each(['ortega', 'bozeman'])("matches the guide's name or area: %s", async (q) => {
    const guideOverrides = { display_name: 'Sam Ortega', area_name: 'Bozeman' };
    await createPackages(server, [{ title: 'Drift boat' }], guideOverrides);
    await createPackages(server, [{ title: 'Unrelated' }]);

    expect(await searchTitles(server.api, { q, ...position })).toEqual(['Drift boat']);
  });

  it('matches a word that many packages use', async () => {
    await createPackages(server, [{ title: 'Sunset sail' }, { title: 'Unrelated' }]);
    await server.queryRows('UPDATE search_words SET package_count = 10000');

    expect(await searchTitles(server.api, { q: 'sunset', ...position })).toEqual(['Sunset sail']);
  });

  it('matches every completion of a common prefix', async () => {
    const titles = [...'abcdefghijklmnop'].map((letter) => ({ title: `Zo${letter}` }));
    await createPackages(server, titles);

    expect(await searchTitles(server.api, { q: 'zo', ...position })).toHaveLength(16);
  });

  it.each(['"', "'", '\\', '%_', 'a:* | !b', '(', '<->', '🛶', "'; --", 'ʼ', 'x'.repeat(100)])(
    'answers %s without an error',
    async (q) => {
      await createPackages(server, [{}]);

      const response = await server.api.get('/packages', { q, ...position });

      expect(response.status).toBe(200);
    },
  );
});

describe('relevance', () => {
  it('orders an exact title, then a title match, then a description match', async () => {
    const topRated = { app_rating_avg: 5, app_rating_count: 200 };
    await createPackages(server, [{ title: 'Float', description: 'Fly fishing too' }], topRated);
    await createPackages(server, [{ title: 'Fly fishing at dawn' }], topRated);
    await createPackages(server, [{ title: 'Fly Fishing' }]);

    expect(await searchTitles(server.api, { q: 'fly fishing' })).toEqual([
      'Fly Fishing',
      'Fly fishing at dawn',
      'Float',
    ]);
  });

  it('does not count reviews of outside bookings', async () => {
    await createPackages(server, [{ title: 'Outside' }], { rating_avg: 5, rating_count: 300 });
    await createPackages(server, [{ title: 'App' }], { app_rating_avg: 4.5, app_rating_count: 2 });

    expect(await searchTitles(server.api)).toEqual(['App', 'Outside']);
  });

  it('ranks many good reviews above one perfect review', async () => {
    await createPackages(server, [{ title: 'One' }], { app_rating_avg: 5, app_rating_count: 1 });
    await createPackages(server, [{ title: 'Many' }], {
      app_rating_avg: 4.8,
      app_rating_count: 90,
    });

    expect(await searchTitles(server.api)).toEqual(['Many', 'One']);
  });

  it('ranks a guide without payouts last', async () => {
    const unbookable = { payouts_enabled: false, app_rating_avg: 5, app_rating_count: 90 };
    await createPackages(server, [{ title: 'Unbookable' }], unbookable);
    await createPackages(server, [{ title: 'Bookable' }]);

    expect(await searchTitles(server.api)).toEqual(['Bookable', 'Unbookable']);
  });
});

describe('rebuildVocabulary', () => {
  it('counts the packages and the headlines that have a word', async () => {
    await createPackages(server, [{ title: 'Otters' }, { description: 'We look for otters.' }]);

    await rebuildVocabulary(server.context);

    expect(
      await server.queryRows("SELECT * FROM search_words WHERE word = 'otters'"),
    ).toMatchObject([{ package_count: 2, headline_count: 1 }]);
  });
});

describe('misspellings', () => {
  it.each([
    ['kayacking', 'kayaking'],
    ['kayka', 'kayak'],
    ['emrald lake', 'emerald lake'],
  ])('corrects %s to %s and reports it', async (q, expectedText) => {
    await createPackages(server, [{ keywords: ['kayaking'] }]);

    expect(await searchPackages(server.api, { q })).toMatchObject({
      items: [{ title: 'Emerald Lake by kayak' }],
      corrected_q: expectedText,
    });
  });

  it('corrects a misspelling whose stem matches only other packages', async () => {
    await createPackages(server, [{ title: 'Zion walking' }, { title: 'Wales' }]);

    const page = await searchPackages(server.api, { q: 'zion waling' });

    expect(page.corrected_q).toBe('zion walking');
  });

  it('does not replace a word with a different one', async () => {
    await createPackages(server, [{ title: 'Reef diving' }]);

    expect(await searchPackages(server.api, { q: 'skydiving' })).toMatchObject({
      items: [],
      corrected_q: null,
    });
  });

  it('reports no correction when the corrected text has no result', async () => {
    await createPackages(server, [{}]);

    const page = await searchPackages(server.api, { q: 'kayka', category: 'food' });

    expect(page).toMatchObject({ items: [], corrected_q: null });
  });

  it('prefers the more common word after the vocabulary is rebuilt', async () => {
    await createPackages(server, [{ title: 'Biking' }, { title: 'Hiking' }, { title: 'Hiking' }]);

    await rebuildVocabulary(server.context);

    expect((await searchPackages(server.api, { q: 'jiking' })).corrected_q).toBe('hiking');
  });

  it('deletes unused words when the vocabulary is rebuilt', async () => {
    await createPackages(server, [{ title: 'Biking' }]);
    await server.queryRows("UPDATE packages SET title = 'Hiking'");

    await rebuildVocabulary(server.context);

    expect((await searchPackages(server.api, { q: 'biking' })).corrected_q).toBe('hiking');
  });
});
