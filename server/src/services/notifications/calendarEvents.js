import { hashToken } from '../../domain/tokens.js';
import {
  hasClientEventVersion,
  recordEventVersions,
} from '../../queries/notifications/calendarEvents.js';
import {
  createClientEvent,
  createGuideEvent,
  renderClientCalendar,
  renderGuideCalendar,
} from '../../views/calendars.js';

/** Returns the bookings' events, each with a SEQUENCE and a DTSTAMP that rise with any change. */
async function createVersionedEvents({ database, clock }, role, bookings, createEvent) {
  const events = bookings.map(createEvent);
  const changeTimesByBookingId = await recordEventVersions(database, {
    role,
    bookingIds: bookings.map((booking) => booking.id),
    contentHashes: events.map((event) => hashToken(JSON.stringify(event))),
    now: clock.now(),
  });
  return bookings.map((booking, index) => {
    const changedAt = changeTimesByBookingId.get(booking.id);
    const sequence = Math.max(Math.ceil((changedAt - booking.created_at) / 1000), 0);
    return { ...events[index], sequence, stamp: changedAt };
  });
}

export async function exportGuideCalendar(context, bookings) {
  return renderGuideCalendar(
    await createVersionedEvents(context, 'guide', bookings, createGuideEvent),
  );
}

/** Returns the file's `content` and its iTIP `method`. */
export async function exportClientCalendar(context, booking) {
  const [event] = await createVersionedEvents(context, 'client', [booking], () =>
    createClientEvent(context.config, booking),
  );
  return renderClientCalendar(event);
}

/**
 * The attachments of an email to a client. The event is the booking's current one, so an email that
 * is retried late cannot undo a newer one.
 */
export async function listCalendarAttachments(context, booking) {
  const isNeverScheduled =
    booking.lifecycle_status === 'declined' &&
    !(await hasClientEventVersion(context.database, booking.id));
  if (isNeverScheduled) return [];

  const { method, content } = await exportClientCalendar(context, booking);
  const contentType = `text/calendar; charset=utf-8; method=${method}`;
  return [{ filename: 'trip.ics', contentType, content }];
}
