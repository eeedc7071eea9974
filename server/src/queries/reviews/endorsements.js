import { queryRow, queryRows } from '../../database/rows.js';

export async function insertEndorsementIfAbsent(connection, endorserId, endorseeId, now) {
  await connection.query(
    `INSERT INTO endorsements (endorser_id, endorsee_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [endorserId, endorseeId, now],
  );
}

export async function deleteEndorsement(connection, endorserId, endorseeId) {
  await connection.query('DELETE FROM endorsements WHERE endorser_id = $1 AND endorsee_id = $2', [
    endorserId,
    endorseeId,
  ]);
}

/** Lists the latest endorsers of a guide, without hidden ones or those whom the viewer blocked. */
export function listEndorsers(connection, endorseeId, { viewerId, after, limit }) {
  const [beforeCreatedAt, beforeEndorserId] = after;
  return queryRows(connection, {
    name: 'list_endorsers',
    text: `
      SELECT guide_profiles.*, users.display_name, endorsements.created_at AS endorsed_at
      FROM endorsements
      JOIN guide_profiles ON guide_profiles.user_id = endorser_id
      JOIN users ON users.id = endorser_id
      WHERE endorsee_id = $1 AND guide_profiles.hidden_at IS NULL
        AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = $2 AND blocked_id = endorser_id)
        AND ($4::timestamptz IS NULL OR (endorsements.created_at, endorser_id) < ($4, $5::uuid))
      ORDER BY endorsements.created_at DESC, endorser_id DESC
      LIMIT $3`,
    values: [endorseeId, viewerId, limit, beforeCreatedAt, beforeEndorserId],
  });
}

/**
 * Recomputes endorsement_count from the endorsers who are not hidden, and returns it. Call it under
 * the guide's lock.
 */
export async function recountEndorsements(connection, guideId) {
  const profile = await queryRow(
    connection,
    `UPDATE guide_profiles SET endorsement_count = (
       SELECT count(*) FROM endorsements
       JOIN guide_profiles endorsers ON endorsers.user_id = endorser_id
       WHERE endorsee_id = $1 AND endorsers.hidden_at IS NULL
     )
     WHERE user_id = $1 RETURNING endorsement_count`,
    [guideId],
  );
  return profile.endorsement_count;
}
