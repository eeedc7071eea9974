const { test, BOZEMAN, createEmail, signUp } = require('../support');
const { submitCard } = require('../support/bookingSteps');
const { fillNewPackage, savePackage } = require('../support/catalog');
const { pressButton } = require('../support/steps');
const { captureWhenVisible } = require('./steps');

test.use({
  isSeeded: false,
  hasOwnDatabase: true,
  permissions: ['geolocation'],
  geolocation: { latitude: BOZEMAN.lat, longitude: BOZEMAN.lng },
});

async function setUpGuide({ page, api, app }) {
  await app.open();
  await signUp(page, api, { email: createEmail(), name: 'Robin Ames', role: 'guide' });
  await pressButton(page, 'Use my location');
  await page.getByRole('button', { name: /^Time zone, Denver/ }).waitFor();
  await pressButton(page, 'Save and continue');
  await pressButton(page, 'Connect payouts');
  await pressButton(app.webPage, 'Finish setup');
  await pressButton(page, 'Done');
}

async function publishPackage(page) {
  await pressButton(page, /^Add your first trip/);
  await fillNewPackage(page, { title: 'Saturday paddle', price: '60' });
  await savePackage(page);
}

test('the first guide and the first client of an empty database', async ({ page, api, app }) => {
  await setUpGuide({ page, api, app });
  await captureWhenVisible(page, '2 of 4 done', 'first-use-checklist');
  await publishPackage(page);
  await captureWhenVisible(page, 'Package saved', 'first-use-published');

  await app.open();
  await signUp(page, api, { email: createEmail() });
  await captureWhenVisible(page, 'Saturday paddle', 'first-use-explore');
  await pressButton(page, /Saturday paddle/);
  await captureWhenVisible(page, 'Pick a time', 'first-use-detail');
  await pressButton(page, 'Book now');
  await pressButton(page, 'Pay $60.00');
  await submitCard(app);
  await captureWhenVisible(page, 'You’re booked!', 'first-use-booked');
});
