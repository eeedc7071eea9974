import {
  joinWaitlist,
  leaveWaitlist,
  listWaitlistEntries,
} from '../../services/schedule/waitlists.js';

export function addWaitlistRoutes(router, context) {
  router.get('/me/waitlist', async (req, res) => {
    res.json(await listWaitlistEntries(context, req.user));
  });

  router.put('/slots/:id/waitlist', async (req, res) => {
    await joinWaitlist(context, req.user, req.params.id, req.body);
    res.status(204).end();
  });

  router.delete('/slots/:id/waitlist', async (req, res) => {
    await leaveWaitlist(context, req.user, req.params.id);
    res.status(204).end();
  });
}
