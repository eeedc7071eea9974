import { createQueryValidator } from '../../middleware/inputValidators.js';
import { listBookings } from '../../services/bookings/bookings.js';
import { listWaitlistEntries } from '../../services/schedule/waitlists.js';
import { buildTripsPage } from '../../views/pages/bookings/tripsPage.js';
import { readQuery } from '../forms.js';
import { sendPage } from '../responses.js';
import { requireUser } from '../session.js';

const validateQuery = createQueryValidator('listBookings');

export function addTripsPage(router, context) {
  router.get('/trips', requireUser, async (req, res) => {
    const query = validateQuery({ role: 'client', cursor: readQuery(req).cursor });
    const [bookingPage, { items: waitlistEntries }] = await Promise.all([
      listBookings(context, req.user, query),
      listWaitlistEntries(context, req.user),
    ]);
    sendPage(res, 'bookings/trips', buildTripsPage(bookingPage, waitlistEntries));
  });
}
