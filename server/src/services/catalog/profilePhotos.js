import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { lockAgainstDeletion } from '../../queries/accounts/users.js';
import { updateGuideProfile } from '../../queries/catalog/guideProfiles.js';
import { getOwnGuideProfile } from './guideProfiles.js';
import { releasePhoto, storePhoto } from './photoFiles.js';

/** `storageKey` may be null. */
function replaceProfilePhoto(context, user, storageKey) {
  return withGuideLock(context.database, user.id, async (transaction, profile) => {
    await lockAgainstDeletion(transaction, user.id);
    await updateGuideProfile(transaction, user.id, { photo_storage_key: storageKey });
    const previousKey = profile.photo_storage_key;
    if (previousKey) await releasePhoto(context, transaction, user.id, previousKey);
  });
}

export async function setProfilePhoto(context, user, image) {
  assertGuide(user);
  await storePhoto(context, image, (storageKey) => replaceProfilePhoto(context, user, storageKey));
  return getOwnGuideProfile(context, user);
}

export function deleteProfilePhoto(context, user) {
  assertGuide(user);
  return replaceProfilePhoto(context, user, null);
}
