import { assertGuide } from '../domain/accounts/users.js';
import { assertFileSize } from '../domain/clients/importLimits.js';
import { ApiError } from '../domain/errors.js';
import { createUploadLimiter } from '../middleware/uploads.js';
import { getOwnPackage } from '../services/catalog/packages.js';

// What a multipart body may add to the size of its file.
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/**
 * Authorizes and admits each multipart operation before the validator reads its body. An operation
 * that is missing here has no directory for its file, and fails.
 */
export function addUploadGuards(router, { database, logger }) {
  const limitUploads = createUploadLimiter(logger);

  function addGuard(path, authorizeUpload) {
    async function authorizeRequest(req, res, next) {
      if (!req.user) throw new ApiError('unauthenticated', 'an upload requires a session token');
      await authorizeUpload(req);
      next();
    }
    router.post(path, authorizeRequest, limitUploads);
  }

  addGuard('/packages/:id/photos', (req) => getOwnPackage(database, req.user, req.params.id));
  addGuard('/me/guide-profile/photo', (req) => assertGuide(req.user));
  addGuard('/me/imports', (req) => {
    assertGuide(req.user);
    assertFileSize(req.get('Content-Length') - MULTIPART_OVERHEAD_BYTES);
  });
}

/** The temporary file of the multipart field `photo`, or undefined when it is not a file. */
export function getUploadedPhoto(req) {
  return req.files?.find((file) => file.fieldname === 'photo')?.path;
}
