const { test, expect, listSlots } = require('../support');
const { createBookedOffer, getLatestPayment, openBooking } = require('../support/bookingSteps');
const { pressButton } = require('../support/steps');

async function enterRefund(page, amountText) {
  await pressButton(page, 'Refund');
  await page.getByLabel('Amount to refund').fill(amountText);
}

test('acceptance: a $30 refund of $100 is partial and shows in Sales', async ({
  api,
  app,
  page,
}) => {
  const { guide, booking } = await createBookedOffer(api);
  await openBooking(app, guide, booking);

  await enterRefund(page, '30');
  await pressButton(page, 'Refund $30.00');

  await expect(page.getByText('Confirmed · $30 refunded')).toBeVisible();
  expect((await guide.get(`/bookings/${booking.id}`)).status).toBe('partially_refunded');
  await pressButton(page, 'Back');
  await app.openTab('Sales');
  await expect(page.getByRole('button', { name: /Refund.*−\$30\.00/ })).toBeVisible();
});

test('a refund above the balance is refused and changes nothing', async ({ api, app, page }) => {
  const { guide, booking } = await createBookedOffer(api);
  await guide.post(`/bookings/${booking.id}/refund`, { amount_cents: 3000 });
  await openBooking(app, guide, booking);

  await enterRefund(page, '71');
  await pressButton(page, 'Refund $71.00');

  await expect(page.getByText('You can refund up to $70.00.')).toBeVisible();
  expect((await getLatestPayment(api)).refunded_cents).toBe(3000);
});

test('a refund that fails during a cancellation can be retried', async ({ api, app, page }) => {
  const { guide, booking } = await createBookedOffer(api);
  await api.post('/dev/payment-faults', { method: 'createRefund', kind: 'rejected' });
  await openBooking(app, guide, booking);
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel and refund $100.00');

  await pressButton(page, 'Retry the $100.00 refund');

  await expect(page.getByText('Cancelled · $100 refunded')).toBeVisible();
  expect((await getLatestPayment(api)).refunded_cents).toBe(10_000);
});

test('rescheduling moves the seats without a new charge', async ({ api, app, page }) => {
  const { guide, booking, tripPackage } = await createBookedOffer(api);
  const paymentsBefore = await api.listPayments();
  await openBooking(app, guide, booking);

  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: /^9:00.AM, 4 seats left/ }).click();
  await pressButton(page, /^Move to/);

  await expect(page.getByText('Jo’s trip has moved').first()).toBeVisible();
  const [oldSlot, newSlot] = await listSlots(api, tripPackage.id);
  expect([oldSlot.seats_left, newSlot.seats_left]).toEqual([4, 2]);
  expect(await api.listPayments()).toEqual(paymentsBefore);
});
