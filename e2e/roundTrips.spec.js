const { test, expect, createUniqueWord } = require('./support');
const { createBookedOffer } = require('./support/bookingSteps');
const { openCalendarDate } = require('./support/calendar');
const { getButton, pressButton } = require('./support/steps');

/**
 * Leaves every API request unanswered. After `answerOnly(pathPattern)` the matching ones go
 * through, so content that appears needed no other response. Without a pattern none goes through.
 */
async function filterRequests(page, api) {
  let answeredPattern;
  await page.route(`${api.url}/**`, (route) => {
    if (answeredPattern?.test(new URL(route.request().url()).pathname)) return route.continue();
  });
  return function answerOnly(pathPattern) {
    answeredPattern = pathPattern;
  };
}

test('a client’s screens need one request at first, and none on a revisit', async ({
  api,
  app,
  page,
}) => {
  const title = createUniqueWord();
  const { client } = await createBookedOffer(api, { title });
  const answerOnly = await filterRequests(page, api);
  const card = page.getByTestId('package-card').filter({ hasText: title });

  answerOnly(/^\/packages$/);
  await app.open({ as: client });
  await page.getByRole('searchbox').fill(title);
  await card.waitFor();

  for (const isRevisit of [false, true]) {
    answerOnly(isRevisit ? undefined : /^\/packages\/[\w-]+$/);
    await card.click();
    await expect(page.getByText('Pick a time')).toBeVisible();

    answerOnly(isRevisit ? undefined : /\/quote$/);
    await pressButton(page, 'Book now');
    await expect(getButton(page, 'Pay $50.00')).toBeVisible();
    await pressButton(page, 'Back');
    await page.getByText('Party size').waitFor({ state: 'detached' });
    await pressButton(page, 'Back');

    answerOnly(isRevisit ? undefined : /^\/me\/bookings$/);
    await app.openTab('My Trips');
    await pressButton(page, /Confirmed/);
    await expect(page.getByText('Paid $100.00')).toBeVisible();
    await pressButton(page, 'Back');
    await app.openTab('Explore');
  }
});

test('the guest list and a booking need no request after the calendar’s', async ({
  api,
  app,
  page,
}) => {
  const { guide, slot } = await createBookedOffer(api);
  const answerOnly = await filterRequests(page, api);

  answerOnly(/^\/me\/calendar$/);
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await getButton(page, /^Morning float/).waitFor();
  answerOnly(undefined);

  await pressButton(page, /^Morning float/);
  await expect(page.getByRole('checkbox', { name: 'Check in Jo Rivera' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Jo Rivera.*Paid/);
  await expect(page.getByText('Paid $100.00')).toBeVisible();
});
