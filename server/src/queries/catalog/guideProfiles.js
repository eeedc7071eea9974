import { insertRow, queryRow, queryRows, updateRow } from '../../database/rows.js';

export function findOwnGuideProfile(connection, guideId) {
  return queryRow(
    connection,
    `SELECT guide_profiles.*, users.display_name, users.phone,
       (SELECT currency FROM packages WHERE guide_id = $1 ORDER BY created_at DESC LIMIT 1)
         AS latest_currency
     FROM guide_profiles JOIN users ON users.id = guide_profiles.user_id
     WHERE user_id = $1`,
    [guideId],
  );
}

/** Updates the profile, or inserts it with `created_at` when the guide has none. */
export async function upsertGuideProfile(connection, values) {
  const { user_id, created_at, ...changedValues } = values;
  const profile = await updateGuideProfile(connection, user_id, changedValues);
  return profile ?? insertRow(connection, 'guide_profiles', values);
}

export function updateGuideProfile(connection, guideId, values) {
  return updateRow(connection, 'guide_profiles', { user_id: guideId }, values);
}

/** Serializes the transactions that claim one slug, before either has a row to lock. */
export async function lockSlug(connection, slug) {
  await connection.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`slug:${slug}`]);
}

/** Returns the id of the guide who has or had the slug, or undefined. */
export async function findSlugOwnerId(connection, slug) {
  const query = 'SELECT guide_id FROM guide_slugs WHERE slug = $1';
  return (await queryRow(connection, query, [slug]))?.guide_id;
}

export async function insertSlugIfAbsent(connection, guideId, slug) {
  await connection.query(
    'INSERT INTO guide_slugs (slug, guide_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [slug, guideId],
  );
}

/** Stores the account unless a parallel request stored one first, and returns the stored id. */
export async function setPayoutAccountIfAbsent(connection, guideId, accountId) {
  const profile = await queryRow(
    connection,
    `UPDATE guide_profiles SET payout_account_id = coalesce(payout_account_id, $2)
     WHERE user_id = $1 RETURNING payout_account_id`,
    [guideId, accountId],
  );
  return profile.payout_account_id;
}

export async function listTimeZoneNames(connection) {
  const rows = await queryRows(connection, 'SELECT name FROM pg_timezone_names ORDER BY name');
  return rows.map((row) => row.name);
}

export async function getGuideTimeZone(connection, guideId) {
  const profile = await queryRow(connection, {
    name: 'get_guide_time_zone',
    text: 'SELECT time_zone FROM guide_profiles WHERE user_id = $1',
    values: [guideId],
  });
  return profile.time_zone;
}
