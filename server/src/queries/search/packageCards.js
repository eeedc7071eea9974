import { queryRow, queryRows } from '../../database/rows.js';
import { createParameters, prepareStatement } from '../../database/statements.js';
import { buildNextSlotQuery, buildPackageCard } from './cardFields.js';
import { buildNotBlockedCondition } from './searchConditions.js';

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

/** Keeps the order of `packageIds`. */
export function listPackageCardsByIds(connection, packageIds, options) {
  const { values, bind } = createParameters();
  const ids = bind(packageIds, 'uuid[]');
  const text = `
    SELECT ${buildPackageCard(bind, options, `(${buildNextSlotQuery(bind, options)})`)}::json AS card
    FROM package_search entry WHERE entry.id = ANY (${ids})
    ORDER BY array_position(${ids}, entry.id)`;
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
      AND ${buildNotBlockedCondition(bind, 'endorsee_id', options.viewerId)}
    ORDER BY entry.category <> ${bind(origin.category, 'text')},
      entry.location <-> to_location(${bind(origin.lat, 'float8')}, ${bind(origin.lng, 'float8')}),
      entry.id
    LIMIT ${bind(options.limit, 'int')}`;
  return queryCards(connection, text, values);
}
