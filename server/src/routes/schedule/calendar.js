import { compressResponse } from '../../middleware/compression.js';
import {
  getAgenda,
  getCalendar,
  getCalendarMonth,
  listBookedDates,
} from '../../services/schedule/calendar.js';
import { cancelDay, getDayCancellation } from '../../services/schedule/slotCancellations.js';

export function addCalendarRoutes(router, context) {
  // A busy week repeats most of its text in each booking, and guides load it on a weak signal.
  router.get('/me/calendar', compressResponse, async (req, res) => {
    res.json(await getCalendar(context, req.user, req.query));
  });

  router.get('/me/calendar/agenda', compressResponse, async (req, res) => {
    res.json(await getAgenda(context, req.user, req.query));
  });

  router.get('/me/calendar/month', async (req, res) => {
    res.json(await getCalendarMonth(context, req.user, req.query));
  });

  router.get('/me/calendar/booked-dates', async (req, res) => {
    res.json(await listBookedDates(context, req.user, req.query));
  });

  router.get('/me/calendar/:date/cancellation', async (req, res) => {
    res.json(await getDayCancellation(context, req.user, req.params.date, req.query));
  });

  router.post('/me/calendar/:date/cancel', async (req, res) => {
    res.json(await cancelDay(context, req.user, req.params.date, req.body));
  });
}
