import { describe, expect, test } from 'vitest';
import { buildProfileInput } from '../support/catalogFactories.js';
import { createClient, createGuide, createPackage } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function saveProfile(user, overrides) {
  return user.api.put('/me/guide-profile', buildProfileInput(overrides));
}

async function saveNewProfile(overrides) {
  return saveProfile(await createClient(server), overrides);
}

describe('saving', () => {
  test('adds the guide role', async () => {
    const user = await createClient(server);

    await saveProfile(user).expect(200);

    const { body } = await user.api.get('/me');
    expect(body).toMatchObject({ roles: ['client', 'guide'], has_guide_profile: true });
  });

  test('keeps the stored value of an absent field', async () => {
    const guide = await createGuide(server, { bio: 'Hello', website_url: 'https://example.com/' });

    const { body } = await saveProfile(guide);

    expect(body).toMatchObject({
      bio: 'Hello',
      website_url: 'https://example.com/',
      phone: '+14065550100',
    });
  });

  test('returns 400 for a bio of 2,001 characters', async () => {
    const { status, body } = await saveNewProfile({ bio: 'a'.repeat(2001) });

    expect(status).toBe(400);
    expect(body.error.fields.bio).toMatchObject({ code: 'too_long', limit: 2000 });
  });

  test('returns 403 when a client reads the guide profile', async () => {
    const client = await createClient(server);

    const { body } = await client.api.get('/me/guide-profile').expect(403);

    expect(body.error.code).toBe('guide_profile_required');
  });
});

describe('slug', () => {
  test('is stored in lower case', async () => {
    const { body } = await saveNewProfile({ slug: ' Nora-Lind ' });

    expect(body.profile_url).toBe('https://trailhand.test/g/nora-lind');
  });

  test.each(['auth', 'api', 'admin', 'trailhand'])('refuses the reserved word %s', async (slug) => {
    const { body } = await saveNewProfile({ slug });

    expect(body.error.fields.slug.code).toBe('slug_reserved');
  });

  test.each(['ab', 'a'.repeat(31), 'nora lind', 'zoë'])('refuses the form of %s', async (slug) => {
    const { body } = await saveNewProfile({ slug });

    expect(body.error.fields.slug.code).toBe('slug_invalid');
  });

  test('goes to one of several guides who claim it at once', async () => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => saveNewProfile()));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test('stays reserved after its guide renames it', async () => {
    await saveProfile(await createGuide(server, { slug: 'former' }), { slug: 'current' });

    const { body } = await saveNewProfile({ slug: 'former' });

    expect(body.error.fields.slug.code).toBe('slug_taken');
  });

  test('can be taken back by its former guide', async () => {
    const guide = await createGuide(server, { slug: 'former' });
    await saveProfile(guide, { slug: 'current' });

    const { body } = await saveProfile(guide, { slug: 'former' });

    expect(body.slug).toBe('former');
  });

  test("is reported as taken by the check when it is another guide's", async () => {
    await createGuide(server, { slug: 'nora-lind' });
    const user = await createClient(server);

    const { body } = await user.api.get('/slug-availability', { slug: 'Nora-Lind' });

    expect(body).toMatchObject({ is_available: false, reason: 'slug_taken' });
  });
});

describe('links', () => {
  test.each([
    ['instagram_url', 'instagram.com/nora', 'https://instagram.com/nora'],
    ['facebook_url', 'HTTPS://M.Facebook.com/nora', 'https://m.facebook.com/nora'],
    ['website_url', 'example.com:8443/trips', 'https://example.com:8443/trips'],
    ['website_url', '', null],
  ])('stores %s "%s" as %s', async (field, link, expectedUrl) => {
    const { body } = await saveNewProfile({ [field]: link });

    expect(body[field]).toBe(expectedUrl);
  });

  test.each([
    ['website_url', 'http://example.com', 'link_not_https'],
    ['website_url', 'javascript:alert(1)', 'link_invalid'],
    ['website_url', 'my site', 'link_invalid'],
    ['instagram_url', 'https://instagram.com@example.com', 'link_invalid'],
    ['instagram_url', 'instagram.com.example.com/nora', 'instagram_url_wrong_domain'],
    ['facebook_url', 'notfacebook.com/nora', 'facebook_url_wrong_domain'],
  ])('refuses %s "%s" with %s', async (field, link, expectedCode) => {
    const { body } = await saveNewProfile({ [field]: link });

    expect(body.error.fields[field].code).toBe(expectedCode);
  });
});

describe('time zone', () => {
  test('derives from the pin, and gives the local date', async () => {
    const { body } = await saveNewProfile({ lat: -36.85, lng: 174.76 });

    expect(body).toMatchObject({ time_zone: 'Pacific/Auckland', today: '2027-02-02' });
  });

  test('keeps a chosen zone while the pin stays in its zone', async () => {
    const guide = await createGuide(server, { time_zone: 'America/Phoenix' });

    const { body } = await saveProfile(guide, { lat: 45.68, lng: -111.04 });

    expect(body.time_zone).toBe('America/Phoenix');
  });

  test('is looked up for a pin in another zone', async () => {
    const guide = await createGuide(server);

    const { body } = await guide.api.get('/time-zones/lookup', { lat: 38.71, lng: -9.13 });

    expect(body.time_zone).toBe('Europe/Lisbon');
  });

  test.each(['Mars/Olympus', 'CET', 'UTC+3', 'posix/Europe/Paris'])('refuses %s', async (name) => {
    const { body } = await saveNewProfile({ time_zone: name });

    expect(body.error.fields.time_zone.code).toBe('time_zone_unknown');
  });

  test('can be chosen from a list', async () => {
    const user = await createClient(server);

    const { body } = await user.api.get('/time-zones');

    expect(body.items).toEqual(expect.arrayContaining(['America/Denver', 'Asia/Kolkata']));
  });
});

test('the checklist shows the completed steps', async () => {
  const guide = await createGuide(server, { payouts_enabled: false });
  await createPackage(server, guide);
  await guide.api.put('/me/guide-profile/link-shared').expect(204);

  const { body } = await guide.api.get('/me/guide-profile');

  expect(body.checklist).toEqual({
    has_profile: true,
    has_package: true,
    has_payouts: false,
    has_shared_link: true,
  });
});
