const { test, captureScreen, SEED_GUIDE_EMAIL } = require('../support');
const { openAccountRow, pressButton } = require('../support/steps');
const { captureWhenVisible } = require('./steps');

test('report and block', async ({ page, api, app }) => {
  await app.open({ as: await api.createUser(), path: '/g/nora-lind' });
  await pressButton(page, 'Report or block');
  await pressButton(page, 'Send report');
  await page.getByText('Choose a reason.').waitFor();
  await captureScreen(page, 'report-error');

  await page.getByRole('radio', { name: 'False or misleading' }).click();
  await page.getByRole('textbox', { name: 'Tell us more' }).fill('The photos show another lake.');
  await captureScreen(page, 'report');

  await pressButton(page, 'Send report');
  await page.getByText('Thanks for telling us').waitFor();
  await captureScreen(page, 'report-sent');

  await page.getByRole('button', { name: 'Block Nora Lind' }).click();
  await page.getByText('Block Nora Lind?').waitFor();
  await captureScreen(page, 'block-sheet');

  await pressButton(page, 'Block');
  await page.getByText('Nora Lind is blocked').waitFor();
  await app.restart('/g/nora-lind');
  await captureWhenVisible(page, 'You blocked Nora Lind', 'guide-profile-blocked');

  await app.restart();
  await openAccountRow(page, app, 'Blocked people');
  await page.getByText('Unblock').waitFor();
  await captureScreen(page, 'blocked-users');
});

test('no blocked users', async ({ page, api, app }) => {
  await app.open({ as: await api.createUser() });
  await openAccountRow(page, app, 'Blocked people');
  await page.getByText('You haven’t blocked anyone').waitFor();
  await captureScreen(page, 'blocked-users-empty');
});

test('account deletion', async ({ page, api, app }) => {
  await app.open({ as: await api.createUser() });
  await openAccountRow(page, app, 'Delete account');
  await page.getByText('What we delete').waitFor();
  await captureScreen(page, 'delete-account');

  await pressButton(page, 'Delete my account');
  await page.getByText('Delete your account?').waitFor();
  await captureScreen(page, 'delete-account-sheet');
});

test('refused account deletion', async ({ page, api, app }) => {
  await app.open({ as: await api.signIn(SEED_GUIDE_EMAIL), mode: 'client' });
  await openAccountRow(page, app, 'Delete account');
  await page.getByText('Settle these first').waitFor();
  await captureScreen(page, 'delete-account-blocked');
});
