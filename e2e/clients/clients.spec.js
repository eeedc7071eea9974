const { test, expect, createGuide, createPackage, listSlots } = require('../support');
const { pickDate } = require('../support/calendar');
const { getDateFromToday } = require('../support/dates');
const { openProfileRow } = require('../support/guideSteps');
const { getButton, pressButton } = require('../support/steps');

const HANK = { client_name: 'Hank Mercer', client_phone: '+14065550142' };

/** A guide with a past booking for each of `clients`. */
async function createGuideWithClients(api, clients, packageFields) {
  const guide = await createGuide(api);
  const tripPackage = await createPackage(guide, packageFields);
  for (const [index, client] of clients.entries()) {
    await guide.post('/outside-bookings', {
      ...client,
      package_id: tripPackage.id,
      local_date: getDateFromToday(-30 - index),
      local_time: '09:00',
      party_size: 2,
      paid: true,
    });
  }
  return { guide, tripPackage };
}

test('"Book again" adds a booking for the client and shows its day', async ({ api, app, page }) => {
  const { guide, tripPackage } = await createGuideWithClients(api, [HANK]);
  const [slot] = await listSlots(api, tripPackage.id);
  await app.open({ as: guide });
  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('searchbox').fill('0142');
  await page.getByRole('button', { name: /Hank Mercer.*1 trip/ }).click();

  await pressButton(page, 'Book again');
  await pressButton(page, 'Open calendar');
  await pickDate(page.getByRole('dialog'), slot.local_date);
  await pressButton(page, 'Save');

  await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
  await expect(page.getByText('Hank Mercer', { exact: true })).toBeVisible();
  expect((await guide.get('/me/clients')).items).toMatchObject([
    { trip_count: 2, next_trip_date: slot.local_date },
  ]);
});

test('a guide merges two clients and erases the result', async ({ api, app, page }) => {
  const { guide } = await createGuideWithClients(api, [HANK, { ...HANK, client_name: 'H. M.' }]);
  await openProfileRow(page, app, guide, 'Clients and import');
  await page.getByRole('button', { name: /Hank Mercer/ }).click();

  await pressButton(page, 'Merge');
  await pressButton(page, 'Merge clients');
  await expect(page.getByText('$200')).toBeVisible();
  await pressButton(page, 'Edit');
  await page.getByRole('button', { name: /^Erase client/ }).click();
  await getButton(page.getByRole('dialog'), 'Erase client').click();

  await expect(page.getByText('No clients yet')).toBeVisible();
});
