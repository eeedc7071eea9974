const { test, captureScreen, createBooking, createOutsideBooking } = require('../support');
const { createOffer, openBooking, submitCard } = require('../support/bookingSteps');
const { DAY_SECONDS } = require('../support/dates');
const { openSales } = require('../support/guideSteps');
const { pressButton } = require('../support/steps');
const {
  captureAndCloseSheet,
  captureFrom,
  captureSheet,
  captureWhenVisible,
  closeSheet,
} = require('./steps');

/** A $150 booking whose client has paid the deposit of $45. */
async function createDepositOffer(api) {
  const offer = await createOffer(api, { deposit_percent: 30 });
  return {
    ...offer,
    booking: await createBooking(offer.client, { slot: offer.slot, partySize: 3 }),
  };
}

test('a guide collects on a phone booking', async ({ api, app, page }) => {
  const { guide, slot } = await createOffer(api, { deposit_percent: 30 });
  const fields = { paid: false, party_size: 3, client_email: 'eli@example.com' };
  await openBooking(app, guide, await createOutsideBooking(guide, slot, fields));
  await captureWhenVisible(page, 'Request payment', 'money-guide-due');
  await captureAndCloseSheet(page, 'Record payment', 'money-collect');
  await captureAndCloseSheet(page, 'Write off what’s due', 'money-write-off');
  await captureSheet(page, 'Request payment', 'money-request');
  await pressButton(page, 'Send a link for $45.00');
  await captureWhenVisible(page, 'Share link', 'money-link');
});

test('the receipt of a partial write-off', async ({ api, app, page }) => {
  const { guide, booking } = await createDepositOffer(api);
  await guide.post(`/bookings/${booking.id}/write-off`, { amount_cents: 2500 });
  await openBooking(app, guide, booking);
  await captureFrom(page, page.getByText('$80.00 due').last(), 'money-partly-written-off');
});

test('the page of a payment link', async ({ api, page }) => {
  const { guide, slot } = await createOffer(api);
  const booking = await createOutsideBooking(guide, slot, { paid: false, party_size: 3 });
  const request = { amount_cents: 15000 };
  const { url } = await guide.post(`/bookings/${booking.id}/payment-requests`, request);
  await page.goto(url);
  await captureScreen(page, 'money-web-link');

  await guide.post(`/bookings/${booking.id}/payments`, { amount_cents: 5000 });
  await pressButton(page, 'Pay $150.00');
  await captureWhenVisible(page, 'The amount due has changed', 'money-web-link-changed');

  await pressButton(page, 'Pay $100.00');
  await pressButton(page, /^Pay \$100/);
  await captureWhenVisible(page, 'Paid. Thank you!', 'money-web-link-paid');
});

test('a client pays a balance, and tips', async ({ api, app, page }) => {
  const { guide, client, booking } = await createDepositOffer(api);
  await openBooking(app, client, booking);
  await captureWhenVisible(page, '$105.00 left to pay', 'money-client-balance');
  await pressButton(page, 'Pay $105.00');
  await captureWhenVisible(page, 'Pay all of it', 'money-pay-balance');
  await pressButton(page, 'Pay $105.00');
  await submitCard(app);
  await page.getByText('Paid $150.00').waitFor();

  await api.advanceClock(7 * DAY_SECONDS);
  await openBooking(app, client, booking);
  await captureWhenVisible(page, 'Leave Nora a tip', 'money-client-completed');
  await pressButton(page, /^Leave Nora a tip/);
  await page.getByRole('radio', { name: '15%' }).click();
  await captureScreen(page, 'money-tip');
  await pressButton(page, 'Tip $22.50');
  await submitCard(app);
  await page.getByText('You tipped $22.50').waitFor();

  await openBooking(app, guide, booking);
  await captureAndCloseSheet(page, 'Record a tip', 'money-record-tip');
  await captureAndCloseSheet(page, 'Refund or correct a tip', 'money-refund-tip');
  await openSales(app, guide);
  await captureWhenVisible(page, 'On top of your sales', 'money-sales-tips');
});

test('a refund of card and cash, which fails', async ({ api, app, page }) => {
  const { guide, client, booking } = await createDepositOffer(api);
  await guide.post(`/bookings/${booking.id}/payments`, { amount_cents: 6000 });
  await openBooking(app, guide, booking);
  await captureSheet(page, 'Refund', 'money-refund-mixed');
  await closeSheet(page);

  await openBooking(app, client, booking);
  await captureSheet(page, 'Cancel trip', 'money-client-cancel-mixed');
  await api.post('/dev/payment-faults', { method: 'createRefund', kind: 'rejected' });
  await pressButton(page, /^Cancel and get/);
  await captureFrom(page, page.getByText('You cancelled this trip'), 'money-client-owed');

  await openBooking(app, guide, booking);
  await captureFrom(page, page.getByText('The $45.00 refund failed'), 'money-guide-owes');
  await captureFrom(page, page.getByText('Paid $105.00'), 'money-receipt');
  await captureSheet(page, 'I’ve handed it back', 'money-hand-back');
});

test('a retry of a refund that was settled on another phone', async ({ api, app, page }) => {
  const { guide, client, booking } = await createDepositOffer(api);
  await api.post('/dev/payment-faults', { method: 'createRefund', kind: 'rejected' });
  await client.post(`/bookings/${booking.id}/cancel`, {});
  await openBooking(app, guide, booking);
  await page.getByText('The $45.00 refund failed').waitFor();
  await guide.post(`/bookings/${booking.id}/refund`, { amount_cents: 4500, method: 'transfer' });

  await pressButton(page, /^Retry the/);
  await captureWhenVisible(page, /^What you owe has changed/, 'money-retry-refused');
});

test('an outside booking that is partly paid', async ({ api, app, page }) => {
  const { guide } = await createOffer(api);
  await app.open({ as: guide });
  await pressButton(page, 'Add booking');
  await page.getByRole('switch', { name: 'Already paid' }).click();
  await page.getByLabel('Paid so far').fill('20');
  await captureFrom(page, page.getByText('Already paid'), 'money-paid-so-far');
});
