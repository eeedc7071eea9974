import { queryRows } from '../../database/rows.js';
import { createParameters } from '../../database/statements.js';
import { buildDistanceKm, buildGuideCard } from './cardFields.js';
import { buildNotBlockedCondition, buildTierMatch } from './searchConditions.js';
import {
  buildBestRatedQuery,
  buildFencedSource,
  buildNearestQuery,
  buildTieredQuery,
} from './searchScans.js';

/** Returns up to `search.limit + 1` rows: the `GuideDirectoryEntry` as `card`, and the sort key. */
export function listDirectoryGuides(connection, search) {
  const { tiers, isSelective, position, viewerId, blockedIds, after, limit } = search;
  const { values, bind } = createParameters();
  const viewer = bind(viewerId, 'uuid');
  const scan = {
    columns: 'entry.*',
    condition: `entry.id IS DISTINCT FROM ${viewer}
      AND ${buildNotBlockedCondition(bind, 'entry.id', blockedIds)}`,
    after,
    rowCount: limit + 1,
  };
  const matchQuery = buildTieredQuery(bind, scan, tiers, (tierScan, tier) => {
    // The planner overestimates a rare prefix, and would scan every guide in result order.
    const source =
      isSelective && tier.tsquery
        ? buildFencedSource('guide_search', buildTierMatch(bind, tier))
        : 'guide_search entry';
    return position
      ? buildNearestQuery(bind, { ...tierScan, source }, position)
      : buildBestRatedQuery(bind, { ...tierScan, source });
  });
  const card = buildGuideCard(bind, search, [
    `${buildDistanceKm(bind, position)} AS distance_km`,
    '(SELECT endorsement_count FROM guide_profiles WHERE user_id = entry.id)',
    `EXISTS (SELECT FROM endorsements WHERE endorser_id = ${viewer} AND endorsee_id = entry.id)
      AS is_endorsed`,
  ]);
  const text = `SELECT ${card}::json AS card, tier, sort_value, id FROM (${matchQuery}) entry
    ORDER BY tier, sort_value, id`;
  return queryRows(connection, text, values);
}
