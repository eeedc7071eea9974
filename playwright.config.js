const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/findChromium');

const SCREENSHOT_SPECS = '**/e2e/screenshots/**/*.spec.js';

function createScreenshotProject(width, height) {
  return {
    name: `${width}x${height}`,
    testMatch: SCREENSHOT_SPECS,
    timeout: 180_000,
    use: { viewport: { width, height }, deviceScaleFactor: 2, isSeeded: true },
  };
}

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/servePreview.js',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Denver',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      env: { ...process.env, FONTCONFIG_FILE: path.join(__dirname, 'e2e/support/fonts.conf') },
    },
  },
  projects: [
    { name: 'flows', testIgnore: SCREENSHOT_SPECS },
    createScreenshotProject(390, 844),
    createScreenshotProject(320, 568),
    // Only the public site runs on a desktop.
    { ...createScreenshotProject(1280, 800), testMatch: '**/e2e/screenshots/site*.spec.js' },
  ],
});
