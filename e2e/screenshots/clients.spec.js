const { test, captureScreen, createGuide, createPackage, SEED_GUIDE_EMAIL } = require('../support');
const { openProfileRow, openSales } = require('../support/guideSteps');
const { chooseCsvFile, chooseWorkbook } = require('../support/imports');
const { pressButton } = require('../support/steps');
const { captureAndCloseSheet, captureFrom, captureWhenVisible, holdResponses } = require('./steps');

const SEASON_LINES = [
  'Guest,Email,Phone,Trip,Trip date,Time,People,Price,Deposit',
  'Hank Mercer,hank@example.com,406 555 0142,Morning float,07/08/2030,8am,2,$650.00,$325.00',
  'Ana Reyes,,,Spey clinic,07/09/2030,8am,1,200,',
  'Tom Olsen,,,Morning float,mid July,8am,2,650,',
  'Ida Berg,ida at home,,Morning float,07/10/2030,8am,2,650,700',
  'Zoë O’Neil,zoe@example.com,,Morning float,07/11/2030,8am,3,"$1,250.50",',
];

test('Clients', async ({ api, app, page }) => {
  await openProfileRow(page, app, await api.signIn(SEED_GUIDE_EMAIL), 'Clients and import');
  await captureWhenVisible(page, 'Colleen Doyle', 'clients');

  await page.getByRole('searchbox').fill('hank');
  await page.getByRole('button', { name: /Hank Mercer/ }).click();
  await page.getByRole('heading', { name: 'Past' }).waitFor();
  await captureScreen(page, 'clients-client');
  await captureFrom(page, page.getByRole('heading', { name: 'Past' }), 'clients-history');
  await captureAndCloseSheet(page, /^Your private note/, 'clients-note-sheet');
  await captureAndCloseSheet(page, 'Merge', 'clients-merge-sheet');

  await pressButton(page, 'Edit');
  await captureWhenVisible(page, 'Edit client', 'clients-edit');
  await captureAndCloseSheet(page, /^Erase client/, 'clients-erase-sheet');
  await pressButton(page, /^Merge with another/);
  await captureWhenVisible(page, 'Colleen Doyle', 'clients-merge');
});

test('a guide without clients', async ({ api, app, page }) => {
  await openProfileRow(page, app, await createGuide(api), 'Clients and import');
  await captureWhenVisible(page, 'No clients yet', 'clients-empty');
  await pressButton(page, 'Import a spreadsheet');
  await captureWhenVisible(page, 'Bookings need a package', 'import-without-packages');
});

test('Clients in other screens', async ({ api, app, page }) => {
  await openSales(app, await api.signIn(SEED_GUIDE_EMAIL));
  await captureFrom(
    page,
    page.getByRole('heading', { name: 'By channel' }),
    'clients-channel-totals',
  );

  await app.openTab('Calendar');
  await pressButton(page, /^Search/);
  await page.getByRole('searchbox').fill('mercer');
  await captureWhenVisible(page, /\d trips/, 'clients-search');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add booking');
  const nameField = page.getByRole('textbox', { name: /name/i });
  await nameField.fill('merc');
  await page.getByRole('group', { name: 'Your clients' }).waitFor();
  await captureFrom(page, nameField, 'clients-suggestions');
  await pressButton(page, 'More options');
  await page.getByRole('radio', { name: 'Reseller' }).click();
  await pressButton(page, 'Whitefish Lodge');
  await captureScreen(page, 'clients-channel');
});

test('Import', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  await createPackage(guide);
  await app.open({ as: guide });
  await captureFrom(page, page.getByText('Get ready for guests'), 'import-checklist');
  await pressButton(page, /Import them$/);
  await chooseCsvFile(page, ['%PDF-1.7'], 'season.pdf');
  await captureWhenVisible(page, 'We can’t read that file', 'import-refused');

  const releaseResponses = await holdResponses(page, '**/me/imports');
  await chooseCsvFile(page, SEASON_LINES);
  await captureWhenVisible(page, /Uploading|Reading the rows/, 'import-progress');
  releaseResponses();
  await captureWhenVisible(page, 'Which day is 07/08/2030?', 'import-date-order');
  await pressButton(page, /Month first/);
  await captureWhenVisible(page, 'Import 2 bookings', 'import-preview');
  await captureAndCloseSheet(page, /^Client name/, 'import-column-sheet');
  await captureFrom(page, page.getByRole('heading', { name: 'To fix' }), 'import-rows');
  await captureAndCloseSheet(page, 'Choose, row 3', 'import-package-sheet');
  await captureAndCloseSheet(page, 'Set date, row 4', 'import-date-sheet');
  await captureAndCloseSheet(page, 'Fix, row 5', 'import-row-sheet');

  await pressButton(page, 'Import 2 bookings');
  await captureWhenVisible(page, 'Import finished', 'import-result');
  await pressButton(page, 'Back');
  await captureWhenVisible(page, 'Your imports', 'import-history');
  await captureAndCloseSheet(page, 'Undo season.csv', 'import-undo-sheet');
});

test('Import of a workbook with two sheets and no times', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  await createPackage(guide, { schedule_rules: [] });
  const heading = ['Guest', 'Trip', 'Date', 'People'];
  await app.open({ as: guide });
  await pressButton(page, /Import them$/);
  await chooseWorkbook(page, {
    Summer: [heading, ['Hank Mercer', 'Morning float', '2030-07-18', 2]],
    Autumn: [heading, ['Ana Reyes', 'Morning float', '2030-10-19', 1]],
  });

  await captureWhenVisible(page, 'Fix a row to continue', 'import-workbook');
  await captureAndCloseSheet(page, /^Sheet/, 'import-worksheet-sheet');
  await captureAndCloseSheet(page, 'Set time, row 2', 'import-time-sheet');
});
