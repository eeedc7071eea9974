const {
  test,
  captureScreen,
  createBooking,
  createGuide,
  createPackage,
  getDateFromToday,
  SEED_CLIENT_EMAIL,
  SEED_GUIDE_EMAIL,
} = require('../support');
const {
  addSeat,
  createBookedOffer,
  createOffer,
  openBooking,
  openCheckout,
  submitCard,
} = require('../support/bookingSteps');
const { pressButton } = require('../support/steps');
const { captureSheet, captureWhenVisible, closeSheet, LONG_TITLE } = require('./steps');

const KAYAK_PACKAGE = {
  title: 'Hyalite Lake by kayak',
  category: 'paddling',
  meeting_point_name: 'North boat ramp',
  meeting_point_directions: 'Look for the orange kayak trailer.',
  equipment_notes: 'Water, sun hat, shoes that can get wet',
};

test('checkout', async ({ page, api, app }) => {
  const offer = await createOffer(api, KAYAK_PACKAGE);
  await offer.guide.patch('/me', { phone: '+14065550123' });
  await openCheckout({ page, app }, offer);
  await addSeat(page);
  await captureScreen(page, 'checkout');

  await pressButton(page, /^Pay/);
  await submitCard(app, 'Has insufficient funds');
  await app.webPage.getByRole('alert').waitFor();
  await captureScreen(page, 'checkout-card-page');

  await pressButton(page, 'Back');
  await captureWhenVisible(page, 'Try another card', 'checkout-declined');

  await createBooking(await api.createUser(), { slot: offer.slot, partySize: 3 });
  await pressButton(page, 'Try another card');
  await submitCard(app);
  await captureWhenVisible(page, 'Pick another time', 'checkout-sold-out');
  await captureSheet(page, 'Pick another time', 'checkout-change-time');

  await api.post('/dev/payment-faults', { method: 'capturePayment', kind: 'pending' });
  await pressButton(page, /^Choose \w{3},/);
  await pressButton(page, /^Pay/);
  await submitCard(app);
  await captureWhenVisible(page, 'Still confirming', 'checkout-confirming');

  await api.delete('/dev/payment-faults');
  await captureWhenVisible(page, 'You’re booked!', 'client-booking-success');
});

test('request', async ({ page, api, app }) => {
  const offer = await createOffer(api, { ...KAYAK_PACKAGE, booking_mode: 'request' });
  await openCheckout({ page, app }, offer);
  await captureScreen(page, 'checkout-request');

  await pressButton(page, /^Request for/);
  await submitCard(app);
  await captureWhenVisible(page, 'Request sent', 'client-booking-requested');
  await captureSheet(page, 'Withdraw request', 'client-booking-withdraw');
});

test('my trips', async ({ page, api, app }) => {
  await app.open({ as: await api.createUser() });
  await app.openTab('My Trips');
  await captureWhenVisible(page, 'No trips yet', 'my-trips-empty');

  await app.open({ as: await api.signIn(SEED_CLIENT_EMAIL) });
  await app.openTab('My Trips');
  await captureWhenVisible(page, 'Upcoming', 'my-trips');

  await pressButton(page, /^In \d+ days.*Confirmed/);
  await captureWhenVisible(page, 'Your guide', 'client-booking');
  await captureSheet(page, 'Cancel trip', 'client-booking-cancel');
  await closeSheet(page);
  await captureScreen(page, 'client-booking-receipt');

  await pressButton(page, 'Back');
  await pressButton(page, /Cancelled/);
  await captureWhenVisible(page, 'Your guide', 'client-booking-cancelled');

  await pressButton(page, 'Back');
  await page
    .getByRole('button', { name: /Completed/ })
    .first()
    .click();
  await captureWhenVisible(page, 'Book again', 'client-booking-completed');

  await pressButton(page, 'Back');
  await app.goOffline();
  await captureWhenVisible(page, 'You’re offline', 'my-trips-offline');
});

test('requests', async ({ page, api, app }) => {
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL) });
  await app.openTab(/Inbox/);
  await captureWhenVisible(page, 'Cards are charged only', 'requests');

  await page
    .getByRole('button', { name: /h left/ })
    .first()
    .click();
  await captureWhenVisible(page, 'Booking request', 'guide-booking-request');
  await captureSheet(page, 'Decline', 'guide-booking-decline');
});

test('card booking', async ({ page, api, app }) => {
  const { guide, slot, client } = await createOffer(api, KAYAK_PACKAGE);
  await client.patch('/me', { phone: '+14065550142' });
  await openBooking(app, guide, await createBooking(client, { slot, partySize: 3 }));
  await captureWhenVisible(page, 'Guest list', 'guide-booking');

  await captureSheet(page, 'Refund', 'guide-booking-refund');
  await page.getByRole('radio', { name: /^Full/ }).click();
  await page.getByRole('switch', { name: 'Also cancel the trip' }).click();
  await captureScreen(page, 'guide-booking-refund-full');
  await closeSheet(page);

  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: /seats left/ }).click();
  await captureScreen(page, 'reschedule');
  await pressButton(page, 'Back');

  await api.post('/dev/payment-faults', { method: 'createRefund', kind: 'rejected' });
  await captureSheet(page, 'Cancel', 'guide-booking-cancel');
  await pressButton(page, /^Cancel and refund/);
  await captureWhenVisible(page, /^Retry the/, 'guide-booking-refund-failed');
});

test('outside booking', async ({ page, api, app }) => {
  const { guide, slot } = await createBookedOffer(api, KAYAK_PACKAGE);
  const booking = await guide.post('/outside-bookings', {
    slot_id: slot.id,
    client_name: 'Eli Moss',
    client_phone: '+14065550188',
    party_size: 2,
    paid: false,
  });
  await guide.post(`/bookings/${booking.id}/payments`, { amount_cents: 4000 });
  await openBooking(app, guide, booking);
  await captureWhenVisible(page, 'Edit booking', 'guide-booking-outside');

  await captureSheet(page, 'Record payment', 'guide-booking-record-payment');
  await closeSheet(page);
  await captureSheet(page, 'Refund', 'guide-booking-refund-outside');
});

test('long title', async ({ page, api, app }) => {
  const offer = await createOffer(api, {
    title: LONG_TITLE,
    pricing_unit: 'group',
    price_cents: 125_000,
  });
  await openCheckout({ page, app }, offer);
  await captureScreen(page, 'checkout-long-title');

  await pressButton(page, /^Pay/);
  await submitCard(app);
  await captureWhenVisible(page, 'You’re booked!', 'client-booking-long-title');

  await pressButton(page, 'Back');
  await captureWhenVisible(page, 'Upcoming', 'my-trips-long-title');

  const [booking] = (await offer.client.get('/me/bookings')).items;
  await openBooking(app, offer.guide, booking);
  await captureWhenVisible(page, 'Guest list', 'guide-booking-long-title');
  await pressButton(page, 'Guest list');
  await captureWhenVisible(page, 'Checked in', 'guest-list-long-title');

  await app.restart('/b/unknown');
  await captureWhenVisible(page, 'We can’t find this booking', 'booking-not-found');
});

test('rescheduling without a free departure', async ({ page, api, app }) => {
  const guide = await createGuide(api);
  const { id: packageId } = await createPackage(guide, { schedule_rules: [] });
  const booking = await guide.post('/outside-bookings', {
    package_id: packageId,
    local_date: getDateFromToday(5),
    local_time: '09:00',
    client_name: 'Eli Moss',
    party_size: 2,
  });
  await openBooking(app, guide, booking);
  await pressButton(page, 'Reschedule');
  await captureWhenVisible(page, 'Other clients can’t book this time', 'reschedule-no-slots');
});

test('rescheduling into blocked time', async ({ page, api, app }) => {
  const { guide, slot, client } = await createOffer(api, KAYAK_PACKAGE);
  const booking = await createBooking(client, { slot });
  await guide.post('/time-blocks', {
    start_date: getDateFromToday(0),
    end_date: getDateFromToday(10),
  });
  await openBooking(app, guide, booking);
  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: /^9:00/ }).click();
  await captureSheet(page, /^Move to/, 'reschedule-conflict');
});
