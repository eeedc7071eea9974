import { queryRow } from '../../src/database/rows.js';
import { DAY_MS } from '../../src/domain/time.js';
import { runDueJobs } from '../jobs.js';
import { seedBookings } from './bookings.js';
import { seedCalendar } from './calendar.js';
import { seedCatalog } from './catalog.js';
import { seedClients } from './clients.js';
import { seedHandovers } from './handovers.js';
import { seedMessages } from './messages.js';
import { seedOutsideBookings } from './outsideBookings.js';
import { seedPayments } from './payments.js';
import { seedReviews } from './reviews.js';
import { seedWaitlist } from './waitlists.js';
import { seedGuestForms } from './waivers.js';

const HISTORY_MS = 45 * DAY_MS;

/**
 * Each step rewinds the clock, so the order of insertion, which the Inbox follows, is not by time.
 */
async function renumberNotifications({ database }) {
  await database.query(
    `WITH deleted AS (DELETE FROM notifications RETURNING *)
     INSERT INTO notifications OVERRIDING USER VALUE
     SELECT * FROM deleted ORDER BY created_at, sequence_number`,
  );
}

async function markOldNotificationsRead({ database, clock }) {
  await database.query(
    "UPDATE notifications SET read_at = created_at WHERE created_at < $1::timestamptz - interval '2 days'",
    [clock.now()],
  );
}

/** Drops the emails and pushes that the history would have sent. */
async function discardQueuedJobs({ database }) {
  await database.query(
    'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
  );
}

/** Creates the last weeks of a marketplace through the real services, with the clock set back. */
export async function seedEmptyDatabase(context) {
  const { database, clock } = context;
  if (await queryRow(database, 'SELECT FROM users LIMIT 1')) return;

  const today = clock.now();
  clock.set(today - HISTORY_MS);
  await seedCatalog(context);
  await seedBookings(context, today);

  clock.set(Date.now());
  await seedOutsideBookings(context);
  await seedClients(context);
  await seedPayments(context);
  await seedCalendar(context);
  await seedWaitlist(context);
  await seedReviews(context);
  await seedMessages(context);
  await seedGuestForms(context);
  await seedHandovers(context);

  await renumberNotifications(context);
  await markOldNotificationsRead(context);
  await discardQueuedJobs(context);
  await runDueJobs(context);
  await database.query('ANALYZE');
}
