import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { ApiError } from '../../domain/errors.js';
import {
  deleteEndorsement,
  insertEndorsementIfAbsent,
  recountEndorsements,
} from '../../queries/reviews/endorsements.js';
import { resolveGuide } from '../catalog/publicGuides.js';

/** Makes the endorsement exist or not, and returns the endorsee's new count. */
export async function setEndorsement(context, user, slug, isEndorsed) {
  assertGuide(user);
  const { user_id: endorseeId } = await resolveGuide(context, user, slug);
  if (isEndorsed && endorseeId === user.id) {
    throw new ApiError('self_endorsement', `slug ${slug} is the caller's own`);
  }

  // Only the endorsee is locked. The foreign key's lock on the endorser does not conflict with the
  // guide lock, so two guides can endorse each other at once without a deadlock.
  return withGuideLock(context.database, endorseeId, async (connection) => {
    if (isEndorsed) {
      await insertEndorsementIfAbsent(connection, user.id, endorseeId, context.clock.now());
    } else {
      await deleteEndorsement(connection, user.id, endorseeId);
    }
    const endorsementCount = await recountEndorsements(connection, endorseeId);
    return { is_endorsed: isEndorsed, endorsement_count: endorsementCount };
  });
}
