const { test, captureScreen } = require('../support');
const { openBooking, submitCard } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { acceptHandover, createOfferWithReceiver, offerBooking } = require('../support/handovers');
const { signInToSite } = require('../support/site');
const { getButton, pressButton } = require('../support/steps');
const { captureAndCloseSheet, captureFrom, captureSheet, captureWhenVisible } = require('./steps');

test('the sender of a handover', async ({ api, app, page }) => {
  const { guide, slot, booking } = await createOfferWithReceiver(api);
  const walkUp = { slot_id: slot.id, client_name: 'Eli Moss', party_size: 1, paid: true };
  await guide.post('/outside-bookings', walkUp);
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await pressButton(page, /^Morning float/);
  await captureFrom(page, page.getByText('Hand over to another guide'), 'handover-guest-list');
  await pressButton(page, /^Hand over to another guide/);
  await page.getByRole('radio', { name: /Sam Whitaker/ }).click();
  await captureScreen(page, 'handover-offer');
  await pressButton(page, 'Ask Sam');
  await page.getByText('1 offer is open').waitFor();

  await openBooking(app, guide, booking);
  await captureWhenVisible(page, 'Waiting for Sam', 'handover-sender-booking');
  await pressButton(page, /^Waiting for Sam/);
  await captureWhenVisible(page, 'The original booking', 'handover-sender');
  await captureSheet(page, 'Withdraw the offer', 'handover-withdraw');
  await pressButton(page, 'Withdraw');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureWhenVisible(page, 'This offer has ended', 'handover-ended');
});

test('a booking that was cancelled before its offer', async ({ api, app, page }) => {
  const { guide, client, booking } = await createOfferWithReceiver(api);
  await openBooking(app, guide, booking);
  await getButton(page, /^Hand over to another guide/).waitFor();
  await client.post(`/bookings/${booking.id}/cancel`, {});

  await pressButton(page, /^Hand over to another guide/);

  await captureWhenVisible(page, 'Nothing to hand over', 'handover-empty');
});

test('the receiver of a handover', async ({ api, app, page }) => {
  const offer = await createOfferWithReceiver(api);
  await offerBooking(offer);
  await app.open({ as: offer.receiver });
  await app.openTab(/Inbox/);
  await page.getByRole('tab', { name: /^Notices/ }).click();
  await captureWhenVisible(page, 'Nora Lindqvist asks you', 'handover-notice');
  await page.getByRole('tab', { name: /^Requests/ }).click();
  await captureWhenVisible(page, 'From other guides', 'handover-inbox');
  await pressButton(page, /^Nora asks you/);
  await captureWhenVisible(page, 'The original booking', 'handover-receiver');
  await captureAndCloseSheet(page, 'Decline', 'handover-decline');
  await pressButton(page, 'Accept');
  await captureWhenVisible(page, 'Your departures that day', 'handover-accept');
});

test('the client of a handover', async ({ api, app, page }) => {
  const offer = await createOfferWithReceiver(api);
  await acceptHandover(offer, await offerBooking(offer));
  await openBooking(app, offer.client, offer.booking);
  await captureWhenVisible(page, 'Nora suggests another guide', 'handover-client-booking');
  await pressButton(page, /^Nora suggests another guide/);
  await captureWhenVisible(page, 'The new trip', 'handover-client');
  await captureFrom(page, page.getByText('Your new booking'), 'handover-client-terms');
  await pressButton(page, /^Accept and pay/);
  await submitCard(app);
  await page.getByText('Paid $90.00').waitFor();
  await openBooking(app, offer.client, offer.booking);
  await captureWhenVisible(page, 'You go with another guide', 'handover-replaced');
});

test('a handover on the site', async ({ api, page }) => {
  const offer = await createOfferWithReceiver(api);
  const handover = await offerBooking(offer);
  await signInToSite(page, api, offer.receiver);
  await page.goto(`${api.url}/handover/${handover.id}`);
  await captureScreen(page, 'handover-site-receiver');
  await captureFrom(page, getButton(page, 'Decline'), 'handover-site-accept');

  await acceptHandover(offer, handover);
  await signInToSite(page, api, offer.client);
  await page.reload();
  await captureScreen(page, 'handover-site-client');
  await captureFrom(page, page.getByText('Your new booking'), 'handover-site-pay');
});
