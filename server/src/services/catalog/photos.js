import { randomUUID } from 'node:crypto';
import { withGuideLock } from '../../database/locks.js';
import { ApiError, createFieldError, createNotFoundError } from '../../domain/errors.js';
import { lockAgainstDeletion } from '../../queries/accounts/users.js';
import { deletePhotoRow, insertPhoto, updatePhotoPositions } from '../../queries/catalog/photos.js';
import { serializePhoto } from '../../serializers/catalog/packages.js';
import { getOwnPackage } from './packages.js';
import { releasePhoto, storePhoto } from './photoFiles.js';

const MAX_PHOTO_COUNT = 10;

function assertRoomForPhoto({ id, photos }) {
  if (photos.length >= MAX_PHOTO_COUNT) {
    const message = `package ${id} has the maximum of ${MAX_PHOTO_COUNT} photos`;
    throw createFieldError('photo', 'photo_limit_reached', message, MAX_PHOTO_COUNT);
  }
}

/** Inserts the photo at the index `position`, or last. */
async function insertPackagePhoto(transaction, tripPackage, { id, storageKey, position }) {
  assertRoomForPhoto(tripPackage);
  const { photos } = tripPackage;
  const photo = await insertPhoto(transaction, {
    id,
    package_id: tripPackage.id,
    storage_key: storageKey,
    position: (photos.at(-1)?.position ?? -1) + 1,
  });
  if (!photo) throw new ApiError('idempotency_key_reused', `photo_id ${id} is in use`);

  const index = Math.min(position ?? photos.length, photos.length);
  const orderedPhotos = photos.toSpliced(index, 0, photo);
  await updatePhotoPositions(
    transaction,
    orderedPhotos.map((orderedPhoto) => orderedPhoto.id),
  );
  return { ...photo, position: index };
}

/** An upload that is repeated with its `photo_id` returns the photo of the first attempt. */
export async function addPackagePhoto(context, user, packageId, image, options = {}) {
  const { config, database } = context;
  const { photo_id: id = randomUUID(), position } = options;
  const tripPackage = await getOwnPackage(database, user, packageId);
  const storedPhoto = tripPackage.photos.find((photo) => photo.id === id);
  if (storedPhoto) return serializePhoto(config, storedPhoto);
  // This check only saves decoding the image. The one under the lock enforces the limit.
  assertRoomForPhoto(tripPackage);

  const photo = await storePhoto(context, image, (storageKey) =>
    withGuideLock(database, user.id, async (transaction) => {
      await lockAgainstDeletion(transaction, user.id);
      const lockedPackage = await getOwnPackage(transaction, user, packageId);
      return insertPackagePhoto(transaction, lockedPackage, { id, storageKey, position });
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

export function deletePackagePhoto(context, user, packageId, photoId) {
  return withGuideLock(context.database, user.id, async (connection) => {
    const { photos } = await getOwnPackage(connection, user, packageId);
    const photo = photos.find(({ id }) => id === photoId);
    if (!photo) throw createNotFoundError('photo', photoId);

    await deletePhotoRow(connection, photoId);
    await releasePhoto(context, connection, user.id, photo.storage_key);
  });
}
