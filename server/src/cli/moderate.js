import { createLogger } from '../adapters/logger.js';
import { readDatabaseUrl } from '../config.js';
import { createDatabase } from '../database/pool.js';
import { cancelUpcomingBookings, lookUpBookings } from '../services/operations/operatorBookings.js';
import {
  dismissReport,
  listReports,
  setAccountSuspended,
  setContentHidden,
} from '../services/safety/moderation.js';
import { formatBooking, formatCancellations } from './bookingText.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run moderate -- <command>
  reports                              list the open reports
  dismiss <report id>                  close a report and change nothing
  hide|unhide review|package <id>      hiding also closes the content's reports
  hide|unhide message <id>
  hide|unhide guide <id or slug>
  suspend|restore <user id or email>   a suspended guide is also hidden
  booking <reference>                  show a booking's people and payments
  cancel-bookings <id, email or slug>  cancel and refund a suspended guide's upcoming bookings`;

const CONTENT_TYPES = ['review', 'package', 'guide', 'message'];
// Makes a command queue its pushes. The server sends them, if it has a notifier.
const SERVER_NOTIFIER = {};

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
    return isSuspended
      ? `Account ${operands[0]} is suspended. A guide's bookings stand until cancel-bookings is run.`
      : `Account ${operands[0]} is restored.`;
  }
  if (command === 'booking' && operands.length > 0) {
    return (await lookUpBookings(context, operands.join(''))).map(formatBooking).join('\n\n');
  }
  if (command === 'cancel-bookings' && operands.length === 1) {
    return formatCancellations(await cancelUpcomingBookings(context, operands[0]));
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
  const context = { database, logger, clock: { now: () => new Date() }, notifier: SERVER_NOTIFIER };
  console.log(await executeCommand(context, process.argv.slice(2)));
  await database.end();
});
