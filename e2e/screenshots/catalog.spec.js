const { test, captureScreen, createGuide, createPackage, SEED_GUIDE_EMAIL } = require('../support');
const { openProfileRow } = require('../support/guideSteps');
const { getButton } = require('../support/steps');
const { captureAndCloseSheet, captureFrom, closeSheet } = require('./steps');

async function openGuideSetup(page, api, app, storage) {
  const user = await api.createUser({ name: 'Robin Ames', roles: ['guide'] });
  await app.open({ as: user, mode: 'guide', storage });
  await app.openTab('Profile');
  await captureScreen(page, 'profile-without-setup');
  await getButton(page, 'Start guide setup').click();
}

test('Guide Setup and Payouts', async ({ page, api, app }) => {
  await openGuideSetup(page, api, app);
  await captureScreen(page, 'guide-setup');

  await getButton(page, 'Save and continue').click();
  await page.getByText('Set a pin so that').waitFor();
  await captureScreen(page, 'guide-setup-pin-error');
  await captureAndCloseSheet(page, 'Enter coordinates', 'guide-setup-coordinates');

  await page.getByRole('img', { name: 'Map for Area pin' }).click({ position: { x: 60, y: 90 } });
  await page.getByRole('textbox', { name: 'Custom link' }).fill('nora-lind');
  await page.getByText('already taken').waitFor();
  await captureFrom(page, page.getByText('Area name'), 'guide-setup-area');
  await captureFrom(page, page.getByText('Custom link', { exact: true }), 'guide-setup-slug-taken');
  await captureAndCloseSheet(page, /^Time zone,/, 'guide-setup-time-zone');

  await page
    .getByRole('textbox', { name: 'Custom link' })
    .fill(`robin-ames-${page.viewportSize().width}`);
  await getButton(page, 'Save and continue').click();
  await getButton(page, 'Do this later').waitFor();
  await captureScreen(page, 'payouts-not-started');

  await getButton(page, 'Connect payouts').click();
  await app.webPage.getByRole('button', { name: 'Finish setup' }).waitFor();
  await captureScreen(page, 'payouts-provider-page');

  await app.webPage.getByRole('button', { name: 'Finish setup' }).click();
  await page.getByText('Payouts are connected').waitFor();
  await captureScreen(page, 'payouts-connected');
});

test('Guide Setup without the map', async ({ page, api, app }) => {
  await openGuideSetup(page, api, app, { 'preview.isMapAvailable': 'false' });
  await captureFrom(page, page.getByText('Where you guide').last(), 'guide-setup-without-map');
});

for (const status of ['incomplete', 'unavailable']) {
  test(`Payouts with the status ${status}`, async ({ page, api, app }) => {
    const guide = await createGuide(api, { hasPayouts: false });
    await page.route('**/me/guide-profile', async (route) =>
      route.fulfill({
        response: await route.fetch(),
        json: { ...guide.profile, payout_status: status },
      }),
    );
    await openProfileRow(page, app, guide, /^Payouts/);
    await page.getByText('payment provider').first().waitFor();
    await captureScreen(page, `payouts-${status}`);
  });
}

test('Profile and Edit Profile', async ({ page, api, app }) => {
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL) });
  await app.openTab('Profile');
  await page.getByText('Connected').waitFor();
  await captureScreen(page, 'profile');

  await getButton(page, /Edit profile/).click();
  await captureScreen(page, 'edit-profile');
  await captureFrom(page, page.getByText('Where you guide'), 'edit-profile-area');
  await captureFrom(page, page.getByRole('heading', { name: 'Your link' }), 'edit-profile-links');

  await getButton(page, /^Time zone,/).click();
  await page.getByLabel('Search by city or region').fill('Hawaii');
  await page.getByRole('radio', { name: /Honolulu/ }).waitFor();
  await captureScreen(page, 'edit-profile-time-zone-search');
  await closeSheet(page);

  await getButton(page, 'Enter coordinates').click();
  await page.getByLabel('Latitude and longitude').fill('21.31, -157.86');
  await getButton(page, 'Set pin').click();
  await getButton(page, /^Time zone, Honolulu/).waitFor();
  await captureAndCloseSheet(page, 'Save profile', 'edit-profile-area-move');
});

test('Packages of a new guide', async ({ page, api, app }) => {
  const guide = await createGuide(api, { hasPayouts: false });
  await app.open({ as: guide });
  await page.getByText('Get ready for guests').waitFor();
  await captureScreen(page, 'setup-checklist');

  await app.openTab('Packages');
  await getButton(page, 'New package').waitFor();
  await captureScreen(page, 'packages-empty');

  await getButton(page, 'New package').click();
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await captureScreen(page, 'package-editor-new');
  await getButton(page, 'Save package').click();
  await page.getByText('Give your trip a title.').waitFor();
  await captureScreen(page, 'package-editor-errors');
  await captureAndCloseSheet(page, /^Category,/, 'package-editor-category');

  await createPackage(guide, {
    title: 'Three days on the Smith River with camp cooking, canyon walls and wild brown trout',
  });
  await createPackage(guide, { title: 'Winter ice fishing', category: 'snow', active: false });
  await app.restart();
  await app.openTab('Packages');
  await page.getByText('Needs payouts').waitFor();
  await captureScreen(page, 'packages-unbookable');

  await app.goOffline();
  await captureScreen(page, 'packages-offline');
});
