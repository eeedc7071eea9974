const { test, expect, createGuide, createPackage } = require('../support');
const { openCalendarDate } = require('../support/calendar');
const {
  closeSection,
  fillNewPackage,
  openPackageEditor,
  openSection,
  pickPhotos,
  savePackage,
  selectOption,
} = require('../support/catalog');
const { addDays } = require('../support/dates');
const { getButton, getTapCount, startTapCount } = require('../support/steps');

async function readFirstPackage(guide) {
  return (await guide.get('/me/packages')).items[0];
}

async function openNewPackage(page, api, app) {
  const guide = await createGuide(api);
  await app.open({ as: guide });
  await startTapCount(page);
  await openPackageEditor(page, app);
  return guide;
}

async function openSavedPackage(page, api, app, fields) {
  const guide = await createGuide(api);
  const tripPackage = await createPackage(guide, fields);
  await app.open({ as: guide });
  await openPackageEditor(page, app, tripPackage.title);
  return guide;
}

/** Returns the first Saturday after `today`, whose own slot may have passed. */
function getNextSaturday(today) {
  const daysUntilSaturday = 6 - new Date(today).getUTCDay();
  return addDays(today, daysUntilSaturday || 7);
}

test('acceptance: a Saturday 09:00 rule puts Saturday slots on the calendar', async ({
  page,
  api,
  app,
}) => {
  const guide = await openNewPackage(page, api, app);

  await fillNewPackage(page, { title: 'Saturday paddle' });
  await expect(page.getByRole('radio', { name: 'Instant' })).toBeChecked();
  await savePackage(page);
  expect(await getTapCount(page)).toBe(6);

  await app.openTab('Calendar');
  await openCalendarDate(page, getNextSaturday(guide.profile.today));
  await expect(getButton(page, /Saturday paddle/)).toHaveAccessibleName(/9:00/);
});

test.describe('on a French phone', () => {
  test.use({ locale: 'fr-FR' });

  test('keeps a price with a decimal comma through two saves', async ({ page, api, app }) => {
    const guide = await openNewPackage(page, api, app);
    await page.getByRole('textbox', { name: 'Title' }).fill('Balade en kayak');
    await selectOption(page, 'Category', 'Paddling');
    await selectOption(page, 'Currency', 'EUR');
    await page.getByRole('textbox', { name: 'Price per person' }).fill('42,50');
    await page.getByRole('checkbox', { name: 'samedi' }).click();
    await savePackage(page);
    expect(await readFirstPackage(guide)).toMatchObject({ price_cents: 4250, currency: 'EUR' });

    await getButton(page, /Balade en kayak/).click();
    await openSection(page, /^Prices/);
    await expect(page.getByRole('textbox', { name: 'Price per person' })).toHaveValue('42,50');
    await closeSection(page);
    await savePackage(page);

    expect((await readFirstPackage(guide)).price_cents).toBe(4250);
  });
});

test('uploads the photos that were picked before the first save', async ({ page, api, app }) => {
  const guide = await openNewPackage(page, api, app);
  await pickPhotos(page, getButton(page, 'Add photos'), ['paddling', 'fishing']);
  await fillNewPackage(page);

  await savePackage(page);

  await expect.poll(async () => (await readFirstPackage(guide)).photos.length).toBe(2);
});

test('retries a failed upload after leaving the editor', async ({ page, api, app }) => {
  const guide = await openSavedPackage(page, api, app);
  await page.route('**/packages/*/photos?*', (route) => route.abort());
  await openSection(page, /No photos/);
  await pickPhotos(page, getButton(page, 'Add photos'), ['fishing']);
  await getButton(page, 'Photo 1').waitFor();
  await closeSection(page);
  await savePackage(page);
  await getButton(page, /1 photo to retry/).waitFor();
  await page.unroute('**/packages/*/photos?*');

  await getButton(page, /1 photo to retry/).click();
  await openSection(page, /No photos/);
  await getButton(page, /upload failed/).click();
  await getButton(page, 'Retry upload').click();

  await expect(page.getByText('Cover')).toBeVisible();
  expect((await readFirstPackage(guide)).photos).toHaveLength(1);
});

test('offers no retry for an upload whose response was lost', async ({ page, api, app }) => {
  const guide = await openNewPackage(page, api, app);
  await page.route('**/packages/*/photos?*', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pickPhotos(page, getButton(page, 'Add photos'), ['fishing']);
  await fillNewPackage(page);

  await savePackage(page);

  await page.getByText('A photo didn’t upload').waitFor();
  await expect(page.getByText('1 photo to retry')).toBeHidden();
  expect((await readFirstPackage(guide)).photos).toHaveLength(1);
});

test('reorders photos by dragging', async ({ page, api, app }) => {
  const guide = await openSavedPackage(page, api, app);
  await openSection(page, /No photos/);
  await pickPhotos(page, getButton(page, 'Add photos'), ['fishing', 'hiking']);
  await page.getByText('hold to reorder').waitFor();
  await closeSection(page);
  await savePackage(page);
  await expect.poll(async () => (await readFirstPackage(guide)).photos.length).toBe(2);
  await getButton(page, /Morning float/).click();
  await openSection(page, /2 photos/);
  const [firstPhoto, secondPhoto] = (await readFirstPackage(guide)).photos;
  // The grid ignores a press until it has measured its tiles, and then positions them absolutely.
  await getButton(page, 'Photo 2')
    .locator(
      'xpath=ancestor::*[contains(@style, "position: absolute")][not(.//*[@aria-label="Photo 1"])]',
    )
    .waitFor();
  const targetBox = await getButton(page, 'Photo 1').boundingBox();

  await getButton(page, 'Photo 2').hover();
  await page.mouse.down();
  // The held tile grows when the drag starts.
  await expect
    .poll(async () => (await getButton(page, 'Photo 2').boundingBox()).width)
    .toBeGreaterThan(targetBox.width + 4);
  await page.mouse.move(targetBox.x + 20, targetBox.y + 40, { steps: 10 });
  await page.mouse.up();
  await closeSection(page);
  await savePackage(page);

  await expect
    .poll(async () => (await readFirstPackage(guide)).photos.map(({ id }) => id))
    .toEqual([secondPhoto.id, firstPhoto.id]);
});

test('publishes a private trip with extra guests and a deposit', async ({ page, api, app }) => {
  const guide = await openNewPackage(page, api, app);
  await fillNewPackage(page, { price: '650' });
  await selectOption(page, 'Per', 'Group');

  await openSection(page, /^Prices/);
  await page.getByRole('switch', { name: 'Charge for extra guests' }).click();
  await page.getByRole('textbox', { name: 'Price of each extra guest' }).fill('100');
  await closeSection(page);
  await openSection(page, /^Booking and cancellation/);
  await selectOption(page, 'Paid when booking', '50% deposit');
  await closeSection(page);
  await savePackage(page);

  expect(await readFirstPackage(guide)).toMatchObject({
    price_cents: 65000,
    included_guest_count: 2,
    extra_guest_cents: 10000,
    deposit_percent: 50,
  });
});

test('deletes a package that was never booked', async ({ page, api, app }) => {
  await openSavedPackage(page, api, app);

  await getButton(page, 'Delete package').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Give it a title, a price')).toBeVisible();
});

test('previews a duplicate before it is active', async ({ page, api, app }) => {
  await openSavedPackage(page, api, app, { title: 'Morning float' });

  await getButton(page, 'Duplicate package').click();
  await page.getByText('This package is inactive').waitFor();
  await getButton(page, 'Preview').click();

  await expect(page.getByRole('heading', { name: 'Morning float (copy)' })).toBeVisible();
});
