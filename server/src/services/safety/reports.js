import { withTransaction } from '../../database/transactions.js';
import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { enqueueJob } from '../../queries/operations/jobs.js';
import { findReport, findReportTarget, insertReportIfNew } from '../../queries/safety/reports.js';
import { renderReportEmail } from '../../views/emails/report.js';

const REPORT_LIMIT = { name: 'reports', limit: 20, windowSeconds: 86_400 };

export async function createReport({ database, clock, rateLimiter }, user, input) {
  const { target_type: targetType, target_id: targetId, reason, details = '' } = input;
  const target = await findReportTarget(database, targetType, targetId);
  const isPrivateToOthers = target?.recipient_id && target.recipient_id !== user.id;
  if (!target || target.hidden_at || isPrivateToOthers)
    throw createNotFoundError(targetType, targetId);
  if (target.user_id === user.id) {
    throw new ApiError('own_content', `${targetType} ${targetId} belongs to the reporter`);
  }
  await rateLimiter.consume(REPORT_LIMIT, user.id);

  await withTransaction(database, async (connection) => {
    const report = await insertReportIfNew(
      connection,
      { reporterId: user.id, targetType, targetId, targetUserId: target.user_id, reason, details },
      clock.now(),
    );
    if (report) await enqueueJob(connection, 'send_report_email', { report_id: report.id });
  });
}

export async function sendReportEmail({ config, database, mailer }, payload) {
  const report = await findReport(database, payload.report_id);
  const target = await findReportTarget(database, report.target_type, report.target_id);
  await mailer.send({ to: config.operatorEmail, ...renderReportEmail(report, target) });
}
