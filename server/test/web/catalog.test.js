import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createBrowser, readText } from '../support/browser.js';
import { publishPackage } from '../support/catalogFactories.js';
import {
  createBookableSlot,
  createGuide,
  createPackage,
  createSlot,
} from '../support/factories.js';
import { createReview } from '../support/reviewFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const getPage = (path, expectedStatus = 200) =>
  createBrowser(server).get(path).expect(expectedStatus);

function readStructuredData({ text }) {
  return JSON.parse(text.match(/<script type="application\/ld\+json">(.*?)<\/script>/s)[1]);
}

describe('the home page', () => {
  test.each([
    ['q=kayak', true],
    ['q=glacier', false],
    ['category=paddling', true],
    ['category=snow', false],
    ['date=2027-02-06', true],
    ['date=2027-02-07', false],
    ['party_size=4', true],
    ['party_size=5', false],
    ['q=&date=&party_size=', true],
  ])('with ?%s lists the trip: %s', async (query, isListed) => {
    await createBookableSlot(server);

    expect(readText(await getPage(`/?${query}`)).includes('Emerald Lake')).toBe(isListed);
  });

  test('returns 400 with the reason beside an invalid filter', async () => {
    expect(readText(await getPage('/?party_size=0', 400))).toContain('People Enter 1 or more.');
  });

  test('keeps the search text as text', async () => {
    expect((await getPage('/?q="><b>')).text).not.toContain('"><b>');
  });
});

describe("a package's month picker", () => {
  test('opens on the first open day, with its year', async () => {
    const tripPackage = await createPackage(server, await createGuide(server));
    await createSlot(server, tripPackage, { starts_at: '2028-01-15T16:00:00Z' });

    const text = readText(await getPage(`/p/${tripPackage.id}`));

    expect(text).toMatch(/January 2028.*Sat, Jan 15, 2028 · 9:00 AM/);
  });

  test('shows the times of ?date', async () => {
    const { tripPackage } = await createBookableSlot(server);
    await createSlot(server, tripPackage, { starts_at: '2027-03-02T20:00:00Z' });

    const text = readText(await getPage(`/p/${tripPackage.id}?date=2027-03-02`));

    expect(text).toMatch(/March 2027.*1:00 PM 4 seats left/);
  });

  test('leads from an empty month to the next open day', async () => {
    const { tripPackage } = await createBookableSlot(server);

    const text = readText(await getPage(`/p/${tripPackage.id}?month=2027-04`));

    expect(text).toContain('No open times this month. Next open day: Sat, Feb 6');
  });

  test.each(['date=2027-02-30', 'date=2026-12-01', 'month=soon', 'party_size=two'])(
    'ignores ?%s',
    async (query) => {
      const { tripPackage } = await createBookableSlot(server);

      expect(readText(await getPage(`/p/${tripPackage.id}?${query}`))).toContain('Sat, Feb 6 ·');
    },
  );

  test('marks a sold-out time', async () => {
    const { tripPackage } = await createConfirmedBooking(server, { party_size: 4 });

    const text = readText(await getPage(`/p/${tripPackage.id}?date=2027-02-06`));

    expect(text).toContain('9:00 AM Sold out');
  });

  test('offers to ask the guide when no time is open', async () => {
    const tripPackage = await createPackage(server, await createGuide(server));

    expect(readText(await getPage(`/p/${tripPackage.id}`))).toContain('Ask the guide');
  });

  test('counts no seats on a private trip', async () => {
    const { tripPackage } = await createBookableSlot(server, { pricing_unit: 'group' });

    expect(readText(await getPage(`/p/${tripPackage.id}`))).toContain('9:00 AM Available');
  });

  test('gives way to a notice while payouts are off', async () => {
    const guide = await createGuide(server, { payouts_enabled: false });
    const tripPackage = await createPackage(server, guide);

    const text = readText(await getPage(`/p/${tripPackage.id}`));

    expect(text).toContain('Nora Lind isn’t taking online bookings right now');
  });
});

describe("a package's page", () => {
  test('states a cutoff of whole days in days', async () => {
    const { tripPackage } = await createBookableSlot(server, { cancellation_cutoff_hours: 336 });

    expect(readText(await getPage(`/p/${tripPackage.id}`))).toContain('Until 14 days before');
  });

  test('is under 50 kB with daily times, the longest description and three reviews', async () => {
    const guide = await createGuide(server);
    const { id } = await publishPackage(guide, {
      description: 'x'.repeat(5000),
      schedule_rules: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start_time: '13:00' })),
    });
    for (const text of ['a', 'b', 'c'])
      await createReview(server, { guide, text: text.repeat(999) });

    const responses = await Promise.all([getPage(`/p/${id}`), getPage('/assets/site.js')]);

    expect(Buffer.byteLength(responses.map(({ text }) => text).join(''))).toBeLessThan(50_000);
  });

  test("keeps users' text as text in its structured data", async () => {
    const title = '</script><!--"Dawn"';
    const { tripPackage } = await createBookableSlot(server, { title });

    expect(readStructuredData(await getPage(`/p/${tripPackage.id}`))).toMatchObject({
      name: title,
      offers: { price: 50, priceCurrency: 'USD' },
    });
  });

  test('has one canonical URL for every date', async () => {
    const { tripPackage } = await createBookableSlot(server);

    const { text } = await getPage(`/p/${tripPackage.id}?date=2027-02-06`);

    expect(text).toContain(`rel="canonical" href="https://trailhand.test/p/${tripPackage.id}"`);
  });
});

describe("a guide's", () => {
  test('reviews have a page', async () => {
    const guide = await createGuide(server);
    await createReview(server, { guide, text: 'Calm water' });

    expect(readText(await getPage(`/g/${guide.slug}/reviews`))).toContain('Calm water');
  });

  test('poster prints the link', async () => {
    await createGuide(server, { slug: 'nora-lind' });

    expect(readText(await getPage('/g/nora-lind/poster'))).toContain('trailhand.test/g/nora-lind');
  });

  test('QR code is a PNG large enough to print', async () => {
    await createGuide(server, { slug: 'nora-lind' });

    const { format, width } = await sharp((await getPage('/g/nora-lind/qr.png')).body).metadata();

    expect({ format, width }).toEqual({ format: 'png', width: 1184 });
  });
});

test('the sitemap lists the home page, guides and active packages', async () => {
  const { guide, tripPackage } = await createBookableSlot(server);
  await createPackage(server, guide, { active: false });

  const { text } = await getPage('/sitemap.xml');

  expect(text.match(/(?<=<loc>https:\/\/trailhand.test)[^<]+/g).sort()).toEqual([
    '/',
    `/g/${guide.slug}`,
    `/p/${tripPackage.id}`,
  ]);
});
