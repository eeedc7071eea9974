import { queryRow } from '../../database/rows.js';

/** Finds a guide by a current or former slug. A hidden guide is found only by that guide. */
export function findPublicGuide(connection, slug, viewerId) {
  return queryRow(connection, {
    name: 'find_public_guide',
    text: `
      SELECT guide_profiles.*, users.display_name,
        EXISTS (SELECT FROM endorsements WHERE endorser_id = $2 AND endorsee_id = user_id)
          AS is_endorsed,
        EXISTS (SELECT FROM user_blocks WHERE blocker_id = $2 AND blocked_id = user_id)
          AS is_blocked,
        EXISTS (SELECT FROM user_blocks WHERE blocker_id = user_id AND blocked_id = $2)
          AS is_blocking_viewer
      FROM guide_slugs
      JOIN guide_profiles ON guide_profiles.user_id = guide_slugs.guide_id
      JOIN users ON users.id = guide_profiles.user_id
      WHERE guide_slugs.slug = $1 AND (guide_profiles.hidden_at IS NULL OR user_id = $2)`,
    values: [slug, viewerId],
  });
}
