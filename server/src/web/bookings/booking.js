import { exportAuthorizedBookingCalendar } from '../../services/schedule/calendarFeeds.js';
import { buildBookingPage } from '../../views/pages/bookings/bookingPage.js';
import { readQuery } from '../forms.js';
import { sendPage } from '../responses.js';
import { requireBookingAccess } from './access.js';

/** Shows `req.booking`. A guide gets a summary, since the guide's tools are in the app. */
export function showBookingPage(req, res) {
  const { booking, isLinkHolder } = req;
  const page = buildBookingPage(booking, { isLinkHolder, eventName: readQuery(req).done });
  sendPage(res, booking.role === 'guide' ? 'bookings/guideBooking' : 'bookings/booking', page);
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
