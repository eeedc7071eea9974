const { test, expect, createBooking, createOutsideBooking } = require('../support');
const { createBookedOffer } = require('../support/bookingSteps');
const { openCalendarDate, pickDate } = require('../support/calendar');
const { addDays, formatDayLabel } = require('../support/dates');
const { pressButton } = require('../support/steps');

async function openSlotBookings({ app, page }, { guide, slot }) {
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await pressButton(page, /^Morning float/);
}

const readSlot = ({ guide, slot }) => guide.get(`/slots/${slot.id}`);

test('blocking a day closes its slot and shows the booking that remains', async ({
  api,
  app,
  page,
}) => {
  const offer = await createBookedOffer(api);
  await app.open({ as: offer.guide });
  await openCalendarDate(page, offer.slot.local_date);

  await pressButton(page, 'Block time');
  await pressButton(page, 'Block this time');

  await expect(page.getByRole('dialog', { name: 'Time blocked' })).toContainText('Jo Rivera');
  expect((await readSlot(offer)).seats_available).toBe(0);
});

test('unblocking a day reopens its slot', async ({ api, app, page }) => {
  const offer = await createBookedOffer(api);
  const date = offer.slot.local_date;
  await offer.guide.post('/time-blocks', { start_date: date, end_date: date, reason: 'Dentist' });
  await app.open({ as: offer.guide });
  await openCalendarDate(page, date);

  await pressButton(page, 'Blocked · Dentist');
  await pressButton(page, 'Unblock');

  await expect(page.getByRole('button', { name: 'Blocked · Dentist' })).toBeHidden();
  expect((await readSlot(offer)).seats_available).toBe(2);
});

test('a one-off slot appears on its day', async ({ api, app, page }) => {
  const { guide, tripPackage, slots } = await createBookedOffer(api);
  await guide.patch(`/packages/${tripPackage.id}`, { schedule_rules: [] });
  await app.open({ as: guide });
  await openCalendarDate(page, slots[1].local_date);

  await pressButton(page, 'Add a departure');
  await pressButton(page, 'Add departure');

  await expect(page.getByRole('button', { name: /^Morning float, 9:00/ })).toContainText('0 / 4');
});

test('editing a slot changes its capacity and blocks it', async ({ api, app, page }) => {
  const offer = await createBookedOffer(api);
  await openSlotBookings({ app, page }, offer);

  await pressButton(page, 'Edit');
  await pressButton(page, 'Increase Seats');
  await page.getByRole('switch', { name: 'Block this departure' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  expect(await readSlot(offer)).toMatchObject({ capacity: 5, status: 'blocked' });
});

test('moving a slot moves its booking', async ({ api, app, page }) => {
  const offer = await createBookedOffer(api);
  const newDate = offer.slots[1].local_date;
  await offer.guide.patch(`/packages/${offer.tripPackage.id}`, { schedule_rules: [] });
  await openSlotBookings({ app, page }, offer);

  await pressButton(page, /^Move this departure/);
  await pressButton(page, /^Date,/);
  await pickDate(page.getByRole('dialog', { name: 'Date', exact: true }), newDate);
  await pressButton(page, 'Move departure');

  await expect(page.getByText('Departure moved')).toBeVisible();
  expect((await offer.client.get(`/bookings/${offer.booking.id}`)).local_date).toBe(newDate);
});

test('the guest list checks a party in', async ({ api, app, page }) => {
  const offer = await createBookedOffer(api);
  await openSlotBookings({ app, page }, offer);

  await page.getByRole('checkbox', { name: 'Check in Jo Rivera' }).click();

  await expect(page.getByRole('checkbox', { name: 'Check in Jo Rivera' })).toBeChecked();
  await expect.poll(async () => (await readSlot(offer)).checked_in_count).toBe(2);
});

test('the guest list records a cash payment', async ({ api, app, page }) => {
  const offer = await createBookedOffer(api);
  await createOutsideBooking(offer.guide, offer.slot, { paid: false });
  await openSlotBookings({ app, page }, offer);

  await pressButton(page, 'Collect $50');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Record/ })
    .click();

  await expect(page.getByRole('button', { name: /^(Collect|Record)/ })).toHaveCount(0);
  expect((await readSlot(offer)).due_totals).toEqual([]);
});

test('a message to everyone reaches the client by email', async ({ api, app, page }) => {
  const offer = await createBookedOffer(api);
  await openSlotBookings({ app, page }, offer);

  await pressButton(page, /^Message everyone/);
  await page.getByRole('textbox', { name: 'Message' }).fill('Bring a warm layer.');
  await pressButton(page, 'Send message');

  await expect
    .poll(async () => (await api.listMail(offer.client.user.email)).map((mail) => mail.text))
    .toContainEqual(expect.stringContaining('Bring a warm layer.'));
});

test('scrolling the week strip leads to a day of the next week', async ({ api, app, page }) => {
  const { guide, slot } = await createBookedOffer(api);
  const getDay = (dayOffset) => {
    const label = formatDayLabel(addDays(slot.local_date, dayOffset));
    return page.getByRole('radio', { name: new RegExp(`^${label}(,|$)`) });
  };
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await expect(getDay(0)).toBeInViewport({ ratio: 1 });

  await getDay(0).hover();
  await page.mouse.wheel(page.viewportSize().width, 0);
  await expect(getDay(7)).toBeInViewport({ ratio: 1 });
  await getDay(7).click();

  await expect(getDay(7)).toBeChecked();
  await expect(page.getByRole('button', { name: /^Morning float/ })).toContainText('0 / 4');
});

test('searching by name opens the booking', async ({ api, app, page }) => {
  const { guide, booking } = await createBookedOffer(api);
  await app.open({ as: guide });

  await pressButton(page, 'Search bookings');
  await page.getByRole('searchbox').fill('rive');
  await pressButton(page, /Jo Rivera/);

  await expect(page.getByText(booking.reference)).toBeVisible();
});

test.describe('after a cold start without a network', () => {
  test.use({ timezoneId: 'Pacific/Kiritimati' });

  /** Runs `openCalendar`, and waits for the slot's guest list, which the calendar then saves. */
  async function saveGuestList(page, slot, openCalendar) {
    const guestList = page.waitForResponse(new RegExp(`/slots/${slot.id}$`));
    await openCalendar();
    await guestList;
    await expect(page.getByText('Jo Rivera')).toBeVisible();
  }

  async function openOfflineDay({ api, app, page }, changeOffer) {
    const offer = await createBookedOffer(api);
    await saveGuestList(page, offer.slot, async () => {
      await app.open({ as: offer.guide });
      await openCalendarDate(page, offer.slot.local_date);
    });
    if (changeOffer) {
      await app.openTab('Packages');
      await changeOffer(offer);
      await saveGuestList(page, offer.slot, () => app.openTab('Calendar'));
    }
    await app.restartOffline();
    await openCalendarDate(page, offer.slot.local_date);
    return offer;
  }

  test('the guest list opens with its actions disabled', async ({ api, app, page }) => {
    await openOfflineDay({ api, app, page });

    await pressButton(page, /^Morning float/);

    await expect(page.getByRole('status')).toContainText('Showing what was saved');
    await expect(page.getByRole('checkbox', { name: 'Check in Jo Rivera' })).toBeDisabled();
  });

  test('the guest list has a booking made after it was first saved', async ({ api, app, page }) => {
    const client = await api.createUser({ name: 'Ana Reyes' });
    await openOfflineDay({ api, app, page }, ({ slot }) => createBooking(client, { slot }));

    await pressButton(page, /^Morning float/);

    await expect(page.getByRole('checkbox', { name: 'Check in Ana Reyes' })).toBeVisible();
  });

  test('a booking opens', async ({ api, app, page }) => {
    const { booking } = await openOfflineDay({ api, app, page });

    await pressButton(page, /Jo Rivera/);

    await expect(page.getByText(booking.reference)).toBeVisible();
  });

  test('the calendar refreshes when the network returns', async ({ api, app, page }) => {
    const { slot } = await openOfflineDay({ api, app, page });
    await createBooking(await api.createUser({ name: 'Ana Reyes' }), { slot });

    await app.goOnline();

    await expect(page.getByText('Ana Reyes')).toBeVisible();
  });
});
