import { createLogger } from '../adapters/logger.js';
import { readDatabaseUrl } from '../config.js';
import { createDatabase } from '../database/pool.js';
import {
  dismissReport,
  listReports,
  setAccountSuspended,
  setContentHidden,
} from '../services/safety/moderation.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run moderate -- <command>
  reports                              list the open reports
  dismiss <report id>                  close a report and change nothing
  hide|unhide review|package <id>      hiding also closes the content's reports
  hide|unhide message <id>
  hide|unhide guide <id or slug>
  suspend|restore <user id or email>   a suspended guide is also hidden`;

const CONTENT_TYPES = ['review', 'package', 'guide', 'message'];

// Users wrote this text. JSON quoting keeps its control characters away from the terminal.
function formatReport(report) {
  return [
    `report ${report.id}  ${report.created_at.toISOString()}  ${report.reason}`,
    `  ${report.target_type} ${report.target_id}: ${JSON.stringify(report.content)}`,
    `  written by ${report.target_user_email ?? 'a deleted account'}`,
    `  reported by ${report.reporter_email ?? 'a deleted account'}: ${JSON.stringify(report.details)}`,
  ].join('\n');
}

/** Returns the text to print. */
async function executeCommand(context, [command, ...operands]) {
  if (command === 'reports') {
    const reports = await listReports(context);
    return reports.map(formatReport).join('\n\n') || 'No open reports.';
  }
  if (command === 'dismiss' && operands.length === 1) {
    await dismissReport(context, operands[0]);
    return `Report ${operands[0]} is closed.`;
  }
  if (['suspend', 'restore'].includes(command) && operands.length === 1) {
    const isSuspended = command === 'suspend';
    await setAccountSuspended(context, operands[0], isSuspended);
    return `Account ${operands[0]} is ${isSuspended ? 'suspended' : 'restored'}.`;
  }
  const [contentType, identifier] = operands;
  if (['hide', 'unhide'].includes(command) && CONTENT_TYPES.includes(contentType) && identifier) {
    const isHidden = command === 'hide';
    await setContentHidden(context, contentType, identifier, isHidden);
    return `The ${contentType} ${identifier} is ${isHidden ? 'hidden' : 'unhidden'}.`;
  }
  throw new Error(USAGE);
}

await runCommand(async () => {
  const logger = createLogger('warn');
  const database = createDatabase({ databaseUrl: readDatabaseUrl(), poolSize: 1, logger });
  const context = { database, clock: { now: () => new Date() } };
  console.log(await executeCommand(context, process.argv.slice(2)));
  await database.end();
});
