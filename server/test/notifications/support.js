import ICAL from 'ical.js';
import { createBookableSlot, createSlot } from '../support/factories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';

export const SUNDAY_AT_NINE = '2027-02-07T16:00:00Z';

/** Newest first. */
export async function listNotifications(user) {
  return (await user.api.get('/me/notifications').expect(200)).body.items;
}

export async function listNotificationsOfType(user, type) {
  return (await listNotifications(user)).filter((notification) => notification.type === type);
}

/** Delivers what is queued, and returns the newest email to `address`. */
export async function receiveEmail(server, address) {
  await server.runQueuedJobs();
  return server.mailbox.listMessages(address)[0];
}

export async function rescheduleBooking(server, { guide, tripPackage, booking }, startsAt) {
  const slot = await createSlot(server, tripPackage, { starts_at: startsAt });
  await guide.api.post(`/bookings/${booking.id}/reschedule`, { slot_id: slot.id }).expect(200);
}

export function cancelAsGuide({ guide, booking }, input = { refund_cents: 10000 }) {
  return guide.api.post(`/bookings/${booking.id}/cancel`, input).expect(200);
}

/** A new guide and slot, with an unpaid outside booking for $100. */
export async function createOutsideFixture(server, overrides) {
  const fixture = await createBookableSlot(server);
  const booking = await createOutsideBooking(fixture, { client_name: 'Tom Beck', ...overrides });
  return { ...fixture, booking };
}

/** Reads an iCalendar file with a parser that shares no code with the generator. */
export function parseEvents(calendarText) {
  const calendar = new ICAL.Component(ICAL.parse(String(calendarText)));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, description, location, startDate, endDate } = new ICAL.Event(
      component,
    );
    return {
      uid,
      sequence,
      summary,
      description,
      location,
      status: component.getFirstPropertyValue('status'),
      startsAt: startDate.toString(),
      endsAt: endDate.toString(),
    };
  });
}
