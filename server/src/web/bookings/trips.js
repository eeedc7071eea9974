import { listBookings } from '../../services/bookings/bookings.js';
import { listWaitlistEntries } from '../../services/schedule/waitlists.js';
import { describeStatus } from '../../views/pages/bookings/bookingText.js';
import { readQuery } from '../forms.js';
import { sendPage } from '../responses.js';
import { requireUser } from '../session.js';
import { createQueryValidator } from '../validation.js';

const validateQuery = createQueryValidator('listBookings');

export function addTripsPage(router, context) {
  router.get('/trips', requireUser, async (req, res) => {
    const query = validateQuery({ role: 'client', cursor: readQuery(req).cursor });
    const { items, next_cursor: nextCursor } = await listBookings(context, req.user, query);
    const sections = [
      { heading: 'Upcoming', bookings: items.filter((booking) => booking.is_upcoming) },
      { heading: 'Past', bookings: items.filter((booking) => !booking.is_upcoming) },
    ].filter(({ bookings }) => bookings.length > 0);
    const { items: waitlistEntries } = await listWaitlistEntries(context, req.user);
    sendPage(res, 'bookings/trips', {
      title: 'My trips',
      sections,
      waitlistEntries,
      nextCursor,
      describeStatus,
    });
  });
}
