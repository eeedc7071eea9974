import { withGuideLock } from '../../database/locks.js';
import { createFieldError, createNotFoundError } from '../../domain/errors.js';
import {
  deletePhotoRow,
  insertPhoto,
  isStorageKeyInUse,
  updatePhotoPositions,
} from '../../queries/catalog/photos.js';
import { serializePhoto } from '../../serializers/catalog/packages.js';
import { getOwnPackage } from './packages.js';
import { deletePhotoFiles, storePhoto } from './photoFiles.js';

const MAX_PHOTO_COUNT = 10;

/** Returns the position of the package's next photo, or throws at the limit. */
async function getNextPosition(connection, user, packageId) {
  const { photos } = await getOwnPackage(connection, user, packageId);
  if (photos.length >= MAX_PHOTO_COUNT) {
    const message = `package ${packageId} has the maximum of ${MAX_PHOTO_COUNT} photos`;
    throw createFieldError('photo', 'photo_limit_reached', message, MAX_PHOTO_COUNT);
  }
  return (photos.at(-1)?.position ?? -1) + 1;
}

export async function addPackagePhoto(context, user, packageId, bytes) {
  const { config, database } = context;
  // This check only saves decoding the image. The one under the lock enforces the limit.
  await getNextPosition(database, user, packageId);

  const photo = await storePhoto(context, bytes, (storageKey) =>
    withGuideLock(database, user.id, async (connection) => {
      const position = await getNextPosition(connection, user, packageId);
      return insertPhoto(connection, { package_id: packageId, storage_key: storageKey, position });
    }),
  );
  return serializePhoto(config, photo);
}

/** Puts the listed photos first, in the given order. The package's other photos follow. */
export function reorderPackagePhotos({ config, database }, user, packageId, photoIds) {
  return withGuideLock(database, user.id, async (connection) => {
    const { photos } = await getOwnPackage(connection, user, packageId);
    const storedIds = photos.map((photo) => photo.id);
    const unknownId = photoIds.find((photoId) => !storedIds.includes(photoId));
    if (unknownId) throw createNotFoundError('photo', unknownId);

    await updatePhotoPositions(connection, [...new Set([...photoIds, ...storedIds])]);
    const updatedPackage = await getOwnPackage(connection, user, packageId);
    const items = updatedPackage.photos.map((photo) => serializePhoto(config, photo));
    return { items, next_cursor: null };
  });
}

export async function deletePackagePhoto(context, user, packageId, photoId) {
  const unusedStorageKey = await withGuideLock(context.database, user.id, async (connection) => {
    const { photos } = await getOwnPackage(connection, user, packageId);
    const photo = photos.find(({ id }) => id === photoId);
    if (!photo) throw createNotFoundError('photo', photoId);

    await deletePhotoRow(connection, photoId);
    const isShared = await isStorageKeyInUse(connection, user.id, photo.storage_key);
    return isShared ? null : photo.storage_key;
  });
  if (unusedStorageKey) await deletePhotoFiles(context, unusedStorageKey);
}
