const { test, captureScreen, createGuide, createPackage } = require('../support');
const { createBookedOffer, openCheckout } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { formatDayLabel } = require('../support/dates');
const { pressButton } = require('../support/steps');
const { createFullOffer, createWaitingClient } = require('../support/waitlists');
const { captureAndCloseSheet, captureFrom, captureSheet, captureWhenVisible } = require('./steps');

async function createFullDayWithAlternative(api) {
  const offer = await createFullOffer(api);
  const colleague = await createGuide(api, { name: 'Sam Whitaker' });
  await createPackage(colleague, { title: 'Wade fishing on the Gallatin' });
  await offer.guide.put(`/guides/${colleague.profile.slug}/endorsement`);
  return offer;
}

test('a client waits for a full departure', async ({ api, app, page }) => {
  const { guide, tripPackage, slot } = await createFullDayWithAlternative(api);
  const client = await api.createUser();
  await app.open({ as: client, mode: 'client', path: `/p/${tripPackage.id}` });
  await page.getByRole('radio', { name: formatDayLabel(slot.local_date), exact: true }).click();
  await page.getByText('Wade fishing on the Gallatin').waitFor();
  await captureFrom(page, page.getByText(/^Guided by/), 'waitlist-full-day');
  await captureSheet(page, /^Join the waitlist/, 'waitlist-join');

  await pressButton(page, 'Tell me if seats free up');
  await page.getByRole('button', { name: /^You’re on the waitlist/ }).waitFor();
  await app.open({ as: client, mode: 'client' });
  await app.openTab('My Trips');
  await captureAndCloseSheet(page, /^Morning float/, 'waitlist-entry');

  await guide.patch(`/slots/${slot.id}`, { capacity: 5 });
  await app.restart();
  await app.openTab('My Trips');
  await captureWhenVisible(page, 'Seats freed up: book now', 'waitlist-my-trips');
});

test('the waitlist on the site', async ({ api, page }) => {
  const { tripPackage, slot } = await createFullDayWithAlternative(api);
  const { token } = await api.createUser();
  await page.context().addCookies([{ name: 'trailhand_session', value: token, url: api.url }]);
  await page.goto(`${api.url}/p/${tripPackage.id}?date=${slot.local_date}`);
  await captureFrom(page, page.getByText('Sold out'), 'waitlist-site-full-day');

  await page.getByRole('link', { name: /^Join the waitlist/ }).click();
  await captureWhenVisible(page, 'Your party', 'waitlist-site-join');
  await pressButton(page, 'Join the waitlist');
  await captureWhenVisible(page, 'Leave the waitlist', 'waitlist-site-joined');
});

test("the guide's view of a waitlist", async ({ api, app, page }) => {
  const { guide, slot } = await createFullOffer(api);
  await createWaitingClient(api, slot, 2);
  await createWaitingClient(api, slot, 3);
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await pressButton(page, /^Morning float/);
  await captureWhenVisible(page, '2 parties on the waitlist', 'waitlist-guest-list');
  await captureSheet(page, /^2 parties/, 'waitlist-parties');
});

test('a departure below its minimum', async ({ api, app, page }) => {
  const offer = await createBookedOffer(api, { capacity: 6, min_guest_count: 4 });
  await app.open({ as: offer.guide });
  await openCalendarDate(page, offer.slot.local_date);
  await captureWhenVisible(page, '2 more needed', 'minimum-calendar');
  await pressButton(page, /^Morning float/);
  await captureWhenVisible(page, 'Run it', 'minimum-guest-list');
  await captureSheet(page, 'Run it', 'minimum-run');
});

test('a minimum before payment', async ({ api, app, page }) => {
  const offer = await createBookedOffer(api, { capacity: 6, min_guest_count: 4 });
  await page.goto(`${api.url}/p/${offer.tripPackage.id}`);
  await captureFrom(page, page.getByText('2 more needed'), 'minimum-site');

  await openCheckout({ page, app }, { ...offer, client: await api.createUser() });
  await page.getByText('2 more needed').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'minimum-checkout');
});
