const { test, expect, captureScreen, createBooking, createOutsideBooking } = require('../support');
const { createOffer, openBooking, openCheckout } = require('../support/bookingSteps');
const { capturePage } = require('../support/captureScreen');
const { openCalendarDate } = require('../support/calendar');
const { openPackageEditor, openSection } = require('../support/catalog');
const { fillGuestForm, signGuestForm, WAIVER_TERMS } = require('../support/guestForms');
const { getButton, pressButton } = require('../support/steps');
const { captureAndCloseSheet, captureFrom, captureSheet, captureWhenVisible } = require('./steps');

test('the guest form, and the guest list', async ({ page, api, app }) => {
  const { guide, client, slot } = await createOffer(api, WAIVER_TERMS);
  const { guest_form: guestForm } = await createBooking(client, { slot, partySize: 3 });
  await createOutsideBooking(guide, slot, { party_size: 2, paid: false });

  await page.goto(guestForm.url);
  await capturePage(page, 'guest-form');
  await page.getByLabel('paddled before').selectOption('Beginner');
  await fillGuestForm(page, { name: 'Mia Rivera', weight: '60 lb', guardianName: 'Jo Rivera' });
  await capturePage(page, 'guest-form-minor');
  await pressButton(page, 'Sign and send');
  await page.getByText('Add another guest').waitFor();
  await capturePage(page, 'guest-form-sent');
  await signGuestForm(page, guestForm.url, { name: 'Jo Rivera', weight: '150 lb' });

  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await getButton(page, /Morning float/).click();
  await captureWhenVisible(page, '2 of 3 signed', 'guest-list-waivers');
  await app.goOffline();
  await captureAndCloseSheet(page, 'Waiver code', 'guest-list-waiver-code-offline');
  await app.goOnline();
  await captureSheet(page, /^Jo Rivera · 3/, 'guest-list-party-answers');

  await pressButton(page, /^Open booking/);
  await captureFrom(page, page.getByRole('heading', { name: 'Waiver' }), 'guide-booking-waiver');
  await captureAndCloseSheet(page, 'Remove Mia Rivera', 'guide-booking-remove-guest');
});

test('a party that shrinks after a guest has signed', async ({ page, api, app }) => {
  const { guide, client, slot } = await createOffer(api, {
    ...WAIVER_TERMS,
    questions: [WAIVER_TERMS.questions[1]],
  });
  const booking = await createBooking(client, { slot });
  await signGuestForm(page, booking.guest_form.url, { name: 'Mia Rivera', weight: '120 lb' });
  await client.patch(`/bookings/${booking.id}`, { party_size: 1, expected_amount_cents: 5000 });

  await app.open({ as: guide });
  await openCalendarDate(page, slot.local_date);
  await pressButton(page, /Morning float/);
  await captureWhenVisible(page, 'Check names', 'guest-list-check-names');
  await captureSheet(page, /^Jo Rivera · 1/, 'guest-list-check-names-party');

  await openBooking(app, client, booking);
  await page.getByText('Anyone missing?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-booking-check-names');
});

test("the client's questions and waiver", async ({ page, api, app }) => {
  const offer = await createOffer(api, WAIVER_TERMS);
  await app.open({ mode: 'client', path: `/p/${offer.tripPackage.id}` });
  await captureSheet(page, /^Waiver to sign/, 'detail-waiver');

  await openCheckout({ page, app }, offer);
  await pressButton(page, /^Pay/);
  await expect(page.getByText('Your guide needs this answer.')).toBeInViewport();
  await captureScreen(page, 'checkout-questions');

  await openBooking(app, offer.client, await createBooking(offer.client, offer));
  await captureWhenVisible(page, '0 of 2 signed', 'client-booking-waiver');
});

test('the editor of questions and the waiver', async ({ page, api, app }) => {
  const { guide, tripPackage } = await createOffer(api, WAIVER_TERMS);
  await app.open({ as: guide });
  await openPackageEditor(page, app, tripPackage.title);
  await openSection(page, /^Questions and waiver/);
  await captureScreen(page, 'package-editor-questions');
  await captureFrom(page, getButton(page, 'Add a question'), 'package-editor-waiver');
});
