const { readFile } = require('node:fs/promises');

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

module.exports = { downloadFile, getButton, openAccountRow, pressButton };
