import { describe, expect, it } from 'vitest';
import { updateRow } from '../../src/database/rows.js';
import { recomputeGuideRating } from '../../src/queries/reviews/guideRatings.js';
import { createBookableSlot, createGuide, createPackage } from '../support/factories.js';
import { createReview } from '../support/reviewFactories.js';
import { useTestServer } from '../support/server.js';
import { createPackages, searchPackages, searchTitles, WHITEFISH } from './support.js';

const server = useTestServer();

const FACTS = { min_age: 6, difficulty: 'easy', languages: ['en', 'es'] };

describe("a package's facts", () => {
  it('are saved by the guide and read by a visitor', async () => {
    const { guide, tripPackage } = await createBookableSlot(server);

    await guide.api.patch(`/packages/${tripPackage.id}`, FACTS).expect(200);

    expect((await server.api.get(`/packages/${tripPackage.id}`)).body).toMatchObject(FACTS);
  });

  it('are on the trip page', async () => {
    const { tripPackage } = await createBookableSlot(server, { ...FACTS, duration_min: 4320 });

    const { text } = await server.api.get(`/p/${tripPackage.id}`);

    expect(text).toMatch(/>3 days<.*>Ages 6\+<.*>Easy<.*>English, Spanish</s);
  });

  it.each([
    [{ youngest_age: 0 }, ['Unstated']],
    [{ youngest_age: 6 }, ['Family', 'Unstated']],
    [{ difficulty: 'challenging' }, ['Summit']],
    [{ language: 'es' }, ['Family']],
    [{ language: 'en', difficulty: 'easy', ...WHITEFISH }, ['Family']],
    [{ language: 'ja' }, []],
  ])('filter a search for %o', async (query, expectedTitles) => {
    await createPackages(server, [
      { title: 'Family', ...FACTS },
      { title: 'Summit', min_age: 16, difficulty: 'challenging', languages: ['en'] },
      { title: 'Unstated' },
    ]);

    expect((await searchTitles(server.api, query)).toSorted()).toEqual(expectedTitles);
  });
});

describe('the places that a guide serves', () => {
  const PROFILE = { slug: 'nora', radius_km: 50, ...WHITEFISH };

  async function createServingGuide() {
    const guide = await createGuide(server, PROFILE);
    await createPackage(server, guide, { title: 'Float' });
    const served_places = ['Columbia Falls', ' ', 'Polson', 'Polson'];
    await guide.api.put('/me/guide-profile', { ...PROFILE, served_places }).expect(200);
    return guide;
  }

  it('find their packages', async () => {
    await createServingGuide();

    expect(await searchTitles(server.api, { q: 'columbia falls' })).toEqual(['Float']);
  });

  it('find the guide', async () => {
    await createServingGuide();

    const { body } = await server.api.get('/guides', { q: 'columbia' });

    expect(body.items).toMatchObject([{ slug: 'nora' }]);
  });

  it('are on the public page, without blanks or repeats', async () => {
    await createServingGuide();

    expect((await server.api.get('/g/nora')).text).toContain('Columbia Falls, Polson</p>');
  });

  it('are erased with the account', async () => {
    const guide = await createServingGuide();

    await guide.api.delete('/me').expect(204);

    const rows = await server.queryRows('SELECT served_places FROM guide_profiles');
    expect(rows).toEqual([{ served_places: [] }]);
  });

  it('stay when a profile is saved without them', async () => {
    const guide = await createServingGuide();

    const { body } = await guide.api.put('/me/guide-profile', PROFILE);

    expect(body.served_places).toEqual(['Columbia Falls', 'Polson']);
  });
});

describe("a package's rating", () => {
  async function createReviewedPackages() {
    const { guide, tripPackage, review } = await createReview(server, { rating: 5 });
    await createReview(server, { guide, rating: 2 });
    return { guide, tripPackage, review };
  }

  async function readRatings({ id }) {
    const card = (await searchPackages(server.api)).items.find((item) => item.id === id);
    const { body: detail } = await server.api.get(`/packages/${id}`);
    return { card, detail };
  }

  it('is its own once it has a review', async () => {
    const { tripPackage } = await createReviewedPackages();

    const expected = { rating_avg: 5, rating_count: 1 };
    expect(await readRatings(tripPackage)).toMatchObject({ card: expected, detail: expected });
  });

  it("is the guide's until then", async () => {
    const { guide } = await createReviewedPackages();
    const tripPackage = await createPackage(server, guide);

    const expected = { rating_avg: 3.5, rating_count: 2 };
    expect(await readRatings(tripPackage)).toMatchObject({ card: expected, detail: expected });
  });

  async function getPackageReviews({ id }, guidePackage = { id }) {
    const { body: detail } = await server.api.get(`/packages/${guidePackage.id}`);
    return server.api.get(`/guides/${detail.guide.slug}/reviews`, { package_id: id });
  }

  it('leads to its own reviews', async () => {
    const { tripPackage, review } = await createReviewedPackages();

    const { body } = await getPackageReviews(tripPackage);

    expect(body).toMatchObject({
      package_title: tripPackage.title,
      rating_avg: 5,
      rating_count: 1,
      rating_breakdown: [1, 0, 0, 0, 0].map((count) => ({ review_count: count })),
      items: [{ id: review.id }],
    });
  });

  it("leads to the guide's reviews while it is the guide's", async () => {
    const { guide } = await createReviewedPackages();

    const { body } = await getPackageReviews(await createPackage(server, guide));

    expect(body).toMatchObject({ rating_count: 2, items: [{ rating: 2 }, { rating: 5 }] });
  });

  it("returns 404 for its reviews under another guide's slug", async () => {
    const { tripPackage } = await createReviewedPackages();
    const { tripPackage: otherPackage } = await createReview(server);

    const { status } = await getPackageReviews(tripPackage, otherPackage);

    expect(status).toBe(404);
  });

  it('leaves out a hidden review', async () => {
    const { guide, tripPackage, review } = await createReviewedPackages();
    await updateRow(server.database, 'reviews', { id: review.id }, { hidden_at: new Date(0) });

    await recomputeGuideRating(server.database, guide.id);

    const expected = { rating_avg: 2, rating_count: 1 };
    expect(await readRatings(tripPackage)).toMatchObject({ card: expected, detail: expected });
  });
});
