import { deleteAccount, getDeletionBlockers } from '../../services/accounts/accountDeletion.js';
import { getAccount, setPassword, updateAccount } from '../../services/accounts/accounts.js';
import { getPhoneRegion } from '../headers.js';

export function addAccountRoutes(router, context) {
  router.get('/me', (req, res) => {
    res.json(getAccount(req.user));
  });

  router.patch('/me', async (req, res) => {
    res.json(await updateAccount(context, req.user, req.body, getPhoneRegion(req)));
  });

  router.put('/me/password', async (req, res) => {
    await setPassword(context, req.user, req.body);
    res.status(204).end();
  });

  router.get('/me/deletion-blockers', async (req, res) => {
    res.json(await getDeletionBlockers(context, req.user));
  });

  router.delete('/me', async (req, res) => {
    await deleteAccount(context, req.user);
    res.status(204).end();
  });
}
