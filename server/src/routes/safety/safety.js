import { createReport } from '../../services/safety/reports.js';
import { blockUser, listBlockedUsers, unblockUser } from '../../services/safety/userBlocks.js';

export function addSafetyRoutes(router, context) {
  router.post('/reports', async (req, res) => {
    await createReport(context, req.user, req.body);
    res.status(204).end();
  });

  router.get('/me/blocked-users', async (req, res) => {
    res.json(await listBlockedUsers(context, req.user, req.query));
  });

  router.put('/me/blocked-users/:id', async (req, res) => {
    await blockUser(context, req.user, req.params.id);
    res.status(204).end();
  });

  router.delete('/me/blocked-users/:id', async (req, res) => {
    await unblockUser(context, req.user, req.params.id);
    res.status(204).end();
  });
}
