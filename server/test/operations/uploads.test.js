import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import express from 'express';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createErrorHandler } from '../../src/middleware/errors.js';
import { createUploadLimiter } from '../../src/middleware/uploads.js';
import { createBookableSlot, createClient, createGuide } from '../support/factories.js';
import { waitUntil } from '../support/polling.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

/** Sends an upload's headers and first bytes, and never the rest. */
function startStalledUpload(url, token) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'multipart/form-data; boundary=part',
    'Content-Length': 1_000_000,
  };
  const upload = request(url, { method: 'POST', headers, agent: false });
  onTestFinished(() => upload.destroy());
  const outcome = once(upload, 'response').then(
    ([response]) => response.statusCode,
    (error) => error.code,
  );
  upload.on('error', () => {}).write('--part\r\n');
  return { outcome, abort: () => upload.destroy() };
}

describe('before its body arrives', () => {
  test("a client's profile photo gets 403", async () => {
    const { token } = await createClient(server);

    const { outcome } = startStalledUpload(`${server.url}/me/guide-profile/photo`, token);

    expect(await outcome).toBe(403);
  });

  test("a photo for another guide's package gets 404", async () => {
    const { tripPackage } = await createBookableSlot(server);
    const { token } = await createGuide(server);

    const { outcome } = startStalledUpload(
      `${server.url}/packages/${tripPackage.id}/photos`,
      token,
    );

    expect(await outcome).toBe(404);
  });

  test("a guide's 17th upload at once gets 429", async () => {
    const { token } = await createGuide(server);

    const uploads = Array.from({ length: 17 }, () =>
      startStalledUpload(`${server.url}/me/guide-profile/photo`, token),
    );

    expect(await Promise.race(uploads.map(({ outcome }) => outcome))).toBe(429);
  });
});

describe('a process that takes one upload at a time', () => {
  /** `directories` lists the admitted uploads. The token stands for the user's id. */
  async function startUploadServer(idleTimeoutMs = 60_000) {
    const { logger } = server.context;
    const directories = [];
    const app = express()
      .use((req, res, next) => {
        req.user = { id: req.headers.authorization };
        next();
      })
      .use(createUploadLimiter(logger, { maxCount: 1, maxCountPerUser: 1, idleTimeoutMs }))
      .use((req) => directories.push(req.resume().uploadDirectory))
      .use(createErrorHandler(logger));
    const httpServer = app.listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    onTestFinished(() => httpServer.close());
    const url = `http://127.0.0.1:${httpServer.address().port}`;

    async function admitUpload(token) {
      const expectedCount = directories.length + 1;
      const upload = startStalledUpload(url, token);
      await waitUntil(() => expect(directories).toHaveLength(expectedCount));
      return { ...upload, directory: directories.at(-1) };
    }
    return { url, admitUpload };
  }

  test("gives another user's upload 503", async () => {
    const { url, admitUpload } = await startUploadServer();
    await admitUpload('first');

    expect(await startStalledUpload(url, 'second').outcome).toBe(503);
  });

  test('closes the connection of a stalled upload', async () => {
    const { url } = await startUploadServer(50);

    expect(await startStalledUpload(url, 'first').outcome).toBe('ECONNRESET');
  });

  test('deletes the files of an aborted upload, and admits the next', async () => {
    const { admitUpload } = await startUploadServer();
    const { abort, directory } = await admitUpload('first');

    abort();

    await waitUntil(() => expect(existsSync(directory)).toBe(false));
    expect(existsSync((await admitUpload('second')).directory)).toBe(true);
  });
});
