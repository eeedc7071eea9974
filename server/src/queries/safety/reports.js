import { queryRow, queryRows } from '../../database/rows.js';

const TARGET_QUERIES = {
  review: `SELECT author_id AS user_id, rating || ' stars: ' || text AS content, hidden_at
    FROM reviews WHERE id = $1`,
  package: 'SELECT guide_id AS user_id, title AS content, hidden_at FROM packages WHERE id = $1',
  guide: `SELECT user_id, slug || ': ' || bio AS content, hidden_at
    FROM guide_profiles WHERE user_id = $1`,
  // The sender's previous messages give the operator its context.
  message: `SELECT sender_id AS user_id, recipient_id, hidden_at,
      (SELECT string_agg(text, E'\\n' ORDER BY sequence_number) FROM (
         SELECT text, sequence_number FROM messages
         WHERE conversation_id = reported.conversation_id AND sender_id = reported.sender_id
           AND sequence_number <= reported.sequence_number
         ORDER BY sequence_number DESC LIMIT 5) latest_messages) AS content
    FROM messages reported WHERE id = $1`,
};

const SELECT_REPORTS = `
  SELECT reports.*, reporters.email AS reporter_email, target_users.email AS target_user_email
  FROM reports
  JOIN users reporters ON reporters.id = reporter_id
  JOIN users target_users ON target_users.id = target_user_id`;

/**
 * Returns `{ user_id, content, hidden_at }`, where `user_id` wrote the content. Private content also
 * has its `recipient_id`.
 */
export function findReportTarget(connection, targetType, targetId) {
  return queryRow(connection, TARGET_QUERIES[targetType], [targetId]);
}

/** Returns undefined when the reporter already has the same report open. */
export function insertReportIfNew(connection, report, now) {
  const { reporterId, targetType, targetId, targetUserId, reason, details } = report;
  return queryRow(
    connection,
    `INSERT INTO reports
       (reporter_id, target_type, target_id, target_user_id, reason, details, created_at)
     SELECT $1, $2, $3, $4, $5, $6, $7
     WHERE NOT EXISTS (
       SELECT FROM reports
       WHERE (target_id, reporter_id, reason, details) = ($3, $1, $5, $6) AND closed_at IS NULL)
     RETURNING id`,
    [reporterId, targetType, targetId, targetUserId, reason, details, now],
  );
}

export function findReport(connection, reportId) {
  return queryRow(connection, `${SELECT_REPORTS} WHERE reports.id = $1`, [reportId]);
}

export function listOpenReports(connection) {
  return queryRows(
    connection,
    `${SELECT_REPORTS} WHERE closed_at IS NULL ORDER BY reports.created_at, reports.id`,
  );
}

export async function closeTargetReports(connection, targetId, now) {
  await connection.query(
    'UPDATE reports SET closed_at = $2 WHERE target_id = $1 AND closed_at IS NULL',
    [targetId, now],
  );
}

/** Returns false when no open report has this id. */
export async function closeReport(connection, reportId, now) {
  const { rowCount } = await connection.query(
    'UPDATE reports SET closed_at = $2 WHERE id::text = $1 AND closed_at IS NULL',
    [reportId, now],
  );
  return rowCount === 1;
}
