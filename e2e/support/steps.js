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

/** Runs in the page. The processor's page has another origin, and so a count of its own. */
function addTapListener() {
  const countTap = () => (sessionStorage.tapCount = Number(sessionStorage.tapCount ?? 0) + 1);
  window.tapListener ??= countTap;
  window.addEventListener('pointerdown', window.tapListener, { capture: true });
}

/** Starts the count that `getTapCount` reads. Typing and the processor's page are not counted. */
async function startTapCount(page) {
  await page.addInitScript(addTapListener);
  await page.evaluate(addTapListener);
  await page.evaluate(() => sessionStorage.removeItem('tapCount'));
}

function getTapCount(page) {
  return page.evaluate(() => Number(sessionStorage.tapCount));
}

async function openAccountRow(page, app, name) {
  await app.openTab('Account');
  await page.getByRole('button', { name }).click();
}

module.exports = {
  downloadFile,
  getButton,
  getTapCount,
  openAccountRow,
  pressButton,
  startTapCount,
};
