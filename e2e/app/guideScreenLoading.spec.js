const { test, expect, createGuide, createPackage } = require('../support');

/** Each screen opens from `tab` by pressing `button`, and shows `text` once `paths` have loaded. */
const SCREENS = [
  { tab: 'Packages', paths: ['/me/packages'], text: 'Instant' },
  { tab: 'Sales', paths: ['/me/sales'], text: 'No sales on these dates' },
  {
    tab: 'Packages',
    button: 'Morning float',
    paths: ['/packages/', '/currencies'],
    text: 'Booking and cancellation',
  },
  { tab: 'Profile', button: 'Public page', paths: ['/guides/'], text: 'Twelve seasons' },
  { tab: 'Profile', button: 'Reviews & invites', paths: ['/me/reviews'], text: 'No reviews yet' },
  { tab: 'Profile', button: 'Endorse guides', paths: ['/guides?'], text: 'Vouch for guides' },
];

/** From now on, an API request stays pending in the returned array until the test continues it. */
async function interceptRequests(page, api) {
  const routes = [];
  await page.route(`${api.url}/**`, (route) => routes.push(route));
  return routes;
}

for (const { tab, button, paths, text } of SCREENS) {
  test(`${button ?? tab} needs one round trip, and none on a revisit`, async ({
    page,
    api,
    app,
  }) => {
    const guide = await createGuide(api);
    // Endorse shows its hint only above a list of other guides.
    await createGuide(api);
    await createPackage(guide);
    await app.open({ as: guide });
    const content = page.getByText(text).filter({ visible: true });
    const openControl = button
      ? page.getByRole('button', { name: button })
      : page.getByRole('tab', { name: tab });
    const closeControl = button
      ? page.getByRole('button', { name: 'Back' })
      : page.getByRole('tab', { name: 'Calendar' });
    if (button) await app.openTab(tab);
    await openControl.waitFor();
    await page.waitForLoadState('networkidle');
    const routes = await interceptRequests(page, api);
    const isRequested = (path) => routes.some((route) => route.request().url().includes(path));

    await openControl.click();
    await expect.poll(async () => paths.every(isRequested) || content.isVisible()).toBe(true);
    await Promise.all(routes.map((route) => route.continue()));
    await expect(content).toBeVisible();

    await closeControl.click();
    await openControl.click();
    await expect(content).toBeVisible();
  });
}
