const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const { requireFromServer } = require('./serverPackage');

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

/** Playwright's global setup: exports the preview and serves it, unless `E2E_PREVIEW_URL` is set. */
module.exports = async function servePreview() {
  if (process.env.E2E_PREVIEW_URL) {
    return undefined;
  }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });

  const express = requireFromServer('express');
  const root = path.join(DEV_DIRECTORY, 'dist');
  const server = express()
    .use(express.static(root))
    .use((req, res) => res.sendFile('index.html', { root }))
    .listen(0, 'localhost');
  await once(server, 'listening');
  process.env.E2E_PREVIEW_URL = `http://localhost:${server.address().port}`;

  return () => server.close();
};
