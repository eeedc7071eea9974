import { createBodyValidator, readIdParameter } from '../../middleware/inputValidators.js';
import { getConversation } from '../../services/messages/conversations.js';
import { createReport } from '../../services/safety/reports.js';
import { blockUser, unblockUser } from '../../services/safety/userBlocks.js';
import { buildPath, getConversationPath } from '../../views/pages/paths.js';
import { handleForm } from '../forms.js';
import { redirectTo, sendPage } from '../responses.js';
import { requireUser } from '../session.js';

const SEARCHED_MESSAGE_COUNT = 100;

const validateReport = createBodyValidator('createReport');

export function addConversationSafetyPages(router, context) {
  /** Sets `req.conversation`, and `req.reportedMessage`, the newest one that the user received. */
  async function loadConversation(req, res, next) {
    const query = { limit: SEARCHED_MESSAGE_COUNT };
    const page = await getConversation(context, req.user, readIdParameter(req), query);
    req.conversation = page.conversation;
    req.reportedMessage = page.items.find((message) => !message.is_own);
    next();
  }

  function showPage(req, res) {
    const { conversation, reportedMessage } = req;
    sendPage(res, 'messages/report', {
      title: `Report or block ${conversation.other_party.display_name}`,
      conversation,
      canReport: Boolean(reportedMessage),
    });
  }

  async function submitForm(req, res) {
    const { user, conversation, reportedMessage } = req;
    const { intent, reason, details } = req.body;
    // Block also sends a report whose reason is chosen.
    const isReported = intent === 'report' || Boolean(reason);
    if (isReported) {
      const target = { target_type: 'message', target_id: reportedMessage?.id };
      await createReport(context, user, validateReport({ ...target, reason, details }));
    }
    if (intent === 'block') await blockUser(context, user, conversation.other_party.id);
    if (intent === 'unblock') await unblockUser(context, user, conversation.other_party.id);
    const query = { reported: isReported ? 1 : null };
    redirectTo(res, buildPath(getConversationPath(conversation.id), query));
  }

  router
    .route('/messages/:id/report')
    .all(requireUser, loadConversation)
    .get(showPage)
    .post(handleForm(submitForm, showPage));
}
