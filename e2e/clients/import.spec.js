const { test, expect, createGuide, createPackage } = require('../support');
const { openCalendarDate, pickDate } = require('../support/calendar');
const { getDateFromToday } = require('../support/dates');
const { openProfileRow } = require('../support/guideSteps');
const { chooseCsvFile } = require('../support/imports');
const { getButton, pressButton } = require('../support/steps');

const DEPOSIT_DATES = [getDateFromToday(-100), getDateFromToday(-50)];
const SALES_PATH = `/me/sales?from=${getDateFromToday(-200)}&to=${getDateFromToday(1)}`;
const FIXED_DATE = getDateFromToday(3);

/** 60 bookings on consecutive days. Row 14 names an unknown trip, and row 37 has no real date. */
function createSeasonLines() {
  const rows = Array.from({ length: 60 }, (_, index) => {
    const rowNumber = index + 2;
    const trip = rowNumber === 14 ? 'Spey clinic' : 'Morning float';
    const date = rowNumber === 37 ? 'mid July' : getDateFromToday(5 + index);
    const contact = `Angler ${rowNumber},angler${rowNumber}@import.test`;
    return `${contact},${trip},${date},9am,2,$100,$25,${DEPOSIT_DATES[index % 2]}`;
  });
  return ['Guest,Email,Trip,Date,Time,People,Price,Deposit,Paid on', ...rows];
}

test('a guide imports 60 bookings, fixes two rows, finds them and undoes it', async ({
  api,
  app,
  page,
}) => {
  const guide = await createGuide(api, { hasPayouts: false });
  await createPackage(guide);
  await openProfileRow(page, app, guide, 'Clients and import');
  await pressButton(page, 'Import a spreadsheet');
  await chooseCsvFile(page, createSeasonLines());

  await expect(getButton(page, 'Import 58 bookings')).toBeVisible();
  await expect(page.getByText('No package is called “Spey clinic”.')).toBeVisible();
  await pressButton(page, 'Choose, row 14');
  await pressButton(page.getByRole('dialog'), 'Morning float');
  await expect(getButton(page, 'Import 59 bookings')).toBeVisible();
  await pressButton(page, 'Set date, row 37');
  await pickDate(page.getByRole('dialog'), FIXED_DATE);
  await pressButton(page, 'Import 60 bookings');

  await pressButton(page, 'Open Calendar');
  await openCalendarDate(page, FIXED_DATE);
  await expect(page.getByText('Angler 37')).toBeVisible();
  expect((await guide.get(SALES_PATH)).days).toEqual(
    DEPOSIT_DATES.map((date) => ({ local_date: date, currency: 'USD', net_cents: 75000 })),
  );

  await app.openTab('Profile');
  await page.getByRole('button', { name: 'Clients and import' }).click();
  await pressButton(page, 'Import');
  await pressButton(page, 'Undo season.csv');
  await pressButton(page, 'Undo import');
  await expect(page.getByText('Import undone')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('No clients yet')).toBeVisible();
  await pressButton(page, 'Back');
  await app.openTab('Calendar');

  await expect(page.getByText('Angler 37')).toBeHidden();
  expect((await guide.get(SALES_PATH)).days).toEqual([]);
  expect(await api.listMail('angler37@import.test')).toEqual([]);
});
