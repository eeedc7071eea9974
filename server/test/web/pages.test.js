import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createBookableSlot, createGuide } from '../support/factories.js';
import {
  addFormerSlug,
  createPhoneInvite,
  createReview,
  redeemInvite,
} from '../support/reviewFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer({
  OPERATOR_EMAIL: 'help@trailhand.test',
  APP_STORE_URL: 'https://store.trailhand.test/ios',
  APPLE_APP_ID: 'ABCDE12345.com.trailhand.app',
  ANDROID_PACKAGE: 'com.trailhand.app',
  ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD',
});

const MARKUP = '"><script>alert(1)</script>';

async function readPage(path, expectedStatus = 200) {
  return (await server.api.get(path).expect(expectedStatus).expect('Content-Type', /html/)).text;
}

describe("a guide's page", () => {
  test.each([
    ['Open Graph tags', '<meta property="og:title" content="Nora Lind">'],
    ['the app link', 'href="trailhand://g/nora-lind"'],
    ['the store link', 'href="https://store.trailhand.test/ios"'],
  ])('has %s', async (description, expectedMarkup) => {
    await createGuide(server, { slug: 'nora-lind' });

    expect(await readPage('/g/nora-lind')).toContain(expectedMarkup);
  });

  test("escapes users' text", async () => {
    const guide = await createGuide(server, {
      bio: MARKUP,
      display_name: MARKUP,
      area_name: MARKUP,
    });
    await createReview(server, { guide, text: MARKUP });

    expect(await readPage(`/g/${guide.slug}`)).not.toContain('<script>');
  });

  test.each(['old-name', 'NORA-LIND'])('redirects the slug %s', async (slug) => {
    await addFormerSlug(server, await createGuide(server, { slug: 'nora-lind' }), 'old-name');

    await server.api.get(`/g/${slug}`).expect(301).expect('Location', '/g/nora-lind');
  });
});

describe("a package's page", () => {
  test("shows the price and the next time in the guide's zone", async () => {
    const { tripPackage } = await createBookableSlot(server);

    expect(await readPage(`/p/${tripPackage.id}`)).toMatch(
      /9:00\sAM.*Mountain Time.*\$50.*Sat, Feb\s6/s,
    );
  });

  test("shows the category's cover when there is no photo", async () => {
    const { tripPackage } = await createBookableSlot(server);

    expect(await readPage(`/p/${tripPackage.id}`)).toContain('/assets/covers/paddling.jpg');
  });

  test("has a file for the category's cover", async () => {
    await server.api.get('/assets/covers/paddling.jpg').expect(200);
  });

  test("escapes users' text", async () => {
    const { tripPackage } = await createBookableSlot(server, {
      title: MARKUP,
      description: MARKUP,
    });

    expect(await readPage(`/p/${tripPackage.id}`)).not.toContain('<script>');
  });
});

describe("an invite's page", () => {
  test('opens a valid invite in the app', async () => {
    const { token } = await createPhoneInvite(server);

    expect(await readPage(`/r/${token}`)).toContain(`href="trailhand://r/${token}"`);
  });

  test('says that an invite is used', async () => {
    const { client, token } = await createPhoneInvite(server);
    await redeemInvite(client, token);

    expect(await readPage(`/r/${token}`)).toContain('This link has been used');
  });

  test('says that an invite is expired', async () => {
    const { token } = await createPhoneInvite(server);
    server.clock.advance(14 * DAY_MS);

    expect(await readPage(`/r/${token}`)).toContain('This link has expired');
  });

  test('says that an invite is unknown', async () => {
    expect(await readPage('/r/unknown', 404)).toContain('We don’t know this link');
  });
});

describe('other pages', () => {
  test("a booking's page shows nothing about the booking", async () => {
    const { booking } = await createConfirmedBooking(server);

    expect(await readPage(`/b/${booking.id}`)).not.toMatch(/Jo Park|Nora Lind|Emerald Lake/);
  });

  test.each(['/privacy', '/terms', '/support'])("%s has the operator's email", async (path) => {
    expect(await readPage(path)).toContain('mailto:help@trailhand.test');
  });

  test.each(['/payment-return', '/payout-return'])('%s leads back to the app', async (path) => {
    expect(await readPage(path)).toContain('href="trailhand://');
  });

  test.each([
    '/g/nobody',
    '/g/%E0%A4%A',
    '/p/1',
    '/b/1',
    '/p/00000000-0000-4000-8000-000000000000',
  ])('%s gives the 404 page', async (path) => {
    expect(await readPage(path, 404)).toContain('We can’t find that page');
  });

  test('an unknown path gives a browser the 404 page', async () => {
    await server.api.get('/missing').accept('text/html').expect(404).expect('Content-Type', /html/);
  });

  test('an unknown path gives an API client the JSON error', async () => {
    await server.api.get('/missing').expect(404).expect('Content-Type', /json/);
  });
});

describe('association files', () => {
  test('names the iOS app and its paths', async () => {
    const { body } = await server.api.get('/.well-known/apple-app-site-association').expect(200);

    expect(body.applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.com.trailhand.app'],
        components: [{ '/': '/g/*' }, { '/': '/p/*' }, { '/': '/r/*' }, { '/': '/b/*' }],
      },
    ]);
  });

  test('names the Android app and its certificates', async () => {
    const { body } = await server.api.get('/.well-known/assetlinks.json').expect(200);

    expect(body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'com.trailhand.app',
      sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
    });
  });
});
