const { expect } = require('@playwright/test');

const { captureScreen } = require('../support');
const { pressButton } = require('../support/steps');

const LONG_TITLE =
  'Full-day backcountry fly fishing float on the Middle Fork of the Flathead, with a riverside barbecue';

async function closeSheet(page) {
  const sheet = page.getByRole('dialog');
  await pressButton(sheet, 'Close');
  await expect(sheet).toBeHidden();
}

async function captureWhenVisible(page, text, name) {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, name);
}

/** Opens a sheet with the button `buttonName`, and captures it once its content has loaded. */
async function captureSheet(page, buttonName, name) {
  await pressButton(page, buttonName);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  await expect(sheet.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, name);
}

async function captureAndCloseSheet(page, buttonName, name) {
  await captureSheet(page, buttonName, name);
  await closeSheet(page);
}

/** Scrolls `locator` to the top of the screen and captures it. */
async function captureFrom(page, locator, name) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureScreen(page, name);
}

/** Delays the matching requests until the returned function is called. */
async function holdResponses(page, urlPattern) {
  let releaseResponses;
  const release = new Promise((resolve) => (releaseResponses = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseResponses;
}

module.exports = {
  captureAndCloseSheet,
  captureFrom,
  captureSheet,
  captureWhenVisible,
  closeSheet,
  holdResponses,
  LONG_TITLE,
};
