import { createClientCheckout } from '../../services/payments/bookingCheckouts.js';
import {
  getPaymentDates,
  previewRefund,
  recordPayment,
  refundBooking,
  undoWriteOff,
  writeOffBooking,
} from '../../services/payments/guidePayments.js';
import { createPaymentRequest } from '../../services/payments/paymentRequests.js';
import { getIdempotency } from '../headers.js';

export function addPaymentRoutes(router, context) {
  function createHandler(status, runAction) {
    return async (req, res) => {
      const request = { user: req.user, bookingId: req.params.id, input: req.body };
      const idempotency = getIdempotency(req);
      res.status(status).json(await runAction(context, { ...request, idempotency }));
    };
  }

  router.get('/me/payment-dates', async (req, res) => {
    res.json(await getPaymentDates(context, req.user, req.query));
  });

  router.get('/bookings/:id/refund-preview', async (req, res) => {
    res.json(await previewRefund(context, req.user, req.params.id, req.query));
  });

  router.post('/bookings/:id/payments', createHandler(200, recordPayment));
  router.post('/bookings/:id/refund', createHandler(200, refundBooking));
  router.post('/bookings/:id/write-off', createHandler(200, writeOffBooking));
  router.post('/bookings/:id/undo-write-off', createHandler(200, undoWriteOff));
  router.post('/bookings/:id/checkouts', createHandler(201, createClientCheckout));
  router.post('/bookings/:id/payment-requests', createHandler(201, createPaymentRequest));
}
