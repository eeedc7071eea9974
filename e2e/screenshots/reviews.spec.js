const { test, captureScreen, createGuide, createPackage, SEED_GUIDE_EMAIL } = require('../support');
const { openProfileRow } = require('../support/guideSteps');
const { createPhoneInvite } = require('../support/reviewInvites');
const { getButton, pressButton } = require('../support/steps');
const { captureFrom, captureWhenVisible, closeSheet, LONG_TITLE } = require('./steps');

async function createInvite(api) {
  const guide = await createGuide(api);
  return createPhoneInvite(guide, (await createPackage(guide)).id);
}

test('guide profile', async ({ page, api, app }) => {
  await app.open({ mode: 'client', path: '/g/nora-lind' });
  await captureWhenVisible(page, 'Trips', 'guide-profile');

  await page.getByRole('button', { name: 'Sam Whitaker' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide-profile-scrolled');

  await pressButton(page, 'See all');
  await captureWhenVisible(page, '5 stars', 'guide-reviews');

  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL), path: '/g/erik-halvorsen' });
  await captureWhenVisible(page, 'Trips', 'guide-profile-endorse');

  await app.restart('/g/nobody');
  await captureWhenVisible(page, 'We can’t find this guide', 'guide-profile-missing');
});

test("a package's reviews", async ({ page, app }) => {
  await app.open({ mode: 'client', path: '/g/nora-lind' });
  await captureFrom(page, page.getByRole('heading', { name: 'Trips' }), 'guide-profile-trips');
  await pressButton(page, /^Emerald Lake/);

  await page.getByRole('link', { name: /^\d+ reviews?$/ }).click();

  await captureWhenVisible(page, '5 stars', 'package-reviews');
});

test('write review', async ({ page, api, app }) => {
  const invite = await createInvite(api);
  await app.open({ as: await api.createUser(), path: invite.path });
  await pressButton(page, 'Post review');
  await captureWhenVisible(page, 'Choose from 1 to 5 stars.', 'write-review-error');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox').fill('A calm morning, three trout and very good coffee.');
  await captureScreen(page, 'write-review');

  await pressButton(page, 'Post review');
  await captureWhenVisible(page, 'Thanks for your review', 'write-review-posted');

  await app.restart(invite.path);
  await captureWhenVisible(page, 'This link has been used', 'write-review-used');

  await app.restart('/r/unknown');
  await captureWhenVisible(page, 'We don’t know this link', 'write-review-unknown');
});

test('reviews and invites', async ({ page, api, app }) => {
  await openProfileRow(page, app, await api.signIn(SEED_GUIDE_EMAIL), /^Reviews & invites/);
  await captureWhenVisible(page, '5 stars', 'own-reviews');

  await getButton(page, /^Reply to/)
    .first()
    .click();
  await captureWhenVisible(page, 'Post reply', 'reply-sheet');

  await closeSheet(page);
  await pressButton(page, 'Invite to review');
  await captureWhenVisible(page, 'These guests', 'invite-bookings');

  await page.getByRole('tab', { name: 'Phone number' }).click();
  await page.getByRole('textbox').fill('4065550199');
  await captureScreen(page, 'invite-phone');

  await pressButton(page, 'Text the invite');
  await captureWhenVisible(page, 'Which trip did they take?', 'invite-phone-trip');
});

test('endorse and share', async ({ page, api, app }) => {
  await openProfileRow(page, app, await api.signIn(SEED_GUIDE_EMAIL), /^Endorse guides/);
  await captureWhenVisible(page, 'Vouch for guides', 'endorse');

  await page.getByRole('searchbox').fill('zzzz');
  await captureWhenVisible(page, 'No guides found', 'endorse-no-match');

  await pressButton(page, 'Back');
  await pressButton(page, /^Share link/);
  await captureWhenVisible(page, 'Scan to see', 'share-link');

  await page.getByRole('button', { name: /^Add a button/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'share-link-tools');

  await pressButton(page, /^Add a button/);
  await captureWhenVisible(page, 'Copy the code', 'share-link-snippet');
});

test('a new guide', async ({ page, api, app }) => {
  const name = 'Maximiliane Featherstonehaugh-Oyelaran';
  const guide = await createGuide(api, { name, hasPayouts: false });
  await openProfileRow(page, app, guide, /^Reviews & invites/);
  await captureWhenVisible(page, 'No reviews yet', 'own-reviews-empty');

  await pressButton(page, 'Invite to review');
  await captureWhenVisible(page, 'Nobody to invite yet', 'invite-bookings-empty');

  await pressButton(page, 'Invite by phone number');
  await page.getByRole('textbox').fill('4065550199');
  await pressButton(page, 'Text the invite');
  await captureWhenVisible(page, 'Create a package first', 'invite-phone-no-packages');

  await app.restart(`/g/${guide.profile.slug}`);
  await captureWhenVisible(page, 'no trips on offer', 'guide-profile-empty');

  await app.goOffline();
  await captureWhenVisible(page, 'You’re offline', 'guide-profile-offline');
});

test('long names and titles', async ({ page, api, app }) => {
  const guide = await createGuide(api, {
    name: 'Maximiliane Featherstonehaugh-Oyelaran',
    area_name: 'The Bob Marshall Wilderness and the Middle Fork of the Flathead, Montana',
  });
  const tripPackage = await createPackage(guide, { title: LONG_TITLE, price_cents: 1_250_050 });
  const invite = await createPhoneInvite(guide, tripPackage.id);
  await app.open({ as: guide });
  await app.openTab('Profile');
  await captureWhenVisible(page, 'Connected', 'profile-long-text');

  await pressButton(page, /^Share link/);
  await captureWhenVisible(page, 'Scan to see', 'share-link-long-text');

  await pressButton(page, 'Preview');
  await page.getByRole('button', { name: LONG_TITLE }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide-profile-long-text');

  await app.open({ path: invite.path });
  await captureWhenVisible(page, 'Sign in to post', 'write-review-signed-out');

  await page.goto(guide.profile.profile_url);
  await captureScreen(page, 'page-guide-long-text');
});
