import { compressResponse } from '../../middleware/compression.js';
import { getGuideSlot } from '../../services/schedule/guideSlots.js';
import { runSlot } from '../../services/schedule/minimums.js';
import { cancelSlot } from '../../services/schedule/slotCancellations.js';
import { createSlot, updateSlot } from '../../services/schedule/slotEdits.js';
import { sendSlotMessage } from '../../services/schedule/slotMessages.js';
import { getIdempotency } from '../headers.js';

export function addSlotRoutes(router, context) {
  router.post('/packages/:id/slots', async (req, res) => {
    res.status(201).json(await createSlot(context, req.user, req.params.id, req.body));
  });

  // Each booking repeats the slot and the package, and guides load these on a weak signal.
  router.get('/slots/:id', compressResponse, async (req, res) => {
    res.json(await getGuideSlot(context, req.user, req.params.id));
  });

  router.patch('/slots/:id', async (req, res) => {
    res.json(await updateSlot(context, req.user, req.params.id, req.body));
  });

  router.post('/slots/:id/messages', async (req, res) => {
    const idempotency = getIdempotency(req);
    res.json(await sendSlotMessage(context, req.user, req.params.id, req.body, idempotency));
  });

  router.post('/slots/:id/run', async (req, res) => {
    res.json(await runSlot(context, req.user, req.params.id));
  });

  router.post('/slots/:id/cancel', async (req, res) => {
    res.json(await cancelSlot(context, req.user, req.params.id, req.body));
  });
}
