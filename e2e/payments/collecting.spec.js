const {
  test,
  expect,
  createGuide,
  createOutsideBooking,
  createPackage,
  listSlots,
} = require('../support');
const {
  addSeat,
  createOffer,
  openBooking,
  openCheckout,
  submitCard,
} = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { DAY_SECONDS, formatDate, formatDayLabel, getDateFromToday } = require('../support/dates');
const { createDailyRules } = require('../support/factories');
const { openSales } = require('../support/guideSteps');
const { getButton, getTapCount, pressButton, startTapCount } = require('../support/steps');

const SEASON_START_DAY = 180;

/** Submits the processor's page in a browser tab of its own. */
async function submitCardPage(tab) {
  await tab.getByLabel('Succeeds').check();
  await pressButton(tab, /^Pay/);
}

test('a client pays a deposit six months ahead, later the balance, and then tips', async ({
  api,
  app,
  page,
}) => {
  const guide = await createGuide(api);
  const client = await api.createUser();
  const tripPackage = await createPackage(guide, {
    title: 'Private float',
    pricing_unit: 'group',
    price_cents: 65000,
    included_guest_count: 2,
    extra_guest_cents: 10000,
    deposit_percent: 50,
    booking_window_days: 365,
    schedule_rules: createDailyRules({ valid_from: getDateFromToday(SEASON_START_DAY) }),
  });

  await openCheckout({ page, app }, { client, tripPackage });
  await addSeat(page);
  await addSeat(page);
  await pressButton(page, /^Pay .*\$375\.00/);
  await submitCard(app);
  await page.getByText('$375.00 left to pay').waitFor();

  await pressButton(page, 'Pay $375.00');
  await page.getByText('Pay your balance').waitFor();
  await pressButton(page, 'Pay $375.00');
  await submitCard(app);
  await page.getByText('Paid $750.00').waitFor();

  // A session ends after 90 days without use.
  for (let step = 0; step < 3; step += 1) {
    await api.advanceClock(61 * DAY_SECONDS);
    await Promise.all([client.get('/me'), guide.get('/me')]);
  }
  const [booking] = (await client.get('/me/bookings')).items;
  await openBooking(app, client, booking);
  await pressButton(page, /^Leave Nora a tip/);
  await page.getByRole('radio', { name: '20%' }).click();
  await pressButton(page, 'Tip $150.00');
  await submitCard(app);
  await page.getByText('You tipped $150.00').waitFor();

  await openSales(app, guide);
  await expect(getButton(page, /Card tip · In-app.*\$150\.00/)).toBeVisible();
  await expect(page.getByText('On top of your sales')).toBeVisible();
  const range = `from=${getDateFromToday(-1)}&to=${getDateFromToday(200)}`;
  expect((await guide.get(`/me/sales?${range}`)).totals).toMatchObject([
    { net_cents: 75000, tip_cents: 15000 },
  ]);
});

test('a phone booking is paid through its link while the guide records part in cash', async ({
  api,
  app,
  page,
  context,
}) => {
  const { guide, slot } = await createOffer(api);
  const fields = { paid: false, party_size: 2, client_email: `eli-${guide.user.id}@example.com` };
  const booking = await createOutsideBooking(guide, slot, fields);
  await openBooking(app, guide, booking);
  await pressButton(page, 'Request payment');
  await pressButton(page, 'Send a link for $100.00');
  await pressButton(page, 'Copy');
  await expect(app.systemNotice).toContainText('/pay/');
  const [linkPath] = (await app.systemNotice.textContent()).match(/\/pay\/[\w-]+/);
  await pressButton(page.getByRole('dialog'), 'Close');

  const guestTab = await context.newPage();
  await guestTab.goto(`${api.url}${linkPath}`);
  await pressButton(guestTab, 'Pay $100.00');
  await page.bringToFront();
  await pressButton(page, 'Record payment');
  await page.getByLabel('Amount received').fill('30');
  await pressButton(page, 'Record $30.00');
  await page.getByText('$70.00 due').first().waitFor();
  await guestTab.bringToFront();
  await submitCardPage(guestTab);
  await expect(guestTab.getByRole('alert')).toContainText('you haven’t been charged');
  await pressButton(guestTab, 'Pay $70.00');
  await submitCardPage(guestTab);

  await expect(guestTab.getByRole('heading', { name: 'Paid. Thank you!' })).toBeVisible();
  expect((await api.listPayments()).slice(-2)).toMatchObject([
    { status: 'cancelled', amount_cents: 10000 },
    { status: 'captured', amount_cents: 7000 },
  ]);
  expect(await guide.get(`/bookings/${booking.id}`)).toMatchObject({
    paid_cents: 10000,
    due_cents: 0,
  });
});

test('the guest list shows a QR code, and says when it has been paid', async ({
  api,
  app,
  page,
}) => {
  const { guide, tripPackage } = await createOffer(api);
  const [slot] = await listSlots(api, tripPackage.id);
  await createOutsideBooking(guide, slot, { paid: false });
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await pressButton(page, /^Morning float/);
  await pressButton(page, 'Collect $50');
  const response = page.waitForResponse((candidate) => candidate.status() === 201);
  await pressButton(page, 'Pay by card with a QR code');
  await page.getByRole('img', { name: 'QR code to pay $50.00' }).waitFor();

  const form = (fields) => ({ form: fields, headers: { Origin: api.url } });
  const cardPage = await page.request.post(
    (await (await response).json()).url,
    form({ amount_cents: 5000 }),
  );
  await page.request.post(cardPage.url(), form({ card: 'success' }));

  await expect(page.getByRole('heading', { name: 'Eli has paid' })).toBeVisible();
});

test('an outside booking records what is paid so far, with its method', async ({
  api,
  app,
  page,
}) => {
  const { guide } = await createOffer(api);
  await app.open({ as: guide });
  await pressButton(page, 'Add booking');
  await page
    .getByRole('radio', { name: /^\w+day, /, disabled: false })
    .last()
    .click();
  await page.getByLabel('Guest name').fill('Eli Moss');
  await page.getByRole('switch', { name: 'Already paid' }).click();
  await page.getByLabel('Paid so far').fill('20');
  await pressButton(page, /^Paid by/);
  await page.getByRole('radio', { name: 'Transfer' }).click();
  await page.getByRole('switch', { name: 'Send a payment link' }).click();
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Make a link for $30.00')).toBeVisible();
  expect((await guide.get('/me/sales')).items).toMatchObject([
    { method: 'transfer', amount_cents: 2000 },
  ]);
});

test('one tap opens the guest list, and three record a cash payment', async ({
  api,
  app,
  page,
}) => {
  const { guide, slot } = await createOffer(api);
  const booking = await createOutsideBooking(guide, slot, { paid: false });
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await startTapCount(page);

  await pressButton(page, /^Morning float/);
  await getButton(page, 'Collect $50').waitFor();
  expect(await getTapCount(page)).toBe(1);
  await pressButton(page, 'Collect $50');
  await pressButton(page, 'Record $50.00');

  await expect.poll(async () => (await guide.get(`/bookings/${booking.id}`)).due_cents).toBe(0);
  expect(await getTapCount(page)).toBe(3);
});

test('nine taps book a returning client six months ahead and send the deposit link', async ({
  api,
  app,
  page,
}) => {
  const { guide, slot } = await createOffer(api, { deposit_percent: 30, booking_window_days: 365 });
  const email = `eli-${guide.user.id}@example.com`;
  const client = { client_name: 'Eli Moss', client_email: email };
  await guide.post('/outside-bookings', { ...client, slot_id: slot.id, party_size: 1 });
  const date = getDateFromToday(SEASON_START_DAY);
  await app.open({ as: guide });
  await startTapCount(page);

  await page.getByRole('tab', { name: 'Month' }).click();
  await pressButton(page, /go to a month/);
  await page
    .getByRole('radio', { name: formatDate(date, { month: 'long', year: 'numeric' }) })
    .click();
  await page.getByRole('radio', { name: formatDayLabel(date) }).click();
  await pressButton(page, 'Add booking');
  await page.getByLabel('Guest name').fill('moss');
  await page.getByRole('group', { name: 'Your clients' }).getByRole('button').click();
  await page.getByRole('switch', { name: 'Send a payment link' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Send a link for $15.00');

  await expect
    .poll(async () => (await api.listMail(email)).map(({ subject }) => subject))
    .toContainEqual(expect.stringContaining('requests $15.00'));
  expect(await getTapCount(page)).toBe(9);
});
