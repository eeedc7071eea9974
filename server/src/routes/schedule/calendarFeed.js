import {
  createCalendarFeed,
  exportBookingCalendar,
  exportCalendarFeed,
  getCalendarFeed,
  revokeCalendarFeed,
} from '../../services/schedule/calendarFeeds.js';

function sendCalendar(res, calendar) {
  res.type('text/calendar').set('Cache-Control', 'no-store').send(calendar);
}

export function addCalendarFeedRoutes(router, context) {
  router.get('/me/calendar-feed', async (req, res) => {
    res.json(await getCalendarFeed(context, req.user));
  });

  router.post('/me/calendar-feed', async (req, res) => {
    res.status(201).json(await createCalendarFeed(context, req.user));
  });

  router.delete('/me/calendar-feed', async (req, res) => {
    await revokeCalendarFeed(context, req.user);
    res.status(204).end();
  });

  router.get('/calendar-feeds/:token/bookings.ics', async (req, res) => {
    sendCalendar(res, await exportCalendarFeed(context, req.params.token));
  });

  router.get('/bookings/:id/calendar.ics', async (req, res) => {
    sendCalendar(res, await exportBookingCalendar(context, req.user, req.params.id));
  });
}
