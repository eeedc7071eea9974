import { renderEmail } from './layout.js';

/** `target` is undefined when the content was deleted after the report. */
export function renderReportEmail(report, target) {
  const { target_type: targetType, target_id: targetId } = report;
  return renderEmail({
    subject: `Report of a ${targetType}: ${report.reason}`,
    heading: `A ${targetType} was reported`,
    paragraphs: ['Look at the content, then run one of these commands in the server’s directory.'],
    quote: report.details && { author: 'The reporter', text: report.details },
    details: [
      { label: 'Reason', value: report.reason },
      { label: 'Content', value: target?.content ?? 'Deleted' },
      { label: 'Written by', value: report.target_user_email },
      { label: 'Reported by', value: report.reporter_email },
      { label: 'Hide it', value: `npm run moderate -- hide ${targetType} ${targetId}` },
      { label: 'Suspend', value: `npm run moderate -- suspend ${report.target_user_id}` },
      { label: 'Dismiss', value: `npm run moderate -- dismiss ${report.id}` },
    ],
    footer: 'You get this email because this address is the server’s OPERATOR_EMAIL.',
  });
}
