import { queryRow, queryRows } from '../../database/rows.js';

const LISTING_IDS = 'SELECT id FROM guide_search UNION ALL SELECT id FROM package_search';

export async function countListings(connection) {
  const row = await queryRow(connection, `SELECT count(*)::int FROM (${LISTING_IDS}) listings`);
  return row.count;
}

/** The listed guides and packages by id. Only a guide has a `slug`. */
export function listListings(connection, { offset, limit }) {
  return queryRows(
    connection,
    `SELECT listings.id, guide_profiles.slug
     FROM (${LISTING_IDS} ORDER BY id OFFSET $1 LIMIT $2) listings
     LEFT JOIN guide_profiles ON guide_profiles.user_id = listings.id
     ORDER BY listings.id`,
    [offset, limit],
  );
}
