import { describe, expect, test } from 'vitest';
import { cancelAsGuide } from '../support/bookingActions.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createBrowser, readText } from '../support/browser.js';
import { createBookableSlot, createClient } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function createFullSlot() {
  const fixture = await createConfirmedBooking(server, { party_size: 4 });
  const browser = createBrowser(server, await createClient(server));
  return { ...fixture, browser, waitlistPath: `/waitlist/${fixture.slot.id}` };
}

const openDay = ({ tripPackage }) =>
  createBrowser(server).open(`/p/${tripPackage.id}?date=2027-02-06`);

describe("a trip's page", () => {
  test('links a full time to its waitlist', async () => {
    const fixture = await createFullSlot();

    expect((await openDay(fixture)).text).toContain(`href="${fixture.waitlistPath}"`);
  });

  test("offers endorsed guides' trips on a full day", async () => {
    const fixture = await createFullSlot();
    const { guide } = await createBookableSlot(server, { title: 'Ridge hike' });
    await fixture.guide.api.put(`/guides/${guide.slug}/endorsement`);

    expect(readText(await openDay(fixture))).toContain('Ridge hike');
  });

  test('says how many more guests a time needs', async () => {
    const packageOverrides = { capacity: 6, min_guest_count: 4 };

    const page = await openDay(await createConfirmedBooking(server, { packageOverrides }));

    expect(readText(page)).toContain('Runs with 4, 2 more needed');
  });
});

test('checkout says how many more guests the time needs', async () => {
  const { slot } = await createBookableSlot(server, { min_guest_count: 4 });

  const page = await createBrowser(server).open(`/book/${slot.id}`);

  expect(readText(page)).toContain('Runs with 4, 4 more needed');
});

describe('/waitlist/:id', () => {
  test('sends a visitor to sign in', async () => {
    const { waitlistPath } = await createFullSlot();

    expect((await createBrowser(server).open(waitlistPath)).path).toMatch(/^\/sign-in\?/);
  });

  test('adds the trip to My trips', async () => {
    const { browser, waitlistPath } = await createFullSlot();

    await browser.submit(waitlistPath, { party_size: '2' });

    expect(readText(await browser.open('/trips'))).toContain('2 people On the waitlist');
  });

  test('leads to checkout once the party fits', async () => {
    const fixture = await createFullSlot();
    await fixture.browser.submit(fixture.waitlistPath, { party_size: '2' });
    await cancelAsGuide(fixture);

    const page = await fixture.browser.open(fixture.waitlistPath);

    expect(page.text).toContain(`href="/book/${fixture.slot.id}?party_size=2"`);
  });

  test('lets the client leave', async () => {
    const { browser, waitlistPath } = await createFullSlot();
    await browser.submit(waitlistPath, { party_size: '2' });

    await browser.submit(waitlistPath, { intent: 'leave' });

    expect(readText(await browser.open('/trips'))).toContain('No trips yet');
  });
});
