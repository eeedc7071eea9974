import { randomUUID } from 'node:crypto';
import { createPhotoFiles } from '../../adapters/imageProcessor.js';
import { createFieldError } from '../../domain/errors.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { getPhotoFileName } from '../../domain/urls.js';
import {
  insertDeletedPhoto,
  listPhotosDeletedBefore,
  removeDeletedPhoto,
} from '../../queries/catalog/deletedPhotos.js';
import { isStorageKeyInUse } from '../../queries/catalog/photos.js';

const PHOTO_SIZES = ['card', 'full'];
// A backup copies the files after the database, whose dump may still refer to a deleted photo.
const DELETED_PHOTO_RETENTION_MS = DAY_MS;

async function removeFiles({ photoStorage }, storageKey) {
  const fileNames = PHOTO_SIZES.map((size) => getPhotoFileName(storageKey, size));
  await Promise.all(fileNames.map((fileName) => photoStorage.deleteFile(fileName)));
}

/**
 * Call it in the transaction that removes a reference to the guide's photo. Unless a package still
 * has the photo, purgeDeletedPhotos later removes its files.
 */
export async function releasePhoto({ clock }, transaction, guideId, storageKey) {
  if (await isStorageKeyInUse(transaction, guideId, storageKey)) return;
  await insertDeletedPhoto(transaction, storageKey, clock.now());
}

export async function purgeDeletedPhotos(context) {
  const { database, clock } = context;
  const deletedBefore = addMilliseconds(clock.now(), -DELETED_PHOTO_RETENTION_MS);
  for (const photo of await listPhotosDeletedBefore(database, deletedBefore)) {
    await removeFiles(context, photo.storage_key);
    await removeDeletedPhoto(database, photo.storage_key);
  }
}

/**
 * Stores an image, given as bytes or as a file's path, and returns the result of
 * `recordPhoto(storageKey)`. The files are removed again if that fails.
 */
export async function storePhoto(context, image, recordPhoto) {
  if (!image) throw createFieldError('photo', 'required', 'photo must be a file');
  const files = await createPhotoFiles(image);
  const storageKey = randomUUID();
  try {
    for (const size of PHOTO_SIZES) {
      await context.photoStorage.saveFile(getPhotoFileName(storageKey, size), files[size]);
    }
    return await recordPhoto(storageKey);
  } catch (error) {
    await removeFiles(context, storageKey);
    throw error;
  }
}
