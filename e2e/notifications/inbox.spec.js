const { test, expect } = require('../support');
const { createBookedOffer } = require('../support/bookingSteps');
const { DAY_SECONDS } = require('../support/dates');

const getInboxTab = (page) => page.getByRole('tab', { name: /^Inbox/ });

test('a notification opens its booking and leaves the badge', async ({ page, api, app }) => {
  const { client, guide, booking } = await createBookedOffer(api, { booking_mode: 'request' });
  await guide.post(`/bookings/${booking.id}/approve`, {});
  await app.open({ as: client });
  await expect(getInboxTab(page)).toContainText('1');
  await app.openTab('Inbox');

  await page.getByRole('button', { name: 'Unread. Your trip is confirmed' }).click();

  await expect(page.getByText(booking.reference)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getInboxTab(page)).toHaveText('Inbox');
});

test('Mark all read clears the badge', async ({ page, api, app }) => {
  const { guide } = await createBookedOffer(api);
  await app.open({ as: guide });
  await expect(getInboxTab(page)).toContainText('1');
  await app.openTab('Inbox');

  await page.getByRole('button', { name: 'Mark all read' }).click();

  await expect(page.getByRole('button', { name: /^New booking from Jo Rivera/ })).toBeVisible();
  await expect(getInboxTab(page)).toHaveText('Inbox');
});

test('a review prompt opens the review form', async ({ page, api, app }) => {
  const { client } = await createBookedOffer(api);
  await api.advanceClock(7 * DAY_SECONDS);
  await app.open({ as: client });
  await app.openTab('Inbox');

  await page.getByRole('button', { name: 'How was your trip?' }).click();

  await expect(page.getByRole('radio', { name: /5 stars/ })).toBeVisible();
});

test('allowing pushes registers the device', async ({ page, api, app }) => {
  await app.open({ as: await api.createUser() });
  await app.openTab('Inbox');
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/me/device-token') && response.request().postData(),
  );

  await page.getByRole('button', { name: 'Notify me' }).click();

  expect((await registration).status()).toBe(204);
});

test('the list works after the push permission is refused', async ({ page, api, app }) => {
  const { client } = await createBookedOffer(api);
  await app.open({ as: client, storage: { 'preview.pushAnswer': 'blocked' } });
  await app.openTab('Inbox');

  await page.getByRole('button', { name: 'Notify me' }).click();

  await expect(page.getByText('Notifications are off.')).toBeVisible();
  await expect(page.getByText('Your trip is confirmed')).toBeVisible();
});

test('a push tap opens the Inbox from a stack screen', async ({ page, api, app }) => {
  const { guide } = await createBookedOffer(api);
  await app.open({ as: guide, path: `/g/${guide.profile.slug}` });

  await page.evaluate(() => window.dispatchEvent(new Event('preview:pushTap')));

  await expect(page.getByText('New booking from Jo Rivera')).toBeVisible();
});
