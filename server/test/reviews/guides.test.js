import { describe, expect, test } from 'vitest';
import { blockUser, createBookableSlot, createClient, createGuide } from '../support/factories.js';
import { addFormerSlug, createReview } from '../support/reviewFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const endorseGuide = (endorser, endorsee) =>
  endorser.api.put(`/guides/${endorsee.slug}/endorsement`);

async function readProfile(viewer, guide) {
  return (await viewer.api.get(`/guides/${guide.slug}`).expect(200)).body;
}

describe('the public profile', () => {
  test('holds the packages, reviews and endorsers', async () => {
    const { guide } = await createReview(server);
    await endorseGuide(await createGuide(server, { display_name: 'Sam Whitaker' }), guide);

    expect(await readProfile(server, guide)).toMatchObject({
      display_name: 'Nora Lind',
      packages: [{ title: 'Emerald Lake by kayak' }],
      reviews: [{ author_name: 'Jo P.', source: 'app' }],
      endorsers: [{ display_name: 'Sam Whitaker' }],
    });
  });

  test('holds no contact details or payout account', async () => {
    const { guide, client } = await createReview(server);

    const profileText = JSON.stringify(await readProfile(server, guide));

    const secrets = [guide.email, guide.phone, guide.payout_account_id, client.email];
    expect(secrets.filter((secret) => profileText.includes(secret))).toEqual([]);
  });

  test.each(['old-name', 'Nora-Lind'])('resolves the slug %s', async (slug) => {
    await addFormerSlug(server, await createGuide(server, { slug: 'nora-lind' }), 'old-name');

    expect((await readProfile(server, { slug })).slug).toBe('nora-lind');
  });

  test('returns 404 for a hidden guide', async () => {
    const guide = await createGuide(server, { hidden_at: server.clock.now() });

    await server.api.get(`/guides/${guide.slug}`).expect(404);
  });

  test('shows a hidden guide their own profile', async () => {
    const guide = await createGuide(server, { hidden_at: server.clock.now() });

    expect((await readProfile(guide, guide)).is_own).toBe(true);
  });

  test('omits the content of a guide whom the viewer blocked', async () => {
    const { guide, client } = await createReview(server);
    await blockUser(server, client, guide);

    expect(await readProfile(client, guide)).toMatchObject({
      is_blocked: true,
      packages: [],
      reviews: [],
    });
  });

  test('offers an endorsement to other guides only', async () => {
    const guide = await createGuide(server);
    const viewers = [server, await createClient(server), guide, await createGuide(server)];

    const profiles = await Promise.all(viewers.map((viewer) => readProfile(viewer, guide)));

    expect(profiles.map((profile) => profile.can_endorse)).toEqual([false, false, false, true]);
  });
});

describe('a viewer whom the guide blocked', () => {
  async function createBlockedViewer() {
    const { guide, tripPackage } = await createBookableSlot(server);
    const viewer = await createGuide(server);
    await blockUser(server, guide, viewer);
    return { guide, tripPackage, viewer };
  }

  test('is offered no trip and no endorsement on the profile', async () => {
    const { guide, viewer } = await createBlockedViewer();

    expect(await readProfile(viewer, guide)).toMatchObject({ packages: [], can_endorse: false });
  });

  test('gets 404 for the guide’s package', async () => {
    const { tripPackage, viewer } = await createBlockedViewer();

    await viewer.api.get(`/packages/${tripPackage.id}`).expect(404);
  });
});

describe('endorsements', () => {
  const createGuides = (count) =>
    Promise.all(Array.from({ length: count }, () => createGuide(server)));

  test('counts a repeated endorsement once', async () => {
    const [endorser, endorsee] = await createGuides(2);
    await endorseGuide(endorser, endorsee);

    const { body } = await endorseGuide(endorser, endorsee).expect(200);

    expect(body).toEqual({ is_endorsed: true, endorsement_count: 1 });
  });

  test('withdraws an endorsement', async () => {
    const [endorser, endorsee] = await createGuides(2);
    await endorseGuide(endorser, endorsee);

    await endorser.api.delete(`/guides/${endorsee.slug}/endorsement`).expect(200);

    expect(await readProfile(endorser, endorsee)).toMatchObject({
      is_endorsed: false,
      endorsement_count: 0,
    });
  });

  test('pages the endorsers past the profile’s ten', async () => {
    const [endorsee, ...endorsers] = await createGuides(12);
    for (const endorser of endorsers) await endorseGuide(endorser, endorsee);
    const path = `/guides/${endorsee.slug}/endorsers`;

    const { body: firstPage } = await server.api.get(path, { limit: 10 });
    const { body: lastPage } = await server.api.get(path, { cursor: firstPage.next_cursor });

    const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(endorsers.map(({ id }) => id).sort());
  });

  test('lets a guide remove an endorsement of their profile', async () => {
    const [endorser, endorsee] = await createGuides(2);
    await endorseGuide(endorser, endorsee);

    await endorsee.api.delete(`/me/endorsers/${endorser.id}`).expect(204);

    expect(await readProfile(server, endorsee)).toMatchObject({
      endorsers: [],
      endorsement_count: 0,
    });
  });

  test('returns 404 to an endorser whom the guide blocked', async () => {
    const [endorser, endorsee] = await createGuides(2);
    await blockUser(server, endorsee, endorser);

    await endorseGuide(endorser, endorsee).expect(404);
  });

  test("refuses the guide's own profile", async () => {
    const guide = await createGuide(server);

    const { body } = await endorseGuide(guide, guide).expect(409);

    expect(body.error.code).toBe('self_endorsement');
  });

  test('refuses a user without a guide profile', async () => {
    await endorseGuide(await createClient(server), await createGuide(server)).expect(403);
  });

  test('counts correctly when four guides endorse each other at once', async () => {
    const guides = await createGuides(4);

    await Promise.all(
      guides.flatMap((endorser) =>
        guides
          .filter((guide) => guide !== endorser)
          .map((endorsee) => endorseGuide(endorser, endorsee).expect(200)),
      ),
    );

    const profiles = await Promise.all(guides.map((guide) => readProfile(server, guide)));
    expect(profiles.map((profile) => profile.endorsement_count)).toEqual([3, 3, 3, 3]);
  });
});
