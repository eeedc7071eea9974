const {
  test,
  captureScreen,
  createEmail,
  SEED_CLIENT_EMAIL,
  SEED_GUIDE_EMAIL,
} = require('../support');
const { openAccountRow, pressButton } = require('../support/steps');
const { captureSheet, captureWhenVisible } = require('./steps');

test('sign-up', async ({ page, api, app }) => {
  const email = createEmail();
  await app.open();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Email me a code');
  await captureScreen(page, 'welcome-error');

  await page.getByRole('textbox', { name: 'Your email' }).fill(email);
  await pressButton(page, 'Email me a code');
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill('482');
  await captureScreen(page, 'verify-code');

  const code = await api.getSignInCode(email);
  await codeField.fill(code === '482913' ? '482914' : '482913');
  await page.getByText('That code isn’t right.').waitFor();
  await captureScreen(page, 'verify-code-error');

  await codeField.fill(code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sam Okafor');
  await page.getByRole('radio', { name: 'Run my guiding business' }).click();
  await captureScreen(page, 'choose-role');
});

test('an address that the mail server rejects', async ({ page, app }) => {
  const fields = { email: { code: 'email_undeliverable', message: 'email was rejected' } };
  const error = { code: 'invalid_input', message: 'email was rejected', fields };
  await page.route('**/auth/code/request', (route) =>
    route.fulfill({ status: 400, json: { error } }),
  );
  await app.open();
  await page.getByRole('textbox', { name: 'Your email' }).fill('jo@exmaple.com');
  await pressButton(page, 'Email me a code');
  await captureWhenVisible(page, 'This address can’t receive email', 'welcome-email-rejected');
});

test('visitor', async ({ page, app }) => {
  await app.open({ mode: 'client' });
  await app.openTab('My Trips');
  await captureScreen(page, 'my-trips-signed-out');

  await app.openTab('Account');
  await captureScreen(page, 'account-signed-out');

  await pressButton(page, 'Sign in or sign up');
  await page.getByRole('textbox', { name: 'Your email' }).fill(SEED_CLIENT_EMAIL);
  await captureScreen(page, 'welcome-resume');

  await pressButton(page, 'Use a password');
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'password-sign-in-error');
});

test('client account', async ({ page, api, app }) => {
  await app.open({ as: await api.signIn(SEED_CLIENT_EMAIL) });
  await app.openTab('Account');
  await captureScreen(page, 'account');

  await pressButton(page, /^Your details/);
  await captureScreen(page, 'edit-account');

  await pressButton(page, 'Back');
  await pressButton(page, /^Password/);
  await captureScreen(page, 'set-password');

  await page.getByLabel('New password').fill('a long new password');
  await pressButton(page, 'Save password');
  await page.getByRole('textbox', { name: '6-digit code' }).waitFor();
  await captureScreen(page, 'set-password-code');
});

test('guide account', async ({ page, api, app }) => {
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL), mode: 'client' });
  await app.openTab('Account');
  await app.goOffline();
  await captureScreen(page, 'account-offline');

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'account-sign-out');
});

test('unsaved edits and an expired session', async ({ page, api, app }) => {
  const client = await api.createUser();
  await app.open({ as: client });
  await openAccountRow(page, app, 'Your details');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Jo Unsaved');
  await captureSheet(page, 'Back', 'discard-sheet');

  await pressButton(page, 'Keep editing');
  await client.delete('/auth/session');
  await pressButton(page, 'Save');
  await captureWhenVisible(page, 'Welcome back.', 'welcome-expired');
});

test('a crash', async ({ page, api, app }) => {
  await page.route('**/me/bookings?*', (route) =>
    route.fulfill({ json: { items: [{ id: 'incomplete' }], next_cursor: null } }),
  );
  await app.open({ as: await api.createUser() });
  await app.openTab('My Trips');
  await captureWhenVisible(page, 'Something went wrong', 'crash');
});

test('offline without a saved copy', async ({ page, api, app }) => {
  await app.open({ as: await api.createUser() });
  await app.openTab('Account');
  await app.goOffline();
  await app.openTab('Inbox');
  await captureScreen(page, 'inbox-offline-empty');
});
