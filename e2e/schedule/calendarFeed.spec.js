const { test, expect } = require('../support');
const { createBookedOffer } = require('../support/bookingSteps');
const { openProfileRow } = require('../support/guideSteps');

test('a calendar feed lists bookings until it is turned off', async ({ page, api, app }) => {
  const { guide } = await createBookedOffer(api);
  await openProfileRow(page, app, guide, 'Calendar feed');

  await page.getByRole('button', { name: 'Create my private link' }).click();
  const feedUrl = await page.getByText(/bookings\.ics$/).textContent();
  expect(await (await fetch(feedUrl)).text()).toContain('SUMMARY:Jo Rivera (2) · Morning float');

  await page.getByRole('button', { name: 'Turn off the feed' }).click();
  await page.getByRole('button', { name: 'Turn off', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Create my private link' })).toBeVisible();
  expect((await fetch(feedUrl)).status).toBe(404);
});
