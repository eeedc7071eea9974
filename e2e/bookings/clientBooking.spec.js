const { test, expect } = require('../support');
const {
  createBookedOffer,
  createOffer,
  getLatestPayment,
  openBooking,
  openCheckout,
  submitCard,
} = require('../support/bookingSteps');
const { downloadFile, getTapCount, pressButton, startTapCount } = require('../support/steps');

const MEETING_POINT = {
  meeting_point_name: 'North boat ramp',
  meeting_point_directions: 'Look for the orange trailer.',
  lat: 45.7,
  lng: -111.1,
};

test('My Trips and a booking’s detail open after a cold start without a network', async ({
  api,
  app,
  page,
}) => {
  const { client } = await createBookedOffer(api, MEETING_POINT);
  const trip = page.getByRole('button', { name: /Morning float/ });
  await app.open({ as: client });
  await app.openTab('My Trips');
  await trip.waitFor();

  await app.restartOffline();
  await app.openTab('My Trips');
  await trip.click();

  await expect(page.getByText('North boat ramp')).toBeVisible();
  await expect(
    page.getByRole('status').filter({ hasText: 'Showing what was saved' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel trip' })).toBeDisabled();
});

test('Add to calendar shares the trip as an iCalendar file', async ({ api, app, page }) => {
  const { client, booking } = await createBookedOffer(api);
  await openBooking(app, client, booking);

  const { content } = await downloadFile(page, 'Add to calendar');

  expect(content).toMatch(/SUMMARY:.*Morning float/);
});

test.describe('with the phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a client books, opens Maps in 3 taps, and cancels in 4 for a full refund', async ({
    api,
    app,
    page,
  }) => {
    const offer = await createOffer(api, MEETING_POINT);
    async function openTripFromExplore() {
      await app.open({ as: offer.client });
      await startTapCount(page);
      await app.openTab('My Trips');
      await pressButton(page, /Confirmed/);
    }
    await openCheckout({ page, app }, offer);
    await expect(page.getByText(/9:00.AM – 12:00.PM.M[SD]T/)).toBeVisible();
    await pressButton(page, 'Pay $50.00');
    await submitCard(app);
    await expect(page.getByText('You’re booked!')).toBeVisible();
    await expect(page.getByText(/9:00.AM – 12:00.PM.M[SD]T/).last()).toBeVisible();
    await expect(page.getByText(/^1.person$/)).toBeVisible();

    await openTripFromExplore();
    await pressButton(page, 'Open in Maps');
    await expect(app.systemNotice).toContainText('45.7,-111.1');
    expect(await getTapCount(page)).toBe(3);

    await openTripFromExplore();
    await pressButton(page, 'Cancel trip');
    await pressButton(page, 'Cancel and get $50.00 back');
    await expect(page.getByText('You cancelled this trip')).toBeVisible();
    expect(await getTapCount(page)).toBe(4);
    expect((await getLatestPayment(api)).refunded_cents).toBe(5000);
  });
});
