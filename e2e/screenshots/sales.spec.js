const {
  test,
  expect,
  captureScreen,
  createBooking,
  createGuide,
  createOutsideBooking,
  createPackage,
  listSlots,
  SEED_GUIDE_EMAIL,
} = require('../support');
const { createOffer } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { openSales } = require('../support/guideSteps');
const { captureFrom, LONG_TITLE } = require('./steps');

/** Two currencies, a long title, and a slot that an unpaid booking overlaps. */
async function createBusyGuide(api) {
  const guide = await createGuide(api, { hasPayouts: false });
  const longPackage = await createPackage(guide, { title: LONG_TITLE, price_cents: 1_250_050 });
  const yenPackage = await createPackage(guide, { currency: 'JPY', price_cents: 8000 });
  const longSlots = await listSlots(api, longPackage.id, { fromDay: 1 });
  const yenSlots = await listSlots(api, yenPackage.id, { fromDay: 1 });
  const party = { client_name: 'Maximiliana Featherstonehaugh-Cholmondeley', party_size: 3 };
  await guide.post('/outside-bookings', { ...party, slot_id: longSlots[0].id, paid: true });
  await guide.post('/outside-bookings', { ...party, slot_id: longSlots[1].id });
  await guide.post('/outside-bookings', { ...party, slot_id: yenSlots[2].id, paid: true });
  return guide;
}

test('Sales', async ({ api, app, page }) => {
  await openSales(app, await api.signIn(SEED_GUIDE_EMAIL));
  await expect(page.getByText('By day')).toBeVisible();
  await captureScreen(page, 'sales');

  await captureFrom(page, page.getByRole('heading', { name: 'Payments' }), 'sales-payments');

  await page.getByRole('button', { name: /^Dates/ }).click();
  await expect(page.getByRole('radio', { name: 'Last year' })).toBeVisible();
  await captureScreen(page, 'sales-range-sheet');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'See all' }).click();
  await expect(page.getByText('Open a booking to record a payment')).toBeVisible();
  await captureScreen(page, 'sales-due');
});

test('Sales with five-figure amounts', async ({ api, app, page }) => {
  const { guide, client, slot } = await createOffer(api, { price_cents: 1_250_050 });
  const booking = await createBooking(client, { slot, amountCents: 2_500_100 });
  await guide.post(`/bookings/${booking.id}/refund`, { amount_cents: 1_250_050 });
  await createOutsideBooking(guide, slot);
  await openSales(app, guide);
  await expect(page.getByText('By day')).toBeVisible();
  await captureScreen(page, 'sales-five-figures');
});

test('Sales with two currencies and long text', async ({ api, app, page }) => {
  await openSales(app, await createBusyGuide(api));
  await page.getByRole('radio', { name: 'USD' }).click();
  await captureScreen(page, 'sales-currencies');

  await app.goOffline();
  await captureFrom(page, page.getByRole('heading', { name: 'Still to collect' }), 'sales-offline');
});

test('Sales while it loads, and after a failure', async ({ api, app, page }) => {
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route('**/me/sales*', (route) => failure.then(() => route.abort()));
  await openSales(app, await createGuide(api));
  await captureScreen(page, 'sales-loading');

  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'sales-error');
});

test('a guide without sales or packages', async ({ api, app, page }) => {
  await openSales(app, await createGuide(api));
  await expect(page.getByText('No sales on these dates')).toBeVisible();
  await captureScreen(page, 'sales-empty');

  await page.getByRole('button', { name: 'Add a booking' }).click();
  await expect(page.getByText('Create a package first')).toBeVisible();
  await captureScreen(page, 'outside-booking-no-packages');
});

test('Add Outside Booking', async ({ api, app, page }) => {
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL) });
  await page.getByRole('button', { name: 'Add booking' }).click();
  await page
    .getByRole('radio', { name: /^\w+day, /, disabled: false })
    .nth(1)
    .click();
  // On some weekdays every departure overlaps a seeded booking, and none is preselected.
  await page
    .getByRole('radio', { name: /^\d+:\d\d/, disabled: false })
    .first()
    .click();
  await captureScreen(page, 'outside-booking');

  await page.getByLabel('Guest name').fill('Eli Moss');
  await page.getByLabel('Email').fill('eli');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Enter an email like').scrollIntoViewIfNeeded();
  await captureScreen(page, 'outside-booking-field-error');

  await page.getByRole('radio', { name: 'Other time' }).click();
  await captureScreen(page, 'outside-booking-other-time');
});

test('editing an outside booking', async ({ api, app, page }) => {
  await openSales(app, await createBusyGuide(api));
  await page.getByRole('button', { name: /Outside.*\$37,501/ }).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await expect(page.getByRole('radio', { name: /9:00.AM/ })).toBeChecked();
  await captureScreen(page, 'outside-booking-edit');

  await page.getByRole('button', { name: 'Decrease Party size' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('is already paid')).toBeVisible();
  await captureScreen(page, 'outside-booking-refused');
});

test('a booking for a given slot, and the overlap warning', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  const { id: packageId } = await createPackage(guide);
  const [{ local_date: localDate }] = await listSlots(api, packageId);
  const booking = {
    package_id: packageId,
    local_date: localDate,
    client_name: 'Ana',
    party_size: 1,
  };
  await guide.post('/outside-bookings', { ...booking, local_time: '09:00' });
  await guide.post('/outside-bookings', {
    ...booking,
    local_time: '11:00',
    ignore_conflicts: true,
  });
  await app.open({ as: guide });
  await openCalendarDate(page, localDate);
  await page
    .getByRole('button', { name: /9:00.AM/ })
    .first()
    .click();
  await page.getByRole('button', { name: /walk-up/ }).click();
  await page.getByLabel('Guest name').fill('Eli Moss');
  await captureScreen(page, 'outside-booking-fixed-slot');

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Book anyway' })).toBeVisible();
  await captureScreen(page, 'outside-booking-overlap');
});
