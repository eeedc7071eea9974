import {
  createBodyValidator,
  createQueryValidator,
  readIdParameter,
} from '../../middleware/inputValidators.js';
import {
  getConversation,
  listConversations,
  lookUpConversation,
  readConversation,
} from '../../services/messages/conversations.js';
import { sendMessage, startConversation } from '../../services/messages/messages.js';
import { buildConversationPage } from '../../views/pages/messages/conversationPage.js';
import { getConversationPath } from '../../views/pages/paths.js';
import { getFormIdempotency, handleForm, readQuery } from '../forms.js';
import { redirectTo, sendPage } from '../responses.js';
import { requireUser } from '../session.js';

const validateListQuery = createQueryValidator('listConversations');
const validatePageQuery = createQueryValidator('listMessages');
const validateLookup = createQueryValidator('lookUpConversation');
const validateMessage = createBodyValidator('sendMessage');

function createMessageRequest(req, subject) {
  const input = { ...subject, ...validateMessage({ text: req.body.text }) };
  return { user: req.user, input, idempotency: getFormIdempotency(req, input) };
}

function sendConversationPage(context, req, res, messagePage) {
  const page = buildConversationPage(messagePage, {
    now: context.clock.now(),
    isLatestPage: !req.query.cursor,
    isReported: 'reported' in req.query,
  });
  sendPage(res, 'messages/conversation', page);
}

/** A GET changes nothing, so it is a POST that marks the conversation as read. */
async function finishForm(context, req, res, conversationId) {
  await readConversation(context, req.user, conversationId, { limit: 1 });
  const threadPath = `${getConversationPath(conversationId)}#answer`;
  redirectTo(res, req.body.intent === 'close' ? '/messages' : threadPath);
}

/** A page that writes to whomever `readSubject(req)` names, whether or not they have talked. */
function addStartPage(router, context, path, readSubject) {
  async function showPage(req, res) {
    const query = validateLookup(readSubject(req));
    sendConversationPage(context, req, res, await lookUpConversation(context, req.user, query));
  }

  async function submitForm(req, res) {
    const request = createMessageRequest(req, validateLookup(readSubject(req)));
    await finishForm(context, req, res, (await startConversation(context, request)).id);
  }

  router.route(path).all(requireUser).get(showPage).post(handleForm(submitForm, showPage));
}

function addConversationPage(router, context) {
  async function showPage(req, res) {
    const query = validatePageQuery(readQuery(req));
    const messagePage = await getConversation(context, req.user, readIdParameter(req), query);
    sendConversationPage(context, req, res, messagePage);
  }

  async function submitForm(req, res) {
    const conversationId = readIdParameter(req);
    if (!['read', 'close'].includes(req.body.intent)) {
      await sendMessage(context, { ...createMessageRequest(req), conversationId });
    }
    await finishForm(context, req, res, conversationId);
  }

  router
    .route('/messages/:id')
    .all(requireUser)
    .get(showPage)
    .post(handleForm(submitForm, showPage));
}

export function addConversationPages(router, context) {
  router.get('/messages', requireUser, async (req, res) => {
    const page = await listConversations(context, req.user, validateListQuery(readQuery(req)));
    sendPage(res, 'messages/conversations', {
      title: 'Messages',
      conversations: page.items,
      nextCursor: page.next_cursor,
      now: context.clock.now(),
    });
  });

  addConversationPage(router, context);
  addStartPage(router, context, '/ask/:slug', (req) => ({
    guide_slug: req.params.slug,
    package_id: readQuery(req).package_id ?? '',
  }));
  addStartPage(router, context, '/trips/:id/message', (req) => ({
    booking_id: readIdParameter(req),
  }));
}
