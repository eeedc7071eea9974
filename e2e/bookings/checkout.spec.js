const { test, expect, createBooking, listSlots, signInWithCode } = require('../support');
const {
  addSeat,
  createOffer,
  getLatestPayment,
  openCheckout,
  submitCard,
} = require('../support/bookingSteps');
const { pressButton } = require('../support/steps');

const getSuccessTitle = (page) => page.getByText('You’re booked!');

test('acceptance: paying for 2 of 4 seats confirms the booking and leaves 2', async ({
  api,
  app,
  page,
}) => {
  const offer = await createOffer(api);
  await openCheckout({ page, app }, offer);

  await addSeat(page);
  await pressButton(page, 'Pay $100.00');
  await submitCard(app);

  await expect(getSuccessTitle(page)).toBeVisible();
  await expect(page.getByText('Paid $100.00')).toBeVisible();
  const [slot] = await listSlots(api, offer.tripPackage.id);
  expect(slot.seats_left).toBe(2);
  expect(await getLatestPayment(api)).toMatchObject({ status: 'captured', amount_cents: 10_000 });
});

test('Back from a new booking leads to My Trips', async ({ api, app, page }) => {
  await openCheckout({ page, app }, await createOffer(api));
  await pressButton(page, 'Pay $50.00');
  await submitCard(app);
  await getSuccessTitle(page).waitFor();

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /Morning float.*Confirmed/ })).toBeVisible();
});

test('a declined card shows its reason, and another card books the trip', async ({
  api,
  app,
  page,
}) => {
  const offer = await createOffer(api);
  await openCheckout({ page, app }, offer);
  await pressButton(page, 'Pay $50.00');
  await submitCard(app, 'Has insufficient funds');
  await app.webPage.getByRole('alert').waitFor();
  await pressButton(page, 'Back');
  await expect(page.getByRole('alert')).toContainText('Your card has insufficient funds.');
  expect((await offer.client.get('/me/bookings')).items).toEqual([]);

  await pressButton(page, 'Try another card');
  await submitCard(app);

  await expect(getSuccessTitle(page)).toBeVisible();
});

test('closing the card page after the card went through still books the trip', async ({
  api,
  app,
  page,
}) => {
  await openCheckout({ page, app }, await createOffer(api));
  await pressButton(page, 'Pay $50.00');
  const cardPageUrl = await page.locator('iframe').getAttribute('src');
  await page.request.post(cardPageUrl, { form: { card: 'success' } });

  await pressButton(page, 'Back');

  await expect(getSuccessTitle(page)).toBeVisible();
});

test('a slot that sells out during payment is voided, and another time can be booked', async ({
  api,
  app,
  page,
}) => {
  const offer = await createOffer(api);
  await openCheckout({ page, app }, offer);
  await pressButton(page, 'Pay $50.00');
  await app.webPage.getByText('Test card').waitFor();
  await createBooking(await api.createUser(), { slot: offer.slot, partySize: 4 });

  await submitCard(app);

  await expect(page.getByText('No longer available')).toBeVisible();
  expect((await api.listPayments()).at(-2).status).toBe('cancelled');

  await pressButton(page, 'Pick another time');
  await pressButton(page, /^Choose \w{3},/);
  await pressButton(page, 'Pay $50.00');
  await submitCard(app);
  await expect(getSuccessTitle(page)).toBeVisible();
});

test('a gateway timeout keeps confirming and charges once', async ({ api, app, page }) => {
  await openCheckout({ page, app }, await createOffer(api));
  const previousPaymentCount = (await api.listPayments()).length;
  const fault = { method: 'capturePayment', kind: 'timeout_before', call_count: 1000 };
  await api.post('/dev/payment-faults', fault);

  await pressButton(page, 'Pay $50.00');
  await submitCard(app);
  await expect(page.getByText('There’s no need to pay again.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pay/ })).toBeHidden();
  await api.delete('/dev/payment-faults');

  await expect(getSuccessTitle(page)).toBeVisible();
  const newPayments = (await api.listPayments()).slice(previousPaymentCount);
  expect(newPayments).toMatchObject([{ status: 'captured' }]);
});

test('a client who leaves while the payment is confirming finds it in My Trips', async ({
  api,
  app,
  page,
}) => {
  await openCheckout({ page, app }, await createOffer(api));
  await api.post('/dev/payment-faults', { method: 'capturePayment', kind: 'pending' });
  await pressButton(page, 'Pay $50.00');
  await submitCard(app);
  await page.getByText('Still confirming').waitFor();

  await pressButton(page, 'Back');
  await page.getByText('Confirming your $50.00 payment').waitFor();
  await api.delete('/dev/payment-faults');

  await expect(page.getByRole('button', { name: /Morning float.*Confirmed/ })).toBeVisible();
});

test('a visitor signs in from Checkout and keeps the selection', async ({ api, app, page }) => {
  const { client, tripPackage } = await createOffer(api);
  await client.patch('/me', { phone: '+14065550142' });
  await openCheckout({ page, app }, { tripPackage });
  await addSeat(page);
  await page.getByLabel(/^Note for/).fill('One of us has never fished.');

  await pressButton(page, 'Sign in to book');
  await signInWithCode(page, api, client.user.email);
  await pressButton(page, 'Pay $100.00');
  await submitCard(app);

  await expect(getSuccessTitle(page)).toBeVisible();
  expect((await client.get('/me/bookings')).items).toMatchObject([
    { party_size: 2, contact_note: 'One of us has never fished.', client_phone: '+14065550142' },
  ]);
});

test('2 seats at ¥8,000 show and charge ¥16,000', async ({ api, app, page }) => {
  await openCheckout({ page, app }, await createOffer(api, { currency: 'JPY', price_cents: 8000 }));

  await addSeat(page);
  await pressButton(page, 'Pay ¥16,000');
  await submitCard(app);

  await expect(page.getByText('Paid ¥16,000')).toBeVisible();
  expect(await getLatestPayment(api)).toMatchObject({ amount_cents: 16_000, currency: 'JPY' });
});

test('a free trip is booked without a card page', async ({ api, app, page }) => {
  await openCheckout({ page, app }, await createOffer(api, { price_cents: 0 }));

  await pressButton(page, 'Book for free');

  await expect(getSuccessTitle(page)).toBeVisible();
});
