const { readFile } = require('node:fs/promises');

const { expect } = require('@playwright/test');

const { captureScreen } = require('./captureScreen');

/** `scope` is a page, a frame or a locator. A string `name` must match in full. */
function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Presses the button `buttonName`, and returns the `fileName` and `content` that it downloads. */
async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadPromise;
  const content = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), content };
}

async function openAccountRow(page, app, name) {
  await app.openTab('Account');
  await page.getByRole('button', { name }).click();
}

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

/** Delays the matching requests until the returned function is called. */
async function holdResponses(page, urlPattern) {
  let releaseResponses;
  const release = new Promise((resolve) => (releaseResponses = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseResponses;
}

module.exports = {
  captureSheet,
  captureWhenVisible,
  closeSheet,
  downloadFile,
  getButton,
  holdResponses,
  openAccountRow,
  pressButton,
};
