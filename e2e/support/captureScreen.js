const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const FAILING_IMPACTS = ['serious', 'critical'];
const MAX_CAPTURE_COUNT = 6;

/** Captures until two frames are equal. A shimmering skeleton ends at `MAX_CAPTURE_COUNT`. */
async function captureSettledFrame(page) {
  let frame = await page.screenshot();
  for (let count = 1; count < MAX_CAPTURE_COUNT; count += 1) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch, and react-native-web gives a ScrollView no tab stop.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Saves `screenshots/<viewport>/<name>.png` and fails the test on a serious axe violation. */
async function captureScreen(page, name) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  const directory = path.join(OUTPUT_DIRECTORY, test.info().project.name);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${name}.png`), await captureSettledFrame(page));
  expect.soft(await listSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
}

module.exports = { captureScreen };
