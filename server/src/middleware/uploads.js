import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { finished } from 'node:stream';
import multer from 'multer';
import { ApiError } from '../domain/errors.js';
import { MAX_BODY_BYTES } from './input.js';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

// Uploads in progress in one process. They bound the temporary files and the image queue.
const DEFAULT_LIMITS = { maxCount: 64, maxCountPerUser: 16, idleTimeoutMs: 20_000 };
const RETRY_AFTER_SECONDS = 5;

/** Multer's options. A file goes to disk, so that a slow upload holds no memory. */
export const FILE_UPLOADER_OPTIONS = {
  storage: multer.diskStorage({
    destination: (req, file, done) => done(null, req.uploadDirectory),
  }),
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: MAX_BODY_BYTES },
};

function assertCapacity(activeUploads, user, { maxCount, maxCountPerUser }) {
  const details = { retry_after_seconds: RETRY_AFTER_SECONDS };
  const userUploads = [...activeUploads].filter((req) => req.user.id === user.id);
  if (userUploads.length >= maxCountPerUser) {
    const message = `a user is limited to ${maxCountPerUser} uploads at a time`;
    throw new ApiError('rate_limited', message, { ...details, limit: maxCountPerUser });
  }
  if (activeUploads.size >= maxCount) {
    throw new ApiError('service_unavailable', `${maxCount} uploads are in progress`, details);
  }
}

/**
 * Admits a signed-in user's upload before its body is read. Sets `req.uploadDirectory`, which is
 * deleted when the response ends, and closes the connection when the body stalls.
 */
export function createUploadLimiter(logger, limits = DEFAULT_LIMITS) {
  const activeUploads = new Set();

  function deleteDirectory(directory) {
    rm(directory, { recursive: true, force: true, maxRetries: 3 }).catch((error) =>
      logger.warn({ err: error }, 'deleting an upload directory failed'),
    );
  }

  return async (req, res, next) => {
    assertCapacity(activeUploads, req.user, limits);
    activeUploads.add(req);
    finished(res, () => activeUploads.delete(req));

    req.uploadDirectory = await mkdtemp(path.join(tmpdir(), 'trailhand-upload-'));
    finished(res, () => deleteDirectory(req.uploadDirectory));

    const { socket } = req;
    socket.setTimeout(limits.idleTimeoutMs);
    req.once('end', () => socket.setTimeout(0));
    next();
  };
}
