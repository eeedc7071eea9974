import { ApiError } from '../../domain/errors.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import {
  countDeletionBlockers,
  erasePersonalData,
  listDeclinableBookings,
  listGuidePhotoKeys,
  lockUser,
} from '../../queries/accounts/accountDeletion.js';
import { updateUser } from '../../queries/accounts/users.js';
import { insertDeletedPhoto } from '../../queries/catalog/deletedPhotos.js';
import { enqueueJob } from '../../queries/operations/jobs.js';
import { cancelConfirmedBooking } from '../bookings/steps/bookingEndings.js';
import { withVisibilityChange } from '../safety/visibility.js';

const FAILED_REFUND_BLOCK_MS = 30 * DAY_MS;

function countBlockers(connection, userId, now) {
  const failedRefundsAfter = addMilliseconds(now, -FAILED_REFUND_BLOCK_MS);
  return countDeletionBlockers(connection, userId, { now, failedRefundsAfter });
}

export function getDeletionBlockers({ database, clock }, user) {
  return countBlockers(database, user.id, clock.now());
}

export function deleteAccount(context, user) {
  return withVisibilityChange(context, user.id, async (connection) => {
    const now = context.clock.now();
    await lockUser(connection, user.id);
    const blockers = await countBlockers(connection, user.id, now);
    if (Object.values(blockers).some((count) => count > 0)) {
      const message = `user ${user.id} has unresolved bookings, checkouts or refunds`;
      throw new ApiError('deletion_blocked', message, blockers);
    }

    for (const booking of await listDeclinableBookings(connection, user.id)) {
      const cancellation = { transition: 'cancel_by_client', refundCents: 0 };
      await cancelConfirmedBooking(context, connection, booking, cancellation);
    }

    const storageKeys = await listGuidePhotoKeys(connection, user.id);
    if (storageKeys.length > 0) {
      await enqueueJob(connection, 'delete_account_photos', { storage_keys: storageKeys });
    }
    await erasePersonalData(connection, user.id);
    await updateUser(connection, user.id, { deleted_at: now });
  });
}

export async function deleteAccountPhotos({ database, clock }, payload) {
  for (const storageKey of payload.storage_keys) {
    await insertDeletedPhoto(database, storageKey, clock.now());
  }
}
