const { BOZEMAN, createEmail, signUp } = require('../../support');
const { fillNewPackage, savePackage } = require('../../support/catalog');
const { addDays, getDateFromToday } = require('../../support/dates');
const { pressButton } = require('../../support/steps');

/** For `test.use`: an empty database, and a phone in Bozeman. */
const FIRST_USE_OPTIONS = {
  isSeeded: false,
  hasOwnDatabase: true,
  permissions: ['geolocation'],
  geolocation: { latitude: BOZEMAN.lat, longitude: BOZEMAN.lng },
};

// Far enough ahead for free cancellation, on whichever weekday the test runs.
const FIRST_SATURDAY = getDateFromToday(13 - new Date().getUTCDay());
const SECOND_SATURDAY = addDays(FIRST_SATURDAY, 7);
const THIRD_SATURDAY = addDays(FIRST_SATURDAY, 14);

/** Signs up Robin Ames as a guide with payouts. */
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

module.exports = {
  FIRST_SATURDAY,
  FIRST_USE_OPTIONS,
  publishPackage,
  SECOND_SATURDAY,
  setUpGuide,
  THIRD_SATURDAY,
};
