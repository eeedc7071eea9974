const { test, expect, createGuide } = require('../support');

const NEW_PASSWORD = 'a long new password';

async function openAccount(app, account) {
  await app.open({ as: account, mode: 'client' });
  await app.openTab('Account');
}

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Browse trips' })).toBeVisible();
}

async function submitNewPassword(page) {
  await page.getByRole('button', { name: /^Password/ }).click();
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
}

test('saves the name and an international phone number', async ({ page, api, app }) => {
  const client = await api.createUser();
  await openAccount(app, client);

  await page.getByRole('button', { name: 'Your details' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Zoë 山田');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+61 491 570 156');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Zoë 山田')).toBeVisible();
  expect((await client.get('/me')).phone).toBe('+61491570156');
});

test('sets a password after a recent code sign-in', async ({ page, api, app }) => {
  const client = await api.createUser();
  await openAccount(app, client);

  await submitNewPassword(page);

  await expect(page.getByText('Change your password')).toBeVisible();
  expect((await api.signIn(client.user.email, NEW_PASSWORD)).user.id).toBe(client.user.id);
});

test('replaces a forgotten password with an emailed code', async ({ page, api, app }) => {
  const client = await api.createUser();
  const { email } = client.user;
  await client.put('/me/password', { password: 'forgotten password' });
  await openAccount(app, await api.signIn(email, 'forgotten password'));

  await submitNewPassword(page);
  await page.getByText(`we sent a code to ${email}`).waitFor();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await api.getSignInCode(email));

  await expect(page.getByText('Password saved')).toBeVisible();
  expect((await api.signIn(email, NEW_PASSWORD)).user.id).toBe(client.user.id);
});

test('remembers guide mode after a restart', async ({ page, api, app }) => {
  await openAccount(app, await createGuide(api, { hasPayouts: false }));
  await page.getByRole('button', { name: 'Switch to guide mode' }).click();

  await app.restart();

  await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
});

test('revokes the token on sign-out', async ({ page, api, app }) => {
  const client = await api.createUser();
  await openAccount(app, client);

  await signOut(page);

  await expect.poll(() => client.get('/me').catch((error) => error.message)).toContain('401');
});

test('leaves nothing of the account on the device after sign-out', async ({ page, api, app }) => {
  const client = await api.createUser();
  await openAccount(app, client);

  await signOut(page);

  const accountPattern = new RegExp(`${client.token}|${client.user.email}|queryKey`);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(accountPattern);
});

test('stays signed in after an offline cold start', async ({ page, api, app }) => {
  await openAccount(app, await api.createUser({ name: 'Jo Rivera' }));

  await app.restartOffline();
  await app.openTab('Account');

  await expect(page.getByText('Jo Rivera')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Become a guide' })).toBeDisabled();
});
