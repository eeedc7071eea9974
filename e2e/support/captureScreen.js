const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const FAILING_IMPACTS = ['serious', 'critical'];
// In a picture of the whole page, the sticky bar would cover a strip of its middle.
const UNPINNED_BAR_STYLE = '.action-bar { position: static !important }';
const MAX_CAPTURE_COUNT = 6;

/** Captures until two frames are equal. A shimmering skeleton ends at `MAX_CAPTURE_COUNT`. */
async function captureSettledFrame(page, options) {
  let frame = await page.screenshot(options);
  for (let count = 1; count < MAX_CAPTURE_COUNT; count += 1) {
    const previousFrame = frame;
    frame = await page.screenshot(options);
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

async function saveFrame(page, name, options) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  const directory = path.join(OUTPUT_DIRECTORY, test.info().project.name);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${name}.png`), await captureSettledFrame(page, options));
}

function createAxe(page) {
  return new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
}

function expectNoViolations(violations, name) {
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(descriptions, `axe violations on ${name}`).toEqual([]);
}

/** Saves `screenshots/<viewport>/<name>.png` and fails the test on a serious axe violation. */
async function captureScreen(page, name) {
  await saveFrame(page, name);
  const { violations } = await createAxe(page)
    // A phone scrolls by touch, and react-native-web gives a ScrollView no tab stop.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  expectNoViolations(
    violations.filter(({ impact }) => FAILING_IMPACTS.includes(impact)),
    name,
  );
}

/** Saves a whole page of the public site, and fails on any axe violation or sideways overflow. */
async function capturePage(page, name) {
  await page.evaluate(() => [...document.images].forEach((image) => (image.loading = 'eager')));
  await saveFrame(page, `page-${name}`, { fullPage: true, style: UNPINNED_BAR_STYLE });
  expectNoViolations((await createAxe(page).analyze()).violations, name);
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(pageWidth, `width of ${name}`).toBe(page.viewportSize().width);
}

module.exports = { capturePage, captureScreen };
