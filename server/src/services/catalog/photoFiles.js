import { randomUUID } from 'node:crypto';
import { createPhotoFiles } from '../../adapters/imageProcessor.js';
import { createFieldError } from '../../domain/errors.js';
import { getPhotoFileName } from '../../domain/urls.js';

const PHOTO_SIZES = ['card', 'full'];

export async function deletePhotoFiles({ photoStorage }, storageKey) {
  const fileNames = PHOTO_SIZES.map((size) => getPhotoFileName(storageKey, size));
  await Promise.all(fileNames.map((fileName) => photoStorage.deleteFile(fileName)));
}

/**
 * Stores an uploaded image and returns the result of `recordPhoto(storageKey)`. The files are
 * deleted again if that fails.
 */
export async function storePhoto(context, bytes, recordPhoto) {
  if (!bytes) throw createFieldError('photo', 'required', 'photo must be a file');
  const files = await createPhotoFiles(bytes);
  const storageKey = randomUUID();
  try {
    for (const size of PHOTO_SIZES) {
      await context.photoStorage.saveFile(getPhotoFileName(storageKey, size), files[size]);
    }
    return await recordPhoto(storageKey);
  } catch (error) {
    await deletePhotoFiles(context, storageKey);
    throw error;
  }
}
