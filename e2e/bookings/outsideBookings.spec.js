const {
  test,
  expect,
  createGuide,
  createOutsideBooking,
  createPackage,
  listSlots,
} = require('../support');
const { openCalendarDate, pickDate } = require('../support/calendar');
const { getTapCount, startTapCount } = require('../support/steps');

/** A guide without payouts, whose one package departs daily at 09:00, and one of its slots. */
async function createGuideWithPackage(api) {
  const guide = await createGuide(api, { hasPayouts: false });
  const tripPackage = await createPackage(guide);
  const [slot] = await listSlots(api, tripPackage.id);
  return { guide, tripPackage, slot };
}

async function openForm({ app, page }, { guide, slot }) {
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await startTapCount(page);
  await page.getByRole('button', { name: 'Add booking' }).click();
  await page.getByLabel('Guest name').fill('Eli Moss');
}

async function saveForm(page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

async function readSavedBooking(guide) {
  const { items } = await guide.get('/me/bookings?role=guide&q=Eli');
  expect(items).toHaveLength(1);
  return items[0];
}

test('acceptance: an outside booking is in Calendar and Sales, with no charge', async ({
  api,
  app,
  page,
}) => {
  const fixture = await createGuideWithPackage(api);
  const gatewayPayments = await api.listPayments();
  await openForm({ app, page }, fixture);

  await page.getByRole('button', { name: 'Increase Party size' }).click();
  await page.getByRole('switch', { name: 'Already paid' }).click();
  await saveForm(page);

  await expect(page.getByRole('button', { name: /Eli Moss.*outside/ })).toBeVisible();
  expect(await getTapCount(page)).toBe(4);
  await app.openTab('Sales');
  await expect(page.getByRole('button', { name: /Eli Moss.*Outside.*\$100\.00/ })).toBeVisible();
  expect(await api.listPayments()).toEqual(gatewayPayments);
});

test('a booking takes a departure on another day', async ({ api, app, page }) => {
  const fixture = await createGuideWithPackage(api);
  const [laterSlot] = await listSlots(api, fixture.tripPackage.id, { fromDay: 12 });
  await openForm({ app, page }, fixture);

  await page.getByRole('button', { name: 'Open calendar' }).click();
  await pickDate(page.getByRole('dialog'), laterSlot.local_date);
  await saveForm(page);

  await expect(page.getByText('Booking added')).toBeVisible();
  expect((await readSavedBooking(fixture.guide)).slot_id).toBe(laterSlot.id);
});

test('a booking takes a time that is not in the schedule', async ({ api, app, page }) => {
  const { guide, slot } = await createGuideWithPackage(api);
  await openForm({ app, page }, { guide, slot });

  await page.getByRole('radio', { name: 'Other time' }).click();
  await page.getByRole('button', { name: /^Start time/ }).click();
  await page.getByRole('radio', { name: 'Minute 30' }).click();
  await page.getByRole('button', { name: /^Set 9:30/ }).click();
  await saveForm(page);

  await expect(page.getByText('Booking added')).toBeVisible();
  expect((await readSavedBooking(guide)).local_time).toBe('09:30');
});

test('an overlap is a warning that the guide can accept', async ({ api, app, page }) => {
  const { guide, tripPackage, slot } = await createGuideWithPackage(api);
  await guide.post('/outside-bookings', {
    package_id: tripPackage.id,
    local_date: slot.local_date,
    local_time: '08:00',
    client_name: 'Ana Reyes',
    party_size: 1,
  });
  await openForm({ app, page }, { guide, slot });
  await page.getByRole('radio', { name: /9:00.AM, Overlap/ }).click();
  await saveForm(page);

  await page.getByRole('button', { name: 'Book anyway' }).click();

  await expect(page.getByText('Booking added')).toBeVisible();
  expect((await readSavedBooking(guide)).slot_id).toBe(slot.id);
});

test('editing the party size updates the amount due', async ({ api, app, page }) => {
  const { guide, slot } = await createGuideWithPackage(api);
  await createOutsideBooking(guide, slot, { party_size: 3, paid: false });
  await app.open({ as: guide });
  await app.openTab('Sales');
  await page.getByRole('button', { name: /Eli Moss/ }).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await expect(page.getByRole('radio', { name: /9:00.AM, 4 seats left/ })).toBeChecked();

  await page.getByRole('button', { name: 'Increase Party size' }).click();
  await saveForm(page);

  await expect(page.getByText('Booking saved')).toBeVisible();
  expect(await readSavedBooking(guide)).toMatchObject({ party_size: 4, due_cents: 20000 });
});

test('leaving the form asks before it discards the input', async ({ api, app, page }) => {
  await openForm({ app, page }, await createGuideWithPackage(api));

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Guest name')).toHaveValue('Eli Moss');
});
