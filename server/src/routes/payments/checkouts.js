import { getQuote } from '../../services/bookings/quotes.js';
import { completeCheckout } from '../../services/payments/checkoutCompletion.js';
import { createCheckout } from '../../services/payments/checkoutCreation.js';
import { listCheckoutsInProgress } from '../../services/payments/checkoutsInProgress.js';
import { getIdempotency, getPhoneRegion } from '../headers.js';

export function addCheckoutRoutes(router, context) {
  router.get('/slots/:id/quote', async (req, res) => {
    res.json(await getQuote(context, req.params.id, req.query, req.user));
  });

  router.get('/me/checkouts', async (req, res) => {
    res.json(await listCheckoutsInProgress(context, req.user));
  });

  router.post('/checkouts', async (req, res) => {
    const options = { idempotency: getIdempotency(req), phoneRegion: getPhoneRegion(req) };
    res.status(201).json(await createCheckout(context, req.user, req.body, options));
  });

  router.post('/bookings', async (req, res) => {
    const booking = await completeCheckout(context, req.user, req.body.checkout_id);
    if (booking) res.status(201).json(booking);
    else res.status(202).json({ checkout_id: req.body.checkout_id });
  });
}
