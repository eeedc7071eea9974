import { ApiError, createFieldError } from '../errors.js';

// bcrypt ignores everything past this length.
const MAX_PASSWORD_BYTES = 72;

const ANONYMOUS_NAME = 'A guest';

/** An account has no name until it finishes signing up. */
export function getDisplayName(displayName) {
  return displayName || ANONYMOUS_NAME;
}

/** Shortens 'Jo Park' to 'Jo P.', as the public sees a review's author. */
export function abbreviateName(displayName) {
  const [firstName, ...otherNames] = displayName.split(/\s+/).filter(Boolean);
  if (!firstName) return ANONYMOUS_NAME;
  if (otherNames.length === 0) return firstName;
  const [initial] = otherNames.at(-1);
  return `${firstName} ${initial.toUpperCase()}.`;
}

export function createAccountDeletedError(userId) {
  return new ApiError('unauthenticated', `user ${userId} is deleted`, {
    reason: 'account_deleted',
  });
}

export function assertGuide(user) {
  if (!user.has_guide_profile) {
    throw new ApiError('guide_profile_required', `user ${user.id} has no guide profile`);
  }
}

export function assertPasswordLength(password) {
  if (Buffer.byteLength(password) > MAX_PASSWORD_BYTES) {
    const message = `password exceeds ${MAX_PASSWORD_BYTES} bytes`;
    throw createFieldError('password', 'too_long', message, MAX_PASSWORD_BYTES);
  }
}
