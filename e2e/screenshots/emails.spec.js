const {
  test,
  expect,
  captureScreen,
  createBooking,
  createEmail,
  createOutsideBooking,
} = require('../support');
const { createOffer } = require('../support/bookingSteps');
const { acceptHandover, createOfferWithReceiver, offerBooking } = require('../support/handovers');
const { createPhoneInvite } = require('../support/reviewInvites');

async function captureMail({ page, api }, { email, subjectPattern, name }) {
  const findMail = async () =>
    (await api.listMail(email)).find(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findMail).toBeDefined();

  await page.setContent((await findMail()).html);
  await captureScreen(page, name);
}

test('sign-in and confirmation emails', async ({ page, api }) => {
  const { client, slot } = await createOffer(api);
  const { email } = client.user;
  await createBooking(client, { slot });

  await captureMail({ page, api }, { email, subjectPattern: /code/, name: 'email-sign-in-code' });
  await captureMail({ page, api }, { email, subjectPattern: /confirmed/, name: 'email-confirmed' });
});

test('the emails of a handover', async ({ page, api }) => {
  const offer = await createOfferWithReceiver(api);
  const captureMailTo = ({ user: { email } }, subjectPattern, name) =>
    captureMail({ page, api }, { email, subjectPattern, name });
  const handover = await offerBooking(offer);
  await captureMailTo(offer.receiver, /asks you/, 'email-handover-offered');

  await acceptHandover(offer, handover);
  await captureMailTo(offer.client, /suggests/, 'email-handover-suggested');
  await captureMailTo(offer.guide, /can take/, 'email-handover-accepted');

  await offer.client.post(`/handovers/${handover.id}/decline`);
  await captureMailTo(offer.guide, /not handed over/, 'email-handover-ended');
});

test('the email of a payment link', async ({ page, api }) => {
  const { guide, slot } = await createOffer(api);
  const email = createEmail();
  const booking = await createOutsideBooking(guide, slot, { paid: false, client_email: email });
  await guide.post(`/bookings/${booking.id}/payment-requests`, { amount_cents: 2000 });

  await captureMail({ page, api }, { email, subjectPattern: /requests/, name: 'email-pay-link' });
});

test('the email about a reply', async ({ page, api }) => {
  const { guide, client, slot } = await createOffer(api);
  const invite = await createPhoneInvite(guide, slot.package_id);
  const token = invite.path.split('/').pop();
  const review = await client.post(`/review-invites/${token}/review`, { rating: 5 });
  await guide.post(`/reviews/${review.id}/reply`, { text: 'Thank you, Jo.' });

  const { email } = client.user;
  await captureMail({ page, api }, { email, subjectPattern: /replied/, name: 'email-reply' });
});
