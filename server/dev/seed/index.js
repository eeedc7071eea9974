import { DAY_MS } from '../../src/domain/time.js';
import { queryRow } from '../../src/queries/rows.js';
import { runDueJobs } from '../jobs.js';
import { seedBookings } from './bookings.js';
import { seedCalendar } from './calendar.js';
import { seedCatalog } from './catalog.js';
import { seedOutsideBookings } from './outsideBookings.js';
import { seedReviews } from './reviews.js';

const HISTORY_MS = 45 * DAY_MS;

/** Keeps only the last two days unread, and drops the mail that the history would have sent. */
async function settleNotifications({ database, clock }) {
  await database.query(
    "UPDATE notifications SET read_at = created_at WHERE created_at < $1::timestamptz - interval '2 days'",
    [clock.now()],
  );
  await database.query(
    'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
  );
}

/** Plays the last weeks of a marketplace through the real services, by turning the clock back. */
export async function seedEmptyDatabase(context) {
  const { database, clock } = context;
  if (await queryRow(database, 'SELECT FROM users LIMIT 1')) return;

  const today = clock.now();
  clock.set(today - HISTORY_MS);
  await seedCatalog(context);
  await seedBookings(context, today);

  clock.set(Date.now());
  await seedOutsideBookings(context);
  await seedCalendar(context);
  await seedReviews(context);

  await settleNotifications(context);
  await runDueJobs(context);
  await database.query('ANALYZE');
}
