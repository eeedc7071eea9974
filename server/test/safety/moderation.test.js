import { describe, expect, test } from 'vitest';
import { createBookableSlot, createClient, createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createTwoStarReview, postReport, readGuideProfile, runModerate } from './support.js';

const server = useTestServer();

async function createReportedPackage() {
  const { tripPackage } = await createBookableSlot(server);
  await postReport(await createClient(server), 'package', tripPackage.id).expect(204);
  return tripPackage;
}

async function readProfileStatus(guide) {
  return (await server.api.get(`/guides/${guide.slug}`)).status;
}

describe('reports', () => {
  test('lists an open report with its content', async () => {
    const tripPackage = await createReportedPackage();

    expect(await runModerate(server, 'reports')).toContain(
      `package ${tripPackage.id}: "Emerald Lake by kayak"`,
    );
  });

  test('dismisses a report', async () => {
    await createReportedPackage();
    const [report] = await server.queryRows('SELECT id FROM reports');

    await runModerate(server, 'dismiss', report.id);

    expect(await runModerate(server, 'reports')).toBe('No open reports.\n');
  });

  test('closes the reports of hidden content', async () => {
    const tripPackage = await createReportedPackage();

    await runModerate(server, 'hide', 'package', tripPackage.id);

    expect(await runModerate(server, 'reports')).toBe('No open reports.\n');
  });
});

describe('content', () => {
  test('takes a hidden review out of the rating', async () => {
    const { guide, review } = await createTwoStarReview(server);

    await runModerate(server, 'hide', 'review', review.id);

    expect((await readGuideProfile(server, guide)).rating_count).toBe(0);
  });

  test('returns an unhidden review to the rating', async () => {
    const { guide, review } = await createTwoStarReview(server);
    await runModerate(server, 'hide', 'review', review.id);

    await runModerate(server, 'unhide', 'review', review.id);

    expect(await readGuideProfile(server, guide)).toMatchObject({ rating_avg: 2, rating_count: 1 });
  });

  test('takes a hidden package out of search', async () => {
    const { tripPackage } = await createBookableSlot(server);

    await runModerate(server, 'hide', 'package', tripPackage.id);

    expect((await server.api.get('/packages')).body.items).toEqual([]);
  });

  test('hides a guide by slug', async () => {
    const guide = await createGuide(server);

    await runModerate(server, 'hide', 'guide', guide.slug);

    expect(await readProfileStatus(guide)).toBe(404);
  });
});

describe('accounts', () => {
  test('signs out a suspended guide', async () => {
    const guide = await createGuide(server);

    await runModerate(server, 'suspend', guide.email);

    expect((await guide.api.get('/me')).status).toBe(401);
  });

  test('hides a suspended guide', async () => {
    const guide = await createGuide(server);

    await runModerate(server, 'suspend', guide.email);

    expect(await readProfileStatus(guide)).toBe(404);
  });

  test('shows a restored guide again', async () => {
    const guide = await createGuide(server);
    await runModerate(server, 'suspend', guide.id);

    await runModerate(server, 'restore', guide.id);

    expect(await readProfileStatus(guide)).toBe(200);
  });

  test('keeps a hidden guide hidden when the account is restored', async () => {
    const guide = await createGuide(server);
    await runModerate(server, 'hide', 'guide', guide.id);
    await runModerate(server, 'suspend', guide.id);

    await runModerate(server, 'restore', guide.id);

    expect(await readProfileStatus(guide)).toBe(404);
  });
});

test.each([
  [['hide', 'review', 'abc'], 'review abc was not found'],
  [['hide', 'photo', 'abc'], 'Usage: npm run moderate'],
])('exits with status 1 for %j', async (commandArguments, expectedMessage) => {
  await expect(runModerate(server, ...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
