import { queryRows } from '../../database/rows.js';
import { createParameters } from '../../database/statements.js';
import { buildDistanceKm, buildGuideCard, buildNotBlockedCondition } from './searchFragments.js';
import { buildBestRatedQuery, buildFencedSource, buildNearestQuery } from './searchScans.js';

/** Returns up to `search.limit + 1` rows, with `card` as JSON text. */
export function listDirectoryGuides(connection, search) {
  const { tsquery, isSelective, position, viewerId, after, limit } = search;
  const { values, bind } = createParameters();
  const viewer = bind(viewerId, 'uuid');
  const match = tsquery ? `search_vector @@ ${bind(tsquery, 'tsquery')}` : 'true';
  const scan = {
    columns: 'entry.id, entry.card_members, entry.photo_storage_key, entry.location',
    // The planner overestimates a rare prefix, and would scan every guide in result order.
    source: isSelective ? buildFencedSource('guide_search', match) : 'guide_search entry',
    condition: `entry.id IS DISTINCT FROM ${viewer}
      AND ${buildNotBlockedCondition(bind, 'entry.id', viewerId)}
      AND ${match}`,
    after,
    rowCount: limit + 1,
  };
  const text = `
    SELECT id, tier, sort_value, ${buildGuideCard(bind, search)} AS card,
      ${buildDistanceKm(bind, position)} AS distance_km,
      EXISTS (SELECT FROM endorsements WHERE endorser_id = ${viewer} AND endorsee_id = entry.id)
        AS is_endorsed,
      (SELECT endorsement_count FROM guide_profiles WHERE user_id = entry.id)
    FROM (${position ? buildNearestQuery(bind, scan, position) : buildBestRatedQuery(bind, scan)}) entry
    ORDER BY sort_value, id`;
  return queryRows(connection, text, values);
}
