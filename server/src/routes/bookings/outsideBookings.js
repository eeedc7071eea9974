import { getEntryPrice, listEntrySlots } from '../../services/bookings/bookingChoices.js';
import {
  createOutsideBooking,
  updateOutsideBooking,
} from '../../services/bookings/outsideBookings.js';
import { getIdempotency, getPhoneRegion } from '../headers.js';

function readRequest(req) {
  return { user: req.user, input: req.body, phoneRegion: getPhoneRegion(req) };
}

export function addOutsideBookingRoutes(router, context) {
  router.get('/packages/:id/entry-slots', async (req, res) => {
    res.json(await listEntrySlots(context, req.user, req.params.id, req.query));
  });

  router.get('/packages/:id/entry-price', async (req, res) => {
    res.json(await getEntryPrice(context, req.user, req.params.id, req.query));
  });

  router.post('/outside-bookings', async (req, res) => {
    const request = { ...readRequest(req), idempotency: getIdempotency(req) };
    res.status(201).json(await createOutsideBooking(context, request));
  });

  router.patch('/outside-bookings/:id', async (req, res) => {
    const request = { ...readRequest(req), bookingId: req.params.id };
    res.json(await updateOutsideBooking(context, request));
  });
}
