import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { createPage, decodeCursor } from '../../domain/pagination.js';
import {
  deleteEndorsement,
  insertEndorsementIfAbsent,
  listEndorsers,
  recountEndorsements,
} from '../../queries/reviews/endorsements.js';
import { serializeEndorser } from '../../serializers/catalog/publicGuides.js';
import { resolveGuide } from '../catalog/publicGuides.js';

/** Makes the endorsement exist or not, and returns the endorsee's new count. */
export async function setEndorsement(context, user, slug, isEndorsed) {
  assertGuide(user);
  const endorsee = await resolveGuide(context, user, slug);
  const endorseeId = endorsee.user_id;
  if (isEndorsed && endorsee.is_blocking_viewer) throw createNotFoundError('guide', slug);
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

export async function listGuideEndorsers(context, viewer, slug, { cursor, limit }) {
  const guide = await resolveGuide(context, viewer, slug);
  const endorsers = await listEndorsers(context.database, guide.user_id, {
    viewerId: viewer?.id,
    after: decodeCursor(cursor, ['timestamp', 'uuid']),
    limit: limit + 1,
  });
  return createPage(endorsers, limit, {
    getCursorValues: (endorser) => [endorser.endorsed_at, endorser.user_id],
    serializeRow: (endorser) => serializeEndorser(context.config, endorser),
  });
}

/** Takes another guide's endorsement off the user's own profile. */
export async function removeEndorser({ database }, user, endorserId) {
  assertGuide(user);
  await withGuideLock(database, user.id, async (connection) => {
    await deleteEndorsement(connection, endorserId, user.id);
    await recountEndorsements(connection, user.id);
  });
}
