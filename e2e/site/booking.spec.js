const { test, expect, createUniqueWord } = require('../support');
const { createBookedOffer, createOffer } = require('../support/bookingSteps');
const { openCalendarDate } = require('../support/calendar');
const { fillCode, fillVisitorDetails, payOnCardPage, signInToSite } = require('../support/site');
const { getButton, getTapCount, pressButton, startTapCount } = require('../support/steps');

const getCardPageOrigin = (api) => api.url.replace('localhost', '127.0.0.1');

test.beforeEach(({ api }) => api.put('/dev/card-page-origin', { origin: getCardPageOrigin(api) }));
test.afterEach(({ api }) => api.put('/dev/card-page-origin', { origin: null }));

/** The gateway's ledger is shared by a worker's tests, so each one has its own price. */
async function listPaymentStatuses(api, amountCents) {
  const payments = await api.listPayments();
  return payments
    .filter((payment) => payment.amount_cents === amountCents)
    .map(({ status }) => status);
}

for (const javaScriptEnabled of [false, true]) {
  test.describe(`with JavaScript ${javaScriptEnabled ? 'on' : 'off'}`, () => {
    let sitePage;
    test.beforeEach(async ({ browser }) => {
      sitePage = await browser.newPage({ javaScriptEnabled });
    });
    test.afterEach(() => sitePage.close());

    test('a new visitor books from a guide’s link in 5 taps, and both find it in the app', async ({
      api,
      app,
      page,
    }) => {
      const title = `Dawn paddle ${createUniqueWord()}`;
      const { guide, slot } = await createOffer(api, { title });
      await sitePage.goto(guide.profile.profile_url);
      await startTapCount(sitePage);

      await sitePage.getByRole('link', { name: title }).click();
      await sitePage.getByRole('link', { name: '9:00 AM' }).click();
      await pressButton(sitePage, 'More: Guests');
      await getButton(sitePage, 'Continue to pay $100.00').waitFor();
      const email = await fillVisitorDetails(sitePage);
      await pressButton(sitePage, 'Continue to pay $100.00');
      await fillCode(sitePage, api, email);
      await pressButton(sitePage, 'Continue to pay $100.00');
      await sitePage.waitForURL(`${getCardPageOrigin(api)}/**`);
      await pressButton(sitePage, 'Pay $100.00');
      await expect(sitePage.getByText('You’re booked!')).toBeVisible();
      // The count is kept by a script.
      if (javaScriptEnabled) expect(await getTapCount(sitePage)).toBe(5);

      await app.open({ as: guide });
      await openCalendarDate(page, slot.local_date);
      await expect(getButton(page, /^Sam Okafor.*Paid/)).toBeVisible();

      await app.open({ as: await api.createUser({ email, name: 'Sam Okafor' }) });
      await app.openTab('My Trips');
      await expect(getButton(page, new RegExp(`${title}.*Confirmed`))).toBeVisible();
    });

    test('reload, Back and a repeated submit give one booking and one charge', async ({ api }) => {
      const priceCents = javaScriptEnabled ? 7100 : 7200;
      const { guide, slot } = await createOffer(api, { price_cents: priceCents });
      const submit = () => pressButton(sitePage, /^Continue to pay/);
      const waitForCardPage = () => sitePage.waitForURL(`${getCardPageOrigin(api)}/**`);
      await sitePage.goto(`${api.url}/book/${slot.id}`);
      const email = await fillVisitorDetails(sitePage);

      await submit();
      await sitePage.waitForURL('**/code');
      await sitePage.reload();
      await sitePage.goBack();
      await expect(sitePage.getByLabel('Email')).toHaveValue(email);
      await submit();
      await fillCode(sitePage, api, email);
      await submit();
      await waitForCardPage();
      await sitePage.reload();
      await sitePage.goBack();
      await getButton(sitePage, /^Continue to pay/).dblclick();
      await waitForCardPage();
      await payOnCardPage(sitePage);
      await expect(sitePage.getByText('You’re booked!')).toBeVisible();
      await sitePage.reload();
      await sitePage.goto(`${api.url}/book/${slot.id}`);

      await expect(sitePage.getByText('You’ve already booked this time')).toBeVisible();
      expect((await guide.get('/me/bookings?role=guide')).items).toHaveLength(1);
      expect(await listPaymentStatuses(api, priceCents)).toEqual(['captured']);
    });

    test('a client removes a guest after seeing the refund', async ({ api }) => {
      const { booking, client } = await createBookedOffer(api);
      await signInToSite(sitePage, api, client);
      await sitePage.goto(`${api.url}/b/${booking.id}`);

      await sitePage.getByRole('link', { name: 'Change or cancel' }).click();
      await pressButton(sitePage, 'Fewer: Guests');
      await pressButton(sitePage, 'Save and get $50.00 back');

      await expect(sitePage.getByText('Your booking is updated')).toBeVisible();
      expect((await client.get(`/bookings/${booking.id}`)).refunded_cents).toBe(5000);
    });
  });
}

test('a link holder pays the balance and returns from the card page', async ({ api, page }) => {
  const { client } = await createBookedOffer(api, { deposit_percent: 30 });
  const findLink = async () =>
    (await api.listMail(client.user.email))[0].text.match(/http\S+\?key=\S+/)?.[0];
  await expect.poll(findLink).toBeDefined();
  await page.goto(await findLink());

  await pressButton(page, 'Pay $70.00');
  await payOnCardPage(page);

  await expect(page.getByText('Payment received')).toBeVisible();
});
