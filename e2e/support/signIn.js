/** Signs in from Welcome with an emailed code. */
async function signInWithCode(page, api, email) {
  await page.getByRole('textbox', { name: 'Your email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(await api.getSignInCode(email));
}

/** Creates an account from Welcome. `role` is 'client' or 'guide'. */
async function signUp(page, api, { email, name = 'Sam Okafor', role = 'client' }) {
  await signInWithCode(page, api, email);
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  const roleName = role === 'guide' ? 'Run my guiding business' : 'Find and book trips';
  await page.getByRole('radio', { name: roleName }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

module.exports = { signInWithCode, signUp };
