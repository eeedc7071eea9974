const { test, expect, createEmail, createGuide, signInWithCode, signUp } = require('../support');

const PASSWORD = 'correct horse battery';

function getWelcomeHeading(page) {
  return page.getByRole('heading', { name: 'Go with someone who knows the way.' });
}

function getSelectedTab(page) {
  return page.getByRole('tab', { selected: true }).and(page.locator('a'));
}

async function submitPassword(page, email, password) {
  await page.getByRole('textbox', { name: 'Your email' }).fill(email);
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens the details form with a new name, then saves it after the session was revoked. */
async function saveNameWithExpiredToken({ page, api, app }) {
  const client = await api.createUser();
  await app.open({ as: client });
  await app.openTab('Account');
  await page.getByRole('button', { name: 'Your details' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Jo Unsaved');
  await client.delete('/auth/session');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome back.' })).toBeVisible();
  return client;
}

test('shows Welcome on a fresh install', async ({ page, app }) => {
  await app.open();

  await expect(getWelcomeHeading(page)).toBeVisible();
});

test('opens Explore for a new client', async ({ page, api, app }) => {
  await app.open();

  await signUp(page, api, { email: createEmail(), role: 'client' });

  await expect(getSelectedTab(page)).toHaveText('Explore');
});

test('returns to the role step after a restart without a role', async ({ page, api, app }) => {
  await app.open();
  await signInWithCode(page, api, createEmail());
  await page.getByRole('textbox', { name: 'Your name' }).waitFor();

  await app.restart();

  await expect(page.getByRole('heading', { name: 'Welcome to Trailhand' })).toBeVisible();
});

test('opens Calendar for a guide who signs in with a password', async ({ page, api, app }) => {
  const guide = await createGuide(api, { hasPayouts: false });
  await guide.put('/me/password', { password: PASSWORD });
  await app.open();

  await submitPassword(page, ` ${guide.user.email.toUpperCase()} `, PASSWORD);

  await expect(getSelectedTab(page)).toHaveText('Calendar');
});

test('keeps the email after a wrong password', async ({ page, api, app }) => {
  const { user } = await api.createUser();
  await app.open();

  await submitPassword(page, user.email, 'wrong password');

  await expect(page.getByRole('alert')).toContainText('That email and password don’t match.');
  await expect(page.getByRole('textbox', { name: 'Your email' })).toHaveValue(user.email);
});

test('keeps the email when the server is unreachable', async ({ page, app }) => {
  await app.open();
  await app.goOffline();

  await page.getByRole('textbox', { name: 'Your email' }).fill('sam@example.com');
  await page.getByRole('button', { name: 'Email me a code' }).click();

  await expect(page.getByRole('alert')).toContainText('We can’t reach Trailhand.');
  await expect(page.getByRole('textbox', { name: 'Your email' })).toHaveValue('sam@example.com');
});

test('reports a timeout when the server does not answer', async ({ page, api, app }) => {
  await app.open();
  await page.route(`${api.url}/auth/code/request`, () => {});

  await page.getByRole('textbox', { name: 'Your email' }).fill('sam@example.com');
  await page.getByRole('button', { name: 'Email me a code' }).click();

  await expect(page.getByRole('alert')).toContainText('That took too long.', { timeout: 25_000 });
});

test('remembers that a visitor chose to browse', async ({ page, app }) => {
  await app.open();
  await page.getByRole('button', { name: 'Browse trips' }).click();

  await app.restart();

  await expect(getSelectedTab(page)).toHaveText('Explore');
});

test('returns a visitor to the tab that asked for sign-in', async ({ page, api, app }) => {
  await app.open({ mode: 'client' });
  await app.openTab('My Trips');
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();

  await signUp(page, api, { email: createEmail() });

  await expect(getSelectedTab(page)).toHaveText('My Trips');
});

test('returns to the unsaved form after an expired token', async ({ page, api, app }) => {
  const client = await saveNameWithExpiredToken({ page, api, app });

  await signInWithCode(page, api, client.user.email);

  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Jo Unsaved');
});

test('drops the expired user’s screens when another user signs in', async ({ page, api, app }) => {
  const otherClient = await api.createUser({ name: 'Sam Okafor' });
  await saveNameWithExpiredToken({ page, api, app });

  await signInWithCode(page, api, otherClient.user.email);

  await expect(getSelectedTab(page)).toHaveText('Explore');
});

test('signs out when Welcome is closed after an expired token', async ({ page, api, app }) => {
  await saveNameWithExpiredToken({ page, api, app });

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(getWelcomeHeading(page)).toBeVisible();
});
