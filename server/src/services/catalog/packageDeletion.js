import { withGuideLock } from '../../database/locks.js';
import { ApiError } from '../../domain/errors.js';
import { deletePackageRows, getPackageUsage } from '../../queries/catalog/packageUsage.js';
import { getOwnPackage } from './packages.js';
import { releasePhoto } from './photoFiles.js';

function assertDeletable(packageId, usage) {
  if (usage.has_bookings) {
    throw new ApiError('package_has_bookings', `package ${packageId} has bookings`);
  }
  if (usage.has_unclosed_checkout) {
    throw new ApiError('package_has_checkout', `package ${packageId} has an unfinished checkout`);
  }
}

/** Deletes a package that was never booked, with its slots, and the photos that no copy shares. */
export function deletePackage(context, user, packageId) {
  return withGuideLock(context.database, user.id, async (transaction) => {
    const { photos } = await getOwnPackage(transaction, user, packageId);
    assertDeletable(packageId, await getPackageUsage(transaction, packageId, context.clock.now()));
    await deletePackageRows(transaction, packageId);
    for (const photo of photos)
      await releasePhoto(context, transaction, user.id, photo.storage_key);
  });
}
