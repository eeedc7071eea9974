const { test: baseTest, expect } = require('@playwright/test');

const { createApi } = require('./createApi');
const { createAppDriver } = require('./createAppDriver');
const { startApiServer } = require('./startApiServer');

const SERVER_START_TIMEOUT_MS = 180_000;

/** Holds a worker's API server. After `discardServer()`, the next test starts a new one. */
function createServerHolder(serverOptions) {
  let server = null;
  return {
    async getServerUrl() {
      server ??= await startApiServer(serverOptions);
      return server.url;
    },
    async discardServer() {
      await server?.stop();
      server = null;
    },
  };
}

const test = baseTest.extend({
  isSeeded: [false, { option: true, scope: 'worker' }],
  hasGateway: [true, { option: true, scope: 'worker' }],
  /** True for a test that must not see the records of earlier tests. */
  hasOwnDatabase: [false, { option: true }],

  baseURL: ({}, use) => use(process.env.E2E_PREVIEW_URL),

  serverHolder: [
    async ({ isSeeded, hasGateway }, use) => {
      const serverHolder = createServerHolder({ isSeeded, hasGateway });
      await use(serverHolder);
      await serverHolder.discardServer();
    },
    { scope: 'worker' },
  ],

  api: [
    async ({ serverHolder, hasOwnDatabase }, use) => {
      if (hasOwnDatabase) {
        await serverHolder.discardServer();
      }
      const url = process.env.E2E_API_URL ?? (await serverHolder.getServerUrl());
      let hasClockAdvanced = false;
      await use(createApi(url, { onClockAdvance: () => (hasClockAdvanced = true) }));
      if (hasClockAdvanced) {
        await serverHolder.discardServer();
      }
    },
    { timeout: SERVER_START_TIMEOUT_MS },
  ],

  app: async ({ page, api }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await use(await createAppDriver(page, api.url));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

module.exports = { test };
