import { findClientHandover } from '../../services/handovers/handovers.js';
import { exportAuthorizedBookingCalendar } from '../../services/schedule/calendarFeeds.js';
import { buildBookingPage } from '../../views/pages/bookings/bookingPage.js';
import { readQuery } from '../forms.js';
import { sendPage } from '../responses.js';
import { requireBookingAccess } from './access.js';

/** Shows `req.booking`. A guide gets a summary, since the guide's tools are in the app. */
export async function showBookingPage(req, res) {
  const { booking, isLinkHolder } = req;
  const page = buildBookingPage(booking, { isLinkHolder, eventName: readQuery(req).done });
  if (booking.role === 'guide') return sendPage(res, 'bookings/guideBooking', page);
  const handover = await findClientHandover(req.app.locals.context, booking.id);
  sendPage(res, 'bookings/booking', { ...page, handover });
}

export function addBookingPage(router, context) {
  const requireAccess = requireBookingAccess(context);

  router.get('/b/:id', requireAccess, showBookingPage);
  router.get('/trips/:id', requireAccess, showBookingPage);

  router.get('/trips/:id/calendar.ics', requireAccess, async (req, res) => {
    const calendar = await exportAuthorizedBookingCalendar(context, req.booking.id);
    res.set('Cache-Control', 'no-store').attachment('trip.ics').send(calendar);
  });
}
