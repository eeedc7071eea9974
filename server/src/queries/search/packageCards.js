import { queryRow, queryRows } from '../../database/rows.js';
import { createParameters, prepareStatement } from '../../database/statements.js';
import { buildAvailability, buildNextSlotQuery, buildPackageCard } from './cardFields.js';
import { buildNotBlockedCondition } from './searchConditions.js';
import { buildFencedSource } from './searchScans.js';

async function queryCards(connection, text, values) {
  const rows = await queryRows(connection, prepareStatement(text, values));
  return rows.map((row) => row.card);
}

/** @param {{ now: Date, photoUrlTemplate: string }} options */
export function listPackageCardsByGuide(connection, guideId, options) {
  const { values, bind } = createParameters();
  const text = `
    SELECT ${buildPackageCard(bind, options, `(${buildNextSlotQuery(bind, options)})`)}::json AS card
    FROM package_search entry JOIN packages USING (id)
    WHERE entry.guide_id = ${bind(guideId, 'uuid')}
    ORDER BY packages.created_at, entry.normalized_title, id`;
  return queryCards(connection, text, values);
}

/** The first `maxCount` of `packageIds` that have a slot for the search's date and party size. */
export function listPackageCardsByIds(
  connection,
  packageIds,
  search,
  maxCount = packageIds.length,
) {
  const { values, bind } = createParameters();
  const { columns, join, nextSlot } = buildAvailability(bind, search);
  // The fence rules out a hash join, so the scan stops at the last row needed.
  const text = `
    SELECT ${buildPackageCard(bind, search, nextSlot)}::json AS card
    FROM (
      SELECT ${columns}
      FROM unnest((SELECT ${bind(packageIds, 'uuid[]')})) WITH ORDINALITY requested (id, position)
      CROSS JOIN LATERAL ${buildFencedSource('package_search', 'id = requested.id')} ${join}
      ORDER BY position LIMIT (SELECT ${bind(maxCount, 'int')})
    ) entry`;
  return queryCards(connection, text, values);
}

/** Inactive packages are found too: a client who holds their link needs alternatives the most. */
export function findAlternativesOrigin(connection, packageId, viewerId) {
  return queryRow(
    connection,
    `SELECT guide_id, category, packages.lat, packages.lng
     FROM packages JOIN guide_profiles ON user_id = guide_id
     WHERE id = $1 AND (guide_id = $2 OR num_nonnulls(packages.hidden_at, guide_profiles.hidden_at) = 0)`,
    [packageId, viewerId],
  );
}

/** Bookable packages by the guides whom the origin's guide endorses, except the viewer's own. */
export function listEndorsedPackageCards(connection, origin, options) {
  const { values, bind } = createParameters();
  const text = `
    SELECT ${buildPackageCard(bind, options, 'next_slot')}::json AS card
    FROM endorsements
    JOIN package_search entry ON entry.guide_id = endorsee_id
    CROSS JOIN LATERAL (${buildNextSlotQuery(bind, options)}) slot
    WHERE endorser_id = ${bind(origin.guide_id, 'uuid')}
      AND endorsee_id IS DISTINCT FROM ${bind(options.viewerId, 'uuid')}
      AND ${buildNotBlockedCondition(bind, 'endorsee_id', options.blockedIds)}
    ORDER BY entry.category <> ${bind(origin.category, 'text')},
      entry.location <-> to_location(${bind(origin.lat, 'float8')}, ${bind(origin.lng, 'float8')}),
      entry.id
    LIMIT ${bind(options.limit, 'int')}`;
  return queryCards(connection, text, values);
}
