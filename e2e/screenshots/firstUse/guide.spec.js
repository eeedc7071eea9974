const {
  test,
  expect,
  captureScreen,
  createBooking,
  createGuide,
  createPackage,
} = require('../../support');
const { openCalendarDate, pickDate } = require('../../support/calendar');
const {
  fillNewPackage,
  openPackageEditor,
  savePackage,
  selectOption,
} = require('../../support/catalog');
const { DAY_SECONDS, formatDayLabel, getDateFromToday } = require('../../support/dates');
const { acceptHandover } = require('../../support/handovers');
const { chooseCsvFile } = require('../../support/imports');
const { payOnCardPage, signInToSite } = require('../../support/site');
const { getButton, pressButton } = require('../../support/steps');
const { createWaitingClient } = require('../../support/waitlists');
const { captureAndCloseSheet, captureFrom, captureWhenVisible } = require('../steps');
const {
  FIRST_SATURDAY,
  FIRST_USE_OPTIONS,
  publishPackage,
  SECOND_SATURDAY,
  setUpGuide,
  THIRD_SATURDAY,
} = require('./steps');

// The guide uses only the app. Clients and a colleague act through the API and the site.

test.use(FIRST_USE_OPTIONS);

const SEASON_START = getDateFromToday(150);
const SEASON_END = getDateFromToday(240);

const captureStep = (page, text, name) => captureWhenVisible(page, text, `new-guide-${name}`);

async function openProfileRow({ page, app }, name) {
  await app.restart();
  await app.openTab('Profile');
  await page.getByRole('button', { name }).click();
}

async function openGuestList({ page, app }, date) {
  await app.restart();
  await openCalendarDate(page, date);
  await pressButton(page, /^Saturday paddle/);
}

async function findPaddleSlot(api, date) {
  const [{ id }] = (await api.get('/packages?q=Saturday')).items;
  return (await api.get(`/packages/${id}/slots?from=${date}&to=${date}`)).items[0];
}

async function addPhoneBooking({ page, app }) {
  await app.restart();
  await openCalendarDate(page, FIRST_SATURDAY);
  await pressButton(page, 'Add booking');
  await page.getByLabel('Guest name').fill('Marianne Lindqvist');
  await captureStep(page, 'Room for', 'add-booking');
  await captureFrom(page, page.getByText('Already paid'), 'new-guide-add-booking-end');
  await pressButton(page, 'More options');
  await captureFrom(page, page.getByText('Contact and note'), 'new-guide-add-booking-options');
  await pressButton(page, 'Save');
  await captureStep(page, 'Booking added', 'booked');
}

async function publishPrivateSeason({ page, app }) {
  await openPackageEditor(page, app);
  await fillNewPackage(page, { title: 'Private canyon day', price: '650' });
  await selectOption(page, 'Per', 'Group');
  await pressButton(page, /^Season,/);
  await pressButton(page, /^First day/);
  await pickDate(page.getByRole('dialog'), SEASON_START);
  await pressButton(page, /^Last day/);
  await pickDate(page.getByRole('dialog'), SEASON_END);
  await captureFrom(page, getButton(page, /^Season,/), 'new-guide-season');
  await pressButton(page, /^Open booking .* ahead/);
  await savePackage(page);
  await captureStep(page, 'Private canyon day', 'packages');
}

async function importBookings(walk) {
  const { page } = walk;
  await openProfileRow(walk, 'Clients and import');
  await pressButton(page, 'Import');
  await chooseCsvFile(page, [
    'Guest,Email,Trip,Date,Time,People,Price,Paid',
    `Hank Mercer,hank@example.com,Saturday paddle,${FIRST_SATURDAY},9am,2,120,120`,
    `Ana Wojciechowska,,Private canyon day,${THIRD_SATURDAY},1pm,4,650,325`,
    `Summit Retreats,,Private canyon day,${getDateFromToday(-10)},9am,6,"12,480.50","12,480.50"`,
  ]);
  await captureStep(page, 'Import 3 bookings', 'import');
  await pressButton(page, 'Import 3 bookings');
  await captureStep(page, 'Import finished', 'imported');
}

/** Returns the `client` who filled the slot, and the `slot`. */
async function viewWaitlist(walk) {
  const { page, api } = walk;
  const slot = await findPaddleSlot(api, SECOND_SATURDAY);
  const client = await api.createUser();
  const partySize = slot.seats_available;
  await createBooking(client, { slot, partySize, amountCents: 6000 * partySize });
  await createWaitingClient(api, slot, 2);
  await openGuestList(walk, SECOND_SATURDAY);
  await captureStep(page, '1 party on the waitlist', 'full');
  await captureAndCloseSheet(page, /^1 party/, 'new-guide-waitlist');
  return { client, slot };
}

async function viewMonthAndSales({ page, app }) {
  await app.restart();
  await openCalendarDate(page, SECOND_SATURDAY);
  await page.getByRole('tab', { name: 'Month' }).click();
  await page.getByRole('radio', { name: `${formatDayLabel(SECOND_SATURDAY)}:` }).waitFor();
  await captureScreen(page, 'new-guide-month');
  await app.openTab('Sales');
  await captureStep(page, 'Summit Retreats', 'sales');
}

async function handOverBooking(walk, { client, slot }) {
  const { page, api, context } = walk;
  const receiver = await createGuide(api, { name: 'Sam Whitaker' });
  const receiverPackage = await createPackage(receiver, { capacity: 8 });
  await openProfileRow(walk, 'Endorse guides');
  await page.getByRole('searchbox').fill('Whitaker');
  await page.getByLabel('Endorse Sam Whitaker').click();
  await captureStep(page, /^Endorsed$/, 'endorsed');

  await openGuestList(walk, SECOND_SATURDAY);
  await pressButton(page, /^Hand over to another guide/);
  await page.getByRole('radio', { name: /Sam Whitaker/ }).click();
  await pressButton(page, 'Ask Sam');
  await captureStep(page, '1 offer is open', 'offered');

  const [handover] = (await receiver.get('/me/handovers')).items;
  await acceptHandover({ receiver, receiverPackage, slot }, handover);
  const site = await context.newPage();
  await signInToSite(site, api, client);
  await site.goto(`${api.url}/handover/${handover.id}`);
  await pressButton(site, 'Accept and pay $90.00');
  await payOnCardPage(site);
  await site.getByText('You’re booked!').waitFor();
  await site.close();
  await walk.app.restart();
  await walk.app.openTab(/Inbox/);
  await page.getByRole('tab', { name: /^Notices/ }).click();
  await captureStep(page, /Sam Whitaker/, 'handed-over');
}

async function deleteAccount(walk) {
  const { page, api } = walk;
  await openProfileRow(walk, /^Account/);
  await pressButton(page, 'Delete account');
  await captureStep(page, 'Settle these first', 'delete-blocked');

  await api.advanceClock(30 * DAY_SECONDS);
  await openProfileRow(walk, /^Account/);
  await pressButton(page, 'Delete account');
  await captureStep(page, 'What we delete', 'delete');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await captureStep(page, 'Email me a code', 'deleted');
}

test('the first guide, from sign-up to deletion', async ({ page, api, app, context }) => {
  test.slow();
  const walk = { page, api, app, context };
  await setUpGuide(walk);
  await captureStep(page, '2 of 4 done', 'checklist');
  await publishPackage(page);
  await captureStep(page, 'Package saved', 'published');

  await addPhoneBooking(walk);
  await publishPrivateSeason(walk);
  await importBookings(walk);
  const fullDeparture = await viewWaitlist(walk);
  await viewMonthAndSales(walk);
  await handOverBooking(walk, fullDeparture);
  await deleteAccount(walk);

  expect((await api.get('/packages?q=Saturday')).items).toEqual([]);
});
