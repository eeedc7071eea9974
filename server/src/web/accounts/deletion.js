import { deleteAccount, getDeletionBlockers } from '../../services/accounts/accountDeletion.js';
import { getAccount } from '../../services/accounts/accounts.js';
import { buildDeletionPage } from '../../views/pages/accounts/deletionPage.js';
import { clearDraftCookie } from '../checkout/drafts.js';
import { handleForm } from '../forms.js';
import { redirectTo, sendPage } from '../responses.js';
import { clearSessionCookie, requireUser } from '../session.js';

export function addAccountDeletionPage(router, context) {
  async function showPage(req, res) {
    const blockers = await getDeletionBlockers(context, req.user);
    sendPage(res, 'accounts/deletion', buildDeletionPage(getAccount(req.user), blockers));
  }

  async function submitForm(req, res) {
    if (req.body.confirmed_user_id !== req.user.id) return redirectTo(res, req.path);
    await deleteAccount(context, req.user);
    clearSessionCookie(res);
    clearDraftCookie(res);
    redirectTo(res, '/account/deleted');
  }

  router
    .route('/account/delete')
    .all(requireUser)
    .get(showPage)
    .post(handleForm(submitForm, showPage));
}
