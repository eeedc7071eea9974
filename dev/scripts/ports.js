const { once } = require('node:events');
const { createServer } = require('node:net');
const { setTimeout: delay } = require('node:timers/promises');

const POLL_INTERVAL_MS = 200;

/** Binds `port` and releases it. Returns the bound port, a free one for 0, or rejects when busy. */
async function probePort(port) {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

/** Polls `url` until it answers 200. Returns false when `childProcess` exits first. */
async function waitForUrl(url, childProcess) {
  while (childProcess.exitCode === null && childProcess.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}

module.exports = { probePort, waitForUrl };
