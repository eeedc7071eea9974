const { test, expect, createEmail, createGuide, createPackage, signUp } = require('../support');
const { createBookedOffer } = require('../support/bookingSteps');
const { DAY_SECONDS } = require('../support/dates');
const { openProfileRow } = require('../support/guideSteps');
const { createPhoneInvite } = require('../support/reviewInvites');
const { pressButton } = require('../support/steps');

async function createCompletedBooking(api) {
  const offer = await createBookedOffer(api);
  await api.advanceClock(7 * DAY_SECONDS);
  return offer;
}

async function createGuideWithInvite(api) {
  const guide = await createGuide(api);
  return { guide, invite: await createPhoneInvite(guide, (await createPackage(guide)).id) };
}

test('acceptance: a completed trip takes one review, which raises rating_count', async ({
  page,
  api,
  app,
}) => {
  const { guide, client, booking } = await createCompletedBooking(api);
  await app.open({ as: client });
  await app.openTab('My Trips');

  await pressButton(page, /^Review/);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('A calm morning and three trout.');
  await pressButton(page, 'Post review');

  await expect(page.getByText('Thanks for your review')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: /^Review/ })).toBeHidden();
  await expect(client.post(`/bookings/${booking.id}/review`, { rating: 5 })).rejects.toThrow(
    'already_reviewed',
  );
  expect(await api.get(`/guides/${guide.profile.slug}`)).toMatchObject({
    rating_count: 1,
    rating_avg: 4,
  });
});

test('a guide emails an invite for a completed booking', async ({ page, api, app }) => {
  const { guide, client } = await createCompletedBooking(api);
  await openProfileRow(page, app, guide, 'Reviews & invites');

  await pressButton(page, 'Invite to review');
  await pressButton(page, 'Email an invite to Jo Rivera');

  await expect(page.getByRole('button', { name: 'Resend the invite' })).toBeVisible();
  const mailTexts = (await api.listMail(client.user.email)).map((mail) => mail.text);
  expect(mailTexts).toContainEqual(expect.stringContaining(`${api.url}/r/`));
});

test('an invite to a new phone number opens the SMS composer with the link', async ({
  page,
  api,
  app,
}) => {
  const guide = await createGuide(api);
  await createPackage(guide);
  await openProfileRow(page, app, guide, 'Reviews & invites');
  await pressButton(page, 'Invite to review');
  await page.getByRole('tab', { name: 'Phone number' }).click();

  await page.getByRole('textbox', { name: 'phone number' }).fill('+61491570156');
  await pressButton(page, 'Text the invite');
  await page.getByRole('textbox', { name: 'Guest’s name' }).fill('Ida Berg');
  await pressButton(page, /^Package/);
  await page.getByRole('radio', { name: 'Morning float' }).click();
  await pressButton(page, /^Date of the trip/);
  await pressButton(page, 'Previous month');
  await page.getByRole('dialog').getByText('15', { exact: true }).click();
  await pressButton(page, 'Text the invite');

  await expect(app.systemNotice).toContainText(/sms:\+61491570156\?body=.*%2Fr%2F/);
});

test('a visitor writes a review from an invite, signs up and posts it', async ({
  page,
  api,
  app,
}) => {
  const { invite } = await createGuideWithInvite(api);
  await app.open({ path: invite.path });
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Worth the early start.');

  await pressButton(page, 'Sign in to post');
  await signUp(page, api, { email: createEmail(), name: 'Ida Berg' });
  await pressButton(page, 'Post review');

  await pressButton(page, 'See guide’s profile');
  await expect(page.getByText('Worth the early start.')).toBeVisible();
  await expect(page.getByText('Booked outside the app')).toBeVisible();
});

test('a guide replies to a review', async ({ page, api, app }) => {
  const { guide, invite } = await createGuideWithInvite(api);
  const client = await api.createUser();
  await client.post(`${invite.path.replace('/r/', '/review-invites/')}/review`, { rating: 5 });
  await openProfileRow(page, app, guide, 'Reviews & invites');

  await pressButton(page, 'Reply to Jo R.');
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Come back in spring!');
  await pressButton(page, 'Post reply');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Reply from Nora Lindqvist')).toBeVisible();
});
