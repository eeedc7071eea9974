const { test, captureScreen, createGuide, createPackage, SEED_GUIDE_EMAIL } = require('../support');
const {
  closeSection,
  openPackageEditor,
  openSection,
  pickPhotos,
  savePackage,
} = require('../support/catalog');
const { getButton } = require('../support/steps');
const { captureAndCloseSheet, captureFrom, captureWhenVisible, LONG_TITLE } = require('./steps');

test('Packages and Package Editor', async ({ page, api, app }) => {
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL) });
  await app.openTab('Packages');
  await getButton(page, /Sunrise ridge hike/).waitFor();
  await captureScreen(page, 'packages');

  await openPackageEditor(page, app, 'Emerald Lake by kayak');
  await captureWhenVisible(page, 'Booking and cancellation', 'package-editor');

  await openSection(page, /3 photos/);
  await captureScreen(page, 'package-editor-details');
  await captureAndCloseSheet(page, 'Photo 2', 'package-editor-photo-menu');
  await captureAndCloseSheet(page, /^Duration,/, 'package-editor-duration');
  await closeSection(page);

  await openSection(page, /^Prices/);
  await captureScreen(page, 'package-editor-prices');
  await closeSection(page);

  await openSection(page, /^Schedule/);
  await captureScreen(page, 'package-editor-schedule');
  await captureAndCloseSheet(page, 'Add a start time', 'package-editor-time');
  await closeSection(page);

  await openSection(page, /^Booking and cancellation/);
  await getButton(page, 'Increase Minimum guests').click();
  await captureFrom(page, page.getByText('Minimum guests'), 'package-editor-minimum');
  await closeSection(page);
  await openSection(page, /^Good to know/);
  await captureScreen(page, 'package-editor-good-to-know');
  await closeSection(page);

  await openSection(page, /^Meeting point/);
  await page.getByRole('textbox', { name: 'Place name' }).fill('South dock');
  await captureScreen(page, 'package-editor-meeting-point');
  await closeSection(page);
  await captureAndCloseSheet(page, 'Preview', 'package-editor-preview-unsaved');
  await captureAndCloseSheet(page, 'Save package', 'package-editor-meeting-change');
});

test('Package Editor with a private, seasonal trip', async ({ page, api, app }) => {
  const guide = await createGuide(api);
  const nextYear = Number(guide.profile.today.slice(0, 4)) + 1;
  const season = { valid_from: `${nextYear}-05-01`, valid_to: `${nextYear}-10-31` };
  const tripPackage = await createPackage(guide, {
    title: LONG_TITLE,
    price_cents: 65000,
    pricing_unit: 'group',
    included_guest_count: 2,
    extra_guest_cents: 10000,
    deposit_percent: 50,
    price_options: [{ name: 'Riverside lunch', price_cents: 2500, kind: 'extra' }],
    schedule_rules: [{ weekday: 6, start_time: '08:00', ...season, repeats_yearly: true }],
  });
  await app.open({ as: guide });
  await openPackageEditor(page, app, LONG_TITLE);
  await captureWhenVisible(page, 'No time is open', 'package-editor-private');

  await openSection(page, /^Schedule/);
  await getButton(page, /^Season,/).click();
  await captureScreen(page, 'package-editor-season');
  await closeSection(page);

  await openSection(page, /^Booking and cancellation/);
  await captureScreen(page, 'package-editor-booking');
  await closeSection(page);

  await getButton(page, 'Preview').click();
  await captureFrom(page, page.getByRole('heading', { name: 'Prices' }), 'detail-price-list');
  await captureFrom(page, page.getByText('50% deposit').last(), 'detail-deposit');
  await getButton(page, 'Back').click();

  await openSection(page, /^Prices/);
  await page.getByRole('textbox', { name: 'Price per group' }).fill('700');
  await getButton(page, 'Add an extra').click();
  await page.getByRole('textbox', { name: 'Name of extra 2' }).fill('Waders');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'package-editor-group-prices');
  await getButton(page, 'Remove extra 2').click();
  await closeSection(page);

  await guide.patch(`/packages/${tripPackage.id}`, { price_cents: 68000 });
  await captureAndCloseSheet(page, 'Save package', 'package-editor-conflict');
  await captureAndCloseSheet(page, 'Delete package', 'package-editor-delete');
});

test('Package Editor after a failed upload', async ({ page, api, app }) => {
  const guide = await createGuide(api);
  const { title } = await createPackage(guide);
  await app.open({ as: guide });
  await page.route('**/packages/*/photos?*', (route) => route.abort());
  await openPackageEditor(page, app, title);
  await openSection(page, /No photos/);
  await pickPhotos(page, getButton(page, 'Add photos'), ['wildlife']);
  await getButton(page, 'Photo 1').waitFor();
  await closeSection(page);
  await savePackage(page);

  await getButton(page, /1 photo to retry/).click();
  await openSection(page, /No photos/);
  await captureAndCloseSheet(page, /upload failed/, 'package-editor-upload-failed');
});
