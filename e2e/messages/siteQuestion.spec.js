const { test, expect, createGuide, createPackage } = require('../support');
const { createEmail } = require('../support/createApi');
const { pressButton } = require('../support/steps');

test.use({ hasGateway: false });

async function signUpOnSite(site, api) {
  const email = createEmail();
  await site.getByLabel('Email').fill(email);
  await pressButton(site, 'Email me a code');
  await site.getByLabel('Code').fill(await api.getSignInCode(email));
  await pressButton(site, 'Sign in');
  await site.getByLabel('Your name').fill('Sam Okafor');
  await pressButton(site, 'Continue');
}

test('a visitor asks on the site, and the guide answers and adds the booking', async ({
  api,
  app,
  page,
  context,
}) => {
  const guide = await createGuide(api, { hasPayouts: false });
  const tripPackage = await createPackage(guide);
  const site = await context.newPage();
  await site.goto(`${api.url}/p/${tripPackage.id}`);
  await site.getByRole('link', { name: 'Ask the guide' }).click();
  await signUpOnSite(site, api);
  await site.getByLabel('Message Nora Lindqvist').fill('Can you take two of us next week?');
  await pressButton(site, 'Send');
  await expect(site).toHaveURL(/\/messages\//);

  await app.open({ as: guide });
  await app.openTab('Inbox');
  await pressButton(page, /^Sam Okafor, 1 unread/);
  await page.getByPlaceholder('Message Sam').fill('Gladly. Here is your booking.');
  await pressButton(page, 'Send');
  await pressButton(page, 'Add booking');
  await page.getByRole('radio', { name: /\d$/ }).nth(3).click();
  await pressButton(page, 'Increase Party size');
  await pressButton(page, 'Save');
  await expect(page.getByText('Total $100.00')).toBeVisible();

  await site.bringToFront();
  await expect(site.getByText('Gladly. Here is your booking.')).toBeVisible();
  await expect(site.getByRole('link', { name: /Morning float.*Total \$100\.00/ })).toBeVisible();
  await site.getByRole('link', { name: 'My trips' }).click();
  await expect(site.getByRole('link', { name: /Morning float.*\$100\.00 due/ })).toBeVisible();
});
