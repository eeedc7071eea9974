const {
  test,
  expect,
  capturePage,
  createBooking,
  createEmail,
  createGuide,
  createOutsideBooking,
  createPackage,
  SEED_CLIENT_EMAIL,
  SEED_GUIDE_EMAIL,
} = require('../support');
const { createBookedOffer, createOffer } = require('../support/bookingSteps');
const { WAIVER_TERMS } = require('../support/guestForms');
const { acceptHandover, createOfferWithReceiver, offerBooking } = require('../support/handovers');
const { createPhoneInvite } = require('../support/reviewInvites');
const { fillCode, fillVisitorDetails, payOnCardPage, signInToSite } = require('../support/site');
const { getButton, pressButton } = require('../support/steps');
const { LONG_TITLE } = require('./steps');

const FAMILY_TRIP = {
  title: 'Emerald Lake by kayak',
  category: 'paddling',
  capacity: 8,
  price_name: 'Adult',
  price_cents: 8500,
  price_options: [
    { name: 'Child (6–12)', price_cents: 4500, kind: 'guest' },
    { name: 'Packed lunch', price_cents: 1200, kind: 'extra' },
  ],
  deposit_percent: 30,
  meeting_point_name: 'North shore boat ramp',
  meeting_point_directions: 'Look for the green trailer.',
  equipment_notes: 'A hat, water, and shoes that can get wet.',
};

async function capturePaths(page, api, pathsByName) {
  for (const [name, path] of Object.entries(pathsByName)) {
    const response = await page.goto(`${api.url}${path}`);
    expect(response.status(), path).toBe(name === 'not-found' ? 404 : 200);
    await capturePage(page, name);
  }
}

async function captureAfter(page, text, name) {
  await page.getByText(text).first().waitFor();
  await capturePage(page, name);
}

const pressLink = (page, name) => page.getByRole('link', { name }).click();

test('site: catalog', async ({ page, api }) => {
  const guide = await api.get('/guides/nora-lind');
  await capturePaths(page, api, {
    home: '/',
    'home-no-match': '/?q=zzzz&category=snow',
    guide: '/g/nora-lind',
    'guide-reviews': '/g/nora-lind/reviews',
    poster: '/g/nora-lind/poster',
    package: `/p/${guide.packages[0].id}`,
  });
});

test('site: long text, and a guide without payouts', async ({ page, api }) => {
  const name = 'Maximiliane Featherstonehaugh-Oyelaran';
  const guide = await createGuide(api, { name, hasPayouts: false });
  const tripPackage = await createPackage(guide, { title: LONG_TITLE, price_cents: 1_250_050 });
  const invite = await createPhoneInvite(guide, tripPackage.id);
  await capturePaths(page, api, {
    'guide-paused': `/g/${guide.profile.slug}`,
    'package-paused': `/p/${tripPackage.id}`,
    invite: invite.path,
  });
});

test('site: information', async ({ page, api }) => {
  await capturePaths(page, api, {
    'sign-in': '/sign-in',
    'booking-signed-out': '/b/00000000-0000-4000-8000-000000000000',
    'payment-return': '/payment-return',
    privacy: '/privacy',
    terms: '/terms',
    support: '/support',
    'not-found': '/g/nobody',
  });
});

test('site: from checkout to cancelling', async ({ page, api }) => {
  const { tripPackage } = await createOffer(api, FAMILY_TRIP);
  await capturePaths(page, api, { 'package-options': `/p/${tripPackage.id}` });

  await pressLink(page, 'Book now');
  for (const name of ['Adult', 'Child (6–12)', 'Child (6–12)']) {
    await pressButton(page, `More: ${name}`);
  }
  const email = await fillVisitorDetails(page);
  await captureAfter(page, 'Continue to pay $78.00', 'checkout');

  await page.getByLabel('Mobile').fill('555');
  await pressButton(page, /^Continue/);
  await captureAfter(page, 'Enter the full number', 'checkout-invalid');

  await page.getByLabel('Mobile').fill('406 555 0123');
  await pressButton(page, /^Continue/);
  await page.getByLabel('Code').fill('000');
  await pressButton(page, /^Continue/);
  await captureAfter(page, 'That code isn’t right', 'checkout-wrong-code');

  await fillCode(page, api, email);
  await pressButton(page, /^Continue/);
  await payOnCardPage(page, 'Is declined');
  await page.getByRole('alert').waitFor();
  await page.goto(`${api.url}/p/${tripPackage.id}`);
  await pressLink(page, 'Book now');
  await captureAfter(page, 'You haven’t been charged', 'checkout-declined');

  await pressButton(page, /^Continue/);
  await payOnCardPage(page);
  await captureAfter(page, 'You’re booked!', 'booking');

  await pressLink(page, 'Change or cancel');
  await pressButton(page, 'Fewer: Child (6–12)');
  await captureAfter(page, 'New total', 'change');

  await pressLink(page, 'Pick another time');
  await pressLink(page, '9:00 AM');
  await getButton(page, /^Move to/).waitFor();
  await capturePage(page, 'move');

  await pressButton(page, /^Move to/);
  await pressLink(page, 'Change or cancel');
  await pressLink(page, 'Cancel trip');
  await captureAfter(page, 'Cancel this trip?', 'cancel');

  await pressButton(page, /^Cancel and get/);
  await captureAfter(page, 'You cancelled this trip', 'booking-cancelled');
});

test('site: a request, and a time that sold out', async ({ page, api }) => {
  const offer = await createBookedOffer(api, { booking_mode: 'request', title: LONG_TITLE });
  const { booking, client, guide, slots } = offer;
  await createBooking(await api.createUser(), { slot: slots[1], partySize: 4 });
  await signInToSite(page, api, client);
  await capturePaths(page, api, {
    'checkout-request': `/book/${slots[2].id}`,
    'checkout-sold-out': `/book/${slots[1].id}`,
    'booking-requested': `/b/${booking.id}`,
  });

  await signInToSite(page, api, guide);
  await capturePaths(page, api, { 'booking-guide': `/b/${booking.id}`, 'trips-empty': '/trips' });
});

test('site: a payment that the bank has yet to confirm', async ({ page, api }) => {
  const { client, slot } = await createOffer(api);
  await signInToSite(page, api, client);
  await page.goto(`${api.url}/book/${slot.id}`);
  await pressButton(page, /^Continue/);
  await api.post('/dev/payment-faults', { method: 'capturePayment', kind: 'pending' });
  await payOnCardPage(page);
  await page.getByText('Confirming your payment').waitFor();

  // The Refresh header would reload the page during its capture.
  const html = await page.content();
  await page.goto(`${api.url}/terms`);
  await page.setContent(html);
  await capturePage(page, 'confirming');

  await api.delete('/dev/payment-faults');
  await pressLink(page, 'Check again');
  await page.getByText('You’re booked!').waitFor();
  await page.goto(`${api.url}/book/${slot.id}`);
  await captureAfter(page, 'already booked', 'checkout-booked');
});

test('site: sign-in and account deletion', async ({ page, api }) => {
  await page.goto(`${api.url}/account/delete`);
  await page.getByLabel('Email').fill('sam@example');
  await pressButton(page, 'Email me a code');
  await captureAfter(page, 'Enter an email like', 'sign-in-invalid');

  const email = createEmail();
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Email me a code');
  await fillCode(page, api, email);
  await capturePage(page, 'sign-in-code');
  await pressButton(page, 'Sign in');
  await captureAfter(page, 'What’s your name?', 'sign-in-name');
  await page.getByLabel('Your name').fill('Sam Okafor');
  await pressButton(page, 'Continue');
  await captureAfter(page, 'What we keep', 'account-delete');

  await page.getByRole('checkbox').check();
  await pressButton(page, 'Delete my account');
  await captureAfter(page, 'Your account is deleted', 'account-deleted');

  await signInToSite(page, api, await api.signIn(SEED_GUIDE_EMAIL));
  await capturePaths(page, api, { 'account-delete-blocked': '/account/delete' });
});

test('site: questions and a waiver', async ({ page, api }) => {
  const questions = [...WAIVER_TERMS.questions, { id: 'pickup', label: 'Where are you staying?' }];
  const offer = await createOffer(api, { ...WAIVER_TERMS, questions, booking_mode: 'request' });
  // Chromium on Linux has no share sheet, unlike a phone's browser.
  await page.addInitScript(() => (navigator.share = async () => {}));
  await signInToSite(page, api, offer.client);
  await page.goto(`${api.url}/p/${offer.tripPackage.id}`);
  await page.getByText('Read the waiver').click();
  await capturePage(page, 'package-waiver');

  await page.goto(`${api.url}/book/${offer.slot.id}?party_size=3`);
  await page.getByLabel('paddled before').selectOption('Beginner');
  await page.getByLabel('staying').fill('Lakeside Lodge');
  await capturePage(page, 'checkout-questions');
  await pressButton(page, /^Request for/);
  await payOnCardPage(page);
  await page.getByText('Waiting for').waitFor();

  await signInToSite(page, api, offer.guide);
  await page.reload();
  await captureAfter(page, 'Lakeside Lodge', 'booking-guide-answers');
  await pressButton(page, 'Approve');
  await page.getByText('Confirmed').waitFor();

  await signInToSite(page, api, offer.client);
  await page.reload();
  await getButton(page, 'Send to the others').waitFor();
  await capturePage(page, 'booking-waiver');
});

test('site: a payment link', async ({ page, api }) => {
  const { guide, slot } = await createOffer(api);
  const booking = await createOutsideBooking(guide, slot, { paid: false });
  const { url } = await guide.post(`/bookings/${booking.id}/payment-requests`, {
    amount_cents: 2000,
  });
  await page.goto(url);
  await capturePage(page, 'pay-link');

  await pressButton(page, 'Pay $20.00');
  await payOnCardPage(page);
  await captureAfter(page, 'Paid. Thank you!', 'pay-link-paid');
});

test('site: a handover', async ({ page, api }) => {
  const offer = await createOfferWithReceiver(api);
  const handover = await offerBooking(offer);
  async function captureAs(account, name) {
    await signInToSite(page, api, account);
    await page.goto(`${api.url}/handover/${handover.id}`);
    await capturePage(page, name);
  }

  await captureAs(offer.guide, 'handover-sender');
  await captureAs(offer.receiver, 'handover-receiver');
  await acceptHandover(offer, handover);
  await captureAs(offer.client, 'handover-client');
  await captureAs(await api.createUser(), 'handover-other-account');
});

test('site: after a trip', async ({ page, api }) => {
  const client = await api.signIn(SEED_CLIENT_EMAIL);
  const { items } = await client.get('/me/bookings');
  const { id } = items.find((booking) => booking.allowed_actions.includes('review'));
  await signInToSite(page, api, client);
  await capturePaths(page, api, { trips: '/trips', 'booking-completed': `/b/${id}` });

  await pressLink(page, 'Write a review');
  await page.getByRole('radio', { name: '4 stars' }).check();
  await capturePage(page, 'review');
});
