const { captureScreen } = require('./captureScreen');

/** Starts the app as `guide` and opens the row `name` of the Profile tab. */
async function openProfileRow(page, app, guide, name) {
  await app.open({ as: guide });
  await app.openTab('Profile');
  await page.getByRole('button', { name }).click();
}

async function openSales(app, guide) {
  await app.open({ as: guide });
  await app.openTab('Sales');
}

/** Scrolls `locator` to the top of the screen and captures it. */
async function captureFrom(page, locator, name) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureScreen(page, name);
}

module.exports = { captureFrom, openProfileRow, openSales };
