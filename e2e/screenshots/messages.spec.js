const {
  test,
  captureScreen,
  createGuide,
  createPackage,
  SEED_CLIENT_EMAIL,
  SEED_GUIDE_EMAIL,
} = require('../support');
const { getButton, pressButton } = require('../support/steps');
const { captureAndCloseSheet, captureSheet, captureWhenVisible, LONG_TITLE } = require('./steps');

async function openMessages(page, app, account) {
  await app.open({ as: account, storage: { 'preview.pushStatus': 'granted' } });
  await app.openTab('Inbox');
  await page.getByRole('tab', { name: /^Messages/ }).click();
}

test('a guide’s messages', async ({ page, api, app }) => {
  await openMessages(page, app, await api.signIn(SEED_GUIDE_EMAIL));
  await captureWhenVisible(page, /^Paid, thank you/, 'messages-list');

  await pressButton(page, /Paid, thank you/);
  await captureWhenVisible(page, '$78.00 paid', 'messages-conversation');

  await pressButton(page, 'Add booking');
  await captureWhenVisible(page, /^It shows in their My Trips/, 'messages-add-booking');
  await pressButton(page, 'Back');

  await captureAndCloseSheet(page, 'Request payment', 'messages-request-payment');
  await captureSheet(page, 'More', 'messages-menu');
  await pressButton(page, 'Report their messages');
  await captureWhenVisible(page, 'Report these messages', 'messages-report');
});

test('a client’s question', async ({ page, api, app }) => {
  const guide = await createGuide(api, { hasPayouts: false });
  const tripPackage = await createPackage(guide, { title: LONG_TITLE });
  await app.open({ as: await api.createUser(), path: `/p/${tripPackage.id}` });
  await captureWhenVisible(page, 'Ask Nora', 'messages-ask-trip');

  await pressButton(page, 'Ask Nora');
  await captureWhenVisible(page, /^Write to Nora/, 'messages-first');

  await page.route(`${api.url}/conversations`, (route) => route.abort(), { times: 1 });
  await page.getByPlaceholder('Message Nora').fill('Could we start at ten? Our train is late.');
  await pressButton(page, 'Send');
  await captureWhenVisible(page, /^Not sent/, 'messages-failed');

  await pressButton(page, 'Retry');
  await page.getByText('Today', { exact: true }).waitFor();
  await app.goOffline();
  await captureScreen(page, 'messages-offline');
  await app.goOnline();

  await pressButton(page, 'More');
  await pressButton(page, /^Block Nora/);
  await pressButton(page, 'Block');
  await captureWhenVisible(page, /^You blocked/, 'messages-blocked');
});

test('a client without messages', async ({ page, api, app }) => {
  await openMessages(page, app, await api.createUser());
  await captureWhenVisible(page, 'No messages yet', 'messages-empty');
});

test('Message on a booking, and the other mode’s count', async ({ page, api, app }) => {
  const client = await api.signIn(SEED_CLIENT_EMAIL);
  const [booking] = (await client.get('/me/bookings')).items;
  await app.open({ as: client, path: `/b/${booking.id}` });
  await getButton(page, /^Message /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'messages-booking');

  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL), mode: 'client' });
  await app.openTab('Inbox');
  await captureWhenVisible(page, /new in guide mode/, 'inbox-other-mode');
  await app.openTab('Account');
  await captureWhenVisible(page, /new in that Inbox/, 'account-other-mode');
});

test('a guide’s own endorsements', async ({ page, api, app }) => {
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL), path: '/g/nora-lind' });
  await pressButton(page, 'Manage');
  await getButton(page, /^Remove /)
    .first()
    .waitFor();
  await captureScreen(page, 'endorsers');

  await getButton(page, /^Remove /)
    .first()
    .click();
  await captureWhenVisible(page, 'Remove this endorsement?', 'endorsers-remove');
});

test('messages on the site', async ({ page, api, context }) => {
  await page.goto(`${api.url}/g/nora-lind`);
  await captureScreen(page, 'site-ask-profile');

  const { token } = await api.signIn(SEED_GUIDE_EMAIL);
  await context.addCookies([{ name: 'trailhand_session', value: token, url: api.url }]);
  await page.goto(`${api.url}/messages`);
  await captureScreen(page, 'site-messages');

  await page.getByRole('link', { name: /Paid, thank you/ }).click();
  await captureWhenVisible(page, '$78.00 paid', 'site-conversation');

  await page.getByRole('link', { name: 'Report or block' }).click();
  await captureWhenVisible(page, 'Send report', 'site-conversation-report');

  await page.goto(`${api.url}/ask/sam-whitaker`);
  await captureScreen(page, 'site-ask');
});
