import { createNotFoundError } from '../../domain/errors.js';
import { deleteUserSessions } from '../../queries/accounts/sessions.js';
import { updateUser } from '../../queries/accounts/users.js';
import {
  findModeratedContent,
  findUserByIdOrEmail,
  updateContentVisibility,
} from '../../queries/safety/moderation.js';
import {
  closeReport,
  closeTargetReports,
  findReportTarget,
  listOpenReports,
} from '../../queries/safety/reports.js';
import { withVisibilityChange } from './visibility.js';

/** Each open report, oldest first, with the reported `content` as text. */
export async function listReports({ database }) {
  const reports = await listOpenReports(database);
  for (const report of reports) {
    const target = await findReportTarget(database, report.target_type, report.target_id);
    report.content = target?.content ?? 'Deleted';
  }
  return reports;
}

export async function dismissReport({ database, clock }, reportId) {
  const isClosed = await closeReport(database, reportId, clock.now());
  if (!isClosed) throw createNotFoundError('open report', reportId);
}

/** @param {'review' | 'package' | 'guide' | 'message'} contentType */
export async function setContentHidden(context, contentType, identifier, isHidden) {
  const content = await findModeratedContent(context.database, contentType, identifier);
  if (!content) throw createNotFoundError(contentType, identifier);

  const now = context.clock.now();
  await withVisibilityChange(context, content.guide_id, async (connection) => {
    await updateContentVisibility(connection, contentType, content.id, isHidden ? now : null);
    if (isHidden) await closeTargetReports(connection, content.id, now);
  });
}

/** A suspended user is signed out, cannot sign in and, if a guide, is hidden. Bookings stand. */
export async function setAccountSuspended(context, identifier, isSuspended) {
  const user = await findUserByIdOrEmail(context.database, identifier.toLowerCase());
  if (!user) throw createNotFoundError('user', identifier);

  const now = context.clock.now();
  await withVisibilityChange(context, user.id, async (connection) => {
    await updateUser(connection, user.id, { suspended_at: isSuspended ? now : null });
    if (isSuspended) {
      await deleteUserSessions(connection, user.id);
      await closeTargetReports(connection, user.id, now);
    }
  });
}
