const { test, expect } = require('../support');
const { openBooking, submitCard } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { acceptHandover, createOfferWithReceiver, offerBooking } = require('../support/handovers');
const { payOnCardPage, signInToSite } = require('../support/site');
const { pressButton } = require('../support/steps');

async function listUpcomingTitles(client) {
  const { items } = await client.get('/me/bookings');
  return items.filter((booking) => booking.is_upcoming).map((booking) => booking.package_title);
}

test('a guide hands a paid booking over, and the client ends with one trip', async ({
  api,
  app,
  page,
}) => {
  const { guide, receiver, client, slot, booking } = await createOfferWithReceiver(api);
  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await pressButton(page, /^Morning float/);
  await pressButton(page, /^Hand over to another guide/);
  await page.getByRole('radio', { name: /Sam Whitaker/ }).click();
  await pressButton(page, 'Ask Sam');
  await expect(page.getByText('1 offer is open')).toBeVisible();

  await app.open({ as: receiver });
  await app.openTab(/Inbox/);
  await pressButton(page, /^Nora asks you/);
  await pressButton(page, 'Accept');
  await page.getByLabel('Total for the party').fill('90');
  await pressButton(page, 'Hold the seats and ask the guest');
  await expect(page.getByRole('heading', { name: 'Waiting for the guest' })).toBeVisible();

  await openBooking(app, client, booking);
  await pressButton(page, /^Nora suggests another guide/);
  await pressButton(page, 'Accept and pay $90.00');
  await submitCard(app);

  await expect(page.getByText('Paid $90.00')).toBeVisible();
  expect(await listUpcomingTitles(client)).toEqual(['Wade fishing on the Gallatin']);
  expect(await guide.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'refunded',
    refunded_cents: 10000,
  });
  expect((await api.listPayments()).at(-1)).toMatchObject({ status: 'captured' });
  expect((await receiver.get('/me/bookings?role=guide')).items).toMatchObject([
    { status: 'confirmed', paid_cents: 9000 },
  ]);
});

test('the client declines in the app and keeps the booking', async ({ api, app, page }) => {
  const offer = await createOfferWithReceiver(api);
  await acceptHandover(offer, await offerBooking(offer));
  await openBooking(app, offer.client, offer.booking);
  await pressButton(page, /^Nora suggests another guide/);

  await pressButton(page, 'Decline and keep my booking');
  await pressButton(page, 'Decline the offer');

  await expect(page.getByText('You declined the new trip.')).toBeVisible();
  expect(await listUpcomingTitles(offer.client)).toEqual([offer.tripPackage.title]);
});

test('the client pays on the site', async ({ api, page }) => {
  const offer = await createOfferWithReceiver(api);
  const handover = await acceptHandover(offer, await offerBooking(offer));
  await signInToSite(page, api, offer.client);
  await page.goto(`${api.url}/handover/${handover.id}`);

  await pressButton(page, 'Accept and pay $90.00');
  await payOnCardPage(page);

  await expect(page.getByText('You’re booked!')).toBeVisible();
  expect(await listUpcomingTitles(offer.client)).toEqual(['Wade fishing on the Gallatin']);
});
