const { test, captureScreen } = require('../support');
const {
  createOffer,
  FAMILY_PRICES,
  openBooking,
  openCheckout,
  submitCard,
} = require('../support/bookingSteps');
const { pressButton } = require('../support/steps');
const { captureFrom, captureSheet, captureWhenVisible, closeSheet } = require('./steps');

async function addFamily(page) {
  for (const name of ['Adult', 'Child', 'Child', 'Packed lunch']) {
    await pressButton(page, `Increase ${name}`);
  }
}

test('a family books and changes its booking', async ({ page, api, app }) => {
  const offer = await createOffer(api, { ...FAMILY_PRICES, meeting_point_name: 'North boat ramp' });
  await openCheckout({ page, app }, offer);
  await addFamily(page);
  await captureWhenVisible(page, 'Pay $162.00', 'checkout-options');

  await pressButton(page, 'Pay $162.00');
  await submitCard(app);
  await page.getByText('You’re booked!').waitFor();
  await captureFrom(page, page.getByText('Paid $162.00'), 'client-booking-items');

  await pressButton(page, 'Change guests');
  await pressButton(page, 'Decrease Child');
  await captureWhenVisible(page, 'Back to your card', 'change-guests');
  await pressButton(page, 'Back');

  await pressButton(page, 'Change date');
  await page.getByRole('radio', { name: /^9:00/ }).click();
  await captureWhenVisible(page, 'Same price', 'change-date');

  await openCheckout({ page, app }, offer);
  await captureSheet(page, 'Pay $50.00', 'checkout-second-booking');
  await closeSheet(page);

  const [booking] = (await offer.client.get('/me/bookings')).items;
  await openBooking(app, offer.guide, booking);
  await captureWhenVisible(page, 'Guest list', 'guide-booking-options');
  await pressButton(page, 'Change guests');
  await pressButton(page, 'Increase Adult');
  await captureWhenVisible(page, 'Left to pay', 'guide-change-guests');
  await pressButton(page, 'Back');

  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: 'Other time' }).click();
  await captureScreen(page, 'reschedule-other-time');
  await pressButton(page, 'Back');

  await pressButton(page, 'Guest list');
  await captureWhenVisible(page, 'Checked in', 'guest-list-options');
  await pressButton(page, /^Add a walk-up/);
  await pressButton(page, 'Increase Child');
  await captureWhenVisible(page, 'Your price for this party is $75', 'outside-booking-options');
});

test('a private trip with a deposit changes during checkout', async ({ page, api, app }) => {
  const offer = await createOffer(api, {
    pricing_unit: 'group',
    price_cents: 65_000,
    included_guest_count: 2,
    extra_guest_cents: 10_000,
    deposit_percent: 50,
  });
  await openCheckout({ page, app }, offer);
  await pressButton(page, 'Increase Party size');
  await pressButton(page, 'Increase Party size');
  await captureWhenVisible(page, 'Pay $375.00 deposit', 'checkout-deposit');
  await captureFrom(page, page.getByText('Deposit today'), 'checkout-deposit-total');

  await offer.guide.patch(`/packages/${offer.tripPackage.id}`, { cancellation_cutoff_hours: 336 });
  await pressButton(page, 'Pay $375.00 deposit');
  await captureWhenVisible(page, 'no free cancellation any more', 'checkout-terms-changed');

  await api.post('/dev/payment-faults', { method: 'capturePayment', kind: 'pending' });
  await pressButton(page, 'Pay $375.00 deposit');
  await submitCard(app);
  await pressButton(page, 'Go to My Trips');
  await captureWhenVisible(page, 'Confirming your $375.00 payment', 'my-trips-payment-in-progress');
  await api.delete('/dev/payment-faults');
  await page.getByText('Upcoming').waitFor();
});
