const { test, expect, createUniqueWord } = require('../support');
const { createBookedOffer } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { getButton, pressButton } = require('../support/steps');

/**
 * Leaves every API request pending, except those whose path matches the pattern last passed to
 * `allowOnly`. Content that appears therefore needed no other response.
 */
async function filterRequests(page, api) {
  let allowedPattern;
  await page.route(`${api.url}/**`, (route) => {
    if (allowedPattern?.test(new URL(route.request().url()).pathname)) return route.continue();
  });
  return {
    allowOnly: (pathPattern) => (allowedPattern = pathPattern),
    allowNone: () => (allowedPattern = undefined),
  };
}

async function openPackageDetail(page, card) {
  await card.click();
  await expect(page.getByText('Pick a time')).toBeVisible();
}

/** Opens Checkout from Package Detail, and returns to Explore. */
async function visitCheckout(page) {
  await pressButton(page, 'Book now');
  await expect(getButton(page, 'Pay $50.00')).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByText('Party size').waitFor({ state: 'detached' });
  await pressButton(page, 'Back');
}

/** Opens the confirmed booking in My Trips, and returns to Explore. */
async function visitBooking(page, app) {
  await app.openTab('My Trips');
  await pressButton(page, /Confirmed/);
  await expect(page.getByText('Paid $100.00')).toBeVisible();
  await pressButton(page, 'Back');
  await app.openTab('Explore');
}

test('a client’s screens need one request at first, and none on a revisit', async ({
  api,
  app,
  page,
}) => {
  const title = createUniqueWord();
  const { client } = await createBookedOffer(api, { title });
  const requestFilter = await filterRequests(page, api);
  const card = page.getByTestId('package-card').filter({ hasText: title });

  requestFilter.allowOnly(/^\/(packages|me\/bookings)$/);
  await app.open({ as: client });
  await page.getByRole('searchbox').fill(title);
  // The unfiltered results can hold the card too, and the search would move it during the click.
  await expect(page.getByTestId('package-card')).toHaveText([new RegExp(title)]);

  requestFilter.allowOnly(/^\/packages\/[\w-]+$/);
  await openPackageDetail(page, card);
  requestFilter.allowOnly(/\/quote$/);
  await visitCheckout(page);

  requestFilter.allowNone();
  await visitBooking(page, app);
  await openPackageDetail(page, card);
  await visitCheckout(page);
  await visitBooking(page, app);
});

test('the guest list and a booking need no request after the calendar’s', async ({
  api,
  app,
  page,
}) => {
  const { guide, slot } = await createBookedOffer(api);
  const requestFilter = await filterRequests(page, api);

  requestFilter.allowOnly(/^\/(me\/calendar\/agenda|slots\/[\w-]+)$/);
  const guestList = page.waitForResponse(`${api.url}/slots/${slot.id}`);
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await guestList;
  await getButton(page, /^Morning float/).waitFor();
  requestFilter.allowNone();

  await pressButton(page, /^Morning float/);
  await expect(page.getByRole('checkbox', { name: 'Check in Jo Rivera' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Jo Rivera.*Paid/);
  await expect(page.getByText('Paid $100.00')).toBeVisible();
});
