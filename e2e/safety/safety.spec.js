const { test, expect, createGuide, createPackage } = require('../support');
const { createBookedOffer } = require('../support/bookingSteps');
const { openAccountRow, pressButton } = require('../support/steps');

const OPERATOR_EMAIL = 'operator@trailhand.test';

test('a report of a package reaches the operator', async ({ page, api, app }) => {
  const tripPackage = await createPackage(await createGuide(api));
  await app.open({ as: await api.createUser(), path: `/p/${tripPackage.id}` });
  await pressButton(page, 'Report this trip');

  await page.getByRole('radio', { name: 'Unsafe or illegal' }).click();
  await page.getByRole('textbox', { name: 'Tell us more' }).fill('No life jackets.');
  await pressButton(page, 'Send report');

  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  await expect
    .poll(async () => (await api.listMail(OPERATOR_EMAIL))[0]?.text)
    .toContain('No life jackets.');
});

test.describe('blocking', () => {
  test.use({ hasOwnDatabase: true });

  test('hides a guide’s packages until they are unblocked', async ({ page, api, app }) => {
    const guide = await createGuide(api, { name: 'Rex Hale' });
    await createPackage(guide, { title: 'Canyon scramble' });
    await app.open({ as: await api.createUser() });
    await page.getByText('Canyon scramble').click();
    await pressButton(page, 'Report this trip');

    await page.getByRole('button', { name: 'Block Rex Hale' }).click();
    await pressButton(page, 'Block');
    await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
    await expect(page.getByText('Canyon scramble')).toHaveCount(0);

    await openAccountRow(page, app, 'Blocked people');
    await pressButton(page, 'Unblock Rex Hale');
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
    await pressButton(page, 'Back');
    await app.openTab('Explore');
    await expect(page.getByText('Canyon scramble')).toBeVisible();
  });
});

test('deleting the account signs out and ends its sessions', async ({ page, api, app }) => {
  const client = await api.createUser();
  await app.open({ as: client });
  await openAccountRow(page, app, 'Delete account');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect(client.get('/me')).rejects.toThrow('401');
});

test('an upcoming trip prevents the deletion', async ({ page, api, app }) => {
  const { client } = await createBookedOffer(api);
  await app.open({ as: client });

  await openAccountRow(page, app, 'Delete account');

  await expect(page.getByText('1 upcoming trip or request')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
