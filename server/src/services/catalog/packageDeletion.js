import { withGuideLock } from '../../database/locks.js';
import { ApiError } from '../../domain/errors.js';
import { deletePackageRows, getPackageUsage } from '../../queries/catalog/packageUsage.js';
import { isStorageKeyInUse } from '../../queries/catalog/photos.js';
import { getOwnPackage } from './packages.js';
import { schedulePhotoDeletion } from './photoFiles.js';

function assertDeletable(packageId, usage) {
  if (usage.has_bookings) {
    throw new ApiError('package_has_bookings', `package ${packageId} has bookings`);
  }
  if (usage.has_unclosed_checkout) {
    throw new ApiError('package_has_checkout', `package ${packageId} has an unfinished checkout`);
  }
}

/** Deletes a package that was never booked, with its slots, and the photos that no copy shares. */
export async function deletePackage(context, user, packageId) {
  const unusedStorageKeys = await withGuideLock(context.database, user.id, async (transaction) => {
    const { photos } = await getOwnPackage(transaction, user, packageId);
    assertDeletable(packageId, await getPackageUsage(transaction, packageId, context.clock.now()));
    await deletePackageRows(transaction, packageId);

    const storageKeys = [];
    for (const { storage_key: storageKey } of photos) {
      if (!(await isStorageKeyInUse(transaction, user.id, storageKey)))
        storageKeys.push(storageKey);
    }
    return storageKeys;
  });
  await Promise.all(
    unusedStorageKeys.map((storageKey) => schedulePhotoDeletion(context, storageKey)),
  );
}
