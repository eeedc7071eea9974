import { withGuideLock } from '../../database/locks.js';
import { getBookingRole } from '../../domain/bookings/bookingActions.js';
import { createFieldError, createNotFoundError } from '../../domain/errors.js';
import { createPage, decodeCursor } from '../../domain/pagination.js';
import { listBookingSection } from '../../queries/bookings/bookingLists.js';
import {
  findBooking,
  listBookingsById,
  listEndedBookings,
  listGuideIdsWithEndedBookings,
} from '../../queries/bookings/bookings.js';
import { parseContactSearch } from '../../queries/clients/contactSearch.js';
import { serializeBooking } from '../../serializers/bookings/bookings.js';
import { processConcurrently } from '../operations/concurrency.js';
import { applyBookingTransition } from './steps/bookingTransitions.js';

/** Returns the row and the user's role in it. `requiredRole` hides it from the other party too. */
export async function getAuthorizedBooking(connection, user, bookingId, requiredRole) {
  const booking = await findBooking(connection, bookingId);
  const role = booking && getBookingRole(booking, user.id);
  const isAuthorized = requiredRole ? role === requiredRole : Boolean(role);
  if (!isAuthorized) throw createNotFoundError('booking', bookingId);
  return { booking, role };
}

export async function getBooking({ config, database, clock }, user, bookingId) {
  const { booking, role } = await getAuthorizedBooking(database, user, bookingId);
  return serializeBooking(config, booking, role, clock.now());
}

/** Concatenates the results of simultaneous reads, and waits only until it has `rowCount` rows. */
async function collectRows(reads, rowCount) {
  // This handles the rejection of a read that is not awaited.
  Promise.allSettled(reads);
  const rows = [];
  for (const read of reads) {
    if (rows.length < rowCount) rows.push(...(await read));
  }
  return rows;
}

/**
 * Requests come by expiry. Otherwise upcoming bookings come soonest first, then the rest latest
 * first.
 */
export async function listBookings({ config, database, clock }, user, query) {
  const { role, status, limit } = query;
  const now = clock.now();
  const filter = {
    role,
    status,
    now,
    userId: user.id,
    search: await parseContactSearch(database, query.q),
    clientRecordId: query.client_record_id,
  };

  const sections = status === 'pending' ? ['pending'] : ['upcoming', 'past'];
  const [firstSection = sections[0], ...cursorValues] = decodeCursor(query.cursor, [
    'string',
    'timestamp',
    'uuid',
  ]);
  if (!sections.includes(firstSection)) {
    throw createFieldError('cursor', 'invalid', `cursor does not belong to status ${status}`);
  }

  const sectionReads = sections.slice(sections.indexOf(firstSection)).map((section) => {
    const page = { after: section === firstSection ? cursorValues : [], limit: limit + 1 };
    return listBookingSection(database, section, { ...filter, ...page });
  });
  const rows = await collectRows(sectionReads, limit + 1);
  const { items: bookingIds, next_cursor } = createPage(rows, limit, {
    getCursorValues: (row) => [row.section, row.sort_value, row.id],
    serializeRow: (row) => row.id,
  });
  const bookings = await listBookingsById(database, bookingIds);
  return { items: bookings.map((row) => serializeBooking(config, row, role, now)), next_cursor };
}

export async function completeEndedBookings(context) {
  const { database, clock } = context;
  const now = clock.now();
  const guideIds = await listGuideIdsWithEndedBookings(database, now);
  await processConcurrently(context, guideIds, (guideId) =>
    withGuideLock(database, guideId, async (connection) => {
      for (const booking of await listEndedBookings(connection, guideId, now)) {
        // The client of an outside booking can review only through an invite.
        const isPrompted = booking.client_id && booking.attendance !== 'no_show';
        const options = isPrompted ? {} : { notificationType: null };
        await applyBookingTransition(context, connection, booking, 'complete', options);
      }
    }),
  );
}
