const { expect } = require('@playwright/test');

const BLANK_PATH = '/blank';
const STARTUP_TIMEOUT_MS = 80_000;
// Twice the app's interval between two writes of the offline copy.
const OFFLINE_COPY_SETTLE_MS = 500;

/** Runs in the page. `context.setOffline` would also block loading the preview's own bundle. */
function overrideOnlineStatus() {
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem('e2e.isOffline') !== 'true',
  });
}

async function createStoredSession(account, mode) {
  const user = account ? await account.get('/me') : null;
  const defaultMode = user?.has_guide_profile ? 'guide' : 'client';
  const state = { user, mode: mode ?? (user ? defaultMode : null) };
  return {
    'trailhand.session': JSON.stringify({ state, version: 0 }),
    ...(account && { 'trailhand.token': account.token }),
  };
}

/** The `app` fixture: starts the preview in `page` and controls its simulated device. */
async function createAppDriver(page, apiUrl) {
  const apiPattern = `${apiUrl}/**`;
  await page.addInitScript(overrideOnlineStatus);

  /** Cold-starts the app with its storage intact. `path` is the link that launches it. */
  async function restart(path = '/') {
    await page.goto(path, { timeout: STARTUP_TIMEOUT_MS });
    await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
  }

  /**
   * Starts a fresh install. `as` is a signed-in account, `mode: 'client'` alone is a visitor who
   * chose to browse, and `storage` holds settings for the fakes (see dev/README.md).
   */
  async function open({ as: account, mode, path, storage } = {}) {
    const session = await createStoredSession(account, mode);
    await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await page.goto(BLANK_PATH);
    await page.evaluate(
      (entries) => {
        localStorage.clear();
        Object.assign(localStorage, entries);
      },
      { 'preview.apiUrl': apiUrl, ...session, ...storage },
    );
    await restart(path);
  }

  async function setOnlineStatus(isOnline) {
    await page.evaluate((isOffline) => {
      sessionStorage.setItem('e2e.isOffline', isOffline);
      window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
    }, !isOnline);
  }

  async function goOffline() {
    await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
    await setOnlineStatus(false);
  }

  async function goOnline() {
    await page.unroute(apiPattern);
    await setOnlineStatus(true);
  }

  async function restartOffline(path) {
    await goOffline();
    await page.waitForFunction((settleMs) => {
      const offlineCopy = JSON.parse(localStorage.getItem('trailhand.offlineCopy'));
      return offlineCopy && Date.now() - offlineCopy.timestamp > settleMs;
    }, OFFLINE_COPY_SETTLE_MS);
    await restart(path);
  }

  return {
    open,
    restart,
    goOffline,
    goOnline,
    restartOffline,
    openTab: (name) => page.getByRole('tab', { name }).click(),
    /** What the fakes last passed to the share sheet, the clipboard or another app. */
    systemNotice: page.locator('#preview-system-notice'),
    /** The page inside the web view. */
    webPage: page.frameLocator('iframe'),
  };
}

module.exports = { createAppDriver };
