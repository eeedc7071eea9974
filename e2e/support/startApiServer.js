const { spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { probePort, waitForUrl } = require('../../dev/scripts/ports');
const { requireFromServer, SERVER_DIRECTORY } = require('./serverPackage');

const ADMIN_DATABASE_URL = process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres';

async function dropDatabase(databaseName) {
  const { Client } = requireFromServer('pg');
  const client = new Client(ADMIN_DATABASE_URL);
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

/** Starts the dev server on a free port and a new database. `stop()` removes both. */
async function startApiServer({ isSeeded }) {
  const databaseName = `trailhand_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(ADMIN_DATABASE_URL);
  databaseUrl.pathname = databaseName;
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'trailhand-e2e-'));
  const port = await probePort(0);
  const url = `http://localhost:${port}`;

  const serverProcess = spawn(process.execPath, ['dev/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: port,
      DATABASE_URL: databaseUrl.href,
      PHOTO_DIRECTORY: photoDirectory,
      SEED: isSeeded,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  async function stop() {
    serverProcess.kill('SIGKILL');
    await exit;
    await dropDatabase(databaseName);
    await rm(photoDirectory, { recursive: true });
  }

  if (!(await waitForUrl(`${url}/health`, serverProcess))) {
    await stop();
    throw new Error(`The dev server exited with code ${serverProcess.exitCode}`);
  }
  return { url, stop };
}

module.exports = { startApiServer };
