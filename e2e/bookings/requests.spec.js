const { test, expect } = require('../support');
const {
  createBookedOffer,
  createOffer,
  getLatestPayment,
  openBooking,
  openCheckout,
  submitCard,
} = require('../support/bookingSteps');
const { getTapCount, pressButton, startTapCount } = require('../support/steps');

const REQUEST_PACKAGE = { booking_mode: 'request' };
const REQUEST_TIMEOUT_SECONDS = 48 * 60 * 60;

async function openRequests(app, guide) {
  await app.open({ as: guide });
  await app.openTab(/Inbox/);
}

test('acceptance: a declined request leaves no charge', async ({ api, app, page }) => {
  const offer = await createOffer(api, REQUEST_PACKAGE);
  await openCheckout({ page, app }, offer);
  await pressButton(page, 'Request for $50.00');
  await submitCard(app);
  await page.getByText('Request sent').waitFor();

  await openRequests(app, offer.guide);
  await pressButton(page, 'Decline');
  await page.getByLabel(/^Message for Jo/).fill('The river is too high that day.');
  await pressButton(page, 'Decline request');
  await page.getByText('No requests waiting').waitFor();

  await app.open({ as: offer.client });
  await app.openTab('My Trips');
  await pressButton(page, /Morning float.*Declined/);
  await expect(page.getByText('Nothing charged')).toBeVisible();
  await expect(page.getByText('The river is too high that day.')).toBeVisible();
  expect((await getLatestPayment(api)).status).toBe('cancelled');
});

test('acceptance: a request unanswered for 48 hours is declined', async ({ api, app, page }) => {
  const { client, booking } = await createBookedOffer(api, REQUEST_PACKAGE);
  await app.open({ as: client });
  await app.openTab('My Trips');
  const pendingTrip = page.getByRole('button', { name: /Waiting for Nora/ });
  await pendingTrip.waitFor();

  await api.advanceClock(REQUEST_TIMEOUT_SECONDS);
  await pendingTrip.click();

  await expect(page.getByText('Nora didn’t answer in time')).toBeVisible();
  expect((await client.get(`/bookings/${booking.id}`)).status).toBe('declined');
  expect((await getLatestPayment(api)).status).toBe('cancelled');
});

test('a guide approves a request in two taps, which captures the payment', async ({
  api,
  app,
  page,
}) => {
  const { guide, client, booking } = await createBookedOffer(api, REQUEST_PACKAGE);
  await app.open({ as: guide });
  await startTapCount(page);

  await app.openTab(/Inbox/);
  await pressButton(page, 'Approve');

  await expect(page.getByText('No requests waiting')).toBeVisible();
  expect(await getTapCount(page)).toBe(2);
  expect((await getLatestPayment(api)).status).toBe('captured');
  expect((await client.get(`/bookings/${booking.id}`)).status).toBe('confirmed');
});

test('a client withdraws a request, which releases the hold', async ({ api, app, page }) => {
  const { client, booking } = await createBookedOffer(api, REQUEST_PACKAGE);
  await openBooking(app, client, booking);

  await pressButton(page, 'Withdraw request');
  await pressButton(page, 'Yes, withdraw it');

  await expect(page.getByText('You withdrew this request')).toBeVisible();
  expect((await getLatestPayment(api)).status).toBe('cancelled');
});
