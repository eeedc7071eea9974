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
const { openCalendarDate } = require('../support/calendar');
const { pressButton } = require('../support/steps');
const { captureAndCloseSheet, captureWhenVisible, closeSheet, holdResponses } = require('./steps');

const LISBON = { lat: 38.72, lng: -9.14 };
const KAYAK_TITLE = 'Hyalite Lake by kayak';

/** A day with card, cash and requested bookings, a closed slot and a time block. */
async function createBusyDay(api) {
  const guide = await createGuide(api);
  const createSlot = async (fields, startTime) => {
    const schedule_rules = [{ weekday: 6, start_time: startTime }];
    const { id } = await createPackage(guide, { capacity: 6, schedule_rules, ...fields });
    return (await listSlots(api, id))[0];
  };
  const slot = await createSlot({ title: KAYAK_TITLE }, '09:00');
  const hikeSlot = await createSlot({ title: 'Ridge hike', booking_mode: 'request' }, '13:00');
  await createSlot({ title: 'Learn to fly fish in a morning on the upper river' }, '10:00');

  await createBooking(await api.createUser({ name: 'Jo Park' }), { slot, partySize: 3 });
  await createBooking(await api.createUser({ name: 'Tom Beck' }), { slot: hikeSlot });
  const eli = await guide.post('/outside-bookings', {
    slot_id: slot.id,
    client_name: 'Eli Moss',
    client_phone: '+14065550142',
    contact_note: 'One of us has never paddled.',
    party_size: 2,
    amount_cents: 17000,
    paid: false,
  });
  await guide.post(`/bookings/${eli.id}/payments`, { amount_cents: 5000 });
  const date = slot.local_date;
  await guide.post('/time-blocks', {
    start_date: date,
    start_time: '17:30',
    end_date: date,
    end_time: '20:00',
    reason: 'Trailer repair',
  });
  return { guide, date };
}

async function openBusyDay({ api, app, page }) {
  const { guide, date } = await createBusyDay(api);
  await app.open({ as: guide });
  await openCalendarDate(page, date);
  await expect(page.getByText('Eli Moss')).toBeVisible();
}

test('the seeded calendar and its search', async ({ api, app, page }) => {
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL) });
  await expect(page.getByRole('button', { name: 'Add a departure' })).toBeVisible();
  await captureScreen(page, 'calendar-today');
  await captureAndCloseSheet(page, /go to a date/, 'calendar-date-picker');

  await pressButton(page, 'Search bookings');
  await page.getByRole('searchbox').fill('jo');
  await expect(page.getByRole('button', { name: /Jo Park.*·/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /Yuki Tanaka.*·/ })).toHaveCount(0);
  await captureScreen(page, 'booking-search');
  await page.getByRole('searchbox').fill('Xavier');
  await expect(page.getByText('No bookings found')).toBeVisible();
  await captureScreen(page, 'booking-search-empty');
});

test('a busy day and its sheets', async ({ api, app, page }) => {
  await openBusyDay({ api, app, page });
  await captureScreen(page, 'calendar-day');
  await captureAndCloseSheet(page, /Trailer repair/, 'calendar-unblock');
  await captureAndCloseSheet(page, 'Add a departure', 'calendar-add-slot');

  await pressButton(page, 'Block time');
  await page.getByRole('switch', { name: 'All day' }).click();
  await captureScreen(page, 'calendar-block-time');
  await captureAndCloseSheet(page, 'Block this time', 'calendar-blocked-bookings');

  await captureAndCloseSheet(page, 'Cancel this day', 'calendar-cancel-day');
  await pressButton(page, 'Cancel this day');
  await pressButton(page, /^Cancel and refund/);
  await expect(page.getByRole('dialog', { name: 'Day cancelled' })).toBeVisible();
  await captureScreen(page, 'calendar-cancel-day-result');
  await closeSheet(page);
  await captureScreen(page, 'calendar-cancelled-day');
});

test('the guest list and its sheets', async ({ api, app, page }) => {
  await openBusyDay({ api, app, page });
  await pressButton(page, new RegExp(`^${KAYAK_TITLE}`));
  await page.getByRole('checkbox', { name: 'Check in Jo Park' }).click();
  await captureScreen(page, 'guest-list');
  await captureAndCloseSheet(page, /^Eli Moss · 2/, 'guest-list-guest');
  await captureAndCloseSheet(page, 'Edit', 'guest-list-edit');
  await captureAndCloseSheet(page, /^Move this departure/, 'guest-list-move');
  await captureAndCloseSheet(page, /^Message everyone/, 'guest-list-message');
  await captureAndCloseSheet(page, 'Cancel and refund everyone', 'guest-list-cancel');

  await api.post('/dev/payment-faults', { method: 'createRefund', kind: 'rejected' });
  await pressButton(page, 'Cancel and refund everyone');
  await pressButton(page, /^Cancel and refund \$/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'guest-list-cancelled');
});

test('a new guide', async ({ api, app, page }) => {
  const guide = await createGuide(api, { hasPayouts: false });
  await app.open({ as: guide });
  await expect(page.getByRole('img', { name: 'Done' })).toBeVisible();
  await captureScreen(page, 'calendar-checklist');

  await createPackage(guide);
  await app.restart();
  await openCalendarDate(page, getDateFromToday(3));
  await expect(page.getByRole('button', { name: 'Connect', exact: true })).toBeVisible();
  await captureScreen(page, 'calendar-without-payouts');
});

test('an empty calendar', async ({ api, app, page }) => {
  const guide = await createGuide(api);
  await createPackage(guide, { schedule_rules: [] });
  const releaseResponses = await holdResponses(page, /\/me\/calendar/);
  await app.open({ as: guide });
  await captureScreen(page, 'calendar-loading');

  releaseResponses();
  await expect(page.getByRole('button', { name: 'Add a departure' })).toBeVisible();
  await app.openTab(/Inbox/);
  await page.getByText('Requests', { exact: true }).click();
  await captureWhenVisible(page, 'No requests waiting', 'requests-empty');
});

test('the calendar offline', async ({ api, app, page }) => {
  await openBusyDay({ api, app, page });
  await app.goOffline();
  await captureScreen(page, 'calendar-offline');
});

test('a guide in another time zone', async ({ api, app, page }) => {
  const guide = await createGuide(api, LISBON);
  const schedule_rules = [{ weekday: 6, start_time: '09:00' }];
  const { id: packageId } = await createPackage(guide, { schedule_rules });
  const [slot] = await listSlots(api, packageId);
  await guide.put('/me/guide-profile/link-shared');
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await captureWhenVisible(page, 'Lisbon time', 'calendar-foreign-zone');

  await pressButton(page, /^Morning float/);
  await captureWhenVisible(page, 'No guests yet', 'guest-list-empty');

  await pressButton(page, 'Back');
  await openCalendarDate(page, getDateFromToday(120));
  await captureWhenVisible(page, 'Nothing scheduled', 'calendar-empty-day');

  await app.open({ mode: 'client', path: `/p/${packageId}` });
  await page.getByRole('radio', { name: /^9:00/ }).scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Lisbon time', 'search-detail-foreign-zone');
});
