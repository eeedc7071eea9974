const {
  test,
  expect,
  captureScreen,
  createBooking,
  createGuide,
  createPackage,
  getDateFromToday,
  listSlots,
  SEED_GUIDE_EMAIL,
} = require('../support');
const { createBookedOffer } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { createDailyRules } = require('../support/factories');
const { pressButton } = require('../support/steps');
const {
  captureAndCloseSheet,
  captureSheet,
  captureWhenVisible,
  holdResponses,
} = require('./steps');

test('the month view', async ({ api, app, page }) => {
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL) });
  const releaseResponses = await holdResponses(page, /\/me\/calendar\/month/);
  await page.getByRole('tab', { name: 'Month' }).click();
  await captureScreen(page, 'schedule-month-loading');

  releaseResponses();
  await captureWhenVisible(page, 'Due or waiting', 'schedule-month');
  await captureAndCloseSheet(page, /go to a month/, 'schedule-month-jump');
  await app.goOffline();
  await captureScreen(page, 'schedule-month-offline');
});

test('a day with folded departures', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  await guide.put('/me/guide-profile/link-shared');
  const schedule_rules = ['07:00', '09:00', '11:00', '14:00', '17:00'].flatMap((start_time) =>
    createDailyRules({ start_time }),
  );
  const tripPackage = await createPackage(guide, { schedule_rules });
  const slot = (await listSlots(api, tripPackage.id))[1];
  await createBooking(await api.createUser({ name: 'Jo Park' }), { slot });
  await guide.patch(`/packages/${tripPackage.id}`, { duration_min: 240 });
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await captureWhenVisible(page, '4 departures without guests', 'schedule-day-folded');

  await pressButton(page, /^4 departures/);
  await captureScreen(page, 'schedule-day-unfolded');
});

test('a departure added in blocked time', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  await createPackage(guide, { schedule_rules: [] });
  const date = getDateFromToday(5);
  await guide.post('/time-blocks', { start_date: date, end_date: date, reason: 'Dentist' });
  await app.open({ as: guide });
  await openCalendarDate(page, date);

  await pressButton(page, 'Add a departure');
  await pressButton(page, 'Add departure');
  await captureWhenVisible(page, 'Add anyway', 'schedule-add-slot-blocked');
});

test("next year's season", async ({ api, app, page }) => {
  const tripPackage = await createPackage(await createGuide(api), {
    booking_window_days: 540,
    schedule_rules: createDailyRules({ valid_from: getDateFromToday(400) }),
  });
  await app.open({ mode: 'client', path: `/p/${tripPackage.id}` });
  await page.getByRole('radio', { name: /^9:00/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule-next-year');
  await captureSheet(page, 'Open calendar', 'schedule-next-year-calendar');
});

test('cancelling a day with a trip under way', async ({ api, app, page }) => {
  const { guide, slot } = await createBookedOffer(api);
  await api.advanceClock(Math.round((Date.parse(slot.starts_at) - Date.now()) / 1000) + 300);
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await captureSheet(page, 'Cancel this day', 'schedule-under-way');

  await page.getByRole('switch', { name: 'Include the trip under way' }).click();
  await expect(page.getByRole('button', { name: /^Cancel and refund/ })).toBeVisible();
  await captureScreen(page, 'schedule-under-way-included');
});
