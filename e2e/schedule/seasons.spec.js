const {
  test,
  expect,
  createBooking,
  createGuide,
  createPackage,
  listSlots,
} = require('../support');
const { createBookedOffer } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { formatDate, formatDayLabel, getDateFromToday } = require('../support/dates');
const { createDailyRules } = require('../support/factories');
const { getTapCount, pressButton, startTapCount } = require('../support/steps');

const formatMonth = (date) => formatDate(date, { month: 'long', year: 'numeric' });

/** A package whose daily season runs from 120 to 500 days ahead. */
async function createSeason(api) {
  const guide = await createGuide(api);
  const season = { valid_from: getDateFromToday(120), valid_to: getDateFromToday(500) };
  const tripPackage = await createPackage(guide, {
    booking_window_days: 540,
    schedule_rules: createDailyRules(season),
  });
  return { guide, tripPackage, firstDate: season.valid_from, lastDate: season.valid_to };
}

test("the picker opens on a season's first day and reaches its last", async ({
  api,
  app,
  page,
}) => {
  const { tripPackage, firstDate, lastDate } = await createSeason(api);
  const getDay = (date) => page.getByRole('radio', { name: formatDayLabel(date), exact: true });
  await app.open({ mode: 'client', path: `/p/${tripPackage.id}` });
  await expect(getDay(firstDate)).toBeChecked();

  await pressButton(page, 'Open calendar');
  await pressButton(page.getByRole('dialog'), formatMonth(firstDate));
  await page.getByRole('radio', { name: formatMonth(lastDate) }).click();
  await getDay(lastDate).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getDay(lastDate)).toBeChecked();
});

test('three taps show a booking six months ahead', async ({ api, app, page }) => {
  const { guide, tripPackage } = await createSeason(api);
  const date = getDateFromToday(183);
  const [slot] = await listSlots(api, tripPackage.id, { fromDay: 183, toDay: 183 });
  await createBooking(await api.createUser({ name: 'Ana Reyes' }), { slot });
  await app.open({ as: guide });
  await startTapCount(page);

  await page.getByRole('tab', { name: 'Month' }).click();
  await pressButton(page, /go to a month/);
  await page.getByRole('radio', { name: formatMonth(date) }).click();

  await expect(page.getByRole('radio', { name: `${formatDayLabel(date)}:` })).toContainText(
    'Reyes',
  );
  expect(await getTapCount(page)).toBe(3);
});

test('adding a departure in blocked time warns first', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  const tripPackage = await createPackage(guide, { schedule_rules: [] });
  const date = getDateFromToday(5);
  await guide.post('/time-blocks', { start_date: date, end_date: date, reason: 'Dentist' });
  await app.open({ as: guide });
  await openCalendarDate(page, date);

  await pressButton(page, 'Add a departure');
  await pressButton(page, 'Add departure');
  await expect(page.getByText('You blocked this time · Dentist')).toBeVisible();
  await pressButton(page, 'Add anyway');

  await expect(page.getByText('Departure added')).toBeVisible();
  expect(await listSlots(api, tripPackage.id)).toMatchObject([{ unavailable_reason: 'blocked' }]);
});

test('cancelling a day can include the trip under way', async ({ api, app, page }) => {
  const { guide, client, booking, slot } = await createBookedOffer(api);
  await api.advanceClock(Math.round((Date.parse(slot.starts_at) - Date.now()) / 1000) + 300);
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);

  await pressButton(page, 'Cancel this day');
  await page.getByRole('switch', { name: 'Include the trip under way' }).click();
  await pressButton(page, /^Cancel and refund/);

  await expect(page.getByRole('dialog', { name: 'Day cancelled' })).toBeVisible();
  expect((await client.get(`/bookings/${booking.id}`)).status).toBe('refunded');
});
