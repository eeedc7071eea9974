const { spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { probePort, waitForUrl } = require('../../dev/scripts/ports');
const { SERVER_DIRECTORY } = require('./serverPackage');

const POSTGRES_URL =
  process.env.TEST_DATABASE_URL ?? process.env.DATABASE_URL ?? 'postgres://localhost:5432/postgres';

/** Starts the dev server on a free port and a new database. `stop()` removes both. */
async function startApiServer({ isSeeded, hasGateway = true }) {
  const { dropDatabase, replaceDatabaseName } = await import('../../server/dev/databases.js');
  const databaseName = `trailhand_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(POSTGRES_URL, databaseName);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'trailhand-e2e-'));
  const port = await probePort(0);
  const url = `http://localhost:${port}`;

  const serverProcess = spawn(process.execPath, ['dev/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: port,
      DATABASE_URL: databaseUrl,
      PGOPTIONS: '-c synchronous_commit=off',
      PHOTO_DIRECTORY: photoDirectory,
      SEED: isSeeded,
      GATEWAY: hasGateway,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  async function stop() {
    serverProcess.kill('SIGKILL');
    await exit;
    await dropDatabase(databaseUrl);
    await rm(photoDirectory, { recursive: true });
  }

  if (!(await waitForUrl(`${url}/health`, serverProcess))) {
    await stop();
    throw new Error(`The dev server exited with code ${serverProcess.exitCode}`);
  }
  return { url, stop };
}

module.exports = { startApiServer };
