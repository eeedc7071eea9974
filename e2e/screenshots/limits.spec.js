const {
  test,
  captureScreen,
  createGuide,
  createOutsideBooking,
  createPackage,
  createUniqueWord,
  listSlots,
} = require('../support');
const { openBooking } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');

const NEW_ADDRESS_LIMIT = 20;

test('a guest past the limit on new addresses', async ({ api, app, page }) => {
  const guide = await createGuide(api, { hasPayouts: false });
  const tripPackage = await createPackage(guide, { capacity: NEW_ADDRESS_LIMIT });
  const [slot, otherSlot] = await listSlots(api, tripPackage.id, { fromDay: 2 });
  for (let index = 0; index < NEW_ADDRESS_LIMIT; index += 1) {
    const fields = { client_name: 'Ana Reyes', client_email: `${createUniqueWord()}@example.com` };
    await createOutsideBooking(guide, otherSlot, fields);
  }
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await page.getByRole('button', { name: 'Add booking' }).first().click();
  await page.getByLabel('Guest name').fill('Eli Moss');
  await page.getByLabel('Email').fill('eli.moss@example.com');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText(/Eli Moss wasn’t emailed/).waitFor();
  await captureScreen(page, 'outside-booking-not-emailed');

  const { items } = await guide.get('/me/bookings?role=guide&q=Eli');
  await openBooking(app, guide, items[0]);
  await page.getByText('Eli wasn’t emailed').waitFor();
  await captureScreen(page, 'guide-booking-not-emailed');
});
