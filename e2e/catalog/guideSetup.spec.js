const { test, expect, BOZEMAN, createEmail, createGuide, signUp } = require('../support');
const { pickPhotos } = require('../support/catalog');
const { openProfileRow } = require('../support/guideSteps');

test.describe('a new guide', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: BOZEMAN.lat, longitude: BOZEMAN.lng },
  });

  test('acceptance: signs up and lands on Guide Setup with empty lists', async ({
    page,
    api,
    app,
  }) => {
    await app.open();
    await expect(page.getByRole('button', { name: 'Browse trips' })).toBeVisible();

    await signUp(page, api, { email: createEmail(), name: 'Robin Ames', role: 'guide' });

    await expect(page.getByRole('heading', { name: 'Guide setup' })).toBeVisible();
    await page.getByRole('button', { name: 'Use my location' }).click();
    await expect(page.getByRole('button', { name: /^Time zone, Denver/ })).toBeVisible();
    await page.getByRole('textbox', { name: 'Custom link' }).fill(`robin-${Date.now()}`);
    await page.getByRole('button', { name: 'Save and continue' }).click();
    await page.getByRole('button', { name: 'Do this later' }).click();
    await expect(page.getByText('1 of 4 done')).toBeVisible();
    await app.openTab('Packages');
    await expect(page.getByRole('heading', { name: 'Add your first trip' })).toBeVisible();
  });
});

test('acceptance: a taken slug shows an error and blocks the save', async ({ page, api, app }) => {
  const [guide, otherGuide] = await Promise.all([createGuide(api), createGuide(api)]);
  await openProfileRow(page, app, guide, 'Edit profile');

  await page.getByRole('textbox', { name: 'Custom link' }).fill(otherGuide.profile.slug);
  await expect(page.getByText('That link is already taken.')).toBeVisible();
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Save profile' }).click();

  expect((await saveResponse).status()).toBe(400);
  await expect(page.getByText('That link is already taken.')).toBeVisible();
  expect((await guide.get('/me/guide-profile')).slug).toBe(guide.profile.slug);
});

test('connects payouts in the web view', async ({ page, api, app }) => {
  await app.open({ as: await createGuide(api, { hasPayouts: false }) });
  await app.openTab('Profile');
  await page.getByRole('button', { name: 'Payouts Not connected' }).click();

  await page.getByRole('button', { name: 'Connect payouts', exact: true }).click();
  await app.webPage.getByRole('button', { name: 'Finish setup' }).click();

  await expect(page.getByText('Payouts are connected')).toBeVisible();
});

test('saves a profile photo', async ({ page, api, app }) => {
  const guide = await createGuide(api);
  await openProfileRow(page, app, guide, 'Edit profile');
  await pickPhotos(page, page.getByRole('button', { name: 'Add photo' }), ['hiking']);
  await page.getByRole('button', { name: 'Change photo' }).waitFor();

  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect((await guide.get('/me/guide-profile')).photo_url).toContain('/photos/');
});

test('saves a link without a scheme as https', async ({ page, api, app }) => {
  const guide = await createGuide(api);
  await openProfileRow(page, app, guide, 'Edit profile');
  await page.getByRole('textbox', { name: 'Instagram page' }).fill('instagram.com/nora');

  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect((await guide.get('/me/guide-profile')).instagram_url).toBe('https://instagram.com/nora');
});
