import { lockGuides } from '../../database/locks.js';
import { withTransaction } from '../../database/transactions.js';
import { recountEndorsements } from '../../queries/reviews/endorsements.js';
import { recomputeGuideRating } from '../../queries/reviews/guideRatings.js';
import { listRelatedGuideIds, refreshGuideVisibility } from '../../queries/safety/visibility.js';

/**
 * Runs `action(connection)`, which hides, shows or erases a user or their content. The same
 * transaction then corrects the user's visibility, and the ratings and endorsement counts that
 * depend on the user.
 */
export function withVisibilityChange({ database, clock }, userId, action) {
  return withTransaction(database, async (connection) => {
    const guideIds = await listRelatedGuideIds(connection, userId);
    await lockGuides(connection, guideIds);
    await action(connection);
    await refreshGuideVisibility(connection, userId, clock.now());
    for (const guideId of guideIds) {
      await recomputeGuideRating(connection, guideId);
      await recountEndorsements(connection, guideId);
    }
  });
}
