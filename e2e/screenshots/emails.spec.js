const { test, expect, captureScreen, createBooking } = require('../support');
const { createOffer } = require('../support/bookingSteps');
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

test('the email about a reply', async ({ page, api }) => {
  const { guide, client, slot } = await createOffer(api);
  const invite = await createPhoneInvite(guide, slot.package_id);
  const token = invite.path.split('/').pop();
  const review = await client.post(`/review-invites/${token}/review`, { rating: 5 });
  await guide.post(`/reviews/${review.id}/reply`, { text: 'Thank you, Jo.' });

  const { email } = client.user;
  await captureMail({ page, api }, { email, subjectPattern: /replied/, name: 'email-reply' });
});
