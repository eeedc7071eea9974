import {
  acceptHandover,
  createHandoverCheckout,
  declineHandover,
  withdrawHandover,
} from '../../services/handovers/handoverAnswers.js';
import { getHandoverOptions, offerBookings } from '../../services/handovers/handoverOffers.js';
import { getHandover, listHandovers } from '../../services/handovers/handovers.js';
import { getIdempotency } from '../headers.js';

export function addHandoverRoutes(router, context) {
  router.get('/me/handovers', async (req, res) => {
    res.json(await listHandovers(context, req.user, req.query));
  });

  router.get('/me/handover-options', async (req, res) => {
    res.json(await getHandoverOptions(context, req.user, req.query));
  });

  router.post('/handovers', async (req, res) => {
    res.status(201).json(await offerBookings(context, req.user, req.body));
  });

  router.get('/handovers/:id', async (req, res) => {
    res.json(await getHandover(context, req.user, req.params.id));
  });

  router.post('/handovers/:id/accept', async (req, res) => {
    res.json(await acceptHandover(context, req.user, req.params.id, req.body));
  });

  router.post('/handovers/:id/decline', async (req, res) => {
    res.json(await declineHandover(context, req.user, req.params.id));
  });

  router.post('/handovers/:id/withdraw', async (req, res) => {
    res.json(await withdrawHandover(context, req.user, req.params.id));
  });

  router.post('/handovers/:id/checkouts', async (req, res) => {
    const { user, params, body } = req;
    const options = { idempotency: getIdempotency(req) };
    res.status(201).json(await createHandoverCheckout(context, user, params.id, body, options));
  });
}
