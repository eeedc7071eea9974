const { test, expect, getDateFromToday, listSlots } = require('../support');
const {
  createBookedOffer,
  createOffer,
  FAMILY_PRICES,
  getLatestPayment,
  openBooking,
  openCheckout,
  submitCard,
} = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { getTapCount, pressButton, startTapCount } = require('../support/steps');

test('a family removes one child in 5 taps, gets its price back and frees its seat', async ({
  api,
  app,
  page,
}) => {
  const offer = await createOffer(api, FAMILY_PRICES);
  await openCheckout({ page, app }, offer);
  for (const name of ['Adult', 'Child', 'Child']) await pressButton(page, `Increase ${name}`);
  await pressButton(page, 'Pay $150.00');
  await submitCard(app);
  await page.getByText('You’re booked!').waitFor();
  await app.open({ as: offer.client });
  await startTapCount(page);

  await app.openTab('My Trips');
  await pressButton(page, /Confirmed/);
  await pressButton(page, 'Change guests');
  await pressButton(page, 'Decrease Child');
  await pressButton(page, 'Save and get $25.00 back');

  await expect(page.getByText('Confirmed · $25 refunded').last()).toBeVisible();
  expect(await getTapCount(page)).toBe(5);
  expect((await getLatestPayment(api)).refunded_cents).toBe(2500);
  expect((await listSlots(api, offer.tripPackage.id))[0].seats_available).toBe(3);
});

test('a refused change says why and changes nothing', async ({ api, app, page }) => {
  const { client, booking, slot } = await createBookedOffer(api);
  await openBooking(app, client, booking);
  await pressButton(page, 'Change guests');
  await pressButton(page, 'Decrease Party size');
  await page.getByText('Back to your card').waitFor();
  await api.advanceClock(Math.floor((Date.parse(slot.starts_at) - Date.now()) / 1000) - 3600);

  await pressButton(page, 'Save and get $50.00 back');

  await expect(page.getByText(/^Free cancellation has ended, so only your guide/)).toBeVisible();
  expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({
    party_size: 2,
    refunded_cents: 0,
  });
});

test('a client moves a booking to another departure', async ({ api, app, page }) => {
  const { client, booking, slots } = await createBookedOffer(api);
  await openBooking(app, client, booking);

  await pressButton(page, 'Change date');
  await page.getByRole('radio', { name: /^9:00/ }).click();
  await pressButton(page, /^Move to/);

  await expect(page.getByText('Your trip has moved').first()).toBeVisible();
  expect((await client.get(`/bookings/${booking.id}`)).slot_id).toBe(slots[1].id);
});

test("a guide reschedules from the day's calendar in 4 taps", async ({ api, app, page }) => {
  const { guide, booking, slots } = await createBookedOffer(api);
  await app.open({ as: guide });
  await openCalendarDate(page, getDateFromToday(4));
  await startTapCount(page);

  await pressButton(page, /^Jo Rivera.*Paid/);
  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: /day, / }).nth(1).click();
  await pressButton(page, /^Move to/);

  await expect(page.getByText('Jo’s trip has moved').first()).toBeVisible();
  expect(await getTapCount(page)).toBe(4);
  expect((await guide.get(`/bookings/${booking.id}`)).slot_id).toBe(slots[2].id);
});

test('Checkout stops and shows a change of terms before the card page', async ({
  api,
  app,
  page,
}) => {
  const offer = await createOffer(api);
  await openCheckout({ page, app }, offer);
  await offer.guide.patch(`/packages/${offer.tripPackage.id}`, { booking_mode: 'request' });

  await pressButton(page, 'Pay $50.00');

  await expect(page.getByText(/Bookings now need .*approval/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request for $50.00' })).toBeVisible();
});
