import { addConversationBooking } from '../../services/messages/bookings.js';
import {
  listConversations,
  lookUpConversation,
  markPageRead,
  readConversation,
} from '../../services/messages/conversations.js';
import { sendMessage, startConversation } from '../../services/messages/messages.js';
import { getIdempotency, getPhoneRegion } from '../headers.js';

export function addConversationRoutes(router, context) {
  router.get('/conversations/:id/messages', async (req, res) => {
    res.json(await readConversation(context, req.user, req.params.id, req.query));
  });

  router.post('/conversations/:id/messages', async (req, res) => {
    const request = {
      user: req.user,
      conversationId: req.params.id,
      input: req.body,
      idempotency: getIdempotency(req),
    };
    res.status(201).json(await sendMessage(context, request));
  });

  router.post('/conversations/:id/bookings', async (req, res) => {
    const request = {
      user: req.user,
      conversationId: req.params.id,
      input: req.body,
      phoneRegion: getPhoneRegion(req),
      idempotency: getIdempotency(req),
    };
    res.status(201).json(await addConversationBooking(context, request));
  });

  router.get('/conversations/lookup', async (req, res) => {
    const page = await lookUpConversation(context, req.user, req.query);
    res.json(await markPageRead(context, req.user, page));
  });

  router.post('/conversations', async (req, res) => {
    const request = { user: req.user, input: req.body, idempotency: getIdempotency(req) };
    res.status(201).json(await startConversation(context, request));
  });

  router.get('/me/conversations', async (req, res) => {
    res.json(await listConversations(context, req.user, req.query));
  });
}
