import {
  approveBooking,
  cancelBooking,
  declineBooking,
  rescheduleBooking,
  setAttendance,
  withdrawBooking,
} from '../../services/bookings/bookingActions.js';
import { changeBooking, previewBookingChange } from '../../services/bookings/bookingChanges.js';
import { listBookingSlots } from '../../services/bookings/bookingChoices.js';
import { getBooking, listBookings } from '../../services/bookings/bookings.js';
import { getIdempotency } from '../headers.js';

export function addBookingRoutes(router, context) {
  function createActionHandler(runAction) {
    return async (req, res) => {
      const booking = await runAction(context, {
        user: req.user,
        bookingId: req.params.id,
        input: req.body ?? {},
        idempotency: getIdempotency(req),
      });
      res.status(booking.is_capturing ? 202 : 200).json(booking);
    };
  }

  router.get('/me/bookings', async (req, res) => {
    res.json(await listBookings(context, req.user, req.query));
  });

  router.get('/bookings/:id', async (req, res) => {
    res.json(await getBooking(context, req.user, req.params.id));
  });

  router.get('/bookings/:id/slots', async (req, res) => {
    res.json(await listBookingSlots(context, req.user, req.params.id));
  });

  router.get('/bookings/:id/change-preview', async (req, res) => {
    res.json(await previewBookingChange(context, req.user, req.params.id, req.query));
  });

  router.patch('/bookings/:id', createActionHandler(changeBooking));
  router.post('/bookings/:id/approve', createActionHandler(approveBooking));
  router.post('/bookings/:id/decline', createActionHandler(declineBooking));
  router.post('/bookings/:id/withdraw', createActionHandler(withdrawBooking));
  router.post('/bookings/:id/reschedule', createActionHandler(rescheduleBooking));
  router.post('/bookings/:id/cancel', createActionHandler(cancelBooking));
  router.put('/bookings/:id/attendance', createActionHandler(setAttendance));
}
