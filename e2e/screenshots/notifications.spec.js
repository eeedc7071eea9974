const {
  test,
  captureScreen,
  createGuide,
  SEED_CLIENT_EMAIL,
  SEED_GUIDE_EMAIL,
} = require('../support');
const { pressButton } = require('../support/steps');
const { captureAndCloseSheet } = require('./steps');

test('client inbox', async ({ page, api, app }) => {
  const storage = { 'preview.pushAnswer': 'blocked' };
  await app.open({ as: await api.signIn(SEED_CLIENT_EMAIL), storage });
  await app.openTab('Inbox');
  await page.getByText('Hear when plans change').waitFor();
  await captureScreen(page, 'inbox-client');

  await pressButton(page, 'Notify me');
  await page.getByText('Notifications are off.').waitFor();
  await captureScreen(page, 'inbox-push-denied');

  await app.goOffline();
  await captureScreen(page, 'inbox-offline');
});

test('guide inbox', async ({ page, api, app }) => {
  const storage = { 'preview.pushStatus': 'granted' };
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL), storage });
  await app.openTab('Inbox');
  await page.getByRole('tab', { name: /^Requests · / }).waitFor();
  await captureScreen(page, 'inbox-requests');

  await page.getByRole('tab', { name: /^Notices/ }).click();
  await page
    .getByRole('button', { name: /^Unread/ })
    .first()
    .waitFor();
  await captureScreen(page, 'inbox-guide');
});

test('empty inbox', async ({ page, api, app }) => {
  await app.open({ as: await api.createUser() });
  await app.openTab('Inbox');
  await page.getByText('All quiet').waitFor();
  await captureScreen(page, 'inbox-empty');

  await app.open({ mode: 'client' });
  await app.openTab('Inbox');
  await captureScreen(page, 'inbox-signed-out');
});

test('calendar feed', async ({ page, api, app }) => {
  await app.open({ as: await createGuide(api) });
  await app.openTab('Profile');
  await pressButton(page, /^Calendar feed/);
  await page.getByText('Create my private link').waitFor();
  await captureScreen(page, 'calendar-feed-off');

  await pressButton(page, 'Create my private link');
  await page.getByText('Your feed is on').waitFor();
  await captureScreen(page, 'calendar-feed-created');

  await pressButton(page, 'Back');
  await pressButton(page, /^Calendar feed/);
  await captureScreen(page, 'calendar-feed-on');

  await captureAndCloseSheet(page, /^Get a new link/, 'calendar-feed-replace');
  await pressButton(page, /^Turn off the feed/);
  await page.getByText('Turn off the feed?').waitFor();
  await captureScreen(page, 'calendar-feed-revoke');
});
