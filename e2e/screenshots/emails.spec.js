const { test, expect, captureScreen, createBooking } = require('../support');
const { createOffer } = require('../support/bookingSteps');

async function captureMail({ page, api }, { email, subjectPattern, name }) {
  const findMail = async () =>
    (await api.listMail(email)).find(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findMail).toBeDefined();

  await page.setContent((await findMail()).html);
  await captureScreen(page, name);
}

test('emails', async ({ page, api }) => {
  const { client, slot } = await createOffer(api);
  const { email } = client.user;
  await createBooking(client, { slot });

  await captureMail({ page, api }, { email, subjectPattern: /code/, name: 'email-sign-in-code' });
  await captureMail({ page, api }, { email, subjectPattern: /confirmed/, name: 'email-confirmed' });
});
