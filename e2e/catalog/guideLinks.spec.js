const { test, expect, BOZEMAN, createGuide, createPackage } = require('../support');
const { openProfileRow } = require('../support/guideSteps');

test('acceptance: a guide is not offered to endorse themselves', async ({ page, api, app }) => {
  const guide = await createGuide(api, { name: 'Ingrid Quillfeldt' });
  await createGuide(api, { name: 'Oskar Quillfeldt' });
  await openProfileRow(page, app, guide, /^Endorse guides/);

  await page.getByRole('searchbox', { name: 'Search by name or area' }).fill('Quillfeldt');

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Endorse Oskar Quillfeldt');
  await app.restart(`/g/${guide.profile.slug}`);
  await expect(page.getByRole('heading', { name: 'Ingrid Quillfeldt' })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a guide endorses another from their profile', async ({ page, api, app }) => {
  const endorsee = await createGuide(api);
  const endorser = await createGuide(api, { name: 'Sam Whitaker' });
  await app.open({ as: endorser, path: `/g/${endorsee.profile.slug}` });

  await page.getByRole('checkbox', { name: 'Endorse Nora Lindqvist' }).click();

  await expect(page.getByRole('checkbox')).toBeChecked();
  await expect(page.getByText('Endorsed by 1 guide')).toBeVisible();
});

test("acceptance: a shared custom link opens the guide's public profile", async ({
  page,
  api,
  app,
}) => {
  const guide = await createGuide(api);
  await createPackage(guide);
  await openProfileRow(page, app, guide, /^Share link/);
  await page.getByRole('button', { name: 'Share link', exact: true }).click();
  const [sharedUrl] = (await app.systemNotice.textContent()).match(/http\S+/);

  await app.open({ path: new URL(sharedUrl).pathname });

  await expect(page.getByRole('heading', { name: 'Nora Lindqvist' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Morning float' })).toBeVisible();
});

test('a former slug opens the profile in the app', async ({ page, api, app }) => {
  const guide = await createGuide(api);
  const formerSlug = guide.profile.slug;
  await guide.put('/me/guide-profile', { slug: `${formerSlug}-new`, radius_km: 80, ...BOZEMAN });

  await app.open({ path: `/g/${formerSlug}` });

  await expect(page.getByRole('heading', { name: 'Nora Lindqvist' })).toBeVisible();
});

test('a script tag in a bio shows as text on the public page', async ({ page, api }) => {
  const guide = await createGuide(api, { bio: '<script>alert(1)</script>' });

  await page.goto(guide.profile.profile_url);

  await expect(page.getByText('<script>alert(1)</script>')).toBeVisible();
  // The page's own scripts are its structured data and one file.
  await expect(page.locator('script:not([src], [type="application/ld+json"])')).toHaveCount(0);
});
