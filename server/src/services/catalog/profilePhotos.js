import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { lockAgainstDeletion } from '../../queries/accounts/users.js';
import { updateGuideProfile } from '../../queries/catalog/guideProfiles.js';
import { getOwnGuideProfile } from './guideProfiles.js';
import { schedulePhotoDeletion, storePhoto } from './photoFiles.js';

/** Stores the new key, which may be null, and returns the previous one. */
function replacePhotoStorageKey({ database }, user, storageKey) {
  return withGuideLock(database, user.id, async (connection, profile) => {
    await lockAgainstDeletion(connection, user.id);
    await updateGuideProfile(connection, user.id, { photo_storage_key: storageKey });
    return profile.photo_storage_key;
  });
}

export async function setProfilePhoto(context, user, bytes) {
  assertGuide(user);
  const previousKey = await storePhoto(context, bytes, (storageKey) =>
    replacePhotoStorageKey(context, user, storageKey),
  );
  if (previousKey) await schedulePhotoDeletion(context, previousKey);
  return getOwnGuideProfile(context, user);
}

export async function deleteProfilePhoto(context, user) {
  assertGuide(user);
  const previousKey = await replacePhotoStorageKey(context, user, null);
  if (previousKey) await schedulePhotoDeletion(context, previousKey);
}
